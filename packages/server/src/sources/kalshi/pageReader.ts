import type { Instant } from '@foreword/domain/time';
import type { Context } from '../context';
import type { Answer } from '../http/client';
import type { Lane } from '../http/limiter';
import type { Harvest, Heading } from '../listings';
import type { Listing } from '../source';
import type { Calls } from './calls';
import type { Market } from './market';
import type { SeriesDirectory } from './series';

import { chunk, compact, uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { marketId } from '@foreword/domain/market';
import { harvestEvents, mergeListings } from '../listings';
import { keyOf } from '../lookup';
import { keyField, optionalRowsField, textField } from '../normalise/fields';
import { plainLine } from '../normalise/text';
import { mapInSlices } from '../slices';
import { recordKind } from '../tally';
import { toCategory } from './categories';
import { MARKET, toOutcome } from './market';
import { eventTitle } from './titles';

const MAX_HEADINGS = 30_000;
const EVENTS_PER_REQUEST = 200;

const eventSchema = z.object({
  event_ticker: keyField('kalshi'),
  series_ticker: keyField('kalshi'),
  title: textField,
  sub_title: textField,
  category: textField,
  mutually_exclusive: z.boolean().nullish(),
  markets: optionalRowsField,
});
const EVENT = recordKind('event', eventSchema);

async function toListing(heading: Heading, markets: Market[], fetchedAt: Instant): Promise<Listing> {
  const title = heading.title || plainLine(markets[0]?.title ?? '') || heading.seriesTitle || keyOf(heading.id);
  const outcomes = await mapInSlices(markets, (market) => toOutcome(market, title, fetchedAt));
  return { ...heading, title, seriesTitle: heading.seriesTitle || title, outcomes };
}

export type PageReader = ReturnType<typeof createPageReader>;

/** Turns pages into listings. A market names only its event, and an event only its series, so both are remembered. */
export function createPageReader({ calls, client, tally }: Context<Calls>, directory: SeriesDirectory) {
  const headings = new LRUCache<string, Heading>({ max: MAX_HEADINGS });

  function rememberHeading(event: z.infer<typeof eventSchema>): Heading {
    const seriesId = marketId('kalshi', event.series_ticker);
    const series = directory.get(seriesId);
    const heading = {
      id: marketId('kalshi', event.event_ticker),
      title: eventTitle(event.title, event.sub_title),
      seriesId,
      seriesTitle: series?.title || plainLine(event.title),
      category: series?.category ?? toCategory(event.category),
      exclusive: event.mutually_exclusive ?? false,
    };
    headings.set(event.event_ticker, heading);
    return heading;
  }

  async function readEvents({ events, fetchedAt }: Answer<{ events: unknown[] }>, lane: Lane): Promise<Harvest> {
    if (events.length > 0) await directory.prepare(lane);
    return harvestEvents(events, async (row) => {
      const [event] = (await tally.read(EVENT, [row])).records;
      if (!event) return { listings: [], skipped: 1 };
      const { records, skipped } = await tally.read(MARKET, event.markets);
      return { listings: [await toListing(rememberHeading(event), records, fetchedAt)], skipped };
    });
  }

  async function readMarkets({ markets, fetchedAt }: Answer<{ markets: unknown[] }>, lane: Lane) {
    const { records, hidden, skipped } = await tally.read(MARKET, markets);
    const strangers = uniq(records.map((market) => market.event_ticker)).filter((ticker) => !headings.get(ticker));
    for (const tickers of chunk(strangers, EVENTS_PER_REQUEST)) {
      await readEvents(await client.get(calls.events({ tickers: tickers.join() }), { lane }), lane);
    }

    const listings = compact(
      await mapInSlices(records, (market) => {
        const heading = headings.get(market.event_ticker);
        if (!heading) tally.skip('market: no readable event');
        return heading && toListing(heading, [market], fetchedAt);
      }),
    );
    return {
      listings: mergeListings(listings),
      hidden: hidden.map(({ ticker }) => ticker),
      skipped: skipped + records.length - listings.length,
    };
  }

  return {
    readEvents,
    readMarkets,
    forget: () => {
      directory.forget();
      headings.clear();
    },
  };
}
