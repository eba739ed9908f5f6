import type { OnProgress } from '../ports/files';

import { chunk, delay } from 'es-toolkit';

/** Without a JIT, validating this many dossiers takes about one frame. */
const BATCH_SIZE = 100;

/** Maps `items`, yielding to the event loop between batches so that the screen stays responsive. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(items, BATCH_SIZE)) {
    if (results.length > 0) await delay(0);
    for (const item of batch) results.push(mapItem(item, results.length));
    onProgress?.(results.length / items.length);
  }
  return results;
}
