import type { SourceName } from '@foreword/domain/market';
import type { SeriesListing } from '../sources/source';
import type { StoredEvent } from './catalogue';
import type { Store } from './store';
import type { VaultEntry } from './vault';

import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';

import { chunk, groupBy } from 'es-toolkit';
import split from 'split2';

import { splitMarketId } from '@foreword/domain/market';

/** Raise this when a stored record changes shape: an older snapshot is then discarded. */
const HEADER = 'foreword snapshot 2';
const LINES_PER_WRITE = 50;

type InText<Item> = Omit<Item, 'packed'> & { packed: string };
type Line =
  | { event: InText<StoredEvent> }
  | { settled: InText<VaultEntry> }
  | { series: SeriesListing }
  | { times: 'crawledAt' | 'sweptAt'; source: SourceName; at: number };

export const snapshotPath = (dataDir: string) => join(dataDir, 'catalogue.ndjson.gz');
export const getDraftPath = (dataDir: string) => `${snapshotPath(dataDir)}.draft`;

const toText = <Item extends { packed: Uint8Array }>(item: Item) => ({
  ...item,
  packed: Buffer.from(item.packed).toString('base64'),
});
const fromText = <Item extends { packed: string }>(item: Item) => ({
  ...item,
  packed: new Uint8Array(Buffer.from(item.packed, 'base64')),
});

function* linesOf<Item>(items: Item[], toLine: (item: Item) => Line) {
  for (const some of chunk(items, LINES_PER_WRITE))
    yield some.map((item) => `${JSON.stringify(toLine(item))}\n`).join('');
}

function* textOf(store: Store) {
  const parts = [
    linesOf([...store.crawledAt], ([source, at]) => ({ times: 'crawledAt', source, at })),
    linesOf([...store.sweptAt], ([source, at]) => ({ times: 'sweptAt', source, at })),
    linesOf([...store.listedSeries.values()].flat(), (series) => ({ series })),
    linesOf(store.catalogue.events(), (event) => ({ event: toText(event) })),
    linesOf([...store.vault.entries()], (entry) => ({ settled: toText(entry) })),
  ];
  yield `${HEADER}\n`;
  for (const part of parts) yield* part;
}

/** Streams into a draft and renames it once it is on disk, so a crash leaves the previous snapshot whole. */
export async function saveSnapshot(store: Store, dataDir: string, signal?: AbortSignal) {
  const draft = getDraftPath(dataDir);
  await mkdir(dataDir, { recursive: true });
  const gzip = createGzip({ level: constants.Z_BEST_SPEED });
  await pipeline(textOf(store), gzip, createWriteStream(draft, { flush: true }), { signal });
  await rename(draft, snapshotPath(dataDir));
}

/** Fills a new store with the given sources' records. Gzip's checksum makes it reject a file with any damage. */
export async function loadSnapshot(store: Store, dataDir: string, sources: SourceName[]): Promise<Store> {
  const sourceOf = ({ id }: { id: string }) => splitMarketId(id).source;
  const series: SeriesListing[] = [];

  function restore(line: Line) {
    if ('series' in line) series.push(line.series);
    if ('event' in line && sources.includes(sourceOf(line.event))) store.catalogue.put(fromText(line.event));
    if ('settled' in line && sources.includes(sourceOf(line.settled))) store.vault.put(fromText(line.settled));
    if ('times' in line && sources.includes(line.source)) store[line.times].set(line.source, line.at);
  }

  let header: string | undefined;
  await pipeline(createReadStream(snapshotPath(dataDir)), createGunzip(), split(), async (lines) => {
    for await (const line of lines as AsyncIterable<string>) {
      if (header === HEADER) restore(JSON.parse(line) as Line);
      header ??= line;
    }
  });
  if (header !== HEADER) throw new Error('The snapshot has another format.');

  const seriesBySource: Partial<Record<SourceName, SeriesListing[]>> = groupBy(series, sourceOf);
  for (const source of sources) store.listedSeries.set(source, seriesBySource[source] ?? []);
  store.publish();
  return store;
}
