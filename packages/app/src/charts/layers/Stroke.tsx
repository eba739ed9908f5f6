import type { Colour } from '../../theme';

import { DashPathEffect, Path } from '@shopify/react-native-skia';

import { useChartContext } from '../chartContext';

const LINE_WIDTH = 1.5;
const DASH_INTERVALS = [4, 3];

interface StrokeProps {
  /** SVG path data, as d3-shape generates it. */
  path: string;
  tone: Colour;
  width?: number;
  isDashed?: boolean;
}

export function Stroke({ path, tone, width = LINE_WIDTH, isDashed }: StrokeProps) {
  return (
    <Path path={path} style="stroke" strokeWidth={width} strokeJoin="round" color={useChartContext().colours[tone]}>
      {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
    </Path>
  );
}
