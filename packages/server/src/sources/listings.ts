import type { Listing, Outcome } from './source';

import { setImmediate } from 'node:timers/promises';

import { groupBy, sumBy, uniqBy } from 'es-toolkit';

import { SourceUnavailable } from './source';

/** Milliseconds of work between chances for the server to answer its readers. */
const SLICE = 1;

/** What a listing's outcomes share. */
export type Heading = Omit<Listing, 'outcomes'>;

/** What came of reading some rows. */
export interface Harvest {
  listings: Listing[];
  skipped: number;
}

export const outcomesOf = (listings: Listing[]): Outcome[] => listings.flatMap(({ outcomes }) => outcomes);

/** Joins the listings of each event into one. */
export const mergeListings = (listings: Listing[]): Listing[] =>
  Object.values(groupBy(listings, ({ id }) => id)).map((parts) => ({ ...parts[0]!, outcomes: outcomesOf(parts) }));

export const keepOutcomes = (listings: Listing[], wanted: (outcome: Outcome) => boolean): Listing[] =>
  listings
    .map((listing) => ({ ...listing, outcomes: listing.outcomes.filter(wanted) }))
    .filter(({ outcomes }) => outcomes.length > 0);

export const settledSince = (listings: Listing[], since: number): Listing[] =>
  keepOutcomes(listings, ({ settledAt }) => settledAt !== null && Date.parse(settledAt) >= since);

/** Null if the source showed nothing of the event, which is not the same as showing what could not be read. */
export function wholeEvent(eventId: string, parts: Harvest[]): Listing | null {
  const event = mergeListings(parts.flatMap(({ listings }) => listings)).find(({ id }) => id === eventId);
  if (event) return { ...event, outcomes: uniqBy(event.outcomes, ({ id }) => id) };
  if (parts.some(({ skipped }) => skipped > 0)) throw new SourceUnavailable('The event was unreadable.', 60);
  return null;
}

/** Reads a page of events without holding up the event loop. An event with nothing to show is left out. */
export async function harvestEvents(
  rows: unknown[],
  readEvent: (row: unknown) => Harvest | Promise<Harvest>,
): Promise<Harvest> {
  const harvest: Harvest = { listings: [], skipped: 0 };
  let sliceEnd = 0;
  for (const row of rows) {
    if (performance.now() > sliceEnd) {
      await setImmediate();
      sliceEnd = performance.now() + SLICE;
    }
    const { listings, skipped } = await readEvent(row);
    harvest.listings.push(...listings.filter(({ outcomes }) => outcomes.length > 0));
    harvest.skipped += skipped;
  }
  return harvest;
}

/**
 * Yields all that could be read, and then fails if the source seems to have changed its format,
 * so that what could not be read is never taken to have gone.
 */
export async function* vouchFor(pages: AsyncIterable<Harvest>): AsyncGenerator<Listing[]> {
  const total = { read: 0, skipped: 0 };
  let spoilt = false;
  for await (const { listings, skipped } of pages) {
    const read = sumBy(listings, ({ outcomes }) => outcomes.length);
    spoilt ||= skipped > Math.max(read, 1);
    total.read += read;
    total.skipped += skipped;
    yield listings;
  }
  if (spoilt || total.skipped > total.read) {
    throw new SourceUnavailable('Most of a page was unreadable: the source may have changed its format.', 60);
  }
}
