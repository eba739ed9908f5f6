import type { DepthLevel } from '@foreword/domain/market';
import type { Decimal } from './decimals';

import Big from 'big.js';
import { clamp } from 'es-toolkit';

import { mergeLevels } from '@foreword/domain/ladder';
import { toCount, toPoints } from './decimals';

export interface Bid {
  price: Decimal;
  size: Decimal;
}

/** One side's bids in whole points, best first. Sizes are summed before they are rounded, so none is lost. */
export function toLadder(bids: Bid[]): DepthLevel[] {
  const wholePointBids = bids
    .map(({ price, size }) => ({ price: clamp(toPoints(price), 1, 99), size: Big(size) }))
    .filter(({ size }) => size.gt(0));
  return mergeLevels(wholePointBids, (sizes) => toCount(sizes.reduce((total, size) => total.plus(size))));
}
