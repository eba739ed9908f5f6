import type { Dossier, Tag } from '@foreword/domain/dossier';
import type { TagInput } from './tagInput';

import { countBy, identity, orderBy, sortBy } from 'es-toolkit';

import { tagIdentity } from '@foreword/domain/dossier';

const MAX_SUGGESTIONS = 6;

/** The names of `tags`, ordered by how many of `dossiers` carry each, highest count first. */
export function rankTagNames(tags: Tag[], dossiers: Dossier[]): string[] {
  const useCounts = countBy(
    dossiers.flatMap(({ tagIds }) => tagIds),
    identity,
  );
  return orderBy(tags, [({ id }) => useCounts[id] ?? 0], ['desc']).map(({ name }) => name);
}

/** The `rankedNames` that contain `text` and are not chips yet. Those that start with `text` come first. */
export function suggestTags({ chips, text }: TagInput, rankedNames: string[]): string[] {
  const chipKeys = new Set(chips.map(tagIdentity));
  const query = tagIdentity(text);
  const matches = rankedNames
    .map((name) => ({ name, key: tagIdentity(name) }))
    .filter(({ key }) => !chipKeys.has(key) && key.includes(query));
  return sortBy(matches, [({ key }) => !key.startsWith(query)])
    .slice(0, MAX_SUGGESTIONS)
    .map(({ name }) => name);
}
