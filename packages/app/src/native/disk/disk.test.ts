import { rmSync } from 'node:fs';

import { describe, expect, it, vi } from 'vitest';

import { createFakeDisk } from '../../../../../test/native/fakes/fileSystem';
import { DiskFull } from '../../ports/storage';
import { fromUri, toUri } from './disk';

const writeFile = (disk, folder) => disk.writeTo({ folder, name: 'a' }, (path) => disk.fs.writeFile(path, 'text'));

describe('writeTo', () => {
  it('excludes the clippings directory from iCloud backup', async () => {
    const disk = createFakeDisk('ios');
    await writeFile(disk, 'clippings');
    expect(disk.backupExclusions).toContain(disk.folders.clippings);
  });

  it('succeeds after the system has cleared the cache', async () => {
    const disk = createFakeDisk('android');
    await writeFile(disk, 'scratch');
    rmSync(disk.fs.CachesDirectoryPath, { recursive: true });
    await writeFile(disk, 'scratch');
    expect(disk.listFilePaths()).toHaveLength(1);
  });

  it.each(['write failed: ENOSPC (No space left on device)', 'database or disk is full (code 13 SQLITE_FULL)'])(
    'reports "%s" as DiskFull',
    async (message) => {
      const disk = createFakeDisk('android');
      vi.spyOn(disk.fs, 'writeFile').mockRejectedValue(new Error(message));
      await expect(writeFile(disk, 'scratch')).rejects.toThrow(DiskFull);
    },
  );

  it('reports any failure as DiskFull when almost no space is free', async () => {
    const disk = createFakeDisk('ios');
    vi.spyOn(disk.fs, 'writeFile').mockRejectedValue(new Error('ENOENT: no such file or directory'));
    vi.spyOn(disk.fs, 'getFSInfo').mockResolvedValue({ freeSpace: 4096 });
    await expect(writeFile(disk, 'scratch')).rejects.toThrow(DiskFull);
  });

  it('rethrows any other failure', async () => {
    const disk = createFakeDisk('ios');
    const error = new Error('Permission denied');
    vi.spyOn(disk.fs, 'writeFile').mockRejectedValue(error);
    await expect(writeFile(disk, 'scratch')).rejects.toBe(error);
  });
});

it('rejects remove when the file still exists afterwards', async () => {
  const disk = createFakeDisk('ios');
  await writeFile(disk, 'scratch');
  vi.spyOn(disk.fs, 'unlink').mockRejectedValue(new Error('Permission denied'));
  await expect(disk.remove(disk.listFilePaths()[0])).rejects.toThrow('Permission denied');
});

it('converts between a path with reserved characters and its URI', () => {
  const [path, uri] = ['/My Phone/100% #1?.jpg', 'file:///My%20Phone/100%25%20%231%3F.jpg'];
  expect(toUri(path)).toBe(uri);
  expect(fromUri(uri)).toBe(path);
});
