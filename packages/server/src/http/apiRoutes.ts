import type { CallName } from '@foreword/domain/market';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Calls, ParsedInput } from '../calls/calls';
import type { Parts } from '../parts';
import type { ReadyAnswer } from './readyAnswer';

import { parse as parseQuery } from 'node:querystring';
import { constants } from 'node:zlib';

import { normalizeIP } from '@fastify/rate-limit';
import { omitBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { API } from '@foreword/domain/market';
import { SECOND } from '@foreword/domain/time';
import { createCalls } from '../calls/calls';
import { Refusal } from '../calls/refusals';
import { CALLS_BY_PATH, SHARED_SECONDS } from './paths';
import { prepareAnswer, sendAnswer } from './readyAnswer';

const READY_ANSWERS = { ttl: 2 * SECOND, max: 5000, maxSize: 16 * 2 ** 20 };

type Request = FastifyRequest<{ Querystring: { unparsed?: string }; Params: { id?: string } }>;

/** Calls that share a path are told apart by the names in the query. */
function chooseCall(names: CallName[], query: object): CallName {
  const fieldsOf = (name: CallName) => Object.keys(API[name].input.shape);
  const [name, rival] = names.length > 1 ? names.filter((one) => fieldsOf(one).some((key) => key in query)) : names;
  if (!name || rival) throw new Refusal(400, `Give either ${names.flatMap(fieldsOf).join(' or ')}.`);
  return name;
}

async function runCall<Name extends CallName>(
  calls: Calls,
  name: Name,
  rawInput: object,
  client: string,
): Promise<ReadyAnswer> {
  const input = API[name].input.parse(rawInput) as ParsedInput<Name>;
  const body = await calls[name](input, client);
  const isPartial = 'unavailable' in body && body.unavailable.length > 0;
  // A search response is usually sent once, so compression time matters more than size.
  const gzipLevel = name === 'search' ? constants.Z_BEST_SPEED : constants.Z_DEFAULT_COMPRESSION;
  return prepareAnswer(body, isPartial ? 0 : SHARED_SECONDS[name], gzipLevel);
}

/** Adds a route for every call. Requests for one address share one answer, in flight and for a moment after. */
export function addApiRoutes(app: FastifyInstance, parts: Parts) {
  const { calls, forget } = createCalls(parts);
  const answers = new LRUCache<string, ReadyAnswer, () => Promise<ReadyAnswer>>({
    ...READY_ANSWERS,
    sizeCalculation: ({ byteCount }, url) => byteCount + url.length,
    ttlResolution: 0,
    perf: parts.clock,
    ignoreFetchAbort: true,
    fetchMethod: (_url, _stale, { context: prepare }) => prepare(),
  });

  for (const [path, names] of Object.entries(CALLS_BY_PATH)) {
    app.get(path, (request: Request, reply) => {
      const ready = answers.get(request.url);
      if (ready) return sendAnswer(request, reply, ready);

      const query = omitBy(parseQuery(request.query.unparsed ?? ''), (value) => value === '');
      const name = chooseCall(names, query);
      const prepare = () => runCall(calls, name, { ...query, ...request.params }, normalizeIP(request.ip));
      return answers
        .forceFetch(request.url, { context: prepare })
        .then((prepared) => sendAnswer(request, reply, prepared));
    });
  }

  return {
    forgetAnswers: () => {
      forget();
      answers.clear();
    },
  };
}
