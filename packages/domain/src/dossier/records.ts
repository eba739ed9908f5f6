import type { Question } from '../market';

import { z } from 'zod';

import { categorySchema, marketIdSchema, pointsSchema, sideNamesSchema, sourceRoleSchema } from '../market';
import { calendarDateSchema, instantSchema } from '../time';

export const WEIGHTS = ['minor', 'standard', 'major'] as const;
export const weightSchema = z.enum(WEIGHTS);
export type Weight = z.infer<typeof weightSchema>;

export const CONVICTIONS = [1, 2, 3, 4, 5] as const;
export const convictionSchema = z.literal(CONVICTIONS);
export type Conviction = z.infer<typeof convictionSchema>;

/** What a dossier keeps of its question, so that it reads whole with no market data at all. */
export const subjectSchema = z.object({
  id: marketIdSchema,
  eventId: marketIdSchema,
  source: sourceRoleSchema,
  category: categorySchema,
  title: z.string(),
  outcomeLabel: z.string(),
  sideNames: sideNamesSchema.nullable(),
  closeTime: instantSchema.nullable(),
  /** The rule as it stood when the dossier was opened. */
  rulesText: z.string(),
  /** Of the last record that changed anything: an older one is old news. */
  fetchedAt: instantSchema,
});
export type Subject = z.infer<typeof subjectSchema>;

export const subjectOf = (question: Question | Subject): Subject => subjectSchema.parse(question);

/** The four fields that lock, as one save left them. Revisions are only ever added. */
export const revisionSchema = z.object({
  savedAt: instantSchema,
  reading: pointsSchema,
  conviction: convictionSchema,
  weight: weightSchema,
  counterpoint: z.string(),
  /** The market's price when the reading itself was last set, and how old that price then was. */
  market: z.object({ price: pointsSchema, ageMs: z.int().nonnegative() }).nullable(),
});
export type Revision = z.infer<typeof revisionSchema>;

export const citationSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  url: z
    .string()
    .regex(/^https?:\/\//i)
    .nullable(),
  note: z.string(),
});
export type Citation = z.infer<typeof citationSchema>;

/** Its two files are named after its id. */
export const clippingSchema = z.object({
  id: z.uuid(),
  width: z.int().positive(),
  height: z.int().positive(),
  caption: z.string(),
  createdAt: instantSchema,
});
export type Clipping = z.infer<typeof clippingSchema>;

export const tagSchema = z.object({ id: z.uuid(), name: z.string().min(1) });
export type Tag = z.infer<typeof tagSchema>;

export const settlementSchema = z.object({
  result: z.enum(['yes', 'no', 'void']),
  tradingEndedAt: instantSchema,
  settledAt: instantSchema,
  /** When the app learnt this result. */
  scoredAt: instantSchema,
  /** The source has stood by the result for long enough that it is not checked again. */
  final: z.boolean(),
});
export type Settlement = z.infer<typeof settlementSchema>;

export const dossierSchema = z.object({
  id: z.uuid(),
  question: subjectSchema,
  revisions: z.tuple([revisionSchema], revisionSchema),
  horizon: calendarDateSchema,
  thesis: z.string(),
  citations: z.array(citationSchema),
  tagIds: z.array(z.uuid()),
  clippings: z.array(clippingSchema),
  createdAt: instantSchema,
  /** The reader's last save. News from the source does not move it. */
  updatedAt: instantSchema,

  counterpointLockedAt: instantSchema.nullable(),
  settlement: settlementSchema.nullable(),
  resultChange: z.enum(['corrected', 'withdrawn']).nullable(),
  /** A result has arrived that the reader has not looked at yet. */
  resultUnseen: z.boolean(),
  /** The source's present rule, where it differs from the one in `question`. */
  changedRulesText: z.string().nullable(),
  unlisted: z.boolean(),
  voidedByReader: z.boolean(),
});
export type Dossier = z.infer<typeof dossierSchema>;

export type DossierState = 'open' | 'settled' | 'void';

export function stateOf({ settlement, voidedByReader }: Dossier): DossierState {
  if (settlement) return settlement.result === 'void' ? 'void' : 'settled';
  return voidedByReader ? 'void' : 'open';
}
