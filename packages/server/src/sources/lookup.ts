import type { Client, Ticket } from './http/client';
import type { Listing, Source, Urgency } from './source';

import { isPlainObject, memoize, uniq } from 'es-toolkit';

import { splitMarketId } from '@foreword/domain/market';
import { batched } from './http/batches';
import { mergeListings } from './listings';

/** A key in neither list came back unreadable, or could not be asked about. */
export interface Findings {
  listings: Listing[];
  /** Not there, or there only as something that readers are never shown, such as a placeholder. */
  absent: string[];
}

export const keyOf = (id: string): string => splitMarketId(id).key;

/** The keys that an answer leaves out. A row that is none of those asked for casts doubt on it, so then none are. */
export function absentFrom(rows: unknown[], field: string, keys: string[]): string[] {
  const asked = new Set<unknown>(keys);
  const answered = new Set(rows.map((row): unknown => (isPlainObject(row) ? row[field] : undefined)));
  return [...answered].every((key) => asked.has(key)) ? keys.filter((key) => !answered.has(key)) : [];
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
