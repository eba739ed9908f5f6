import type { SourceName } from '@foreword/domain/market';
import type { Clock } from '@foreword/domain/time';
import type { FastifyReply } from 'fastify';
import type { Command, ExchangeFault } from '../commands';
import type { Stock } from '../floor/floor';
import type { Body } from '../floor/model';
import type { Host } from './host';

import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import Fastify from 'fastify';
import { z } from 'zod';

import { SOURCE_NAMES } from '@foreword/domain/market';
import { CommandRefused } from '../commands';
import { fixtures } from '../fixtures/fixtures';
import { changeFor } from '../floor/changes';
import { openCommandLog } from '../floor/commandLog';
import { startDrift } from '../floor/drift';
import { Floor } from '../floor/floor';
import { MISBEHAVIOURS } from './faults';
import { kalshi } from './kalshi/host';
import { clob } from './polymarket/clob';
import { data } from './polymarket/data';
import { gamma } from './polymarket/gamma';
import { Refusal } from './wire';

const HOSTS = [kalshi, gamma, clob, data];
const LONGEST_TARGET = 16 * 1024;

export interface ExchangeOptions {
  /** The fixtures, unless given. */
  stock?: Stock;
  clock?: Clock;
  /** Whether prices wander and trades arrive by themselves. */
  drift?: boolean;
  /** A file that records the commands on questions, which the next start replays. */
  commandLogPath?: string;
}

export interface Exchange {
  /** The server's settings that point it here: `SOURCES` and the four addresses. */
  env: Record<string, string>;
  /** How many requests have arrived: in all, or for routes that contain `part`, such as `/orderbook` or `/gamma`. */
  requestCount: (part?: string) => number;
  command: (command: Command) => void;
  close: () => Promise<void>;
}

async function sendJson(reply: FastifyReply, body: Body) {
  if (!reply.request.headers['accept-encoding']?.includes('gzip')) return reply.send(body);
  const packed = await promisify(gzip)(JSON.stringify(body), { level: 1 });
  return reply.type('application/json').header('content-encoding', 'gzip').send(packed);
}

function toRefusal(error: unknown, host: Host): Refusal {
  if (error instanceof Refusal) return error;
  return error instanceof z.ZodError
    ? new Refusal(host.badQuery, z.prettifyError(error))
    : new Refusal(500, String(error));
}

/** Starts both sources' hosts on one loopback port. They speak the real wire formats, awkward parts included. */
export async function startExchange(options: ExchangeOptions = {}): Promise<Exchange> {
  const { stock = fixtures, clock = Date, drift = false, commandLogPath } = options;
  const floor = new Floor(stock, clock);
  const commandLog = commandLogPath === undefined ? undefined : openCommandLog(commandLogPath);
  commandLog?.replay(floor);
  let injected: { fault: ExchangeFault; source?: SourceName } | null = null;
  const requests = new Map<string, number>();

  const app = Fastify({
    forceCloseConnections: true,
    http: { maxHeaderSize: 4 * LONGEST_TARGET },
    routerOptions: { maxParamLength: LONGEST_TARGET },
  });

  for (const host of HOSTS) {
    for (const [name, route] of Object.entries(host.routes(floor))) {
      const path = host.prefix + name;
      app.get<{ Params: { key: string } }>(path, async (request, reply) => {
        requests.set(path, (requests.get(path) ?? 0) + 1);
        const fault = (injected?.source ?? host.source) === host.source && injected?.fault;
        try {
          if (request.url.length > LONGEST_TARGET) throw new Refusal(414, 'request target too long');
          await (fault ? MISBEHAVIOURS[fault](reply, host, () => route(request)) : sendJson(reply, route(request)));
        } catch (error) {
          const { status, message } = toRefusal(error, host);
          await reply.code(status).send(host.error(status, message));
        }
      });
    }
  }

  function command(given: Command): void {
    if ('id' in given) {
      const market = floor.find(given.id);
      if (!market) throw new CommandRefused(`The stand-in has no question ${given.id}.`);
      const time = clock.now();
      floor.change(market, changeFor(given, market, time));
      return commandLog?.append(given, time);
    }
    injected = given.type === 'fault' && given.at === 'exchange' ? given : null;
    if (given.type === 'reset') {
      floor.reset();
      commandLog?.clear();
    }
  }

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const stopDrift = drift ? startDrift(floor) : undefined;

  return {
    env: {
      SOURCES: SOURCE_NAMES.join(','),
      ...Object.fromEntries(HOSTS.map(({ setting, prefix }) => [setting, url + prefix])),
    },
    requestCount: (part = '') =>
      [...requests].reduce((sum, [path, count]) => sum + (path.includes(part) ? count : 0), 0),
    command,
    close: async () => {
      stopDrift?.();
      await app.close();
    },
  };
}
