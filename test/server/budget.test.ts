import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildRequestPath } from '@foreword/domain/market';
import { HOUR, MINUTE, SECOND, toInstant } from '@foreword/domain/time';
import { QUESTIONS } from '../../dev/market/samples';
import { startRig } from './rig';
import { numberedEvents } from './stock';

const from = (client) => ({ 'x-forwarded-for': client });
const tally = async (requests) => countBy(await Promise.all(requests), ({ status }) => status);
const BEHIND_A_PROXY = { RATE_LIMIT: '600', TRUSTED_PROXIES: '127.0.0.1' };

describe("the source's budget", () => {
  it.each(['question', 'depth', 'trades', 'history'])('pays once for a crowd that asks for one %s', async (name) => {
    const { clock, exchange, get } = await startRig();
    clock.advance(HOUR);
    const asked = exchange.requestCount();

    expect(await tally(range(100).map(() => get(buildRequestPath(name, { id: QUESTIONS.fedCut }))))).toEqual({
      200: 100,
    });
    expect(exchange.requestCount() - asked).toBe(1);
  });

  it('pays for many different ladders by the batch', async () => {
    const { exchange, get } = await startRig({
      stock: numberedEvents(100),
      pace: { source: { requestsPerSecond: 4 } },
    });

    expect(await tally(range(100).map((n) => get(buildRequestPath('depth', { id: `kalshi:Q${n}` }))))).toEqual({
      200: 100,
    });
    expect(exchange.requestCount('/orderbook')).toBeLessThan(25);
  });

  it('waits for a queued batch of ladders instead of returning expired ones', async () => {
    const pace = { staleTimeout: 1, source: { requestsPerSecond: 20 } };
    const { call, clock } = await startRig({ stock: numberedEvents(150), pace });
    const fetchLadders = () => Promise.all(range(150).map((index) => call('depth', { id: `kalshi:Q${index}` })));
    await fetchLadders();
    clock.advance(30 * SECOND);

    expect(countBy(await fetchLadders(), ({ fetchedAt }) => fetchedAt)).toEqual({ [toInstant(clock.now())]: 150 });
  });

  it("limits one client's Polymarket ladders, which cannot be batched", async () => {
    const { get } = await startRig({ env: { ...BEHIND_A_PROXY, RATE_LIMIT: '20' } });
    const getLadder = (id, client) => get(buildRequestPath('depth', { id }), from(client));
    const ids = [QUESTIONS.tradeDeal, QUESTIONS.teams, QUESTIONS.overUnder];

    expect(await tally(ids.map((id) => getLadder(id, '203.0.113.1')))).toEqual({ 200: 2, 429: 1 });
    expect(await tally(ids.map((id) => getLadder(id, '203.0.113.2')))).toEqual({ 200: 3 });
  });

  it("goes only so far on one client's made-up ids, and still serves everything else", async () => {
    const { clock, exchange, get } = await startRig({ env: BEHIND_A_PROXY });
    const madeUp = (n) => get(buildRequestPath('question', { id: `kalshi:MADE-UP-${n}` }), from('203.0.113.1'));
    const asked = exchange.requestCount();

    expect(await tally(range(100).map(madeUp))).toEqual({ 404: 20, 429: 80 });
    expect(exchange.requestCount() - asked).toBeLessThanOrEqual(40);
    expect((await get(buildRequestPath('question', { id: QUESTIONS.archived }), from('203.0.113.2'))).status).toBe(200);
    expect((await get(buildRequestPath('history', { id: QUESTIONS.fedCut }), from('203.0.113.1'))).status).toBe(200);

    clock.advance(MINUTE + SECOND);
    expect((await madeUp(100)).status).toBe(404);
  });

  it("goes only so far on one client's walk through real questions", async () => {
    const { get } = await startRig({ stock: numberedEvents(100), env: BEHIND_A_PROXY });
    const tape = (n, client) => get(buildRequestPath('trades', { id: `kalshi:Q${n}` }), from(client));

    expect(await tally(range(99).map((n) => tape(n, '203.0.113.1')))).toEqual({ 200: 60, 429: 39 });
    expect((await tape(99, '203.0.113.2')).status).toBe(200);
  });

  it("answers one client's surplus look-ups from the catalogue", async () => {
    const { clock, exchange, statusOf } = await startRig({ stock: numberedEvents(10), env: { RATE_LIMIT: '30' } });
    clock.advance(HOUR);
    const countBefore = exchange.requestCount();

    for (const index of range(10)) expect(await statusOf('lookup', { ids: `kalshi:Q${index}` })).toBe(200);

    expect(exchange.requestCount() - countBefore).toBe(3);
  });

  it('refuses at once what its queue has no room for', async () => {
    const pace = { source: { requestsPerSecond: 4, queueLimit: 4 } };
    const { get } = await startRig({ stock: numberedEvents(60), env: BEHIND_A_PROXY, pace });
    const requests = range(60).map((n) =>
      get(buildRequestPath('trades', { id: `kalshi:Q${n}` }), from(`203.0.113.${n}`)),
    );

    expect(Object.keys(await tally(requests))).toEqual(['200', '503']);
  });
});

describe('the rate limit', () => {
  it('says when to come back, and spares the health checks', async () => {
    const { get } = await startRig({ env: { RATE_LIMIT: '2' } });
    await Promise.all([get('/lobby'), get('/vault')]);
    const refused = await get('/categories');

    expect([refused.status, (await refused.json()).error]).toEqual([429, 'Too Many Requests']);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await tally([get('/health'), get('/ready')])).toEqual({ 200: 2 });
  });

  it.each([
    ['ignores forwarding headers by default', '', { 200: 2, 429: 3 }],
    ['ignores them from anyone but the proxy', '10.0.0.0/8', { 200: 2, 429: 3 }],
    ['counts each client that the proxy names', '127.0.0.1', { 200: 5 }],
  ])('%s', async (_title, TRUSTED_PROXIES, statuses) => {
    const { get } = await startRig({ env: { RATE_LIMIT: '2', TRUSTED_PROXIES } });

    expect(await tally(range(5).map((n) => get('/lobby', from(`203.0.113.${n}`))))).toEqual(statuses);
  });

  it('ignores the addresses that a client puts before the one that the proxy adds', async () => {
    const { get } = await startRig({ env: { RATE_LIMIT: '2', TRUSTED_PROXIES: '127.0.0.1' } });
    const requests = range(5).map((n) => get('/lobby', from(`198.51.100.${n}, 203.0.113.1`)));

    expect(await tally(requests)).toEqual({ 200: 2, 429: 3 });
  });
});
