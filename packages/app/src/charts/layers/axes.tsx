import type { Plot } from '../geometry/frame';
import type { Tick } from '../geometry/ticks';

import { Rect } from '@shopify/react-native-skia';

import { size } from '../../theme';
import { useEasel } from '../easel';
import { AXIS_GAP } from '../geometry/frame';
import { Label } from './Label';

interface AxisProps {
  plot: Plot;
  ticks: Tick[];
}

/** A hairline across the plot at each tick of the right-hand axis. */
export function Grid({ plot: { left, right }, ticks }: AxisProps) {
  const { colours } = useEasel();
  return ticks.map(({ at }) => (
    <Rect key={at} x={left} y={Math.floor(at)} width={right - left} height={size.hairline} color={colours.grid} />
  ));
}

export function RightAxis({ plot, ticks }: AxisProps) {
  const x = (plot.right + AXIS_GAP + useEasel().width) / 2;
  return ticks.map(({ at, label }) => <Label key={at} x={x} y={at} text={label} />);
}

export function BottomAxis({ plot, ticks }: AxisProps) {
  const y = (plot.bottom + AXIS_GAP + useEasel().height) / 2;
  return ticks.map(({ at, label }) => <Label key={at} x={at} y={y} text={label} />);
}
