import type { Entry } from '@foreword/domain/dossier';

import { differenceBy, differenceWith, isEqual } from 'es-toolkit';

import { tagIdentity } from '@foreword/domain/dossier';

/** `draft` was edited from `oldBase`, which `newBase` has replaced. */
type Versions<Value> = Record<'draft' | 'oldBase' | 'newBase', Value>;

const rebaseValue = <Value>({ draft, oldBase, newBase }: Versions<Value>) => (draft === oldBase ? newBase : draft);

/** A thesis has no revisions, so both texts are kept where both have changed. */
function rebaseThesis({ draft, oldBase, newBase }: Versions<string>): string {
  if (draft === oldBase) return newBase;
  return newBase === oldBase || draft.includes(newBase) ? draft : `${newBase}\n\n${draft}`;
}

function rebaseList<Item>({ draft, oldBase, newBase }: Versions<Item[]>, getKey: (item: Item) => string): Item[] {
  const addedOrEdited = differenceWith(draft, oldBase, isEqual);
  const removed = differenceBy(oldBase, draft, getKey);
  return [...differenceBy(newBase, [...addedOrEdited, ...removed], getKey), ...addedOrEdited];
}

/** Applies the draft's changes to `newBase`, so that saving the draft overwrites only what the reader changed. */
export function rebaseEntry({ draft, oldBase, newBase }: Versions<Entry>): Entry {
  const getVersions = <Field extends keyof Entry>(field: Field): Versions<Entry[Field]> => ({
    draft: draft[field],
    oldBase: oldBase[field],
    newBase: newBase[field],
  });
  return {
    reading: rebaseValue(getVersions('reading')),
    conviction: rebaseValue(getVersions('conviction')),
    weight: rebaseValue(getVersions('weight')),
    horizon: rebaseValue(getVersions('horizon')),
    thesis: rebaseThesis(getVersions('thesis')),
    counterpoint: rebaseValue(getVersions('counterpoint')),
    citations: rebaseList(getVersions('citations'), ({ id }) => id),
    tags: rebaseList(getVersions('tags'), tagIdentity),
    clippings: rebaseList(getVersions('clippings'), ({ id }) => id),
  };
}
