import type { Stock } from '../market/floor/floor';
import type { Data, Options } from './options';

import { join } from 'node:path';

import { fixtures } from '../market/fixtures/fixtures';
import { generated } from '../market/generator/generated';
import { startLive } from '../market/live';
import { recorded } from '../market/recordings/recorded';
import { startStandIn } from '../market/standIn';
import { CannotStart, portInUse } from './options';

const DATA_DIRECTORY = join(import.meta.dirname, '../../.data/dev');

export function describe(data: Data): string {
  switch (data.origin) {
    case 'sample':
      return 'sample data';
    case 'generated':
      return `sample data and ${data.questions.toLocaleString('en-GB')} generated questions`;
    case 'recorded':
      return `the responses recorded in ${data.folder}`;
    case 'live':
      return 'the real sources';
  }
}

function stockFor(data: Data): Stock {
  if (data.origin === 'recorded') return recorded(data.folder);
  if (data.origin !== 'generated') return fixtures;
  // The sample track record needs the fixtures' questions.
  return (now) => fixtures(now).concat(generated({ questions: data.questions, seed: 1 })(now));
}

/** Starts the server and whatever stands behind it. */
export async function startMarket({ data, server: address }: Options, env: NodeJS.ProcessEnv) {
  try {
    return data.origin === 'live'
      ? await startLive(env, address)
      : await startStandIn({
          stock: stockFor(data),
          origin: data.origin,
          drift: data.origin !== 'recorded',
          commandLogPath: join(DATA_DIRECTORY, `${data.origin}-commands.jsonl`),
          address,
        });
  } catch (cause) {
    const { code, syscall } = cause as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE') throw portInUse('SERVER_PORT', address.port);
    if (syscall !== 'listen' && syscall !== 'getaddrinfo') throw cause;
    throw new CannotStart(`Cannot listen on ${address.host}:${address.port} (${code}). Check HOST and SERVER_PORT.`, {
      cause,
    });
  }
}
