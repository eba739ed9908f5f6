import type { Outcome } from '../sources/source';
import type { Heading } from './events';

import { difference, memoize, uniq } from 'es-toolkit';

import { wordsOf } from './wordIndex';

/**
 * The words that a search finds an event by. The first line has the heading's words, and each later line has the
 * words that one outcome adds, in ranked order. Every word follows a space, so ` ${prefix}` matches only a word's start.
 */
export type EventWords = string;

const formatLine = (words: string[]) => ` ${words.join(' ')}`;

export function buildEventWords({ seriesTitle, title }: Heading, rankedOutcomes: Outcome[]): EventWords {
  const headingWords = wordsOf(`${seriesTitle} ${title}`);
  // Siblings usually share one title.
  const getAddedWords = memoize((text: string) => difference(wordsOf(text), headingWords));
  const outcomeWords = rankedOutcomes.map((outcome) =>
    uniq([outcome.title, outcome.outcomeLabel, outcome.sideNames?.no ?? ''].flatMap(getAddedWords)),
  );
  return [headingWords, ...outcomeWords].map(formatLine).join('\n');
}

export const listWords = (eventWords: EventWords): string[] => uniq(eventWords.match(/\S+/g) ?? []);

/**
 * Returns the outcomes' indexes, those that match the most query words first and otherwise in ranked order.
 * `queryPrefixes` has the alternative spellings of each query word. A word that the heading matches does not count.
 */
export function rankOutcomesByMatch(eventWords: EventWords, queryPrefixes: string[][]): number[] {
  const [headingLine = '', ...outcomeLines] = eventWords.split('\n');
  const isMatch = (line: string, prefixes: string[]) => prefixes.some((prefix) => line.includes(` ${prefix}`));
  const unmatched = queryPrefixes.filter((prefixes) => !isMatch(headingLine, prefixes));
  return outcomeLines
    .map((line, index) => ({ index, matchCount: unmatched.filter((prefixes) => isMatch(line, prefixes)).length }))
    .sort((a, b) => b.matchCount - a.matchCount)
    .map(({ index }) => index);
}
