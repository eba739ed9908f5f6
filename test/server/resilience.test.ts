import { readFile, writeFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { buildRequestPath } from '@foreword/domain/market';
import { HOUR, MINUTE, SECOND, toInstant } from '@foreword/domain/time';
import { snapshotPath } from '@foreword/server/store/snapshot';
import { EXCHANGE_FAULTS } from '../../dev/market/commands';
import { QUESTIONS } from '../../dev/market/samples';
import { EVERY_CALL } from './everyCall';
import { createTemporaryDirectory, idsOf, RESTLESS, startRig, waitUntil } from './rig';
import { numberedEvents } from './stock';

const inject = (fault, source) => (exchange) => exchange.command({ type: 'fault', at: 'exchange', fault, source });
const readAll = ({ call }, calls = EVERY_CALL) => Promise.all(calls.map(([name, input]) => call(name, input)));
const healthOf = async ({ get }) => (await get('/health')).json();

const REQUESTS_PER_SECOND = 50;

/** Fails if the sources have been asked faster than their pace allows since it was called. */
function watchBudget(exchange) {
  const [start, asked] = [performance.now(), exchange.requestCount()];
  return () => {
    const allowed = 2 * (((performance.now() - start) / SECOND) * REQUESTS_PER_SECOND + 5);
    expect(exchange.requestCount() - asked).toBeLessThanOrEqual(allowed);
  };
}

async function afterMoreRequests(exchange, part, count) {
  const target = exchange.requestCount(part) + count;
  await waitUntil(() => exchange.requestCount(part)).toBeGreaterThanOrEqual(target);
}

describe('when the sources misbehave', () => {
  it.each(EXCHANGE_FAULTS.filter((fault) => fault !== 'loopingCursor'))(
    '%s: serves the last good data with its true age, delists nothing, and recovers by itself',
    async (fault) => {
      const source = { requestsPerSecond: REQUESTS_PER_SECOND, timeout: 3 * SECOND, bodyLimit: 2 ** 22 };
      const rig = await startRig({ pace: { ...RESTLESS, source } });
      const { call, clock, exchange } = rig;
      const [lastGood, { questions }] = [await readAll(rig), await healthOf(rig)];
      const expectWithinBudget = watchBudget(exchange);

      inject(fault)(exchange);
      exchange.command({ type: 'setPrice', id: QUESTIONS.biggestMove, price: 90 });
      clock.advance(20 * MINUTE);
      const [served] = await Promise.all([readAll(rig), afterMoreRequests(exchange, '', 20)]);

      expect(served).toEqual(lastGood);
      expect((await healthOf(rig)).questions).toEqual(questions);
      expectWithinBudget();

      exchange.command({ type: 'clearFault' });
      await waitUntil(async () => {
        clock.advance(3 * SECOND);
        return (await call('lobby')).biggestMoves[0].yesPrice;
      }).toBe(90);
    },
  );

  it('gives up on a cursor that loops, keeps the pages that it never reached, and recovers by itself', async () => {
    const pace = { ...RESTLESS, source: { requestsPerSecond: REQUESTS_PER_SECOND } };
    const rig = await startRig({ stock: numberedEvents(450), env: { SOURCES: 'kalshi' }, pace });
    const { clock, everyPage, exchange } = rig;
    const catalogueAge = async () => (await healthOf(rig)).sources.kalshi.catalogueAgeSeconds;
    const expectWithinBudget = watchBudget(exchange);

    inject('loopingCursor')(exchange);
    clock.advance(HOUR);
    await afterMoreRequests(exchange, '/events', 6);

    expect(await everyPage('search', { q: 'ballot' })).toHaveLength(450);
    expect(await catalogueAge()).toBe(3600);
    expectWithinBudget();

    exchange.command({ type: 'clearFault' });
    await waitUntil(catalogueAge).toBe(0);
  });

  it('keeps no reader waiting on a source that hangs', async () => {
    const rig = await startRig({ pace: { staleTimeout: 10, deadline: 10, source: { timeout: HOUR } } });
    const { call, clock, exchange, get } = rig;
    const fetchedAt = toInstant(clock.now());
    inject('timeout')(exchange);
    clock.advance(HOUR);

    const never = await get(buildRequestPath('depth', { id: QUESTIONS.fedCut }));

    expect([never.status, never.headers.get('retry-after')]).toEqual([503, '5']);
    expect(await call('lookup', { ids: `${QUESTIONS.fedCut},${QUESTIONS.archived}` })).toMatchObject({
      items: [{ id: QUESTIONS.fedCut, fetchedAt }],
      missing: [],
      unavailable: [QUESTIONS.archived],
    });
  });

  it('returns the last good ladder when its source hangs', async () => {
    const { call, clock, exchange } = await startRig({ pace: { ladderStaleTimeout: 10, source: { timeout: HOUR } } });
    const lastGood = await call('depth', { id: QUESTIONS.fedCut });
    inject('timeout')(exchange);
    clock.advance(HOUR);

    expect(await call('depth', { id: QUESTIONS.fedCut })).toEqual(lastGood);
  });

  it('serves one source while the other is down from the start', async () => {
    const { call, statusOf } = await startRig({ before: inject('down', 'kalshi') });

    expect((await call('lobby')).mostTraded).toHaveLength(10);
    expect(await statusOf('question', { id: QUESTIONS.fedCut })).toBe(503);
  });

  it('answers 503, never an empty list, until it has a catalogue', async () => {
    const { get, statusOf } = await startRig({ before: inject('5xx') });

    for (const [name, input] of EVERY_CALL)
      expect(await statusOf(name, input), name).toBe(name === 'lookup' ? 200 : 503);
    expect([(await get('/ready')).status, (await get('/health')).status]).toEqual([503, 200]);
  });
});

describe('after a restart', () => {
  const FROM_THE_STORE = EVERY_CALL.filter(([name]) => !/events|lookup|depth|trades|history/.test(name));

  async function runAndStop() {
    const env = { DATA_DIR: await createTemporaryDirectory() };
    const rig = await startRig({ env });
    const answers = await readAll(rig, FROM_THE_STORE);
    await rig.server.close();
    return { env, answers };
  }

  it('serves the same catalogue and Vault at once, with the sources down', async () => {
    const { env, answers } = await runAndStop();
    const rig = await startRig({ env, before: inject('down'), cold: true });
    rig.clock.advance(20 * MINUTE);

    expect(await readAll(rig, FROM_THE_STORE)).toEqual(answers);
  });

  it('keeps the part of the Vault that a first sweep would not reach', async () => {
    const { env } = await runAndStop();
    const { everyPage } = await startRig({ env, pace: { sweepBack: MINUTE } });

    expect(idsOf(await everyPage('vault'))).toContain(QUESTIONS.settledNo);
  });

  it('serves nothing from a source that has been switched off', async () => {
    const { env } = await runAndStop();
    const { everyPage } = await startRig({ env: { ...env, SOURCES: 'polymarket' }, cold: true });
    const records = [...(await everyPage('series')), ...(await everyPage('vault'))];

    expect(new Set(records.map(({ source }) => source))).toEqual(new Set(['secondary']));
  });

  it.each([
    ['cut short', (bytes) => bytes.subarray(0, -20)],
    ['altered', (bytes) => bytes.map((byte, at) => (at === bytes.length >> 1 ? ~byte : byte))],
    ['empty', () => ''],
  ])('discards a snapshot that is %s, and fills from the sources', async (_damage, damage) => {
    const { env } = await runAndStop();
    await writeFile(snapshotPath(env.DATA_DIR), damage(await readFile(snapshotPath(env.DATA_DIR))));
    const rig = await startRig({ env, before: inject('down') });

    expect(await healthOf(rig)).toMatchObject({ ready: false, questions: { catalogue: 0, vault: 0 } });

    rig.exchange.command({ type: 'clearFault' });
    await rig.server.refresh();
    expect(await rig.statusOf('lobby')).toBe(200);
  });
});
