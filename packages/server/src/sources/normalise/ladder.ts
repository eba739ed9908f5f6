import type { DepthLevel } from '@foreword/domain/market';
import type { Decimal } from './decimals';

import Big from 'big.js';
import { clamp } from 'es-toolkit';

import { toCount, toPoints } from './decimals';

export interface Bid {
  price: Decimal;
  size: Decimal;
}

/** One side's bids in whole points, best first. Sizes are summed before they are rounded, so none is lost. */
export function toLadder(bids: Bid[]): DepthLevel[] {
  const sizes = new Map<number, Big>();
  for (const bid of bids) {
    const price = clamp(toPoints(bid.price), 1, 99);
    sizes.set(price, Big(bid.size).plus(sizes.get(price) ?? 0));
  }
  return [...sizes]
    .filter(([, size]) => size.gt(0))
    .map(([price, size]) => ({ price, size: toCount(size) }))
    .sort((a, b) => b.price - a.price);
}
