import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, describe, expect, it } from 'vitest';

import { aQuestion } from '../../../../dev/record/builders';
import { connectOverHttp } from './httpClient';

let handleRequest;
const server = createServer((request, response) => handleRequest(request, response));
await once(server.listen(0, '127.0.0.1'), 'listening');
afterAll(() => server.close().closeAllConnections());

const address = `http://127.0.0.1:${server.address().port}`;
const client = connectOverHttp(address);
const question = aQuestion();
const API_ERROR = JSON.stringify({ error: 'Error', message: 'Details.' });

function respondWith(status, body) {
  handleRequest = (_request, response) => response.writeHead(status).end(body);
}

const getErrorKind = () => client('question', { id: question.id }).catch((error) => error.kind);

it('returns a valid answer', async () => {
  respondWith(200, JSON.stringify(question));
  expect(await client('question', { id: question.id })).toEqual(question);
});

it.each([
  ['depth', { id: 'kalshi:A/B?#%' }, '/questions/kalshi%3AA%2FB%3F%23%25/depth'],
  ['search', { q: 'S&P 500+', category: undefined }, '/search?q=S%26P%20500%2B'],
])('encodes the input of %s', async (name, input, expectedUrl) => {
  respondWith(400, API_ERROR);
  const [[request]] = await Promise.all([once(server, 'request'), client(name, input).catch(() => {})]);
  expect(request.url).toBe(expectedUrl);
});

describe('a failure', () => {
  it.each([
    [400, API_ERROR, 'refused'],
    [404, API_ERROR, 'notFound'],
    [404, '<h1>Not Found</h1>', 'refused'],
    [429, API_ERROR, 'busy'],
    [500, '', 'busy'],
    [503, API_ERROR, 'busy'],
    [200, '<h1>Hotel Wi-Fi</h1>', 'unreadable'],
    [200, '', 'unreadable'],
    [200, 'null', 'unreadable'],
    [200, '{"id":', 'unreadable'],
  ])('with status %i and body %j is %s', async (status, body, expectedKind) => {
    respondWith(status, body);
    expect(await getErrorKind()).toBe(expectedKind);
  });

  it('is unreachable when the connection drops mid-body', async () => {
    handleRequest = (_request, response) => response.writeHead(200).write('{"id":', () => response.destroy());
    expect(await getErrorKind()).toBe('unreachable');
  });

  it('is unreachable when the request times out', async () => {
    handleRequest = () => {};
    await expect(connectOverHttp(address, 1)('lobby', {})).rejects.toMatchObject({ kind: 'unreachable' });
  });
});
