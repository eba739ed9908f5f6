import type { LevelSelection } from '../selection';
import type { CurveGeometry } from './curveGeometry';

import { Group, Path } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

import { useChartContext } from '../../../charts/chartContext';

const SHADE_OPACITY = 0.3;

/** Shades the curve from the market to the selected level. */
export function CurveSelection({ geometry, selection }: { geometry: CurveGeometry; selection: LevelSelection }) {
  const { colours, height } = useChartContext();
  const { points, marketX, sides } = geometry;
  const selectedRange = useDerivedValue(() => {
    const key = selection.get();
    const x = points.find((point) => point.key === key)?.x ?? marketX;
    return { x: Math.min(x, marketX), y: 0, width: Math.abs(x - marketX), height };
  });

  return (
    <Group clip={selectedRange} opacity={SHADE_OPACITY}>
      {sides.map(({ side, area }) => (
        <Path key={side} path={area} color={colours[side]} />
      ))}
    </Group>
  );
}
