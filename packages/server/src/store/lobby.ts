import type { Lobby, Question } from '@foreword/domain/market';
import type { Outcome } from '../sources/source';
import type { StoredEvent } from './catalogue';

import { maxBy } from 'es-toolkit';

import { DAY, toInstant } from '@foreword/domain/time';
import { busiestFirst, compareText, isOpen, toQuestion } from './events';
import { unpack } from './packed';

const SOON = 7 * DAY;
const MIN_VOLUME_FOR_A_MOVE = 1000;

const worthOpening = ({ status, yesPrice }: Outcome) =>
  status === 'open' && yesPrice !== null && yesPrice >= 2 && yesPrice <= 98;

const mostTradedOf = (outcomes: Outcome[]) => maxBy(outcomes.filter(worthOpening), ({ volume24h }) => volume24h);

/** Where outcomes exclude each other only the favourite leads, so an event that is all but decided has no leader. */
const leader = (ranked: Outcome[], { exclusive }: StoredEvent) => mostTradedOf(exclusive ? ranked.slice(0, 1) : ranked);

export const biggestMove = (outcomes: Outcome[]) =>
  maxBy(
    outcomes.filter((outcome) => worthOpening(outcome) && outcome.volume24h >= MIN_VOLUME_FOR_A_MOVE),
    ({ priceChange24h }) => Math.abs(priceChange24h),
  );

/** One question from each of the first events that offer one. */
function firstOf(events: StoredEvent[], size: number, choose: typeof leader): Question[] {
  const chosen: Question[] = [];
  for (const event of events) {
    const outcome = choose(unpack(event.packed), event);
    if (outcome && chosen.push(toQuestion(event, outcome)) === size) break;
  }
  return chosen;
}

function closingSoon(busiest: StoredEvent[], size: number, now: number): Question[] {
  const [from, until] = [toInstant(now), toInstant(now + SOON)];
  const closesSoon = ({ closeTime }: Outcome) => closeTime !== null && closeTime > from && closeTime <= until;

  let chosen: Question[] = [];
  for (const event of busiest) {
    // No question trades more than its event, so none further down can displace the last one chosen.
    if (event.volume24h <= (chosen[size - 1]?.volume24h ?? -1)) break;
    if (event.closeTime === null || event.closeTime > until) continue;
    const outcome = mostTradedOf(unpack(event.packed).filter(closesSoon));
    if (outcome) chosen = [...chosen, toQuestion(event, outcome)].sort(busiestFirst).slice(0, size);
  }
  return chosen.sort((a, b) => compareText(a.closeTime ?? '', b.closeTime ?? ''));
}

/** The three sections, each with up to `size` questions and no event twice, from events given busiest first. */
export function lobbySections(busiest: StoredEvent[], size: number, now: number): Omit<Lobby, 'fetchedAt'> {
  const open = busiest.filter(isOpen);
  const traded = open.filter(({ volume24h }) => volume24h > 0);
  const moved = open.filter((event) => event.biggestMove > 0).sort((a, b) => b.biggestMove - a.biggestMove);
  return {
    closingSoon: closingSoon(open, size, now),
    mostTraded: firstOf(traded, size, leader),
    biggestMoves: firstOf(moved, size, biggestMove),
  };
}
