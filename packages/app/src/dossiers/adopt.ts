import type { Clipping, Dossier, Tag } from '@foreword/domain/dossier';
import type { Desk } from './changes';
import type { PhotoFiles } from './storage/clippingFiles';
import type { Shelf } from './storage/shelf';

import { uniq } from 'es-toolkit';
import { v4 as uuid } from 'uuid';

import { tagIdentity } from '@foreword/domain/dossier';

/** Dossiers that were written elsewhere. */
export interface Incoming {
  dossiers: Dossier[];
  /** What their `tagIds` refer to. */
  tags: Tag[];
  /** Files in `scratch`, by clipping id. */
  photos: Map<string, PhotoFiles>;
}

/** A tag that the phone already has, under this name or renamed since, stays the phone's. */
function mergeTags(shelf: Shelf, incoming: Tag[]) {
  const byName = new Map(shelf.tags.all().map((tag) => [tagIdentity(tag.name), tag]));
  const localIds = new Map<string, string>();
  const added: Tag[] = [];
  for (const tag of incoming) {
    const local = shelf.tags.get(tag.id) ?? byName.get(tagIdentity(tag.name));
    localIds.set(tag.id, (local ?? tag).id);
    if (local) continue;
    added.push(tag);
    byName.set(tagIdentity(tag.name), tag);
  }
  return { localIds, added };
}

/** Stores each dossier whole, in place of any on its question. A clipping with no photo here or there is left out. */
export async function adopt({ shelf, clippingFiles }: Desk, incoming: Incoming) {
  const { localIds, added } = mergeTags(shelf, incoming.tags);
  const idsInFolder = await clippingFiles.listIds();

  async function withFiles(questionId: string, clipping: Clipping): Promise<Clipping[]> {
    const present = clippingFiles.present(questionId, [clipping]);
    const photo = incoming.photos.get(clipping.id);
    if (present.length > 0 || !photo) return present;
    // Files of this name belong to another record, perhaps an unreadable one, and are never overwritten.
    const id = idsInFolder.has(clipping.id) ? uuid() : clipping.id;
    await clippingFiles.take(questionId, id, photo);
    return [{ ...clipping, id }];
  }

  try {
    const dossiers: Dossier[] = [];
    for (const dossier of incoming.dossiers) {
      const clippings: Clipping[] = [];
      for (const clipping of dossier.clippings) clippings.push(...(await withFiles(dossier.question.id, clipping)));
      dossiers.push({ ...dossier, clippings, tagIds: uniq(dossier.tagIds.flatMap((id) => localIds.get(id) ?? [])) });
    }
    await shelf.write({ tags: added, dossiers });
  } finally {
    for (const { question } of incoming.dossiers) await clippingFiles.release(question.id);
  }
}
