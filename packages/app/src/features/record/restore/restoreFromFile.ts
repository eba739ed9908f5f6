import type { Instant } from '@foreword/domain/time';
import type { PhotoFiles } from '../../../dossiers/storage/clippingFiles';
import type { RecordServices, StartStage } from '../task/stages';
import type { RestorePlan } from './planRestore';

import { noop } from 'es-toolkit';

import { RowTooLarge } from '../../../dossiers/storage/rows';
import { withScratchFiles } from '../../../dossiers/storage/scratch';
import { RecordFileError, RestoreInterruptedError } from '../errors';
import { isPhotoStored, planRestore } from './planRestore';
import { readPickedFile } from './readPickedFile';

export interface RestorePreview extends RestorePlan {
  fileName: string;
  exportedAt: Instant;
  /** False for a JSON export, which holds no photos. */
  isBackup: boolean;
}

/** Resolves with the question ids of the conflicts where the file's dossier wins, or undefined to cancel. */
export type ReviewPreview = (preview: RestorePreview) => Promise<ReadonlySet<string> | undefined>;

export interface RestoreSummary {
  addedCount: number;
  replacedCount: number;
  tagCount: number;
}

function toRestoreError(cause: unknown): Error {
  // The store checks the size of every row before it writes any.
  if (cause instanceof RowTooLarge) return new RecordFileError({ reason: 'dossierTooLarge' });
  return new RestoreInterruptedError('Storage failed during a restore.', { cause });
}

/**
 * Picks a backup or JSON export, validates it, and stores what `reviewPreview` approves.
 * Resolves with undefined if the reader cancels.
 */
export function restoreFromFile(services: RecordServices, startStage: StartStage, reviewPreview: ReviewPreview) {
  const { dossiers: store, files, filePicker, preferences } = services;

  return withScratchFiles(files, async (reserveFile): Promise<RestoreSummary | undefined> => {
    await store.load();
    startStage('opening');
    const picked = await filePicker.pick();
    if (picked === 'cancelled') return undefined;
    reserveFile(picked.file.name);

    const { snapshot, backup } = await readPickedFile(services, picked, reserveFile, startStage('checking'));
    const { exportedAt, tags } = snapshot;
    const plan = await planRestore(store, snapshot, (id) => backup?.hasPhoto(id) ?? false, startStage('comparing'));

    startStage('reviewing');
    const preview = { ...plan, exportedAt, fileName: picked.originalName, isBackup: backup !== undefined };
    const replacedIds = await reviewPreview(preview);
    if (!replacedIds) return undefined;

    const dossiers = snapshot.dossiers.filter(
      ({ question }) => !store.get(question.id) || replacedIds.has(question.id),
    );
    const photoIds = dossiers
      .flatMap(({ question, clippings }) => clippings.filter(({ id }) => !isPhotoStored(store, question.id, id)))
      .map(({ id }) => id);
    const photos = backup
      ? await backup.extractPhotos(photoIds.filter(backup.hasPhoto), startStage('unpacking'))
      : new Map<string, PhotoFiles>();

    const wasStoreEmpty = store.$all.get().length === 0;
    await store.importDossiers({ dossiers, tags, photos }, startStage('storing')).catch((cause: unknown) => {
      throw toRestoreError(cause);
    });
    // Every dossier on the phone is now in this backup, so there is no reason to offer another yet.
    if (backup && wasStoreEmpty) await preferences.change({ lastBackupAt: exportedAt }).catch(noop);
    return { addedCount: plan.additions.length, replacedCount: replacedIds.size, tagCount: plan.newTags.length };
  });
}
