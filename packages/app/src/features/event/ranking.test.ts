import { expect, it } from 'vitest';

import { aQuestion } from '../../../../../dev/record/builders';
import { rankOutcomes } from './ranking';

const createOpen = (id, yesPrice) => aQuestion({ id, yesPrice });
const SETTLED = ['no', 'yes'].map((result) => aQuestion({ id: result, status: 'settled', result }));

const getOrder = (outcomes, isUnfolded = false) =>
  rankOutcomes(outcomes, isUnfolded).map((entry) => entry.question?.id ?? `fold of ${entry.count}`);

it('ranks by yes-price, with an unpriced outcome below a price of 0', () => {
  const outcomes = [createOpen('unpriced', null), createOpen('zero', 0), createOpen('top', 62), createOpen('low', 5)];
  expect(getOrder(outcomes)).toEqual(['top', 'low', 'zero', 'unpriced']);
});

it('folds settled outcomes below the open ones', () => {
  expect(getOrder([...SETTLED, createOpen('open', 5)])).toEqual(['open', 'fold of 2']);
});

it('unfolds settled outcomes with Yes first', () => {
  expect(getOrder([...SETTLED, createOpen('open', 5)], true)).toEqual(['open', 'fold of 2', 'yes', 'no']);
});

it('has no fold when every outcome is settled', () => {
  expect(getOrder(SETTLED)).toEqual(['yes', 'no']);
});
