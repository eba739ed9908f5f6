import type { Dossier, Tag } from '@foreword/domain/dossier';

export interface TagUsage {
  tag: Tag;
  /** The questions whose dossiers have this tag. */
  questionIds: string[];
}

export function listTagUsage(tags: Tag[], dossiers: Dossier[]): TagUsage[] {
  const usageById = new Map(tags.map((tag): [string, TagUsage] => [tag.id, { tag, questionIds: [] }]));
  for (const { tagIds, question } of dossiers) {
    for (const id of tagIds) usageById.get(id)?.questionIds.push(question.id);
  }
  return [...usageById.values()];
}
