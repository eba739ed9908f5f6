import type { Ladder, LadderLevel } from './ladder';

import { listLevels } from './ladder';
import { getNearTotal } from './measures';

/** Real books usually hold an order at this price that is larger than all the others together. */
const MIN_PRICE = 1;
/** The larger side's near total always spans at least this fraction of the scale. */
const MIN_NEAR_FRACTION = 1 / 3;

const getNearTotalAboveMinPrice = (levels: LadderLevel[]) =>
  getNearTotal(levels.filter(({ price }) => price > MIN_PRICE));

/**
 * Returns the upper bound of the linear size scale that both sides share: the largest total that leaves the levels
 * near the market readable. Larger totals are drawn clipped. Always at least 1.
 */
export function getScaleMax(ladder: Ladder): number {
  const nearTotal = Math.max(getNearTotalAboveMinPrice(ladder.yes), getNearTotalAboveMinPrice(ladder.no));
  const limit = nearTotal > 0 ? nearTotal / MIN_NEAR_FRACTION : Infinity;
  const totals = listLevels(ladder).map(({ total }) => total);
  return Math.max(1, ...totals.filter((total) => total <= limit));
}
