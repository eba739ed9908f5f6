import type { SkFont } from '@shopify/react-native-skia';
import type { Colours } from '../theme';
import type { FontWeight, Typefaces } from './fonts';
import type { Frame } from './geometry/frame';

import { createContext, use } from 'react';
import { mapValues, memoize } from 'es-toolkit';

import { createFont, measureTextWidth } from './fonts';

export interface ChartContextValue extends Frame {
  colours: Colours;
  fonts: Record<FontWeight, SkFont>;
}

const BASE_FONT_SIZE = 11;
/** Larger labels would leave no room for the plot. Text outside the canvas scales without a limit. */
const MAX_FONT_SCALE = 1.4;

export function createChartContextValue(
  typefaces: Typefaces,
  { fontScale, ...rest }: Pick<ChartContextValue, 'width' | 'height' | 'colours'> & { fontScale: number },
): ChartContextValue {
  const fontSize = Math.round(BASE_FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE));
  const fonts = mapValues(typefaces, (typeface) => createFont(typeface, fontSize));
  return { ...rest, fontSize, fonts, measureText: memoize((text: string) => measureTextWidth(fonts.strong, text)) };
}

/** Skia renders a canvas in a separate React tree, so this is the only context that a layer can read. */
export const ChartContext = createContext<ChartContextValue | undefined>(undefined);

export function useChartContext(): ChartContextValue {
  const context = use(ChartContext);
  if (!context) throw new Error('useChartContext must be called inside Chart or ChartCanvas.');
  return context;
}
