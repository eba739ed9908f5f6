import { drawAsPicture, Fill, Skia } from '@shopify/react-native-skia';

import { createEasel, EaselContext, loadTypefaces } from '../../../packages/app/src/charts/easel';
import { palettes } from '../../../packages/app/src/theme';

const DENSITY = 2;

const albums = import.meta.glob('../*.scenes.tsx', { import: 'scenes' });
const typefaces = await loadTypefaces();

/** A PNG in base 64. The surface is CanvasKit's own, in memory, so no graphics card or system font has a say. */
async function draw({ width = 358, height, fontScale = 1, drawing }, colours) {
  const picture = await drawAsPicture(
    <EaselContext value={createEasel(typefaces, { width, height, colours, fontScale })}>
      <Fill color={colours.background} />
      {drawing}
    </EaselContext>,
  );
  const surface = Skia.Surface.Make(width * DENSITY, height * DENSITY);
  surface.getCanvas().scale(DENSITY, DENSITY);
  surface.getCanvas().drawPicture(picture);
  return surface.makeImageSnapshot().encodeToBase64();
}

/** Every scene of one file in both themes, by the name of its picture. */
export async function drawAlbum(file) {
  const pictures = {};
  for (const [name, scene] of Object.entries(await albums[`../${file}`]())) {
    for (const [theme, colours] of Object.entries(palettes))
      pictures[`${name}-${theme}.png`] = await draw(scene, colours);
  }
  return pictures;
}
