import type { Sharp } from 'sharp';

import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import sharp from 'sharp';

import { palettes } from '../packages/app/src/theme/tokens';

const APP = join(import.meta.dirname, '../packages/app');
const IOS = 'ios/Foreword/Images.xcassets';
const ANDROID = 'android/app/src/main/res';

const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const NO_GROUND = '#ground { display: none }';
const ONE_COLOUR = `${NO_GROUND} #stem, #reader, #market { fill: white }`;

const icon = (pixels: number, stylesheet = '') =>
  sharp(join(APP, 'assets/icon.svg'), { svg: stylesheet ? { stylesheet } : {} }).resize(pixels);

/** A launcher shows the middle 72 dp of a layer that is 108 dp wide. */
function adaptiveLayer(scale: number, stylesheet: string) {
  const edge = 18 * scale;
  return icon(72 * scale, stylesheet).extend({ top: edge, right: edge, bottom: edge, left: edge, background: '#0000' });
}

async function save(path: string, picture: Sharp) {
  await mkdir(dirname(join(APP, path)), { recursive: true });
  await picture.png({ compressionLevel: 9 }).toFile(join(APP, path));
}

// Xcode makes the smaller sizes itself. The App Store refuses a main icon with transparency.
await save(
  `${IOS}/AppIcon.appiconset/any.png`,
  icon(1024, NO_GROUND).flatten({ background: palettes.dark.background }),
);
await save(`${IOS}/AppIcon.appiconset/dark.png`, icon(1024, NO_GROUND));
await save(`${IOS}/AppIcon.appiconset/tinted.png`, icon(1024, ONE_COLOUR).flatten({ background: 'black' }));
for (const scale of [2, 3]) await save(`${IOS}/LaunchIcon.imageset/icon@${scale}x.png`, icon(96 * scale));

for (const [density, scale] of Object.entries(PIXELS_PER_DP)) {
  await save(`${ANDROID}/mipmap-${density}/ic_launcher.png`, icon(48 * scale));
  await save(`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, adaptiveLayer(scale, NO_GROUND));
  await save(`${ANDROID}/mipmap-${density}/ic_launcher_monochrome.png`, adaptiveLayer(scale, ONE_COLOUR));
}
