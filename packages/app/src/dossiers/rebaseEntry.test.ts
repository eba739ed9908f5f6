import { expect, it } from 'vitest';

import { anEntry } from '../../../../dev/record/builders';
import { rebaseEntry } from './rebaseEntry';

const citation = { id: crypto.randomUUID(), title: 'Minutes', url: null, note: '' };
const editedCitation = { ...citation, note: 'Page 4.' };

it.each([
  ['takes the new base’s value where the draft has no change', 'reading', ['70', '70', '20'], '20'],
  ['keeps a value that the draft changed', 'reading', ['70', '90', '20'], '90'],
  ['keeps a thesis that only the draft changed', 'thesis', ['Old.', 'Draft.', 'Old.'], 'Draft.'],
  ['joins theses that both changed', 'thesis', ['Old.', 'Draft.', 'New.'], 'New.\n\nDraft.'],
  ['does not repeat a thesis that the draft contains', 'thesis', ['Old.', 'New. More.', 'New.'], 'New. More.'],
  ['adds the draft’s new items', 'tags', [[], ['Ports'], ['Ferries']], ['Ferries', 'Ports']],
  ['omits an item that the draft removed', 'tags', [['Ports'], [], ['Ports', 'Ferries']], ['Ferries']],
  ['omits an item that the new base removed', 'tags', [['Ports'], ['Ports'], []], []],
  ['keeps an edited item once', 'citations', [[citation], [editedCitation], [citation]], [editedCitation]],
])('%s', (_description, field, values, expected) => {
  const [oldBase, draft, newBase] = values.map((value) => anEntry({ [field]: value }));
  expect(rebaseEntry({ oldBase, draft, newBase })[field]).toEqual(expected);
});
