import type { Trade } from '@foreword/domain/market';

import { orderBy, uniqBy } from 'es-toolkit';

import { toInstant } from '@foreword/domain/time';

/** Each trade from `since` on, once, newest first. */
export function toTape(trades: Trade[], since: number): Trade[] {
  const start = toInstant(since);
  const recent = uniqBy(trades, ({ id }) => id).filter(({ createdAt }) => createdAt >= start);
  return orderBy(recent, ['createdAt'], ['desc']);
}
