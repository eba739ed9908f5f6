import type { DerivedValue } from 'react-native-reanimated';
import type { Plot } from '../../../charts/geometry/frame';
import type { Tick } from '../../../charts/geometry/ticks';
import type { CurvePoint } from './curveGeometry';

import { Group } from '@shopify/react-native-skia';
import { clamp, useDerivedValue } from 'react-native-reanimated';

import { useChartContext } from '../../../charts/chartContext';
import { AXIS_GAP } from '../../../charts/geometry/frame';
import { BottomAxis } from '../../../charts/layers/axes';

interface AxisProps {
  plot: Plot;
  selectedPoint: DerivedValue<CurvePoint | null>;
}

/** The Yes-price axis. A label is hidden while the selected point's tag would overlap it. */
export function CurveAxis({ ticks, ...props }: AxisProps & { ticks: Tick[] }) {
  return ticks.map((tick) => <AxisLabel key={tick.label} tick={tick} {...props} />);
}

function AxisLabel({ plot, tick, selectedPoint }: AxisProps & { tick: Tick }) {
  const { width, measureText } = useChartContext();
  const labelWidth = measureText(tick.label);
  const opacity = useDerivedValue(() => {
    const point = selectedPoint.get();
    if (!point) return 1;
    const tagCentreX = clamp(point.x, point.tagWidth / 2, width - point.tagWidth / 2);
    return Math.abs(tick.position - tagCentreX) < (point.tagWidth + labelWidth) / 2 + AXIS_GAP ? 0 : 1;
  });

  return (
    <Group opacity={opacity}>
      <BottomAxis plot={plot} ticks={[tick]} />
    </Group>
  );
}
