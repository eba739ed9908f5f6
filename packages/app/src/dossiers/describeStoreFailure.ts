import { ForecastLocked } from '@foreword/domain/dossier';
import { DiskFull } from '../ports/storage';
import { strings } from '../strings';
import { NewerFormat } from './storage/readShelf';
import { RowTooLarge } from './storage/rows';

/** Why the store refused a change, in words for the reader. */
export function describeStoreFailure(error: unknown): string {
  const { failures, unopened } = strings.dossiers;
  if (error instanceof DiskFull) return failures.diskFull;
  if (error instanceof RowTooLarge) return failures.tooLarge;
  if (error instanceof ForecastLocked) return failures.locked;
  return error instanceof NewerFormat ? unopened.newerFormat.title : failures.other;
}
