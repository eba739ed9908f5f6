// Checks the Reckoning against figures that others worked out: npx tsx test/scoring/check-published.ts DIR
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { reckon, wilsonInterval } from '@foreword/domain/reckoning';
import { aDossier, settled } from '../../dev/record/builders';
import { dossiersFromCsv } from '../../dev/scoring/forecasts';
import { reportOn } from '../../dev/scoring/report';

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npx tsx test/scoring/check-published.ts DIR');
  process.exit(1);
}

const read = (name) => readFileSync(join(folder, name), 'utf8');
let compared = 0;

function agree(actual, expected, where, tolerance = 1e-9) {
  if (expected?.exact) return agree(actual, expected.value, where, tolerance);
  if (Array.isArray(expected)) assert.equal(actual.length, expected.length, `${where} has another length`);
  if (expected !== null && typeof expected === 'object') {
    for (const key of Object.keys(expected)) agree(actual[key], expected[key], `${where}.${key}`, tolerance);
    return;
  }
  const areNumbers = typeof actual === 'number' && typeof expected === 'number';
  const isSame = areNumbers ? Math.abs(actual - expected) <= tolerance : actual === expected;
  assert(isSame, `${where} is ${actual}, not ${expected}`);
  compared++;
}

function scoreCsv(name) {
  const command = ['--import', 'tsx', join(import.meta.dirname, '../../dev/score-csv.ts'), join(folder, name)];
  return JSON.parse(execFileSync(process.execPath, command, { env: { ...process.env, TZ: 'UTC' }, encoding: 'utf8' }));
}

const unweighted = (dossier) => ({ ...dossier, revisions: [{ ...dossier.revisions[0], weight: 'standard' }] });

for (const name of ['nfl', 'forecastbench']) {
  const { file, rules, againstMarket = [], ...figures } = JSON.parse(read(`${name}-expected.json`));
  agree(scoreCsv(file), figures, name);

  for (const { rowFrom, rowTo, weighted, ...comparison } of againstMarket) {
    const dossiers = dossiersFromCsv(read(file)).slice(rowFrom, rowTo + 1);
    const report = reportOn(weighted ? dossiers : dossiers.map(unweighted));
    agree(report.againstMarket, comparison, `${name} rows ${rowFrom}–${rowTo}${weighted ? '' : ', unweighted'}`);
  }
}

const vectors = JSON.parse(read('published-vectors.json'));
for (const { readings, results, brier, tolerance } of vectors.brier) {
  const dossiers = readings.map((reading, index) => settled(aDossier({ reading }), results[index]));
  agree(reckon(dossiers).overall.brier, brier, `The Brier score of ${readings}`, tolerance);
}
for (const { yes, count, low, high, tolerance } of vectors.wilson) {
  agree(wilsonInterval(yes, count), { low, high }, `Wilson for ${yes} of ${count}`, tolerance);
}
for (const { yes, count } of vectors.wilsonMustStayWithinZeroAndOne) {
  const { low, high } = wilsonInterval(yes, count);
  agree(low >= 0 && high <= 1, true, `That Wilson for ${yes} of ${count} stays within 0 and 1`);
}

console.log(`All ${compared} published figures agree.`);
