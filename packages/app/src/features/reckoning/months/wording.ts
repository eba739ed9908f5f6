import type { MonthFigures } from '@foreword/domain/reckoning';

import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatScore } from '../../../format/numbers';
import { strings } from '../../../strings';
import { subtractDisplayed } from '../wording';

const words = strings.reckoning.months;

/** "January 2027" */
export const formatMonth = (month: string): string => format(parseISO(month), 'MMMM yyyy');

/** "Feb", or "Jan ’27" for January and for the first month on the axis. */
export const formatAxisMonth = (month: string, index: number): string =>
  format(parseISO(month), index === 0 || month.endsWith('-01') ? 'MMM ’yy' : 'MMM');

export interface MonthChange {
  direction: 'lower' | 'higher' | 'level';
  /** "0.04 lower" */
  amount: string;
  /** "than December" */
  baseline: string;
}

/** Compares `months[index]` with the nearest earlier month that has an error. Undefined if either is missing. */
export function describeChange(months: MonthFigures[], index: number): MonthChange | undefined {
  const scoredMonths = months
    .slice(0, index + 1)
    .flatMap(({ month, averageError }) => (averageError === null ? [] : { month, averageError }));
  const [previous, current] = [scoredMonths.at(-2), scoredMonths.at(-1)];
  if (!previous || !current || current.month !== months[index]?.month) return undefined;

  const previousDate = parseISO(previous.month);
  const isWithinYear = differenceInCalendarMonths(parseISO(current.month), previousDate) < 12;
  const name = isWithinYear ? format(previousDate, 'MMMM') : formatMonth(previous.month);

  const difference = subtractDisplayed(current.averageError, previous.averageError);
  if (difference === 0) return { direction: 'level', amount: words.level, baseline: words.levelWith(name) };
  const direction = difference < 0 ? 'lower' : 'higher';
  return { direction, amount: words[direction](formatScore(Math.abs(difference))), baseline: words.than(name) };
}
