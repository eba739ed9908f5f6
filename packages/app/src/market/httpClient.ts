import type { CallAnswer, CallInput, CallName } from '@foreword/domain/market';
import type { MarketClient } from '../ports/market';

import { API } from '@foreword/domain/market';
import { SECOND } from '@foreword/domain/time';
import { MarketError } from '../ports/market';

/** Android's requests never time out by themselves. */
const TIMEOUT = 15 * SECOND;

function pathOf(name: CallName, { id = '', ...query }: Record<string, string | undefined>): string {
  const given = Object.entries(query).filter((entry): entry is [string, string] => entry[1] !== undefined);
  const path = API[name].path.replace(':id', encodeURIComponent(id));
  return given.length > 0 ? `${path}?${new URLSearchParams(given).toString()}` : path;
}

function errorFor(status: number): MarketError {
  if (status === 404) return new MarketError('notFound');
  return new MarketError(status === 429 || status >= 500 ? 'busy' : 'refused');
}

export const connectOverHttp = (address: string): MarketClient =>
  async function call<Name extends CallName>(name: Name, input: CallInput<Name>) {
    let response: Response;
    let body: string;
    try {
      response = await fetch(address + pathOf(name, input), { signal: AbortSignal.timeout(TIMEOUT) });
      body = await response.text();
    } catch (cause) {
      throw new MarketError('unreachable', { cause });
    }
    if (!response.ok) throw errorFor(response.status);
    try {
      return API[name].answer.parse(JSON.parse(body)) as CallAnswer<Name>;
    } catch (cause) {
      throw new MarketError('unreadable', { cause });
    }
  };
