import type { FloorEvent, Market, Series } from '../floor/model';
import type { Recording } from './files';

import { findKey, groupBy, isNull, mapKeys, omitBy, round } from 'es-toolkit';
import { z } from 'zod';

import { DAY, SECOND } from '@foreword/domain/time';
import { marketBody, RESULTS, STATUSES } from '../exchange/kalshi/bodies';
import { Collection, having } from './collection';
import { readTime, shiftTo } from './times';

const text = z.string().optional();

const market = z.looseObject({
  ticker: z.string(),
  event_ticker: z.string(),
  last_price_dollars: z.string(),
  title: text,
  yes_sub_title: text,
  rules_primary: text,
  rules_secondary: text,
});
const event = z.looseObject({
  event_ticker: z.string(),
  series_ticker: z.string(),
  title: z.string(),
  markets: z.array(market).optional(),
});
const levels = z.array(z.tuple([z.string(), z.string()]));
const book = z.looseObject({ yes_dollars: levels, no_dollars: levels });
const candles = z.array(z.looseObject({ price: z.record(z.string(), z.string().nullable()) }));

const SHAPES = {
  series: z.object({ series: z.array(z.looseObject({ ticker: z.string(), title: z.string() })) }),
  events: z.union([
    z.object({ events: z.array(event) }).transform(({ events }) => events),
    z.object({ event }).transform((body) => [body.event]),
  ]),
  markets: z.union([
    z.object({ markets: z.array(market) }).transform(({ markets }) => markets),
    z.object({ market }).transform((body) => [body.market]),
  ]),
  book: z.object({ orderbook_fp: book }),
  books: z.object({ orderbooks: z.array(z.object({ ticker: z.string(), orderbook_fp: book })) }),
  trades: z.object({ trades: z.array(z.looseObject({ ticker: z.string(), yes_price_dollars: z.string() })) }),
  candles: z.object({ markets: z.array(z.object({ market_ticker: z.string(), candlesticks: candles })) }),
  archivedCandles: z.object({ ticker: z.string(), candlesticks: candles }),
};

const toPoints = (dollars: unknown) => round(Number(dollars) * 100, 4) || null;

function factsOf(body: z.infer<typeof market>): Pick<Market, 'key' | 'rule'> & Partial<Market> {
  const stage = findKey(STATUSES, (status) => status === body.status) ?? 'closed';
  return {
    key: body.ticker,
    rule: [body.rules_primary, body.rules_secondary].join('\n\n'),
    stage,
    result: findKey(RESULTS, (result) => result === body.result) ?? null,
    scheduledClose: readTime(body.close_time),
    closedAt: stage === 'settled' ? readTime(body.close_time) : null,
    settledAt: readTime(body.settlement_ts),
    price: toPoints(body.last_price_dollars),
    dayAgoPrice: toPoints(body.previous_price_dollars),
    volume: Number(body.volume_24h_fp ?? 0),
  };
}

/** A title for an event that was not recorded: the words that its markets' titles share. */
function inferEventTitle(markets: z.infer<typeof market>[]): string {
  const [first = [], ...others] = markets.map(({ title, event_ticker }) => (title ?? event_ticker).split(' '));
  const sharedWords = first.map((word) => (others.every((words) => words.includes(word)) ? word : '…'));
  // Titles such as "Kawa wins" and "Bencic wins" differ in their subject, so the shared words identify nothing.
  if (sharedWords[0] === '…') return markets.map(({ yes_sub_title, title }) => yes_sub_title ?? title).join(' vs. ');
  return sharedWords.join(' ').replace(/…( …)+/g, '…');
}

