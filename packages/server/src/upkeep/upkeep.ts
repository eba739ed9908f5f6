import type { Parts } from '../parts';
import type { Source } from '../sources/source';

import { MINUTE } from '@foreword/domain/time';
import { saveSnapshot } from '../store/snapshot';
import { Job } from './job';
import { Keeper } from './keeper';

/** A source may list a settlement some minutes after the time that it gives for it. */
const SWEEP_OVERLAP = 15 * MINUTE;
const SNAPSHOT_EVERY = 15 * MINUTE;

function jobsFor(source: Source, { store, clock, pace, log }: Parts, onFirstFill: () => void) {
  const keeper = new Keeper(source, store, clock);
  const job = (name: string, every: number, work: (signal: AbortSignal) => Promise<void>) =>
    new Job({
      work: (signal) => work(signal).finally(() => store.publish()),
      every,
      retryAfter: pace.retryAfter,
      log: log.child({ job: name, source: source.name }),
    });

  let sweptUntil = store.sweptAt.get(source.name) ?? -Infinity;
  const crawl = job('crawl', pace.crawlEvery[source.name], async (signal) => {
    const isFirst = !store.crawledAt.has(source.name);
    await keeper.crawl(signal);
    if (isFirst) onFirstFill();
  });
  const sweep = job('sweep', pace.sweepEvery, async (signal) => {
    const [start, isFirst] = [clock.now(), !store.sweptAt.has(source.name)];
    await keeper.sweepSettled(Math.max(sweptUntil - SWEEP_OVERLAP, start - pace.sweepBack), signal);
    signal.throwIfAborted();
    sweptUntil = start;
    if (isFirst) onFirstFill();
  });
  const prices = job('prices', pace.pricesEvery, (signal) => keeper.refreshPrices(signal));
  const audit = job('audit', pace.auditEvery, (signal) => keeper.auditVault(signal));
  const all = [crawl, sweep, prices, audit];

  void crawl.run();
  void sweep.run();
  prices.runIn(pace.pricesEvery);
  // Well short of its interval, or a server that restarts daily would never audit.
  audit.runIn(pace.auditEvery / 24);

  return {
    startOver() {
      source.reset();
      sweptUntil = -Infinity;
      return Promise.all(all.map((one) => one.run()));
    },
    stop: () => Promise.all(all.map((one) => one.stop())),
  };
}

/** Starts the background jobs: four for each source, and the snapshot. */
export function startUpkeep(parts: Parts) {
  const { store, sources, settings, pace, log } = parts;
  const snapshot = new Job({
    work: (signal) => saveSnapshot(store, settings.dataDir, signal),
    every: SNAPSHOT_EVERY,
    retryAfter: pace.retryAfter,
    log: log.child({ job: 'snapshot' }),
  });
  snapshot.runIn(SNAPSHOT_EVERY);
  const perSource = sources.map((source) => jobsFor(source, parts, () => void snapshot.run()));

  return {
    startOver: () => Promise.all(perSource.map((jobs) => jobs.startOver())),
    async stop() {
      await Promise.all(perSource.map((jobs) => jobs.stop()));
      await snapshot.run();
      await snapshot.stop();
    },
  };
}
