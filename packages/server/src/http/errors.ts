import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Log } from '../log';

import { STATUS_CODES } from 'node:http';

import { TimeoutError } from 'p-timeout';
import { ZodError } from 'zod';

import { badCursor, Refusal } from '../calls/refusals';
import { CursorRefused, SourceUnavailable } from '../sources/source';
import { UNCACHEABLE_HEADERS } from './headers';

const SOURCE_DOWN = 'The source of this market data cannot be reached just now.';

type Failure = Error & { statusCode?: number };

function toRefusal(error: Failure): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof CursorRefused) return badCursor();
  if (error instanceof SourceUnavailable) return new Refusal(503, SOURCE_DOWN, error.retryAfterSeconds);
  if (error instanceof TimeoutError) return new Refusal(503, SOURCE_DOWN, 5);
  if (error instanceof ZodError) {
    const [fault] = error.issues;
    return new Refusal(400, `${String(fault?.path[0])}: ${fault?.message}`);
  }
  // Fastify's own refusals quote the request back.
  if (error.statusCode && error.statusCode < 500) return new Refusal(400, 'The request is malformed.');
}

export function refuse(reply: FastifyReply, { status, message, retryAfterSeconds }: Refusal) {
  if (retryAfterSeconds !== undefined) reply.header('retry-after', Math.max(1, Math.ceil(retryAfterSeconds)));
  void reply.code(status).headers(UNCACHEABLE_HEADERS).send({ error: STATUS_CODES[status], message });
}

export const errorHandler = (log: Log) => (err: Failure, request: FastifyRequest, reply: FastifyReply) => {
  const refusal = toRefusal(err);
  if (!refusal) log.error({ err, route: request.routeOptions.url }, 'Request failed');
  refuse(reply, refusal ?? new Refusal(500, 'Something went wrong on the server.'));
};
