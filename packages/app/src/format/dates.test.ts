import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { createDateFormats } from './dates';

beforeAll(() => void vi.stubEnv('TZ', 'America/Los_Angeles'));
afterAll(() => void vi.unstubAllEnvs());

const formatsOn = (uses24Hours) => createDateFormats({ now: () => Date.parse('2027-01-08T05:00:00Z'), uses24Hours });

it('leaves a calendar date on its day, and moves an instant to the reader’s', () => {
  const { day, nearDay } = formatsOn(true);
  expect([day('2027-03-17'), day('2027-03-17T00:00:00.000Z')]).toEqual(['17 Mar', '16 Mar']);
  expect(['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-09'].map(nearDay)).toEqual([
    'Yesterday',
    'Today',
    'Tomorrow',
    undefined,
  ]);
});

it('names the year only when it is another', () => {
  expect(formatsOn(true).day('2026-12-09')).toBe('9 Dec 2026');
});

it('follows the device’s clock', () => {
  expect([true, false].map((is24) => formatsOn(is24).time('2027-01-07T22:06:00.000Z'))).toEqual(['14:06', '2:06 pm']);
});
