import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { aDossier, NOW, revised, settled } from '../../../../dev/record/builders';
import { generateRecord } from '../../../../dev/record/generate';
import { buildSettledDossier } from '../../../../dev/scoring/builders';
import { markVoid, withQuestionMissing } from '../dossier';
import { DAY, HOUR, toCalendarDate, toInstant } from '../time';
import { wilsonInterval } from './calibration';
import { reckon } from './reckon';

const getReadings = (scores) => scores.map(({ reading }) => reading);

afterEach(() => vi.unstubAllEnvs());

describe('the headline figures', () => {
  it.each([
    ['minor', 0.4, 2 / 2.5],
    ['standard', 1.4 / 3, 2 / 3],
  ])('weigh a %s miss against a major hit', (weight, averageError, callsRight) => {
    const { overall } = reckon([
      buildSettledDossier(80, 'no', { weight }),
      buildSettledDossier(30, 'no', { weight: 'major' }),
    ]);
    expect(overall.averageError).toBeCloseTo(averageError, 12);
    expect(overall.callsRight).toBeCloseTo(callsRight, 12);
  });

  it('weight the Brier score', () => {
    const { overall } = reckon([
      buildSettledDossier(80, 'no', { weight: 'minor' }),
      buildSettledDossier(30, 'no', { weight: 'major' }),
    ]);
    expect(overall.brier).toBeCloseTo((0.5 * 0.64 + 2 * 0.09) / 2.5, 12);
  });

  it('count a reading of 50 in the error but not as a call', () => {
    expect(reckon([buildSettledDossier(50, 'yes')]).overall).toMatchObject({
      averageError: 0.5,
      calls: 0,
      callsRight: null,
    });
    expect(reckon([buildSettledDossier(50, 'yes'), buildSettledDossier(70, 'yes')]).overall).toMatchObject({
      averageError: 0.4,
      callsRight: 1,
    });
  });

  it('are null, never zero or NaN, with nothing under them', () => {
    const { overall, byConviction, byMonth, againstMarket, confidence } = reckon([buildSettledDossier(70, 'void')]);
    for (const figures of [overall, ...byConviction]) {
      expect(figures).toMatchObject({ averageError: null, callsRight: null, brier: null });
    }
    expect(byMonth).toEqual([]);
    expect(againstMarket.briers).toBeNull();
    expect(confidence.expectedRight).toBeNull();
  });

  it('put every scored dossier in exactly one conviction, month and bin', () => {
    const { dossiers } = generateRecord(300, 1, NOW);
    const { overall, byConviction, byMonth, calibration, leftOut } = reckon(dossiers);
    expect(overall.scores.length + Object.values(leftOut).flat().length).toBe(300);
    for (const groups of [byConviction, byMonth, calibration]) {
      expect(new Set(groups.flatMap(({ scores }) => scores)).size).toBe(overall.scores.length);
      expect(sumBy(groups, ({ scores }) => scores.length)).toBe(overall.scores.length);
    }
  });
});

