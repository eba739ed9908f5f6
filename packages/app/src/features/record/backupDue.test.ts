import { expect, it } from 'vitest';

import { DAY, toInstant } from '@foreword/domain/time';
import { aDossier, NOW, revised } from '../../../../../dev/record/builders';
import { isBackupDue } from './backupDue';

const getTime = (daysAgo) => NOW - daysAgo * DAY;
const createDossier = (daysAgo) => aDossier({ at: getTime(daysAgo) });

function isDue(dossiers, { backedUp, dismissed } = {}) {
  const toTimestamp = (daysAgo) => (daysAgo === undefined ? null : toInstant(getTime(daysAgo)));
  const history = { lastBackupAt: toTimestamp(backedUp), backupOfferDismissedAt: toTimestamp(dismissed) };
  return isBackupDue(dossiers, history, NOW);
}

it('is due once work without a backup is 30 days old', () => {
  expect([29, 30].map((daysAgo) => isDue([createDossier(daysAgo)]))).toEqual([false, true]);
});

it('is not due if nothing was written after the last backup, however old that is', () => {
  expect(isDue([createDossier(400)], { backedUp: 300 })).toBe(false);
});

it('is due for notes that changed after the last backup', () => {
  const dossier = revised(createDossier(400), { thesis: 'Second thoughts.', at: getTime(40) });
  expect(isDue([dossier], { backedUp: 300 })).toBe(true);
});

it('stays due when month-old work is edited again', () => {
  expect(isDue([revised(createDossier(40), { reading: 5, at: getTime(1) })])).toBe(true);
});

it('is not due for 30 days after the offer is dismissed', () => {
  expect([29, 30].map((dismissed) => isDue([createDossier(90)], { dismissed }))).toEqual([false, true]);
});
