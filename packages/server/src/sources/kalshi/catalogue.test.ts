import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { DAY, HOUR } from '@foreword/domain/time';
import { buildEvent, buildMarket, buildSeries, buildSettledMarket, KALSHI } from '../../../../../test/sources/kalshi';
import { collectListings, listOutcomes, listQuestionIds, NOW, status } from '../../../../../test/sources/mockServer';
import { openSourceOnMockServer } from '../../../../../test/sources/mockSource';
import { SourceUnavailable } from '../source';

const { id } = KALSHI.question;
const buildEventPage = (...markets) => ({ events: [buildEvent({ markets })] });
const unreadable = (ticker: string) => buildMarket({ ticker, last_price_dollars: 42 });

describe('the open crawl', () => {
  test('takes the series from the event, not from its ticker, and the category from the series', async () => {
    const event = buildEvent({ category: 'World', mutually_exclusive: true });
    const { source } = await openSourceOnMockServer(KALSHI, { '/events': { events: [event] } });
    expect(await collectListings(source.crawlOpen())).toMatchObject([
      {
        id: 'kalshi:RAIN-30MAR',
        seriesId: 'kalshi:KXRAIN',
        seriesTitle: 'Rain in Leeds',
        category: 'Climate',
        exclusive: true,
      },
    ]);
  });

  test('lets an event speak for a series that is not listed yet, and a market for an untitled event', async () => {
    const event = buildEvent({
      series_ticker: 'NEW',
      title: '',
      category: 'Elections',
      markets: [buildMarket({ title: 'Will **Ada**  win? ' })],
    });
    const { source } = await openSourceOnMockServer(KALSHI, { '/events': { events: [event] } });
    expect(await collectListings(source.crawlOpen())).toMatchObject([
      { title: 'Will Ada win?', seriesTitle: 'Will Ada win?', category: 'Politics' },
    ]);
  });

  test('maps each market of an open event, and leaves out those not yet open', async () => {
    const markets = [
      buildMarket(),
      buildSettledMarket({ ticker: 'B' }),
      buildMarket({ ticker: 'C', status: 'initialized' }),
    ];
    const { source } = await openSourceOnMockServer(KALSHI, { '/events': buildEventPage(...markets) });
    expect(listOutcomes(await collectListings(source.crawlOpen()))).toMatchObject([
      { status: 'open' },
      { status: 'settled' },
    ]);
    expect(source.health().recordsSkipped).toEqual({});
  });

  test('filters by status alone, and follows the cursor past an empty page', async () => {
    const { source, mockServer } = await openSourceOnMockServer(KALSHI, {
      '/events': (query) => (query.has('cursor') ? buildEventPage(buildMarket()) : { events: [], cursor: 'a+b=' }),
    });
    expect(listQuestionIds(await collectListings(source.crawlOpen()))).toEqual([id]);
    expect(mockServer.getQueries('/events')[1]).toEqual({
      status: 'open',
      with_nested_markets: 'true',
      limit: '200',
      cursor: 'a+b=',
    });
  });

  test('carries no link to the venue', async () => {
    const links = { contract_url: 'https://kalshi.com/a.pdf', settlement_sources: [{ url: 'https://kalshi.com' }] };
    const { source } = await openSourceOnMockServer(KALSHI, {
      '/series': { series: [buildSeries(links)] },
      '/events': {
        events: [buildEvent({ ...links, markets: [buildMarket({ rules_secondary: 'See kalshi.com/terms.' })] })],
      },
    });
    expect(JSON.stringify([await source.series(), await collectListings(source.crawlOpen())])).not.toContain(
      'kalshi.com',
    );
  });

  test('skips and counts an unreadable record, and reads the rest of its page', async () => {
    const events = [null, buildEvent({ markets: [buildMarket(), unreadable('B'), buildMarket({ ticker: 'C' })] })];
    const { source } = await openSourceOnMockServer(KALSHI, { '/events': { events } });
    expect(listQuestionIds(await collectListings(source.crawlOpen()))).toEqual([id, 'kalshi:C']);
    expect(source.health().recordsSkipped).toEqual({
      'event: unreadable shape': 1,
      'market: unreadable last_price_dollars': 1,
    });
  });

  test('gives what it could read but does not pass for complete when most of a page is unreadable', async () => {
    const readable = buildEventPage(...['A', 'B', 'C'].map((ticker) => buildMarket({ ticker })));
    const { source } = await openSourceOnMockServer(KALSHI, {
      '/events': (query) =>
        query.has('cursor') ? readable : { ...buildEventPage(unreadable('X'), unreadable('Y')), cursor: '2' },
    });
    const listings = [];
    await expect(collectListings(source.crawlOpen(), listings)).rejects.toThrow('changed its format');
    expect(listOutcomes(listings)).toHaveLength(3);
  });

  test('does not pass for complete when events stop carrying their markets', async () => {
    const events = ['A', 'B'].map((event_ticker) => buildEvent({ event_ticker, markets: undefined }));
    const { source } = await openSourceOnMockServer(KALSHI, { '/events': { events } });
    await expect(collectListings(source.crawlOpen())).rejects.toThrow('changed its format');
  });
});

