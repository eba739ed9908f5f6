import type { CallName } from '@foreword/domain/market';
import type { Clock } from '@foreword/domain/time';

import { atom } from 'nanostores';

import { MINUTE, SECOND } from '@foreword/domain/time';
import { MarketError } from '../ports/market';

const RETRY_DELAYS = [5 * SECOND, 15 * SECOND, 60 * SECOND];
/** Longer than the last retry delay plus a request timeout, so it never elapses while a query is still retrying. */
const OUTAGE_EXPIRY = 2 * MINUTE;

export const isKind = (error: unknown, ...kinds: MarketError['kind'][]) =>
  error instanceof MarketError && kinds.includes(error.kind);

export const retryOptions = {
  retry: (failureCount: number, error: Error) =>
    failureCount < RETRY_DELAYS.length && isKind(error, 'unreachable', 'busy'),
  retryDelay: (failureCount: number) => RETRY_DELAYS[failureCount] ?? 0,
};

/**
 * An outage starts at the first failure, not after the last retry, and ends when a call that failed succeeds.
 * Any other call ends it only after OUTAGE_EXPIRY, because the server answers lists from memory while a source is down.
 */
export function createOutageTracker(clock: Clock) {
  const $isOutage = atom(false);
  const failedCalls = new Set<CallName>();
  let lastFailureTime = 0;

  return {
    $isOutage,

    recordFailure(name: CallName) {
      failedCalls.add(name);
      lastFailureTime = clock.now();
      $isOutage.set(true);
    },

    recordSuccess(name: CallName) {
      if (!failedCalls.has(name) && clock.now() - lastFailureTime < OUTAGE_EXPIRY) return;
      failedCalls.clear();
      $isOutage.set(false);
    },
  };
}
