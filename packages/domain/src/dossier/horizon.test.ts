import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { aDossier, anEntry, aQuestion } from '../../../../dev/record/builders';
import { startOfCalendarDate, toCalendarDate } from '../time';
import { blankEntry } from './entry';
import { flagsOf } from './flags';
import { entryRules } from './validation';

describe.each([
  ['Pacific/Auckland', '+13:00'],
  ['America/Los_Angeles', '-08:00'],
  ['UTC', 'Z'],
])('the horizon in %s', (zone, offset) => {
  beforeAll(() => void vi.stubEnv('TZ', zone));
  afterAll(() => void vi.unstubAllEnvs());

  const local = (time) => Date.parse(`${time}${offset}`);
  const firstMinute = local('2027-01-07T00:00');
  const lastMinute = local('2027-01-07T23:59');
  const accepts = (horizon, now, savedHorizon) =>
    entryRules(now, { horizon: savedHorizon }).safeParse(anEntry({ horizon })).success;
  const startsAt = (closeTime) => blankEntry(aQuestion({ closeTime }), lastMinute).horizon;

  it.each([firstMinute, lastMinute])('may be today but not yesterday, at either end of the day', (now) => {
    expect(accepts('2027-01-07', now)).toBe(true);
    expect(accepts('2027-01-06', now)).toBe(false);
  });

  it('may stay in the past, but not move within it', () => {
    expect(accepts('2026-11-01', firstMinute, '2026-11-01')).toBe(true);
    expect(accepts('2026-11-02', firstMinute, '2026-11-01')).toBe(false);
  });

  it('starts on the day that the question closes for the reader', () => {
    expect(startsAt(new Date(local('2027-02-01T00:10')).toISOString())).toBe('2027-02-01');
    expect(startsAt(new Date(local('2027-02-01T23:50')).toISOString())).toBe('2027-02-01');
    expect(startsAt(new Date(local('2029-01-07T23:59')).toISOString())).toBe('2029-01-07');
  });

  it.each([null, '2026-12-01T00:00:00.000Z', '2029-01-10T00:00:00.000Z'])(
    'starts 30 days ahead for a close of %s',
    (close) => {
      expect(startsAt(close)).toBe('2027-02-06');
    },
  );

  it('is past only once its whole day is', () => {
    const flagsAt = (now) => flagsOf(aDossier({ horizon: '2027-01-07' }), 62, toCalendarDate(now));
    expect(flagsAt(lastMinute)).toEqual([]);
    expect(flagsAt(local('2027-01-08T00:00'))).toEqual(['pastHorizon']);
  });

  it('begins at the reader’s midnight', () => {
    expect(startOfCalendarDate('2027-01-07').getTime()).toBe(firstMinute);
  });
});
