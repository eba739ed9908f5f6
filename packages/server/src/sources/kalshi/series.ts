import type { Category } from '@foreword/domain/market';
import type { Context } from '../context';
import type { Lane } from '../http/limiter';
import type { SeriesListing } from '../source';
import type { Calls } from './calls';

import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { marketId } from '@foreword/domain/market';
import { HOUR, MINUTE, toInstant } from '@foreword/domain/time';
import { keyField, textField, toSeconds } from '../normalise/fields';
import { plainLine } from '../normalise/text';
import { recordKind } from '../tally';
import { toCategory } from './categories';

const MAX_SERIES = 200_000;
const FRESH_FOR = 10 * MINUTE;
/** Allows for a difference between our clock and Kalshi's. */
const OVERLAP = HOUR;

const SERIES = recordKind('series', z.object({ ticker: keyField('kalshi'), title: z.string(), category: textField }));

export type SeriesDirectory = ReturnType<typeof createSeriesDirectory>;

/** Every series' title and category. The whole list is some 20 MB, so it is read once and then only its changes. */
export function createSeriesDirectory({ calls, client, clock, tally }: Context<Calls>) {
  const known = new LRUCache<string, { title: string; category: Category }>({
    maxSize: MAX_SERIES,
    sizeCalculation: () => 1,
  });
  let readAt: number | undefined;

  /** Only background work keeps the list fresh: a reader waits for it just when there is none. */
  async function prepare(lane: Lane): Promise<void> {
    if (readAt !== undefined && (lane !== 'background' || clock.now() - readAt < FRESH_FOR)) return;

    const changedSince = readAt === undefined ? undefined : toSeconds(readAt - OVERLAP);
    const { series, fetchedAt } = await client.get(calls.series({ min_updated_ts: changedSince }), { lane });
    // Callers who shared the request need not each read it.
    if (readAt === Date.parse(fetchedAt)) return;
    for (const { ticker, title, category } of tally.readSome(SERIES, series ?? [])) {
      known.set(ticker, { title: plainLine(title), category: toCategory(category) });
    }
    readAt = Date.parse(fetchedAt);
  }

  return {
    prepare,
    list: async (): Promise<SeriesListing[]> => {
      await prepare('background');
      const fetchedAt = toInstant(readAt ?? clock.now());
      return Array.from(known, ([ticker, series]) => ({ id: marketId('kalshi', ticker), ...series, fetchedAt }));
    },
    get: (ticker: string) => known.get(ticker),
    forget: () => {
      readAt = undefined;
    },
  };
}
