import type { Dossier, Tag } from '@foreword/domain/dossier';
import type { DossierStore } from '../../../dossiers/store';
import type { OnProgress } from '../../../ports/files';
import type { RecordSnapshot } from '../export/snapshot';
import type { ComparedField, DossierVersion } from './differences';

import { sumBy } from 'es-toolkit';

import { mapInBatches } from '../../../dossiers/mapInBatches';
import { mergeTags } from '../../../dossiers/mergeTags';
import { findDifferences } from './differences';

export interface Conflict {
  questionId: string;
  phone: DossierVersion;
  /** As it would be stored: without the clippings whose photos are unavailable. */
  file: DossierVersion;
  fields: ComparedField[];
}

export interface RestorePlan {
  /** Dossiers on questions that have none on the phone, as they would be stored. */
  additions: Dossier[];
  conflicts: Conflict[];
  unchangedCount: number;
  newTags: Tag[];
  /** Clippings whose photo is neither in the file nor on the phone. */
  missingPhotoCount: number;
}

export const isPhotoStored = (store: DossierStore, questionId: string, clippingId: string): boolean =>
  store.get(questionId)?.clippings.some(({ id }) => id === clippingId) ?? false;

/** Compares `snapshot` with the store and changes neither. `hasPhoto` tells whether the file holds a clipping's photo. */
export async function planRestore(
  store: DossierStore,
  snapshot: RecordSnapshot,
  hasPhoto: (clippingId: string) => boolean,
  onProgress: OnProgress,
): Promise<RestorePlan> {
  const localTags = store.$tags.get();
  const { newTags, toLocalTagIds } = mergeTags({ tags: localTags, dossiers: store.$all.get() }, snapshot.tags);
  const tagNamesById = new Map([...localTags, ...newTags].map(({ id, name }) => [id, name]));
  const getTagNames = (tagIds: string[]) => tagIds.flatMap((id) => tagNamesById.get(id) ?? []).sort();

  function compareDossier(exported: Dossier) {
    const questionId = exported.question.id;
    const clippings = exported.clippings.filter(({ id }) => hasPhoto(id) || isPhotoStored(store, questionId, id));
    const file = { dossier: { ...exported, clippings }, tagNames: getTagNames(toLocalTagIds(exported.tagIds)) };
    const stored = store.get(questionId);
    const phone = stored && { dossier: stored, tagNames: getTagNames(stored.tagIds) };
    const missingPhotoCount = exported.clippings.length - clippings.length;
    return { questionId, phone, file, fields: phone ? findDifferences(phone, file) : [], missingPhotoCount };
  }

  const comparisons = await mapInBatches(snapshot.dossiers, compareDossier, onProgress);
  const additions = comparisons.filter(({ phone }) => !phone).map(({ file }) => file.dossier);
  const conflicts = comparisons.flatMap(({ questionId, phone, file, fields }) =>
    phone && fields.length > 0 ? { questionId, phone, file, fields } : [],
  );
  return {
    additions,
    conflicts,
    unchangedCount: comparisons.length - additions.length - conflicts.length,
    newTags,
    missingPhotoCount: sumBy(comparisons, ({ missingPhotoCount }) => missingPhotoCount),
  };
}
