import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, watch } from 'node:fs';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { snapshotPath } from '@foreword/server/store/snapshot';
import { startExchange } from '../../dev/market/exchange/exchange';
import { eventually, readerOf, startRig, temporaryFolder } from './rig';
import { numberedEvents } from './stock';

beforeAll(() => void execFileSync('npm', ['run', 'preserver']));

async function launch(env) {
  const child = spawn(process.execPath, ['packages/server/build/server.cjs'], {
    env: { PORT: '0', DATA_DIR: await temporaryFolder(), ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, exitCode: once(child, 'close').then(([code]) => code) };
}

async function launchOnStandIn(env) {
  const exchange = await startExchange({ stock: numberedEvents(3) });
  onTestFinished(exchange.close);
  const { child, exitCode } = await launch({ ...exchange.env, ...env });
  const log = [];
  await once(
    createInterface(child.stdout).on('line', (line) => log.push(JSON.parse(line))),
    'line',
  );
  return { child, exitCode, exchange, log, ...readerOf(log[0].url) };
}

describe('the server process', () => {
  it('logs nothing about its readers, and on SIGTERM answers those waiting, saves and exits', async () => {
    const DATA_DIR = await temporaryFolder();
    const { child, exitCode, exchange, log, get, statusOf } = await launchOnStandIn({ DATA_DIR });
    await eventually(() => statusOf('search', { q: 'ballot private' })).toBe(200);
    await Promise.all([get('/private'), get('/questions/private'), get('/questions/%private')]);

    const waiting = statusOf('question', { id: 'kalshi:private' });
    const asked = exchange.requestCount('/markets');
    await eventually(() => exchange.requestCount('/markets')).toBeGreaterThan(asked);
    child.kill('SIGTERM');

    expect([await waiting, await exitCode, existsSync(snapshotPath(DATA_DIR))]).toEqual([404, 0, true]);
    expect(log.at(-1).msg).toBe('Stopped');
    expect(JSON.stringify(log.slice(1))).not.toMatch(/private|127\.0\.0\.1/);
  });

  it('leaves the last snapshot whole when killed while writing the next', async () => {
    const env = { DATA_DIR: await temporaryFolder() };
    await (await startRig({ stock: numberedEvents(3000), env })).server.close();

    const exchange = await startExchange();
    onTestFinished(exchange.close);
    exchange.command({ type: 'fault', at: 'exchange', fault: 'down' });
    const { child, exitCode } = await launch({ ...exchange.env, ...env });
    await once(child.stdout, 'data');
    const watcher = watch(env.DATA_DIR, () => child.kill('SIGKILL'));
    child.kill('SIGTERM');
    await exitCode;
    watcher.close();

    const { get } = await startRig({ env: { ...exchange.env, ...env }, cold: true });
    expect(await (await get('/health')).json()).toMatchObject({ ready: true, questions: { catalogue: 3000 } });
  });

  it('names each bad setting and exits, without choosing a source for the operator', async () => {
    const { child, exitCode } = await launch({ PORT: 'eighty' });

    expect(await text(child.stderr)).toMatch(/^PORT must be .*\nSOURCES must be .*\n$/);
    expect(await exitCode).toBe(1);
  });

  it('exits with a message when DATA_DIR cannot be created', async () => {
    const exchange = await startExchange();
    onTestFinished(exchange.close);
    const { child, exitCode } = await launch({ ...exchange.env, DATA_DIR: 'package.json/data' });

    expect([await text(child.stderr), await exitCode]).toEqual([
      'DATA_DIR must be a writable directory (ENOTDIR).\n',
      1,
    ]);
  });

  it('exits with a message when PORT is in use', async () => {
    const { exchange, server } = await startRig({ cold: true });
    const { child, exitCode } = await launch({ ...exchange.env, PORT: new URL(server.url).port });

    expect([await text(child.stderr), await exitCode]).toEqual([expect.stringMatching(/^PORT is in use\..*\n$/), 1]);
  });
});
