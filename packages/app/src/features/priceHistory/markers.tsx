import type { Point } from '../../charts/geometry/frame';

import { Circle, Path } from '@shopify/react-native-skia';

import { useChartContext } from '../../charts/chartContext';

const DOT_RADIUS = 3;
const DIAMOND_RADIUS = 4.5;
const OUTLINE_WIDTH = 1.5;

export function PriceMarker({ x, y }: Point) {
  const { colours } = useChartContext();
  return (
    <>
      <Circle cx={x} cy={y} r={DOT_RADIUS + OUTLINE_WIDTH} color={colours.background} />
      <Circle cx={x} cy={y} r={DOT_RADIUS} color={colours.market} />
    </>
  );
}

export function ReadingMarker({ x, y }: Point) {
  const r = DIAMOND_RADIUS;
  return (
    <Path path={`M${x},${y - r}L${x + r},${y}L${x},${y + r}L${x - r},${y}Z`} color={useChartContext().colours.you} />
  );
}
