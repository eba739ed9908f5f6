import { expect, test } from 'vitest';

import { SOURCE_NAMES } from '@foreword/domain/market';
import { openSourceOnExchange } from '../../../../test/sources/exchange';
import { buildTrade, KALSHI } from '../../../../test/sources/kalshi';
import { NOW, status } from '../../../../test/sources/mockServer';
import { openSourceOnMockServer } from '../../../../test/sources/mockSource';
import { isSound, probe } from './probe';
import { describeFinding } from './report';

async function collectFindings(source) {
  const findings = [];
  for await (const finding of probe(source, { now: () => NOW })) findings.push(finding);
  return findings;
}

const listAlarms = (findings) =>
  findings
    .filter((finding) => !isSound(finding))
    .map((finding) => describeFinding(finding).replace(/\s+/g, ' ').trim());

test.each(SOURCE_NAMES)('a healthy %s passes on every call', async (name) => {
  const findings = await collectFindings((await openSourceOnExchange(name)).source);
  expect([findings.length, listAlarms(findings)]).toEqual([11, []]);
});

test('a changed field and a call that needs a key are each named, and the other calls still run', async () => {
  const { source } = await openSourceOnMockServer(KALSHI, {
    '/markets': (query) => (query.get('tickers')?.startsWith('2') ? { markets: [] } : KALSHI.routes()['/markets']),
    '/markets/orderbooks': status(401),
    '/markets/trades': { trades: [buildTrade(), buildTrade({ count_fp: {} })] },
  });
  expect(listAlarms(await collectFindings(source))).toEqual([
    'FAIL depth 0 read The source answered with HTTP 401.',
    'FAIL trades 1 read 1 skipped (trade: unreadable count_fp)',
  ]);
});

test('a source that lists nothing is an alarm', async () => {
  const { source } = await openSourceOnMockServer(KALSHI, { '/events': { events: [] } });
  expect(listAlarms(await collectFindings(source))).toEqual(['FAIL open events 0 read No open question was listed.']);
});
