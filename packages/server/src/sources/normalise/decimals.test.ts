import fc from 'fast-check';
import { expect, test } from 'vitest';

import { otherSide, toCount, toPoints } from './decimals';

test.each([
  ['0.145', 15],
  [0.285, 29],
  [0.57, 57],
  ['0.284999', 28],
  ['0.9995', 100],
  [4e-7, 0],
  [-0.285, -29],
  [-0.001, 0],
])('a price of %s is %i points', (price, points) => {
  expect(toPoints(price)).toBe(points);
});

test('any price of up to six decimals converts as it would in whole numbers, as text or as a number', () => {
  const onAHalf = fc.nat(99).map((points) => points * 10_000 + 5000);
  fc.assert(
    fc.property(fc.oneof(fc.nat(999_999), onAHalf), (millionths) => {
      const text = `0.${String(millionths).padStart(6, '0')}`;
      const rounded = (amount) => Math.floor((amount + 5000) / 10_000);
      expect([toPoints(text), toPoints(Number(text))]).toEqual([rounded(millionths), rounded(millionths)]);
      expect(toPoints(otherSide(Number(text)))).toBe(rounded(1_000_000 - millionths));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a fractional size rounds half up, and never to nothing', () => {
  expect(['14.49', '14.50', '0.01'].map(toCount)).toEqual([14, 15, 1]);
});
