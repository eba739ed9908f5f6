import type { Colour } from '../../theme';
import type { Point } from '../geometry/frame';

import { RoundedRect } from '@shopify/react-native-skia';
import { clamp } from 'es-toolkit';

import { useEasel } from '../easel';
import { tagHeight, tagWidth } from '../geometry/frame';
import { Label } from './Label';

export const TAG_RADIUS = 2;

interface TagProps extends Point {
  text: string;
  tone: Colour;
  minWidth?: number;
}

/** A filled label centred on a point, or as near to it as the canvas's sides allow. */
export function Tag({ x, y, text, tone, minWidth = 0 }: TagProps) {
  const easel = useEasel();
  const width = Math.max(tagWidth(easel, text), minWidth);
  const height = tagHeight(easel);
  const left = clamp(x - width / 2, 0, easel.width - width);
  return (
    <>
      <RoundedRect
        x={left}
        y={y - height / 2}
        width={width}
        height={height}
        r={TAG_RADIUS}
        color={easel.colours[tone]}
      />
      <Label x={left + width / 2} y={y} text={text} tone="background" isStrong />
    </>
  );
}
