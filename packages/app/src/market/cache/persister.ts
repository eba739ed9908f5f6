import type { CallName } from '@foreword/domain/market';
import type { PersistedQuery } from '@tanstack/query-persist-client-core';
import type { Disk } from './disk';

import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { noop } from 'es-toolkit';

import { API } from '@foreword/domain/market';
import { isPaged, takeFirstPages } from '../pages';

/** Throws on an answer that is damaged, or was stored by a release that shaped it differently. */
function deserialize(text: string): PersistedQuery {
  const stored = JSON.parse(text) as PersistedQuery;
  const { data } = stored.state;
  const { answer } = API[stored.queryKey[0] as CallName];
  for (const page of isPaged(data) ? data.pages : [data]) answer.parse(page);
  return stored;
}

/** Stores each answer as it arrives, and gives it back however old it is. A failed refresh leaves it alone. */
export const createPersister = (disk: Disk) =>
  experimental_createQueryPersister({
    // An unreadable entry needs no removing: the next answer overwrites it.
    storage: { getItem: disk.read, setItem: (key, text) => disk.write(key, text), removeItem: noop },
    prefix: 'answer',
    maxAge: Infinity,
    serialize: (query) =>
      JSON.stringify({ ...query, state: { ...query.state, data: takeFirstPages(query.state.data) } }),
    deserialize,
  }).persisterFn;
