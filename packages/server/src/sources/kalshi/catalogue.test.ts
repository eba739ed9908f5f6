import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { DAY, HOUR } from '@foreword/domain/time';
import { aMarket, anEvent, aSeries, aSettledMarket, KALSHI } from '../../../../../test/sources/kalshi';
import { scripted } from '../../../../../test/sources/scripted';
import { idsIn, listingsOf, NOW, outcomesIn, status } from '../../../../../test/sources/wire';
import { SourceUnavailable } from '../source';

const { id } = KALSHI.question;
const eventOf = (...markets) => ({ events: [anEvent({ markets })] });
const unreadable = (ticker: string) => aMarket({ ticker, last_price_dollars: 42 });

describe('the open crawl', () => {
  test('takes the series from the event, not from its ticker, and the category from the series', async () => {
    const event = anEvent({ category: 'World', mutually_exclusive: true });
    const { source } = await scripted(KALSHI, { '/events': { events: [event] } });
    expect(await listingsOf(source.crawlOpen())).toMatchObject([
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
    const event = anEvent({
      series_ticker: 'NEW',
      title: '',
      category: 'Elections',
      markets: [aMarket({ title: 'Will **Ada**  win? ' })],
    });
    const { source } = await scripted(KALSHI, { '/events': { events: [event] } });
    expect(await listingsOf(source.crawlOpen())).toMatchObject([
      { title: 'Will Ada win?', seriesTitle: 'Will Ada win?', category: 'Politics' },
    ]);
  });

  test('maps each market of an open event, and leaves out those not yet open', async () => {
    const markets = [aMarket(), aSettledMarket({ ticker: 'B' }), aMarket({ ticker: 'C', status: 'initialized' })];
    const { source } = await scripted(KALSHI, { '/events': eventOf(...markets) });
    expect(outcomesIn(await listingsOf(source.crawlOpen()))).toMatchObject([{ status: 'open' }, { status: 'settled' }]);
    expect(source.health().recordsSkipped).toEqual({});
  });

  test('filters by status alone, and follows the cursor past an empty page', async () => {
    const { source, wire } = await scripted(KALSHI, {
      '/events': (query) => (query.has('cursor') ? eventOf(aMarket()) : { events: [], cursor: 'a+b=' }),
    });
    expect(idsIn(await listingsOf(source.crawlOpen()))).toEqual([id]);
    expect(wire.asked('/events')[1]).toEqual({
      status: 'open',
      with_nested_markets: 'true',
      limit: '200',
      cursor: 'a+b=',
    });
  });

  test('carries no link to the venue', async () => {
    const links = { contract_url: 'https://kalshi.com/a.pdf', settlement_sources: [{ url: 'https://kalshi.com' }] };
    const { source } = await scripted(KALSHI, {
      '/series': { series: [aSeries(links)] },
      '/events': { events: [anEvent({ ...links, markets: [aMarket({ rules_secondary: 'See kalshi.com/terms.' })] })] },
    });
    expect(JSON.stringify([await source.series(), await listingsOf(source.crawlOpen())])).not.toContain('kalshi.com');
  });

  test('skips and counts an unreadable record, and reads the rest of its page', async () => {
    const events = [null, anEvent({ markets: [aMarket(), unreadable('B'), aMarket({ ticker: 'C' })] })];
    const { source } = await scripted(KALSHI, { '/events': { events } });
    expect(idsIn(await listingsOf(source.crawlOpen()))).toEqual([id, 'kalshi:C']);
    expect(source.health().recordsSkipped).toEqual({
      'event: unreadable shape': 1,
      'market: unreadable last_price_dollars': 1,
    });
  });

  test('gives what it could read but does not pass for complete when most of a page is unreadable', async () => {
    const readable = eventOf(...['A', 'B', 'C'].map((ticker) => aMarket({ ticker })));
    const { source } = await scripted(KALSHI, {
      '/events': (query) =>
        query.has('cursor') ? readable : { ...eventOf(unreadable('X'), unreadable('Y')), cursor: '2' },
    });
    const listings = [];
    await expect(listingsOf(source.crawlOpen(), listings)).rejects.toThrow('changed its format');
    expect(outcomesIn(listings)).toHaveLength(3);
  });

  test('does not pass for complete when events stop carrying their markets', async () => {
    const events = ['A', 'B'].map((event_ticker) => anEvent({ event_ticker, markets: undefined }));
    const { source } = await scripted(KALSHI, { '/events': { events } });
    await expect(listingsOf(source.crawlOpen())).rejects.toThrow('changed its format');
  });
});

describe('series', () => {
  test('same-titled twins are both listed, under their own ids', async () => {
    const series = [aSeries(), aSeries({ ticker: 'RAIN', title: 'Rain in Leeds ', category: 'Unheard of' })];
    const { source } = await scripted(KALSHI, { '/series': { series } });
    expect(await source.series()).toMatchObject([
      { id: 'kalshi:RAIN', title: 'Rain in Leeds', category: 'Other' },
      { id: 'kalshi:KXRAIN', title: 'Rain in Leeds', category: 'Climate' },
    ]);
  });

  test('are read whole once, and after that only as they change', async () => {
    let now = NOW;
    const { source, wire } = await scripted(KALSHI, {}, { clock: { now: () => now } });
    await Promise.all([source.series(), source.event(KALSHI.eventId), listingsOf(source.crawlOpen())]);
    wire.routes['/series'] = { series: [aSeries({ ticker: 'SNOW' })] };
    now += DAY;
    expect(await source.series()).toHaveLength(2);
    expect(wire.asked('/series')).toEqual([{}, { min_updated_ts: String((NOW - HOUR) / 1000) }]);
  });

  test("a series' settled events include those whose markets are archived, newest first", async () => {
    const archived = aSettledMarket({ ticker: 'OLD-1', event_ticker: 'OLD', settlement_ts: '2029-01-01T00:00:00Z' });
    const { source } = await scripted(KALSHI, {
      '/events': {
        events: [anEvent({ event_ticker: 'OLD', markets: undefined }), anEvent({ markets: [aSettledMarket()] })],
      },
      '/historical/markets': { markets: [archived] },
    });
    expect(idsIn(await source.settledEvents(KALSHI.seriesId))).toEqual([id, 'kalshi:OLD-1']);
  });
});

describe('the settled crawl', () => {
  test('keeps combinations out, and uses one time filter', async () => {
    const combination = aSettledMarket({ ticker: 'COMBO', mve_collection_ticker: 'COMBOS' });
    const { source, wire } = await scripted(KALSHI, { '/markets': { markets: [combination, aSettledMarket()] } });
    expect(idsIn(await listingsOf(source.crawlSettled(5000)))).toEqual([id]);
    expect(wire.asked('/markets')).toEqual([
      { status: 'settled', mve_filter: 'exclude', min_settled_ts: '5', limit: '1000' },
    ]);
  });

  test('asks for an unknown event once', async () => {
    const { source, wire } = await scripted(KALSHI);
    await listingsOf(source.crawlSettled(0));
    expect(await listingsOf(source.crawlSettled(0))).toMatchObject([{ title: 'How much rain will Leeds get?' }]);
    expect(wire.asked('/events')).toMatchObject([{ tickers: 'RAIN-30MAR' }]);
  });
});

describe('questions by id', () => {
  const lookUp = async (routes, ids = [id, 'kalshi:GONE']) => {
    const { source } = await scripted(KALSHI, routes);
    const { found, missing } = await source.questions(ids, 'reader');
    return { found: idsIn(found), missing };
  };

  test('are missing only when the archive lacks them too', async () => {
    const routes = { '/markets': { markets: [] }, '/historical/markets': { markets: [aSettledMarket()] } };
    expect(await lookUp(routes)).toEqual({ found: [id], missing: ['kalshi:GONE'] });
  });

  test.each([
    ['the archive cannot be asked', { '/historical/markets': status(500) }],
    ['the archive has moved', { '/historical/markets': status(404) }],
    ['the source ignores the filter', { '/markets': { markets: [aMarket(), aMarket({ ticker: 'UNASKED' })] } }],
    ['a record cannot be identified', { '/markets': { markets: [aMarket(), { id: 'GONE' }] } }],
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
      '/markets': (query) => (query.has('cursor') ? { markets: [aMarket()] } : { markets: [], cursor: 'on' }),
    };
    expect(await lookUp(routes, [id])).toEqual({ found: [id], missing: [] });
  });

  test('never make an address longer than the source accepts', async () => {
    const { source, wire } = await scripted(KALSHI, { '/markets': { markets: [] } });
    const ids = range(200).map((number) => `kalshi:${number}${'('.repeat(140)}`);
    expect((await source.questions(ids, 'unconfirmed')).missing).toEqual(ids);
    expect(Math.max(...wire.requests.map(({ target }) => target.length))).toBeLessThan(16_000);
  });
});

describe('an event by id', () => {
  test('has its archived outcomes beside the others, each once', async () => {
    const markets = [aSettledMarket(), aSettledMarket({ ticker: 'OLD' })];
    const { source } = await scripted(KALSHI, { '/historical/markets': { markets } });
    expect(idsIn([await source.event(KALSHI.eventId)])).toEqual([id, 'kalshi:OLD']);
  });

  test("is not missing on a proxy's word", async () => {
    const { source } = await scripted(KALSHI, {
      '/events/RAIN-30MAR': () => new Response('<h1>Not found', { status: 404 }),
    });
    await expect(source.event(KALSHI.eventId)).rejects.toThrow(SourceUnavailable);
  });
});

test('a ticker reaches an address only encoded, with its case kept', async () => {
  const ticker = 'a.B(1)/../series?x=1&y#%2e+';
  const { source, wire } = await scripted(KALSHI, { '/markets': { markets: [] } });
  await source.event(`kalshi:${ticker}`);
  await source.questions([`kalshi:${ticker}`], 'reader');
  expect(wire.requests[0].target).toBe(`/events/${encodeURIComponent(ticker)}?with_nested_markets=true`);
  expect(wire.asked('/markets')).toEqual([{ tickers: ticker, limit: '1000' }]);
});
