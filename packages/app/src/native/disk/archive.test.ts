import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';

import { createFakeDisk } from '../../../../../test/native/fakes/fileSystem';
import { createFakeZipLibrary } from '../../../../../test/native/fakes/zipLibrary';
import { createArchive } from './archive';

const zipFile = { folder: 'scratch', name: 'backup.zip' };
const destination = { folder: 'clippings', name: 'restored' };

/** The content of each entry is its own path. */
async function setUpArchive(os, entryPaths) {
  const disk = createFakeDisk(os);
  const library = createFakeZipLibrary(os);
  const bytes = zipSync(Object.fromEntries(entryPaths.map((path) => [path, strToU8(path)])));
  await disk.writeTo(zipFile, (path) => disk.fs.writeFile(path, bytes));
  const archive = createArchive(library, disk);
  return {
    disk,
    library,
    archive,
    unpackEntry: (path) => archive.unpack(zipFile, [{ path, to: destination }], vi.fn()),
  };
}

describe.each(['ios', 'android'])('unpack on %s', (os) => {
  it('finds an entry whose path has Windows separators', async () => {
    const { disk, unpackEntry } = await setUpArchive(os, ['backup\\a.jpg']);
    await unpackEntry('backup\\a.jpg');
    expect(readFileSync(disk.pathOf(destination), 'utf8')).toBe('backup\\a.jpg');
  });

  it.each([
    ['has a parent segment', ['../a.jpg']],
    ['is also a directory', ['a.jpg', 'a.jpg/b.jpg']],
    ['appears twice', ['backup/a.jpg', 'backup\\a.jpg']],
  ])('rejects an entry that %s', async (_description, entryPaths) => {
    const { unpackEntry } = await setUpArchive(os, entryPaths);
    await expect(unpackEntry(entryPaths[0])).rejects.toThrow('is not one file in the archive');
  });

  it('keeps no part of an entry that is larger than its listed size', async () => {
    const { disk, library, unpackEntry } = await setUpArchive(os, ['a.jpg']);
    vi.spyOn(library, 'listContents').mockResolvedValue([{ path: 'a.jpg', size: 1 }]);
    await expect(unpackEntry('a.jpg')).rejects.toThrow('unpacked to 5 bytes');
    expect(disk.listFilePaths()).toEqual([disk.pathOf(zipFile)]);
  });
});

it('reports progress over the whole selection when it takes several library calls', async () => {
  const paths = Array.from({ length: 125 }, (_, index) => `${index}.jpg`);
  const { archive } = await setUpArchive('ios', paths);
  const onProgress = vi.fn();
  await archive.unpack(
    zipFile,
    paths.map((path) => ({ path, to: { folder: 'clippings', name: path } })),
    onProgress,
  );
  expect(onProgress.mock.calls.flat()).toEqual(paths.map((_, index) => expect.closeTo((index + 1) / 125, 6)));
});

it('removes its progress listener after a failure', async () => {
  const { library, unpackEntry } = await setUpArchive('ios', ['a.jpg']);
  vi.spyOn(library, 'unzip').mockRejectedValue(new Error('failed to read zip entry'));
  await expect(unpackEntry('a.jpg')).rejects.toThrow();
  expect(library.listeners.size).toBe(0);
});