describe('series', () => {
  test('same-titled twins are both listed, under their own ids', async () => {
    const series = [buildSeries(), buildSeries({ ticker: 'RAIN', title: 'Rain in Leeds ', category: 'Unheard of' })];
    const { source } = await openSourceOnMockServer(KALSHI, { '/series': { series } });
    expect(await source.series()).toMatchObject([
      { id: 'kalshi:RAIN', title: 'Rain in Leeds', category: 'Other' },
      { id: 'kalshi:KXRAIN', title: 'Rain in Leeds', category: 'Climate' },
    ]);
  });

  test('are read whole once, and after that only as they change', async () => {
    let now = NOW;
    const { source, mockServer } = await openSourceOnMockServer(KALSHI, {}, { clock: { now: () => now } });
    await Promise.all([source.series(), source.event(KALSHI.eventId), collectListings(source.crawlOpen())]);
    mockServer.routes['/series'] = { series: [buildSeries({ ticker: 'SNOW' })] };
    now += DAY;
    expect(await source.series()).toHaveLength(2);
    expect(mockServer.getQueries('/series')).toEqual([{}, { min_updated_ts: String((NOW - HOUR) / 1000) }]);
  });

  test("a series' settled events include those whose markets are archived, newest first", async () => {
    const archived = buildSettledMarket({
      ticker: 'OLD-1',
      event_ticker: 'OLD',
      settlement_ts: '2029-01-01T00:00:00Z',
    });
    const { source } = await openSourceOnMockServer(KALSHI, {
      '/events': {
        events: [
          buildEvent({ event_ticker: 'OLD', markets: undefined }),
          buildEvent({ markets: [buildSettledMarket()] }),
        ],
      },
      '/historical/markets': { markets: [archived] },
    });
    expect(listQuestionIds(await source.settledEvents(KALSHI.seriesId))).toEqual([id, 'kalshi:OLD-1']);
  });
});

describe('the settled crawl', () => {
  test('keeps combinations out, and uses one time filter', async () => {
    const combination = buildSettledMarket({ ticker: 'COMBO', mve_collection_ticker: 'COMBOS' });
    const { source, mockServer } = await openSourceOnMockServer(KALSHI, {
      '/markets': { markets: [combination, buildSettledMarket()] },
    });
    expect(listQuestionIds(await collectListings(source.crawlSettled(5000)))).toEqual([id]);
    expect(mockServer.getQueries('/markets')).toEqual([
      { status: 'settled', mve_filter: 'exclude', min_settled_ts: '5', limit: '1000' },
    ]);
  });

  test('asks for an unknown event once', async () => {
    const { source, mockServer } = await openSourceOnMockServer(KALSHI);
    await collectListings(source.crawlSettled(0));
    expect(await collectListings(source.crawlSettled(0))).toMatchObject([{ title: 'How much rain will Leeds get?' }]);
    expect(mockServer.getQueries('/events')).toMatchObject([{ tickers: 'RAIN-30MAR' }]);
  });
});

