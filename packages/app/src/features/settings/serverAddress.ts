import type { MarketServer } from '../../ports/market';
import type { settings } from '../../strings/settings';

import { sumBy } from 'es-toolkit';

import { toWebAddress } from '@foreword/domain/dossier';
import { isKind } from '../../market/failures';

type Fault = { fault: keyof typeof settings.server.faults };

/** A computer on the reader's own network seldom has a certificate. */
const LOCAL_HOST = /^(localhost|[\w-]+\.local|\d+(\.\d+){3})([:/]|$)/i;
/** What is left in a browser's address bar after trying the server there. */
const TRIED_ROUTE = /(\/(health|ready|lobby|openapi\.json))?\/*$/;

/** An address as people type or paste it, in the form that calls are added to. */
export function readServerAddress(typed: string): { address: string } | Fault {
  const text = typed.trim();
  if (!text) return { fault: 'blank' };
  const whole = toWebAddress(LOCAL_HOST.test(text) ? `http://${text}` : text);
  if (!whole) return { fault: 'malformed' };
  const { origin, pathname, username, password } = new URL(whole);
  return username || password ? { fault: 'hasPassword' } : { address: origin + pathname.replace(TRIED_ROUTE, '') };
}

/** Makes one real call, so that only an address that answers as a Foreword server is ever used. */
export async function checkServer(
  { connect }: MarketServer,
  typed: string,
): Promise<{ address: string; seriesCount: number } | Fault> {
  const read = readServerAddress(typed);
  if ('fault' in read) return read;
  try {
    const { items } = await connect(read.address)('categories', {});
    return { ...read, seriesCount: sumBy(items, ({ seriesCount }) => seriesCount) };
  } catch (error) {
    if (isKind(error, 'unreachable')) return { fault: read.address.startsWith('http:') ? 'insecure' : 'unreachable' };
    return { fault: isKind(error, 'busy') ? 'busy' : 'stranger' };
  }
}