describe('what is scored', () => {
  const early = aDossier({ reading: 20, conviction: 5, weight: 'major', question: { yesPrice: 40 } });
  const updated = revised(early, { reading: 90, conviction: 1, weight: 'minor', price: 80 });

  it('accounts for open, void and hindsight dossiers', () => {
    const byHand = markVoid(withQuestionMissing(aDossier(), NOW));
    const hindsight = settled(aDossier(), 'yes', { closedAt: NOW - HOUR });
    const { overall, leftOut } = reckon([aDossier(), buildSettledDossier(70, 'void'), byHand, hindsight]);
    expect(overall.scores).toEqual([]);
    expect([leftOut.open.length, leftOut.void.length, leftOut.afterClose]).toEqual([1, 2, [hindsight]]);
  });

  it('ignores a revision made after the close', () => {
    const { overall, secondThoughts } = reckon([settled(updated, 'yes', { closedAt: NOW + HOUR })]);
    expect(overall.averageError).toBe(0.8);
    expect(secondThoughts).toBeNull();
  });

  it('takes a first reading with its own conviction, weight and price', () => {
    const { overall, byConviction, againstMarket } = reckon([settled(updated, 'yes')], { readings: 'first' });
    expect(overall).toMatchObject({ averageError: 0.8, weightSum: 2 });
    expect(byConviction[4].scores).toHaveLength(1);
    expect(againstMarket.briers.market).toBe(0.36);
  });

  it('sets the gain from changing a reading beside the market’s own', () => {
    const typoMended = revised(early, { counterpoint: 'Mended.' });
    const { secondThoughts } = reckon([settled(updated, 'yes'), settled(typoMended, 'yes')]);
    expect(secondThoughts.scores).toHaveLength(1);
    expect(secondThoughts).toMatchObject({
      first: { reader: 0.64, market: 0.36 },
      final: { reader: 0.01, market: 0.04 },
    });
  });

  it('narrows by period, tag and category together', () => {
    const tagIds = [crypto.randomUUID()];
    const question = { category: 'Sport' };
    const dossiers = [
      buildSettledDossier(61, 'yes', { tagIds, question }),
      buildSettledDossier(62, 'yes', { tagIds, question, settledAt: NOW - 1 }),
      buildSettledDossier(63, 'yes', { tagIds }),
      buildSettledDossier(64, 'yes', { question }),
    ];
    const scope = { settledSince: toInstant(NOW), tagId: tagIds[0], category: 'Sport' };
    expect(getReadings(reckon(dossiers, scope).overall.scores)).toEqual([61]);
  });
});

describe('months', () => {
  it('keep the empty ones between, across a new year', () => {
    const { byMonth } = reckon([
      buildSettledDossier(70, 'yes'),
      buildSettledDossier(40, 'yes', { settledAt: NOW - 60 * DAY }),
    ]);
    expect(byMonth.map(({ month, averageError }) => [month, averageError])).toEqual([
      ['2026-11', 0.6],
      ['2026-12', null],
      ['2027-01', 0.3],
    ]);
  });

  it('follow the settlement, not the day that the app found out', () => {
    const dossier = settled(aDossier(), 'yes', { checkedAt: NOW + 90 * DAY });
    expect(reckon([dossier]).byMonth[0].month).toBe('2027-01');
  });

  it('follow the settlement, not the end of trading', () => {
    const dossier = settled(aDossier(), 'yes', { closedAt: NOW + DAY, at: NOW + 31 * DAY });
    expect(reckon([dossier]).byMonth[0].month).toBe('2027-02');
  });

  it.each(['Pacific/Kiritimati', 'Etc/GMT+12', 'Europe/London', 'America/Asuncion'])('are local in %s', (zone) => {
    vi.stubEnv('TZ', zone);
    const times = range(Date.UTC(2023, 0, 27), Date.UTC(2024, 2, 3), 7 * HOUR);
    const { byMonth } = reckon(times.map((settledAt) => buildSettledDossier(70, 'yes', { settledAt })));
    expect(byMonth.flatMap(({ month, scores }) => scores.map(() => month))).toEqual(
      times.map((at) => toCalendarDate(at).slice(0, 7)),
    );
  });
});

describe('against the market', () => {
  it('compares only readings that had a fresh price, and scores both sides on those', () => {
    const stale = buildSettledDossier(99, 'no', { question: { fetchedAt: toInstant(NOW - DAY - 2 * HOUR) } });
    const { againstMarket } = reckon([
      buildSettledDossier(70, 'yes', { price: 60, weight: 'major' }),
      buildSettledDossier(70, 'no', { price: 60, weight: 'minor' }),
      buildSettledDossier(99, 'no', { price: null }),
      stale,
    ]);
    expect(againstMarket.briers).toEqual({ reader: 0.17, market: 0.2, always50: 0.25 });
    expect(againstMarket.unpriced).toHaveLength(2);
    expect(againstMarket.closer).toMatchObject({ reader: [{ result: 'yes' }], market: [{ result: 'no' }], level: [] });
  });
});

