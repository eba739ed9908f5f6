import type { Listing, Outcome } from './source';

import { groupBy, orderBy, sumBy, uniqBy } from 'es-toolkit';

import { mapInSlices } from './slices';
import { SourceUnavailable } from './source';

/** What a listing's outcomes share. */
export type Heading = Omit<Listing, 'outcomes'>;

/** What came of reading some rows. */
export interface Harvest {
  listings: Listing[];
  skipped: number;
}

const hasOutcomes = ({ outcomes }: Listing) => outcomes.length > 0;

/** Joins the listings of each event into one, with each outcome once. */
export function mergeListings(listings: Listing[]): Listing[] {
  const partsOf = groupBy(listings, ({ id }) => id);
  return uniqBy(listings, ({ id }) => id).map((listing) => ({
    ...listing,
    outcomes: uniqBy(partsOf[listing.id]?.flatMap(({ outcomes }) => outcomes) ?? [], ({ id }) => id),
  }));
}

const settlementTime = ({ settledAt }: Outcome) => (settledAt === null ? -Infinity : Date.parse(settledAt));

export const settledSince = (listings: Listing[], since: number): Listing[] =>
  listings
    .map((listing) => ({ ...listing, outcomes: listing.outcomes.filter((one) => settlementTime(one) >= since) }))
    .filter(hasOutcomes);

export const lastSettledFirst = (listings: Listing[]): Listing[] =>
  orderBy(listings, [({ outcomes }) => Math.max(...outcomes.map(settlementTime))], ['desc']);

/** Null if the source showed nothing of the event, which is not the same as showing what could not be read. */
export function wholeEvent(eventId: string, parts: Harvest[]): Listing | null {
  const event = mergeListings(parts.flatMap(({ listings }) => listings)).find(({ id }) => id === eventId);
  if (event) return event;
  if (parts.some(({ skipped }) => skipped > 0)) throw new SourceUnavailable('The event was unreadable.', 60);
  return null;
}

/** Reads a page of events. One with nothing to show is left out. */
export async function harvestEvents(rows: unknown[], readEvent: (row: unknown) => Promise<Harvest>): Promise<Harvest> {
  const parts = await mapInSlices(rows, readEvent);
  return {
    listings: parts.flatMap(({ listings }) => listings).filter(hasOutcomes),
    skipped: sumBy(parts, ({ skipped }) => skipped),
  };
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
