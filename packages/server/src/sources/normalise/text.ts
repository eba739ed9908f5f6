const VENUE_ADDRESS = /(?:https?:\/\/)?[\w.-]*(?:kalshi|polymarket)[\w-]*\.[a-z]\S*[^\s.,;:)]/gi;

/** Paragraphs of plain words. */
export const plainText = (text: string): string =>
  text.replaceAll('**', '').replace(VENUE_ADDRESS, '[link removed]').trim();

/** Plain words on one line. */
export const plainLine = (text: string): string => plainText(text).replace(/\s+/g, ' ');
