import type { FastifyReply, FastifyRequest } from 'fastify';

import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';

/** An answer with all its work done, so that sending it again costs almost nothing. */
export interface ReadyAnswer {
  plain: Buffer;
  gzipped: Buffer;
  tag: string;
  headers: Record<string, string>;
}

/** Shared caches may keep the answer for `sharedSeconds`. A phone always asks again, with the tag. */
export function prepareAnswer(answer: unknown, sharedSeconds: number): ReadyAnswer {
  const plain = Buffer.from(JSON.stringify(answer));
  const tag = `"${hash('sha1', plain, 'base64url')}"`;
  return {
    plain,
    // zlib returns a view of a much larger buffer, which a copy lets go.
    gzipped: Buffer.from(gzipSync(plain)),
    tag,
    headers: {
      etag: `W/${tag}`,
      'cache-control': sharedSeconds > 0 ? `public, max-age=0, s-maxage=${sharedSeconds}` : 'no-store',
      vary: 'Accept-Encoding',
    },
  };
}

export function sendAnswer({ headers }: FastifyRequest, reply: FastifyReply, answer: ReadyAnswer): FastifyReply {
  reply.headers(answer.headers);
  const known = headers['if-none-match'];
  if (known === '*' || known?.includes(answer.tag)) return reply.code(304).send();

  reply.type('application/json; charset=utf-8');
  if (!negotiate(headers['accept-encoding'] ?? '', ['gzip'])) return reply.send(answer.plain);
  return reply.header('content-encoding', 'gzip').send(answer.gzipped);
}
