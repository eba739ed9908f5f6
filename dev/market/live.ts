import type { Command } from './commands';
import type { Address } from './front';

import { SOURCE_NAMES } from '@foreword/domain/market';
import { startServer } from '@foreword/server';
import { LIVE_PACE } from '@foreword/server/pace';
import { readSettings } from '@foreword/server/settings';
import { CommandRefused, readCommand } from './commands';
import { startControl } from './control';
import { startFront } from './front';

/** The real server on the real sources, at its real pace. Only the hop from the app to the server takes commands. */
export async function startLive(env: NodeJS.ProcessEnv, address: Address) {
  const sources = env.SOURCES?.trim() || SOURCE_NAMES.join(',');
  const settings = readSettings({ LOG_LEVEL: 'warn', ...env, SOURCES: sources, HOST: '127.0.0.1', PORT: '0' });
  const server = await startServer({ settings, clock: Date, pace: LIVE_PACE });
  const front = await startFront(server.url, address);

  function command(unchecked: Command) {
    const given = readCommand(unchecked);
    if ('id' in given || (given.type === 'fault' && given.at === 'exchange')) {
      throw new CommandRefused('The sources are real, so nothing about them can be changed from here.');
    }
    front.command(given);
  }

  const control = await startControl({ origin: 'live', serverUrl: server.url, run: command });
  return { serverUrl: front.url, controlUrl: control.url };
}
