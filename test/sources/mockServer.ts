import { once } from 'node:events';
import { createServer } from 'node:http';

import { LIVE_SOURCE_PACE } from '@foreword/server/sources/pace';

export const NOW = Date.parse('2030-03-10T12:00:00Z');

export const QUICK_PACE = {
  ...LIVE_SOURCE_PACE,
  requestsPerSecond: 1000,
  queueLimit: 1000,
  retries: 0,
  firstBackOff: 0,
  longestBackOff: 0,
  longestRetryAfter: 0,
};

export const status =
  (code: number, headers = {}) =>
  () =>
    Response.json({ error: 'made up' }, { status: code, headers });

/**
 * A scripted source on loopback. A route is a JSON body, or a function from the query to a body or a Response.
 * Routes can be changed while it runs, and any other path is a 404.
 */
export async function startMockServer(routes = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { pathname: path, searchParams: query } = new URL(request.url, 'http://127.0.0.1');
    requests.push({ path, query, target: request.url, headers: request.headers });
    const route = path in routes ? routes[path] : status(404);
    const body = typeof route === 'function' ? await route(query) : route;
    const reply = body instanceof Response ? body : Response.json(body ?? null);
    response.writeHead(reply.status, Object.fromEntries(reply.headers)).end(Buffer.from(await reply.arrayBuffer()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    routes,
    requests,
    /** The queries that one path was asked, each with a repeated key's values joined by spaces. */
    getQueries: (path: string) =>
      requests
        .filter((request) => request.path === path)
        .map(({ query }) => Object.fromEntries([...query.keys()].map((key) => [key, query.getAll(key).join(' ')]))),
    close: () => server.close().closeAllConnections(),
  };
}

/** Every listing of a crawl. They gather in `listings`, so a test can see what came before a failure. */
export async function collectListings(crawl, listings = []) {
  for await (const page of crawl) listings.push(...page);
  return listings;
}

export const listOutcomes = (listings) => listings.flatMap(({ outcomes }) => outcomes);

export const listQuestionIds = (listings) => listOutcomes(listings).map(({ id }) => id);
