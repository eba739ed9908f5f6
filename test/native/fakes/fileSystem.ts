import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { appendFile, mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { openDisk } from '../../../packages/app/src/native/disk/disk';

/** The library removes the scheme, but does not decode what follows. */
const toPath = (pathOrUri) => pathOrUri.replace(/^file:\/\//, '');

/** react-native-fs on a real directory, with the platform differences that its source shows. */
const createFakeFileSystem = (os, rootDirectory, backupExclusions) => ({
  DocumentDirectoryPath: join(rootDirectory, 'Documents'),
  CachesDirectoryPath: join(rootDirectory, 'Caches'),
  LibraryDirectoryPath: os === 'ios' ? join(rootDirectory, 'Library') : undefined,

  getFSInfo: async () => ({ freeSpace: 8e9 }),
  exists: async (path) => existsSync(toPath(path)),
  stat: (path) => stat(toPath(path)),
  readFile: (path, encoding) => readFile(toPath(path), encoding),
  writeFile: (path, content, encoding) => writeFile(toPath(path), content, encoding),
  appendFile: (path, content, encoding) => appendFile(toPath(path), content, encoding),
  unlink: (path) => rm(toPath(path), { recursive: true }),

  async mkdir(path, { NSURLIsExcludedFromBackupKey }) {
    await mkdir(path, { recursive: true });
    if (os === 'ios' && NSURLIsExcludedFromBackupKey) backupExclusions.add(path);
  },
  async readDir(directory) {
    const names = await readdir(directory);
    return names.map((name) => ({ name, path: join(directory, name), size: statSync(join(directory, name)).size }));
  },
  async read(path, length, position, encoding) {
    if (os === 'ios') throw new Error('Objective-C type NSInteger is unsupported');
    return (await readFile(toPath(path))).toString(encoding, position, position + length);
  },
  async moveFile(from, to) {
    if (os === 'ios' && existsSync(toPath(to))) throw new Error('An item with the same name already exists');
    await rename(toPath(from), toPath(to));
  },
});

/** A phone's `Disk` in a temporary directory that lasts for the current test. */
export function createFakeDisk(os) {
  // The space exposes any confusion between a path and a URI.
  const rootDirectory = mkdtempSync(join(tmpdir(), 'foreword phone '));
  onTestFinished(() => rmSync(rootDirectory, { recursive: true }));
  const backupExclusions = new Set();
  const fileSystem = createFakeFileSystem(os, rootDirectory, backupExclusions);
  mkdirSync(fileSystem.CachesDirectoryPath);

  return {
    ...openDisk(fileSystem, os),
    backupExclusions,
    /** Every file on the phone, including any that a library has left behind. */
    listFilePaths: () =>
      readdirSync(rootDirectory, { recursive: true })
        .map((name) => join(rootDirectory, name))
        .filter((path) => statSync(path).isFile()),
  };
}
