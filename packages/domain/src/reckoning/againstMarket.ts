import type { Evidence } from './evidence';
import type { Score } from './scores';

import { weighEvidence } from './evidence';
import { WORST_BRIER } from './figures';

export type PricedScore = Score & { marketError: number };

export const isPriced = (score: Score): score is PricedScore => score.marketError !== null;

/** Weighted Brier scores on the same dossiers, with the same weights. */
export type Briers = Record<'reader' | 'market' | 'always50', number>;

export function computeBriers(scores: PricedScore[]): Briers | null {
  if (scores.length === 0) return null;
  let [weights, reader, market] = [0, 0, 0];
  for (const { weight, error, marketError } of scores) {
    weights += weight;
    reader += weight * error * error;
    market += weight * marketError * marketError;
  }
  const worst = WORST_BRIER * weights;
  return { reader: reader / worst, market: market / worst, always50: (50 * 50) / WORST_BRIER };
}

export interface AgainstMarket {
  scores: PricedScore[];
  /** Scored, but with no fresh price to compare. */
  unpriced: Score[];
  /** Null when `scores` is empty. */
  briers: Briers | null;
  closer: Record<'reader' | 'market' | 'level', PricedScore[]>;
  /** On the market's squared error minus the reader's, in squared points: `above` is a lead for the reader. */
  lead: Evidence;
}

export const leadOf = ({ error, marketError }: PricedScore): number => marketError * marketError - error * error;

export function compareWithMarket(all: Score[]): AgainstMarket {
  const scores: PricedScore[] = [];
  const unpriced: Score[] = [];
  const closer: AgainstMarket['closer'] = { reader: [], market: [], level: [] };
  for (const score of all) {
    if (!isPriced(score)) {
      unpriced.push(score);
      continue;
    }
    scores.push(score);
    if (score.error === score.marketError) closer.level.push(score);
    else (score.error < score.marketError ? closer.reader : closer.market).push(score);
  }
  return { scores, unpriced, briers: computeBriers(scores), closer, lead: weighEvidence(scores, leadOf) };
}
