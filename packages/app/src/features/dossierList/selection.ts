import type { Dossier, Tag } from '@foreword/domain/dossier';

import { stateOf } from '@foreword/domain/dossier';

export type Stage = 'open' | 'settled';
export type Order = 'horizon' | 'updated';

/** Void dossiers stand with the settled ones. */
export const stageOf = (dossier: Dossier): Stage => (stateOf(dossier) === 'open' ? 'open' : 'settled');

/** Search pays no heed to case, accents or the curly apostrophe that a phone's keyboard types. */
function fold(text: string): string {
  // Hermes leaves the engine to normalise, which plain text can be spared.
  if (!/[^ -~\n]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replaceAll('’', "'")
    .toLowerCase();
}

// A dossier is replaced whenever it changes, so its text is folded once and forgotten with it.
const foldedTexts = new WeakMap<Dossier, string>();

function searchableText(dossier: Dossier): string {
  let text = foldedTexts.get(dossier);
  if (text === undefined) {
    text = `${dossier.question.title}\n${dossier.question.outcomeLabel}\n${dossier.thesis}`;
    for (const { counterpoint } of dossier.revisions) text += `\n${counterpoint}`;
    for (const { title, url, note } of dossier.citations) text += `\n${title}\n${url ?? ''}\n${note}`;
    for (const { caption } of dossier.clippings) text += `\n${caption}`;
    foldedTexts.set(dossier, (text = fold(text)));
  }
  return text;
}

/** Those that carry the tag and hold every word of the search, anywhere in what the reader wrote or in the question. */
export function matching(dossiers: Dossier[], tags: Tag[], { search, tagId }: { search: string; tagId?: string }) {
  let found = tagId ? dossiers.filter(({ tagIds }) => tagIds.includes(tagId)) : dossiers;
  for (const word of fold(search).match(/\S+/g) ?? []) {
    const tagged = new Set(tags.filter(({ name }) => fold(name).includes(word)).map(({ id }) => id));
    found = found.filter(
      (dossier) => searchableText(dossier).includes(word) || dossier.tagIds.some((id) => tagged.has(id)),
    );
  }
  return found;
}

const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/** By horizon, the list starts from the present: the next one due, or the last one settled. */
export function ordered(dossiers: Dossier[], order: Order, stage: Stage): Dossier[] {
  const direction = stage === 'open' ? 1 : -1;
  return [...dossiers].sort(
    (a, b) =>
      (order === 'horizon' && direction * compareText(a.horizon, b.horizon)) || compareText(b.updatedAt, a.updatedAt),
  );
}
