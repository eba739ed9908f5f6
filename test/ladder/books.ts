import fc from 'fast-check';

import { buildLadder } from '@foreword/domain/ladder';

export const toBids = (sizeByPrice) =>
  Object.entries(sizeByPrice).map(([price, size]) => ({ price: Number(price), size }));

/** Each side is given as `{ [price]: size }`. */
export const createLadder = (yes, no = {}) => buildLadder({ yes: toBids(yes), no: toBids(no) });

const bidArbitrary = fc.record({
  price: fc.integer({ min: 1, max: 99 }),
  size: fc.oneof(fc.constant(0), fc.nat(1000), fc.integer({ min: 1e6, max: 1e11 })),
});
const bidsArbitrary = fc.oneof(
  fc.array(bidArbitrary, { maxLength: 3 }),
  fc.array(bidArbitrary, { maxLength: 150, size: 'max' }),
);

/** Unsorted books with repeated prices and zero or huge sizes. Some are empty, one-sided or crossed. */
export const bookArbitrary = fc.record({ yes: bidsArbitrary, no: bidsArbitrary });

export const nonEmptyLadderArbitrary = bookArbitrary
  .map(buildLadder)
  .filter(({ yes, no }) => yes.length + no.length > 0);
