import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { reckon } from '@foreword/domain/reckoning';
import { buildSettledDossier } from '../../../../../../dev/scoring/builders';
import { describeVerdict, listConditions } from './verdict';

/** Every question is priced 60 and resolves Yes, so a reading of 70 is closer and one of 50 is further. */
function computeLead(readerCloserCount, marketCloserCount, options = {}) {
  const readings = [...range(readerCloserCount).map(() => 70), ...range(marketCloserCount).map(() => 50)];
  const dossiers = readings.map((reading) => buildSettledDossier(reading, 'yes', { price: 60, ...options }));
  return reckon(dossiers).againstMarket.lead;
}

describe('describeVerdict', () => {
  it.each([
    [24, 5, /too early to tell.*takes 30 events, and you have 29/],
    [96, 4, /too early to tell.*each have been closer on 5 events/],
    [20, 12, /too early to tell.*could still be luck/],
    [25, 5, /^You are ahead/],
    [5, 25, /^You are behind/],
  ])('describes %i events closer and %i further', (readerCloserCount, marketCloserCount, expected) => {
    expect(describeVerdict(computeLead(readerCloserCount, marketCloserCount))).toMatch(expected);
  });

  it('counts the dossiers on one event once', () => {
    expect(describeVerdict(computeLead(50, 10, { question: { eventId: 'kalshi:ONE' } }))).toMatch(/you have 1\.$/);
  });

  it('says so when no reading had a price', () => {
    expect(describeVerdict(computeLead(3, 0, { price: null }))).toMatch(/nothing to compare/);
  });
});

describe('listConditions', () => {
  it('reports each condition separately', () => {
    expect(listConditions(computeLead(96, 4)).map(({ isMet }) => isMet)).toEqual([true, false, true]);
  });

  it('gives the interval in Brier units', () => {
    // Differences of +0.07 and −0.09: mean 0.0433, standard error 0.01107, t = 2.045 on 29 degrees of freedom.
    expect(listConditions(computeLead(25, 5))[2].detail).toContain('between +0.021 and +0.066');
  });

  it('omits an interval wider than any two Brier scores can differ', () => {
    expect(listConditions(computeLead(1, 1))[2].detail).toMatch(/too few separate events/);
  });
});
