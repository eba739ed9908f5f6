import type { Files } from '../../ports/files';
import type { Disk } from './disk';

import { fromByteArray, toByteArray } from 'base64-js';

import { toUri } from './disk';

// Hermes has both, though React Native's types leave them out.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };
declare const TextDecoder: new (
  encoding: 'utf-8',
  options: { fatal: boolean; ignoreBOM: boolean },
) => { decode(bytes?: Uint8Array, options?: { stream: boolean }): string };

const PIECE_IN_BYTES = 750_000;
const PIECE_IN_BASE64 = (PIECE_IN_BYTES / 3) * 4;

/** Android's heap is too small for a large `readFile`. iOS's `read` has arguments that React Native cannot pass. */
async function readInPieces({ fs, os }: Disk, path: string, take: (base64: string) => void) {
  if (os === 'android') {
    const { size } = await fs.stat(path);
    for (let at = 0; at < size; at += PIECE_IN_BYTES) take(await fs.read(path, PIECE_IN_BYTES, at, 'base64'));
  } else {
    const whole = await fs.readFile(path, 'base64');
    for (let at = 0; at < whole.length; at += PIECE_IN_BASE64) take(whole.slice(at, at + PIECE_IN_BASE64));
  }
}

/** Text crosses as base64: the library's own UTF-8 holds a whole file as arrays of numbers, and throws on half an emoji. */
export const createFiles = (disk: Disk): Files => ({
  async list(folder) {
    const path = disk.folders[folder];
    return (await disk.fs.exists(path)) ? (await disk.fs.readDir(path)).map(({ name, size }) => ({ name, size })) : [];
  },

  async readText(file) {
    const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
    let text = '';
    await readInPieces(
      disk,
      disk.pathOf(file),
      (piece) => (text += decoder.decode(toByteArray(piece), { stream: true })),
    );
    return text + decoder.decode();
  },

  appendText: (file, text) =>
    disk.writeTo(file, (path) => disk.fs.appendFile(path, fromByteArray(new TextEncoder().encode(text)), 'base64')),
  move: (from, to) => disk.writeTo(to, (path) => disk.fs.moveFile(disk.pathOf(from), path)),
  remove: (file) => disk.remove(disk.pathOf(file)),
  imageUri: (file) => Promise.resolve(toUri(disk.pathOf(file))),
  freeBytes: disk.freeBytes,
});
