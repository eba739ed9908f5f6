import type { FileRef, Files } from '../../../ports/files';

import { RecordFileError } from '../errors';
import { checkJsonSize } from '../limits';

interface PickedFile {
  file: FileRef;
  originalName: string;
  size: number;
}

export async function readUtf8(files: Files, file: FileRef, reasonIfInvalid: 'notUtf8' | 'foreign' = 'notUtf8') {
  try {
    return await files.readText(file);
  } catch (error) {
    // `TextDecoder` throws a TypeError on bytes that are not UTF-8.
    throw error instanceof TypeError ? new RecordFileError({ reason: reasonIfInvalid }) : error;
  }
}

/** Reads a picked file that is not a complete zip. Its extension only selects the most helpful error. */
export async function readPickedText(files: Files, { file, originalName, size }: PickedFile): Promise<string> {
  const extension = originalName.toLowerCase().split('.').at(-1);
  if (size === 0) throw new RecordFileError({ reason: 'empty' });
  if (extension === 'zip') throw new RecordFileError({ reason: 'damagedZip' });
  if (extension === 'csv') throw new RecordFileError({ reason: 'csv' });
  checkJsonSize(size);
  return readUtf8(files, file, extension === 'json' ? 'notUtf8' : 'foreign');
}
