import { expect, it } from 'vitest';

import { formatBytes, formatChange, formatCompact, formatPercent, formatPrice, formatScore } from './numbers';

it('shortens large counts to three figures', () => {
  const counts = [0, 999, 1000, 18_400, 99_960, 412_300, 999_499, 999_500, 23_140_000, 2e9];
  expect(counts.map(formatCompact)).toEqual(['0', '999', '1K', '18.4K', '100K', '412K', '999K', '1M', '23.1M', '2B']);
  expect([1, 2500, 3.2e9].map(formatBytes)).toEqual(['1 byte', '2.5 KB', '3.2 GB']);
});

it('rounds halves up, even those that binary holds as a hair less', () => {
  expect([0.285, 0.145, 0.3, 0.2849, 1].map((score) => formatScore(score))).toEqual([
    '0.29',
    '0.15',
    '0.30',
    '0.28',
    '1.00',
  ]);
  expect([0.285, 0.575, 0].map(formatPercent)).toEqual(['29%', '58%', '0%']);
});

it('shows a dash for no figure, and 0 for zero', () => {
  expect([formatPrice(null), formatScore(null), formatPercent(null), formatPrice(0)]).toEqual(['–', '–', '–', '0']);
});

it('signs a change', () => {
  expect([4, -3, 0, -0].map(formatChange)).toEqual(['+4', '−3', '0', '0']);
});
