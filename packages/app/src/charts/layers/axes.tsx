import type { Plot } from '../geometry/frame';
import type { Tick } from '../geometry/ticks';

import { Rect } from '@shopify/react-native-skia';

import { size } from '../../theme';
import { useChartContext } from '../chartContext';
import { AXIS_GAP } from '../geometry/frame';
import { Label } from './Label';

interface AxisProps {
  plot: Plot;
  ticks: Tick[];
}

/** A hairline across the plot at each tick of the right-hand axis. */
export function Grid({ plot: { left, right }, ticks }: AxisProps) {
  const { colours } = useChartContext();
  return ticks.map(({ position }) => (
    <Rect
      key={position}
      x={left}
      y={Math.floor(position)}
      width={right - left}
      height={size.hairline}
      color={colours.grid}
    />
  ));
}

export function RightAxis({ plot, ticks }: AxisProps) {
  const x = (plot.right + AXIS_GAP + useChartContext().width) / 2;
  return ticks.map(({ position, label }) => <Label key={position} x={x} y={position} text={label} />);
}

export function BottomAxis({ plot, ticks }: AxisProps) {
  const y = (plot.bottom + AXIS_GAP + useChartContext().height) / 2;
  return ticks.map(({ position, label }) => <Label key={position} x={position} y={y} text={label} />);
}
