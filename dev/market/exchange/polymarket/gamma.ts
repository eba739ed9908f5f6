import type { Floor } from '../../floor/floor';
import type { FloorEvent, Market } from '../../floor/model';
import type { Host, Route } from '../host';

import { compact, sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { cursorParameter, pageOf } from '../paging';
import { commaList, countParameter, Refusal, repeatedKey } from '../wire';
import { endOf, eventBody, isClosed, listedMarkets, marketBody, tagsOf } from './bodies';

/** An event with its markets, or one market with its event: the two lists filter and sort alike. */
interface Row {
  key: string;
  event: FloorEvent;
  markets: Market[];
}

const SORT_KEYS = {
  id: ({ key }: Row) => Number(key),
  volume24hr: ({ markets }: Row) => sumBy(markets, ({ volume }) => volume),
  volumeNum: ({ markets }: Row) => sumBy(markets, ({ lifetimeVolume }) => lifetimeVolume),
  endDate: (row: Row) => endOf(row) ?? 0,
  closedTime: ({ markets }: Row) => Math.max(...markets.map(({ closedAt }) => closedAt ?? 0)),
  oneDayPriceChange: ({ markets }: Row) =>
    sumBy(markets, ({ price, dayAgoPrice }) => (price === null ? 0 : price - (dayAgoPrice ?? price))),
};
const sortKey = z.enum(Object.keys(SORT_KEYS) as (keyof typeof SORT_KEYS)[]);

const date = z.iso.datetime({ offset: true }).transform(Date.parse).optional();

// There is no `cursor` here: Gamma ignores it, as it does any parameter that it does not know.
const listQuery = z.object({
  version: repeatedKey.pipe(z.array(z.enum(['v1', 'v2']))).default(['v1']),
  id: repeatedKey.pipe(z.array(z.string().regex(/^\d+$/)).max(100)).optional(),
  tag_id: z.string().optional(),
  end_date_min: date,
  end_date_max: date,
  order: commaList.pipe(z.array(sortKey)).default(['id']),
  ascending: z.stringbool().default(true),
  limit: countParameter.transform((limit) => Math.min(limit, 100)).default(20),
  after_cursor: cursorParameter,
});
const closed = z.enum(['true', 'false', 'any']);
type ListQuery = z.infer<typeof listQuery> & { closed: z.infer<typeof closed> };

const eventsQuery = listQuery.extend({ closed: closed.default('any'), series_id: z.string().optional() });

const marketsQuery = listQuery
  .extend({
    closed: closed.default('false'),
    volume_num_min: z.coerce.number().default(0),
    include_tag: z.stringbool().default(false),
  })
  .refine((query) => query.closed !== 'any' || query.id, 'closed=any requires an identifier');

function matches(row: Row, query: ListQuery): boolean {
  const { tag_id, end_date_min, end_date_max } = query;
  return (
    row.markets.length > 0 &&
    query.version.includes(row.event.version) &&
    (query.closed === 'any' || String(row.markets.every(isClosed)) === query.closed) &&
    (!tag_id || tagsOf(row.event).some(({ id }) => id === tag_id)) &&
    (end_date_min === undefined || (endOf(row) ?? -Infinity) >= end_date_min) &&
    (end_date_max === undefined || (endOf(row) ?? Infinity) <= end_date_max)
  );
}

/** The sort is stable, so sorting by each key from the last to the first orders by all of them. */
const sortRows = (rows: Row[], { order, ascending }: ListQuery) =>
  order.reduceRight(
    (unsorted, key) =>
      unsorted
        .map((row) => ({ row, value: SORT_KEYS[key](row) }))
        .sort((a, b) => (ascending ? a.value - b.value : b.value - a.value))
        .map(({ row }) => row),
    rows,
  );

/** The rows that a query names, or all of them, in its order. A large stock is sorted once and not for every page. */
function sortedRows<Item>(floor: Floor, byKey: Map<string, Item>, toRow: (item: Item) => Row) {
  const kept = new Map<string, { edition: number; rows: Row[] }>();

  return (query: ListQuery): Row[] => {
    if (query.id) return sortRows(compact(uniq(query.id).map((id) => byKey.get(id))).map(toRow), query);

    const order = [query.order, query.ascending].join();
    const last = kept.get(order);
    const rows = last?.edition === floor.edition ? last.rows : sortRows([...byKey.values()].map(toRow), query);
    kept.set(order, { edition: floor.edition, rows });
    return rows;
  };
}

function list(sorted: Row[], query: ListQuery, alsoMatches: (row: Row) => boolean) {
  const { items, next } = pageOf(
    sorted,
    { cursor: query.after_cursor, limit: query.limit },
    (row) => alsoMatches(row) && matches(row, query),
  );
  return { rows: items, next_cursor: next ?? undefined };
}

const eventRow = (event: FloorEvent): Row => ({ key: event.key, event, markets: listedMarkets(event) });
const marketRow = (market: Market): Row => ({
  key: market.key,
  event: market.event,
  markets: listedMarkets({ markets: [market] }),
});

const wholeEvent = ({ event, markets }: Row) => ({
  ...eventBody(event),
  markets: markets.map(marketBody),
  tags: tagsOf(event),
});

function routes(floor: Floor): Record<string, Route> {
  const { eventsByKey, marketsByKey } = floor.venues.polymarket;
  const eventRows = sortedRows(floor, eventsByKey, eventRow);
  const marketRows = sortedRows(floor, marketsByKey, marketRow);

  return {
    '/events/keyset': (request) => {
      const query = eventsQuery.parse(request.query);
      const inSeries = ({ event }: Row) => !query.series_id || event.series?.key === query.series_id;
      const { rows, next_cursor } = list(eventRows(query), query, inSeries);
      return { events: rows.map(wholeEvent), next_cursor };
    },

    '/markets/keyset': (request) => {
      const query = marketsQuery.parse(request.query);
      const isBusy = (row: Row) => SORT_KEYS.volumeNum(row) >= query.volume_num_min;
      const { rows, next_cursor } = list(marketRows(query), query, isBusy);
      const bodies = rows
        .flatMap((row) => row.markets)
        .map((market) => ({
          ...marketBody(market),
          events: [eventBody(market.event)],
          tags: query.include_tag ? tagsOf(market.event) : undefined,
        }));
      return { markets: bodies, next_cursor };
    },

    '/events/:key': ({ params }) => {
      const event = eventsByKey.get(params.key);
      if (!event) throw new Refusal(404, 'id not found');
      return wholeEvent(eventRow(event));
    },

    '/markets/:key': ({ params }) => {
      const market = marketsByKey.get(params.key);
      if (!market || market.shelf === 'removed') throw new Refusal(404, 'id not found');
      return marketBody(market);
    },
  };
}

export const gamma: Host = {
  source: 'polymarket',
  setting: 'POLYMARKET_GAMMA_URL',
  prefix: '/gamma',
  routes,
  badQuery: 422,
  error: (status, error) => ({ type: status === 404 ? 'not found error' : 'validation error', error }),
};
