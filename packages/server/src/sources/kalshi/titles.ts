import { plainLine } from '../normalise/text';

const DATE = /\b(?:20\d\d|(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]* \d\d?)\b/;

/** A series often repeats one title, and tells its events apart by a date in the subtitle. */
export function eventTitle(rawTitle: string, rawSubtitle: string): string {
  const title = plainLine(rawTitle);
  const subtitle = plainLine(rawSubtitle);
  if (!title || DATE.test(title) || !DATE.test(subtitle)) return title;
  return `${title} (${/\((.+)\)$/.exec(subtitle)?.[1] ?? subtitle})`;
}
