import { expect, test } from 'vitest';

import { createLadder } from '../../../../../test/ladder/books';
import { describeCurve, formatShares, formatSize, formatSpread } from './labels';

test.each([
  [2, '2'],
  [0, '<1'],
  [null, '–'],
])('formatSpread writes %s as %s', (spread, expected) => {
  expect(formatSpread(spread)).toBe(expected);
});

test('formatSize abbreviates only a size that does not fit', () => {
  expect(formatSize(31_702_542, 10)).toBe('31,702,542');
  expect(formatSize(31_702_542, 9)).toBe('31.7M');
});

test.each([
  ['sums to 100 when both shares end in a half', { yes: 605, no: 395 }, { yes: '61%', no: '39%' }],
  ['keeps a tiny Yes share above zero', { yes: 1, no: 1e6 }, { yes: '<1%', no: '>99%' }],
  ['keeps a tiny No share above zero', { yes: 1e6, no: 1 }, { yes: '>99%', no: '<1%' }],
  ['gives an empty side 0%', { yes: 0, no: 5 }, { yes: '0%', no: '100%' }],
])('formatShares %s', (_title, totals, expected) => {
  expect(formatShares(totals)).toEqual(expected);
});

test('describeCurve gives each named side its total and price range', () => {
  expect(describeCurve(createLadder({ 61: 1000, 40: 500 }, { 37: 20 }), { yes: 'Boston', no: 'Denver' })).toBe(
    'Depth curve. 1,500 stands on Yes (Boston), from 61 down to 40. 20 stands on No (Denver), at 37.',
  );
});

test('describeCurve reports an empty side', () => {
  expect(describeCurve(createLadder({ 61: 5 }), null)).toContain('Nothing stands on No.');
});
