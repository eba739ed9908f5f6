import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { beforeEach, expect, test } from 'vitest';

import { QUESTIONS } from '../samples';
import { startStandIn } from '../standIn';

const id = QUESTIONS.fedCut;
const SETTLE_YES = { type: 'settle', id, result: 'yes' };

let commandLogPath;
beforeEach(() => {
  const directory = mkdtempSync(join(tmpdir(), 'foreword-command-log-'));
  commandLogPath = join(directory, 'commands.jsonl');
  return () => rmSync(directory, { recursive: true });
});

/** Starts a stand-in, sends `commands` and stops it. Returns the question as its server last served it. */
async function runStandIn(...commands) {
  const standIn = await startStandIn({ commandLogPath });
  try {
    for (const command of commands) await standIn.command(command);
    return await (await fetch(`${standIn.serverUrl}/questions/${id}`)).json();
  } finally {
    await standIn.close();
  }
}

test('a settlement and its time survive a restart', async () => {
  const { settledAt } = await runStandIn(SETTLE_YES);
  expect(await runStandIn()).toMatchObject({ status: 'settled', result: 'yes', settledAt });
});

test('a reset survives a restart', async () => {
  await runStandIn(SETTLE_YES);
  await runStandIn({ type: 'reset' });
  expect(await runStandIn()).toMatchObject({ status: 'open' });
});

test('a malformed line does not stop the replay', async () => {
  writeFileSync(commandLogPath, '{"time":\n');
  await runStandIn(SETTLE_YES);
  expect(await runStandIn()).toMatchObject({ status: 'settled' });
});
