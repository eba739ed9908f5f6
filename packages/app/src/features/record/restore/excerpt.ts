import { takeWhile } from 'es-toolkit';

/** The most unchanged characters that precede the first changed one. */
const CONTEXT_LENGTH = 20;
/** Bounded, because Chinese and Japanese have no spaces between words. */
const PARTIAL_WORD = /^\S{0,12} /;

const toCharacters = (text: string) => [...text.replace(/\s+/g, ' ')];

/** Drops most of the prefix that `text` shares with `otherText`, so that its first lines show the change. */
export function skipCommonPrefix(text: string, otherText: string): string {
  const characters = toCharacters(text);
  const otherCharacters = toCharacters(otherText);
  const prefixLength = takeWhile(characters, (character, index) => character === otherCharacters[index]).length;
  if (prefixLength <= CONTEXT_LENGTH) return characters.join('');
  const excerpt = characters.slice(prefixLength - CONTEXT_LENGTH).join('');
  return `…${excerpt.replace(PARTIAL_WORD, '')}`;
}
