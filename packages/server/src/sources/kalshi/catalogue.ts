import type { Context } from '../context';
import type { Ticket } from '../http/client';
import type { Findings } from '../lookup';
import type { Listing, SourceCatalogue } from '../source';
import type { Calls } from './calls';
import type { PageReader } from './pageReader';

import { nullIfNotFound } from '../http/failures';
import { pagesOf } from '../http/pages';
import { getReadableListings, lastSettledFirst, settledSince, vouchFor } from '../listings';
import { createLookup, fetchMarketsByKey, keyOf } from '../lookup';
import { toSeconds } from '../normalise/fields';

const TICKERS_PER_LOOKUP = 200;
const SETTLED_EVENTS_SHOWN = 20;

export function createCatalogue(
  { calls, client }: Context<Calls>,
  { readEvents, readMarkets }: PageReader,
): SourceCatalogue {
  async function openPage(cursor: string | undefined) {
    const lane = 'background';
    const page = await client.get(calls.events({ status: 'open', with_nested_markets: true, cursor }), { lane });
    return { ...(await readEvents(page, lane)), cursor: page.cursor };
  }

  async function settledPage(since: number, cursor: string | undefined) {
    const lane = 'background';
    const query = { status: 'settled', mve_filter: 'exclude', min_settled_ts: toSeconds(since), cursor };
    const page = await client.get(calls.markets(query), { lane });
    return { ...(await readMarkets(page, lane)), cursor: page.cursor };
  }

  async function findIn(list: Calls['markets'], keys: string[], ticket: Ticket) {
    const call = (cursor: string | undefined) => list({ tickers: keys.join(), cursor });
    const answer = await fetchMarketsByKey(client, { keys, keyedBy: 'ticker', call }, ticket);
    return { ...(await readMarkets(answer, ticket.lane)), omittedKeys: answer.omittedKeys };
  }

  /** Settled markets move to the archive after a while, so a ticker is absent only if it is in neither place. */
  async function find(tickers: string[], ticket: Ticket): Promise<Findings> {
    const { listings, hidden, omittedKeys } = await findIn(calls.markets, tickers, ticket);
    if (omittedKeys.length === 0) return { listings, absent: hidden };
    try {
      const archive = await findIn(calls.archivedMarkets, omittedKeys, { lane: ticket.lane });
      return {
        listings: [...listings, ...archive.listings],
        absent: [...hidden, ...archive.hidden, ...archive.omittedKeys],
      };
    } catch {
      // What was found stands, though the archive could not be asked about the rest.
      return { listings, absent: hidden };
    }
  }

  async function event(eventId: string): Promise<Listing | null> {
    const lane = 'unconfirmed';
    const ticker = keyOf(eventId);
    const answer = await client.get(calls.event(ticker), { lane }).catch(nullIfNotFound);
    if (!answer) return null;

    const parts = [await readEvents({ events: [answer.event], fetchedAt: answer.fetchedAt }, lane)];
    const archive = pagesOf((cursor) => client.get(calls.archivedMarkets({ event_ticker: ticker, cursor }), { lane }));
    for await (const page of archive) parts.push(await readMarkets(page, lane));

    return getReadableListings(parts).find(({ id }) => id === eventId) ?? null;
  }

  async function settledEvents(seriesId: string): Promise<Listing[]> {
    const lane = 'unconfirmed';
    const series_ticker = keyOf(seriesId);
    const query = { series_ticker, status: 'settled', with_nested_markets: true, limit: SETTLED_EVENTS_SHOWN };
    const page = await client.get(calls.events(query), { lane });
    const parts = [await readEvents(page, lane)];
    // An event whose markets have been archived comes without them.
    if (parts.some(({ bare }) => bare)) {
      parts.push(await readMarkets(await client.get(calls.archivedMarkets({ series_ticker }), { lane }), lane));
    }
    return lastSettledFirst(getReadableListings(parts)).slice(0, SETTLED_EVENTS_SHOWN);
  }

  return {
    crawlOpen: () => vouchFor(pagesOf(openPage)),

    async *crawlSettled(since) {
      const pages = pagesOf((cursor) => settledPage(since, cursor));
      for await (const listings of vouchFor(pages)) yield settledSince(listings, since);
    },

    settledEvents,
    event,
    questions: createLookup(client, TICKERS_PER_LOOKUP, find),
  };
}
