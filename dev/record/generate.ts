import type { Dossier, Tag } from '@foreword/domain/dossier';

import { clamp, range } from 'es-toolkit';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { CONVICTIONS, markResultSeen, WEIGHTS } from '@foreword/domain/dossier';
import { CATEGORIES } from '@foreword/domain/market';
import { DAY, toCalendarDate, toInstant } from '@foreword/domain/time';
import { aDossier, revised, settled } from './builders';

const WORDS = `ballot budget cabinet carbon census charter coalition court deficit drought election embargo exports
  festival forecast freight harvest housing index inflation inquiry launch league merger minister mortgage orbit
  output payrolls pipeline polling premiere quarter rainfall record reform reserve ruling season senate strike summit
  survey tariff treaty trial turnout vaccine verdict wages winter yield`.split(/\s+/);

/** A made-up record of any size, over three years. All but about one dossier in fifty have settled for good. */
export function generateRecord(count: number, seed: number, now: number): { dossiers: Dossier[]; tags: Tag[] } {
  const generator = xoroshiro128plus(seed);
  const between = (low: number, high: number) => uniformInt(generator, low, high);
  const oneOf = <Item>(items: readonly Item[]) => items[between(0, items.length - 1)]!;
  const words = (length: number) =>
    range(length)
      .map(() => oneOf(WORDS))
      .join(' ');
  const tags = WORDS.slice(0, 20).map((name) => ({ id: crypto.randomUUID(), name }));

  const dossiers = range(count).map((index) => {
    const chance = between(3, 97);
    const near = (spread: number) => clamp(chance + between(-spread, spread), 1, 99);
    const closedAt = now - between(15 * DAY, 1095 * DAY);
    const first = aDossier({
      question: {
        id: `kalshi:MADEUP-${index}`,
        eventId: `kalshi:MADEUP-EVENT-${between(0, count)}`,
        title: `Will the ${words(between(3, 9))} hold?`,
        category: oneOf(CATEGORIES),
        rulesText: `Resolves Yes if ${words(50)}.`,
        closeTime: toInstant(closedAt),
        yesPrice: near(10),
      },
      at: closedAt - between(2, 60) * DAY,
      reading: near(18),
      conviction: oneOf(CONVICTIONS),
      weight: oneOf(WEIGHTS),
      horizon: toCalendarDate(closedAt),
      thesis: `The ${words(between(10, 60))}.`,
      counterpoint: `But the ${words(between(5, 30))}.`,
      tagIds: [...new Set(range(between(0, 3)).map(() => oneOf(tags).id))],
    });
    const latest = between(0, 2) === 0 ? revised(first, { reading: near(10), price: near(8) }) : first;
    if (between(1, 50) === 1) return latest;
    const result = between(1, 100) <= chance ? 'yes' : 'no';
    return markResultSeen(settled(latest, between(1, 50) === 1 ? 'void' : result, { at: closedAt, checkedAt: now }));
  });
  return { dossiers, tags };
}
