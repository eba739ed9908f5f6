import { expect, it } from 'vitest';

import { crossesTick, getReadingAtOffset } from './scale';

it.each([
  [-20, 0],
  [209, 70],
  [340, 100],
])('maps offset %d on a 300-point track to reading %d', (offset, expected) => {
  expect(getReadingAtOffset(offset, 300)).toBe(expected);
});

it.each([
  [49, 50, true],
  [51, 50, true],
  [48, 53, true],
  [50, 51, false],
  [50, 49, false],
  [50, 50, false],
])('a move from %d to %d crosses a tick: %s', (from, to, expected) => {
  expect(crossesTick(from, to)).toBe(expected);
});
