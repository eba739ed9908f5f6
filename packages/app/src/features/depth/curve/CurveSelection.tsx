import type { DerivedValue } from 'react-native-reanimated';
import type { CrosshairTarget } from '../../../charts/layers/Crosshair';
import type { CurveGeometry, CurvePoint } from './curveGeometry';

import { Group, Path } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

import { useChartContext } from '../../../charts/chartContext';
import { Crosshair } from '../../../charts/layers/Crosshair';

const SHADE_OPACITY = 0.25;

interface CurveSelectionProps {
  geometry: CurveGeometry;
  selectedPoint: DerivedValue<CurvePoint | null>;
}

/** Marks the selected level, and shades the curve from the market to it. */
export function CurveSelection({ geometry: { plot, marketX, sides }, selectedPoint }: CurveSelectionProps) {
  const { colours, height } = useChartContext();
  const target = useDerivedValue((): CrosshairTarget | null => {
    const point = selectedPoint.get();
    return point && { x: point.x, y: point.isClipped ? undefined : point.y, tone: point.side, label: point.label };
  });
  const shadedRect = useDerivedValue(() => {
    const x = target.get()?.x ?? marketX;
    return { x: Math.min(x, marketX), y: 0, width: Math.abs(x - marketX), height };
  });

  return (
    <>
      <Group clip={shadedRect} opacity={SHADE_OPACITY}>
        {sides.map(({ side, area }) => (
          <Path key={side} path={area} color={colours[side]} />
        ))}
      </Group>
      <Crosshair plot={plot} target={target} labelEdge="bottom" />
    </>
  );
}
