import type { Floor } from '../../floor/floor';
import type { Market } from '../../floor/model';

import { DAY } from '@foreword/domain/time';
import { Refusal } from '../wire';

const ARCHIVED_AFTER = 60 * DAY;

export function archiveCutoff({ clock }: Floor): number {
  const now = clock.now();
  return now - (now % DAY) - ARCHIVED_AFTER;
}

export type Shelf = ReturnType<typeof shelfOf>;

/** A market is on the live routes or on the archive's, never both: a 404 from one says nothing of the other. */
export function shelfOf(floor: Floor, name: 'listed' | 'archived') {
  const holds = ({ shelf, settledAt }: Market) =>
    name === (shelf === 'listed' && settledAt !== null && settledAt < archiveCutoff(floor) ? 'archived' : shelf);

  function find(ticker: string): Market | undefined {
    const market = floor.venues.kalshi.marketsByKey.get(ticker);
    return market && holds(market) ? market : undefined;
  }

  function get(ticker: string): Market {
    const market = find(ticker);
    if (!market) throw new Refusal(404, 'not found');
    return market;
  }

  return { holds, find, get };
}
