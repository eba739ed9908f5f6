import { describe, expect, test } from 'vitest';

import { collectListings, listQuestionIds } from '../../../../../test/sources/mockServer';
import { openSourceOnMockServer } from '../../../../../test/sources/mockSource';
import {
  buildEvent,
  buildMarket,
  buildSettledMarket,
  embedEvent,
  POLYMARKET,
} from '../../../../../test/sources/polymarket';

const { id } = POLYMARKET.question;

async function crawl(...events) {
  const { source } = await openSourceOnMockServer(POLYMARKET, { '/events/keyset': { events } });
  return { listings: await collectListings(source.crawlOpen()), source, ...source.health() };
}

describe('the open crawl', () => {
  test('names both versions, repeats its filters with each cursor, and goes on past a short page', async () => {
    const { source, mockServer } = await openSourceOnMockServer(POLYMARKET, {
      '/events/keyset': (query) =>
        query.has('after_cursor') ? { events: [buildEvent()] } : { events: [], next_cursor: 'on' },
    });
    expect(listQuestionIds(await collectListings(source.crawlOpen()))).toEqual([id]);
    const filters = { version: 'v1 v2', closed: 'false', limit: '50' };
    expect(mockServer.getQueries('/events/keyset')).toEqual([filters, { ...filters, after_cursor: 'on' }]);
  });

  test('makes a series of an event that has none, apart from the series of the same number', async () => {
    const { listings } = await crawl(
      buildEvent(),
      buildEvent({ id: '51', negRisk: true, series: [{ id: '50', title: 'Bridges' }] }),
    );
    expect(listings).toMatchObject([
      { seriesId: 'polymarket:event-50', seriesTitle: 'When will the bridge open?', exclusive: false },
      { seriesId: 'polymarket:50', seriesTitle: 'Bridges', exclusive: true },
    ]);
  });

  test.each([
    ['politics economy', 'Economics'],
    ['economy politics', 'Economics'],
    ['politics geopolitics', 'World'],
    ['crypto sports', 'Sport'],
    ['health', 'Health'],
    ['featured', 'Other'],
  ])('files the tags %j under %s', async (slugs, category) => {
    const { listings } = await crawl(buildEvent({ tags: slugs.split(' ').map((slug) => ({ slug })) }));
    expect(listings).toMatchObject([{ category }]);
  });

  test('skips a market whose inner JSON is broken, and not its page', async () => {
    const { listings, recordsSkipped } = await crawl(
      buildEvent({ markets: [buildMarket({ id: '9', outcomePrices: '["0.4",' }), buildMarket()] }),
    );
    expect([listQuestionIds(listings), recordsSkipped]).toEqual([[id], { 'market: unreadable outcomePrices': 1 }]);
  });

  test('hides placeholders by their flags and never by their names', async () => {
    const markets = [
      buildMarket({ id: '1', groupItemTitle: 'Person P' }),
      buildSettledMarket({ id: '2', archived: true }),
      buildMarket({ id: '3', active: false }),
      buildMarket({ id: '4', archived: true }),
      buildMarket({ id: '5', volumeNum: undefined, outcomePrices: undefined }),
      buildMarket({ id: '6', volumeNum: undefined, clobTokenIds: '[]' }),
    ];
    const { listings, recordsSkipped } = await crawl(buildEvent({ markets }));
    expect([listQuestionIds(listings), recordsSkipped]).toEqual([['polymarket:1', 'polymarket:2'], {}]);
  });

  test('takes a traded market without prices for a change of format', async () => {
    await expect(crawl(buildEvent({ markets: [buildMarket({ outcomePrices: undefined })] }))).rejects.toThrow(
      'changed its format',
    );
  });

  test('hides the twin of an event until it is traded', async () => {
    const { listings } = await crawl(
      buildEvent({ slug: 'polyv2-bridge', volume: undefined }),
      buildEvent({ id: '51', slug: 'polyv2-tolls' }),
    );
    expect(listings).toMatchObject([{ id: 'polymarket:51' }]);
  });
});

test('the settled crawl stops at the first page that reaches back far enough', async () => {
  const markets = [
    buildSettledMarket(),
    buildSettledMarket({ id: '502', umaResolutionStatus: 'disputed' }),
    buildSettledMarket({ id: '503', closedTime: '2030-03-01 00:00:00+00' }),
  ];
  const { source, mockServer } = await openSourceOnMockServer(POLYMARKET, {
    '/markets/keyset': { markets: markets.map(embedEvent), next_cursor: 'older' },
  });
  expect(listQuestionIds(await collectListings(source.crawlSettled(Date.parse('2030-03-05'))))).toEqual([id]);
  expect(mockServer.getQueries('/markets/keyset')).toMatchObject([
    { closed: 'true', order: 'closedTime,id', ascending: 'false' },
  ]);
});

test('the settled event of a series of one is asked for by its own id', async () => {
  const events = [buildEvent({ markets: [buildSettledMarket()] })];
  const { source, mockServer } = await openSourceOnMockServer(POLYMARKET, { '/events/keyset': { events } });
  expect(listQuestionIds(await source.settledEvents('polymarket:event-50'))).toEqual([id]);
  expect(mockServer.getQueries('/events/keyset')).toMatchObject([{ id: '50', closed: 'true' }]);
});

describe('questions by id', () => {
  test('are asked for whether closed or not, without ids that would have the request refused', async () => {
    const { source, mockServer } = await openSourceOnMockServer(POLYMARKET);
    const { found, missing } = await source.questions([id, 'polymarket:502', 'polymarket:1&closed=false'], 'reader');
    expect([listQuestionIds(found), missing]).toEqual([[id], ['polymarket:502', 'polymarket:1&closed=false']]);
    expect(mockServer.getQueries('/markets/keyset')).toMatchObject([
      { id: '501 502', closed: 'any', version: 'v1 v2' },
    ]);
  });

  test("take their event's category where it is known, and otherwise go by their own tags", async () => {
    const markets = [embedEvent(buildMarket({ tags: [{ slug: 'tech' }] }))];
    const { source } = await openSourceOnMockServer(POLYMARKET, { '/markets/keyset': { markets } });
    const category = async () => (await source.questions([id], 'reader')).found[0].category;
    expect(await category()).toBe('Science and tech');
    await collectListings(source.crawlOpen());
    expect(await category()).toBe('Politics');
  });
});
