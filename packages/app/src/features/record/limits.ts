import type { Files } from '../../ports/files';

import { RecordFileError } from './errors';

export const MAX_DOSSIER_COUNT = 100_000;
export const MAX_JSON_BYTES = 200_000_000;

export function checkDossierCount(dossierCount: number) {
  if (dossierCount > MAX_DOSSIER_COUNT) {
    throw new RecordFileError({ reason: 'tooManyDossiers', actual: dossierCount, limit: MAX_DOSSIER_COUNT });
  }
}

export function checkJsonSize(byteCount: number) {
  if (byteCount > MAX_JSON_BYTES) {
    throw new RecordFileError({ reason: 'tooLarge', actual: byteCount, limit: MAX_JSON_BYTES });
  }
}

export async function checkFreeSpace(files: Files, requiredBytes: number) {
  const freeBytes = await files.freeBytes();
  if (requiredBytes > freeBytes) {
    throw new RecordFileError({ reason: 'insufficientSpace', actual: requiredBytes, limit: freeBytes });
  }
}
