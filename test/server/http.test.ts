import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { API, buildRequestPath } from '@foreword/domain/market';
import { HOUR, SECOND } from '@foreword/domain/time';
import { QUESTIONS } from '../../dev/market/samples';
import { EVERY_CALL } from './everyCall';
import { startRig } from './rig';

describe('every call', () => {
  it('may be kept by a shared cache, and is revalidated by a phone', async () => {
    const { get } = await startRig();
    expect(EVERY_CALL.map(([name]) => name)).toEqual(Object.keys(API));

    for (const [name, input] of EVERY_CALL) {
      const { headers } = await get(buildRequestPath(name, input));
      const again = await get(buildRequestPath(name, input), { 'if-none-match': `"other", ${headers.get('etag')}` });

      expect(headers.get('cache-control')).toMatch(/^public, max-age=0, s-maxage=[1-9]\d*$/);
      expect(headers.get('vary')).toBe('Accept-Encoding');
      expect(headers.get('access-control-allow-origin')).toBe('*');
      expect([again.status, again.headers.get('cache-control')]).toEqual([304, headers.get('cache-control')]);
    }
  });

  it('is described in /openapi.json', async () => {
    const { get } = await startRig({ cold: true });
    const { paths } = await (await get('/openapi.json')).json();

    for (const { path, input } of Object.values(API)) {
      const names = paths[path.replace(':id', '{id}')].get.parameters.map(({ name }) => name);
      expect(names).toEqual(expect.arrayContaining(Object.keys(input.shape)));
    }
  });
});

describe('an answer', () => {
  it('is compressed only for a client that accepts gzip', async () => {
    const { get } = await startRig();
    const answers = await Promise.all(
      ['br, gzip', 'identity', 'gzip;q=0'].map((accepted) => get('/lobby', { 'accept-encoding': accepted })),
    );

    expect(answers.map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null, null]);
    expect(await answers[0].text()).toBe(await answers[1].text());
  });

  it('gets a new ETag when it changes', async () => {
    const { clock, exchange, get } = await startRig();
    const address = buildRequestPath('question', { id: QUESTIONS.fedCut });
    const { headers } = await get(address);

    exchange.command({ type: 'setPrice', id: QUESTIONS.fedCut, price: 70 });
    clock.advance(16 * SECOND);

    expect(await (await get(address, { 'if-none-match': headers.get('etag') })).json()).toMatchObject({ yesPrice: 70 });
  });

  it('is kept by no cache while part of it is unavailable', async () => {
    const { get } = await startRig({ env: { SOURCES: 'kalshi' } });
    const { headers } = await get(buildRequestPath('lookup', { ids: QUESTIONS.tradeDeal }));

    expect(headers.get('cache-control')).toBe('no-store');
  });
});

describe('a bad request', () => {
  it('gets a 400 that names the fault, and costs the source nothing', async () => {
    const { exchange, get } = await startRig();
    const asked = exchange.requestCount();
    const faults = {
      '/questions/FED-MAR': /^id: .*kalshi:<ticker>/,
      [`/questions/kalshi:${'A'.repeat(200)}`]: /^id: .*160/,
      [`/questions/kalshi:${'A'.repeat(2000)}`]: /malformed/,
      '/questions/%E0%A4': /malformed/,
      '/questions': /eventId or ids/,
      '/questions?eventId=kalshi:A&ids=kalshi:B': /eventId or ids/,
      [`/questions?ids=${range(101).map((n) => `kalshi:Q${n}`)}`]: /^ids: .*100/,
      '/questions/kalshi:A/trades?side=buy': /^side: /,
      '/questions/kalshi:A/trades?since=today': /^since: /,
      '/questions/kalshi:A/trades?cursor=next': /^cursor: /,
      '/questions/kalshi:A/history?days=90': /^days: /,
      '/events': /^seriesId: /,
      '/events?seriesId=kalshi:A&cursor=e30': /^cursor: /,
      '/series?category=Gossip': /^category: /,
      '/series?cursor=1&cursor=2': /^cursor: /,
      '/search?q=%20': /^q: /,
      [`/search?q=${'a'.repeat(101)}`]: /^q: /,
      '/vault?cursor=W10': /^cursor: /,
    };

    for (const [address, message] of Object.entries(faults)) {
      const response = await get(address);
      expect([response.status, await response.json()], address).toEqual([
        400,
        { error: 'Bad Request', message: expect.stringMatching(message) },
      ]);
      expect(response.headers.get('cache-control')).toBe('no-store');
    }
    expect(exchange.requestCount()).toBe(asked);
  });

  it('gets a 404 for an unknown route, question or event', async () => {
    const { get, statusOf } = await startRig();

    expect((await get('/orders')).status).toBe(404);
    expect(await statusOf('question', { id: 'polymarket:1' })).toBe(404);
    expect(await statusOf('outcomes', { eventId: 'kalshi:NONE' })).toBe(404);
  });

  it("cannot steer a source's address with its id", async () => {
    const { statusOf } = await startRig();

    expect(await statusOf('outcomes', { eventId: 'kalshi:X/../FED-MAR' })).toBe(404);
    expect(await statusOf('outcomes', { eventId: 'kalshi:FED-MAR?x=' })).toBe(404);
    expect(await statusOf('question', { id: `${QUESTIONS.fedCut}&x=#` })).toBe(404);
  });
});

describe('an unexpected error', () => {
  it('gets a 500 that exposes no internals', async () => {
    const { clock, get } = await startRig();
    const { now } = clock;
    clock.now = () => {
      throw new Error('internal detail');
    };
    const response = await get(buildRequestPath('question', { id: QUESTIONS.fedCut }));
    clock.now = now;

    expect([response.status, await response.json()]).toEqual([
      500,
      { error: 'Internal Server Error', message: 'Something went wrong on the server.' },
    ]);
  });
});

describe('/health', () => {
  async function getHealthAfterFault(source, fault) {
    const { clock, exchange, get, server } = await startRig();
    exchange.command({ type: 'fault', at: 'exchange', source, fault });
    clock.advance(HOUR);
    await server.refresh();
    return (await get('/health')).json();
  }

  it("gives each source's state and the age of its catalogue", async () => {
    expect(await getHealthAfterFault('polymarket', '5xx')).toMatchObject({
      status: 'degraded',
      sources: {
        kalshi: { state: 'up', catalogueAgeSeconds: 0 },
        polymarket: { state: 'down', catalogueAgeSeconds: 3600 },
      },
    });
  });

  it('counts skipped records by cause', async () => {
    const { sources } = await getHealthAfterFault('kalshi', 'changedField');

    expect(sources.kalshi.recordsSkipped['market: unreadable last_price_dollars']).toBeGreaterThan(0);
    expect(sources.polymarket.recordsSkipped).toEqual({});
  });
});
