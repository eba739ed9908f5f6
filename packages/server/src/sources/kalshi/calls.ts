import type { Query } from '../http/call';

import { z } from 'zod';

import { callOn } from '../http/call';
import { cursorField, optionalRowsField, rowsField, timeField } from '../normalise/fields';

const seriesList = z.object({ series: rowsField.nullable().transform((rows) => rows ?? []) });
const eventPage = z.object({ events: rowsField, cursor: cursorField });
const oneEvent = z.object({ event: z.looseObject({}) });
const marketPage = z.object({ markets: rowsField, cursor: cursorField });
const bookList = z.object({ orderbooks: rowsField });
const tradePage = z.object({ trades: rowsField, cursor: cursorField });
const candleList = z.object({ candlesticks: optionalRowsField });
const candlesByMarket = z
  .object({ markets: z.array(candleList) })
  .transform(({ markets }) => markets[0] ?? { candlesticks: [] });
const cutoff = z.object({ market_settled_ts: timeField });

export type Calls = ReturnType<typeof callsTo>;

/** Every call that is made to Kalshi. */
export function callsTo(host: string) {
  const call = callOn(host);
  return {
    series: (query: Query) => call('/series', query, seriesList),
    events: (query: Query) => call('/events', { limit: 200, ...query }, eventPage),
    event: (ticker: string) => call(`/events/${encodeURIComponent(ticker)}`, { with_nested_markets: true }, oneEvent),
    markets: (query: Query) => call('/markets', { limit: 1000, ...query }, marketPage),
    books: (tickers: string[]) => call('/markets/orderbooks', { tickers }, bookList),
    trades: (query: Query) => call('/markets/trades', { limit: 100, ...query }, tradePage),
    candles: (ticker: string, query: Query) =>
      call(
        '/markets/candlesticks',
        { market_tickers: ticker, include_latest_before_start: true, ...query },
        candlesByMarket,
      ),
    archiveCutoff: () => call('/historical/cutoff', {}, cutoff),
    archivedMarkets: (query: Query) => call('/historical/markets', { limit: 1000, ...query }, marketPage),
    archivedCandles: (ticker: string, query: Query) =>
      call(`/historical/markets/${encodeURIComponent(ticker)}/candlesticks`, query, candleList),
  };
}
