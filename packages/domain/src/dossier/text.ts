/** Counts an emoji once, where `length` counts its two halves. */
export const characterCount = (text: string): number =>
  text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);

/** Zero-width spaces and direction marks come along with pasted text, and `trim` leaves them. */
export const isBlank = (text: string): boolean => /^[\s\u200B-\u200F\u2060]*$/.test(text);
