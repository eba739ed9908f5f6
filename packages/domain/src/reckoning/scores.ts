import type { Conviction, Dossier, Revision, Verdict } from '../dossier';
import type { Category, Side } from '../market';
import type { Instant } from '../time';

import { mapValues } from 'es-toolkit';

import { callOf, comparablePrice, errorPoints, verdictOf, WEIGHT_FACTORS } from '../dossier';

/**
 * One reading, set against its result, with all that the figures need: going back to each dossier would cost more
 * than the arithmetic. Errors are points from 0 to 100, and weights are counted in minors, so every sum is whole.
 */
export interface Score {
  dossier: Dossier;
  revision: Revision;
  result: Side;
  /** A small number that dossiers on one event share. */
  event: number;
  settledAt: Instant;
  reading: number;
  conviction: Conviction;
  weight: number;
  error: number;
  /** Null for a reading of 50, which is no call. */
  isRight: boolean | null;
  /** Null where the reading had no fresh price beside it. */
  marketError: number | null;
}

const WHOLE_WEIGHTS = mapValues(WEIGHT_FACTORS, (factor) => Math.round(factor / WEIGHT_FACTORS.minor));

function scoreOf(revision: Revision, settled: Pick<Score, 'dossier' | 'result' | 'event' | 'settledAt'>): Score {
  const { dossier, result, event, settledAt } = settled;
  const { reading, conviction } = revision;
  const call = callOf(reading);
  const price = comparablePrice(revision);
  return {
    dossier,
    revision,
    result,
    event,
    settledAt,
    reading,
    conviction,
    weight: WHOLE_WEIGHTS[revision.weight],
    error: errorPoints(reading, result),
    isRight: call === null ? null : call === result,
    marketError: price === null ? null : errorPoints(price, result),
  };
}

export type Readings = 'final' | 'first';

/** Which dossiers are reckoned, and on which of their readings. By default: all of them, on the final one. */
export interface Scope {
  settledSince?: Instant;
  tagId?: string;
  category?: Category;
  /** A first reading brings its own conviction, weight and price, so no later change can soften it. */
  readings?: Readings;
}

export type LeftOut = Record<Exclude<Verdict['kind'], 'scored'>, Dossier[]>;

/** Every dossier in scope is either scored or left out for a reason. Where its reading changed, both are scored too. */
export function scoreAll(dossiers: Dossier[], { settledSince, tagId, category, readings }: Scope) {
  const scores: Score[] = [];
  const changed: Record<Readings, Score>[] = [];
  const leftOut: LeftOut = { open: [], void: [], afterClose: [] };
  const events = new Map<string, number>();

  for (const dossier of dossiers) {
    const { question, revisions, settlement } = dossier;
    if (settledSince && settlement && settlement.settledAt < settledSince) continue;
    if (tagId && !dossier.tagIds.includes(tagId)) continue;
    if (category && question.category !== category) continue;

    const verdict = verdictOf(dossier);
    if (verdict.kind !== 'scored') {
      leftOut[verdict.kind].push(dossier);
    } else if (settlement) {
      let event = events.get(question.eventId);
      if (event === undefined) events.set(question.eventId, (event = events.size));

      const settled = { dossier, result: verdict.result, event, settledAt: settlement.settledAt };
      const final = scoreOf(verdict.revision, settled);
      const first = verdict.revision === revisions[0] ? final : scoreOf(revisions[0], settled);
      scores.push(readings === 'first' ? first : final);
      if (first.reading !== final.reading) changed.push({ first, final });
    }
  }
  return { scores, changed, leftOut };
}
