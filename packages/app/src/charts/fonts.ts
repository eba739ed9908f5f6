import type { DataSourceParam, SkFont, SkTypeface } from '@shopify/react-native-skia';

import { useStore } from '@nanostores/react';
import { loadData, Skia } from '@shopify/react-native-skia';
import { once } from 'es-toolkit';
import { atom, onMount } from 'nanostores';

import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';

export type FontWeight = 'regular' | 'strong';
export type Typefaces = Record<FontWeight, SkTypeface>;

async function loadTypeface(asset: DataSourceParam) {
  const typeface = await loadData(asset, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) throw new Error('Skia failed to decode a bundled font asset.');
  return typeface;
}

export async function loadTypefaces(): Promise<Typefaces> {
  const [regular, strong] = await Promise.all([loadTypeface(interRegular), loadTypeface(interSemiBold)]);
  return { regular, strong };
}

const $typefaces = atom<Typefaces | undefined>();
onMount(
  $typefaces,
  once(() => void loadTypefaces().then((typefaces) => $typefaces.set(typefaces))),
);

/** Loads the typefaces once per process. Skia's `useFont` would decode them again for every chart that mounts. */
export const useTypefaces = (): Typefaces | undefined => useStore($typefaces);

export function createFont(typeface: SkTypeface, fontSize: number): SkFont {
  const font = Skia.Font(typeface, fontSize);
  // Without these, glyph advances are rounded to whole points, which spaces small text unevenly.
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  return font;
}

export function measureTextWidth(font: SkFont, text: string): number {
  'worklet';
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((total, width) => total + width, 0);
}