function collectListings(recordings: Recording[], collection: Collection): void {
  const allSeries = new Map<string, Series>();
  function seriesFor(key: string, facts: Partial<Series>): Series {
    const series = allSeries.get(key) ?? { key, title: key, category: 'Other', ...facts };
    allSeries.set(key, series);
    return series;
  }

  for (const recorded of having(recordings, SHAPES.series).flatMap(({ body }) => body.series)) {
    // A stock is a list of events, so a series enters it on one that has no markets and is never listed.
    collection.event(`series/${recorded.ticker}`, { series: seriesFor(recorded.ticker, { recorded }) });
  }

  for (const { body, madeAt } of having(recordings, SHAPES.events)) {
    for (const { markets = [], ...recorded } of shiftTo(body, collection.now, DAY)) {
      const { series_ticker: ticker, title, category } = recorded;
      const series = seriesFor(ticker, { recorded: { ticker, title, category } });
      const parent = collection.event(recorded.event_ticker, { series, recorded });
      for (const one of markets) collection.add(parent, factsOf(one), one, madeAt);
    }
  }

  for (const { body, madeAt } of having(recordings, SHAPES.markets)) {
    const byEvent = groupBy(shiftTo(body, collection.now, DAY), ({ event_ticker }) => event_ticker);
    for (const [key, markets] of Object.entries(byEvent)) {
      const title = inferEventTitle(markets);
      const parent = collection.event(key, { title, series: seriesFor(key.replace(/-.*/, ''), {}) });
      for (const one of markets) collection.add(parent, factsOf(one), one, madeAt);
    }
  }
}

function collectFragments(recordings: Recording[], collection: Collection): void {
  const ownerOf = (key: string, dollars: unknown, madeAt: number | null) =>
    collection.markets.get(key) ?? collection.supply({ key, title: key, price: toPoints(dollars) }, marketBody, madeAt);

  for (const { body, madeAt } of having(recordings, SHAPES.book)) {
    const owner = collection.likeliestOwner(toPoints(body.orderbook_fp.yes_dollars.at(-1)?.[0]), madeAt);
    if (owner) owner.recorded.book = body.orderbook_fp;
  }

  for (const { ticker, orderbook_fp } of having(recordings, SHAPES.books).flatMap(({ body }) => body.orderbooks)) {
    // An empty book is also the answer for a market that does not exist.
    if (orderbook_fp.yes_dollars.length + orderbook_fp.no_dollars.length === 0 && !collection.markets.has(ticker))
      continue;
    ownerOf(ticker, orderbook_fp.yes_dollars.at(-1)?.[0], null).recorded.book = orderbook_fp;
  }

  for (const { body, madeAt } of having(recordings, SHAPES.trades)) {
    for (const [ticker, trades] of Object.entries(groupBy(body.trades, (trade) => trade.ticker))) {
      const owner = ownerOf(ticker, trades[0]?.yes_price_dollars, madeAt);
      owner.recorded.trades ??= shiftTo(trades.toReversed(), owner.pricedAt - SECOND, SECOND);
    }
  }

  for (const { body, madeAt } of having(recordings, SHAPES.candles)) {
    for (const { market_ticker, candlesticks } of body.markets) {
      const owner = ownerOf(market_ticker, candlesticks.at(-1)?.price.close_dollars, madeAt);
      owner.recorded.history ??= shiftTo(candlesticks, owner.pricedAt, DAY);
    }
  }

  // Moved up to now, an archived market is a live one again, and its candles take the live routes' field names.
  for (const { body, madeAt } of having(recordings, SHAPES.archivedCandles)) {
    const owner = ownerOf(body.ticker, body.candlesticks.at(-1)?.price.close, madeAt);
    const renamed = body.candlesticks.map((candle) => ({
      ...candle,
      price: mapKeys(omitBy(candle.price, isNull), (_price, name) => `${name}_dollars`),
    }));
    owner.recorded.history ??= shiftTo(renamed, owner.pricedAt, DAY);
  }
}

export function kalshiEvents(recordings: Recording[], now: number): FloorEvent[] {
  const collection = new Collection('kalshi', now);
  collectListings(recordings, collection);
  collectFragments(recordings, collection);
  return [...collection.events.values()];
}
