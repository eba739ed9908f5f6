import type { PricePoint } from '@foreword/domain/market';
import type { ConfirmedQuestion, Span } from '../source';

import { clamp, sortBy } from 'es-toolkit';

import { toInstant } from '@foreword/domain/time';

/** About as many steps as a phone's chart can show. */
const STEPS = 240;

export interface Quote {
  time: number;
  price: number;
}

/** The price that stood when the span began, then the last of each step, and an open question's current price. */
export function toPriceLine(question: ConfirmedQuestion, quotes: Quote[], { from, to }: Span): PricePoint[] {
  const known = sortBy(quotes, ['time']).filter(({ time }) => time <= to);
  const latest = known.at(-1);
  const confirmedAt = Math.min(Date.parse(question.fetchedAt), to);
  if (latest && latest.time < confirmedAt && question.status === 'open' && question.yesPrice !== null) {
    known.push({ time: confirmedAt, price: question.yesPrice });
  }

  // A question younger than the span gets all the steps for its own lifetime.
  const start = clamp(known[0]?.time ?? from, from, to - 1);
  const step = (to - start) / STEPS;
  const lastOfEachStep = new Map(known.map((quote) => [Math.max(0, Math.ceil((quote.time - start) / step)), quote]));
  return [...lastOfEachStep.values()].map(({ time, price }) => ({
    questionId: question.id,
    at: toInstant(Math.max(time, from)),
    price,
  }));
}
