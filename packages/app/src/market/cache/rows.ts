import { attempt, range } from 'es-toolkit';
import { z } from 'zod';

import { MAX_VALUE_LENGTH } from '../../ports/storage';

/** A small row beside each entry, so that the cache can be weighed and pruned without reading what it holds. */
const stampSchema = z.object({ usedAt: z.number(), size: z.number(), parts: z.int(), version: z.string() });
export type Stamp = z.infer<typeof stampSchema>;

export const STAMP_PREFIX = 'stamp:';

export const stampKey = (key: string) => STAMP_PREFIX + key;
export const partKey = (key: string, index: number) => `${index}:${key}`;
export const partKeys = (key: string, count: number) => range(count).map((index) => partKey(key, index));

export const readStamp = (text: string | null | undefined): Stamp | null =>
  text ? attempt(() => stampSchema.parse(JSON.parse(text)))[1] : null;

/** An event with hundreds of outcomes outgrows one row. No cut falls inside a surrogate pair. */
export function splitIntoParts(text: string): string[] {
  if (text.length <= MAX_VALUE_LENGTH) return [text];
  const cut = MAX_VALUE_LENGTH - Number(/[\udc00-\udfff]/.test(text.charAt(MAX_VALUE_LENGTH)));
  return [text.slice(0, cut), ...splitIntoParts(text.slice(cut))];
}
