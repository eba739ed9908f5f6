import type { Clipping, Dossier, Tag } from '@foreword/domain/dossier';
import type { OnProgress } from '../ports/files';
import type { Desk } from './changes';
import type { PhotoFiles } from './storage/clippingFiles';

import { v4 as uuid } from 'uuid';

import { mergeTags } from './mergeTags';

interface DossierImport {
  dossiers: Dossier[];
  /** The tags that the dossiers' `tagIds` refer to. */
  tags: Tag[];
  /** Files in `scratch`, by clipping id. */
  photos: Map<string, PhotoFiles>;
}

/**
 * Stores each dossier atomically, replacing any dossier on the same question.
 * A clipping is dropped unless its photo is in `photos` or is already stored for that question.
 */
export async function importDossiers({ shelf, clippingFiles }: Desk, imported: DossierImport, onProgress?: OnProgress) {
  const { newTags, toLocalTagIds } = mergeTags(
    { tags: shelf.tags.all(), dossiers: shelf.dossiers.all() },
    imported.tags,
  );
  const storedClippingIds = await clippingFiles.listIds();
  let movedPhotoCount = 0;

  function reportProgress(writtenFraction: number) {
    const dossierCount = imported.dossiers.length;
    const totalCount = Math.max(imported.photos.size + dossierCount, 1);
    onProgress?.((movedPhotoCount + writtenFraction * dossierCount) / totalCount);
  }

  async function importClipping(questionId: string, clipping: Clipping): Promise<Clipping[]> {
    const alreadyStored = clippingFiles.present(questionId, [clipping]);
    const photo = imported.photos.get(clipping.id);
    if (alreadyStored.length > 0 || !photo) return alreadyStored;
    // Files with this id belong to another record, possibly an unreadable one, and must not be overwritten.
    const id = storedClippingIds.has(clipping.id) ? uuid() : clipping.id;
    await clippingFiles.take(questionId, id, photo);
    movedPhotoCount++;
    reportProgress(0);
    return [{ ...clipping, id }];
  }

  try {
    const dossiers: Dossier[] = [];
    for (const dossier of imported.dossiers) {
      const clippings: Clipping[] = [];
      for (const clipping of dossier.clippings) {
        clippings.push(...(await importClipping(dossier.question.id, clipping)));
      }
      dossiers.push({ ...dossier, clippings, tagIds: toLocalTagIds(dossier.tagIds) });
    }
    await shelf.write({ tags: newTags, dossiers }, reportProgress);
  } finally {
    await clippingFiles.removeUnused(imported.dossiers.map(({ question }) => question.id));
  }
}
