import { describe, expect, it } from 'vitest';

import { DAY } from '@foreword/domain/time';
import { aDossier, NOW, revised, settled } from '../../../../../dev/record/builders';
import { matching, ordered, stageOf } from './selection';

describe('search', () => {
  const tags = [{ id: 'tag', name: 'Transport' }];
  const plain = aDossier();
  const full = revised(
    aDossier({
      thesis: 'The Café owners don’t doubt it (50%+).',
      counterpoint: 'A first thought about Storms.',
      citations: [{ title: 'Harbour minutes', url: 'https://council.example/', note: 'Paragraph nine' }],
      clippings: [{ caption: 'The slipway' }],
      tagIds: ['tag'],
    }),
    { counterpoint: 'שביתה 🚢' },
  );
  const find = (search, tagId) => matching([plain, full], tags, { search, tagId });

  it.each([
    'cafe',
    "DON'T",
    '(50%+)',
    'storms',
    'שביתה',
    '🚢',
    'harb',
    'council',
    'nine',
    'slipway',
    'transp',
    ' nine  café ',
  ])('finds %j wherever the reader wrote it', (search) => expect(find(search)).toEqual([full]));

  it('needs every word, and the tag', () => {
    expect(find('ferry')).toEqual([plain, full]);
    expect(find('ferry', 'tag')).toEqual([full]);
    expect(find('ferry zeppelin')).toEqual([]);
    expect(find('  ')).toEqual([plain, full]);
  });
});

it('puts void dossiers with the settled ones', () => {
  expect([aDossier(), settled(aDossier(), 'no'), settled(aDossier(), 'void')].map(stageOf)).toEqual([
    'open',
    'settled',
    'settled',
  ]);
});

it('sorts by the nearest horizon or the latest save', () => {
  const [soon, late] = [aDossier({ horizon: '2027-02-01' }), aDossier({ horizon: '2027-09-01', at: NOW + DAY })];
  expect(ordered([late, soon], 'horizon', 'open')).toEqual([soon, late]);
  expect(ordered([soon, late], 'horizon', 'settled')).toEqual([late, soon]);
  expect(ordered([soon, late], 'updated', 'open')).toEqual([late, soon]);
});
