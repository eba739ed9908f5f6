import { expect, test } from 'vitest';

import { priceField, timeField } from './fields';

test.each([
  ['2030-01-02T03:04:05Z', '2030-01-02T03:04:05.000Z'],
  ['2030-01-02T03:04:05.55614Z', '2030-01-02T03:04:05.556Z'],
  ['2030-01-02 03:04:05+00', '2030-01-02T03:04:05.000Z'],
  ['2030-01-02 03:04:05.5-05', '2030-01-02T08:04:05.500Z'],
  ['2030-01-02T03:04:05+05:30', '2030-01-01T21:34:05.000Z'],
  ['2030-01-02', '2030-01-02T00:00:00.000Z'],
  ['0001-01-01T00:00:00Z', null],
  ['', null],
  [undefined, null],
])('the time %j reads as %j', (text, instant) => {
  expect(timeField.parse(text)).toBe(instant);
});

test.each(['Week 3', '2030-13-01T00:00:00Z', '2030-01-02T03:04:05', 1893553445])('%j is no time', (text) => {
  expect(timeField.safeParse(text).success).toBe(false);
});

test.each([42, '42', '1.01', -0.1, '', 'NaN', '1e999999999', null])('%j is no price', (price) => {
  expect(priceField.safeParse(price).success).toBe(false);
});
