import { mapValues, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { DAY, HOUR, toInstant } from '@foreword/domain/time';
import { aListing, anOutcome, NOW } from '../../../../test/server/listings';
import { Store } from './store';

function lobbyOf(...listings) {
  const store = new Store({ now: () => NOW });
  for (const listing of listings) store.add(listing);
  return mapValues(store.edition.lobby(), (section) => section.map(({ outcomeLabel }) => outcomeLabel));
}
const alone = (key, facts) => aListing(key, [anOutcome(key, facts)]);
const closingIn = (time) => ({ closeTime: toInstant(NOW + time) });

describe('the Lobby', () => {
  it('holds only open questions priced from 2 to 98', () => {
    const lively = { priceChange24h: 1, ...closingIn(DAY) };
    const priced = [null, 1, 2, 98, 99].map((yesPrice) => alone(`P${yesPrice}`, { ...lively, yesPrice }));

    expect(lobbyOf(...priced, alone('Closed', { ...lively, status: 'closed' }))).toEqual({
      closingSoon: ['P2', 'P98'],
      mostTraded: ['P2', 'P98'],
      biggestMoves: ['P2', 'P98'],
    });
  });

  it('ranks events by summed volume, each led by its favourite if exclusive and else by its most traded', () => {
    const pair = (key, volume24h) => [
      anOutcome(`${key}-favourite`, { yesPrice: 70, volume24h: volume24h - 1 }),
      anOutcome(`${key}-busiest`, { yesPrice: 30, volume24h }),
    ];
    const { mostTraded } = lobbyOf(
      alone('Single', { volume24h: 900 }),
      aListing('A', pair('A', 600), { exclusive: true }),
      aListing('B', pair('B', 500)),
    );

    expect(mostTraded).toEqual(['A-favourite', 'B-busiest', 'Single']);
  });

  it('never shows a long shot as the leader of an event that is all but decided', () => {
    const outcomes = [anOutcome('Sure', { yesPrice: 99 }), anOutcome('Outsider', { yesPrice: 2 })];

    expect(lobbyOf(aListing('A', outcomes, { exclusive: true })).mostTraded).toEqual([]);
  });

  it('shows the outcome that moved most, either way, on at least 1,000 traded', () => {
    const { biggestMoves } = lobbyOf(
      alone('Rose', { priceChange24h: 10 }),
      alone('Still'),
      aListing('A', [
        anOutcome('Thin', { priceChange24h: 40, volume24h: 999 }),
        anOutcome('Fell', { priceChange24h: -20, volume24h: 1000 }),
        anOutcome('Crept', { priceChange24h: 15 }),
      ]),
    );

    expect(biggestMoves).toEqual(['Fell', 'Rose']);
  });

  it('shows the ten busiest questions that themselves close within seven days, soonest first', () => {
    const { closingSoon } = lobbyOf(
      ...range(11).map((n) => alone(`Q${n}`, { volume24h: n, ...closingIn((n + 1) * HOUR) })),
      alone('Overdue', closingIn(-HOUR)),
      alone('Undated', { closeTime: null }),
      aListing('A', [
        anOutcome('Later', closingIn(8 * DAY)),
        anOutcome('Soon', { volume24h: 5, ...closingIn(7 * DAY) }),
      ]),
    );

    expect(closingSoon).toEqual([...range(2, 11).map((n) => `Q${n}`), 'Soon']);
  });
});
