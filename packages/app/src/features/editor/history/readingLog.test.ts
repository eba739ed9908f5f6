import { expect, it } from 'vitest';

import { aDossier, revised, settled } from '../../../../../../dev/record/builders';
import { readingLog } from './readingLog';

const dossier = revised(revised(aDossier({ reading: 55 }), { reading: 70 }), { reading: 99 });

const summariseLog = (entries) => entries.map(({ revision, mark, note }) => [revision.reading, mark, note]);

it('lists an open dossier’s readings from the latest to the first', () => {
  expect(summariseLog(readingLog(dossier))).toEqual([
    [99, 'latest', ''],
    [70, undefined, ''],
    [55, 'first', ''],
  ]);
});

it('marks the scored reading, and those saved after the close', () => {
  const closedAt = Date.parse(dossier.updatedAt) - 1;
  expect(summariseLog(readingLog(settled(dossier, 'yes', { closedAt })))).toEqual([
    [99, undefined, 'After the close'],
    [70, 'scored', ''],
    [55, 'first', ''],
  ]);
});

it('says what a revision changed besides the reading', () => {
  const [latest] = readingLog(revised(dossier, { conviction: 5, weight: 'minor', counterpoint: 'Another doubt.' }));
  expect(latest.note).toBe('Conviction 5 of 5 · Minor · Counterpoint changed');
});
