import { afterEach, expect, it, vi } from 'vitest';

import { toScope } from './filters';

afterEach(() => vi.unstubAllEnvs());

it('sets no start for all time', () => {
  expect(toScope({ readings: 'first', category: 'Sport' }, '2027-01-09')).toEqual({
    readings: 'first',
    category: 'Sport',
  });
});

it('starts a period at local midnight, whole months before today', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(toScope({ readings: 'final', periodMonths: 3 }, '2027-01-09').settledSince).toBe('2026-10-09T04:00:00.000Z');
});

it('starts a period on the last day of a shorter month', () => {
  vi.stubEnv('TZ', 'UTC');
  expect(toScope({ readings: 'final', periodMonths: 3 }, '2027-05-31').settledSince).toBe('2027-02-28T00:00:00.000Z');
});
