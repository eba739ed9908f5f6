import { drawAsPicture, Fill, Skia } from '@shopify/react-native-skia';

import { ChartContext, createChartContextValue } from '../../../packages/app/src/charts/chartContext';
import { loadTypefaces } from '../../../packages/app/src/charts/fonts';
import { palettes } from '../../../packages/app/src/theme';

const PIXEL_RATIO = 2;

const sceneLoaders = import.meta.glob('../*.scenes.tsx');
const typefaces = await loadTypefaces();

/** Returns a base64 PNG. CanvasKit's CPU surface makes it independent of the GPU and the system fonts. */
async function renderScene({ width = 358, height, fontScale = 1, layers }, colours) {
  const picture = await drawAsPicture(
    <ChartContext value={createChartContextValue(typefaces, { width, height, colours, fontScale })}>
      <Fill color={colours.background} />
      {layers}
    </ChartContext>,
  );
  const surface = Skia.Surface.Make(width * PIXEL_RATIO, height * PIXEL_RATIO);
  surface.getCanvas().scale(PIXEL_RATIO, PIXEL_RATIO);
  surface.getCanvas().drawPicture(picture);
  return surface.makeImageSnapshot().encodeToBase64();
}

/** Renders the scenes that `fileName` exports as `exportName` in both themes, keyed by snapshot name. */
export async function renderScenes(fileName, exportName) {
  const sceneModule = await sceneLoaders[`../${fileName}`]();
  const pictures = {};
  for (const [name, scene] of Object.entries(sceneModule[exportName])) {
    for (const [theme, colours] of Object.entries(palettes)) {
      pictures[`${name}-${theme}.png`] = await renderScene(scene, colours);
    }
  }
  return pictures;
}
