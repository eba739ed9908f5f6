import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { open, rm, writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { getDraftPath, snapshotPath } from '@foreword/server/store/snapshot';
import { startExchange } from '../../dev/market/exchange/exchange';
import { createTemporaryDirectory, readerOf, startRig, waitUntil } from './rig';
import { numberedEvents } from './stock';

beforeAll(() => void execFileSync('npm', ['run', 'preserver']));

async function launch(env) {
  const child = spawn(process.execPath, ['packages/server/build/server.cjs'], {
    env: { PORT: '0', DATA_DIR: await createTemporaryDirectory(), ...env },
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

/** A named pipe at `draftPath` blocks the write part-way. The bytes written so far are then left there as a file. */
async function killDuringSnapshotWrite(child, draftPath) {
  execFileSync('mkfifo', [draftPath]);
  child.kill('SIGTERM');
  const pipe = await open(draftPath);
  const { buffer, bytesRead } = await pipe.read();

  child.kill('SIGKILL');
  expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);

  await pipe.close();
  await rm(draftPath);
  await writeFile(draftPath, buffer.subarray(0, bytesRead));
}

describe('the server process', () => {
  it('logs nothing about its readers, and on SIGTERM answers those waiting, saves and exits', async () => {
    const DATA_DIR = await createTemporaryDirectory();
    const { child, exitCode, exchange, log, get, statusOf } = await launchOnStandIn({ DATA_DIR });
    await waitUntil(() => statusOf('search', { q: 'ballot private' })).toBe(200);
    await Promise.all([get('/private'), get('/questions/private'), get('/questions/%private')]);

    const waiting = statusOf('question', { id: 'kalshi:private' });
    const asked = exchange.requestCount('/markets');
    await waitUntil(() => exchange.requestCount('/markets')).toBeGreaterThan(asked);
    child.kill('SIGTERM');

    expect([await waiting, await exitCode, existsSync(snapshotPath(DATA_DIR))]).toEqual([404, 0, true]);
    expect(log.at(-1).msg).toBe('Stopped');
    expect(JSON.stringify(log.slice(1))).not.toMatch(/private|127\.0\.0\.1/);
  });

  it('stops cleanly when SIGTERM is sent to `npm run server`', async () => {
    const exchange = await startExchange();
    onTestFinished(exchange.close);
    const env = {
      ...process.env,
      ...exchange.env,
      PORT: '0',
      LOG_LEVEL: 'info',
      DATA_DIR: await createTemporaryDirectory(),
    };
    const npm = spawn('npm', ['run', '--silent', 'server'], { env });
    onTestFinished(() => void npm.kill());
    await waitUntil(() => exchange.requestCount()).toBeGreaterThan(0);

    npm.kill('SIGTERM');

    expect(await once(npm, 'exit')).toEqual([0, null]);
  });

  it('leaves the last snapshot whole when killed while writing the next', async () => {
    const env = { DATA_DIR: await createTemporaryDirectory() };
    await (await startRig({ stock: numberedEvents(3000), env })).server.close();

    const exchange = await startExchange();
    onTestFinished(exchange.close);
    exchange.command({ type: 'fault', at: 'exchange', fault: 'down' });
    const { child } = await launch({ ...exchange.env, ...env });
    await waitUntil(() => exchange.requestCount()).toBeGreaterThan(0);
    await killDuringSnapshotWrite(child, getDraftPath(env.DATA_DIR));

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
