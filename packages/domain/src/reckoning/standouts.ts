import type { Score } from './scores';

const SHOWN = 3;

/** The highest few in one pass: sorting every score would cost more than the rest of the Reckoning. */
function highest(scores: Score[], isRight: boolean, meritOf: (score: Score) => number): Score[] {
  let leaders: Score[] = [];
  let toBeat = -Infinity;
  for (const score of scores) {
    if (score.isRight !== isRight || meritOf(score) <= toBeat) continue;
    leaders = [...leaders, score].sort((a, b) => meritOf(b) - meritOf(a)).slice(0, SHOWN);
    const last = leaders[SHOWN - 1];
    if (last) toBeat = meritOf(last);
  }
  return leaders;
}

/** Small enough that it only ever settles a tie between whole points. */
const TIE_BREAK = 1 / 1000;

/** Right calls, by how much closer than the market they were: agreeing with a sure thing is no feat. */
export const bestCallsOf = (scores: Score[]): Score[] =>
  highest(scores, true, ({ error, marketError }) => (marketError ?? error) - error - error * TIE_BREAK);

/** Wrong calls, by their error and then their weight. */
export const worstMissesOf = (scores: Score[]): Score[] =>
  highest(scores, false, ({ error, weight }) => error + weight * TIE_BREAK);
