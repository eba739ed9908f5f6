import type { Colour } from '../../theme';
import type { Point } from '../geometry/frame';

import { RoundedRect } from '@shopify/react-native-skia';
import { clamp } from 'es-toolkit';

import { useChartContext } from '../chartContext';
import { getTagHeight, getTagWidth } from '../geometry/frame';
import { Label } from './Label';

export const TAG_RADIUS = 2;

interface TagProps extends Point {
  text: string;
  tone: Colour;
  minWidth?: number;
}

/** A filled label centred on (`x`, `y`), clamped horizontally to the canvas. */
export function Tag({ x, y, text, tone, minWidth = 0 }: TagProps) {
  const context = useChartContext();
  const width = Math.max(getTagWidth(context, text), minWidth);
  const height = getTagHeight(context);
  const left = clamp(x - width / 2, 0, context.width - width);
  return (
    <>
      <RoundedRect
        x={left}
        y={y - height / 2}
        width={width}
        height={height}
        r={TAG_RADIUS}
        color={context.colours[tone]}
      />
      <Label x={left + width / 2} y={y} text={text} tone="background" isStrong />
    </>
  );
}
