import type { Briers, PricedScore } from './againstMarket';
import type { Readings, Score } from './scores';

import { computeBriers, isPriced } from './againstMarket';

/**
 * What changing a reading gained. Anyone does better nearer the close, so the market's gain between the same two
 * moments stands beside it, and only dossiers with a price at both count. Both readings take the first weight.
 */
export interface SecondThoughts extends Record<Readings, Briers> {
  scores: Score[];
}

/** Null when no changed reading has a price at both moments. */
export function compareSecondThoughts(changed: Record<Readings, Score>[]): SecondThoughts | null {
  const firsts: PricedScore[] = [];
  const finals: PricedScore[] = [];
  for (const { first, final } of changed) {
    if (!isPriced(first) || !isPriced(final)) continue;
    firsts.push(first);
    finals.push({ ...final, weight: first.weight });
  }
  const [first, final] = [computeBriers(firsts), computeBriers(finals)];
  return first && final ? { scores: finals, first, final } : null;
}
