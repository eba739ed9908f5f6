import { expect, it } from 'vitest';

import { skipCommonPrefix } from './excerpt';

it('keeps text that differs near its start, on one line', () => {
  expect(skipCommonPrefix('The ferry is late.\n\nAgain.', 'The ferry is early.')).toBe('The ferry is late. Again.');
});

it('starts at a whole word shortly before a later change', () => {
  const prefix = 'Sea trials finished a month early, so the first sailing is in ';
  expect(skipCommonPrefix(`${prefix}April.`, `${prefix}June.`)).toBe('…sailing is in April.');
});

it('shortens text that has no spaces, without splitting a character', () => {
  const prefix = '🚢'.repeat(50);
  expect(skipCommonPrefix(`${prefix}四月`, `${prefix}六月`)).toBe(`…${'🚢'.repeat(20)}四月`);
});
