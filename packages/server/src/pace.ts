import type { SourceName } from '@foreword/domain/market';
import type { SourcePace } from './sources/pace';

import { DAY, HOUR, MINUTE, SECOND } from '@foreword/domain/time';
import { LIVE_SOURCE_PACE } from './sources/pace';

/** How hard the server works its sources and how long it waits for them, in milliseconds. */
export interface Pace {
  source: SourcePace;
  /** Between crawls of every open event. */
  crawlEvery: Record<SourceName, number>;
  /** Between checks of the busiest questions' prices. */
  pricesEvery: number;
  /** Between sweeps for newly settled questions. */
  sweepEvery: number;
  /** How far back the first sweep goes. */
  sweepBack: number;
  /** Between checks of the whole Vault for corrected results. */
  auditEvery: number;
  /** Before a failed job runs again. */
  retryAfter: number;
  /** How long a reader waits for a source before getting the last good copy. */
  staleTimeout: number;
  /** The same for a ladder: long enough for a full queue of batches to drain, and shorter than `deadline`. */
  ladderStaleTimeout: number;
  /** How long a reader waits when there is no copy, before getting a 503. */
  deadline: number;
}

export const LIVE_PACE: Pace = {
  source: LIVE_SOURCE_PACE,
  crawlEvery: { kalshi: 15 * MINUTE, polymarket: HOUR },
  pricesEvery: MINUTE,
  sweepEvery: 5 * MINUTE,
  sweepBack: 3 * DAY,
  auditEvery: DAY,
  retryAfter: 30 * SECOND,
  staleTimeout: 2 * SECOND,
  ladderStaleTimeout: 7.5 * SECOND,
  deadline: 8 * SECOND,
};
