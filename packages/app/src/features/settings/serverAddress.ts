import type { MarketServer } from '../../ports/market';
import type { settings } from '../../strings/settings';

import { sumBy } from 'es-toolkit';

import { toWebAddress } from '@foreword/domain/dossier';
import { isKind } from '../../market/failures';

type AddressError = keyof typeof settings.server.errors;

/** Hosts that seldom have a certificate: loopback, private IPv4, mDNS names and undotted names with a port. */
const LOCAL_HOST =
  /^(localhost|\[::1\]|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|[\w-]+\.local|[\w-]+(?=:\d))([:/]|$)/i;
/** What surrounds an address that was copied out of a sentence. */
const SURROUNDING_PUNCTUATION = /^[\s<("'“‘]+|[\s>)"'”’.,]+$/g;
/** What is left in a browser's address bar after trying the server there. */
const ROUTE_SUFFIX = /(\/(health|ready|lobby|openapi\.json))?\/*$/;

/** Normalises a typed or pasted address to the base URL that API paths are appended to. */
export function parseServerAddress(input: string): { address: string } | { error: AddressError } {
  if (!input.trim()) return { error: 'blank' };
  const text = input.replace(SURROUNDING_PUNCTUATION, '');
  const url = toWebAddress(LOCAL_HOST.test(text) ? `http://${text}` : text);
  if (!url) return { error: 'malformed' };
  const { origin, pathname, username, password } = new URL(url);
  return username || password ? { error: 'hasPassword' } : { address: origin + pathname.replace(ROUTE_SUFFIX, '') };
}

function classifyFailure(failure: unknown): AddressError {
  if (isKind(failure, 'insecure')) return 'insecure';
  if (isKind(failure, 'unreachable')) return 'unreachable';
  return isKind(failure, 'busy') ? 'busy' : 'wrongServer';
}

/** Makes one real call, so that only an address that answers as a Foreword server is ever used. */
export async function checkServer(
  { connect }: MarketServer,
  input: string,
): Promise<{ address: string; seriesCount: number } | { error: AddressError }> {
  const parsed = parseServerAddress(input);
  if ('error' in parsed) return parsed;
  try {
    const { items } = await connect(parsed.address)('categories', {});
    return { ...parsed, seriesCount: sumBy(items, ({ seriesCount }) => seriesCount) };
  } catch (failure) {
    return { error: classifyFailure(failure) };
  }
}
