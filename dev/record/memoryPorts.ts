import type { FileRef, Files } from '../../packages/app/src/ports/files';
import type { KeyValueStore } from '../../packages/app/src/ports/storage';

import { MAX_KEYS_PER_CALL, MAX_VALUE_LENGTH } from '../../packages/app/src/ports/storage';

const later = <Result>(work: () => Result) => Promise.resolve().then(work);

function withinLimit(keys: string[]): string[] {
  if (keys.length > MAX_KEYS_PER_CALL) throw new Error(`${keys.length} keys are too many for one statement.`);
  return keys;
}

/** Storage in a Map, with Android's limits. */
export const memoryStorage = (rows = new Map<string, string>()): KeyValueStore => ({
  getAllKeys: () => later(() => [...rows.keys()]),
  getMany: (keys) =>
    later(() => {
      const found = withinLimit(keys).map((key) => [key, rows.get(key) ?? null] as const);
      if (found.some(([, text]) => text && text.length > MAX_VALUE_LENGTH)) throw new Error('Row too big to read.');
      return Object.fromEntries(found);
    }),
  setMany: (entries) => later(() => withinLimit(Object.keys(entries)).forEach((key) => rows.set(key, entries[key]!))),
  removeMany: (keys) => later(() => withinLimit(keys).forEach((key) => rows.delete(key))),
});

export const pathOf = ({ folder, name }: FileRef) => `${folder}/${name}`;

/** Files in a Map, by `pathOf`. */
export function memoryFiles(disk = new Map<string, Buffer>()): Files {
  function read(file: FileRef): Buffer {
    const bytes = disk.get(pathOf(file));
    if (!bytes) throw new Error(`There is no ${pathOf(file)}.`);
    return bytes;
  }
  return {
    list: (folder) =>
      later(() =>
        [...disk]
          .filter(([path]) => path.startsWith(`${folder}/`))
          .map(([path, bytes]) => ({ name: path.slice(folder.length + 1), size: bytes.length })),
      ),
    readText: (file) => later(() => new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(read(file))),
    appendText: (file, text) =>
      later(
        () => void disk.set(pathOf(file), Buffer.concat([disk.get(pathOf(file)) ?? Buffer.of(), Buffer.from(text)])),
      ),
    move: (from, to) =>
      later(() => {
        if (disk.has(pathOf(to))) throw new Error(`${pathOf(to)} exists already.`);
        disk.set(pathOf(to), read(from));
        disk.delete(pathOf(from));
      }),
    remove: (file) => later(() => void disk.delete(pathOf(file))),
    imageUri: (file) => later(() => `data:image/jpeg;base64,${read(file).toString('base64')}`),
    freeBytes: () => later(() => 8e9),
  };
}
