import type { RecordServices, StartStage } from './task/stages';

import { clearScratch } from '../../dossiers/storage/scratch';

export async function deleteAllDossiers({ dossiers, files }: RecordServices, startStage: StartStage) {
  await dossiers.removeAll(startStage('deleting'));
  // On Android a shared export stays in the scratch directory for the receiving app to read.
  await clearScratch(files);
  return 'deleted' as const;
}
