import { expect, it } from 'vitest';

import { callOf } from './verdict';

it.each([
  [49, 'no'],
  [50, null],
  [51, 'yes'],
])('a reading of %i calls %s', (reading, expectedCall) => {
  expect(callOf(reading)).toBe(expectedCall);
});
