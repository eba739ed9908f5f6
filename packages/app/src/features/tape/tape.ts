import type { Trade } from '@foreword/domain/market';
import type { Instant } from '@foreword/domain/time';

import { startOfDay } from 'date-fns/startOfDay';
import { takeRightWhile } from 'es-toolkit';

import { toInstant } from '@foreword/domain/time';

export const getLocalMidnight = (time: number | Instant): Instant => toInstant(startOfDay(time));

/** A side filter reads this many consecutive empty pages before it asks the reader whether to continue. */
const MAX_EMPTY_PAGES = 3;

export type PagingState = 'complete' | 'idle' | 'searching' | 'paused';

/** An empty page with a cursor means that the server read its limit of source pages without finding a match. */
export function getPagingState(pageSizes: number[], hasMore: boolean): PagingState {
  if (!hasMore) return 'complete';
  const emptyPageCount = takeRightWhile(pageSizes, (size) => size === 0).length;
  if (emptyPageCount === 0) return 'idle';
  return emptyPageCount % MAX_EMPTY_PAGES === 0 ? 'paused' : 'searching';
}

/** Only the newest trades set the scale, so that loading older pages does not resize the bars on screen. */
const SCALE_SAMPLE_SIZE = 100;
/** Trade sizes are heavy-tailed: scaling to the maximum would let one trade flatten every other bar. */
const OUTLIER_RATIO = 0.1;

/** The count at which a size bar is full: the largest that is not an outlier. */
export function getFullBarCount(trades: Trade[]): number {
  const counts = trades.slice(0, SCALE_SAMPLE_SIZE).map(({ count }) => count);
  const outlierCount = Math.floor(counts.length * OUTLIER_RATIO);
  return Math.max(1, counts.sort((a, b) => b - a)[outlierCount] ?? 0);
}
