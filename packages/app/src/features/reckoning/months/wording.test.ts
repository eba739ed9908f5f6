import { describe, expect, it } from 'vitest';

import { describeChange, formatAxisMonth } from './wording';

function describeLastChange(errorByMonth) {
  const months = Object.entries(errorByMonth).map(([month, averageError]) => ({ month, averageError }));
  const change = describeChange(months, months.length - 1);
  return change && `${change.amount} ${change.baseline}`;
}

describe('describeChange', () => {
  it.each([
    ['reports a fall', { '2026-12': 0.28, '2027-01': 0.24 }, '0.04 lower than December'],
    ['reports a rise from an error of 0', { '2026-12': 0, '2027-01': 0.3 }, '0.30 higher than December'],
    ['skips an empty month', { '2026-11': 0.3, '2026-12': null, '2027-01': 0.2 }, '0.10 lower than November'],
    ['adds the year across a long gap', { '2026-01': 0.3, '2027-01': 0.2 }, '0.10 lower than January 2026'],
    ['subtracts the displayed figures', { '2026-12': 0.276, '2027-01': 0.244 }, '0.04 lower than December'],
    ['treats equal displayed figures as level', { '2026-12': 0.246, '2027-01': 0.254 }, 'Level with December'],
    ['is undefined for the first month', { '2027-01': 0.2 }, undefined],
    ['is undefined for an empty month', { '2026-11': 0.3, '2026-12': 0.2, '2027-01': null }, undefined],
  ])('%s', (_title, errorByMonth, expected) => {
    expect(describeLastChange(errorByMonth)).toBe(expected);
  });
});

it('labels the first month and each January with the year', () => {
  expect(['2026-11', '2026-12', '2027-01', '2027-02'].map(formatAxisMonth)).toEqual([
    'Nov ’26',
    'Dec',
    'Jan ’27',
    'Feb',
  ]);
});
