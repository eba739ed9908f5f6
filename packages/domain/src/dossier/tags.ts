/** A tag's name as it is kept: the reader's own capitals, tidied. */
export const tidyTagName = (typed: string): string =>
  typed
    .normalize('NFC')
    .replace(/[\u200B\u200E\u200F\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Equal for every spelling of one tag. Going through upper case also folds ß to ss. */
export const tagIdentity = (name: string): string => tidyTagName(name.normalize('NFKC').toUpperCase().toLowerCase());
