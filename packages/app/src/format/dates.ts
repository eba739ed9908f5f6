import type { DeviceClock } from '../ports/device';

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { common } from '../strings/common';

/** Milliseconds, an instant or a calendar date. */
type When = number | string;

const toDate = (when: When) => (typeof when === 'string' ? parseISO(when) : new Date(when));

const NEAR_DAYS: Record<number, string> = { [-1]: common.yesterday, 0: common.today, 1: common.tomorrow };

/** Dates in the reader's zone, on the device's 12- or 24-hour clock. A year is shown only when it is not this one. */
export function createDateFormats(clock: DeviceClock) {
  const daysAhead = (when: When) => differenceInCalendarDays(toDate(when), clock.now());
  const dated = (pattern: string) => (when: When) =>
    format(toDate(when), isSameYear(toDate(when), clock.now()) ? pattern : `${pattern} yyyy`);
  const day = dated('d MMM');
  const time = (when: When) => format(toDate(when), clock.uses24Hours ? 'HH:mm' : 'h:mm aaa');

  return {
    daysAhead,
    /** 17 Mar */
    day,
    /** Thursday 7 January */
    weekday: dated('EEEE d MMMM'),
    /** Sun 10 Jan */
    shortWeekday: dated('EEE d MMM'),
    /** 17 March 2027 */
    fullDate: (when: When) => format(toDate(when), 'd MMMM yyyy'),
    /** Yesterday, Today or Tomorrow; otherwise nothing. */
    nearDay: (when: When): string | undefined => NEAR_DAYS[daysAhead(when)],
    /** 14:06 */
    time,
    /** 14:06:59 */
    timeWithSeconds: (when: When) => format(toDate(when), clock.uses24Hours ? 'HH:mm:ss' : 'h:mm:ss aaa'),
    /** 17 Mar, 14:06 */
    dayAndTime: (when: When) => `${day(when)}, ${time(when)}`,
  };
}

export type DateFormats = ReturnType<typeof createDateFormats>;
