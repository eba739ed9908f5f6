import type { DataSourceParam, SkFont, SkTypeface } from '@shopify/react-native-skia';
import type { Colours } from '../theme';
import type { Frame } from './geometry/frame';

import { createContext, use } from 'react';
import { loadData, Skia } from '@shopify/react-native-skia';
import { memoize, sum } from 'es-toolkit';

import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';

type Faces<Face> = Record<'regular' | 'strong', Face>;
export type Typefaces = Faces<SkTypeface>;

/** What a layer draws with. */
export interface Easel extends Frame {
  colours: Colours;
  fonts: Faces<SkFont>;
}

const FONT_SIZE = 11;
/** Larger labels would crowd out the plot. A chart's summary and the figures beside it grow in full. */
const LARGEST_FONT_SCALE = 1.4;

async function loadTypeface(asset: DataSourceParam) {
  const typeface = await loadData(asset, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) throw new Error('A bundled font is unreadable.');
  return typeface;
}

export async function loadTypefaces(): Promise<Typefaces> {
  const [regular, strong] = await Promise.all([loadTypeface(interRegular), loadTypeface(interSemiBold)]);
  return { regular, strong };
}

function fontOf(typeface: SkTypeface | undefined, size: number) {
  const font = Skia.Font(typeface, size);
  // Otherwise each letter's width is rounded to a whole point, which small text shows as uneven gaps.
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  return font;
}

export function createEasel(
  typefaces: Typefaces,
  { fontScale, ...rest }: Pick<Easel, 'width' | 'height' | 'colours'> & { fontScale: number },
): Easel {
  const fontSize = Math.round(FONT_SIZE * Math.min(fontScale, LARGEST_FONT_SCALE));
  const fonts = { regular: fontOf(typefaces.regular, fontSize), strong: fontOf(typefaces.strong, fontSize) };
  const widthOf = memoize((text: string) => sum(fonts.strong.getGlyphWidths(fonts.strong.getGlyphIDs(text))));
  return { ...rest, fontSize, fonts, widthOf };
}

/** Skia renders a canvas as a tree of its own, which none of the app's other contexts reach. */
export const EaselContext = createContext<Easel | undefined>(undefined);

export function useEasel(): Easel {
  const easel = use(EaselContext);
  if (!easel) throw new Error('useEasel is for layers inside a chart.');
  return easel;
}
