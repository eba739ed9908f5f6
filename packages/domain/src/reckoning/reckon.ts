import type { Dossier } from '../dossier';
import type { Scope, Score } from './scores';

import { groupBy } from 'es-toolkit';

import { CONVICTIONS } from '../dossier';
import { compareWithMarket } from './againstMarket';
import { calibrate, confidenceOf, SCORES_FOR_TEN_BINS } from './calibration';
import { figuresOf } from './figures';
import { figuresByMonth } from './months';
import { scoreAll } from './scores';
import { compareSecondThoughts } from './secondThoughts';
import { bestCallsOf, worstMissesOf } from './standouts';

function figuresByConviction(scores: Score[]) {
  const byConviction = groupBy(scores, (score) => score.conviction);
  return CONVICTIONS.map((conviction) => ({ conviction, ...figuresOf(byConviction[conviction] ?? []) }));
}

/** How good the reader's judgement has been. Each figure comes with the scores behind it. */
export function reckon(dossiers: Dossier[], scope: Scope = {}) {
  const { scores, changed, leftOut } = scoreAll(dossiers, scope);
  return {
    overall: figuresOf(scores),
    byConviction: figuresByConviction(scores),
    byMonth: figuresByMonth(scores),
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
