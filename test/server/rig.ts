import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished } from 'vitest';

import { API, buildRequestPath } from '@foreword/domain/market';
import { DAY, SECOND } from '@foreword/domain/time';
import { LIVE_PACE } from '@foreword/server/pace';
import { startServer } from '@foreword/server/server';
import { readSettings } from '@foreword/server/settings';
import { startExchange } from '../../dev/market/exchange/exchange';

const QUICK_SOURCE = { requestsPerSecond: 1000, queueLimit: 1000, retries: 0, firstBackOff: 0, longestBackOff: 0 };

/** Long enough that a busy machine never passes for a hung source. */
const LONG_TIMEOUTS = { staleTimeout: 30 * SECOND, ladderStaleTimeout: 30 * SECOND, deadline: 30 * SECOND };

/** Every job runs again as soon as it has had a short rest. */
export const RESTLESS = {
  crawlEvery: { kalshi: 100, polymarket: 100 },
  pricesEvery: 100,
  sweepEvery: 100,
  auditEvery: 100,
  retryAfter: 20,
};

export const waitUntil = (read) => expect.poll(read, { timeout: 45 * SECOND });

export const idsOf = (items) => items.map(({ id }) => id);

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'foreword-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

export function readerOf(url) {
  const get = (address, headers) => fetch(url + address, { headers });

  /** The answer to a call, checked against its schema. */
  async function call(name, input) {
    const response = await get(buildRequestPath(name, input));
    expect(response.status, buildRequestPath(name, input)).toBe(200);
    return API[name].answer.parse(await response.json());
  }

  async function everyPage(name, input, betweenPages = () => {}) {
    const { items, nextCursor: cursor } = await call(name, input);
    if (!cursor) return items;
    await betweenPages();
    return [...items, ...(await everyPage(name, { ...input, cursor }, betweenPages))];
  }

  return { get, call, everyPage, statusOf: async (name, input) => (await get(buildRequestPath(name, input))).status };
}

/** The real server on the stand-in exchange, with a clock that moves only when told. All of it ends with the test. */
export async function startRig({ stock, env, pace, before = () => {}, cold = false } = {}) {
  let now = Date.parse('2027-01-13T15:20:00Z');
  const clock = { now: () => now, advance: (time) => (now += time) };

  const exchange = await startExchange({ stock, clock });
  onTestFinished(exchange.close);
  before(exchange);

  const defaults = {
    PORT: '0',
    LOG_LEVEL: 'silent',
    RATE_LIMIT: '1000000',
    DATA_DIR: await createTemporaryDirectory(),
  };
  const server = await startServer({
    settings: readSettings({ ...exchange.env, ...defaults, ...env }),
    clock,
    pace: {
      ...LIVE_PACE,
      sweepBack: 90 * DAY,
      ...LONG_TIMEOUTS,
      ...pace,
      source: { ...LIVE_PACE.source, ...QUICK_SOURCE, ...pace?.source },
    },
  });
  onTestFinished(server.close);
  if (!cold) await server.refresh();

  return { clock, exchange, server, ...readerOf(server.url) };
}
