import type { Dossier, Save, Tag } from '@foreword/domain/dossier';
import type { PricePoint, Question } from '@foreword/domain/market';
import type { MarketClient } from '../../../packages/app/src/ports/market';

import { uniq } from 'es-toolkit';
import { z } from 'zod';

import {
  amendDossier,
  blankEntry,
  convictionSchema,
  markResultSeen,
  openDossier,
  weightSchema,
  withQuestion,
} from '@foreword/domain/dossier';
import { DAY, toCalendarDate, toInstant } from '@foreword/domain/time';
import madeUpDossiers from './dossiers.json' with { type: 'json' };

/** `daysBefore` counts back from the close of a settled question, and from now for an open one. */
const readingSchema = z.strictObject({ reading: z.int(), daysBefore: z.int() });
const cuttingSchema = z.strictObject({ sketch: z.enum(['column', 'line', 'bars']), caption: z.string() });

const sampleSchema = z.strictObject({
  questionId: z.string(),
  readings: z.tuple([readingSchema], readingSchema),
  conviction: convictionSchema,
  weight: weightSchema,
  horizonInDays: z.int().optional(),
  tags: z.array(z.string()),
  thesis: z.string(),
  counterpoint: z.string(),
  citations: z
    .array(z.strictObject({ title: z.string(), url: z.url().nullable().default(null), note: z.string().default('') }))
    .default([]),
  clippings: z.array(cuttingSchema.transform((cutting) => ({ ...cutting, id: crypto.randomUUID() }))).default([]),
});
type Sample = z.infer<typeof sampleSchema>;

/** A clipping that has yet to be drawn. */
export type Cutting = Sample['clippings'][number];
export const CUTTING_SIZE = { width: 1200, height: 1200 };

function writeDossier(sample: Sample, tags: Tag[], question: Question, history: PricePoint[], now: number): Dossier {
  const { readings, horizonInDays } = sample;
  const end = question.tradingEndedAt ? Date.parse(question.tradingEndedAt) : now;
  const [first, ...later] = readings;
  const openedAt = end - first.daysBefore * DAY;

  const content = {
    ...sample,
    horizon: horizonInDays ? toCalendarDate(now + horizonInDays * DAY) : blankEntry(question, openedAt).horizon,
    tagIds: sample.tags.flatMap((name) => tags.find((tag) => tag.name === name)?.id ?? []),
    citations: sample.citations.map((citation) => ({ ...citation, id: crypto.randomUUID() })),
    clippings: sample.clippings.map(({ id, caption }) => ({
      id,
      caption,
      ...CUTTING_SIZE,
      createdAt: toInstant(openedAt),
    })),
  };

  /** The save as it would have been made then, against the price that the chart shows for that moment. */
  function saveOf({ reading, daysBefore }: typeof first): Save {
    const then = end - daysBefore * DAY;
    const yesPrice = history.findLast(({ at }) => Date.parse(at) <= then)?.price ?? null;
    return {
      content: { ...content, reading },
      market: { status: 'open', yesPrice, fetchedAt: toInstant(then) },
      now: then,
    };
  }

  const opened = openDossier(crypto.randomUUID(), { ...question, fetchedAt: toInstant(openedAt) }, saveOf(first));
  const revised = later.map(saveOf).reduce(amendDossier, opened);
  return markResultSeen(withQuestion(revised, question, now));
}

/** A made-up reader's year, on the stand-in's own questions: 48 dossiers settled, one void and six open. */
export async function buildTrackRecord(ask: MarketClient, now: number) {
  const samples = z.array(sampleSchema).parse(madeUpDossiers);
  const tags = uniq(samples.flatMap((sample) => sample.tags)).map((name): Tag => ({ id: crypto.randomUUID(), name }));
  const { items: questions } = await ask('lookup', { ids: samples.map(({ questionId }) => questionId).join(',') });

  const dossiers: Dossier[] = [];
  for (const sample of samples) {
    const question = questions.find(({ id }) => id === sample.questionId);
    // The panel may have removed it.
    if (!question) continue;
    const { items: history } = await ask('history', { id: question.id });
    dossiers.push(writeDossier(sample, tags, question, history, now));
  }
  return { dossiers, tags, cuttings: samples.flatMap(({ clippings }) => clippings) };
}
