import type { QueryCache } from '@tanstack/react-query';

import { onlineManager } from '@tanstack/react-query';
import { atom } from 'nanostores';

import { SECOND } from '@foreword/domain/time';
import { MarketError } from '../ports/market';

const BACK_OFF = [5 * SECOND, 15 * SECOND, 60 * SECOND];

export const isKind = (error: unknown, ...kinds: MarketError['kind'][]) =>
  error instanceof MarketError && kinds.includes(error.kind);

export const backOff = {
  retry: (failures: number, error: Error) => failures < BACK_OFF.length && isKind(error, 'unreachable', 'busy'),
  retryDelay: (failures: number) => BACK_OFF[failures] ?? 0,
};

/**
 * An outage begins at the first failure, not after the last retry, and ends when something that failed succeeds.
 * Other calls succeeding prove nothing: the server answers lists from memory while a source is down.
 */
export function watchOutages(cache: QueryCache) {
  const $isOutage = atom(false);
  const failing = new Set<unknown>();

  cache.subscribe((event) => {
    if (event.type === 'removed') failing.delete(event.query);
    if (event.type === 'updated') {
      const { action } = event;
      const hasFailed = (action.type === 'failed' || action.type === 'error') && onlineManager.isOnline();
      if (hasFailed && isKind(action.error, 'unreachable', 'busy', 'refused', 'unreadable')) failing.add(event.query);
      if (action.type === 'success' && !action.manual && failing.has(event.query)) failing.clear();
    }
    $isOutage.set(failing.size > 0);
  });
  return $isOutage;
}
