import type { Archive, FileRef } from '../../packages/app/src/ports/files';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';

interface ByteStore {
  readBytes: (file: FileRef) => Promise<Uint8Array>;
  writeBytes: (file: FileRef, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
}

/** Any entry name is accepted, because none is ever used as a destination. */
const OPTIONS = { useWebWorkers: false, checkCrc32: true, filenameValidation: 'tolerant' } as const;

/** The archive port in JavaScript, for the browser and for tests. */
export function createZipArchive({ readBytes, writeBytes }: ByteStore): Archive {
  async function readFileEntries(zipFile: FileRef) {
    const reader = new ZipReader(new Uint8ArrayReader(await readBytes(zipFile)), OPTIONS);
    return (await reader.getEntries()).filter((entry) => !entry.directory);
  }

  return {
    async pack(files, zipFile, onProgress) {
      const writer = new ZipWriter(new Uint8ArrayWriter(), OPTIONS);
      for (const [index, file] of files.entries()) {
        await writer.add(file.name, new Uint8ArrayReader(await readBytes(file)));
        onProgress((index + 1) / files.length);
      }
      await writeBytes(zipFile, await writer.close());
    },

    async list(zipFile) {
      return (await readFileEntries(zipFile)).map((entry) => ({ path: entry.filename, size: entry.uncompressedSize }));
    },

    async unpack(zipFile, targets, onProgress) {
      const entriesByPath = new Map((await readFileEntries(zipFile)).map((entry) => [entry.filename, entry]));
      for (const [index, { path, to }] of targets.entries()) {
        const entry = entriesByPath.get(path);
        if (!entry) throw new Error(`The archive has no entry ${path}.`);
        await writeBytes(to, await entry.getData(new Uint8ArrayWriter()));
        onProgress((index + 1) / targets.length);
      }
    },
  };
}
