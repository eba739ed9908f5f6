import type { Colour } from '../../theme';
import type { Point } from '../geometry/frame';

import { Text } from '@shopify/react-native-skia';

import { useEasel } from '../easel';

const SHARE_BEFORE_ANCHOR = { left: 0, center: 0.5, right: 1 };
/** Half the height of Inter's capitals and figures, in ems. */
export const BASELINE_DROP = 0.364;

interface LabelProps extends Point {
  text: string;
  align?: keyof typeof SHARE_BEFORE_ANCHOR;
  tone?: Colour;
  isStrong?: boolean;
}

/** One line of text, whose middle is at `y`. */
export function Label({ x, y, text, align = 'center', tone = 'muted', isStrong }: LabelProps) {
  const { colours, fonts, fontSize, widthOf } = useEasel();
  return (
    <Text
      x={x - widthOf(text) * SHARE_BEFORE_ANCHOR[align]}
      y={y + fontSize * BASELINE_DROP}
      text={text}
      font={isStrong ? fonts.strong : fonts.regular}
      color={colours[tone]}
    />
  );
}
