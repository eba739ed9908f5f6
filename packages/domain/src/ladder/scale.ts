import type { Ladder, LadderLevel } from './ladder';

import { listLevels } from './ladder';
import { getNearTotal } from './measures';

/** Real books usually hold an order at this price that is larger than all the others together. */
const MIN_PRICE = 1;

const omitMinPrice = (levels: LadderLevel[]) => levels.filter(({ price }) => price > MIN_PRICE);

/** At least 1, so that it can be a divisor. */
export const getMaxTotal = (levels: LadderLevel[]): number => Math.max(1, ...levels.map(({ total }) => total));

/**
 * Returns the upper bound of the linear size scale that both sides share: the largest total at which the levels near
 * the market still span `minNearFraction` of the scale. Larger totals are drawn clipped.
 */
export function getScaleMax(ladder: Ladder, minNearFraction = 0.5): number {
  const nearTotal = Math.max(getNearTotal(omitMinPrice(ladder.yes)), getNearTotal(omitMinPrice(ladder.no)));
  const limit = nearTotal > 0 ? nearTotal / minNearFraction : Infinity;
  return getMaxTotal(listLevels(ladder).filter(({ total }) => total <= limit));
}

/** Returns the upper bound for a view of the whole book, which clips only the levels at the minimum price. */
export const getFullScaleMax = (ladder: Ladder): number =>
  Math.max(getScaleMax(ladder), getMaxTotal(omitMinPrice(listLevels(ladder))));
