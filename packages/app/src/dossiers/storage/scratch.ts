import type { FileRef, Files } from '../../ports/files';

import { noop } from 'es-toolkit';
import { v4 as uuid } from 'uuid';

export async function clearScratch(files: Files) {
  for (const { name } of await files.list('scratch')) await files.remove({ folder: 'scratch', name });
}

/** Returns a reference to `name` in the scratch directory, and schedules that file for removal. */
export type ReserveFile = (name?: string) => FileRef;

/** Runs `task`, then removes every file that it reserved, whether it resolved or rejected. */
export async function withScratchFiles<Result>(files: Files, task: (reserveFile: ReserveFile) => Promise<Result>) {
  const reservedFiles: FileRef[] = [];
  try {
    return await task((name = uuid()) => {
      const file: FileRef = { folder: 'scratch', name };
      reservedFiles.push(file);
      return file;
    });
  } finally {
    // A file that cannot be removed now is removed by `clearScratch` at the next launch.
    for (const file of reservedFiles) await files.remove(file).catch(noop);
  }
}
