import type { Services } from '../../services/services';
import type { ExportType } from './export/shareExport';
import type { RestorePreview } from './restore/restoreFromFile';

import { recheckSettlements } from '../../dossiers/settlementCheck';
import { strings } from '../../strings';
import { present } from '../../ui/sheets/present';
import { showToast } from '../../ui/Toast';
import { deleteAllDossiers } from './deleteAllDossiers';
import { DeleteAllSheet } from './DeleteAllSheet';
import { saveBackup } from './export/saveBackup';
import { shareExport } from './export/shareExport';
import { restoreFromFile } from './restore/restoreFromFile';
import { RestorePreviewPage } from './restore/RestorePreviewPage';
import { runTask } from './task/runTask';

const words = strings.record;

export const runExport = (services: Services, type: ExportType) =>
  runTask(words.export.task, (startStage) => shareExport(services, type, startStage));

export async function runBackup(services: Services) {
  const summary = await runTask(words.backup.task, (startStage) => saveBackup(services, startStage));
  if (!summary) return;
  const { dossierCount, photoCount, missingPhotoCount } = summary;
  const unreadableCount = services.dossiers.countSetAside();
  const sentences = [
    words.backup.saved(dossierCount, photoCount),
    missingPhotoCount > 0 && words.backup.missingPhotos(missingPhotoCount),
    unreadableCount > 0 && words.backup.unreadableRecords(unreadableCount),
  ];
  services.haptics.success();
  showToast(sentences.filter(Boolean).join(' '));
}

const showPreview = (preview: RestorePreview) =>
  present<ReadonlySet<string>>((close) => <RestorePreviewPage preview={preview} onClose={close} />);

export async function runRestore(services: Services) {
  const summary = await runTask(words.restore.task, (startStage) => restoreFromFile(services, startStage, showPreview));
  if (!summary) return;
  services.haptics.success();
  showToast(words.restore.restored(summary.addedCount + summary.replacedCount, summary.tagCount));
  void recheckSettlements(services.market);
}

export async function runDeleteAll(services: Services) {
  const isConfirmed = await present<boolean>((close) => (
    <DeleteAllSheet onBackUp={() => void runBackup(services)} onClose={close} />
  ));
  if (!isConfirmed) return;
  const outcome = await runTask(words.deleteAll.task, (startStage) => deleteAllDossiers(services, startStage));
  if (outcome === 'deleted') showToast(words.deleteAll.deleted);
}
