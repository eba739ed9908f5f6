import type { CalendarDate } from '../time';
import type { Dossier, Subject } from './records';

import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { z } from 'zod';

import { calendarDateSchema, instantSchema, toCalendarDate } from '../time';
import { citationSchema, clippingSchema, convictionSchema, subjectSchema, weightSchema } from './records';
import { latestRevision } from './revisions';

/** What the editor holds: exactly as typed, and not yet known to be valid. */
export const entrySchema = z.object({
  reading: z.string(),
  conviction: convictionSchema,
  weight: weightSchema,
  horizon: calendarDateSchema,
  thesis: z.string(),
  counterpoint: z.string(),
  citations: z.array(citationSchema.extend({ url: z.string().nullable() })),
  tags: z.array(z.string()),
  clippings: z.array(clippingSchema),
});
export type Entry = z.infer<typeof entrySchema>;

export const draftSchema = z.object({ question: subjectSchema, entry: entrySchema, updatedAt: instantSchema });
export type Draft = z.infer<typeof draftSchema>;

function defaultHorizon({ closeTime }: Subject, now: number): CalendarDate {
  const close = closeTime === null ? now : Date.parse(closeTime);
  const isUseful = close > now && close <= addYears(now, 2).getTime();
  return toCalendarDate(isUseful ? close : addDays(now, 30));
}

/** The reading starts at "no call" rather than at the market's price, which would anchor the reader. */
export const blankEntry = (question: Subject, now: number): Entry => ({
  reading: '50',
  conviction: 3,
  weight: 'standard',
  horizon: defaultHorizon(question, now),
  thesis: '',
  counterpoint: '',
  citations: [],
  tags: [],
  clippings: [],
});

export function entryOf(dossier: Dossier, tags: string[]): Entry {
  const { reading, conviction, weight, counterpoint } = latestRevision(dossier);
  const { horizon, thesis, citations, clippings } = dossier;
  return { reading: String(reading), conviction, weight, horizon, thesis, counterpoint, citations, tags, clippings };
}
