import type { Instant } from '@foreword/domain/time';

import { uniq } from 'es-toolkit';

import { strings } from '../strings';

/** Describes one close time or a range. A question can stay open past it, which takes the past tense. */
export function describeCloseTimes(closeTimes: Instant[], now: number, formatTime: (time: Instant) => string): string {
  const labels = uniq(closeTimes.map((closeTime) => formatTime(closeTime)));
  const haveAllPassed = closeTimes.every((closeTime) => Date.parse(closeTime) <= now);
  return haveAllPassed ? strings.market.wasDueToClose(...labels) : strings.market.closes(...labels);
}
