import type { Clock } from '@foreword/domain/time';
import type { SourcePace } from '../pace';

import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { Agent, request } from 'undici';

import { SECOND } from '@foreword/domain/time';

const HEADERS = {
  accept: 'application/json',
  'accept-encoding': 'gzip',
  'user-agent': 'Foreword/1.0 (read-only cache of public market data)',
};

/** With these a working source says that the request itself is wrong, so asking again is no use. */
const REFUSALS = [400, 404, 422];

const unzip = promisify(gunzip);

export class FailedStatus extends Error {
  constructor(
    status: number,
    readonly retryAfter: number | undefined,
  ) {
    super(`HTTP ${status}`);
  }
}

export interface Reply {
  status: number;
  json: unknown;
}

export function createTransport(clock: Clock, { timeout, bodyLimit }: SourcePace) {
  const dispatcher = new Agent({ maxResponseSize: bodyLimit });

  function waitAskedFor(status: number, retryAfter: unknown): number | undefined {
    if (typeof retryAfter !== 'string') return status === 429 ? 0 : undefined;
    return Number(retryAfter) * SECOND || Math.max(0, Date.parse(retryAfter) - clock.now()) || 0;
  }

  /** Resolves with an answer or a refusal, and only in JSON: a proxy's 404 page is not the source's word. */
  async function getJson(url: string): Promise<Reply> {
    const signal = AbortSignal.timeout(timeout);
    const { statusCode: status, headers, body } = await request(url, { dispatcher, headers: HEADERS, signal });
    if (status !== 200 && !REFUSALS.includes(status)) {
      await body.dump();
      throw new FailedStatus(status, waitAskedFor(status, headers['retry-after']));
    }
    if (headers['content-encoding'] !== 'gzip') return { status, json: await body.json() };

    const bytes = await unzip(await body.bytes(), { maxOutputLength: bodyLimit, chunkSize: 2 ** 18 });
    return { status, json: JSON.parse(bytes.toString()) };
  }

  return { getJson, close: () => dispatcher.destroy() };
}
