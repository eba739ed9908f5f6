import { expect, test } from 'vitest';

import { headline, nameOutcome } from './titles';

const name = (question, groupItemTitle, sides, description = '') =>
  nameOutcome({ question, groupItemTitle, outcomes: sides.split('/'), description });

test.each([
  ['Will it snow?', '', 'Yes/No', 'Yes'],
  ['Will Ada win?', 'Ada ', 'Yes/No', 'Ada'],
  ['Leeds vs. York', '', 'Leeds/York', 'Leeds'],
  ['Spread: York (-4.5)', 'Spread -4.5', 'York/Leeds', 'York · Spread -4.5'],
  ['Leeds vs. York: 1H O/U 20.5', '1H O/U 20.5', 'Over/Under', '1H Over 20.5'],
  ['Game 2: Odd/Even Goals?', 'Odd/Even Goals', 'Odd/Even', 'Game 2: Odd Goals'],
  ['Game 3: Both Teams Score?', 'Both Teams Score?', 'Yes/No', 'Game 3: Both Teams Score'],
])('%j, listed as %j between %s, is labelled %j', (question, item, sides, label) => {
  expect(name(question, item, sides).outcomeLabel).toBe(label);
});

test('sides are named in the order of each market', () => {
  expect(name('Leeds vs. York', '', 'York/Leeds').sideNames).toEqual({ yes: 'York', no: 'Leeds' });
  expect(name('Will it snow?', '', 'Yes/No').sideNames).toBeNull();
});

test('Yes to an over-or-under question means Over only where its rule says so', () => {
  const item = 'Ada: Points O/U 9.5';
  expect(name(item, item, 'Yes/No', 'It resolves to "Yes" if Ada scores more than 9.5.')).toEqual({
    outcomeLabel: 'Ada: Points Over 9.5',
    sideNames: { yes: 'Over', no: 'Under' },
  });
  expect(name(item, item, 'Yes/No', 'It resolves to "Yes" if Ada scores no more than 9.').sideNames).toBeNull();
});

test.each([
  ['Bridge open by...? ', 'Bridge open by…?'],
  ['Bridge open by ___ ?', 'Bridge open by…?'],
  ['Gold above ___ on Friday?', 'Gold above … on Friday?'],
  ['bridge tolls', 'Bridge tolls'],
  ['iPhone sales', 'iPhone sales'],
])('the title %j reads %j', (title, tidied) => {
  expect(headline(title)).toBe(tidied);
});
