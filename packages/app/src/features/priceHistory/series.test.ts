import { describe, expect, it } from 'vitest';

import { DAY, HOUR, MINUTE, toInstant } from '@foreword/domain/time';
import { aDossier, aQuestion, NOW, revised, settled } from '../../../../../dev/record/builders';
import { buildHistory } from '../../../../../test/charts/builders';
import { buildPriceSeries } from './series';

const getTimeDaysAgo = (dayCount) => NOW - dayCount * DAY;
const getValues = (samples) => samples.map(({ value }) => value);

const history = buildHistory([
  [getTimeDaysAgo(30), 40],
  [getTimeDaysAgo(10), 50],
  [getTimeDaysAgo(2), 60],
]);
const buildSeries = (input) => buildPriceSeries({ history, dayCount: 30, ...input });

describe('prices', () => {
  it('are sorted by time', () => {
    const reversed = { ...history, items: [...history.items].reverse() };
    expect(getValues(buildSeries({ history: reversed }).prices)).toEqual([40, 50, 60]);
  });

  it('start with the price in effect at the start of the range', () => {
    expect(buildSeries({ dayCount: 7 }).prices).toEqual([
      { time: getTimeDaysAgo(7), value: 50 },
      { time: getTimeDaysAgo(2), value: 60 },
    ]);
  });

  it("end with the question's price when that is newer than the history", () => {
    const question = aQuestion({ yesPrice: 64, fetchedAt: toInstant(NOW + MINUTE) });
    expect(buildSeries({ question }).prices.at(-1)).toEqual({ time: NOW + MINUTE, value: 64 });
  });

  it("ignore the question's price when that is older than the history", () => {
    const question = aQuestion({ yesPrice: 64, fetchedAt: toInstant(NOW - MINUTE) });
    expect(getValues(buildSeries({ question }).prices)).toEqual([40, 50, 60]);
  });

  it("end with a settled question's last price when the history omits the final trades", () => {
    const question = aQuestion({ status: 'settled', yesPrice: 64, tradingEndedAt: toInstant(getTimeDaysAgo(1)) });
    expect(buildSeries({ question }).prices.at(-1)).toEqual({ time: getTimeDaysAgo(1), value: 64 });
  });

  it('stay empty when the question has a price but no history', () => {
    const question = aQuestion({ fetchedAt: toInstant(NOW + MINUTE) });
    expect(buildSeries({ history: buildHistory([]), question }).prices).toEqual([]);
  });
});

describe('the time range', () => {
  it('shrinks to the age of a young question', () => {
    const youngHistory = buildHistory([
      [NOW - 5 * HOUR, 40],
      [NOW, 45],
    ]);
    expect(buildSeries({ history: youngHistory }).startTime).toBe(NOW - 5 * HOUR);
  });

  it('stays whole for a single price', () => {
    expect(buildSeries({ history: buildHistory([[NOW - HOUR, 40]]) }).startTime).toBe(getTimeDaysAgo(30));
  });

  it('ends where an old cached history ends, however new the question is', () => {
    expect(buildSeries({ question: aQuestion({ fetchedAt: toInstant(NOW + 9 * DAY) }) }).endTime).toBe(NOW);
  });

  it('ends when trading ended', () => {
    const question = aQuestion({ status: 'settled', tradingEndedAt: toInstant(getTimeDaysAgo(1)) });
    expect(buildSeries({ question }).endTime).toBe(getTimeDaysAgo(1));
  });

  it('takes the end of trading from the dossier when the question is not cached', () => {
    const dossier = settled(aDossier({ at: getTimeDaysAgo(5) }), 'yes', { at: getTimeDaysAgo(1) });
    expect(buildSeries({ dossier }).endTime).toBe(getTimeDaysAgo(1));
  });
});

describe('readings', () => {
  const firstDossier = aDossier({ at: getTimeDaysAgo(20), reading: 55 });

  it('skip a revision that left the reading unchanged', () => {
    const dossier = revised(revised(firstDossier, { conviction: 5 }), { at: getTimeDaysAgo(3), reading: 70 });
    expect(buildSeries({ dossier }).readings).toEqual([
      { time: getTimeDaysAgo(20), value: 55 },
      { time: getTimeDaysAgo(3), value: 70 },
    ]);
  });

  it('start with the reading in effect at the start of the range', () => {
    expect(buildSeries({ dossier: firstDossier, dayCount: 1 }).readings).toEqual([
      { time: getTimeDaysAgo(1), value: 55 },
    ]);
  });

  it('include a reading saved after the history was fetched', () => {
    expect(buildSeries({ dossier: aDossier({ at: NOW + MINUTE }) }).readings).toEqual([{ time: NOW, value: 70 }]);
  });

  it('exclude a reading saved after the close', () => {
    const lateDossier = revised(firstDossier, { at: getTimeDaysAgo(1), reading: 99 });
    const dossier = settled(lateDossier, 'yes', { closedAt: getTimeDaysAgo(2), at: NOW });
    expect(getValues(buildSeries({ dossier }).readings)).toEqual([55]);
  });
});
