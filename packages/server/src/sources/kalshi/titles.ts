import { plainLine } from '../normalise/text';

const DAY_OR_MONTH = /\b(?:(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*|Q[1-4]) \d[^()]*/;
const YEAR = /\b20\d\d(?:[-/]\d+)?\b/;
const TIME_OF_DAY = /\b\d\d?(?::\d\d)? ?[ap]m\b[^()]*/i;
/** A deadline only repeats the closing date, and is sometimes wrong. */
const DEADLINE = /^(?:Before|By|During|From)\b/;

const dateIn = (text: string) => (DAY_OR_MONTH.exec(text) ?? YEAR.exec(text))?.[0];

function missingFrom(title: string, subtitle: string): string | undefined {
  if (DEADLINE.test(subtitle)) return undefined;
  const hasTime = TIME_OF_DAY.test(title);
  if (dateIn(title)) return hasTime ? undefined : TIME_OF_DAY.exec(subtitle)?.[0];
  return hasTime ? dateIn(subtitle)?.split(' at ')[0] : dateIn(subtitle);
}

/** Many series repeat one title, such as "Top show this week?", and say only in the subtitle which week is meant. */
export function eventTitle(rawTitle: string, rawSubtitle: string): string {
  const title = plainLine(rawTitle);
  const when = title && missingFrom(title, plainLine(rawSubtitle));
  return when ? `${title} (${when.trim()})` : title;
}
