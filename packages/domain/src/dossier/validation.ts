import type { Dossier } from './records';

import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { calendarDateSchema, toCalendarDate } from '../time';
import { entrySchema } from './entry';
import { citationSchema, clippingSchema } from './records';
import { tagIdentity, tidyTagName } from './tags';
import { characterCount, isBlank } from './text';
import { toWebAddress } from './webAddress';

export const LIMITS = {
  shortestThesis: 10,
  /** Thesis and counterpoint, each. */
  prose: 20_000,
  /** A citation's note or address, and a caption. */
  note: 2_000,
  citationTitle: 120,
  tagName: 30,
  citations: 20,
  tags: 30,
  clippings: 12,
} as const;

/** The message of every issue that these rules raise. The app has the words for each. */
export type Fault =
  | 'readingMissing'
  | 'readingNotWhole'
  | 'readingOutOfRange'
  | 'horizonPast'
  | 'thesisTooShort'
  | 'counterpointMissing'
  | 'proseTooLong'
  | 'noteTooLong'
  | 'titleMissing'
  | 'titleTooLong'
  | 'addressNotWeb'
  | 'tagMissing'
  | 'tagTooLong'
  | 'tooManyCitations'
  | 'tooManyTags'
  | 'tooManyClippings';

const fault = (error: Fault) => ({ error, abort: true });
const atMost = (limit: number, error: Fault) => z.refine<string>((text) => characterCount(text) <= limit, fault(error));
const filledIn = (error: Fault) => z.refine<string>((text) => !isBlank(text), fault(error));
const trimmed = z.string().trim();

/** Full-width, Arabic and Persian keypads type their own digits; both Arabic ranges start at a multiple of 16. */
const withWesternDigits = (text: string) =>
  text.normalize('NFKC').replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));

export const readingRule = z
  .string()
  .overwrite((text) => withWesternDigits(text).replace(/%\s*$/, '').trim())
  .min(1, fault('readingMissing'))
  .regex(/^[-+]?\d+$/, fault('readingNotWhole'))
  .refine((text) => !text.startsWith('-') && Number(text) <= 100, fault('readingOutOfRange'))
  .transform(Number);

export const noteRule = trimmed.check(atMost(LIMITS.note, 'noteTooLong'));

export const tagNameRule = z
  .string()
  .overwrite(tidyTagName)
  .check(filledIn('tagMissing'), atMost(LIMITS.tagName, 'tagTooLong'));

const addressRule = z
  .string()
  .nullable()
  .transform((text) => (text === null || isBlank(text) ? null : toWebAddress(text)))
  .pipe(z.string(fault('addressNotWeb')).check(atMost(LIMITS.note, 'noteTooLong')).nullable());

export const citationRules = citationSchema.extend({
  title: trimmed.check(filledIn('titleMissing'), atMost(LIMITS.citationTitle, 'titleTooLong')),
  url: addressRule,
  note: noteRule,
});

const prose = trimmed.check(atMost(LIMITS.prose, 'proseTooLong'));

const timelessRules = entrySchema.extend({
  reading: readingRule,
  thesis: prose.refine(
    (text) => !isBlank(text) && characterCount(text) >= LIMITS.shortestThesis,
    fault('thesisTooShort'),
  ),
  counterpoint: prose.check(filledIn('counterpointMissing')),
  citations: z.array(citationRules).max(LIMITS.citations, fault('tooManyCitations')),
  tags: z
    .array(tagNameRule)
    .overwrite((names) => uniqBy(names, tagIdentity))
    .max(LIMITS.tags, fault('tooManyTags')),
  clippings: z.array(clippingSchema.extend({ caption: noteRule })).max(LIMITS.clippings, fault('tooManyClippings')),
});

/** The rules for saving an entry at `now`. `saved` is the dossier that it would amend. */
export const entryRules = (now: number, saved?: Pick<Dossier, 'horizon' | 'counterpointLockedAt'>) =>
  timelessRules.extend({
    // The saved horizon may be in the past, or an old dossier could never be saved again.
    horizon: calendarDateSchema.refine(
      (day) => day === saved?.horizon || day >= toCalendarDate(now),
      fault('horizonPast'),
    ),
    // A locked counterpoint cannot be edited, so an imported one is neither validated nor trimmed.
    counterpoint: saved?.counterpointLockedAt ? z.string() : timelessRules.shape.counterpoint,
  });

export type ValidEntry = z.output<typeof timelessRules>;
