import { z } from 'zod';

const toCursor = (position: number) => Buffer.from(`position:${position}`).toString('base64url');

/** Leads back to the start of any list. */
export const LOOPING_CURSOR = toCursor(0);

export const cursorParameter = z
  .string()
  .transform((cursor) => Buffer.from(cursor || LOOPING_CURSOR, 'base64url').toString())
  .pipe(z.string().regex(/^position:\d+$/, 'invalid cursor'))
  .transform((text) => Number(text.split(':')[1]))
  .default(0);

interface Request {
  cursor: number;
  limit: number;
}

/** A cursor is a place in the unfiltered list, so a change between two pages neither skips nor repeats an item. */
export function pageOf<Item>(all: Item[], { cursor, limit }: Request, matches: (item: Item) => boolean = () => true) {
  const items: Item[] = [];
  for (let position = cursor; position < all.length; position += 1) {
    const item = all[position] as Item;
    if (!matches(item)) continue;
    if (items.length === limit) return { items, next: toCursor(position) };
    items.push(item);
  }
  return { items, next: null };
}

/** Pages from the end of a list that grows at its end, as a tape does. */
export function newestFirstPageOf<Item>(all: Item[], { cursor, limit }: Request, matches?: (item: Item) => boolean) {
  const older = [...all.entries()].slice(0, cursor || all.length).filter(([, item]) => matches?.(item) ?? true);
  const page = older.slice(-limit);
  const next = older.length > limit && page[0] ? toCursor(page[0][0]) : null;
  return { items: page.map(([, item]) => item).reverse(), next };
}
