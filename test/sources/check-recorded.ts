// Passes a folder of recorded responses through the real adapters: tsx test/sources/check-recorded.ts DIR

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { isSound, observe } from '@foreword/server/probe/probe';
import { describeFinding } from '@foreword/server/probe/report';
import { KALSHI } from './kalshi';
import { startMockServer } from './mockServer';
import { POLYMARKET } from './polymarket';
import { REPLAYS } from './replays';

async function check(venue, file: string, name: string) {
  const mockServer = await startMockServer(venue.routes());
  const source = venue.open(mockServer.url);
  const finding = await observe(source, name, async () => {
    const body = JSON.parse(readFileSync(file, 'utf8'));
    const replay = REPLAYS[venue.name].find(({ fits }) => fits(body));
    if (!replay) throw new Error('This is not the answer to any call that the adapter makes.');
    await replay.run(body, source, mockServer.routes);
  });
  await source.close();
  mockServer.close();
  return finding;
}

const folder = process.argv[2];
const findings = [];
for (const venue of [KALSHI, POLYMARKET].filter(({ name }) => folder && existsSync(join(folder, name)))) {
  console.log(venue.name);
  for (const name of readdirSync(join(folder, venue.name)).filter((name) => name.endsWith('.json'))) {
    findings.push(await check(venue, join(folder, venue.name, name), name));
    console.log(describeFinding(findings.at(-1)));
  }
}

if (findings.length === 0) console.error('Name a folder that holds kalshi/*.json or polymarket/*.json.');
else console.log(`\n${findings.filter(isSound).length} of ${findings.length} recordings passed.`);
process.exitCode = findings.length > 0 && findings.every(isSound) ? 0 : 1;
