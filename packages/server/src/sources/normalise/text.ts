import { decodeHTMLStrict } from 'entities';

/** Far beyond any real rule. It bounds the work and memory that one record can cost. */
const MAX_LENGTH = 20_000;
const LINK_REMOVED = '[link removed]';

/** Nearly all text has none of this, and is passed on as it came. */
const UNTIDY = /[^\n -~\u00a1-\u024f\u2010-\u2027]|[<&*_`#[]/;
const LOOSE_SPACING = /[ \n] | \n|\n{3}/;

// Not a Markdown or HTML parser, which would take "<25 or >50" for a tag and "2*3*4" for emphasis.
const TIDYING: [pattern: RegExp, replacement: string][] = [
  [/<(script|style)\b[^]*?(?:<\/\1>|$)/gi, ''],
  [/\r\n?|<br ?\/?>|<\/(?:li|tr)>/gi, '\n'],
  [/<\/?(?:p|div|ul|ol|table|h[1-6]|blockquote)(?:\s[^<>]*)?>/gi, '\n\n'],
  [/<\/t[dh]>/gi, ' '],
  [/<\/?(?:[abisu]|em|strong|span|sub|sup|code|font|li|t[rdh]|img|svg|iframe)(?:\s[\w\s-]*=[^<>]*)? ?\/?>/gi, ''],
  [/<(https?:\/\/[^\s<>]+)>/g, '$1'],
  [/!?\[([^[\]\n]*)\]\((?:[a-z]+:|\/|www\.)(?:[^\s()]|\([^\s()]*\))*\)/gi, '$1'],
  [/(?<![\w/])__(?=[^\s_])([^_\n]+)__(?![\w/])|(?<![\w*])\*{2,3}([^*]+)\*{2,3}|`([^`\n]+)`/g, '$1$2$3'],
  [/(?<=^|[\s(])([*_])(?=\p{L})([^*_\n]*[^\s*_])\1(?!\w)/gu, '$2'],
  [/^#{2,6} /gm, ''],
  [/[^\S\n\ufeff]+/g, ' '],
  [/[\u200b\ufeff\p{Bidi_Control}]|[^\P{Cc}\n]/gu, ''],
  [/ ?\n ?/g, '\n'],
  [/\n{3,}/g, '\n\n'],
];

const VENUE_HOST = /(?:kalshi|polymarket)[\w-]{0,63}\.[a-z]/i;
/** With or without a scheme, mail addresses too, and short of any punctuation that follows. */
const ADDRESS = /(?:https?:\/\/|(?<![\w.@-]))[\w.@-]*\w(?::\d+)?(?:[/?#](?:\S*[^\s.,;:!?'"\u201d\u2019)\]])?)?/gi;
/** "Kalshi.The" is two sentences run together. */
const SENTENCE_BREAK = /^\w+\.[A-Z][a-z]*$/;

const removeVenueLinks = (text: string) =>
  text.replace(ADDRESS, (address) =>
    VENUE_HOST.test(address) && !SENTENCE_BREAK.test(address) ? LINK_REMOVED : address,
  );

const tidy = (text: string) =>
  TIDYING.reduce((tidier, [pattern, replacement]) => tidier.replace(pattern, replacement), decodeHTMLStrict(text));

/** Paragraphs of plain words: no markup, stray spaces or addresses of a trading venue. */
export function plainText(source: string): string {
  const text = source.length > MAX_LENGTH ? `${source.slice(0, MAX_LENGTH)}…` : source;
  const words = UNTIDY.test(text) || LOOSE_SPACING.test(text) ? tidy(text) : text;
  return (VENUE_HOST.test(words) ? removeVenueLinks(words) : words).trim();
}

export const plainLine = (source: string): string => plainText(source).replace(/\n+/g, ' ');
