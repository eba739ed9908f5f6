import type { Context } from '../context';
import type { Ticket } from '../http/client';
import type { Findings } from '../lookup';
import type { Listing, SourceCatalogue } from '../source';
import type { Calls } from './calls';
import type { PageReader } from './pageReader';

import { partition } from 'es-toolkit';

import { pagesOf } from '../http/pages';
import { getReadableListings, lastSettledFirst, settledSince, vouchFor } from '../listings';
import { createLookup, fetchMarketsByKey, keyOf } from '../lookup';
import { isGammaId, soleEventOf } from './ids';

/** Half of what Gamma allows, since twenty busy events can weigh 4 MB. */
const EVENTS_PER_PAGE = 50;
const IDS_PER_LOOKUP = 100;
const SETTLED_EVENTS_SHOWN = 10;
const LAST_CLOSED_FIRST = { closed: true, order: 'closedTime,id', ascending: false } as const;

export function createCatalogue(
  { calls, client }: Context<Calls>,
  { readEvents, readMarkets }: PageReader,
): SourceCatalogue {
  // In Gamma's own order: sorted by volume, events would slip between pages as they traded.
  async function openPage(after_cursor: string | undefined) {
    const lane = 'background';
    const page = await client.get(calls.events({ closed: false, limit: EVENTS_PER_PAGE, after_cursor }), { lane });
    return { ...(await readEvents(page, lane)), cursor: page.cursor };
  }

  async function settledPage(since: number, after_cursor: string | undefined) {
    const lane = 'background';
    const page = await client.get(calls.markets({ ...LAST_CLOSED_FIRST, after_cursor }), { lane });
    const { oldestClose, ...harvest } = await readMarkets(page, lane);
    return { ...harvest, cursor: oldestClose && Date.parse(oldestClose) < since ? null : page.cursor };
  }

  async function find(keys: string[], ticket: Ticket): Promise<Findings> {
    const call = (after_cursor: string | undefined) => calls.markets({ id: keys, closed: 'any', after_cursor });
    const answer = await fetchMarketsByKey(client, { keys, keyedBy: 'id', call }, ticket);
    const { listings, hidden } = await readMarkets(answer, ticket.lane);
    return { listings, absent: [...hidden, ...answer.omittedKeys] };
  }
  const lookUp = createLookup(client, IDS_PER_LOOKUP, find);

  async function event(eventId: string): Promise<Listing | null> {
    const lane = 'unconfirmed';
    if (!isGammaId(keyOf(eventId))) return null;
    const page = await client.get(calls.event(keyOf(eventId)), { lane });
    return getReadableListings([await readEvents(page, lane)]).find(({ id }) => id === eventId) ?? null;
  }

  async function settledEvents(seriesId: string): Promise<Listing[]> {
    const lane = 'unconfirmed';
    const key = keyOf(seriesId);
    const soleEvent = soleEventOf(key);
    if (!isGammaId(soleEvent ?? key)) return [];
    const filter = soleEvent ? { id: soleEvent } : { series_id: key };
    const page = await client.get(calls.events({ ...LAST_CLOSED_FIRST, ...filter, limit: SETTLED_EVENTS_SHOWN }), {
      lane,
    });
    return lastSettledFirst(getReadableListings([await readEvents(page, lane)])).filter(
      (event) => event.seriesId === seriesId,
    );
  }

  return {
    crawlOpen: () => vouchFor(pagesOf(openPage)),

    async *crawlSettled(since) {
      const pages = pagesOf((cursor) => settledPage(since, cursor));
      for await (const listings of vouchFor(pages)) yield settledSince(listings, since);
    },

    settledEvents,
    event,

    async questions(ids, urgency) {
      const [possible, impossible] = partition(ids, (id) => isGammaId(keyOf(id)));
      const { found, missing } = await lookUp(possible, urgency);
      return { found, missing: [...missing, ...impossible] };
    },
  };
}
