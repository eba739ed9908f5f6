import { range, sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { memoryStorage } from '../../../../../dev/record/memoryPorts';
import { DiskFull, MAX_VALUE_LENGTH } from '../../ports/storage';
import { CACHE_CAP, createDisk, MIN_FREE_BYTES } from './disk';

/** Twenty of these fill the cache. */
const LARGE_TEXT = 'x'.repeat(CACHE_CAP / 20);

let time = 0;

function openDisk({ rows = new Map(), storage = memoryStorage(rows), freeBytes = 8e9, isPinned = () => false } = {}) {
  const disk = createDisk({
    storage,
    files: { freeBytes: async () => freeBytes },
    clock: { now: () => ++time },
    isPinned,
  });
  async function writeEach(keys, text = LARGE_TEXT) {
    for (const key of keys) {
      disk.write(key, text);
      await disk.getSize();
    }
  }
  return { ...disk, rows, writeEach, hasKey: async (key) => (await disk.read(key)) !== undefined };
}

const createKeys = (prefix, count) => range(count).map((index) => `${prefix}-${index}`);

describe('eviction', () => {
  it('keeps the stored rows within the cap', async () => {
    const disk = openDisk();
    for (const key of createKeys('entry', 60)) {
      await disk.writeEach([key]);
      expect(sumBy([...disk.rows.values()], (text) => text.length)).toBeLessThan(CACHE_CAP * 1.001);
    }
  });

  it('applies the cap across launches that each write little', async () => {
    const rows = new Map();
    for (const key of createKeys('entry', 40)) await openDisk({ rows }).writeEach([key]);
    expect(await openDisk({ rows }).getSize()).toBeLessThanOrEqual(CACHE_CAP);
  });

  it('drops the least recently used entry first, counting a read as a use', async () => {
    const disk = openDisk();
    await disk.writeEach(createKeys('old', 12));
    await disk.read('old-0');
    await disk.writeEach(createKeys('new', 12));
    const keys = ['old-0', 'old-1', 'old-11', 'new-0'];
    expect(await Promise.all(keys.map(disk.hasKey))).toEqual([true, false, true, true]);
  });

  it('never drops a pinned entry', async () => {
    const disk = openDisk({ isPinned: (key) => key === 'pinned' });
    await disk.writeEach(['pinned', ...createKeys('entry', 40)]);
    expect(await disk.hasKey('pinned')).toBe(true);
  });

  it('drops every unpinned entry when the device is nearly full', async () => {
    const { rows, writeEach } = openDisk();
    await writeEach(['pinned', 'unpinned'], 'text');
    const disk = openDisk({ rows, freeBytes: MIN_FREE_BYTES - 1, isPinned: (key) => key === 'pinned' });
    await disk.writeEach(['new'], 'text');
    expect(await Promise.all(['pinned', 'unpinned', 'new'].map(disk.hasKey))).toEqual([true, false, false]);
  });

  it('still writes a pinned entry when the device is nearly full', async () => {
    const disk = openDisk({ freeBytes: MIN_FREE_BYTES - 1, isPinned: () => true });
    await disk.writeEach(['pinned'], 'text');
    expect(await disk.read('pinned')).toBe('text');
  });
});

describe('Android’s storage limits', () => {
  it('splits a long text between rows, never inside a surrogate pair', async () => {
    const text = `x${'🌧'.repeat(MAX_VALUE_LENGTH)}`;
    const { rows, writeEach } = openDisk();
    await writeEach(['long'], text);
    expect([...rows.values()].every((row) => row.isWellFormed())).toBe(true);
    expect((await openDisk({ rows }).read('long')) === text).toBe(true);
  });

  it('removes the spare rows of a text that shrinks', async () => {
    const disk = openDisk();
    await disk.writeEach(['entry']);
    await disk.writeEach(['entry'], 'short');
    expect(sumBy([...disk.rows.values()], (text) => text.length)).toBeLessThan(200);
  });

  it('writes a thousand entries at once', async () => {
    const disk = openDisk();
    for (const key of createKeys('entry', 1000)) disk.write(key, 'x');
    expect(await disk.getSize()).toBe(1000);
  });
});

it('never replaces an entry with an older version', async () => {
  const disk = openDisk();
  disk.write('entry', 'newer', '2');
  await disk.getSize();
  disk.write('entry', 'older', '1');
  expect(await disk.read('entry')).toBe('newer');
  await disk.getSize();
  expect(await disk.read('entry')).toBe('newer');
});

it('keeps the stored entry when a write fails', async () => {
  const { rows, writeEach } = openDisk();
  await writeEach(['entry'], 'stored');
  const disk = openDisk({ storage: { ...memoryStorage(rows), setMany: () => Promise.reject(new DiskFull()) } });
  await disk.writeEach(['entry'], 'lost');
  expect(await disk.read('entry')).toBe('stored');
});

it('treats a failed read as a miss', async () => {
  const disk = openDisk({ storage: { ...memoryStorage(), getMany: () => Promise.reject(new Error('I/O error')) } });
  expect(await disk.read('entry')).toBeUndefined();
});
