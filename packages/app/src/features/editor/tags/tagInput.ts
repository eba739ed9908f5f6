import { uniqBy } from 'es-toolkit';

import { isBlank, tagIdentity, tagNameRule, tidyTagName } from '@foreword/domain/dossier';

/** The Latin, full-width, ideographic and Arabic commas. */
const SEPARATOR = /[,，、،]/;

export interface TagInput {
  /** The names shown as chips. */
  chips: string[];
  /** The content of the text input. */
  text: string;
}

/** The names of the chips and of the tags in `text`, without duplicates. A name in `knownNames` keeps that spelling. */
export function listTagNames({ chips, text }: TagInput, knownNames: string[]): string[] {
  const typedNames = text
    .split(SEPARATOR)
    .filter((name) => !isBlank(name))
    .map((name) => {
      const identity = tagIdentity(name);
      return knownNames.find((knownName) => tagIdentity(knownName) === identity) ?? tidyTagName(name);
    });
  return uniqBy([...chips, ...typedNames], tagIdentity);
}

/** Turns all of `input.text` into chips. Returns `input` if a name is invalid, so that it can be corrected. */
export function commitText(input: TagInput, knownNames: string[]): TagInput {
  const chips = listTagNames(input, knownNames);
  const typedNames = chips.slice(input.chips.length);
  return typedNames.every((name) => tagNameRule.safeParse(name).success) ? { chips, text: '' } : input;
}

/** Turns the part of `input.text` before its last comma into chips. */
export function commitTextBeforeComma(input: TagInput, knownNames: string[]): TagInput {
  const parts = input.text.split(SEPARATOR);
  if (parts.length === 1) return input;
  const remainder = parts.pop() ?? '';
  const { chips, text } = commitText({ chips: input.chips, text: parts.join(',') }, knownNames);
  return text === '' ? { chips, text: remainder.trimStart() } : input;
}
