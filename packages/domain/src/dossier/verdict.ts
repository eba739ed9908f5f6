import type { Side } from '../market';
import type { Dossier, Revision, Weight } from './records';

import { stateOf } from './records';
import { countingRevision } from './revisions';

export const WEIGHT_FACTORS: Record<Weight, number> = { minor: 0.5, standard: 1, major: 2 };

/** The side that a reading calls. Exactly 50 is no call. */
export function callOf(reading: number): Side | null {
  if (reading === 50) return null;
  return reading > 50 ? 'yes' : 'no';
}

/** |p − o| in whole points, so that sums of errors stay exact. */
export const errorPoints = (reading: number, result: Side): number => (result === 'yes' ? 100 - reading : reading);

export type Verdict = { kind: 'scored'; result: Side; revision: Revision } | { kind: 'open' | 'void' | 'afterClose' };

/** What a dossier is scored on, or why it is left out. */
export function verdictOf(dossier: Dossier): Verdict {
  const result = dossier.settlement?.result;
  if (result !== 'yes' && result !== 'no') return { kind: stateOf(dossier) === 'open' ? 'open' : 'void' };
  const revision = countingRevision(dossier);
  return revision ? { kind: 'scored', result, revision } : { kind: 'afterClose' };
}
