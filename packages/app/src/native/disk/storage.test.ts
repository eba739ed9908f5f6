import { expect, it, vi } from 'vitest';

import { createFakeAsyncStorage } from '../../../../../test/native/fakes/asyncStorage';
import { createFakeDisk } from '../../../../../test/native/fakes/fileSystem';
import { DiskFull } from '../../ports/storage';
import { createStorage } from './storage';

it('excludes the databases from iCloud backup', async () => {
  const disk = createFakeDisk('ios');
  await createStorage(createFakeAsyncStorage(), disk).setMany({ a: '1' });
  expect([...disk.backupExclusions]).toEqual([`${disk.fs.LibraryDirectoryPath}/Application Support`]);
});

it('stores nothing until the backup exclusion has succeeded', async () => {
  const disk = createFakeDisk('ios');
  vi.spyOn(disk.fs, 'mkdir').mockRejectedValueOnce(new Error('Permission denied'));
  const storage = createStorage(createFakeAsyncStorage(), disk);
  await expect(storage.setMany({ first: '1' })).rejects.toThrow('Permission denied');
  await storage.setMany({ second: '2' });
  expect(await storage.getAllKeys()).toEqual(['second']);
  expect(disk.backupExclusions.size).toBe(1);
});

it('reports a full database as DiskFull', async () => {
  const database = { setMany: () => Promise.reject(new Error('database or disk is full')) };
  await expect(createStorage(database, createFakeDisk('android')).setMany({ a: '1' })).rejects.toThrow(DiskFull);
});

it('never reports a failed read as missing values', async () => {
  const database = { getMany: () => Promise.reject(new Error('disk I/O error')) };
  await expect(createStorage(database, createFakeDisk('android')).getMany(['a'])).rejects.toThrow('disk I/O error');
});
