import type { Dossier } from '@foreword/domain/dossier';
import type { FileRef, Files, Folder } from '../../../ports/files';
import type { RecordServices, StartStage } from '../task/stages';

import { noop, partition, sumBy } from 'es-toolkit';

import { toCalendarDate } from '@foreword/domain/time';
import { filesOfClipping } from '../../../dossiers/storage/clippingFiles';
import { withScratchFiles } from '../../../dossiers/storage/scratch';
import { BACKUP_JSON_NAME } from '../exportFormat';
import { checkDossierCount, checkFreeSpace, checkJsonSize } from '../limits';
import { createJsonLayout } from './jsonLayout';
import { takeSnapshot } from './snapshot';
import { writeTextFile } from './textFile';

export interface BackupSummary {
  dossierCount: number;
  photoCount: number;
  /** Clippings whose files are no longer on the device. */
  missingPhotoCount: number;
}

const listFileSizes = async (files: Files, directory: Folder) =>
  new Map((await files.list(directory)).map(({ name, size }) => [name, size]));

/** Skips clippings with missing files, because one lost photo must not prevent a backup of everything else. */
async function findPhotos(files: Files, dossiers: Dossier[]) {
  const sizes = await listFileSizes(files, 'clippings');
  const [storedPhotos, missingPhotos] = partition(
    dossiers.flatMap(({ clippings }) => clippings).map(({ id }): FileRef[] => Object.values(filesOfClipping(id))),
    (photoFiles) => photoFiles.every(({ name }) => sizes.has(name)),
  );
  const photoFiles = storedPhotos.flat();
  return {
    photoFiles,
    photoBytes: sumBy(photoFiles, ({ name }) => sizes.get(name) ?? 0),
    counts: { photoCount: storedPhotos.length, missingPhotoCount: missingPhotos.length },
  };
}

/**
 * Zips the JSON export with the photos, and saves the zip through the system's file picker: unlike the share sheet,
 * it reports whether the file was saved. Resolves with undefined if the reader cancels the picker.
 */
export async function saveBackup(services: RecordServices, startStage: StartStage): Promise<BackupSummary | undefined> {
  const { files, archive, filePicker, preferences, clock } = services;
  const snapshot = await takeSnapshot(services);
  // Restore's limits apply here too, so that every backup that is saved can be restored.
  checkDossierCount(snapshot.dossiers.length);
  const { photoFiles, photoBytes, counts } = await findPhotos(files, snapshot.dossiers);
  await checkFreeSpace(files, photoBytes);

  const outcome = await withScratchFiles(files, async (reserveFile) => {
    const jsonFile = reserveFile(BACKUP_JSON_NAME);
    await writeTextFile(files, jsonFile, snapshot.dossiers, createJsonLayout(snapshot), startStage('writing'));
    checkJsonSize((await listFileSizes(files, 'scratch')).get(jsonFile.name) ?? 0);

    const zipFile = reserveFile(`foreword-backup-${toCalendarDate(clock.now())}.zip`);
    await archive.pack([jsonFile, ...photoFiles], zipFile, startStage('packing'));
    startStage('saving');
    return filePicker.save(zipFile, 'application/zip');
  });
  if (outcome === 'cancelled') return undefined;

  // The backup is already saved, so failing to record its time must not be reported as a failed backup.
  await preferences.change({ lastBackupAt: snapshot.exportedAt }).catch(noop);
  return { dossierCount: snapshot.dossiers.length, ...counts };
}
