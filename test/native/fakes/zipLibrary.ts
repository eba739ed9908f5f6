import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import { unzipSync, zipSync } from 'fflate';

const normaliseSeparators = (path) => path.replaceAll('\\', '/');

async function readEntries(zipPath) {
  const reader = new Uint8ArrayReader(new Uint8Array(await readFile(zipPath)));
  return new ZipReader(reader, { useWebWorkers: false, checkCrc32: true, strictness: 'tolerant' }).getEntries();
}

/** react-native-zip-archive on real files, with the platform differences that its source shows. */
export function createFakeZipLibrary(os) {
  const listeners = new Set();
  const emitProgress = (progress) => listeners.forEach((listener) => listener({ progress }));

  return {
    listeners,
    subscribe(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },

    async listContents(zipPath) {
      const entries = await readEntries(zipPath);
      return entries.map((entry) => ({
        path: entry.filename,
        size: entry.uncompressedSize,
        isDirectory: entry.directory,
      }));
    },

    async zip(paths, zipPath) {
      const isAppending = os === 'android' && existsSync(zipPath);
      const contents = isAppending ? unzipSync(await readFile(zipPath)) : {};
      emitProgress(0);
      for (const [index, path] of paths.entries()) {
        contents[basename(path)] = await readFile(path);
        emitProgress(os === 'android' ? 1 : (index + 1) / paths.length);
      }
      await writeFile(zipPath, zipSync(contents));
      emitProgress(1);
    },

    async unzip(zipPath, directory, { entries: names }) {
      const isSelected = ({ filename }) =>
        names.some((name) => normaliseSeparators(`${filename}/`).startsWith(normaliseSeparators(`${name}/`)));
      const entries = (await readEntries(zipPath)).filter(isSelected);
      if (entries.length === 0) throw new Error('None of the requested entries were found in the archive');
      emitProgress(0);
      for (const [index, entry] of entries.entries()) {
        const path = join(directory, os === 'android' ? normaliseSeparators(entry.filename) : entry.filename);
        await mkdir(dirname(path), { recursive: true });
        await writeFile(path, await entry.getData(new Uint8ArrayWriter()));
        emitProgress((index + 1) / entries.length);
      }
    },
  };
}
