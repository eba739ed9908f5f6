import type { Dossier, Tag } from '@foreword/domain/dossier';

import { uniq } from 'es-toolkit';
import { v4 as uuid } from 'uuid';

import { tagIdentity } from '@foreword/domain/dossier';

/** Matches each imported tag to a local one, by id (it may have been renamed) and then by name. The rest are new. */
export function mergeTags(local: { tags: Tag[]; dossiers: Dossier[] }, importedTags: Tag[]) {
  const tagsById = new Map(local.tags.map((tag) => [tag.id, tag]));
  const tagsByName = new Map(local.tags.map((tag) => [tagIdentity(tag.name), tag]));
  const linkedIds = new Set(local.dossiers.flatMap(({ tagIds }) => tagIds));
  const localIds = new Map<string, string>();
  const newTags: Tag[] = [];

  for (const { id, name } of importedTags) {
    let tag = tagsById.get(id) ?? tagsByName.get(tagIdentity(name));
    if (!tag) {
      // Dossiers keep the id of a removed tag, so reusing that id would tag them again.
      tag = { id: linkedIds.has(id) ? uuid() : id, name };
      newTags.push(tag);
      tagsByName.set(tagIdentity(name), tag);
    }
    localIds.set(id, tag.id);
  }

  const toLocalTagIds = (importedIds: string[]) => uniq(importedIds.flatMap((id) => localIds.get(id) ?? []));
  return { newTags, toLocalTagIds };
}
