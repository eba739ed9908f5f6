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
  /** Events that were left out for having nothing to show. */
  bare?: number;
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

/** For what readers are shown, which must not pass for empty when none of it could be read. */
export function getReadableListings(parts: Harvest[]): Listing[] {
  const listings = mergeListings(parts.flatMap((part) => part.listings));
  if (listings.length === 0 && parts.some(({ skipped }) => skipped > 0))
    throw new SourceUnavailable('No question was readable.');
  return listings;
}

export async function harvestEvents(rows: unknown[], readEvent: (row: unknown) => Promise<Harvest>): Promise<Harvest> {
  const parts = await mapInSlices(rows, readEvent);
  const events = parts.flatMap(({ listings }) => listings);
  const listings = events.filter(hasOutcomes);
  return { listings, skipped: sumBy(parts, ({ skipped }) => skipped), bare: events.length - listings.length };
}

/**
 * Yields all that could be read, and then fails if the source seems to have changed its format,
 * so that what could not be read is never taken to have gone.
 */
export async function* vouchFor(pages: AsyncIterable<Harvest>): AsyncGenerator<Listing[]> {
  const total = { read: 0, lost: 0 };
  let pageSpoilt = false;
  for await (const { listings, skipped, bare = 0 } of pages) {
    const read = sumBy(listings, ({ outcomes }) => outcomes.length);
    pageSpoilt ||= skipped > Math.max(read, 1);
    total.read += read;
    total.lost += skipped + bare;
    yield listings;
  }
  if (pageSpoilt || (total.read === 0 && total.lost > 0)) {
    throw new SourceUnavailable('Most of a page was unreadable: the source may have changed its format.');
  }
}
