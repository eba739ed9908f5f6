import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';

import { getCommonHeaders } from './headers';

interface PreparedResponse {
  status: number;
  headers: OutgoingHttpHeaders;
  body?: Buffer;
}

/** Every response that one answer can become, serialised in advance so that sending it again costs almost nothing. */
export interface ReadyAnswer {
  tag: string;
  byteCount: number;
  plain: PreparedResponse;
  gzipped: PreparedResponse;
  notModified: PreparedResponse;
}

export function prepareAnswer(answer: unknown, sharedSeconds: number, gzipLevel?: number): ReadyAnswer {
  const plainBody = Buffer.from(JSON.stringify(answer));
  // zlib returns a view of a much larger buffer, which a copy lets go.
  const gzippedBody = Buffer.from(gzipSync(plainBody, { level: gzipLevel }));
  const tag = `"${hash('sha1', plainBody, 'base64url')}"`;
  const headers = { etag: `W/${tag}`, vary: 'Accept-Encoding', ...getCommonHeaders(sharedSeconds) };

  const buildResponse = (body: Buffer, encodingHeaders = {}): PreparedResponse => ({
    status: 200,
    headers: {
      'content-type': 'application/json; charset=utf-8',
      'content-length': String(body.length),
      ...encodingHeaders,
      ...headers,
    },
    body,
  });
  return {
    tag,
    byteCount: plainBody.length + gzippedBody.length,
    plain: buildResponse(plainBody),
    gzipped: buildResponse(gzippedBody, { 'content-encoding': 'gzip' }),
    notModified: { status: 304, headers },
  };
}

function selectResponse({ headers }: FastifyRequest, answer: ReadyAnswer): PreparedResponse {
  const knownTags = headers['if-none-match'];
  if (knownTags === '*' || knownTags?.includes(answer.tag)) return answer.notModified;
  return negotiate(headers['accept-encoding'] ?? '', ['gzip']) ? answer.gzipped : answer.plain;
}

/** Writes to the raw response, because `reply.send` would process every header again on each request. */
export function sendAnswer(request: FastifyRequest, reply: FastifyReply, answer: ReadyAnswer): void {
  const { status, headers, body } = selectResponse(request, answer);
  reply.hijack().raw.writeHead(status, headers).end(body);
}
