import type { Evidence, Interval } from './evidence';
import type { Score } from './scores';

import { range } from 'es-toolkit';

import { weighEvidence } from './evidence';
import { ratio } from './figures';

export const SCORES_FOR_TEN_BINS = 100;

const Z_95 = 1.959963984540054;

/** The 95% Wilson interval of a share, with no continuity correction. Its ends are exact at none and at all. */
export function wilsonInterval(yes: number, count: number): Interval {
  const z2 = Z_95 * Z_95;
  const centre = (yes + z2 / 2) / (count + z2);
  const margin = (Z_95 * Math.sqrt((yes * (count - yes)) / count + z2 / 4)) / (count + z2);
  return { low: yes === 0 ? 0 : centre - margin, high: yes === count ? 1 : centre + margin };
}

/** The readings from `from` to `to`, both included. Unweighted: it counts how often things happened. */
export interface CalibrationBin {
  from: number;
  to: number;
  scores: Score[];
  yes: number;
  /** Null for an empty bin. The reading runs from 0 to 100; the rate and its interval from 0 to 1. */
  point: ({ meanReading: number; observedRate: number } & Interval) | null;
}

function binOf(from: number, to: number, scores: Score[]): CalibrationBin {
  let [yes, readings] = [0, 0];
  for (const { result, reading } of scores) {
    if (result === 'yes') yes++;
    readings += reading;
  }
  const count = scores.length;
  const point =
    count === 0 ? null : { meanReading: readings / count, observedRate: yes / count, ...wilsonInterval(yes, count) };
  return { from, to, scores, yes, point };
}

export function calibrate(scores: Score[], binCount: 5 | 10): CalibrationBin[] {
  const width = 100 / binCount;
  const last = binCount - 1;
  const bins = range(binCount).map((): Score[] => []);
  for (const score of scores) bins[Math.min(Math.floor(score.reading / width), last)]?.push(score);
  return bins.map((inBin, index) => binOf(index * width, index === last ? 100 : (index + 1) * width - 1, inBin));
}

export interface Confidence {
  calls: Score[];
  /** The weighted share of calls that would be right if every reading were the true chance. */
  expectedRight: number | null;
  /** On how sure each call was minus how it came out, in points: `above` is overconfidence. */
  excess: Evidence;
}

export function confidenceOf(scores: Score[]): Confidence {
  const calls = scores.filter(({ isRight }) => isRight !== null);
  let [weights, sureness] = [0, 0];
  for (const { weight, error, isRight } of calls) {
    weights += weight;
    sureness += weight * (isRight ? 100 - error : error);
  }
  return {
    calls,
    expectedRight: ratio(sureness, 100 * weights),
    excess: weighEvidence(calls, ({ error, isRight }) => (isRight ? -error : error)),
  };
}
