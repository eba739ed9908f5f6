import type { Ladder, LadderLevel } from './ladder';

import { findLevelAtOrBetter } from './ladder';

/** A level is near the market when it is at most this many points from its side's best bid. */
export const NEAR_POINTS = 10;

/** Returns the gap between the best bids, or null if a side is empty. 0 means that rounding has closed the gap. */
export function getSpread({ yes: [bestYes], no: [bestNo] }: Ladder): number | null {
  return bestYes && bestNo ? Math.max(0, bestNo.yesPrice - bestYes.yesPrice) : null;
}

/** Returns the size of one side's `levels` within `NEAR_POINTS` of the first. */
export function getNearTotal(levels: LadderLevel[]): number {
  const bestPrice = levels[0]?.price ?? 0;
  return findLevelAtOrBetter(levels, bestPrice - NEAR_POINTS)?.total ?? 0;
}

/**
 * Returns the level whose `total` is the size between the market and `reading`, a level at `reading` included.
 * Undefined when there is none, as for a reading inside the spread.
 */
export function findLevelAtReading({ yes, no }: Ladder, reading: number): LadderLevel | undefined {
  const yesLevel = findLevelAtOrBetter(yes, reading);
  const noLevel = findLevelAtOrBetter(no, 100 - reading);
  // Both sides reach the reading only where their best bids meet, and there the reading equals the market.
  return yesLevel && noLevel ? undefined : (yesLevel ?? noLevel);
}
