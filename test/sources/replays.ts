import assert from 'node:assert/strict';

import { sumBy, uniq } from 'es-toolkit';

import { DAY, toInstant } from '@foreword/domain/time';
import { CursorRefused } from '@foreword/server/sources/source';
import { buildCandle, buildEvent, KALSHI } from './kalshi';
import { listOutcomes } from './mockServer';
import { buildDataPage, buildMarket, buildSettledMarket, embedEvent, POLYMARKET } from './polymarket';
import { assertDepth, assertHistory, assertListings, assertTrades } from './wellFormed';

// A recording is known by its shape and served as it is. The parents that it lacks are made up, and count as read.

async function crawlFirstPage(source, events) {
  const { value: listings } = await source.crawlOpen().next();
  assertListings(listings);
  const hidden = source.health().recordsHidden;
  if (!Object.keys(hidden).some((cause) => cause.startsWith('event'))) {
    const accountedFor = listOutcomes(listings).length + sumBy(Object.values(hidden), Number);
    assert.equal(
      accountedFor,
      sumBy(events, ({ markets }) => markets.length),
      'a market was lost',
    );
  }
}

async function lookUp(source, keys) {
  const { found, missing } = await source.questions(
    keys.map((key) => `${source.name}:${key}`),
    'reader',
  );
  assertListings(found);
  assert.equal(missing.length, sumBy(Object.values(source.health().recordsHidden), Number), 'a market is missing');
  assert.equal(listOutcomes(found).length + missing.length, keys.length, 'a market was lost');
  return listOutcomes(found);
}

async function readDepth(source, question, sizes) {
  const depth = await source.depth(question);
  assertDepth(depth);
  const levels = [...depth.yes, ...depth.no];
  assert(Math.abs(sumBy(levels, ({ size }) => size) - sumBy(sizes, Number)) <= levels.length, 'size was lost');
}

async function readTrades(source, question, count: number) {
  const page = await source.trades(question, { since: 0 });
  assertTrades(page);
  assert.equal(page.items.length, count, 'a trade was lost');
}

async function readHistory(source, question, seconds: number[]) {
  const page = await source.history(question, { from: Math.min(...seconds) * 1000, to: Math.max(...seconds) * 1000 });
  assertHistory(page);
  assert(page.items.length > 1, 'there is no line to draw');
}

const refusal = (path: string, question) => async (body, source, routes) => {
  routes[path] = () => Response.json(body, { status: 400 });
  await assert.rejects(source.trades(question, { since: 0, cursor: 'stale' }), CursorRefused);
};

const settledAt = (time: number) => ({ ...KALSHI.question, status: 'settled', settledAt: toInstant(time) });
const getEndTimes = (candles) => candles.map((candle) => candle.end_period_ts);
const ARCHIVED_CANDLES = '/historical/markets/RAIN-30MAR-T5/candlesticks';