describe('questions by id', () => {
  const lookUp = async (routes, ids = [id, 'kalshi:GONE']) => {
    const { source } = await openSourceOnMockServer(KALSHI, routes);
    const { found, missing } = await source.questions(ids, 'reader');
    return { found: listQuestionIds(found), missing };
  };

  test('are missing only when the archive lacks them too', async () => {
    const routes = { '/markets': { markets: [] }, '/historical/markets': { markets: [buildSettledMarket()] } };
    expect(await lookUp(routes)).toEqual({ found: [id], missing: ['kalshi:GONE'] });
  });

  test.each([
    ['the archive cannot be asked', { '/historical/markets': status(500) }],
    ['the archive has moved', { '/historical/markets': status(404) }],
    ['the source ignores the filter', { '/markets': { markets: [buildMarket(), buildMarket({ ticker: 'UNASKED' })] } }],
    ['a record cannot be identified', { '/markets': { markets: [buildMarket(), { id: 'GONE' }] } }],
  ])('are not missing when %s', async (_, routes) => {
    expect(await lookUp(routes)).toEqual({ found: [id], missing: [] });
  });

  test.each([
    ['they are unreadable', { '/markets': { markets: [unreadable('RAIN-30MAR-T5')] } }],
    ['their event cannot be found', { '/events': { events: [] } }],
  ])('are neither found nor missing when %s', async (_, routes) => {
    expect(await lookUp(routes)).toEqual({ found: [], missing: ['kalshi:GONE'] });
  });

  test('are found on a later page too', async () => {
    const routes = {
      '/markets': (query) => (query.has('cursor') ? { markets: [buildMarket()] } : { markets: [], cursor: 'on' }),
    };
    expect(await lookUp(routes, [id])).toEqual({ found: [id], missing: [] });
  });

  test('never make an address longer than the source accepts', async () => {
    const { source, mockServer } = await openSourceOnMockServer(KALSHI, { '/markets': { markets: [] } });
    const ids = range(200).map((number) => `kalshi:${number}${'('.repeat(140)}`);
    expect((await source.questions(ids, 'unconfirmed')).missing).toEqual(ids);
    expect(Math.max(...mockServer.requests.map(({ target }) => target.length))).toBeLessThan(16_000);
  });
});

describe('an event by id', () => {
  test('has its archived outcomes beside the others, each once', async () => {
    const markets = [buildSettledMarket(), buildSettledMarket({ ticker: 'OLD' })];
    const { source } = await openSourceOnMockServer(KALSHI, { '/historical/markets': { markets } });
    expect(listQuestionIds([await source.event(KALSHI.eventId)])).toEqual([id, 'kalshi:OLD']);
  });

  test("is not missing on a proxy's word", async () => {
    const { source } = await openSourceOnMockServer(KALSHI, {
      '/events/RAIN-30MAR': () => new Response('<h1>Not found', { status: 404 }),
    });
    await expect(source.event(KALSHI.eventId)).rejects.toThrow(SourceUnavailable);
  });
});

test('a ticker reaches an address only encoded, with its case kept', async () => {
  const ticker = 'a.B(1)/../series?x=1&y#%2e+';
  const { source, mockServer } = await openSourceOnMockServer(KALSHI, { '/markets': { markets: [] } });
  await source.event(`kalshi:${ticker}`);
  await source.questions([`kalshi:${ticker}`], 'reader');
  expect(mockServer.requests[0].target).toBe(`/events/${encodeURIComponent(ticker)}?with_nested_markets=true`);
  expect(mockServer.getQueries('/markets')).toEqual([{ tickers: ticker, limit: '1000' }]);
});
