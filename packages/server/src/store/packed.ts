import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

const NEWLINE = 0x0a;

/**
 * Records as deflated lines of JSON. Sibling questions repeat nearly all of their rule, so they shrink about
 * tenfold, and the bytes lie outside the heap, where they cost the garbage collector nothing.
 */
export type Packed<Item> = Uint8Array & { readonly of?: Item };

export function pack<Item>(items: Item[]): Packed<Item> {
  const lines = items.map((item) => `${JSON.stringify(item)}\n`).join('');
  // zlib returns a view of a much larger buffer, which a copy lets go.
  return new Uint8Array(deflateRawSync(lines, { level: constants.Z_BEST_SPEED }));
}

/** Returns the records at `indexes`, or all of them. Other lines are neither decoded nor parsed. */
export function unpack<Item>(packed: Packed<Item>, indexes?: number[]): Item[] {
  const bytes = inflateRawSync(packed);
  const lineEnds: number[] = [];
  for (let end = bytes.indexOf(NEWLINE); end !== -1; end = bytes.indexOf(NEWLINE, end + 1)) lineEnds.push(end);

  const parseLine = (index: number) =>
    JSON.parse(bytes.toString('utf8', lineEnds[index - 1] ?? 0, lineEnds[index])) as Item;
  return (indexes ?? [...lineEnds.keys()]).map(parseLine);
}

export const unpackOne = <Item>(packed: Packed<Item>, index = 0): Item => unpack(packed, [index])[0] as Item;
