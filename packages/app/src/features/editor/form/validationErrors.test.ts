import { zodResolver } from '@hookform/resolvers/zod';
import { expect, it } from 'vitest';

import { entryRules } from '@foreword/domain/dossier';
import { anEntry, NOW } from '../../../../../../dev/record/builders';
import { findFirstInvalidField } from './validationErrors';

const buildCitation = (fields) => ({ id: crypto.randomUUID(), title: 'Minutes', url: null, note: '', ...fields });
const LONG_TAG = 'x'.repeat(31);

it.each([
  ['reading', { reading: '101', thesis: '' }],
  ['horizon', { horizon: '2020-01-01', thesis: '' }],
  ['thesis', { thesis: '', counterpoint: '' }],
  ['citations.1.url', { citations: [{}, { url: 'javascript:1' }, { title: '' }].map(buildCitation), tags: [LONG_TAG] }],
  ['tags', { tags: ['rates', LONG_TAG] }],
  [undefined, {}],
])('finds %s as the first invalid field', async (expected, changes) => {
  const entry = anEntry(changes);
  const { errors } = await zodResolver(entryRules(NOW))(entry, undefined, { fields: {} });

  expect(findFirstInvalidField(entry, errors)).toBe(expected);
});
