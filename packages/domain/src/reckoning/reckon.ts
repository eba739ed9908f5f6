import type { Dossier } from '../dossier';
import type { Scope } from './scores';

import { CONVICTIONS } from '../dossier';
import { compareWithMarket } from './againstMarket';
import { calibrate, confidenceOf, SCORES_FOR_TEN_BINS } from './calibration';
import { computeFigures, groupScores } from './figures';
import { computeMonthFigures } from './months';
import { scoreAll } from './scores';
import { compareSecondThoughts } from './secondThoughts';
import { bestCallsOf, worstMissesOf } from './standouts';

/** How good the reader's judgement has been. Each figure comes with the scores behind it. */
export function reckon(dossiers: Dossier[], scope: Scope = {}) {
  const { scores, changed, leftOut } = scoreAll(dossiers, scope);
  const convictionGroups = groupScores(scores, (score) => score.conviction);
  return {
    overall: computeFigures(convictionGroups, CONVICTIONS),
    byConviction: CONVICTIONS.map((conviction) => ({ conviction, ...computeFigures(convictionGroups, [conviction]) })),
    byMonth: computeMonthFigures(scores),
    againstMarket: compareWithMarket(scores),
    calibration: calibrate(scores, scores.length < SCORES_FOR_TEN_BINS ? 5 : 10),
    confidence: confidenceOf(scores),
    secondThoughts: compareSecondThoughts(changed),
    bestCalls: bestCallsOf(scores),
    worstMisses: worstMissesOf(scores),
    leftOut,
  };
}

export type Reckoning = ReturnType<typeof reckon>;
