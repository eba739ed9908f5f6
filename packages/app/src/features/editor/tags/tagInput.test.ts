import { describe, expect, it } from 'vitest';

import { commitText, commitTextBeforeComma, listTagNames } from './tagInput';

const LONG_NAME = 'x'.repeat(31);

describe('listTagNames', () => {
  it.each([' CAFE\u0301  RATES ', 'café rates', ' , ,'])('adds no second tag for %j', (text) => {
    expect(listTagNames({ chips: ['Café rates'], text }, [])).toEqual(['Café rates']);
  });

  it('uses the spelling of a known tag', () => {
    expect(listTagNames({ chips: [], text: 'fed' }, ['Fed'])).toEqual(['Fed']);
  });
});

describe('commitText', () => {
  it('turns the text into a chip', () => {
    expect(commitText({ chips: ['a'], text: ' b ' }, [])).toEqual({ chips: ['a', 'b'], text: '' });
  });

  it('leaves a name that is too long in the input', () => {
    expect(commitText({ chips: [], text: LONG_NAME }, [])).toEqual({ chips: [], text: LONG_NAME });
  });

  it('is not blocked by an invalid chip that a draft restored', () => {
    expect(commitText({ chips: [LONG_NAME], text: 'b' }, [])).toEqual({ chips: [LONG_NAME, 'b'], text: '' });
  });
});

describe('commitTextBeforeComma', () => {
  it.each([
    ['two words ', { chips: [], text: 'two words ' }],
    ['rates,', { chips: ['rates'], text: '' }],
    ['rates, macro, la', { chips: ['rates', 'macro'], text: 'la' }],
    ['金利、物価', { chips: ['金利'], text: '物価' }],
    [`${LONG_NAME}, b`, { chips: [], text: `${LONG_NAME}, b` }],
  ])('splits %j', (text, expected) => {
    expect(commitTextBeforeComma({ chips: [], text }, [])).toEqual(expected);
  });
});
