import { gzipSync } from 'node:zlib';

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { HOUR, MINUTE } from '@foreword/domain/time';
import { NOW, QUICK_PACE, status } from '../../../../../test/sources/mockServer';
import { openSourceOnMockServer } from '../../../../../test/sources/mockSource';
import { SourceUnavailable } from '../source';
import { batched } from './batches';
import { callOn } from './call';
import { createClient } from './client';

const anySource = {
  routes: () => ({}),
  open: (_url, pace) => createClient({ now: () => NOW }, { ...QUICK_PACE, ...pace }),
};
const neverRespond = () => new Promise(() => {});
const respondWithGzip = (text: string) => () =>
  new Response(gzipSync(text), { headers: { 'content-encoding': 'gzip' } });
const respondInSequence =
  (...replies) =>
  () =>
    replies.shift()();
const respondOk = () => ({ text: 'fine' });

async function startClient(reply, pace = {}) {
  const { source: client, mockServer } = await openSourceOnMockServer(anySource, { '/thing': reply }, pace);
  const call = (id) => callOn(`${mockServer.url}/`)('/thing', { id }, z.object({ text: z.string() }));
  return { client, mockServer, call, get: (lane = 'reader', id = 'SECRET') => client.get(call(id), { lane }) };
}

test('a thousand identical requests at once make one call', async () => {
  const { get, mockServer } = await startClient(respondOk);
  const answers = await Promise.all(range(1000).map(() => get()));
  expect(answers.at(-1)).toEqual({ text: 'fine', fetchedAt: '2030-03-10T12:00:00.000Z' });
  expect(mockServer.requests).toHaveLength(1);
});

test('it says who it is, asks for gzip, and reads a long answer whole', async () => {
  const text = 'São Paulo “🌧” '.repeat(50_000);
  const { get, mockServer } = await startClient(respondWithGzip(JSON.stringify({ text })));
  expect((await get()).text).toBe(text);
  expect(mockServer.requests[0].headers).toMatchObject({
    'accept-encoding': 'gzip',
    'user-agent': expect.stringMatching(/^Foreword\//),
  });
});

test.each([
  ['a server error', status(502), 'The source answered with HTTP 502.'],
  ['a redirect', status(302, { location: '/elsewhere' }), 'The source answered with HTTP 302.'],
  ['a web page', () => new Response('<p>SECRET'), 'The answer was not JSON.'],
  ['an empty body', () => new Response(''), 'The answer was not JSON.'],
  ['half a body', () => new Response('{"text":"a","more":[1,'), 'The answer was not JSON.'],
  ['half a zipped body', respondWithGzip('{"text":"a"'), 'The answer was not JSON.'],
  ['a new envelope', { text: ['SECRET'] }, 'The answer has an unexpected text.'],
  ['a huge body', { text: 'a'.repeat(500_000) }, 'The answer was too large.'],
  ['a small body that unzips to a huge one', respondWithGzip(' '.repeat(500_000)), 'The answer was too large.'],
])('%s fails in words that quote neither the request nor the answer', async (_, reply, message) => {
  const { get, client, mockServer } = await startClient(reply, { bodyLimit: 10_000 });
  const error = await get().catch((error) => error);
  expect([error.constructor, error.message, client.health().state]).toEqual([SourceUnavailable, message, 'down']);

  mockServer.routes['/thing'] = respondOk;
  await get();
  expect(client.health().state).toBe('up');
});

test('an answer that never comes is given up on', async () => {
  const { get } = await startClient(neverRespond, { timeout: 20 });
  await expect(get()).rejects.toThrow('did not answer in time');
});

test("background work is tried again, but not a reader's request, nor one that was refused", async () => {
  const { get, mockServer } = await startClient(
    respondInSequence(status(500), status(429), respondOk, status(500), status(400)),
    {
      retries: 3,
    },
  );
  await expect(get('background')).resolves.toMatchObject({ text: 'fine' });
  await expect(get('reader')).rejects.toThrow('500');
  await expect(get('background')).rejects.toThrow('400');
  expect(mockServer.requests).toHaveLength(5);
});

test.each(['600', new Date(NOW + 10 * MINUTE).toUTCString()])(
  'after Retry-After: %s readers are turned away and the crawl waits, until a reset',
  async (wait) => {
    const { get, client, mockServer } = await startClient(
      respondInSequence(status(429, { 'retry-after': wait }), respondOk),
      {
        longestRetryAfter: HOUR,
      },
    );
    await expect(get()).rejects.toMatchObject({ retryAfterSeconds: expect.closeTo(600, -2) });
    const crawl = get('background');
    await expect(get()).rejects.toThrow('left alone');
    expect(mockServer.requests).toHaveLength(1);

    client.reset();
    await expect(crawl).resolves.toMatchObject({ text: 'fine' });
  },
);

test('a batch that finds its lane full is refused without a request', async () => {
  const { client, call, mockServer } = await startClient(respondOk, { queueLimit: 0 });
  const load = batched(client, { lane: 'ladders', size: 10 }, (keys, ticket) => client.get(call(keys), ticket));
  await expect(load('A')).rejects.toThrow('Too many requests are waiting.');
  expect(mockServer.requests).toEqual([]);
});

test('closing abandons requests that are running or waiting', async () => {
  const { get, client, mockServer } = await startClient(neverRespond, { requestsPerSecond: 0.001, retries: 3 });
  const outcomes = Promise.allSettled([get('background', 'running'), get('reader', 'waiting')]);
  await expect.poll(() => mockServer.requests.length, { timeout: MINUTE }).toBe(1);
  await client.close();
  expect((await outcomes).map(({ reason }) => reason instanceof SourceUnavailable)).toEqual([true, true]);
});
