import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { SECOND, toInstant } from '@foreword/domain/time';
import { aListing, anOutcome, aSettledOutcome, NOW } from '../../../../test/server/listings';
import { unpackEvent } from './catalogue';
import { Store } from './store';

const newStore = () => new Store({ now: () => NOW });

describe('the store', () => {
  it('agrees with a plain map, however questions arrive, change event and leave', () => {
    const KEYS = ['Ant', 'Bee', 'Cat', 'Dog'];
    const step = fc.oneof(
      fc.record({ event: fc.constantFrom('X', 'Y', 'Z'), keys: fc.shuffledSubarray(KEYS), yesPrice: fc.nat(100) }),
      fc.record({ removed: fc.constantFrom(...KEYS) }),
    );

    const property = fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
      const [store, expected] = [newStore(), new Map()];
      for (const { event, keys = [], yesPrice, removed } of steps) {
        if (removed) store.remove(`kalshi:${removed}`);
        else
          store.add(
            aListing(
              event,
              keys.map((key) => anOutcome(key, { yesPrice })),
            ),
          );
        expected.delete(removed);
        for (const key of keys) expected.set(key, { outcomeLabel: key, eventId: `kalshi:${event}`, yesPrice });
      }

      const { catalogue } = store;
      expect(catalogue.questionCount).toBe(expected.size);
      for (const key of KEYS) {
        const found = catalogue.events().filter(({ id }) => catalogue.words.match(key).has(catalogue.slotOf(id)));
        expect(found.map(({ id }) => id)).toEqual(expected.has(key) ? [expected.get(key).eventId] : []);
        expect(store.question(`kalshi:${key}`)).toEqual(
          expected.get(key) && expect.objectContaining(expected.get(key)),
        );
      }
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('does not let a slow page reopen a question that settled meanwhile', () => {
    const store = newStore();
    store.update(aListing('A', [aSettledOutcome('Ant', NOW)]));
    store.add(aListing('A', [anOutcome('Ant', { fetchedAt: toInstant(NOW - SECOND) })]));

    expect(store.question('kalshi:Ant').status).toBe('settled');
  });

  it('adds a new question from a slow page even if a look-up has fetched it since', () => {
    const store = newStore();
    store.update(aListing('A', [anOutcome('Ant')]));
    store.add(aListing('A', [anOutcome('Ant', { fetchedAt: toInstant(NOW - SECOND) })]));

    expect(store.question('kalshi:Ant')).toMatchObject({ status: 'open' });
  });

  it.each([
    { exclusive: true, expectedLabels: ['Ant', 'Bee'] },
    { exclusive: false, expectedLabels: ['Bee', 'Ant'] },
  ])(
    'orders top outcomes by price if exclusive, else by volume (exclusive: $exclusive)',
    ({ exclusive, expectedLabels }) => {
      const store = newStore();
      const outcomes = [
        anOutcome('Ant', { yesPrice: 99, volume24h: 10 }),
        anOutcome('Bee', { yesPrice: 1, volume24h: 5000 }),
      ];
      store.add(aListing('A', outcomes, { exclusive }));
      const { topOutcomes } = unpackEvent(store.catalogue.event('kalshi:A'));

      expect(topOutcomes.map(({ outcomeLabel }) => outcomeLabel)).toEqual(expectedLabels);
    },
  );

  it('lists series with open events first, then dormant ones, without their retired twins', () => {
    const store = newStore();
    const listed = (key, title) => ({ id: `kalshi:${key}`, title, category: 'Politics', fetchedAt: toInstant(NOW) });
    store.listedSeries.set('kalshi', [listed('DORMANT', 'Ballots'), listed('TWIN', 'Races'), listed('RACES', 'Races')]);
    store.add(aListing('A', [anOutcome('Ant', { volume24h: 0 })]));

    expect(store.edition.seriesOrder()).toEqual(['kalshi:RACES', 'kalshi:DORMANT']);
  });
});
