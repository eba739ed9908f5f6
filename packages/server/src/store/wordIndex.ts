import { deburr, range, uniq } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';

const MIN_LETTERS_FOR_A_TYPO = 4;
const APOSTROPHES_AND_THOUSANDS = /['\u2019]|(?<=\d),(?=\d{3})/g;
const INITIALS = /\b(?:[a-z]\.){2,}/g;

/** Case, accents and punctuation never decide a match: "U.S.", "Pokémon" and "100,000" are us, pokemon and 100000. */
export function wordsOf(text: string): string[] {
  const joined = text
    .toLowerCase()
    .replace(APOSTROPHES_AND_THOUSANDS, '')
    .replace(INITIALS, (initials) => initials.replaceAll('.', ''));
  return uniq(uniq(joined.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? []).map(deburr));
}

const withNeighboursSwapped = (word: string) =>
  range(word.length - 1).map((at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2));

export interface Matches {
  has: (slot: number) => boolean;
  /** For each word of the query, the beginnings that count as that word. */
  prefixes: string[][];
}

/**
 * Which numbered slots hold each word. It only filters, because results are ordered by volume: that takes
 * a fraction of the time and memory of an index that scores.
 */
export class WordIndex {
  private readonly slotsByWord = new SearchableMap<number[]>();
  private slotCount = 0;

  add(slot: number, words: string[]) {
    this.slotCount = Math.max(this.slotCount, slot + 1);
    for (const word of words) {
      const slots = this.slotsByWord.get(word);
      if (slots) slots.push(slot);
      else this.slotsByWord.set(word, [slot]);
    }
  }

  remove(slot: number, words: string[]) {
    for (const word of words) {
      const slots = this.slotsByWord.get(word) ?? [];
      slots.splice(slots.indexOf(slot), 1);
      if (slots.length === 0) this.slotsByWord.delete(word);
    }
  }

  /** Slots with every word of the query. A typo is suspected first in words that begin nothing, then in any. */
  match(query: string): Matches {
    const words = wordsOf(query);
    return (
      this.matchAll(words.map((word) => (this.beginsAWord(word) ? [word] : this.spellings(word)))) ??
      this.matchAll(words.map((word) => this.spellings(word))) ?? { has: () => false, prefixes: [] }
    );
  }

  private beginsAWord(prefix: string) {
    return !this.slotsByWord.atPrefix(prefix).keys().next().done;
  }

  private spellings(word: string): string[] {
    // One digit off is another year or price, not a slip.
    if (word.length < MIN_LETTERS_FOR_A_TYPO || /\d/.test(word)) return [word];
    return uniq([word, ...withNeighboursSwapped(word), ...this.slotsByWord.fuzzyGet(word, 1).keys()]);
  }

  private matchAll(prefixes: string[][]): Matches | undefined {
    const wordsMatched = new Uint8Array(this.slotCount);
    prefixes.forEach((alternatives, wordsBefore) => {
      for (const prefix of alternatives) {
        for (const slots of this.slotsByWord.atPrefix(prefix).values()) {
          for (const slot of slots) if (wordsMatched[slot] === wordsBefore) wordsMatched[slot] = wordsBefore + 1;
        }
      }
    });
    if (prefixes.length === 0 || !wordsMatched.includes(prefixes.length)) return undefined;
    return { has: (slot) => wordsMatched[slot] === prefixes.length, prefixes };
  }
}
