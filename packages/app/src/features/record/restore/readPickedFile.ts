import type { ReserveFile } from '../../../dossiers/storage/scratch';
import type { FileRef, Files, OnProgress } from '../../../ports/files';
import type { RecordSnapshot } from '../export/snapshot';
import type { RecordServices } from '../task/stages';
import type { BackupArchive } from './backupArchive';

import { RecordFileError } from '../errors';
import { checkJsonSize } from '../limits';
import { openBackupArchive } from './backupArchive';
import { parseExport } from './parseExport';

interface PickedFile {
  file: FileRef;
  originalName: string;
  size: number;
}

async function readUtf8(files: Files, file: FileRef, reasonIfInvalid: 'notUtf8' | 'foreign') {
  try {
    return await files.readText(file);
  } catch (error) {
    // `TextDecoder` throws a TypeError on bytes that are not UTF-8.
    throw error instanceof TypeError ? new RecordFileError({ reason: reasonIfInvalid }) : error;
  }
}

/** Reads a file that is not a complete zip. Its extension selects the most helpful error. */
async function readPlainText(files: Files, { file, originalName, size }: PickedFile): Promise<string> {
  const extension = originalName.toLowerCase().split('.').at(-1);
  if (size === 0) throw new RecordFileError({ reason: 'empty' });
  if (extension === 'zip') throw new RecordFileError({ reason: 'damagedZip' });
  if (extension === 'csv') throw new RecordFileError({ reason: 'csv' });
  checkJsonSize(size);
  return readUtf8(files, file, extension === 'json' ? 'notUtf8' : 'foreign');
}

/** Reads and validates a backup or a JSON export. `backup` is undefined for the latter. */
export async function readPickedFile(
  services: RecordServices,
  picked: PickedFile,
  reserveFile: ReserveFile,
  onProgress: OnProgress,
): Promise<{ snapshot: RecordSnapshot; backup: BackupArchive | undefined }> {
  const backup = await openBackupArchive(services, picked.file, reserveFile);
  const text = backup
    ? await readUtf8(services.files, await backup.extractJson(), 'notUtf8')
    : await readPlainText(services.files, picked);
  return { snapshot: await parseExport(text, onProgress), backup };
}
