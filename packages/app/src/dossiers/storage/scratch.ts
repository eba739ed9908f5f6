import type { FileRef, Files } from '../../ports/files';

import { noop } from 'es-toolkit';
import { v4 as uuid } from 'uuid';

const toScratchFile = (name: string): FileRef => ({ folder: 'scratch', name });

/** Removes the scratch files whose names pass `shouldRemove`: by default, all of them. */
export async function clearScratch(files: Files, shouldRemove = (_name: string) => true) {
  for (const { name } of await files.list('scratch')) {
    if (shouldRemove(name)) await files.remove(toScratchFile(name));
  }
}

/** Returns a reference to `name` in the scratch directory, and schedules that file for removal. */
export type ReserveFile = (name?: string) => FileRef;

/** Runs `task`, then removes every file that it reserved, whether it resolved or rejected. */
export async function withScratchFiles<Result>(files: Files, task: (reserveFile: ReserveFile) => Promise<Result>) {
  const reservedNames = new Set<string>();
  try {
    return await task((name = uuid()) => {
      reservedNames.add(name);
      return toScratchFile(name);
    });
  } finally {
    // A file that cannot be removed now is removed at the next launch.
    await clearScratch(files, (name) => reservedNames.has(name)).catch(noop);
  }
}
