import type { Ladder, LadderLevel } from './ladder';

import { listLevels } from './ladder';
import { getNearTotal } from './measures';

/** Real books usually hold an order at this price that is larger than all the others together. */
const MIN_PRICE = 1;
/** The larger side's near total always spans at least this fraction of the scale. */
const MIN_NEAR_FRACTION = 1 / 3;

const omitMinPrice = (levels: LadderLevel[]) => levels.filter(({ price }) => price > MIN_PRICE);

/** At least 1, so that it can be a divisor. */
export const getMaxTotal = (levels: LadderLevel[]): number => Math.max(1, ...levels.map(({ total }) => total));

/**
 * Returns the upper bound of the linear size scale that both sides share: the largest total that leaves the levels
 * near the market readable. Larger totals are drawn clipped.
 */
export function getScaleMax(ladder: Ladder): number {
  const nearTotal = Math.max(getNearTotal(omitMinPrice(ladder.yes)), getNearTotal(omitMinPrice(ladder.no)));
  const limit = nearTotal > 0 ? nearTotal / MIN_NEAR_FRACTION : Infinity;
  return getMaxTotal(listLevels(ladder).filter(({ total }) => total <= limit));
}

/** Returns the upper bound for a view of the whole book, which clips only the levels at the minimum price. */
export const getFullScaleMax = (ladder: Ladder): number =>
  Math.max(getScaleMax(ladder), getMaxTotal(omitMinPrice(listLevels(ladder))));
