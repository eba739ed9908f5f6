import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { buildBrowserHost, serveBuiltHost } from '../browser/built';
import { chromiumOptions } from '../browser/chromium';
import { startStandIn } from '../market/standIn';
import { visitScreens } from './visitScreens';

const README_SCREENS = ['question', 'depth', 'dossier', 'reckoning'];
const README_VARIANT = 'dark-390';
/** Longer than any transition or first chart draw. */
const ANIMATION_DELAY_MS = 600;

const { values: options } = parseArgs({
  options: { width: { type: 'string', default: '390' }, light: { type: 'boolean' } },
});
const colorScheme = options.light ? 'light' : 'dark';
const variant = `${colorScheme}-${options.width}`;
const outputDirectory = `build/screenshots/${variant}`;
const bundleDirectory = `${process.cwd()}/build/screenshots/bundle`;

await buildBrowserHost(bundleDirectory);
const standIn = await startStandIn();
const host = await serveBuiltHost(bundleDirectory, standIn);
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({
  baseURL: host.url,
  viewport: { width: Number(options.width), height: 844 },
  deviceScaleFactor: 2,
  colorScheme,
  locale: 'en-GB',
});

for await (const name of visitScreens(page)) {
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.locator('main').screenshot({ path: `${outputDirectory}/${name}.png` });
}
await Promise.all([browser.close(), host.close(), standIn.close()]);
console.log(`Wrote ${outputDirectory}`);

if (variant === README_VARIANT) {
  const paths = README_SCREENS.map((name) => `${outputDirectory}/${name}.png`);
  await sharp(paths, { join: { across: paths.length, shim: 32, background: '#000' } })
    .png({ palette: true })
    .toFile('docs/screens.png');
  console.log('Wrote docs/screens.png');
}
