import type { Dossier } from '@foreword/domain/dossier';
import type { Instant } from '@foreword/domain/time';
import type { Preferences } from '../../preferences/store';

import { DAY, toInstant } from '@foreword/domain/time';

const OFFER_INTERVAL = 30 * DAY;

type BackupHistory = Pick<Preferences, 'lastBackupAt' | 'backupOfferDismissedAt'>;

/** True if a save that is 30 days old or more is in no backup, and no offer was dismissed in the last 30 days. */
export function isBackupDue(dossiers: Dossier[], history: BackupHistory, now: number): boolean {
  const { lastBackupAt, backupOfferDismissedAt } = history;
  const cutoff = toInstant(now - OFFER_INTERVAL);
  if (backupOfferDismissedAt !== null && backupOfferDismissedAt > cutoff) return false;

  const isOverdue = (savedAt: Instant) => savedAt <= cutoff && (lastBackupAt === null || savedAt > lastBackupAt);
  return dossiers.some(
    ({ updatedAt, revisions }) => isOverdue(updatedAt) || revisions.some(({ savedAt }) => isOverdue(savedAt)),
  );
}