describe('calibration', () => {
  const getBins = (readings) => reckon(readings.map((reading) => buildSettledDossier(reading, 'yes'))).calibration;

  it('has five bins below a hundred scored dossiers, then ten, with 100 in the last', () => {
    expect(getBins(range(2, 101)).map(({ from, to, scores }) => [from, to, scores.length])).toEqual([
      [0, 19, 18],
      [20, 39, 20],
      [40, 59, 20],
      [60, 79, 20],
      [80, 100, 21],
    ]);
    expect(getBins(range(1, 101)).map(({ scores }) => scores.length)).toEqual([9, 10, 10, 10, 10, 10, 10, 10, 10, 11]);
  });

  it('counts every dossier once, whatever its weight', () => {
    const { calibration } = reckon([
      buildSettledDossier(60, 'yes', { weight: 'major' }),
      buildSettledDossier(70, 'no', { weight: 'minor' }),
    ]);
    expect(calibration[3].point).toMatchObject({ meanReading: 65, observedRate: 0.5 });
  });

  it('ends a Wilson interval where the observed share is 1.96 standard errors away', () => {
    const property = fc.property(fc.nat(500), fc.integer({ min: 1, max: 500 }), (no, yes) => {
      const count = yes + no;
      const { low, high } = wilsonInterval(yes, count);
      expect((yes / count - low) / Math.sqrt((low * (1 - low)) / count)).toBeCloseTo(1.959964, 5);
      expect(high).toBeCloseTo(1 - wilsonInterval(no, count).low, 12);
      expect(high).toBeLessThanOrEqual(1);
    });
    fc.assert(property, { seed: 1 });
  });

  it.each([
    [95, 'above'],
    [75, 'tooEarly'],
    [55, 'below'],
  ])('judges calls made %i sure, of which three in four came right', (sure, finding) => {
    const dossiers = range(60).map((index) => {
      const [reading, hit, miss] = index < 20 ? [sure, 'yes', 'no'] : [100 - sure, 'no', 'yes'];
      return buildSettledDossier(reading, index % 4 ? hit : miss);
    });
    expect(reckon(dossiers).confidence).toMatchObject({ expectedRight: sure / 100, excess: { finding } });
  });
});

describe('standouts', () => {
  it('ranks right calls by their margin over the market, not by how safe they were', () => {
    const dossiers = [
      buildSettledDossier(99, 'yes', { price: 99 }),
      buildSettledDossier(45, 'yes', { price: 2 }),
      buildSettledDossier(80, 'yes', { price: 70 }),
      buildSettledDossier(90, 'yes', { price: 80 }),
      buildSettledDossier(30, 'no', { price: 65 }),
    ];
    expect(getReadings(reckon(dossiers).bestCalls)).toEqual([30, 90, 80]);
  });

  it('does not list a reading of 50 as a miss', () => {
    expect(reckon([buildSettledDossier(50, 'no')]).worstMisses).toEqual([]);
  });

  it('ranks wrong calls by error and then weight, each with the counterpoint that counted', () => {
    const hindsight = revised(aDossier({ reading: 5, counterpoint: 'Before.' }), { counterpoint: 'After.' });
    const { worstMisses } = reckon([
      buildSettledDossier(50, 'no'),
      buildSettledDossier(80, 'no'),
      buildSettledDossier(20, 'yes', { weight: 'major' }),
      buildSettledDossier(60, 'no'),
      settled(hindsight, 'yes', { closedAt: NOW + HOUR }),
    ]);
    expect(getReadings(worstMisses)).toEqual([5, 20, 80]);
    expect(worstMisses[0].revision.counterpoint).toBe('Before.');
  });
});
