import type { Pace } from '@foreword/server/pace';
import type { Command, DataOrigin } from './commands';
import type { ExchangeOptions } from './exchange/exchange';
import type { Address } from './front';

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { DAY, SECOND } from '@foreword/domain/time';
import { startServer } from '@foreword/server';
import { LIVE_PACE } from '@foreword/server/pace';
import { readSettings } from '@foreword/server/settings';
import { readCommand } from './commands';
import { startControl } from './control';
import { startExchange } from './exchange/exchange';
import { roundUpToSecond } from './floor/changes';
import { startFront } from './front';

/** The exchange has no budget to respect, and nobody should have to wait out its faults. */
export const STAND_IN_PACE: Pace = {
  ...LIVE_PACE,
  source: {
    ...LIVE_PACE.source,
    requestsPerSecond: 1000,
    queueLimit: 1000,
    timeout: 5 * SECOND,
    retries: 0,
    firstBackOff: 0,
    longestBackOff: 0,
    longestRetryAfter: 0,
  },
  sweepBack: 45 * DAY,
};

export interface StandInOptions extends ExchangeOptions {
  /** Where `serverUrl` listens: a free loopback port, unless given. */
  address?: Address;
  /** What the panel says of the stock. */
  origin?: DataOrigin;
}

export interface StandIn {
  /** What the app calls. */
  serverUrl: string;
  /** Takes the same commands as `command`, as JSON in a POST. */
  controlUrl: string;
  /** Resolves once the server would serve the command's effect. */
  command: (command: Command) => Promise<void>;
  close: () => Promise<void>;
}

/** A folder that also goes when the process is stopped. */
function temporaryFolder() {
  const path = mkdtempSync(join(tmpdir(), 'foreword-stand-in-'));
  function remove() {
    process.off('exit', remove);
    rmSync(path, { recursive: true, force: true, maxRetries: 3 });
  }
  process.on('exit', remove);
  return { path, remove };
}

/** Starts the exchange and the real server in this process. Resolves once the server has the whole catalogue. */
export async function startStandIn(options: StandInOptions = {}): Promise<StandIn> {
  const { clock = Date, origin = 'sample', address = { host: '127.0.0.1', port: 0 } } = options;
  const exchange = await startExchange(options);
  const dataDir = temporaryFolder();
  const env = { ...exchange.env, PORT: '0', DATA_DIR: dataDir.path, RATE_LIMIT: '1000000000', LOG_LEVEL: 'silent' };
  const server = await startServer({ settings: readSettings(env), clock, pace: STAND_IN_PACE });
  const front = await startFront(server.url, address);

  async function command(unchecked: Command) {
    const given = readCommand(unchecked);
    exchange.command(given);
    // A close is dated up to a second ahead. Once that has passed, whatever is saved next is after the close.
    const closing = given.type === 'close' && delay(roundUpToSecond(clock.now()) - clock.now() + 1);
    await Promise.all([server.refresh(), closing]);
    front.command(given);
  }

  const control = await startControl({ origin, serverUrl: server.url, run: command });
  await server.refresh();

  return {
    serverUrl: front.url,
    controlUrl: control.url,
    command,
    close: async () => {
      await Promise.all([front.close(), control.close(), server.close()]);
      await exchange.close();
      dataDir.remove();
    },
  };
}
