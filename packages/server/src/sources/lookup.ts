import type { Call } from './http/call';
import type { Client, Ticket } from './http/client';
import type { Listing, Source, Urgency } from './source';

import { isPlainObject, isSubset, memoize, uniq } from 'es-toolkit';

import { splitMarketId } from '@foreword/domain/market';
import { batched } from './http/batches';
import { pagesOf } from './http/pages';
import { mergeListings } from './listings';

/** A key in neither list came back unreadable, or could not be asked about. */
export interface Findings {
  listings: Listing[];
  /** Not there, or there only as something that readers are never shown, such as a placeholder. */
  absent: string[];
}

export const keyOf = (id: string): string => splitMarketId(id).key;

interface MarketLookup {
  keys: string[];
  /** The field of a row that holds its key. */
  keyedBy: string;
  call: (cursor: string | undefined) => Call<{ markets: unknown[]; cursor: string | null }>;
}

/** Returns the markets for `keys`. `omittedKeys` is empty if any row was not requested: the filter was ignored. */
export async function fetchMarketsByKey(client: Client, { keys, keyedBy, call }: MarketLookup, ticket: Ticket) {
  let markets: unknown[] = [];
  let fetchedAt = '';
  for await (const page of pagesOf((cursor) => client.get(call(cursor), cursor ? { lane: ticket.lane } : ticket))) {
    markets = markets.concat(page.markets);
    fetchedAt ||= page.fetchedAt;
    if (markets.length > keys.length) break;
  }
  const answered = markets.map((row): unknown => (isPlainObject(row) ? row[keyedBy] : undefined));
  const trusted = markets.length <= keys.length && isSubset(keys, answered);
  return { markets, fetchedAt, omittedKeys: trusted ? keys.filter((key) => !answered.includes(key)) : [] };
}

/** Questions by id, with everyone's ids sharing the requests of their lane. */
export function createLookup(
  client: Client,
  size: number,
  find: (keys: string[], ticket: Ticket) => Promise<Findings>,
): Source['questions'] {
  async function findEach(keys: string[], ticket: Ticket) {
    const { listings, absent } = await find(keys, ticket);
    const verdicts = new Map<string, Listing | 'absent'>(absent.map((key) => [key, 'absent']));
    for (const listing of listings) {
      for (const outcome of listing.outcomes) verdicts.set(keyOf(outcome.id), { ...listing, outcomes: [outcome] });
    }
    return verdicts;
  }
  const finderFor = memoize((lane: Urgency) => batched(client, { lane, size }, findEach));

  return async (ids, urgency) => {
    const wanted = uniq(ids);
    const findOne = finderFor(urgency);
    const verdicts = await Promise.all(wanted.map((id) => findOne(keyOf(id)).catch(() => undefined)));
    return {
      found: mergeListings(verdicts.filter((verdict) => typeof verdict === 'object')),
      missing: wanted.filter((_, i) => verdicts[i] === 'absent'),
    };
  };
}
