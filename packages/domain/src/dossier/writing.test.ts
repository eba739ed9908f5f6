import { describe, expect, it } from 'vitest';

import { aDossier, aQuestion, NOW, revised, settled } from '../../../../dev/record/builders';
import { DAY, HOUR, toInstant } from '../time';
import { comparablePrice, latestRevision } from './revisions';
import { withQuestion } from './settlement';
import { amendDossier, ForecastLocked } from './writing';

const FORECAST_CHANGES = [{ reading: 71 }, { conviction: 5 }, { weight: 'major' }, { counterpoint: 'A strike.' }];

describe('a save', () => {
  it.each(FORECAST_CHANGES)('adds a dated revision for %j and keeps the earlier one', (change) => {
    const first = aDossier();
    expect(revised(first, { ...change, at: NOW + HOUR }).revisions).toEqual([
      first.revisions[0],
      expect.objectContaining({ ...change, savedAt: toInstant(NOW + HOUR) }),
    ]);
  });

  it('adds no revision for notes', () => {
    const dossier = revised(aDossier(), { thesis: 'A better argument.', horizon: '2027-06-01', at: NOW + HOUR });
    expect(dossier.revisions).toHaveLength(1);
    expect(dossier).toMatchObject({
      thesis: 'A better argument.',
      horizon: '2027-06-01',
      createdAt: toInstant(NOW),
      updatedAt: toInstant(NOW + HOUR),
    });
  });

  it('cannot be backdated by setting the clock back', () => {
    const onFreshRecord = aDossier({ at: NOW - 9 * DAY, question: { fetchedAt: toInstant(NOW) } });
    expect(onFreshRecord.revisions[0].savedAt).toBe(toInstant(NOW));
    expect(latestRevision(revised(aDossier(), { reading: 99, at: NOW - DAY })).savedAt).toBe(toInstant(NOW));
    expect(latestRevision(amendedOn({ status: 'closed', yesPrice: 99, fetchedAt: toInstant(NOW + DAY) })).savedAt).toBe(
      toInstant(NOW + DAY),
    );
  });
});

it('never dates a save before the previous one when the clock is set back by minutes', () => {
  const dossier = revised(aDossier(), { reading: 80, at: NOW + HOUR });
  expect(revised(dossier, { reading: 99, at: NOW }).updatedAt).toBe(dossier.updatedAt);
});

describe('a save after one that was dated in the future', () => {
  const futureDatedDossier = revised(aDossier(), { thesis: 'Saved with a wrong clock.', at: NOW + 365 * DAY });

  it('takes the clock’s time if a fresh record confirms it', () => {
    expect(latestRevision(revised(futureDatedDossier, { reading: 80, at: NOW + DAY }))).toMatchObject({
      savedAt: toInstant(NOW + DAY),
      market: { ageMs: 0 },
    });
  });

  it.each([
    ['no record', undefined],
    ['an old record', { status: 'open', yesPrice: 62, fetchedAt: toInstant(NOW) }],
  ])('does not precede it if there is %s to confirm the clock', (_description, market) => {
    const content = { ...futureDatedDossier, ...latestRevision(futureDatedDossier), reading: 80 };
    const dossier = amendDossier(futureDatedDossier, { content, market, now: NOW + HOUR + 1 });
    expect(latestRevision(dossier).savedAt).toBe(futureDatedDossier.updatedAt);
  });
});

it('never dates a save before the dossier’s own record of the question, even with the cache cleared', () => {
  const fetchedAt = toInstant(NOW + 9 * DAY);
  const dossier = withQuestion(aDossier(), aQuestion({ status: 'closed', closeTime: fetchedAt, fetchedAt }), NOW);
  const content = { ...dossier, ...latestRevision(dossier), reading: 99 };
  expect(amendDossier(dossier, { content, market: undefined, now: NOW }).updatedAt).toBe(fetchedAt);
});

function amendedOn(market) {
  const dossier = aDossier();
  return amendDossier(dossier, { content: { ...dossier, ...latestRevision(dossier), reading: 99 }, market, now: NOW });
}

describe('the price that a reading is measured against', () => {
  const priceOf = (dossier) => comparablePrice(latestRevision(dossier));

  it('follows the reading, and nothing else', () => {
    expect(priceOf(revised(aDossier(), { counterpoint: 'A typo mended.', price: 90 }))).toBe(62);
    expect(priceOf(revised(aDossier(), { reading: 80, price: 90 }))).toBe(90);
  });

  it('stays absent when an unpriced reading is saved again unchanged', () => {
    const unpriced = aDossier({ question: { yesPrice: null } });
    expect(priceOf(revised(unpriced, { conviction: 5, price: 90 }))).toBeNull();
  });

  it('is compared up to an hour old; older, it is kept with its age', () => {
    const aged = (age) => aDossier({ question: { fetchedAt: toInstant(NOW - age) } });
    expect(priceOf(aged(HOUR))).toBe(62);
    expect(priceOf(aged(HOUR + 1))).toBeNull();
    expect(aged(3 * HOUR).revisions[0].market).toEqual({ price: 62, ageMs: 3 * HOUR });
  });

  it('is absent for an unpriced question or with no record, but not for a price of 0', () => {
    expect(aDossier({ question: { yesPrice: null } }).revisions[0].market).toBeNull();
    expect(priceOf(amendedOn(undefined))).toBeNull();
    expect(priceOf(aDossier({ question: { yesPrice: 0 } }))).toBe(0);
  });
});

describe('the lock', () => {
  it.each(FORECAST_CHANGES)('refuses %j once the question has settled', (change) => {
    expect(() => revised(settled(aDossier(), 'yes'), change)).toThrow(ForecastLocked);
    expect(() => revised(settled(aDossier(), 'void'), change)).toThrow(ForecastLocked);
  });

  it('holds as soon as the phone has seen the result, before the dossier has caught up', () => {
    expect(() => amendedOn({ status: 'settled', yesPrice: 100, fetchedAt: toInstant(NOW) })).toThrow(ForecastLocked);
  });

  it('leaves the notes open', () => {
    expect(revised(settled(aDossier(), 'no'), { thesis: 'I missed the dredging.' }).thesis).toBe(
      'I missed the dredging.',
    );
  });

  it('lets a closed question take a new dossier, but not a settled one', () => {
    expect(aDossier({ question: { status: 'closed' } }).revisions).toHaveLength(1);
    expect(() => aDossier({ question: { status: 'settled' } })).toThrow(ForecastLocked);
  });
});
