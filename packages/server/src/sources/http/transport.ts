import type { Clock } from '@foreword/domain/time';
import type { SourcePace } from '../pace';

import { pipeline } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { createGunzip } from 'node:zlib';

import { parseChunked } from '@discoveryjs/json-ext';
import { noop } from 'es-toolkit';
import { Agent, errors, request } from 'undici';

import { SECOND } from '@foreword/domain/time';

const HEADERS = {
  accept: 'application/json',
  'accept-encoding': 'gzip',
  'user-agent': 'Foreword/1.0 (read-only cache of public market data)',
};

/** With these a working source says that the request itself is wrong, so asking again is no use. */
const REFUSALS = [400, 404, 422];

/** Parsed in under a millisecond. */
const CHUNK_BYTES = 2 ** 15;

export class FailedStatus extends Error {
  constructor(
    status: number,
    readonly retryAfter: number | undefined,
  ) {
    super(`HTTP ${status}`);
  }
}

interface Reply {
  status: number;
  json: unknown;
}

export function createTransport(clock: Clock, { timeout, bodyLimit }: SourcePace) {
  const dispatcher = new Agent();

  function waitAskedFor(status: number, retryAfter: unknown): number | undefined {
    if (typeof retryAfter !== 'string') return status === 429 ? 0 : undefined;
    return Number(retryAfter) * SECOND || Math.max(0, Date.parse(retryAfter) - clock.now()) || 0;
  }

  /** A page can be 20 MB. Parsed in one go, it would hold up every reader meanwhile. */
  async function* meter(chunks: AsyncIterable<Buffer>) {
    let bytes = 0;
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (bytes > bodyLimit) throw new errors.ResponseExceededMaxSizeError();
      yield chunk;
      await setImmediate();
    }
  }

  /** Resolves with an answer or a refusal, and only in JSON: a proxy's 404 page is not the source's word. */
  async function getJson(url: string): Promise<Reply> {
    const signal = AbortSignal.timeout(timeout);
    const { statusCode: status, headers, body } = await request(url, { dispatcher, headers: HEADERS, signal });
    if (status !== 200 && !REFUSALS.includes(status)) {
      await body.dump();
      throw new FailedStatus(status, waitAskedFor(status, headers['retry-after']));
    }
    const isGzipped = headers['content-encoding'] === 'gzip';
    // A failure on the way reaches whoever reads the last stream, so the callback has nothing to do.
    const chunks = isGzipped ? pipeline(body, createGunzip({ chunkSize: CHUNK_BYTES }), noop) : body;
    return { status, json: await parseChunked(meter(chunks)) };
  }

  return { getJson, close: () => dispatcher.destroy() };
}
