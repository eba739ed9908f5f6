import type { Page, Side, Trade } from '@foreword/domain/market';

import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { DAY, toInstant } from '@foreword/domain/time';
import { oldestFetch } from '../store/events';
import { cursorCodec } from './cursor';

export const MAX_SOURCE_PAGES = 5;
const ENOUGH_TRADES = 20;

const cursors = cursorCodec(z.object({ since: z.int().min(0).max(8.64e15), source: z.string().min(1) }));

interface TapeQuery {
  side?: Side;
  since?: string;
  cursor?: string;
}

/** Where a page starts. A cursor keeps the first page's `since`, so the tape's far end stays put as it is read. */
export const tapeStart = ({ since, cursor }: TapeQuery, now: number): { since: number; source?: string } =>
  cursors.read(cursor) ?? { since: Math.max(0, since ? Date.parse(since) : now - DAY) };

interface TapeReader {
  page: (request: { since: number; cursor?: string }) => Promise<Page<Trade>>;
  /** Gives up on a page that fails or drags. */
  ifQuick: (page: Promise<Page<Trade>>) => Promise<Page<Trade> | void>;
}

/**
 * Reads whole source pages until the filter has matched enough. Ending only where a source page ends lets the
 * source's own cursor carry on from there, so trades that arrive meanwhile cause no repeat and no gap.
 */
export async function readTape(
  reader: TapeReader,
  start: ReturnType<typeof tapeStart>,
  side?: Side,
): Promise<Page<Trade>> {
  // Asking from the start of a UTC day lets readers in every time zone share the same source pages.
  const since = start.since - (start.since % DAY);
  const earliest = toInstant(start.since);
  const isWanted = (trade: Trade) => trade.createdAt >= earliest && (!side || trade.side === side);
  const cursorAfter = ({ items, nextCursor }: Page<Trade>) =>
    items.some(({ createdAt }) => createdAt < earliest) ? null : nextCursor;

  const first = await reader.page({ since, cursor: start.source });
  const pages = [first];
  const trades = first.items.filter(isWanted);
  let cursor = cursorAfter(first);

  while (cursor && trades.length < ENOUGH_TRADES && pages.length < MAX_SOURCE_PAGES) {
    const page = await reader.ifQuick(reader.page({ since, cursor }));
    if (!page) break;
    pages.push(page);
    trades.push(...page.items.filter(isWanted));
    cursor = cursorAfter(page);
  }

  return {
    items: uniqBy(trades, ({ id }) => id),
    nextCursor: cursor ? cursors.write({ since: start.since, source: cursor }) : null,
    fetchedAt: oldestFetch(pages, first.fetchedAt),
  };
}
