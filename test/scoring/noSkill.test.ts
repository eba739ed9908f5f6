import { clamp, memoize, range } from 'es-toolkit';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { describe, expect, it } from 'vitest';

import { WEIGHTS } from '@foreword/domain/dossier';
import { compareWithMarket, scoreAll } from '@foreword/domain/reckoning';
import { aDossier, settled } from '../../dev/record/builders';

const CAREERS = 1000;

/** Each gives one event: its true chance, the market's price, and what the reader makes of it. */
const WITHOUT_SKILL = {
  'adds noise to the price': (between) => {
    const chance = between(10, 90);
    return { chance, price: chance, reading: chance + between(-3, 3), weight: WEIGHTS[between(0, 2)] };
  },
  'only rounds long shots to 0 or 100': (between) => {
    const [chance, reading] = between(0, 1) ? [between(1, 6), 0] : [between(94, 99), 100];
    return { chance, price: chance, reading };
  },
  'rounds five long shots on every event': (between) => {
    const chance = between(1, 6);
    return { chance, price: chance, reading: 0, dossiers: 5 };
  },
  'shades every long shot by one point': (between) => {
    const chance = between(5, 15);
    return { chance, price: chance, reading: chance - 1 };
  },
  'is exactly as good as the market': (between) => {
    const chance = between(20, 80);
    return { chance, price: chance + between(-15, 15), reading: chance + between(-15, 15) };
  },
  'marks a few wild guesses major and the rest minor': (between) => {
    const chance = between(30, 70);
    const [gap, weight] = between(1, 6) === 1 ? [between(0, 1) ? 20 : -20, 'major'] : [between(-1, 1), 'minor'];
    return { chance, price: chance - gap, reading: chance + gap, weight };
  },
};

const scoreFor = memoize((key) => {
  const [yesPrice, reading, weight, result] = JSON.parse(key);
  return scoreAll([settled(aDossier({ question: { yesPrice }, reading, weight }), result)], {}).scores[0];
});

function shareToldTheyLead(reader, events, careers = CAREERS) {
  const generator = xoroshiro128plus(events);
  const between = (low, high) => uniformInt(generator, low, high);
  const career = () =>
    range(events).flatMap((event) => {
      const { chance, price, reading, weight = 'standard', dossiers = 1 } = reader(between);
      const result = between(1, 100) <= chance ? 'yes' : 'no';
      return Array(dossiers).fill({ ...scoreFor(JSON.stringify([price, reading, weight, result])), event });
    });
  return range(careers).filter(() => compareWithMarket(career()).lead.finding === 'above').length / careers;
}

describe('the verdict against the market', () => {
  it.each(Object.entries(WITHOUT_SKILL))(
    'gives a lead at most one time in twenty to a reader who %s',
    (_who, reader) => {
      for (const events of [30, 80, 250]) expect(shareToldTheyLead(reader, events)).toBeLessThanOrEqual(0.05);
    },
  );

  it('does find a reader who knows better', () => {
    const expert = (between) => {
      const chance = between(5, 95);
      return { chance, price: clamp(chance + between(-35, 35), 1, 99), reading: chance };
    };
    expect(shareToldTheyLead(expert, 250, 200)).toBeGreaterThan(0.8);
  });
});
