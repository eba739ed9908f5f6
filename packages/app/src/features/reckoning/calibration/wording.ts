import type { Confidence } from '@foreword/domain/reckoning';

import { formatPercent } from '../../../format/numbers';
import { strings } from '../../../strings';

const words = strings.reckoning.confidence;

/** On a large record, a gap below this can be statistically significant and still hardly matter. */
const SMALL_GAP = 0.05;

function describeGap(gap: number, { finding, conditions }: Confidence['excess']): string {
  if (!conditions.enoughEvents || !conditions.enoughEachWay) return words.tooFew;
  if (finding === 'tooEarly') return words.withinLuck;
  return Math.abs(gap) < SMALL_GAP ? words.smallGap[finding] : words.largeGap[finding];
}

/** Undefined when the reader has made no call. */
export function describeConfidence({ expectedRight, excess }: Confidence, callsRight: number | null) {
  if (expectedRight === null || callsRight === null) return undefined;
  const summary = words.summary(formatPercent(expectedRight), formatPercent(callsRight));
  return `${summary} ${describeGap(expectedRight - callsRight, excess)}`;
}
