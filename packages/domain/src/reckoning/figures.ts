import type { Score } from './scores';

import { sumBy } from 'es-toolkit';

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

const createGroup = () => ({
  scores: [] as Score[],
  callCount: 0,
  rightCount: 0,
  weight: 0,
  callWeight: 0,
  rightWeight: 0,
  weightedError: 0,
  weightedSquaredError: 0,
});
type Group = ReturnType<typeof createGroup>;

/** Groups and sums in one pass, because revisiting each group's scattered scores costs more than the arithmetic. */
export function groupScores<Key>(scores: Score[], getKey: (score: Score) => Key): Map<Key, Group> {
  const groups = new Map<Key, Group>();
  for (const score of scores) {
    const key = getKey(score);
    let group = groups.get(key);
    if (!group) {
      group = createGroup();
      groups.set(key, group);
    }

    const { weight, error, isRight } = score;
    group.scores.push(score);
    group.weight += weight;
    group.weightedError += weight * error;
    group.weightedSquaredError += weight * error * error;
    if (isRight !== null) {
      group.callCount++;
      group.callWeight += weight;
    }
    if (isRight) {
      group.rightCount++;
      group.rightWeight += weight;
    }
  }
  return groups;
}

/** The figures of the groups named by `keys`, taken together. */
export function computeFigures<Key>(groups: Map<Key, Group>, keys: readonly Key[]): Figures {
  const selected = keys.flatMap((key) => groups.get(key) ?? []);
  const sumField = (field: Exclude<keyof Group, 'scores'>) => sumBy(selected, (group) => group[field]);
  const weight = sumField('weight');
  return {
    scores: ([] as Score[]).concat(...selected.map(({ scores }) => scores)),
    calls: sumField('callCount'),
    right: sumField('rightCount'),
    weightSum: weight * WEIGHT_FACTORS.minor,
    averageError: ratio(sumField('weightedError'), 100 * weight),
    callsRight: ratio(sumField('rightWeight'), sumField('callWeight')),
    brier: ratio(sumField('weightedSquaredError'), WORST_BRIER * weight),
  };
}
