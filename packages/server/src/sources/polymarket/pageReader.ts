import type { Category } from '@foreword/domain/market';
import type { Context } from '../context';
import type { Answer } from '../http/client';
import type { Lane } from '../http/limiter';
import type { Harvest } from '../listings';
import type { Calls } from './calls';

import { LRUCache } from 'lru-cache';

import { harvestEvents, mergeListings } from '../listings';
import { mapInSlices } from '../slices';
import { toCategory } from './categories';
import { EVENT, toHeading } from './event';
import { MARKET, MARKET_WITH_EVENT, tokensOf, toOutcome } from './market';
import { settle } from './settlement';

const MAX_CATEGORIES = 30_000;
const MAX_TOKENS = 10_000;

export type Tokens = NonNullable<ReturnType<typeof tokensOf>>;
export type PageReader = ReturnType<typeof createPageReader>;

/** Turns pages into listings. An event that comes inside a market has no tags, so its category is remembered. */
export function createPageReader(context: Context<Calls>) {
  const { tally } = context;
  const categories = new LRUCache<string, Category>({ max: MAX_CATEGORIES });
  // Kept only for markets that were asked for: most that a crawl passes are never opened.
  const tokens = new LRUCache<string, Tokens>({ max: MAX_TOKENS });

  function readEvents({ events, fetchedAt }: Answer<{ events: unknown[] }>, lane: Lane): Promise<Harvest> {
    return harvestEvents(events, async (row) => {
      const { records, skipped } = await tally.read(EVENT, [row]);
      const [event] = records;
      if (!event) return { listings: [], skipped };

      const category = toCategory(event.tags);
      categories.set(event.id, category);
      const { records: markets, hidden } = await tally.read(MARKET, event.markets);
      const settled = await settle(context, markets, lane);
      const outcomes = await mapInSlices(settled, ({ market, settlement }) =>
        toOutcome(market, event, settlement, fetchedAt),
      );
      return {
        listings: [{ ...toHeading(event, category), outcomes }],
        skipped: event.markets.length - hidden.length - outcomes.length,
      };
    });
  }

  async function readMarkets({ markets, fetchedAt }: Answer<{ markets: unknown[] }>, lane: Lane) {
    const { records, hidden } = await tally.read(MARKET_WITH_EVENT, markets);
    for (const market of records) tokens.set(market.id, tokensOf(market));

    const listings = await mapInSlices(await settle(context, records, lane), ({ market, settlement }) => {
      const [event] = market.events;
      const category = categories.get(event.id) ?? toCategory(market.tags);
      return { ...toHeading(event, category), outcomes: [toOutcome(market, event, settlement, fetchedAt)] };
    });
    return {
      listings: mergeListings(listings),
      hidden: hidden.map(({ id }) => id),
      skipped: markets.length - hidden.length - listings.length,
      oldestClose: records.findLast(({ closedTime }) => closedTime)?.closedTime,
    };
  }

  return {
    readEvents,
    readMarkets,
    knownTokens: (key: string) => tokens.get(key),
    forget: () => {
      categories.clear();
      tokens.clear();
    },
  };
}
