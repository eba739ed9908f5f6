import type { FileRef, Files } from '../../../packages/app/src/ports/files';

import { createStore, del, entries, get, set } from 'idb-keyval';

import { $switches } from '../switches';
import { writeToDisk } from './storage';

const folders = { clippings: createStore('clippings', 'files'), scratch: createStore('scratch', 'files') };

export async function readBlob({ folder, name }: FileRef): Promise<Blob> {
  const blob = await get<Blob>(name, folders[folder]);
  if (!blob) throw new Error(`There is no ${name} in ${folder}.`);
  return blob;
}

const writeBlob = ({ folder, name }: FileRef, blob: Blob) => writeToDisk(() => set(name, blob, folders[folder]));

export const readBytes = async (file: FileRef) => new Uint8Array(await (await readBlob(file)).arrayBuffer());
export const writeBytes = (file: FileRef, bytes: Uint8Array<ArrayBuffer>) => writeBlob(file, new Blob([bytes]));

export async function writeScratch(blob: Blob): Promise<FileRef> {
  const file: FileRef = { folder: 'scratch', name: crypto.randomUUID() };
  await writeBlob(file, blob);
  return file;
}

export const files: Files = {
  list: async (folder) => (await entries<string, Blob>(folders[folder])).map(([name, { size }]) => ({ name, size })),
  // A phone leaves a byte-order mark in the text, where `Blob.text` would drop it.
  readText: async (file) => new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(await readBytes(file)),
  appendText: async (file, text) =>
    writeBlob(file, new Blob([(await get<Blob>(file.name, folders[file.folder])) ?? '', text])),
  async move(from, to) {
    await writeBlob(to, await readBlob(from));
    await files.remove(from);
  },
  remove: ({ folder, name }) => del(name, folders[folder]),
  imageUri: async (file) => URL.createObjectURL(await readBlob(file)),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return $switches.get().isDiskFull ? 0 : quota - usage;
  },
};
