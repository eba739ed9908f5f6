import { describe, expect, it } from 'vitest';

import { aDossier, settled } from '../../../../dev/record/builders';
import { weighEvidence } from './evidence';
import { reckon } from './reckon';

const weigh = (differences, weights = []) =>
  weighEvidence(
    differences.map((difference, event) => ({ event, difference, weight: weights[event] ?? 1 })),
    ({ difference }) => difference,
  );
const times = (count, difference) => Array(count).fill(difference);

describe('the interval', () => {
  it('is Student’s when weights are equal', () => {
    // Mean 3, standard error √(2.5 / 5), and t = 2.776445 on four degrees of freedom.
    expect(weigh([1, 2, 3, 4, 5]).interval).toEqual({
      low: expect.closeTo(1.036757, 5),
      high: expect.closeTo(4.963243, 5),
    });
  });

  it('stands on the effective sample size when they are not', () => {
    // Weights 4, 1, 1 are worth two observations: variance 3, and t = 12.706205 on one degree of freedom.
    expect(weigh([0, 3, -3], [4, 1, 1]).interval.high).toBeCloseTo(12.706205 * Math.sqrt(3), 4);
  });

  it('widens when the heaviest events are also the most extreme', () => {
    // These weights are worth four observations, so t = 3.182446. The variance is 8 by squared weight, 6 by weight.
    const { interval } = weigh([3, -3, 0, 0, 0, 0], [4, 4, 1, 1, 1, 1]);
    expect(interval.high).toBeCloseTo(3.182446 * Math.sqrt(8 / 3), 4);
  });

  it('is null when one event has nearly all of the weight', () => {
    expect(weigh([5, 5], [800, 1]).interval).toBeNull();
  });

  it('needs two events', () => {
    const { lead } = reckon([settled(aDossier(), 'yes'), settled(aDossier(), 'no')]).againstMarket;
    expect(lead).toMatchObject({ events: 1, interval: null, finding: 'tooEarly' });
  });
});

describe('dossiers on one event', () => {
  const weighScores = (scores) => weighEvidence(scores, ({ difference }) => difference);

  it('count once towards the 30 events', () => {
    expect(weighScores(times(30, { event: 0, weight: 1, difference: 9 })).conditions.enoughEvents).toBe(false);
  });

  it('are one observation, with their summed weight and mean difference', () => {
    const evidence = weighScores([
      { event: 0, weight: 1, difference: 2 },
      { event: 0, weight: 1, difference: 6 },
      { event: 1, weight: 2, difference: 1 },
    ]);
    expect(evidence).toEqual(weigh([4, 1], [2, 2]));
  });
});

describe('a finding', () => {
  it.each([
    ['comes with 30 events, five each way and an interval above zero', [...times(25, 9), ...times(5, -1)], 'above'],
    ['can go against the reader', [...times(25, -9), ...times(5, 1)], 'below'],
    ['waits for the 30th event', [...times(24, 9), ...times(5, -1)], 'tooEarly'],
    ['waits for a fifth event against', [...times(96, 9), ...times(4, -1), 0], 'tooEarly'],
    ['waits for a fifth event in favour', [...times(96, -9), ...times(4, 1), 0], 'tooEarly'],
    ['waits while the interval holds zero', [...times(55, 9), ...times(45, -9)], 'tooEarly'],
  ])('%s', (_title, differences, finding) => {
    expect(weigh(differences).finding).toBe(finding);
  });
});
