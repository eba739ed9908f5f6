import { hash } from 'node:crypto';

import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { cursorCodec } from './cursor';

const ORDERS_KEPT = 16;

const cursors = cursorCodec(z.tuple([z.string(), z.int().nonnegative()]));

/**
 * Pages through a ranking that shifts with every refresh. A cursor names the order that its first page had, so a
 * reader meets nothing twice and misses nothing. Once that order is forgotten, it resumes at its place in today's.
 */
export class RankedPages<Key> {
  private readonly orders = new LRUCache<string, Key[]>({ max: ORDERS_KEPT });
  private readonly names = new WeakMap<Key[], string>();

  constructor(
    private readonly currentOrder: () => Key[],
    private readonly pageSize: number,
  ) {}

  /** `find` gives the item for a key, or nothing to pass over it. */
  page<Item>(cursor: string | undefined, find: (key: Key) => Item | undefined) {
    const [name, start] = cursors.read(cursor) ?? ['', 0];
    const order = this.orders.get(name) ?? this.currentOrder();
    const items: Item[] = [];
    for (let at = start; at < order.length; at++) {
      const item = find(order[at] as Key);
      if (item === undefined) continue;
      if (items.length === this.pageSize) return { items, nextCursor: cursors.write([this.keep(order), at]) };
      items.push(item);
    }
    return { items, nextCursor: null };
  }

  private keep(order: Key[]): string {
    const name = this.names.get(order) ?? hash('sha1', order.join()).slice(0, 10);
    this.names.set(order, name);
    this.orders.set(name, order);
    return name;
  }
}
