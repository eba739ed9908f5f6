import type { DerivedValue } from 'react-native-reanimated';
import type { Colour } from '../../theme';
import type { Plot } from '../geometry/frame';

import { Group, RoundedRect, Text } from '@shopify/react-native-skia';
import { clamp, useDerivedValue } from 'react-native-reanimated';

import { size } from '../../theme';
import { useChartContext } from '../chartContext';
import { measureTextWidth } from '../fonts';
import { AXIS_GAP, getTagHeight, TAG_PADDING } from '../geometry/frame';
import { BASELINE_OFFSET } from './Label';
import { Dot } from './markers';
import { Stroke } from './Stroke';
import { TAG_RADIUS } from './Tag';

export interface CrosshairTarget {
  x: number;
  /** The position of the dot. Undefined where the series has no value at `x`. */
  y: number | undefined;
  tone: Colour;
  label: string;
}

interface CrosshairProps {
  plot: Plot;
  /** Null hides the crosshair. */
  target: DerivedValue<CrosshairTarget | null>;
  /** The plot margin that holds the label. It must be at least a tag's height plus `AXIS_GAP`. */
  labelEdge: 'top' | 'bottom';
}

/** A vertical line, a dot and a label that follow `target` on the UI thread, without a React render. */
export function Crosshair({ plot, target, labelEdge }: CrosshairProps) {
  const context = useChartContext();
  const { colours, fontSize } = context;
  const font = context.fonts.strong;
  const tagHeight = getTagHeight(context);
  const [tagY, lineEndY] =
    labelEdge === 'top' ? [plot.top - AXIS_GAP - tagHeight, plot.bottom] : [plot.bottom + AXIS_GAP, plot.top];

  const opacity = useDerivedValue(() => (target.get() ? 1 : 0));
  const x = useDerivedValue(() => target.get()?.x ?? 0);
  const lineTransform = useDerivedValue(() => [{ translateX: x.get() }]);
  const dotOpacity = useDerivedValue(() => (target.get()?.y === undefined ? 0 : 1));
  const dotTransform = useDerivedValue(() => [{ translateY: target.get()?.y ?? 0 }]);
  const dotColor = useDerivedValue(() => colours[target.get()?.tone ?? 'muted']);
  const label = useDerivedValue(() => target.get()?.label ?? '');
  const tagWidth = useDerivedValue(() => measureTextWidth(font, label.get()) + 2 * TAG_PADDING);
  const tagX = useDerivedValue(() => clamp(x.get() - tagWidth.get() / 2, 0, Math.max(0, plot.right - tagWidth.get())));
  const textX = useDerivedValue(() => tagX.get() + TAG_PADDING);
  const tagCentreY = tagY + tagHeight / 2;

  return (
    <Group opacity={opacity}>
      <Group transform={lineTransform}>
        <Stroke path={`M0,${tagCentreY}V${lineEndY}`} tone="muted" width={size.hairline} isDashed />
        <Group transform={dotTransform} opacity={dotOpacity}>
          <Dot x={0} y={0} color={dotColor} />
        </Group>
      </Group>
      <RoundedRect x={tagX} y={tagY} width={tagWidth} height={tagHeight} r={TAG_RADIUS} color={colours.secondary} />
      <Text x={textX} y={tagCentreY + fontSize * BASELINE_OFFSET} text={label} font={font} color={colours.background} />
    </Group>
  );
}
