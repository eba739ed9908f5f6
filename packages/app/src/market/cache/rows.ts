import { attempt, range } from 'es-toolkit';
import { z } from 'zod';

import { MAX_VALUE_LENGTH } from '../../ports/storage';

/** A small row beside each entry, so that the cache can be sized and evicted without reading its contents. */
const metadataSchema = z.object({ usedAt: z.number(), size: z.number(), partCount: z.int(), version: z.string() });
export type Metadata = z.infer<typeof metadataSchema>;

export const METADATA_PREFIX = 'metadata:';

export const getMetadataKey = (key: string) => METADATA_PREFIX + key;
export const getPartKey = (key: string, index: number) => `${index}:${key}`;
export const getPartKeys = (key: string, count: number) => range(count).map((index) => getPartKey(key, index));

export const parseMetadata = (text: string | null | undefined): Metadata | null =>
  text ? attempt(() => metadataSchema.parse(JSON.parse(text)))[1] : null;

/** An event with hundreds of outcomes outgrows one row. No cut falls inside a surrogate pair. */
export function splitIntoParts(text: string): string[] {
  if (text.length <= MAX_VALUE_LENGTH) return [text];
  const cut = MAX_VALUE_LENGTH - Number(/[\udc00-\udfff]/.test(text.charAt(MAX_VALUE_LENGTH)));
  return [text.slice(0, cut), ...splitIntoParts(text.slice(cut))];
}
