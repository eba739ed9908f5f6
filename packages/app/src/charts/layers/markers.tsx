import type { DerivedValue } from 'react-native-reanimated';
import type { Point } from '../geometry/frame';

import { Circle, Path } from '@shopify/react-native-skia';

import { useChartContext } from '../chartContext';

const DOT_RADIUS = 3;
const DOT_OUTLINE_WIDTH = 1.5;
const DIAMOND_RADIUS = 4.5;

export function Dot({ x, y, color }: Point & { color: string | DerivedValue<string> }) {
  const { colours } = useChartContext();
  return (
    <>
      <Circle cx={x} cy={y} r={DOT_RADIUS + DOT_OUTLINE_WIDTH} color={colours.background} />
      <Circle cx={x} cy={y} r={DOT_RADIUS} color={color} />
    </>
  );
}

export function Diamond({ x, y, color }: Point & { color: string }) {
  const r = DIAMOND_RADIUS;
  return <Path path={`M${x},${y - r}L${x + r},${y}L${x},${y + r}L${x - r},${y}Z`} color={color} />;
}
