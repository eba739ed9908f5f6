import { expect, it } from 'vitest';

import { HOUR } from '@foreword/domain/time';
import { aDossier, aQuestion, NOW } from '../../../../../../dev/record/builders';
import { getMarketComparison } from './marketComparison';

const [savedRevision] = aDossier({ reading: 70, question: { yesPrice: 62 } }).revisions;
const question = aQuestion({ yesPrice: 80 });

it('shows the saved price while the reading is unchanged', () => {
  const expected = { title: 'Market at save', price: 62, detail: 'now 80', currentPrice: 80 };
  expect(getMarketComparison(70, savedRevision, question, NOW)).toEqual(expected);
});

it('shows the current price once the reading changes', () => {
  const expected = { title: 'Market now', price: 80, detail: 'was 62', currentPrice: 80 };
  expect(getMarketComparison(71, savedRevision, question, NOW)).toEqual(expected);
});

it('treats 0 as a price', () => {
  const expected = { title: 'Market now', price: 0, currentPrice: 0 };
  expect(getMarketComparison(50, undefined, aQuestion({ yesPrice: 0 }), NOW)).toEqual(expected);
});

it('gives the age of a price that is too old to compare with', () => {
  const expected = { price: 80, currentPrice: null, caveat: expect.stringContaining('is 3 hours old') };
  expect(getMarketComparison(50, undefined, question, NOW + 3 * HOUR)).toMatchObject(expected);
});

it('gives the age that a saved price had, if it was too old to compare with', () => {
  const staleRevision = { ...savedRevision, market: { price: 62, ageMs: 2 * HOUR } };
  expect(getMarketComparison(70, staleRevision, question, NOW).caveat).toContain('was 2 hours old');
});

it.each([
  ['an unpriced question', aQuestion({ yesPrice: null })],
  ['no record of the question', undefined],
])('says that a reading is not compared, given %s', (_, unpricedQuestion) => {
  const expected = { price: null, currentPrice: null, caveat: expect.stringContaining('not compared') };
  expect(getMarketComparison(50, undefined, unpricedQuestion, NOW)).toMatchObject(expected);
});
