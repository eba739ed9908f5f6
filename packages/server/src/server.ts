import type { Clock } from '@foreword/domain/time';
import type { Log } from './log';
import type { Pace } from './pace';
import type { Settings } from './settings';

import { access, constants, mkdir } from 'node:fs/promises';

import { once } from 'es-toolkit';
import PQueue from 'p-queue';

import { listen } from './http/listen';
import { createLog } from './log';
import { BadSettings } from './settings';
import { openSources } from './sources';
import { loadSnapshot } from './store/snapshot';
import { Store } from './store/store';
import { startUpkeep } from './upkeep/upkeep';

export interface Server {
  url: string;
  /** Drops cached answers and asks the sources everything again. Resolves once what they said is being served. */
  refresh: () => Promise<void>;
  /** Answers the requests in hand, then writes the snapshot. */
  close: () => Promise<void>;
}

/** Without this check, a bad DATA_DIR would show only as a warning at the first snapshot, minutes after the start. */
async function ensureWritable(dataDir: string) {
  try {
    await mkdir(dataDir, { recursive: true });
    await access(dataDir, constants.W_OK);
  } catch (error) {
    throw new BadSettings(`DATA_DIR must be a writable directory (${(error as NodeJS.ErrnoException).code}).`);
  }
}

async function openStore({ dataDir, sources }: Settings, clock: Clock, log: Log): Promise<Store> {
  try {
    return await loadSnapshot(new Store(clock), dataDir, sources);
  } catch (err) {
    if ((err as NodeJS.ErrnoException).code !== 'ENOENT') log.warn({ err }, 'Discarded an unreadable snapshot');
    return new Store(clock);
  }
}

/** Resolves once the server is listening. Without a snapshot, the catalogue then fills in the background. */
export async function startServer(options: { settings: Settings; clock: Clock; pace: Pace }): Promise<Server> {
  const { settings, clock, pace } = options;
  const log = createLog(settings.logLevel);
  await ensureWritable(settings.dataDir);
  const store = await openStore(settings, clock, log);
  const sources = openSources({ settings, clock, pace: pace.source });
  const parts = { settings, clock, pace, log, sources, store };

  const http = await listen(parts);
  const upkeep = startUpkeep(parts);
  log.info({ url: http.url, sources: settings.sources }, 'Listening');

  const refreshes = new PQueue({ concurrency: 1 });
  return {
    url: http.url,
    refresh: () =>
      refreshes.add(async () => {
        await upkeep.startOver();
        http.forgetAnswers();
      }),
    close: once(async () => {
      const stopped = upkeep.stop();
      await http.close();
      // Closing the sources frees any job that is waiting for one.
      await Promise.all([stopped, ...sources.map((source) => source.close())]);
      log.info('Stopped');
    }),
  };
}
