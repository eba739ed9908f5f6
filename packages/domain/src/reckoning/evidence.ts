import type { Score } from './scores';

import { studentt } from 'jstat';

export const EVENTS_NEEDED = 30;
/** Rounding long shots to 0 wins a little nearly every time, and looks like skill until a few of them come in. */
export const EVENTS_NEEDED_EACH_WAY = 5;

export interface Interval {
  low: number;
  high: number;
}

/** Whether a difference is on average above or below zero by more than luck would give. */
export interface Evidence {
  finding: 'above' | 'below' | 'tooEarly';
  events: number;
  eventsAbove: number;
  eventsBelow: number;
  /** The 95% interval of the weighted mean. Null where one event has all, or nearly all, of the weight. */
  interval: Interval | null;
  /** There is a finding once all three hold. */
  conditions: Record<'enoughEvents' | 'enoughEachWay' | 'clearOfZero', boolean>;
}

interface EventSums {
  weight: number;
  weightedDifference: number;
}

function tInterval(events: EventSums[]): Interval | null {
  if (events.length < 2) return null;
  let [weights, squaredWeights, total] = [0, 0, 0];
  for (const { weight, weightedDifference } of events) {
    weights += weight;
    squaredWeights += weight * weight;
    total += weightedDifference;
  }
  const mean = total / weights;
  const effectiveSize = (weights * weights) / squaredWeights;

  let [byWeight, bySquaredWeight] = [0, 0];
  for (const { weight, weightedDifference } of events) {
    const deviation = weightedDifference / weight - mean;
    byWeight += weight * deviation * deviation;
    bySquaredWeight += weight * weight * deviation * deviation;
  }
  // The first alone is too small for a reader who gives their boldest readings the most weight.
  const variance = Math.max(byWeight / weights, bySquaredWeight / squaredWeights);

  const margin = studentt.inv(0.975, effectiveSize - 1) * Math.sqrt(variance / (effectiveSize - 1));
  // The t quantile overflows as the degrees of freedom approach 0.
  if (!Number.isFinite(margin)) return null;
  return { low: mean - margin, high: mean + margin };
}

/** Dossiers on one event stand or fall together, so each event is one observation, with their weights summed. */
export function weighEvidence<Item extends Score>(scores: Item[], differenceOf: (score: Item) => number): Evidence {
  const events: EventSums[] = [];
  const byNumber: (EventSums | undefined)[] = [];
  for (const score of scores) {
    let sums = byNumber[score.event];
    if (!sums) {
      sums = byNumber[score.event] = { weight: 0, weightedDifference: 0 };
      events.push(sums);
    }
    sums.weight += score.weight;
    sums.weightedDifference += score.weight * differenceOf(score);
  }

  const eventsAbove = events.filter((sums) => sums.weightedDifference > 0).length;
  const eventsBelow = events.filter((sums) => sums.weightedDifference < 0).length;
  const interval = tInterval(events);
  const side = interval && interval.low > 0 ? 'above' : 'below';
  const conditions = {
    enoughEvents: events.length >= EVENTS_NEEDED,
    enoughEachWay: Math.min(eventsAbove, eventsBelow) >= EVENTS_NEEDED_EACH_WAY,
    clearOfZero: interval !== null && (interval.low > 0 || interval.high < 0),
  };
  const finding = Object.values(conditions).every(Boolean) ? side : 'tooEarly';
  return { finding, events: events.length, eventsAbove, eventsBelow, interval, conditions };
}