const kalshi = [
  {
    fits: (body) => body.series,
    async run(body, source, routes) {
      routes['/series'] = body;
      assert.equal((await source.series()).length, body.series.length, 'a series was lost');
    },
  },
  {
    fits: (body) => body.events,
    async run(body, source, routes) {
      routes['/events'] = body;
      await crawlFirstPage(source, body.events);
    },
  },
  {
    fits: (body) => body.market ?? body.markets?.[0]?.ticker,
    async run(body, source, routes) {
      const markets = body.markets ?? [body.market];
      routes['/markets'] = { markets };
      routes['/events'] = {
        events: markets.map(({ event_ticker }) => buildEvent({ event_ticker, title: '', markets: [] })),
      };
      await lookUp(
        source,
        markets.map(({ ticker }) => ticker),
      );
    },
  },
  {
    fits: (body) => body.orderbook_fp ?? body.orderbooks,
    async run(body, source, routes) {
      const orderbooks = body.orderbooks ?? [{ ...body, ticker: 'ONE' }];
      routes['/markets/orderbooks'] = { orderbooks };
      for (const { ticker, orderbook_fp } of orderbooks) {
        const sizes = Object.values(orderbook_fp).flatMap((levels) => levels.map(([, size]) => size));
        await readDepth(source, { id: `kalshi:${ticker}` }, sizes);
      }
    },
  },
  {
    fits: (body) => body.trades,
    async run(body, source, routes) {
      routes['/markets/trades'] = body;
      await readTrades(source, KALSHI.question, body.trades.length);
    },
  },
  {
    fits: (body) => body.markets?.[0]?.candlesticks,
    async run(body, source, routes) {
      routes['/markets/candlesticks'] = body;
      await readHistory(source, KALSHI.question, getEndTimes(body.markets[0].candlesticks));
    },
  },
  {
    fits: (body) => body.candlesticks,
    async run(body, source, routes) {
      routes[ARCHIVED_CANDLES] = body;
      await readHistory(source, settledAt(0), getEndTimes(body.candlesticks));
    },
  },
  {
    fits: (body) => body.market_settled_ts,
    async run(body, source, routes) {
      const before = Date.parse(body.market_settled_ts) - DAY;
      const candlesticks = [before - DAY, before].map((end) => buildCandle(end, { close: '0.5' }));
      Object.assign(routes, { '/historical/cutoff': body, [ARCHIVED_CANDLES]: { candlesticks } });
      await readHistory(source, settledAt(before), getEndTimes(candlesticks));
    },
  },
  { fits: (body) => body.msg ?? body.error, run: refusal('/markets/trades', KALSHI.question) },
];

/** Gamma's records come in an envelope, in a bare list or singly. */
const listRecords = (body) => (body.id ? [body] : [body.events ?? body.markets ?? body].flat());

const polymarket = [
  {
    fits: (body) => listRecords(body)[0]?.markets,
    async run(body, source, routes) {
      routes['/events/keyset'] = { events: listRecords(body), next_cursor: body.next_cursor };
      await crawlFirstPage(source, listRecords(body));
    },
  },
  {
    fits: (body) => listRecords(body)[0]?.question,
    async run(body, source, routes) {
      routes['/markets/keyset'] = { markets: listRecords(body) };
      await lookUp(
        source,
        listRecords(body).map(({ id }) => id),
      );
    },
  },
  {
    fits: (body) => listRecords(body)[0]?.bids,
    async run(body, source, routes) {
      for (const book of listRecords(body)) {
        routes['/clob/book'] = book;
        await readDepth(
          source,
          POLYMARKET.question,
          [...book.bids, ...book.asks].map(({ size }) => size),
        );
      }
    },
  },
  {
    fits: (body) => body.data?.[0]?.token_id,
    async run(body, source, routes) {
      routes['/data/v2/trades'] = body;
      for (const token of uniq(body.data.map(({ token_id }) => token_id))) {
        source.reset();
        routes['/markets/keyset'] = {
          markets: [embedEvent(buildMarket({ clobTokenIds: JSON.stringify([token, '0']) }))],
        };
        await readTrades(source, POLYMARKET.question, body.data.filter(({ token_id }) => token_id === token).length);
      }
    },
  },
  {
    fits: (body) => body.data?.[0]?.timestamp,
    async run(body, source, routes) {
      routes['/data/v2/prices-history'] = (query) => (query.has('cursor') ? buildDataPage([]) : body);
      await readHistory(
        source,
        POLYMARKET.question,
        body.data.map(({ timestamp }) => timestamp),
      );
    },
  },
  {
    fits: (body) => body.data?.[0]?.payouts,
    async run(body, source, routes) {
      const inDoubt = buildSettledMarket({ conditionId: body.data[0].condition_id, outcomePrices: '["0.7", "0.3"]' });
      Object.assign(routes, { '/data/v2/resolutions': body, '/markets/keyset': { markets: [embedEvent(inDoubt)] } });
      assert.equal((await lookUp(source, [inDoubt.id]))[0].status, 'settled');
    },
  },
  { fits: (body) => body.error, run: refusal('/data/v2/trades', POLYMARKET.question) },
];

export const REPLAYS = { kalshi, polymarket };
