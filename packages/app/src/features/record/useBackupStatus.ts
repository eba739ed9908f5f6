import type { Dossier } from '@foreword/domain/dossier';

import { useMemo } from 'react';

import { dotted } from '../../format/question';
import { usePreference } from '../../preferences/usePreference';
import { useServices } from '../../services/context';
import { strings } from '../../strings';

const words = strings.record.backup;

/** Describes when the last backup was made, and how many of `dossiers` have been saved since. */
export function useBackupStatus(dossiers: Dossier[]): { label: string; isUpToDate: boolean } {
  const { dates } = useServices();
  const lastBackupAt = usePreference('lastBackupAt');
  const changedCount = useMemo(
    () => dossiers.filter(({ updatedAt }) => lastBackupAt === null || updatedAt > lastBackupAt).length,
    [dossiers, lastBackupAt],
  );
  if (lastBackupAt === null) return { label: words.never, isUpToDate: false };
  return {
    label: dotted(words.last(dates.dayAndTime(lastBackupAt)), changedCount > 0 && words.changedSince(changedCount)),
    isUpToDate: changedCount === 0,
  };
}
