import type { Ladder, LadderLevel, LevelKey } from '@foreword/domain/ladder';
import type { Side } from '@foreword/domain/market';
import type { Point } from '../../../charts/geometry/frame';

import { clamp, mapValues } from 'es-toolkit';

import { getScaleMax } from '@foreword/domain/ladder';
import { space, typeScale } from '../../../theme/tokens';

/** The cell layout, as plain data that worklets can capture. Yes is the left column and No the right. */
export interface LadderGrid {
  columnWidth: number;
  rowHeight: number;
  /** The number of characters that fit in a cell beside its price. */
  maxSizeLength: number;
  /** Each column's level keys, by row index. */
  keys: Record<Side, LevelKey[]>;
}

const MAX_FONT_SCALE = 2;
/** The advance of Inter's tabular figures. */
const DIGIT_WIDTH_EM = 0.65;
/** Two digits and a gap. */
const PRICE_LENGTH = 3;

const BAR_GAP = 1;
/** Keeps the smallest total visible. */
const MIN_BAR_WIDTH = 2;
/** A bar whose total exceeds the scale ends in an arrowhead of this width. */
const ARROWHEAD_WIDTH = 6;

export function createLadderGrid(ladder: Ladder, width: number, fontScale: number): LadderGrid {
  const textScale = clamp(fontScale, 1, MAX_FONT_SCALE);
  const columnWidth = width / 2;
  const digitWidth = typeScale.detail.fontSize * textScale * DIGIT_WIDTH_EM;
  return {
    columnWidth,
    rowHeight: Math.round(typeScale.bodyStrong.lineHeight * textScale) + space.md,
    maxSizeLength: Math.floor((columnWidth - 2 * space.sm) / digitWidth) - PRICE_LENGTH,
    keys: mapValues(ladder, (levels) => levels.map(({ key }) => key)),
  };
}

/** Returns one SVG path per side, holding its cumulative bars, which grow outwards from the centre. */
export function getBarPaths(ladder: Ladder, { columnWidth, rowHeight }: LadderGrid): Record<Side, string> {
  const scaleMax = getScaleMax(ladder);
  const maxWidth = columnWidth - BAR_GAP;

  function getBarPath({ side, rowIndex, total }: LadderLevel) {
    const direction = side === 'yes' ? -1 : 1;
    const startX = columnWidth + direction * BAR_GAP;
    const endX = startX + direction * clamp(Math.round((maxWidth * total) / scaleMax), MIN_BAR_WIDTH, maxWidth);
    const cornerX = total > scaleMax ? endX - direction * ARROWHEAD_WIDTH : endX;
    const top = rowIndex * rowHeight;
    const bottom = top + rowHeight - BAR_GAP;
    return `M${startX},${top}H${cornerX}L${endX},${(top + bottom) / 2}L${cornerX},${bottom}H${startX}Z`;
  }
  return mapValues(ladder, (levels) => levels.map(getBarPath).join(''));
}

/** Returns the top left corner of the cell that holds the level with `key`. */
export function findCellOrigin({ columnWidth, rowHeight, keys }: LadderGrid, key: LevelKey | null): Point | undefined {
  'worklet';
  if (key === null) return undefined;
  if (keys.yes.includes(key)) return { x: 0, y: keys.yes.indexOf(key) * rowHeight };
  if (keys.no.includes(key)) return { x: columnWidth, y: keys.no.indexOf(key) * rowHeight };
  return undefined;
}

/** Returns the key of the level at a point, or null below a column's last row. A point above the grid is in row 0. */
export function findKeyAtPoint({ columnWidth, rowHeight, keys }: LadderGrid, { x, y }: Point): LevelKey | null {
  'worklet';
  const column = x < columnWidth ? keys.yes : keys.no;
  return column[Math.max(0, Math.floor(y / rowHeight))] ?? null;
}
