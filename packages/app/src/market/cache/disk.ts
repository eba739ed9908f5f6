import type { Clock } from '@foreword/domain/time';
import type { Files } from '../../ports/files';
import type { KeyValueStore } from '../../ports/storage';
import type { Stamp } from './rows';

import { chunk, noop, sortBy, sumBy } from 'es-toolkit';
import { limitAsync } from 'es-toolkit/promise';

import { MAX_KEYS_PER_CALL } from '../../ports/storage';
import { partKey, partKeys, readStamp, splitIntoParts, STAMP_PREFIX, stampKey } from './rows';

/** In characters, which are near enough bytes. Entries that must be kept are not counted. */
export const CACHE_CAP = 20_000_000;
/** With less free space than this the cache gives way, so that a dossier and its clippings still fit. */
export const ROOM_FOR_DOSSIERS = 100_000_000;

/** Pruning leaves this much room, and runs again once the cache has grown by as much. */
const SLACK = CACHE_CAP / 10;
const GROWTH_KEY = 'growth';
const ENTRIES_PER_BATCH = MAX_KEYS_PER_CALL / 4;

interface Entry {
  text: string;
  /** An entry never replaces one whose version sorts after its own. */
  version: string;
}

interface DiskParts {
  storage: KeyValueStore;
  files: Pick<Files, 'freeBytes'>;
  clock: Clock;
  /** Undefined until that is known, and until then nothing is dropped. */
  mustKeep: (key: string) => boolean | undefined;
}

/** Texts on the device, least recently used dropped first. A failed read is a miss, and a failed write is let go. */
export function createDisk({ storage, files, clock, mustKeep }: DiskParts) {
  const unwritten = new Map<string, Entry>();
  const used = new Set<string>();
  const inTurn = limitAsync((work: () => Promise<void>) => work(), 1);

  async function readLedger() {
    const ledger: (Stamp & { key: string })[] = [];
    const stampKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(STAMP_PREFIX));
    for (const keys of chunk(stampKeys, MAX_KEYS_PER_CALL)) {
      for (const [key, text] of Object.entries(await storage.getMany(keys))) {
        const stamp = readStamp(text);
        if (stamp) ledger.push({ ...stamp, key: key.slice(STAMP_PREFIX.length) });
      }
    }
    return ledger;
  }

  async function removeRows(keys: string[]) {
    for (const some of chunk(keys, MAX_KEYS_PER_CALL)) await storage.removeMany(some);
  }

  async function pruneTo(room: number) {
    const ledger = await readLedger();
    if (ledger.some(({ key }) => mustKeep(key) === undefined)) return;
    const dropped: string[] = [];
    for (const { key, size, parts } of sortBy(ledger, ['usedAt']).reverse()) {
      if (mustKeep(key)) continue;
      room -= size;
      if (room < 0) dropped.push(...partKeys(key, parts), stampKey(key));
    }
    await removeRows([...dropped, GROWTH_KEY]);
  }

  async function writeBatch(keys: string[], entries: Map<string, Entry>) {
    const stored = await storage.getMany([GROWTH_KEY, ...keys.map(stampKey)]);
    const rows: Record<string, string> = {};
    const spareParts: string[] = [];
    let growth = Number(stored[GROWTH_KEY]) || 0;

    for (const key of keys) {
      let stamp: Omit<Stamp, 'usedAt'> | null = readStamp(stored[stampKey(key)]);
      const entry = entries.get(key);
      if (entry && entry.version >= (stamp?.version ?? '')) {
        const parts = splitIntoParts(entry.text);
        parts.forEach((part, index) => (rows[partKey(key, index)] = part));
        spareParts.push(...partKeys(key, stamp?.parts ?? 0).slice(parts.length));
        growth += entry.text.length - (stamp?.size ?? 0);
        stamp = { size: entry.text.length, parts: parts.length, version: entry.version };
      }
      if (stamp) rows[stampKey(key)] = JSON.stringify({ ...stamp, usedAt: clock.now() });
    }

    await storage.setMany({ ...rows, [GROWTH_KEY]: String(growth) });
    await removeRows(spareParts);
    if (growth > SLACK) await pruneTo(CACHE_CAP - SLACK);
  }

  async function flush() {
    if (used.size === 0) return;
    const keys = [...used];
    const entries = new Map(unwritten);
    used.clear();
    try {
      if (entries.size > 0 && (await files.freeBytes()) < ROOM_FOR_DOSSIERS) return await pruneTo(0);
      for (const some of chunk(keys, ENTRIES_PER_BATCH)) await writeBatch(some, entries);
    } finally {
      for (const [key, entry] of entries) if (unwritten.get(key) === entry) unwritten.delete(key);
    }
  }

  function markUsed(key: string) {
    if (used.size === 0) inTurn(flush).catch(noop);
    used.add(key);
  }

  async function readStored(key: string, parts = 1): Promise<string | undefined> {
    const keys = partKeys(key, parts);
    const rows = await storage.getMany([stampKey(key), ...keys]);
    const stamp = readStamp(rows[stampKey(key)]);
    if (!stamp) return undefined;
    if (stamp.parts !== parts) return readStored(key, stamp.parts);
    markUsed(key);
    return keys.map((part) => rows[part]).join('');
  }

  return {
    read: async (key: string) => unwritten.get(key)?.text ?? (await readStored(key).catch(() => undefined)),

    write(key: string, text: string, version = '') {
      if (version >= (unwritten.get(key)?.version ?? '')) unwritten.set(key, { text, version });
      markUsed(key);
    },

    /** Waits for what is still being written. */
    async size() {
      await inTurn(() => Promise.resolve());
      return sumBy(await readLedger(), ({ size }) => size);
    },

    clear() {
      unwritten.clear();
      used.clear();
      return inTurn(async () => removeRows(await storage.getAllKeys()));
    },
  };
}

export type Disk = ReturnType<typeof createDisk>;
