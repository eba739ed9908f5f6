import type { CallName } from '@foreword/domain/market';

import { groupBy } from 'es-toolkit';

import { API } from '@foreword/domain/market';

export const CALLS_BY_PATH = groupBy(Object.keys(API) as CallName[], (name) => API[name].path);

/** How long a shared cache may keep each answer. With the time that the server keeps it, a ladder stays under 30 s. */
export const SHARED_SECONDS: Record<CallName, number> = {
  lobby: 15,
  categories: 60,
  series: 60,
  events: 30,
  outcomes: 15,
  lookup: 15,
  question: 10,
  depth: 10,
  trades: 10,
  history: 60,
  search: 60,
  vault: 60,
};
