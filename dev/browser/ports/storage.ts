import type { KeyValueStore } from '../../../packages/app/src/ports/storage';

import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import { DiskFull } from '../../../packages/app/src/ports/storage';
import { $switches } from '../switches';

export async function writeToDisk(write: () => Promise<void>) {
  if ($switches.get().isDiskFull) throw new DiskFull();
  try {
    await write();
  } catch (error) {
    throw error instanceof DOMException && error.name === 'QuotaExceededError' ? new DiskFull() : error;
  }
}

export function openDatabase(name: string): KeyValueStore {
  const store = createStore(name, 'rows');
  return {
    getAllKeys: () => keys<string>(store),
    async getMany(wanted) {
      const values = await getMany<string | undefined>(wanted, store);
      return Object.fromEntries(wanted.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: (entries) => writeToDisk(() => setMany(Object.entries(entries), store)),
    removeMany: (unwanted) => delMany(unwanted, store),
  };
}
