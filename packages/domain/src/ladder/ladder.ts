import type { DepthLevel, Side } from '../market';

import { groupBy, sum } from 'es-toolkit';

/** Identifies a level across refreshes: its price, negated on the No side. */
export type LevelKey = number;

export interface LadderLevel extends DepthLevel {
  key: LevelKey;
  side: Side;
  /** 0 for the side's best bid. */
  rowIndex: number;
  /** Position on the Yes-price axis: a No bid at 37 is at 63. */
  yesPrice: number;
  /** Cumulative size at this price or better. */
  total: number;
  /** Size-weighted mean price of `total`, unrounded. */
  averagePrice: number;
}

/** Each side's levels, best first. */
export type Ladder = Record<Side, LadderLevel[]>;

/** Returns one level per price, best first, omitting prices whose sizes sum to zero. */
export function mergeLevels<Size>(
  bids: { price: number; size: Size }[],
  sumSizes: (sizes: Size[]) => number,
): DepthLevel[] {
  return Object.entries(groupBy(bids, ({ price }) => price))
    .map(([price, group]) => ({ price: Number(price), size: sumSizes(group.map(({ size }) => size)) }))
    .filter(({ size }) => size > 0)
    .sort((a, b) => b.price - a.price);
}

function accumulateLevels(side: Side, bids: DepthLevel[]): LadderLevel[] {
  let total = 0;
  let weightedPriceSum = 0;
  return mergeLevels(bids, sum).map(({ price, size }, rowIndex) => {
    total += size;
    weightedPriceSum += price * size;
    return {
      key: side === 'yes' ? price : -price,
      side,
      rowIndex,
      price,
      yesPrice: side === 'yes' ? price : 100 - price,
      size,
      total,
      averagePrice: weightedPriceSum / total,
    };
  });
}

export const buildLadder = ({ yes, no }: Record<Side, DepthLevel[]>): Ladder => ({
  yes: accumulateLevels('yes', yes),
  no: accumulateLevels('no', no),
});

/** Returns both sides' levels from left to right on the Yes-price axis. */
export const listLevels = ({ yes, no }: Ladder): LadderLevel[] => [...yes].reverse().concat(no);

/** Returns the deepest of one side's `levels` at `price` or better, whose `total` therefore covers them all. */
export const findLevelAtOrBetter = (levels: LadderLevel[], price: number): LadderLevel | undefined =>
  levels.filter((level) => level.price >= price).at(-1);

/** Returns the level with `key`. If it has gone: the next better level, else the side's best, else undefined. */
export function resolveLevel({ yes, no }: Ladder, key: LevelKey): LadderLevel | undefined {
  const levels = key > 0 ? yes : no;
  return findLevelAtOrBetter(levels, Math.abs(key)) ?? levels[0];
}

/** Returns the next level along the Yes-price axis, if any. Without a `level`, starts from the spread. */
export function findAdjacentLevel(
  ladder: Ladder,
  level: LadderLevel | undefined,
  direction: 1 | -1,
): LadderLevel | undefined {
  const [bestYes] = ladder.yes;
  const [bestNo] = ladder.no;
  if (!level) return direction === 1 ? (bestNo ?? bestYes) : (bestYes ?? bestNo);
  const levels = listLevels(ladder);
  return levels[levels.indexOf(level) + direction];
}

/** Returns the levels of `next` that are new or whose own size differs from `previous`. */
export function findChangedLevels(previous: Ladder, next: Ladder): LadderLevel[] {
  const previousSizes = new Map(listLevels(previous).map(({ key, size }) => [key, size]));
  return listLevels(next).filter(({ key, size }) => previousSizes.get(key) !== size);
}
