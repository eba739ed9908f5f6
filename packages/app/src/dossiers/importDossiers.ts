import type { Clipping, Dossier, Draft, Tag } from '@foreword/domain/dossier';
import type { OnProgress } from '../ports/files';
import type { Desk } from './changes';
import type { PhotoFiles } from './storage/clippingFiles';
import type { Shelf } from './storage/shelf';

import { v4 as uuid } from 'uuid';

import { blankEntry, entryOf, keepKnownResult } from '@foreword/domain/dossier';
import { mergeTags } from './mergeTags';
import { rebaseEntry } from './rebaseEntry';

interface DossierImport {
  dossiers: Dossier[];
  /** The tags that the dossiers' `tagIds` refer to. */
  tags: Tag[];
  /** Files in `scratch`, by clipping id. */
  photos: Map<string, PhotoFiles>;
}

/** The drafts on the questions of `dossiers`, rebased onto them. Call it before `dossiers` and `newTags` are stored. */
function rebaseDrafts(shelf: Shelf, dossiers: Dossier[], newTags: Tag[]): Draft[] {
  const tagNamesById = new Map([...shelf.tags.all(), ...newTags].map(({ id, name }) => [id, name]));
  const getTagNames = ({ tagIds }: Dossier) => tagIds.flatMap((id) => tagNamesById.get(id) ?? []);
  const toEntry = (dossier: Dossier) => entryOf(dossier, getTagNames(dossier));

  return dossiers.flatMap((dossier) => {
    const draft = shelf.drafts.get(dossier.question.id);
    if (!draft) return [];
    const replaced = shelf.dossiers.get(dossier.question.id);
    const oldBase = replaced ? toEntry(replaced) : blankEntry(draft.question, Date.parse(draft.updatedAt));
    return { ...draft, entry: rebaseEntry({ draft: draft.entry, oldBase, newBase: toEntry(dossier) }) };
  });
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
      const replaced = shelf.dossiers.get(dossier.question.id);
      dossiers.push({ ...keepKnownResult(dossier, replaced), clippings, tagIds: toLocalTagIds(dossier.tagIds) });
    }
    await shelf.write({ tags: newTags, dossiers, drafts: rebaseDrafts(shelf, dossiers, newTags) }, reportProgress);
  } finally {
    await clippingFiles.removeUnused(imported.dossiers.map(({ question }) => question.id));
  }
}
