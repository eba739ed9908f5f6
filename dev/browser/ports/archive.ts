import type { Archive, FileRef } from '../../../packages/app/src/ports/files';

import { unzipSync, zipSync } from 'fflate';

import { readBlob, writeBlob } from './files';

const bytesOf = async (file: FileRef) => new Uint8Array(await (await readBlob(file)).arrayBuffer());

export const archive: Archive = {
  async pack(files, to, onProgress) {
    const contents: Record<string, Uint8Array> = {};
    for (const [index, file] of files.entries()) {
      contents[file.name] = await bytesOf(file);
      onProgress((index + 1) / files.length);
    }
    await writeBlob(to, new Blob([zipSync(contents)]));
  },

  async list(zip) {
    const found: { path: string; size: number }[] = [];
    unzipSync(await bytesOf(zip), {
      filter({ name, originalSize }) {
        if (!name.endsWith('/')) found.push({ path: name, size: originalSize });
        return false;
      },
    });
    return found;
  },

  async unpack(zip, entries, onProgress) {
    const wanted = new Set(entries.map(({ path }) => path));
    const contents = unzipSync(await bytesOf(zip), { filter: ({ name }) => wanted.has(name) });
    for (const [index, { path, to }] of entries.entries()) {
      const bytes = contents[path];
      if (!bytes) throw new Error(`There is no ${path} in the archive.`);
      await writeBlob(to, new Blob([bytes]));
      onProgress((index + 1) / entries.length);
    }
  },
};
