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
import { mapInSlices } from '../slices';
import { recordKind } from '../tally';
import { toCategory } from './categories';

const MAX_SERIES = 200_000;
const FRESH_FOR = 10 * MINUTE;
/** Allows for a difference between our clock and Kalshi's. */
const OVERLAP = HOUR;

const seriesSchema = z
  .object({ ticker: keyField('kalshi'), title: z.string(), category: textField })
  .transform(({ ticker, title, category }) => ({
    id: marketId('kalshi', ticker),
    title: plainLine(title),
    category: toCategory(category),
  }));
const SERIES = recordKind('series', seriesSchema, ({ title }) => (title ? undefined : 'untitled'));

export type SeriesDirectory = ReturnType<typeof createSeriesDirectory>;

/** Every series' title and category. The whole list is some 20 MB, so it is read once and then only its changes. */
export function createSeriesDirectory({ calls, client, clock, tally }: Context<Calls>) {
  // `max` would set aside room for them all at once.
  const known = new LRUCache<string, z.infer<typeof seriesSchema>>({ maxSize: MAX_SERIES, sizeCalculation: () => 1 });
  let readAt: number | undefined;
  let reading: Promise<void> | undefined;

  async function readChanges(lane: Lane): Promise<void> {
    const changedSince = readAt === undefined ? undefined : toSeconds(readAt - OVERLAP);
    const answer = await client.get(calls.series({ min_updated_ts: changedSince }), { lane });
    const { records } = await tally.read(SERIES, answer.series);
    await mapInSlices(records, (series) => known.set(series.id, series));
    readAt = Date.parse(answer.fetchedAt);
  }

  /** Only background work keeps the list fresh: a reader waits for it just when there is none. */
  async function prepare(lane: Lane): Promise<void> {
    if (readAt !== undefined && (lane !== 'background' || clock.now() - readAt < FRESH_FOR)) return;
    reading ??= readChanges(lane).finally(() => (reading = undefined));
    await reading;
  }

  return {
    prepare,
    get: (id: string) => known.get(id),
    list: async (): Promise<SeriesListing[]> => {
      await prepare('background');
      const fetchedAt = toInstant(readAt ?? clock.now());
      return mapInSlices([...known.values()], ({ id, title, category }) => ({ id, title, category, fetchedAt }));
    },
    forget: () => {
      readAt = reading = undefined;
    },
  };
}
