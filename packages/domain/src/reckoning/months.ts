import type { Figures } from './figures';
import type { Score } from './scores';

import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit';

import { computeFigures, groupScores } from './figures';

export interface MonthFigures extends Figures {
  /** `2027-01`, in the reader's own zone. */
  month: string;
}

const getLocalMonth = (date: Date) => `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;

/** Parsing a date is slow, and from the 2nd to the 27th it is the same month in every zone. */
function getSettlementMonth({ settledAt }: Score): string {
  const day = settledAt.slice(8, 10);
  return day > '01' && day < '28' ? settledAt.slice(0, 7) : getLocalMonth(new Date(settledAt));
}

/** Every month from the first settlement to the last, with the empty ones between them. */
export function computeMonthFigures(scores: Score[]): MonthFigures[] {
  const byMonth = groupScores(scores, getSettlementMonth);
  const [first, ...later] = [...byMonth.keys()].sort();
  if (!first) return [];
  const start = parseISO(first);
  const span = differenceInCalendarMonths(parseISO(later.at(-1) ?? first), start);
  return range(span + 1)
    .map((offset) => getLocalMonth(addMonths(start, offset)))
    .map((month) => ({ month, ...computeFigures(byMonth, [month]) }));
}
