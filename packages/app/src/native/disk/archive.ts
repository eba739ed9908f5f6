import type * as Zip from 'react-native-zip-archive';
import type { Archive, FileRef } from '../../ports/files';
import type { Disk } from './disk';

import { chunk } from 'es-toolkit';

import { newScratchFile } from './disk';

type Library = Pick<typeof Zip, 'zip' | 'unzip' | 'listContents' | 'subscribe'>;

/** The library compares every wanted name with every entry, and iOS frees none of those strings until a call ends. */
const ENTRIES_PER_CALL = 100;

const partsOf = (path: string) => path.split(/[/\\]/);

/** Asked for one name, the library also unpacks any namesake, and whatever claims to be inside it. */
function requireUnambiguous(listed: string[], wanted: string[]) {
  const claims = new Map<string, number>();
  for (const parts of listed.map(partsOf)) {
    for (let depth = 1; depth <= parts.length; depth++) {
      const name = parts.slice(0, depth).join('/');
      claims.set(name, (claims.get(name) ?? 0) + 1);
    }
  }
  for (const parts of wanted.map(partsOf)) {
    const name = parts.join('/');
    if (parts.includes('..') || claims.get(name) !== 1) throw new Error(`${name} is not one file in the archive.`);
  }
}

export function createArchive(library: Library, disk: Disk): Archive {
  async function watching(listener: (progress: number) => void, work: () => Promise<unknown>) {
    const subscription = library.subscribe(({ progress }) => progress > 0 && listener(progress));
    await work().finally(() => subscription.remove());
  }

  async function list(archive: FileRef) {
    const entries = await library.listContents(disk.pathOf(archive));
    return entries.filter(({ isDirectory }) => !isDirectory).map(({ path, size }) => ({ path, size }));
  }

  async function moveIfWhole(path: string, listedSize: number | undefined, to: FileRef) {
    const { size } = await disk.fs.stat(path);
    if (size !== listedSize) throw new Error(`An entry unpacked to ${size} bytes, not the ${listedSize} listed.`);
    await disk.writeTo(to, (destination) => disk.fs.moveFile(path, destination));
  }

  return {
    list,

    pack: (files, archive, onProgress) =>
      disk.writeTo(archive, async (path) => {
        // Android would add to an archive that is already there.
        await disk.remove(path);
        // Both report once for each file, but Android says 100% every time.
        let packed = 0;
        await watching(
          () => onProgress(Math.min(++packed / files.length, 1)),
          () => library.zip(files.map(disk.pathOf), path),
        );
      }),

    async unpack(archive, entries, onProgress) {
      const listed = await list(archive);
      const sizes = new Map(listed.map(({ path, size }) => [path, size]));
      const pathsOf = (files: { path: string }[]) => files.map(({ path }) => path);
      requireUnambiguous(pathsOf(listed), pathsOf(entries));

      // The library writes entries under their own paths, so it gets a folder to itself.
      await disk.writeTo(newScratchFile(), async (staging) => {
        try {
          for (const [index, batch] of chunk(entries, ENTRIES_PER_CALL).entries()) {
            await watching(
              (progress) => onProgress((index * ENTRIES_PER_CALL + progress * batch.length) / entries.length),
              () => library.unzip(disk.pathOf(archive), staging, { entries: pathsOf(batch) }),
            );
            for (const { path, to } of batch) {
              // Some Windows tools write backslashes, which only Android takes for folders.
              const written = disk.os === 'android' ? partsOf(path).join('/') : path;
              await moveIfWhole(`${staging}/${written}`, sizes.get(path), to);
            }
          }
        } finally {
          await disk.remove(staging);
        }
      });
    },
  };
}
