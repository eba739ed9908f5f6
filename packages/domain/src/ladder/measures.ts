import type { Ladder, LadderLevel } from './ladder';

import { findLevelAtOrBetter } from './ladder';

/** A level is near the market when it is at most this many points from its side's best bid. */
export const NEAR_POINTS = 10;

/** Returns the gap between the best bids, or null if a side is empty. 0 means that rounding has closed the gap. */
export function getSpread({ yes: [bestYes], no: [bestNo] }: Ladder): number | null {
  return bestYes && bestNo ? Math.max(0, bestNo.yesPrice - bestYes.yesPrice) : null;
}

const getTotalAtOrBetter = (levels: LadderLevel[], price: number) => findLevelAtOrBetter(levels, price)?.total ?? 0;

/** Returns the size of one side's `levels` within `NEAR_POINTS` of the first. */
export const getNearTotal = (levels: LadderLevel[]): number =>
  levels[0] ? getTotalAtOrBetter(levels, levels[0].price - NEAR_POINTS) : 0;

/** Returns the size between the market and `reading`, including a level at `reading`. 0 inside the spread. */
export function getTotalToReading({ yes, no }: Ladder, reading: number): number {
  const yesTotal = getTotalAtOrBetter(yes, reading);
  const noTotal = getTotalAtOrBetter(no, 100 - reading);
  // Both sides reach the reading only where their best bids meet, and there the reading equals the market.
  return yesTotal > 0 && noTotal > 0 ? 0 : yesTotal + noTotal;
}
