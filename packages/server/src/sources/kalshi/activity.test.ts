import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '@foreword/domain/time';
import { buildBook, buildCandle, buildTrade, KALSHI } from '../../../../../test/sources/kalshi';
import { NOW } from '../../../../../test/sources/mockServer';
import { openSourceOnMockServer } from '../../../../../test/sources/mockSource';
import { SourceUnavailable } from '../source';

const { question } = KALSHI;

describe('depth', () => {
  test('is best first, with levels finer than a point merged and kept within 1 to 99', async () => {
    const yes = Object.entries({ '0.0010': '0.20', '0.4050': '0.40', '0.4100': '0.40', '0.4140': '9.90' });
    const { source } = await openSourceOnMockServer(KALSHI, {
      '/markets/orderbooks': { orderbooks: [buildBook(yes, [['0.9990', '7.00']])] },
    });
    expect(await source.depth(question)).toMatchObject({
      yes: [
        { price: 41, size: 11 },
        { price: 1, size: 1 },
      ],
      no: [{ price: 99, size: 7 }],
    });
  });

  test('of many questions at once is asked for a hundred at a time', async () => {
    const { source, mockServer } = await openSourceOnMockServer(KALSHI, {
      '/markets/orderbooks': (query) => ({
        orderbooks: query
          .getAll('tickers')
          .toReversed()
          .map((ticker) => buildBook([['0.5000', ticker]], null, ticker)),
      }),
    });
    const depths = await Promise.all(range(1, 251).map((size) => source.depth({ id: `kalshi:${size}` })));
    expect(depths.map(({ yes }) => yes[0].size)).toEqual(range(1, 251));
    expect(mockServer.requests).toHaveLength(3);
  });

  test('that is unreadable fails alone, and never passes for an empty book', async () => {
    const orderbooks = [buildBook([[41, 10]]), buildBook([], [], 'B')];
    const { source } = await openSourceOnMockServer(KALSHI, { '/markets/orderbooks': { orderbooks } });
    const [first, second] = await Promise.allSettled([source.depth(question), source.depth({ id: 'kalshi:B' })]);
    expect(first.reason).toBeInstanceOf(SourceUnavailable);
    expect(second.value).toMatchObject({ yes: [], no: [] });
  });
});

describe('trades', () => {
  async function tapeOf(...trades) {
    const { source, mockServer } = await openSourceOnMockServer(KALSHI, {
      '/markets/trades': { trades, cursor: 'next' },
    });
    return {
      ...(await source.trades(question, { since: NOW - DAY })),
      getQueries: mockServer.getQueries('/markets/trades'),
    };
  }

  test('are priced on the side that was taken', async () => {
    const { items } = await tapeOf(
      buildTrade({ count_fp: '14.50' }),
      buildTrade({ trade_id: 't2', taker_outcome_side: undefined, taker_side: 'no', count_fp: '0.20' }),
    );
    expect(items).toMatchObject([
      { side: 'yes', price: 42, count: 15 },
      { side: 'no', price: 58, count: 1 },
    ]);
  });

  test('are asked for from the start of the day, and lead on by cursor', async () => {
    expect(await tapeOf(buildTrade({ created_time: '2030-03-09T11:59:59Z' }))).toMatchObject({
      items: [],
      nextCursor: 'next',
      getQueries: [{ ticker: 'RAIN-30MAR-T5', min_ts: String((NOW - DAY) / 1000) }],
    });
  });

  test('are told apart by id, and ordered by time however many digits it has', async () => {
    const at = (trade_id, seconds) => buildTrade({ trade_id, created_time: `2030-03-10T11:00:${seconds}Z` });
    const { items } = await tapeOf(at('a', '05'), at('b', '05.5'), at('c', '05.556140'), at('d', '05'), at('a', '05'));
    expect(items.map(({ id }) => id)).toEqual(['c', 'b', 'a', 'd']);
  });
});

describe('history', () => {
  const week = { from: NOW - 7 * DAY, to: NOW };
  const formatPoints = ({ items }) => items.map(({ at, price }) => `${(NOW - Date.parse(at)) / HOUR} h: ${price}`);
  const openSourceWithCandles = (...candlesticks) =>
    openSourceOnMockServer(KALSHI, { '/markets/candlesticks': { markets: [{ candlesticks }] } });

  test("never plots zero, keeps each candle's own time and ends at the current price", async () => {
    const { source } = await openSourceWithCandles(
      buildCandle(NOW - 100 * HOUR, {}),
      buildCandle(NOW - 90 * HOUR, { close_dollars: '0.0000' }),
      buildCandle(NOW - 49 * HOUR, { close_dollars: '0.2850' }),
      buildCandle(NOW - 24 * HOUR, { previous_dollars: '0.2850' }),
    );
    expect(formatPoints(await source.history(question, week))).toEqual(['49 h: 29', '24 h: 29', '0 h: 42']);
  });

  test('opens with the price that stood before the first candle', async () => {
    const { source } = await openSourceWithCandles(
      buildCandle(NOW - HOUR, { previous_dollars: '0.1000', close_dollars: '0.4000' }),
    );
    expect(formatPoints(await source.history(question, week))).toEqual(['168 h: 10', '1 h: 40', '0 h: 42']);
  });

  test('holds the last trades before a close in the middle of an hour', async () => {
    const { source, mockServer } = await openSourceWithCandles(buildCandle(NOW, { close_dollars: '0.9900' }));
    const settled = { ...question, status: 'settled', settledAt: question.fetchedAt };
    expect(formatPoints(await source.history(settled, { ...week, to: NOW - 30 * MINUTE }))).toEqual(['0.5 h: 99']);
    expect(mockServer.getQueries('/markets/candlesticks')).toMatchObject([
      { end_ts: String(NOW / 1000), period_interval: '60' },
    ]);
  });

  test('of a market settled before the cutoff comes from the archive, in its own spelling', async () => {
    const candlesticks = [
      buildCandle(NOW - 2 * HOUR, { close: '0.0400', previous: null }),
      buildCandle(NOW - HOUR, { close: null, previous: '0.0400' }),
    ];
    const { source } = await openSourceOnMockServer(KALSHI, {
      '/historical/markets/RAIN-30MAR-T5/candlesticks': { candlesticks },
    });
    const archived = { ...question, status: 'settled', settledAt: '2029-01-01T00:00:00.000Z' };
    expect(formatPoints(await source.history(archived, week))).toEqual(['2 h: 4', '1 h: 4']);
  });
});
