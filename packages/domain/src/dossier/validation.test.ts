import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { anEntry, NOW } from '../../../../dev/record/builders';
import { tagIdentity } from './tags';
import { citationRules, entryRules } from './validation';

const check = (fields) => entryRules(NOW).safeParse(anEntry(fields));
const faultsOf = ({ error }) => error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];

const aCitation = (fields) => ({ id: crypto.randomUUID(), title: 'Minutes', url: null, note: '', ...fields });
const aClipping = (fields) => ({
  id: crypto.randomUUID(),
  width: 4,
  height: 3,
  caption: '',
  createdAt: '2027-01-07T12:00:00.000Z',
  ...fields,
});

describe('a reading', () => {
  it.each([
    ['70', 70],
    [' 70 ', 70],
    ['70%', 70],
    ['70 % ', 70],
    ['070', 70],
    ['７０％', 70],
    ['٧٠', 70],
    ['۷۰', 70],
    ['0', 0],
    ['100', 100],
  ])('typed as %j is %i', (reading, expected) => {
    expect(check({ reading }).data.reading).toBe(expected);
  });

  it.each([
    ['', 'readingMissing'],
    ['  ', 'readingMissing'],
    ['0.7', 'readingNotWhole'],
    ['70.5', 'readingNotWhole'],
    ['70,5', 'readingNotWhole'],
    ['1e1', 'readingNotWhole'],
    ['seventy', 'readingNotWhole'],
    ['101', 'readingOutOfRange'],
    ['-1', 'readingOutOfRange'],
  ])('typed as %j is refused as %s, never guessed', (reading, fault) => {
    expect(faultsOf(check({ reading }))).toEqual([`reading: ${fault}`]);
  });
});

describe('prose', () => {
  it.each(['', '   ', '\n\t', '\u200B\u200F '])('refuses the counterpoint %j as blank', (counterpoint) => {
    expect(faultsOf(check({ counterpoint }))).toEqual(['counterpoint: counterpointMissing']);
  });

  it('needs ten characters of thesis, padding aside', () => {
    expect(faultsOf(check({ thesis: '  123456789  ' }))).toEqual(['thesis: thesisTooShort']);
    expect(faultsOf(check({ thesis: '🙂'.repeat(5) }))).toEqual(['thesis: thesisTooShort']);
    expect(faultsOf(check({ thesis: '\u200B'.repeat(10) }))).toEqual(['thesis: thesisTooShort']);
    expect(faultsOf(check({ thesis: '1234567890' }))).toEqual([]);
  });

  it.each(['thesis', 'counterpoint'])('takes 20,000 characters of %s and refuses one more', (field) => {
    expect(faultsOf(check({ [field]: '🙂'.repeat(20_000) }))).toEqual([]);
    expect(faultsOf(check({ [field]: 'x'.repeat(20_001) }))).toEqual([`${field}: proseTooLong`]);
  });

  it('keeps emoji, right-to-left text and markup as they were', () => {
    const text = '👩‍👩‍👧 שלום مرحبا <b>bold</b> **stars**\n\n=SUM(A1)';
    expect(check({ thesis: text, counterpoint: text }).data).toMatchObject({ thesis: text, counterpoint: text });
  });

  it('reports every faulty field at once', () => {
    expect(faultsOf(check({ reading: '', thesis: '', counterpoint: '' }))).toHaveLength(3);
  });
});

it.each([0, 6, 2.5])('refuses a conviction of %d', (conviction) => {
  expect(check({ conviction }).success).toBe(false);
});

describe('a citation', () => {
  it.each([
    ['example.org/page', 'https://example.org/page'],
    [' www.example.org ', 'https://www.example.org/'],
    ['example.org:8080/a?b=c#d', 'https://example.org:8080/a?b=c#d'],
    ['HTTP://Example.org/Page', 'http://example.org/Page'],
    ['https://example.org/a b', 'https://example.org/a%20b'],
    ['', null],
    ['  ', null],
  ])('makes the address %j into %j', (url, expected) => {
    expect(citationRules.parse(aCitation({ url })).url).toBe(expected);
  });

  it.each([
    'javascript:alert(1)',
    ' JavaScript://example.org/%0Aalert(1)',
    'java\nscript:alert(1)',
    'data:text/html,hello',
    'file:///notes.txt',
    'ftp://example.org',
    'tel:123',
    'reader@example.org',
    'not a url',
    'minutes',
    'https://',
  ])('refuses the address %j', (url) => {
    expect(faultsOf(citationRules.safeParse(aCitation({ url })))).toEqual(['url: addressNotWeb']);
  });

  it.each([
    [{ title: 'x'.repeat(120), note: 'x'.repeat(2000) }, []],
    [{ title: ' ' }, ['title: titleMissing']],
    [{ title: 'x'.repeat(121) }, ['title: titleTooLong']],
    [{ note: 'x'.repeat(2001) }, ['note: noteTooLong']],
    [{ url: `example.org/${'x'.repeat(2000)}` }, ['url: noteTooLong']],
  ])('holds its fields to their lengths (%#)', (fields, faults) => {
    expect(faultsOf(citationRules.safeParse(aCitation(fields)))).toEqual(faults);
  });
});

describe('tags', () => {
  it.each([
    ['Rates', 'rATES'],
    ['rate cuts', '  rate \u00A0 cuts '],
    ['caf\u00E9', 'CAFE\u0301'],
    ['fed', 'ＦＥＤ'],
    ['Straße', 'STRASSE'],
  ])('takes %j and %j for one tag, spelt the first way', (first, second) => {
    expect(check({ tags: [first, second] }).data.tags).toEqual([first]);
  });

  it('keeps an accent apart from no accent', () => {
    expect(tagIdentity('résumé')).not.toBe(tagIdentity('resume'));
  });

  it('takes a name of 1 to 30 characters', () => {
    expect(faultsOf(check({ tags: ['x'.repeat(30), 'y'.repeat(31), ' '] }))).toEqual([
      'tags.1: tagTooLong',
      'tags.2: tagMissing',
    ]);
  });
});

it.each([
  ['citations', 20, () => aCitation(), 'tooManyCitations'],
  ['tags', 30, (index) => `tag ${index}`, 'tooManyTags'],
  ['clippings', 12, () => aClipping(), 'tooManyClippings'],
])('takes at most so many %s: %i', (field, limit, make, fault) => {
  expect(faultsOf(check({ [field]: range(limit).map(make) }))).toEqual([]);
  expect(faultsOf(check({ [field]: range(limit + 1).map(make) }))).toEqual([`${field}: ${fault}`]);
});

it('holds a caption to 2,000 characters', () => {
  expect(faultsOf(check({ clippings: [aClipping({ caption: 'x'.repeat(2001) })] }))).toEqual([
    'clippings.0.caption: noteTooLong',
  ]);
});
