import type { Question } from '@foreword/domain/market';

import { partition, sortBy } from 'es-toolkit';

import { compareOutcomes } from '@foreword/domain/market';

export type EventEntry = { kind: 'outcome'; question: Question; rank?: number } | { kind: 'fold'; count: number };

/** Unsettled outcomes by rank, then the settled ones, Yes first: behind a fold, unless there is nothing else. */
export function rankOutcomes(outcomes: Question[], isUnfolded: boolean): EventEntry[] {
  const [settled, live] = partition([...outcomes].sort(compareOutcomes), ({ status }) => status === 'settled');
  const ranked = live.map((question, index): EventEntry => ({ kind: 'outcome', question, rank: index + 1 }));
  const results = sortBy(settled, [({ result }) => result !== 'yes']).map((question): EventEntry => ({
    kind: 'outcome',
    question,
  }));
  if (ranked.length === 0 || results.length === 0) return [...ranked, ...results];
  return [...ranked, { kind: 'fold', count: results.length }, ...(isUnfolded ? results : [])];
}

/** The first and last scheduled close among the outcomes that are still open. */
export function closingSpan(outcomes: Question[]): string[] {
  const times = outcomes.flatMap(({ status, closeTime }) => (status === 'open' && closeTime) || []).sort();
  return [...times.slice(0, 1), ...times.slice(-1)];
}
