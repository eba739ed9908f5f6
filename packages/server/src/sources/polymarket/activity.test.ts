import { describe, expect, test } from 'vitest';

import { DAY, HOUR, toInstant } from '@foreword/domain/time';
import { NOW, status } from '../../../../../test/sources/mockServer';
import { openSourceOnMockServer } from '../../../../../test/sources/mockSource';
import {
  buildDataPage,
  buildMarket,
  buildTrade,
  embedEvent,
  NO_TOKEN,
  POLYMARKET,
  YES_TOKEN,
} from '../../../../../test/sources/polymarket';

const { question } = POLYMARKET;
const today = { since: NOW - DAY };

describe('depth', () => {
  test('turns offers into bids for No, merged into whole points, best first', async () => {
    const levels = (sizes) => Object.entries(sizes).map(([price, size]) => ({ price, size }));
    const book = { bids: levels({ 0.001: '5', 0.255: '1.3', 0.26: '1.3' }), asks: levels({ 0.999: '8', 0.715: '4' }) };
    const { source } = await openSourceOnMockServer(POLYMARKET, { '/clob/book': book });
    expect(await source.depth(question)).toMatchObject({
      yes: [
        { price: 26, size: 3 },
        { price: 1, size: 5 },
      ],
      no: [
        { price: 29, size: 4 },
        { price: 1, size: 8 },
      ],
    });
  });

  test.each([
    ['v1', YES_TOKEN],
    [undefined, YES_TOKEN],
    ['v2', '11'],
  ])("is asked for by the token of the market's version, %s, which is looked up once", async (version, token_id) => {
    const markets = [embedEvent(buildMarket({ version, positionIds: ['11', '12'] }))];
    const { source, mockServer } = await openSourceOnMockServer(POLYMARKET, { '/markets/keyset': { markets } });
    await source.depth(question);
    await source.depth(question);
    expect(mockServer.getQueries('/clob/book')).toEqual([{ token_id }, { token_id }]);
    expect(mockServer.getQueries('/markets/keyset')).toHaveLength(1);
  });

  test('is empty once the book has been taken down', async () => {
    const { source } = await openSourceOnMockServer(POLYMARKET, { '/clob/book': status(404) });
    expect(await source.depth(question)).toMatchObject({ yes: [], no: [] });
  });
});

describe('trades', () => {
  async function tapeOf(...trades) {
    const { source, mockServer } = await openSourceOnMockServer(POLYMARKET, {
      '/data/v2/trades': buildDataPage(trades, 'third'),
    });
    const page = await source.trades(question, { ...today, cursor: 'second' });
    return { ...page, queries: mockServer.getQueries('/data/v2/trades'), health: source.health() };
  }

  test.each([
    ['BUY', 'Yes', 'yes', 29],
    ['SELL', 'No', 'yes', 72],
    ['BUY', 'No', 'no', 29],
    ['SELL', 'Yes', 'no', 72],
  ])('a %s of %s at 0.285 takes %s at %i, by its token and not its index', async (action, outcome, side, price) => {
    const token_id = outcome === 'Yes' ? YES_TOKEN : NO_TOKEN;
    const { items } = await tapeOf(buildTrade({ side: action, token_id, price: 0.285, size: 0.2, outcome_index: 999 }));
    expect(items).toMatchObject([{ side, price, count: 1, createdAt: '2030-03-10T11:59:00.000Z' }]);
  });

  test('tell nothing of who made them, even when unreadable', async () => {
    const { items, health } = await tapeOf(buildTrade(), buildTrade({ size: 'trader-name' }));
    expect(items).toHaveLength(1);
    expect(JSON.stringify([items, health])).not.toMatch(/trader|wallet|transaction/i);
  });

  test('keep their ids from one read to the next, and identical ones each have their own', async () => {
    const ids = async (...trades) => (await tapeOf(...trades)).items.map(({ id }) => id);
    const twins = await ids(buildTrade(), buildTrade());
    expect(new Set(twins).size).toBe(2);
    expect((await ids(buildTrade({ size: 9 }), buildTrade({ name: 'renamed' }), buildTrade())).slice(1)).toEqual(twins);
  });

  test("are asked for by condition with every cursor, and another market's are dropped", async () => {
    const { items, nextCursor, queries } = await tapeOf(buildTrade({ token_id: '5' }), buildTrade());
    expect([items.length, nextCursor, queries]).toEqual([
      1,
      'third',
      [{ condition: '0xc0', cursor: 'second', limit: '100' }],
    ]);
  });

  test('end at the start of the day, though the source would go on', async () => {
    const { items, nextCursor } = await tapeOf(buildTrade(), buildTrade({ timestamp: today.since / 1000 - 1 }));
    expect([items.length, nextCursor]).toEqual([1, null]);
  });
});

describe('history', () => {
  test('of the last month is asked for as one interval, and plotted by time across its pages', async () => {
    const point = (daysAgo, price) => ({ timestamp: (NOW - daysAgo * DAY) / 1000, price });
    const { source, mockServer } = await openSourceOnMockServer(POLYMARKET, {
      '/data/v2/prices-history': (query) =>
        query.has('cursor') ? buildDataPage([point(2, 0.57)]) : buildDataPage([point(29, 0.285)], 'on'),
    });
    expect((await source.history(question, { from: NOW - 30 * DAY, to: NOW })).items).toMatchObject([
      { at: toInstant(NOW - 29 * DAY), price: 29 },
      { at: toInstant(NOW - 2 * DAY), price: 57 },
      { at: toInstant(NOW), price: 42 },
    ]);
    expect(mockServer.getQueries('/data/v2/prices-history')[1]).toEqual({
      token_id: YES_TOKEN,
      interval: '1m',
      cursor: 'on',
    });
  });

  test('of an earlier month is asked for fifteen days at a time, and may be empty', async () => {
    const { source, mockServer } = await openSourceOnMockServer(POLYMARKET, {
      '/data/v2/prices-history': buildDataPage([]),
    });
    expect((await source.history(question, { from: 0, to: 30 * DAY })).items).toEqual([]);
    expect(mockServer.getQueries('/data/v2/prices-history')).toMatchObject([
      { start: '0', end: '1296000' },
      { start: '1296000', end: '2592000' },
    ]);
  });
});

test('a host that throttles is left alone despite its Retry-After of 0, while the others go on', async () => {
  const respondWith429 = () => new Response('error code: 1015', { status: 429, headers: { 'retry-after': '0' } });
  const { source, mockServer } = await openSourceOnMockServer(
    POLYMARKET,
    { '/data/v2/trades': respondWith429 },
    { firstBackOff: HOUR, longestBackOff: HOUR },
  );
  await expect(source.trades(question, today)).rejects.toThrow('429');
  await expect(source.history(question, { from: NOW - DAY, to: NOW })).rejects.toThrow('left alone');
  expect((await source.depth(question)).yes).toHaveLength(1);
  expect(mockServer.requests.filter(({ path }) => path.startsWith('/data'))).toHaveLength(1);
});
