import { MINUTE, SECOND } from '@foreword/domain/time';

/** How hard one source may be pressed. Durations are in milliseconds of real time. */
export interface SourcePace {
  requestsPerSecond: number;
  /** Requests that may wait in each lane. One more is refused at once. */
  queueLimit: number;
  /** For a whole answer, body included. */
  timeout: number;
  /** Bytes, after decompression. */
  bodyLimit: number;
  /** Further attempts at a background request. A reader's is tried once. */
  retries: number;
  firstBackOff: number;
  longestBackOff: number;
  /** A longer Retry-After is cut to this. */
  longestRetryAfter: number;
}

export const LIVE_SOURCE_PACE: SourcePace = {
  requestsPerSecond: 4,
  queueLimit: 24,
  timeout: 20 * SECOND,
  bodyLimit: 64 * 2 ** 20,
  retries: 3,
  firstBackOff: SECOND,
  longestBackOff: MINUTE,
  longestRetryAfter: 15 * MINUTE,
};
