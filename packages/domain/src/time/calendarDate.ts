import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A day with no time zone, as `2027-03-17`: it stays the same day wherever the reader travels. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = string;

/** The reader's own day at that moment. */
export const toCalendarDate = (time: number | Date): CalendarDate => lightFormat(time, 'yyyy-MM-dd');

/** The reader's own midnight. `new Date(day)` would give UTC's, which is the day before in the Americas. */
export const startOfCalendarDate = (day: CalendarDate): Date => parseISO(day);
