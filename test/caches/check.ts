// Puts two nginx caches with the shipped configuration in front of the real server. Needs nginx and openssl on PATH:
//   npx tsx test/caches/check.ts
import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, afterEach, beforeEach, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';

import { countBy, once, range } from 'es-toolkit';

import { apiErrorSchema, buildRequestPath } from '@foreword/domain/market';
import { SECOND } from '@foreword/domain/time';
import { startServer } from '@foreword/server';
import { SHARED_SECONDS } from '@foreword/server/http/paths';
import { readSettings } from '@foreword/server/settings';
import { startExchange } from '../../dev/market/exchange/exchange';
import { QUESTIONS } from '../../dev/market/samples';
import { STAND_IN_PACE } from '../../dev/market/standIn';
import { findFreePort, startCache } from './nginx';

const RATE_LIMIT = 200;
const SHORTEST_LIFETIME = Math.min(...Object.values(SHARED_SECONDS)) * SECOND;
const LADDER_PATH = buildRequestPath('depth', { id: QUESTIONS.fedCut });
const READER_PATHS = [
  '/lobby',
  '/search?q=fed',
  ...['question', 'history', 'depth', 'trades'].map((name) => buildRequestPath(name, { id: QUESTIONS.fedCut })),
];
/** As sent by Android, by iOS and by a client without gzip. */
const ACCEPT_ENCODINGS = ['gzip', 'gzip, deflate, br', 'identity'];

const exchange = await startExchange();
const settings = readSettings({
  ...exchange.env,
  PORT: String(await findFreePort()),
  DATA_DIR: await mkdtemp(join(tmpdir(), 'foreword-')),
  RATE_LIMIT: String(RATE_LIMIT),
  TRUSTED_PROXIES: '127.0.0.1',
  LOG_LEVEL: 'silent',
});
const serverOptions = { settings, clock: Date, pace: STAND_IN_PACE };

let server;
let caches;
let stopCaches;
let serverRequestCount;

subscribe('http.server.request.start', ({ socket }) => {
  if (socket.localPort === settings.port) serverRequestCount++;
});

beforeEach(async () => {
  server = await startServer(serverOptions);
  await server.refresh();
  caches = [await startCache(settings.port), await startCache(settings.port)];
  stopCaches = once(() => Promise.all(caches.map((cache) => cache.stop())));
  serverRequestCount = 0;
});

afterEach(() => Promise.all([stopCaches?.(), server.close()]));

after(() => Promise.all([exchange.close(), rm(settings.dataDir, { recursive: true })]));

/** Each reader requests every path at once, from one of the two caches. */
function simulateReaders(readerCount, paths) {
  const requests = range(readerCount).flatMap((reader) => {
    const headers = { 'accept-encoding': ACCEPT_ENCODINGS[reader % ACCEPT_ENCODINGS.length] };
    return paths.map((path) => caches[reader % caches.length].request(path, headers));
  });
  return Promise.all(requests);
}

const countStatuses = (responses) => countBy(responses, ({ status }) => status);
const countCacheStatuses = (responses) => countBy(responses, ({ headers }) => headers['x-cache-status']);

/** nginx has no clock to inject, and counts whole seconds. */
const waitForLadderExpiry = () => delay((SHARED_SECONDS.depth + 1.1) * SECOND);

for (const readerCount of [10, 100, 1000]) {
  test(`${readerCount} readers cost the server one request per URL, cache and cache lifetime`, async (context) => {
    const startedAt = performance.now();
    const responses = await simulateReaders(readerCount, READER_PATHS);
    const lifetimeCount = Math.ceil((performance.now() - startedAt) / SHORTEST_LIFETIME);
    context.diagnostic(`${responses.length} requests reached the caches, ${serverRequestCount} the server`);

    assert.deepEqual(countStatuses(responses), { 200: readerCount * READER_PATHS.length });
    assert.ok(serverRequestCount <= READER_PATHS.length * caches.length * lifetimeCount);
  });
}

test('an expired response is revalidated once per cache, however many readers request it', async () => {
  await simulateReaders(2, [LADDER_PATH]);
  await waitForLadderExpiry();
  serverRequestCount = 0;

  assert.deepEqual(countStatuses(await simulateReaders(1000, [LADDER_PATH])), { 200: 1000 });
  assert.equal(serverRequestCount, caches.length);
});

test('reading continues through a server restart that outlasts the cache lifetime', async () => {
  await simulateReaders(2, [LADDER_PATH]);

  const [whileStopping] = await Promise.all([simulateReaders(100, [LADDER_PATH]), server.close()]);
  await waitForLadderExpiry();
  const whileStopped = await simulateReaders(100, [LADDER_PATH]);
  server = await startServer(serverOptions);
  const afterRestart = await simulateReaders(2, [LADDER_PATH]);

  assert.deepEqual(countStatuses([...whileStopping, ...whileStopped, ...afterRestart]), { 200: 202 });
  assert.ok(countCacheStatuses(whileStopped).STALE > 0);
  assert.deepEqual(countCacheStatuses(afterRestart), { EXPIRED: 2 });
});

test('with the server stopped, an uncached URL gets a 503 in the API format', async () => {
  await server.close();
  const { status, headers, body } = await caches[0].request('/lobby');

  assert.deepEqual([status, headers['retry-after'], headers['content-type']], [503, '5', 'application/json']);
  assert.equal(apiErrorSchema.parse(JSON.parse(body)).error, 'Service Unavailable');
});

test('a client without gzip gets the same body, decompressed', async () => {
  const compressed = await caches[0].request('/lobby', { 'accept-encoding': 'gzip' });
  const plain = await caches[0].request('/lobby');

  assert.equal(plain.body.toString(), gunzipSync(compressed.body).toString());
});

test("a phone's revalidation gets its 304 from the cache", async () => {
  const { headers } = await caches[0].request('/lobby', { 'accept-encoding': 'gzip' });
  const { status } = await caches[0].request('/lobby', { 'accept-encoding': 'gzip', 'if-none-match': headers.etag });

  assert.deepEqual([status, serverRequestCount], [304, 1]);
});

test('a look-up of 100 long ids passes through', async () => {
  const ids = range(100).map((index) => `kalshi:${'A'.repeat(130)}${index}`);
  const { body } = await caches[0].request(buildRequestPath('lookup', { ids: ids.join() }));

  assert.deepEqual(JSON.parse(body).missing, ids);
});

test("a client's own X-Forwarded-For does not reset its rate limit", async () => {
  const requests = range(RATE_LIMIT + 10).map((index) =>
    caches[0].request(`/search?q=${index}`, { 'x-forwarded-for': `203.0.113.${index}` }),
  );

  assert.deepEqual(countStatuses(await Promise.all(requests)), { 200: RATE_LIMIT, 429: 10 });
});

test('nginx logs no client address and no URL, even when the server is down', async () => {
  await caches[0].request('/search?q=private');
  await server.close();
  await caches[1].request('/search?q=private');

  assert.doesNotMatch((await stopCaches()).join(''), /private|127\.0\.0\.1/);
});
