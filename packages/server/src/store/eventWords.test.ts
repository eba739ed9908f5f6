import { describe, expect, it } from 'vitest';

import { aListing, anOutcome } from '../../../../test/server/listings';
import { buildEventWords, rankOutcomesByMatch } from './eventWords';

const outcomes = ['Rosa Lind', 'Ada Ross', 'Ada Winston', 'Ambrose Hale'].map((label) => anOutcome(label));
const eventWords = buildEventWords(aListing('RACE', outcomes, { title: 'Who wins?' }), outcomes);

describe('rankOutcomesByMatch', () => {
  it.each([
    ['keeps the ranked order among equal matches', [['ada']], [1, 2, 0, 3]],
    ['puts the outcome with the most query words first', [['ada'], ['ros']], [1, 0, 2, 3]],
    ['matches only the start of a word', [['rose']], [0, 1, 2, 3]],
    ['accepts any spelling of a query word', [['hxle', 'hale']], [3, 0, 1, 2]],
    ['ignores a query word that the heading matches', [['wins']], [0, 1, 2, 3]],
  ])('%s', (_title, queryPrefixes, expectedIndexes) => {
    expect(rankOutcomesByMatch(eventWords, queryPrefixes)).toEqual(expectedIndexes);
  });
});
