import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

/**
 * Records as deflated lines of JSON. Sibling questions repeat nearly all of their rule, so they shrink about
 * tenfold, and the bytes lie outside the heap, where they cost the garbage collector nothing.
 */
export type Packed<Item> = Uint8Array & { readonly of?: Item };

export function pack<Item>(items: Item[]): Packed<Item> {
  const lines = items.map((item) => JSON.stringify(item)).join('\n');
  // zlib returns a view of a much larger buffer, which a copy lets go.
  return new Uint8Array(deflateRawSync(lines, { level: constants.Z_BEST_SPEED }));
}

/** Parses only the records from `start` up to `end`. */
export const unpack = <Item>(packed: Packed<Item>, start = 0, end?: number): Item[] =>
  inflateRawSync(packed)
    .toString()
    .split('\n', end)
    .slice(start)
    .map((line) => JSON.parse(line) as Item);

export const unpackOne = <Item>(packed: Packed<Item>, index = 0): Item => unpack(packed, index, index + 1)[0] as Item;
