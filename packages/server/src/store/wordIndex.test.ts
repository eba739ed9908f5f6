import { describe, expect, it } from 'vitest';

import { WordIndex, wordsOf } from './wordIndex';

const TITLES = [
  'U.S. presidential election 2028',
  'Next president of Iran',
  'Iraq election',
  'Iran election',
  'Rain in São Paulo',
  'Gain in the index',
  "Bitcoin above $100,000 by New Year's Eve?",
];

function indexOfTitles() {
  const index = new WordIndex();
  TITLES.forEach((title, slot) => index.add(slot, wordsOf(title)));
  return index;
}
const slotsFor = (query, index = indexOfTitles()) => [...TITLES.keys()].filter(index.match(query).has);

describe('WordIndex', () => {
  it.each([
    ['needs every word, in any order, by prefix', 'elec ira', [2, 3]],
    ['ignores case and accents', 'SAO paulo', [4]],
    ['ignores the stops in initials', 'us election', [0]],
    ['ignores separators and apostrophes', '100000 year’s', [6]],
    ['forgives a missing letter, and still matches longer words', 'presdent', [0, 1]],
    ['forgives swapped letters in half a word', 'btic', [6]],
    ['suspects no typo in a word that matches', 'rain', [4]],
    ['suspects the word that matches nothing before the others', 'iran electon', [3]],
    ['suspects a real word when nothing else helps', 'gain paulo', [4]],
    ['never takes one number for another', 'election 2026', []],
    ['finds nothing for punctuation alone', '?!', []],
  ])('%s', (_title, query, slots) => {
    expect(slotsFor(query)).toEqual(slots);
  });

  it('forgets the words of a slot that is reused', () => {
    const index = indexOfTitles();
    index.remove(2, wordsOf(TITLES[2]));
    index.add(2, wordsOf('Snow in Oslo'));

    expect([slotsFor('election', index), slotsFor('oslo', index)]).toEqual([[0, 3], [2]]);
  });
});
