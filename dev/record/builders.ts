import type { Dossier, Entry, Save } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';

import { amendDossier, blankEntry, latestRevision, openDossier, withQuestion } from '@foreword/domain/dossier';
import { DAY, toInstant } from '@foreword/domain/time';

/** The moment at which these records stand, unless they are given another. */
export const NOW = Date.parse('2027-01-07T12:00:00Z');

export const aQuestion = (fields: Partial<Question> = {}): Question => ({
  id: 'kalshi:FERRY-27-MAY',
  eventId: 'kalshi:FERRY-27',
  seriesId: 'kalshi:FERRY',
  source: 'primary',
  category: 'World',
  seriesTitle: 'Island ferries',
  eventTitle: 'When will the new ferry sail?',
  title: 'When will the new ferry sail?',
  outcomeLabel: 'Before May',
  sideNames: null,
  status: 'open',
  yesPrice: 62,
  priceChange24h: -3,
  volume24h: 18_400,
  closeTime: '2027-04-30T12:00:00.000Z',
  rulesText: 'Resolves Yes if the ferry carries paying passengers before 1 May.',
  result: 'none',
  tradingEndedAt: null,
  settledAt: null,
  fetchedAt: toInstant(NOW),
  ...fields,
});

export const anEntry = (fields: Partial<Entry> = {}): Entry => ({
  ...blankEntry(aQuestion(), NOW),
  reading: '70',
  thesis: 'Sea trials finished a month early.',
  counterpoint: 'The berth has not been dredged.',
  ...fields,
});

type Writing = Partial<Save['content']> & { at?: number };

/** A dossier opened at `at`, on a question whose price was fetched at that moment. */
export function aDossier({ question, at = NOW, ...content }: Writing & { question?: Partial<Question> } = {}): Dossier {
  const market = aQuestion({ fetchedAt: toInstant(at), ...question });
  const save = { content: { ...anEntry(), reading: 70, tagIds: [], ...content }, market, now: at };
  return openDossier(crypto.randomUUID(), market, save);
}

const dayAfter = (dossier: Dossier) => Date.parse(dossier.updatedAt) + DAY;

export function revised(
  dossier: Dossier,
  { at = dayAfter(dossier), price = 62, ...content }: Writing & { price?: number },
) {
  const market = { status: 'open', yesPrice: price, fetchedAt: toInstant(at) } as const;
  return amendDossier(dossier, { content: { ...dossier, ...latestRevision(dossier), ...content }, market, now: at });
}

/** The dossier once its question has settled at `at`, and a check at `checkedAt` has found that out. */
export function settled(
  dossier: Dossier,
  result: 'yes' | 'no' | 'void',
  {
    at = dayAfter(dossier),
    closedAt = at,
    checkedAt = at,
  }: { at?: number; closedAt?: number; checkedAt?: number } = {},
): Dossier {
  const times = { settledAt: toInstant(at), tradingEndedAt: toInstant(closedAt), fetchedAt: toInstant(checkedAt) };
  return withQuestion(dossier, aQuestion({ ...dossier.question, status: 'settled', result, ...times }), checkedAt);
}
