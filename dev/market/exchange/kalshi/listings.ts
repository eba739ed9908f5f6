import type { Floor } from '../../floor/floor';
import type { FloorEvent, Market } from '../../floor/model';
import type { Route } from '../host';
import type { Shelf } from './shelves';

import { compact, range, uniq } from 'es-toolkit';
import { z } from 'zod';

import { addMarket } from '../../floor/model';
import { cursorParameter, pageOf } from '../paging';
import { commaList, countParameter, Refusal, secondsParameter, toTimestamp } from '../wire';
import { eventBody, marketBody, seriesBody } from './bodies';
import { archiveCutoff, shelfOf } from './shelves';

/** The words that filter a list are not the statuses that its records carry. */
const FILTER_WORDS = { unopened: 'unopened', open: 'open', closed: 'closed', disputed: 'closed', settled: 'settled' };
const status = z.enum(['unopened', 'open', 'paused', 'closed', 'settled']).optional();

const eventQuery = z.object({ with_nested_markets: z.stringbool().default(false) });

const eventsQuery = eventQuery.extend({
  status,
  series_ticker: z.string().optional(),
  tickers: commaList.optional(),
  limit: countParameter.max(200).default(200),
  cursor: cursorParameter,
});

const marketsQuery = z.object({
  status,
  tickers: commaList.optional(),
  event_ticker: z.string().optional(),
  series_ticker: z.string().optional(),
  mve_filter: z.enum(['exclude', 'only']).optional(),
  min_settled_ts: secondsParameter.optional(),
  max_settled_ts: secondsParameter.optional(),
  limit: countParameter.max(1000).default(100),
  cursor: cursorParameter,
});
type MarketsQuery = z.infer<typeof marketsQuery>;

const archiveQuery = marketsQuery
  .omit({ status: true, min_settled_ts: true, max_settled_ts: true })
  .refine(
    (query) => compact([query.tickers, query.event_ticker, query.series_ticker, query.mve_filter]).length <= 1,
    'filters are mutually exclusive',
  );

/** An event is as far from settled as the furthest of its markets, so an open one can hold settled markets. */
const filterWordOf = ({ markets }: FloorEvent) =>
  ['open', 'closed', 'unopened', 'settled'].find((word) =>
    markets.some(({ stage, shelf }) => shelf !== 'removed' && FILTER_WORDS[stage] === word),
  );

/** The bundles of other markets that fill the head of an unfiltered list. */
function combinations(now: number): Market[] {
  const event: FloorEvent = {
    source: 'kalshi',
    key: 'KXMVESAMPLE',
    title: 'yes Detroit,no Denver,yes Over 44.5 points',
    category: 'Sport',
    series: null,
    exclusive: false,
    version: 'v1',
    markets: [],
  };
  return range(1000).map((nth) => addMarket(event, { key: `${event.key}-${nth}`, rule: '', pricedAt: now }));
}

export function listingRoutes(floor: Floor): Record<string, Route> {
  const { events, markets, eventsByKey, marketsByKey } = floor.venues.kalshi;
  const live = shelfOf(floor, 'listed');
  const archive = shelfOf(floor, 'archived');

  const eventsOf = (seriesKey: string) => events.filter(({ series }) => series?.key === seriesKey);
  const nestedMarkets = (event: FloorEvent) => event.markets.filter(live.holds).map(marketBody);

  function candidates({ tickers, event_ticker, series_ticker, mve_filter }: MarketsQuery): Market[] {
    if (tickers) return compact(uniq(tickers).map((ticker) => marketsByKey.get(ticker)));
    if (event_ticker) return eventsByKey.get(event_ticker)?.markets ?? [];
    if (series_ticker) return eventsOf(series_ticker).flatMap((event) => event.markets);
    if (mve_filter === 'exclude') return markets;
    return combinations(floor.clock.now()).concat(mve_filter === 'only' ? [] : markets);
  }

  function listMarkets(shelf: Shelf, query: MarketsQuery) {
    const { status, min_settled_ts: from, max_settled_ts: to } = query;
    const { items, next } = pageOf(
      candidates(query),
      query,
      (market) =>
        (!status || FILTER_WORDS[market.stage] === status) &&
        (from === undefined || (market.settledAt ?? -Infinity) >= from) &&
        (to === undefined || (market.settledAt ?? Infinity) <= to) &&
        shelf.holds(market),
    );
    return { cursor: next ?? '', markets: items.map(marketBody) };
  }

  return {
    '/series': (request) => {
      const { category } = z.object({ category: z.string().optional() }).parse(request.query);
      const all = uniq(compact(events.map(({ series }) => series))).map(seriesBody);
      return { series: all.filter((series) => !category || series.category === category) };
    },

    '/series/:key': ({ params }) => {
      const series = eventsOf(params.key)[0]?.series;
      if (!series) throw new Refusal(404, 'not found');
      return { series: seriesBody(series) };
    },

    '/events': (request) => {
      const query = eventsQuery.parse(request.query);
      const named = query.tickers && compact(uniq(query.tickers).map((ticker) => eventsByKey.get(ticker)));
      const { items, next } = pageOf(
        named ?? events,
        query,
        (event) =>
          event.markets.length > 0 &&
          (!query.series_ticker || event.series?.key === query.series_ticker) &&
          (!query.status || filterWordOf(event) === query.status),
      );
      const bodies = items.map((event) => {
        const nested = query.with_nested_markets ? nestedMarkets(event) : [];
        return { ...eventBody(event), markets: nested.length > 0 ? nested : undefined };
      });
      return { cursor: next ?? '', events: bodies, milestones: [] };
    },

    '/events/:key': ({ params, query }) => {
      const event = eventsByKey.get(params.key);
      if (!event) throw new Refusal(404, 'not found');
      return eventQuery.parse(query).with_nested_markets
        ? { event: { ...eventBody(event), markets: nestedMarkets(event) }, markets: [] }
        : { event: eventBody(event), markets: nestedMarkets(event) };
    },

    '/markets': ({ query }) => listMarkets(live, marketsQuery.parse(query)),
    '/markets/:key': ({ params }) => ({ market: marketBody(live.get(params.key)) }),

    '/historical/cutoff': () => ({ market_settled_ts: toTimestamp(archiveCutoff(floor)) }),
    '/historical/markets': ({ query }) => listMarkets(archive, archiveQuery.parse(query)),
    '/historical/markets/:key': ({ params }) => ({ market: marketBody(archive.get(params.key)) }),
  };
}
