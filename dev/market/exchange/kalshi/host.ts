import type { Floor } from '../../floor/floor';
import type { Body, Market } from '../../floor/model';
import type { Host, Route } from '../host';

import { STATUS_CODES } from 'node:http';

import { compact, snakeCase } from 'es-toolkit';
import { z } from 'zod';

import { tapeOf } from '../../floor/tape';
import { cursorParameter, newestFirstPageOf } from '../paging';
import { commaList, countParameter, repeatedKey, secondsParameter } from '../wire';
import { bookBody, tradeBody } from './bodies';
import { archivedCandle, candleBodies, candleQuery, liveCandle, refuseBeyond } from './candles';
import { listingRoutes } from './listings';
import { shelfOf } from './shelves';

const batch = z.array(z.string()).max(100);
const bookQuery = z.object({ depth: countParameter.max(100).optional() });
const booksQuery = z.object({ tickers: repeatedKey.pipe(batch) });
const candlesQuery = candleQuery.extend({ market_tickers: commaList.pipe(batch) });

const tradesQuery = z.object({
  ticker: z.string(),
  min_ts: secondsParameter.default(0),
  max_ts: secondsParameter.default(Infinity),
  limit: countParameter.max(1000).default(100),
  cursor: cursorParameter,
});

function tradeRows(market: Market): { at: number; write: () => Body }[] {
  const recorded = market.trades ? undefined : market.recorded?.trades;
  return recorded
    ? recorded.map((body) => ({ at: Date.parse(String(body.created_time)), write: () => body }))
    : tapeOf(market).map((trade, position) => ({ at: trade.at, write: () => tradeBody(market, trade, position) }));
}

function tradingRoutes(floor: Floor): Record<string, Route> {
  const live = shelfOf(floor, 'listed');
  const archive = shelfOf(floor, 'archived');

  return {
    '/markets/:key/orderbook': ({ params, query }) => ({
      orderbook_fp: bookBody(live.find(params.key), bookQuery.parse(query).depth),
    }),

    '/markets/orderbooks': (request) => {
      const { tickers } = booksQuery.parse(request.query);
      return { orderbooks: tickers.map((ticker) => ({ ticker, orderbook_fp: bookBody(live.find(ticker)) })) };
    },

    '/markets/trades': (request) => {
      const query = tradesQuery.parse(request.query);
      const market = live.find(query.ticker);
      const rows = market ? tradeRows(market) : [];
      const { items, next } = newestFirstPageOf(rows, query, ({ at }) => at >= query.min_ts && at <= query.max_ts);
      return { cursor: next ?? '', trades: items.map((row) => row.write()) };
    },

    '/markets/candlesticks': (request) => {
      const query = candlesQuery.parse(request.query);
      refuseBeyond(10_000, query.market_tickers.length, query);
      return {
        markets: compact(query.market_tickers.map(live.find)).map((market) => ({
          market_ticker: market.key,
          candlesticks: candleBodies(market, query, floor.clock.now(), liveCandle),
        })),
      };
    },

    '/historical/markets/:key/candlesticks': (request) => {
      const query = { ...candleQuery.parse(request.query), include_latest_before_start: false };
      const market = archive.get(request.params.key);
      refuseBeyond(5000, 1, query);
      return { ticker: market.key, candlesticks: candleBodies(market, query, floor.clock.now(), archivedCandle) };
    },
  };
}

export const kalshi: Host = {
  source: 'kalshi',
  setting: 'KALSHI_URL',
  prefix: '/trade-api/v2',
  routes: (floor) => ({ ...listingRoutes(floor), ...tradingRoutes(floor) }),
  badQuery: 400,
  error: (status, message) =>
    status === 400
      ? { msg: `Parameter validation failed: ${message}` }
      : { error: { code: snakeCase(STATUS_CODES[status] ?? ''), message } },
};
