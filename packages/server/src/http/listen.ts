import type { Parts } from '../parts';

import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { fastify } from 'fastify';

import { MINUTE, SECOND } from '@foreword/domain/time';
import { notFound, Refusal, tooManyRequests } from '../calls/refusals';
import { addApiRoutes } from './apiRoutes';
import { errorHandler, refuse } from './errors';
import { addOperatorRoutes } from './operatorRoutes';

const CLIENTS_COUNTED = 50_000;

export async function listen(parts: Parts) {
  const { settings, log } = parts;
  // Fastify gets no logger, because its messages quote addresses and URLs.
  const app = fastify({
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    requestTimeout: 30 * SECOND,
    routerOptions: { maxParamLength: 1024 },
    frameworkErrors: (_error, _request, reply) => refuse(reply, new Refusal(400, 'The address is malformed.')),
  });
  app.setErrorHandler(errorHandler(log));
  app.setNotFoundHandler((_request, reply) => refuse(reply, notFound('route')));
  app.removeAllContentTypeParsers();

  await app.register(cors, { methods: 'GET,HEAD', exposedHeaders: 'ETag,Retry-After', maxAge: 86_400 });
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

  const url = await app.listen({ host: settings.host, port: settings.port });
  return { url, forgetAnswers, close: () => app.close() };
}
