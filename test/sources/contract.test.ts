import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { DAY, toInstant } from '@foreword/domain/time';
import { CursorRefused, SourceUnavailable } from '@foreword/server/sources/source';
import { QUESTIONS } from '../../dev/market/samples';
import { openSourceOnExchange } from './exchange';
import { collectListings, listOutcomes, listQuestionIds, NOW } from './mockServer';
import { assertDepth, assertHistory, assertListings, assertTrades } from './wellFormed';

const today = { since: NOW - DAY };

describe.each([
  ['kalshi', QUESTIONS.fedCut],
  ['polymarket', QUESTIONS.tradeDeal],
])('%s', (name, id) => {
  const unknownId = `${name}:999999999`;

  async function start(pace?) {
    const { source, exchange } = await openSourceOnExchange(name, pace);
    const lookUp = async () => listOutcomes((await source.questions([id], 'reader')).found)[0];
    const command = (type: string, details = {}) => exchange.command({ type, id, ...details });
    const fault = (fault: string) => exchange.command({ type: 'fault', at: 'exchange', fault });
    return { source, exchange, lookUp, command, fault, question: await lookUp() };
  }

  test('crawls each open question once, well formed, and skips none', async () => {
    const { source } = await start();
    const listings = await collectListings(source.crawlOpen());
    assertListings(listings);
    expect(listQuestionIds(listings)).toContain(id);
    expect(new Set(listQuestionIds(listings)).size).toBe(listQuestionIds(listings).length);
    expect(source.health()).toMatchObject({ state: 'up', lastAnswerAt: toInstant(NOW) });
    expect(source.health().recordsSkipped).toEqual({});
  });

  test('tells the same of a question by its id, by its event and in the crawl', async () => {
    const { source } = await start();
    const [byId] = (await source.questions([id, id], 'unconfirmed')).found;
    const event = await source.event(byId.id);
    expect({ ...event, outcomes: event.outcomes.filter((outcome) => outcome.id === id) }).toEqual(byId);
    expect(await collectListings(source.crawlOpen())).toContainEqual(event);
  });

  test.each(['yes', 'no', 'void'])('follows a question as it closes, settles %s and is archived', async (result) => {
    const { source, lookUp, command } = await start();
    command('close');
    expect(await lookUp()).toMatchObject({ status: 'closed', result: 'none', tradingEndedAt: null });

    command('settle', { result });
    const settled = { id, status: 'settled', result, settledAt: toInstant(NOW), tradingEndedAt: toInstant(NOW) };
    expect(listOutcomes(await collectListings(source.crawlSettled(NOW)))).toMatchObject([settled]);

    command('archive');
    expect(await lookUp()).toMatchObject(settled);
  });

  test('reports a result that is reversed or withdrawn', async () => {
    const { lookUp, command } = await start();
    command('settle', { result: 'yes' });
    command('reverse');
    expect(await lookUp()).toMatchObject({ result: 'no' });
    command('withdraw');
    expect(await lookUp()).toMatchObject({ status: 'closed', result: 'none' });
  });

  test("has nothing under an id that is unknown or removed, on the source's word", async () => {
    const { source, command } = await start();
    command('remove');
    expect(await source.questions([id, unknownId], 'reader')).toEqual({ found: [], missing: [id, unknownId] });
    expect(await source.event(unknownId)).toBeNull();
    expect(await source.settledEvents(unknownId)).toEqual([]);
  });

  test('asks about a thousand ids from as many readers in ten requests', async () => {
    const { source, exchange } = await start();
    const before = exchange.requestCount();
    const answers = await Promise.all(range(1, 1001).map((key) => source.questions([`${name}:${key}`], 'unconfirmed')));
    expect(answers.flatMap(({ missing }) => missing)).toHaveLength(1000);
    expect(exchange.requestCount() - before).toBe(10);
  });

  test("lists a series' settled events", async () => {
    const { source } = await start();
    const recent = await collectListings(source.crawlSettled(NOW - 30 * DAY));
    const lists = await Promise.all(recent.map(({ seriesId }) => source.settledEvents(seriesId)));
    assertListings([...recent, ...lists.flat()]);
    expect(new Set(listOutcomes(lists.flat()).map(({ status }) => status))).toEqual(new Set(['settled']));
    lists.forEach((events, i) => expect(events.filter(({ seriesId }) => seriesId !== recent[i].seriesId)).toEqual([]));
  });

  test('gives a book as bids on both sides, in whole points, best first', async () => {
    const { source, question, command } = await start();
    assertDepth(await source.depth(question));
    const levels = (...pairs) => pairs.map(([price, size]) => ({ price, size }));
    command('setBook', { yes: levels([12, 1], [28.5, 4], [29.4, 6]), no: levels([0.2, 3], [57, 9]) });
    expect(await source.depth(question)).toMatchObject({ yes: levels([29, 10], [12, 1]), no: levels([57, 9], [1, 3]) });
    command('setBook', { yes: [], no: [] });
    expect(await source.depth(question)).toMatchObject({ yes: [], no: [] });
  });

  test("pages through the day's trades, each once, and refuses a cursor that it never gave", async () => {
    const { source, question, command } = await start();
    command('clearTrades');
    command('addTrades', { count: 250, side: 'no' });
    const items = [];
    for (let cursor; cursor !== null;) {
      const page = await source.trades(question, { ...today, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    assertTrades({ items });
    expect(items.map(({ side }) => side)).toEqual(Array(250).fill('no'));
    await expect(source.trades(question, { ...today, cursor: 'made up' })).rejects.toThrow(CursorRefused);
  });

  test.each([1, 7, 30])('draws %i days of history from their start to the current price', async (days) => {
    const { source, question } = await start();
    const from = NOW - days * DAY;
    const history = await source.history(question, { from, to: NOW });
    assertHistory(history);
    expect((Date.parse(history.items[0].at) - from) / (days * DAY)).toBeCloseTo(0, 1);
    expect(history.items.at(-1)).toEqual({ questionId: id, at: toInstant(NOW), price: question.yesPrice });
  });

  describe.each(['429', '5xx', 'down', 'cutOff', 'oversized', 'html', 'changedField'])('with fault %s', (faultName) => {
    const smallBodyLimit = { bodyLimit: 2 ** 21 };

    test('reports a question as neither found nor missing', async () => {
      const { source, fault } = await start(smallBodyLimit);
      fault(faultName);
      expect(await source.questions([id], 'reader')).toEqual({ found: [], missing: [] });
    });

    test('rejects catalogue calls instead of returning empty lists', async () => {
      const { source, command, fault } = await start(smallBodyLimit);
      command('settle', { result: 'yes' });
      const [event] = (await source.questions([id], 'reader')).found;
      fault(faultName);
      await expect(collectListings(source.crawlOpen())).rejects.toThrow(SourceUnavailable);
      await expect(collectListings(source.crawlSettled(0))).rejects.toThrow(SourceUnavailable);
      await expect(source.event(event.id)).rejects.toThrow(SourceUnavailable);
      await expect(source.settledEvents(event.seriesId)).rejects.toThrow(SourceUnavailable);
    });

    test('rejects depth, trades and history calls instead of returning empty lists', async () => {
      const { source, question, fault } = await start(smallBodyLimit);
      fault(faultName);
      await expect(source.depth(question)).rejects.toThrow(SourceUnavailable);
      await expect(source.trades(question, today)).rejects.toThrow(SourceUnavailable);
      await expect(source.history(question, { from: NOW - 30 * DAY, to: NOW })).rejects.toThrow(SourceUnavailable);
    });

    test('recovers once the fault is cleared', async () => {
      const { exchange, lookUp, fault } = await start(smallBodyLimit);
      fault(faultName);
      await lookUp();
      exchange.command({ type: 'clearFault' });
      expect(await lookUp()).toMatchObject({ id, status: 'open' });
    });
  });

  test('ends a crawl whose cursor loops with an error', async () => {
    const { source, fault } = await start();
    fault('loopingCursor');
    await expect(collectListings(source.crawlOpen())).rejects.toThrow('loop');
  });
});
