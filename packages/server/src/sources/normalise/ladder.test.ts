import { clamp, groupBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { toLadder } from './ladder';

const orders = fc.array(
  fc.record({ tenths: fc.nat(1000), hundredths: fc.oneof(fc.integer({ min: 1, max: 99 }), fc.integer({ min: 1 })) }),
  { maxLength: 300, size: 'max' },
);
const toBid = ({ tenths, hundredths }) => ({ price: (tenths / 1000).toFixed(3), size: (hundredths / 100).toFixed(2) });

test('each level holds the whole size of the bids that round to it, best first', () => {
  fc.assert(
    fc.property(orders, (bids) => {
      const byPoint = groupBy(bids, ({ tenths }) => clamp(Math.floor((tenths + 5) / 10), 1, 99));
      const worstFirst = Object.entries(byPoint).map(([price, level]) => ({
        price: Number(price),
        size: Math.max(1, Math.floor((sumBy(level, ({ hundredths }) => hundredths) + 50) / 100)),
      }));
      expect(toLadder(bids.map(toBid))).toEqual(worstFirst.toReversed());
    }),
    { seed: 1 },
  );
});

test('the order in which bids arrive makes no difference', () => {
  fc.assert(
    fc.property(orders, (bids) => {
      expect(toLadder(bids.map(toBid).toReversed())).toEqual(toLadder(bids.map(toBid)));
    }),
    { seed: 2, numRuns: 30 },
  );
});

test('a level of no size is left out', () => {
  expect(toLadder([{ price: '0.40', size: '0.00' }])).toEqual([]);
});
