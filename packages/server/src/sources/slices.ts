import { setImmediate } from 'node:timers/promises';

const SLICE_MILLISECONDS = 0.5;

/** One for the process, as the event loop is, so that nested loops share a slice. */
let sliceEnd = 0;

/** Maps a long list a slice at a time, and lets the server answer its readers in between. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  convert: (item: Item) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (performance.now() > sliceEnd) {
      await setImmediate();
      sliceEnd = performance.now() + SLICE_MILLISECONDS;
    }
    results.push(await convert(item));
  }
  return results;
}
