import type { Files } from '../../ports/files';
import type { Disk } from './disk';

import { fromByteArray, toByteArray } from 'base64-js';
import { delay } from 'es-toolkit';

import { toUri } from './disk';

// Hermes has both, though React Native's types leave them out.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };
declare const TextDecoder: new (
  encoding: 'utf-8',
  options: { fatal: boolean; ignoreBOM: boolean },
) => { decode(bytes?: Uint8Array, options?: { stream: boolean }): string };

const CHUNK_BYTES = 750_000;
const CHUNK_BASE64_LENGTH = (CHUNK_BYTES / 3) * 4;

/** Android's heap is too small for a large `readFile`. iOS's `read` has arguments that React Native cannot pass. */
async function readBase64Chunks({ fs, os }: Disk, path: string, onChunk: (base64: string) => void) {
  if (os === 'android') {
    const { size } = await fs.stat(path);
    for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
      onChunk(await fs.read(path, CHUNK_BYTES, offset, 'base64'));
    }
  } else {
    const base64 = await fs.readFile(path, 'base64');
    for (let offset = 0; offset < base64.length; offset += CHUNK_BASE64_LENGTH) {
      onChunk(base64.slice(offset, offset + CHUNK_BASE64_LENGTH));
      // Yields to the event loop, so that a large file does not block rendering and touches.
      await delay(0);
    }
  }
}

/** Uses base64 because the library's UTF-8 codec holds a whole file as number arrays and throws on a lone surrogate. */
export const createFiles = (disk: Disk): Files => ({
  async list(folder) {
    const path = disk.folders[folder];
    return (await disk.fs.exists(path)) ? (await disk.fs.readDir(path)).map(({ name, size }) => ({ name, size })) : [];
  },

  async readText(file) {
    const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
    let text = '';
    await readBase64Chunks(disk, disk.pathOf(file), (chunk) => {
      text += decoder.decode(toByteArray(chunk), { stream: true });
    });
    return text + decoder.decode();
  },

  appendText: (file, text) =>
    disk.writeTo(file, (path) => disk.fs.appendFile(path, fromByteArray(new TextEncoder().encode(text)), 'base64')),
  move: (from, to) => disk.writeTo(to, (path) => disk.fs.moveFile(disk.pathOf(from), path)),
  remove: (file) => disk.remove(disk.pathOf(file)),
  imageUri: (file) => Promise.resolve(toUri(disk.pathOf(file))),
  freeBytes: disk.freeBytes,
});
