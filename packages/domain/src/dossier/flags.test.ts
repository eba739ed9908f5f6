import { expect, it } from 'vitest';

import { aDossier, aQuestion, NOW, revised, settled } from '../../../../dev/record/builders';
import { DAY, toInstant } from '../time';
import { flagsOf } from './flags';
import { withQuestion, withQuestionMissing } from './settlement';

const TODAY = '2027-01-07';

it.each([
  [76, []],
  [77, ['marketMoved']],
  [47, ['marketMoved']],
  [null, []],
])('flags a move from 62 to %s as %j', (price, flags) => {
  expect(flagsOf(aDossier(), price, TODAY)).toEqual(flags);
});

it('measures a move from the latest reading', () => {
  expect(flagsOf(revised(aDossier(), { reading: 85, price: 80 }), 82, TODAY)).toEqual([]);
});

it('says nothing of moves or horizons once the question has settled', () => {
  expect(flagsOf(settled(aDossier({ horizon: '2027-01-01' }), 'yes'), 100, TODAY)).toEqual([]);
});

it('flags the source’s news', () => {
  const later = aQuestion({ rulesText: 'New words.', fetchedAt: toInstant(NOW + 2 * DAY) });
  const resolved = settled(aDossier(), 'yes');
  expect(flagsOf(withQuestionMissing(aDossier(), NOW), 10, TODAY)).toEqual(['unlisted']);
  expect(flagsOf(settled(resolved, 'no'), 0, TODAY)).toEqual(['resultCorrected']);
  expect(flagsOf(withQuestion(resolved, later, NOW), 99, TODAY)).toEqual(['resultWithdrawn', 'ruleChanged']);
});
