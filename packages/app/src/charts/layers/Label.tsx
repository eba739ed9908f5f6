import type { Colour } from '../../theme';
import type { Point } from '../geometry/frame';

import { Text } from '@shopify/react-native-skia';

import { useChartContext } from '../chartContext';
import { measureTextWidth } from '../fonts';

const ANCHOR_RATIOS = { left: 0, center: 0.5, right: 1 };
/** Half of Inter's cap height, in ems. */
export const BASELINE_OFFSET = 0.364;

interface LabelProps extends Point {
  text: string;
  align?: keyof typeof ANCHOR_RATIOS;
  tone?: Colour;
  isStrong?: boolean;
}

/** One line of text, vertically centred on `y`. */
export function Label({ x, y, text, align = 'center', tone = 'muted', isStrong }: LabelProps) {
  const { colours, fonts, fontSize } = useChartContext();
  const font = isStrong ? fonts.strong : fonts.regular;
  return (
    <Text
      x={x - measureTextWidth(font, text) * ANCHOR_RATIOS[align]}
      y={y + fontSize * BASELINE_OFFSET}
      text={text}
      font={font}
      color={colours[tone]}
    />
  );
}
