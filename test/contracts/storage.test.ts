import './browserGlobals';

import { beforeEach, describe, expect, it } from 'vitest';

import { openDatabase } from '../../dev/browser/ports/storage';
import { memoryStorage } from '../../dev/record/memoryPorts';
import { createStorage } from '../../packages/app/src/native/disk/storage';
import { MAX_KEYS_PER_CALL, MAX_VALUE_LENGTH } from '../../packages/app/src/ports/storage';
import { createFakeAsyncStorage } from '../native/fakes/asyncStorage';
import { createFakeDisk } from '../native/fakes/fileSystem';

describe.each([
  ['iOS', () => createStorage(createFakeAsyncStorage(), createFakeDisk('ios'))],
  ['Android', () => createStorage(createFakeAsyncStorage(), createFakeDisk('android'))],
  ['browser', () => openDatabase(crypto.randomUUID())],
  ['memory', () => memoryStorage()],
])('KeyValueStore: %s', (_name, createStore) => {
  let store;
  beforeEach(() => {
    store = createStore();
  });

  it('starts empty', async () => {
    expect(await store.getAllKeys()).toEqual([]);
  });

  it('returns only the requested keys, with null for a missing one', async () => {
    await store.setMany({ a: '1', b: '2' });
    expect(await store.getMany(['a', 'missing'])).toEqual({ a: '1', missing: null });
  });

  it('replaces a value and leaves the others', async () => {
    await store.setMany({ a: '1', b: '2' });
    await store.setMany({ a: '3' });
    expect(await store.getMany(['a', 'b'])).toEqual({ a: '3', b: '2' });
  });

  it('removes the given keys and ignores a missing one', async () => {
    await store.setMany({ a: '1', b: '2' });
    await store.removeMany(['a', 'missing']);
    expect(await store.getAllKeys()).toEqual(['b']);
  });

  it('distinguishes an empty value from a missing one', async () => {
    await store.setMany({ a: '' });
    expect(await store.getMany(['a'])).toEqual({ a: '' });
  });

  it('preserves punctuation, case and Unicode in keys and values', async () => {
    const entries = { 'dossier/kalshi:A-%_\'"': 'é\n"🎯"', 'tag/選挙': 'null', key: 'lower', KEY: 'upper' };
    await store.setMany(entries);
    expect(await store.getMany(await store.getAllKeys())).toEqual(entries);
  });

  it('accepts empty batches', async () => {
    await store.setMany({});
    await store.removeMany([]);
    expect(await store.getMany([])).toEqual({});
  });

  it('writes and reads a batch of MAX_KEYS_PER_CALL keys', async () => {
    const entries = Object.fromEntries(
      Array.from({ length: MAX_KEYS_PER_CALL }, (_, index) => [`key${index}`, `${index}`]),
    );
    await store.setMany(entries);
    expect(await store.getMany(Object.keys(entries))).toEqual(entries);
  });

  it('writes and reads a value of MAX_VALUE_LENGTH', async () => {
    const entries = { a: '選'.repeat(MAX_VALUE_LENGTH) };
    await store.setMany(entries);
    expect(await store.getMany(['a'])).toEqual(entries);
  });
});
