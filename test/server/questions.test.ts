import { describe, expect, it } from 'vitest';

import { DAY, MINUTE, SECOND, toInstant } from '@foreword/domain/time';
import { QUESTIONS } from '../../dev/market/samples';
import { idsOf, startRig, waitUntil } from './rig';
import { numberedEvents } from './stock';

describe.each([QUESTIONS.payrolls, QUESTIONS.tradeDeal])('%s, with no background refresh', (id) => {
  it('shows its settlement, a correction and a withdrawal, alone and in a look-up', async () => {
    const { call, clock, exchange } = await startRig();
    const after = (command) => {
      exchange.command({ id, ...command });
      clock.advance(MINUTE + SECOND);
    };

    after({ type: 'settle', result: 'yes' });
    expect(await call('question', { id })).toMatchObject({ status: 'settled', result: 'yes' });
    after({ type: 'reverse' });
    expect((await call('lookup', { ids: id })).items).toMatchObject([{ result: 'no' }]);
    after({ type: 'withdraw' });
    expect(await call('question', { id })).toMatchObject({ result: 'none', fetchedAt: toInstant(clock.now()) });
  });

  it('is missing once the source says so, until it returns', async () => {
    const { call, clock, exchange, statusOf } = await startRig();

    exchange.command({ type: 'remove', id });
    clock.advance(MINUTE + SECOND);
    expect(await call('lookup', { ids: id })).toEqual({ items: [], missing: [id], unavailable: [] });
    for (const name of ['question', 'depth', 'trades', 'history']) expect(await statusOf(name, { id })).toBe(404);

    exchange.command({ type: 'relist', id });
    clock.advance(MINUTE + SECOND);
    expect(await call('question', { id })).toMatchObject({ status: 'open' });
  });
});

describe('a question that only the archive has', () => {
  it('is found with its event, and its history ends where trading did', async () => {
    const { call } = await startRig();
    const question = await call('question', { id: QUESTIONS.archived });
    const history = await call('history', { id: question.id, days: '7' });
    const beforeClose = (point) => Date.parse(question.tradingEndedAt) - Date.parse(point.at);

    expect(question).toMatchObject({ status: 'settled', result: 'no' });
    expect(idsOf((await call('outcomes', { eventId: question.eventId })).items)).toContain(question.id);
    expect(beforeClose(history.items[0])).toBeLessThanOrEqual(7 * DAY);
    expect(beforeClose(history.items.at(-1))).toBeGreaterThanOrEqual(0);
  });
});

describe('a look-up', () => {
  it('tells found from missing, and both from a source that is switched off', async () => {
    const { call, statusOf } = await startRig({ env: { SOURCES: 'kalshi' } });
    const ids = [QUESTIONS.fedCut, 'kalshi:MADE-UP', QUESTIONS.tradeDeal, QUESTIONS.archived, QUESTIONS.fedCut];

    expect(await call('lookup', { ids: ids.join() })).toMatchObject({
      items: [{ id: QUESTIONS.fedCut }, { id: QUESTIONS.archived }],
      missing: ['kalshi:MADE-UP'],
      unavailable: [QUESTIONS.tradeDeal],
    });
    expect(await statusOf('question', { id: QUESTIONS.tradeDeal })).toBe(503);
  });
});

describe('the background refresh', () => {
  it('moves a question from the Lobby to closed, to the Vault, and back if it reopens', async () => {
    const { call, exchange, server } = await startRig({ stock: numberedEvents(1) });
    async function whereAfter(command) {
      exchange.command({ id: 'kalshi:Q0', ...command });
      await server.refresh();
      return {
        lobby: (await call('lobby')).mostTraded.length,
        search: (await call('search', { q: 'ballot' })).items.map(({ status }) => status),
        vault: (await call('vault')).items.map(({ result }) => result),
      };
    }

    expect(await whereAfter({ type: 'close' })).toEqual({ lobby: 0, search: ['closed'], vault: [] });
    expect(await whereAfter({ type: 'settle', result: 'yes' })).toEqual({ lobby: 0, search: [], vault: ['yes'] });
    expect(await whereAfter({ type: 'reverse' })).toEqual({ lobby: 0, search: [], vault: ['no'] });
    expect(await whereAfter({ type: 'reopen' })).toEqual({ lobby: 1, search: ['open'], vault: [] });
    expect(await whereAfter({ type: 'remove' })).toEqual({ lobby: 0, search: [], vault: [] });
  });

  it('checks busy questions between crawls, and leaves idle ones to the crawl', async () => {
    const { call, clock, exchange } = await startRig({ stock: numberedEvents(1100), pace: { pricesEvery: 50 } });
    const listedPrice = async (n) => {
      clock.advance(3 * SECOND);
      return (await call('search', { q: `ballot ${n}` })).items[0].topOutcomes[0].yesPrice;
    };
    const setPrice = (n, price) => exchange.command({ type: 'setPrice', id: `kalshi:Q${n}`, price });

    setPrice(1099, 60);
    await waitUntil(() => listedPrice(1099)).toBe(60);
    setPrice(0, 70);
    setPrice(1099, 70);

    await waitUntil(() => listedPrice(1099)).toBe(70);
    expect(await listedPrice(0)).toBe(50);
  });

  it('fills the Lobby from the first page of a cold start', async () => {
    const pace = { source: { requestsPerSecond: 2 } };
    const { call, get } = await startRig({ stock: numberedEvents(20_000), pace, cold: true });

    await waitUntil(async () => (await get('/ready')).status).toBe(200);

    expect((await call('lobby')).mostTraded).not.toEqual([]);
    expect((await (await get('/health')).json()).sources.kalshi.catalogueAgeSeconds).toBeNull();
  });
});
