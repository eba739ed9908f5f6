import type { FastifyInstance } from 'fastify';
import type { Parts } from '../parts';

import { once } from 'es-toolkit';

import { SECOND } from '@foreword/domain/time';
import { requireCatalogue } from '../calls/refusals';
import { UNCACHEABLE_HEADERS } from './headers';
import { openApiDocument } from './openapi';
import { prepareAnswer, sendAnswer } from './readyAnswer';

const UNLIMITED = { config: { rateLimit: false } } as const;

function health({ sources, store, clock }: Parts) {
  const secondsSince = (time?: number) => (time === undefined ? null : Math.round((clock.now() - time) / SECOND));
  const reports = sources.map((source) => ({
    name: source.name,
    ...source.health(),
    catalogueAgeSeconds: secondsSince(store.crawledAt.get(source.name)),
    vaultAgeSeconds: secondsSince(store.sweptAt.get(source.name)),
  }));
  return {
    status: reports.some(({ state }) => state === 'down') ? 'degraded' : 'ok',
    ready: store.isReady,
    questions: { catalogue: store.catalogue.questionCount, vault: store.vault.size },
    sources: Object.fromEntries(reports.map(({ name, ...report }) => [name, report])),
  };
}

export function addOperatorRoutes(app: FastifyInstance, parts: Parts) {
  app.get('/health', UNLIMITED, (_request, reply) => reply.headers(UNCACHEABLE_HEADERS).send(health(parts)));

  app.get('/ready', UNLIMITED, (_request, reply) => {
    requireCatalogue(parts.store);
    return reply.headers(UNCACHEABLE_HEADERS).send({ ready: true });
  });

  const document = once(() => prepareAnswer(openApiDocument(), 3600));
  app.get('/openapi.json', (request, reply) => sendAnswer(request, reply, document()));
}
