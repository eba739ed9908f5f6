import type { Clock } from '@foreword/domain/time';
import type { Files } from '../../ports/files';
import type { KeyValueStore } from '../../ports/storage';
import type { Metadata } from './rows';

import { chunk, noop, orderBy, sumBy } from 'es-toolkit';
import { limitAsync } from 'es-toolkit/promise';

import { MAX_KEYS_PER_CALL } from '../../ports/storage';
import { getMetadataKey, getPartKey, getPartKeys, METADATA_PREFIX, parseMetadata, splitIntoParts } from './rows';

/** In characters, which approximate bytes. Pinned entries are not counted. */
export const CACHE_CAP = 20_000_000;
/** With less free space the cache holds only pinned entries, so that a dossier and its clippings still fit. */
export const MIN_FREE_BYTES = 100_000_000;

/** Eviction frees this much below the cap, and runs again once the cache has grown by as much. */
const HEADROOM = CACHE_CAP / 10;
/** The characters added since the last eviction. */
const GROWTH_KEY = 'growth';
const ENTRIES_PER_BATCH = MAX_KEYS_PER_CALL / 4;

interface Entry {
  text: string;
  /** An entry never replaces one whose version sorts after its own. */
  version: string;
}

interface DiskOptions {
  storage: KeyValueStore;
  files: Pick<Files, 'freeBytes'>;
  clock: Clock;
  isPinned: (key: string) => boolean;
}

/** A persistent LRU cache of texts with batched writes. A failed read is a miss, and a failed write is ignored. */
export function createDisk({ storage, files, clock, isPinned }: DiskOptions) {
  /** A key with no entry only has its `usedAt` updated. */
  let pendingUpdates = new Map<string, Entry | undefined>();
  let flushingUpdates: typeof pendingUpdates | undefined;
  const enqueue = limitAsync((task: () => Promise<void>) => task(), 1);
  const waitForWrites = () => enqueue(() => Promise.resolve());

  async function readAllMetadata() {
    const allMetadata: (Metadata & { key: string })[] = [];
    const metadataKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(METADATA_PREFIX));
    for (const keys of chunk(metadataKeys, MAX_KEYS_PER_CALL)) {
      for (const [key, text] of Object.entries(await storage.getMany(keys))) {
        const metadata = parseMetadata(text);
        if (metadata) allMetadata.push({ ...metadata, key: key.slice(METADATA_PREFIX.length) });
      }
    }
    return allMetadata;
  }

  async function removeRows(keys: string[]) {
    for (const batch of chunk(keys, MAX_KEYS_PER_CALL)) await storage.removeMany(batch);
  }

  async function evictEntries(maxSize: number) {
    const evictedRows: string[] = [];
    let totalSize = 0;
    for (const { key, size, partCount } of orderBy(await readAllMetadata(), ['usedAt'], ['desc'])) {
      if (isPinned(key)) continue;
      totalSize += size;
      if (totalSize > maxSize) evictedRows.push(...getPartKeys(key, partCount), getMetadataKey(key));
    }
    await removeRows([...evictedRows, GROWTH_KEY]);
  }

  async function writeBatch(updates: [string, Entry | undefined][]) {
    const storedRows = await storage.getMany([GROWTH_KEY, ...updates.map(([key]) => getMetadataKey(key))]);
    const rows: Record<string, string> = {};
    const obsoleteRows: string[] = [];
    let growth = Number(storedRows[GROWTH_KEY]) || 0;

    for (const [key, entry] of updates) {
      let metadata: Omit<Metadata, 'usedAt'> | null = parseMetadata(storedRows[getMetadataKey(key)]);
      if (entry && entry.version >= (metadata?.version ?? '')) {
        const parts = splitIntoParts(entry.text);
        parts.forEach((part, index) => (rows[getPartKey(key, index)] = part));
        obsoleteRows.push(...getPartKeys(key, metadata?.partCount ?? 0).slice(parts.length));
        growth += entry.text.length - (metadata?.size ?? 0);
        metadata = { size: entry.text.length, partCount: parts.length, version: entry.version };
      }
      if (metadata) rows[getMetadataKey(key)] = JSON.stringify({ ...metadata, usedAt: clock.now() });
    }

    await storage.setMany({ ...rows, [GROWTH_KEY]: String(growth) });
    await removeRows(obsoleteRows);
    if (growth > HEADROOM) await evictEntries(CACHE_CAP - HEADROOM);
  }

  async function flushUpdates() {
    flushingUpdates = pendingUpdates;
    pendingUpdates = new Map();
    try {
      let updates = [...flushingUpdates];
      if (updates.some(([, entry]) => entry) && (await files.freeBytes()) < MIN_FREE_BYTES) {
        await evictEntries(0);
        updates = updates.filter(([key]) => isPinned(key));
      }
      for (const batch of chunk(updates, ENTRIES_PER_BATCH)) await writeBatch(batch);
    } finally {
      flushingUpdates = undefined;
    }
  }

  function scheduleUpdate(key: string, entry = pendingUpdates.get(key)) {
    if (pendingUpdates.size === 0) enqueue(flushUpdates).catch(noop);
    pendingUpdates.set(key, entry);
  }

  async function readEntry(key: string, partCount = 1): Promise<string | undefined> {
    const partKeys = getPartKeys(key, partCount);
    const rows = await storage.getMany([getMetadataKey(key), ...partKeys]);
    const metadata = parseMetadata(rows[getMetadataKey(key)]);
    if (!metadata) return undefined;
    if (metadata.partCount !== partCount) return readEntry(key, metadata.partCount);
    scheduleUpdate(key);
    return partKeys.map((partKey) => rows[partKey]).join('');
  }

  return {
    read: async (key: string) => {
      if (pendingUpdates.get(key) || flushingUpdates?.get(key)) await waitForWrites();
      return readEntry(key).catch(() => undefined);
    },

    write(key: string, text: string, version = '') {
      if (version >= (pendingUpdates.get(key)?.version ?? '')) scheduleUpdate(key, { text, version });
    },

    async getSize() {
      await waitForWrites();
      return sumBy(await readAllMetadata(), ({ size }) => size);
    },

    clear: () => enqueue(async () => removeRows(await storage.getAllKeys())),
  };
}

export type Disk = ReturnType<typeof createDisk>;
