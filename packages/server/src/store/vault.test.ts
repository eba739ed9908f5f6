import { countBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DAY, MINUTE } from '@foreword/domain/time';
import { aListing, aSettledOutcome, NOW } from '../../../../test/server/listings';
import { Vault } from './vault';

const settling = (count, seriesKey, category, volumeOf, at = NOW) =>
  range(count).map((n) => [
    aListing(`${seriesKey}-${n}`, [], { seriesId: `kalshi:${seriesKey}`, category }),
    aSettledOutcome(`${seriesKey}-${n}`, at - n * MINUTE, { totalVolume: volumeOf(n) }),
  ]);

function vaultOf(offers, clock = { now: () => NOW }) {
  const vault = new Vault(clock);
  for (const [event, outcome] of offers) vault.upsert(event, outcome);
  return vault;
}
const placesBySeries = (vault) => countBy([...vault.entries()], ({ seriesId }) => seriesId);

describe('the Vault', () => {
  it('lets no busy series crowd out a quiet one, nor a busy category or day another', () => {
    const vault = vaultOf([
      ...settling(96, 'QUARTERS', 'Crypto', (n) => 1e6 + n),
      ...settling(1, 'YEARLY', 'Crypto', () => 5),
      ...range(8).flatMap((n) => settling(10, `GAMES${n}`, 'Sport', () => 1e6 + n)),
      ...settling(1, 'YESTERDAY', 'Sport', () => 5, NOW - DAY),
    ]);

    expect(placesBySeries(vault)).toEqual({
      'kalshi:QUARTERS': 10,
      'kalshi:YEARLY': 1,
      ...Object.fromEntries(range(3, 8).map((n) => [`kalshi:GAMES${n}`, 10])),
      'kalshi:YESTERDAY': 1,
    });
  });

  it('keeps the same questions in whatever order, and however often, they arrive', () => {
    const offers = range(7).flatMap((s) => settling(13, `S${s}`, 'Sport', (n) => ((n * 7 + s) * 37) % 97));
    const kept = (order) => [...vaultOf(order).entries()].map(({ id }) => id);
    const twice = [...offers, ...offers];

    fc.assert(
      fc.property(fc.shuffledSubarray(twice, { minLength: twice.length }), (order) => {
        expect(kept(order)).toEqual(kept(offers));
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it("keeps an exclusive event's winner even when every loser traded more", () => {
    const losers = range(20).map((index) => aSettledOutcome(`LOSER${index}`, NOW, { result: 'no' }));
    const winner = aSettledOutcome('WINNER', NOW, { totalVolume: 1 });
    const event = aListing('RACE', [...losers, winner], { exclusive: true });

    const vault = vaultOf(event.outcomes.map((outcome) => [event, outcome]));

    expect(vault.has(winner.id)).toBe(true);
  });

  it('lets a day go after 90 days', () => {
    let now = NOW;
    const vault = vaultOf(
      [0, 90, 91].flatMap((age) => settling(1, `AGE${age}`, 'Sport', () => 1, NOW - age * DAY)),
      { now: () => now },
    );
    expect(vault.size).toBe(2);

    now += DAY;
    vault.dropExpiredDays();
    expect(placesBySeries(vault)).toEqual({ 'kalshi:AGE0': 1 });
    expect(vault.question('kalshi:AGE90-0')).toBeUndefined();
  });
});
