import type { MarketClient } from '../ports/market';

import { attempt } from 'es-toolkit';

import { apiErrorSchema, buildRequestPath } from '@foreword/domain/market';
import { SECOND } from '@foreword/domain/time';
import { MarketError } from '../ports/market';
import { readAnswer } from './answers';

/** Android's requests never time out by themselves. */
const TIMEOUT = 15 * SECOND;

function toMarketError(status: number, body: unknown): MarketError {
  // A proxy's or a hotel's own 404 page says nothing about the question.
  if (status === 404 && apiErrorSchema.safeParse(body).success) return new MarketError('notFound');
  return new MarketError(status === 429 || status >= 500 ? 'busy' : 'refused');
}

async function download(url: string, timeout: number) {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(timeout), credentials: 'omit' });
    return { response, text: await response.text() };
  } catch (cause) {
    throw new MarketError('unreachable', { cause });
  }
}

export const connectOverHttp =
  (address: string, timeout = TIMEOUT): MarketClient =>
  async (name, input) => {
    const { response, text } = await download(address + buildRequestPath(name, input), timeout);
    const [, body] = attempt((): unknown => JSON.parse(text));
    if (!response.ok) throw toMarketError(response.status, body);
    try {
      return readAnswer(name, body);
    } catch (cause) {
      throw new MarketError('unreadable', { cause });
    }
  };
