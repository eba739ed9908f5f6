import type { Archive, FileRef } from '../../packages/app/src/ports/files';

import { unzipSync, zipSync } from 'fflate';

import { pathOf } from './memoryPorts';

/** Real zip files on the disk of `memoryFiles`. Entries are not compressed: on a phone that is native code's work. */
export function createMemoryArchive(disk: Map<string, Buffer>): Archive {
  function readBytes(file: FileRef): Promise<Buffer> {
    const bytes = disk.get(pathOf(file));
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`File not found: ${pathOf(file)}`));
  }

  return {
    async pack(files, zipFile, onProgress) {
      const contents: Record<string, Buffer> = {};
      for (const file of files) contents[file.name] = await readBytes(file);
      disk.set(pathOf(zipFile), Buffer.from(zipSync(contents, { level: 0 })));
      onProgress(1);
    },

    async list(zipFile) {
      const entries: { path: string; size: number }[] = [];
      unzipSync(await readBytes(zipFile), {
        filter({ name, originalSize }) {
          entries.push({ path: name, size: originalSize });
          return false;
        },
      });
      return entries.filter(({ path }) => !path.endsWith('/'));
    },

    async unpack(zipFile, entries, onProgress) {
      const paths = new Set(entries.map(({ path }) => path));
      const contents = unzipSync(await readBytes(zipFile), { filter: ({ name }) => paths.has(name) });
      for (const { path, to } of entries) disk.set(pathOf(to), Buffer.from(contents[path]!));
      onProgress(1);
    },
  };
}
