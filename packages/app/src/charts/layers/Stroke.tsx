import type { Colour } from '../../theme';

import { DashPathEffect, Path } from '@shopify/react-native-skia';

import { useEasel } from '../easel';

const LINE_WIDTH = 1.5;
const DASHES = [4, 3];

interface StrokeProps {
  /** In SVG's notation, as d3-shape writes it. */
  path: string;
  tone: Colour;
  width?: number;
  isDashed?: boolean;
}

export function Stroke({ path, tone, width = LINE_WIDTH, isDashed }: StrokeProps) {
  return (
    <Path path={path} style="stroke" strokeWidth={width} strokeJoin="round" color={useEasel().colours[tone]}>
      {isDashed && <DashPathEffect intervals={DASHES} />}
    </Path>
  );
}
