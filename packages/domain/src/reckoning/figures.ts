import type { Score } from './scores';

import { WEIGHT_FACTORS } from '../dossier';

/** A Brier score of 1, in the squared points that errors are summed in. */
export const WORST_BRIER = 100 * 100;

/** Ratios are weighted, run from 0 to 1, and are null when there is nothing under them. Counts are plain. */
export interface Figures {
  scores: Score[];
  calls: number;
  right: number;
  weightSum: number;
  averageError: number | null;
  callsRight: number | null;
  brier: number | null;
}

export const ratio = (part: number, whole: number): number | null => (whole === 0 ? null : part / whole);

export function figuresOf(scores: Score[]): Figures {
  let [calls, right, weights, callWeight, rightWeight, errors, squaredErrors] = [0, 0, 0, 0, 0, 0, 0];
  for (const { weight, error, isRight } of scores) {
    weights += weight;
    errors += weight * error;
    squaredErrors += weight * error * error;
    if (isRight !== null) {
      calls++;
      callWeight += weight;
    }
    if (isRight) {
      right++;
      rightWeight += weight;
    }
  }
  return {
    scores,
    calls,
    right,
    weightSum: weights * WEIGHT_FACTORS.minor,
    averageError: ratio(errors, 100 * weights),
    callsRight: ratio(rightWeight, callWeight),
    brier: ratio(squaredErrors, WORST_BRIER * weights),
  };
}
