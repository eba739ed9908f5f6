import type { FastifyInstance } from 'fastify';
import type { Parts } from '../parts';

import rateLimit from '@fastify/rate-limit';
import { fastify } from 'fastify';

import { MINUTE, SECOND } from '@foreword/domain/time';
import { notFound, tooManyRequests } from '../calls/refusals';
import { addApiRoutes } from './apiRoutes';
import { errorHandler, refuse } from './errors';
import { addOperatorRoutes } from './operatorRoutes';

const CLIENTS_COUNTED = 50_000;
/** Node accepts one connection per event loop turn, so during a crawl a burst overflows the default backlog of 511. */
const LISTEN_BACKLOG = 4096;

/** Node closes only the connections that are idle at that moment, and would wait out the others' keep-alive. */
async function drain(app: FastifyInstance, limit: number) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), limit);
  await app.close();
  clearInterval(sweep);
  clearTimeout(cutOff);
}

export async function listen(parts: Parts) {
  const { settings, log } = parts;
  // Fastify gets no logger, because its messages quote addresses and URLs.
  const app = fastify({
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: 30 * SECOND,
    // A request that arrives on an open connection during shutdown gets its normal response.
    return503OnClosing: false,
    // The routes parse the query only on a cache miss: decoding 100 ids costs as much as sending the cached response.
    routerOptions: { maxParamLength: 1024, querystringParser: (unparsed) => ({ unparsed }) },
    frameworkErrors: errorHandler(log),
  });
  app.setErrorHandler(errorHandler(log));
  app.setNotFoundHandler((_request, reply) => refuse(reply, notFound('route')));
  app.removeAllContentTypeParsers();

  await app.register(rateLimit, {
    max: settings.rateLimit,
    timeWindow: MINUTE,
    cache: CLIENTS_COUNTED,
    // A shared cache would show one client's count to all the others.
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(Math.ceil(ttl / SECOND)),
  });

  const { forgetAnswers } = addApiRoutes(app, parts);
  addOperatorRoutes(app, parts);

  const url = await app.listen({ host: settings.host, port: settings.port, backlog: LISTEN_BACKLOG });
  return { url, forgetAnswers, close: () => drain(app, parts.pace.deadline + SECOND) };
}
