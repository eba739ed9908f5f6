import { sortBy, uniqBy } from 'es-toolkit';

import { isBlank, tagIdentity, tidyTagName } from '@foreword/domain/dossier';

const MOST_SUGGESTIONS = 6;

/** The chosen tags with those typed, which commas separate. A tag that is already known keeps its spelling. */
export function withTypedTags(chosen: string[], typed: string, known: string[]): string[] {
  const spell = (name: string) => known.find((other) => tagIdentity(other) === tagIdentity(name)) ?? tidyTagName(name);
  const names = typed.split(/[,，،]/).filter((name) => !isBlank(name));
  return uniqBy([...chosen, ...names.map(spell)], tagIdentity);
}

/** Known tags that are not chosen yet and hold what is typed: those that start with it first. */
export function suggestTags(chosen: string[], typed: string, known: string[]): string[] {
  const taken = new Set(chosen.map(tagIdentity));
  const sought = tagIdentity(typed);
  const matches = known
    .map((name) => ({ name, identity: tagIdentity(name) }))
    .filter(({ identity }) => !taken.has(identity) && identity.includes(sought));
  return sortBy(matches, [({ identity }) => identity.indexOf(sought)])
    .slice(0, MOST_SUGGESTIONS)
    .map(({ name }) => name);
}
