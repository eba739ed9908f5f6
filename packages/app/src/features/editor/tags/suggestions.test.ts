import { describe, expect, it } from 'vitest';

import { aDossier } from '../../../../../../dev/record/builders';
import { rankTagNames, suggestTags } from './suggestions';

it('ranks tags by the number of dossiers that carry them', () => {
  const tags = ['unused', 'once', 'twice'].map((name) => ({ id: name, name }));
  const dossiers = [aDossier({ tagIds: ['once', 'twice'] }), aDossier({ tagIds: ['twice'] })];

  expect(rankTagNames(tags, dossiers)).toEqual(['twice', 'once', 'unused']);
});

describe('suggestTags', () => {
  it('lists prefix matches first, then other matches, each in rank order', () => {
    const rankedNames = ['climate', 'Markets', 'rates', 'Oman', 'macro'];
    expect(suggestTags({ chips: [], text: 'MA' }, rankedNames)).toEqual(['Markets', 'macro', 'climate', 'Oman']);
  });

  it('omits a tag that is already a chip', () => {
    expect(suggestTags({ chips: ['MACRO'], text: '' }, ['macro', 'rates'])).toEqual(['rates']);
  });

  it('offers the six highest-ranked tags before anything is typed', () => {
    expect(suggestTags({ chips: [], text: '' }, [...'hgfedcba'])).toEqual([...'hgfedc']);
  });
});
