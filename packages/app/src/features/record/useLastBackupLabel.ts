import { usePreference } from '../../preferences/usePreference';
import { useServices } from '../../services/context';
import { strings } from '../../strings';

export function useLastBackupLabel(): string {
  const { dates } = useServices();
  const lastBackupAt = usePreference('lastBackupAt');
  if (!lastBackupAt) return strings.record.backup.never;
  return strings.record.backup.last(dates.nearDay(lastBackupAt) ?? dates.day(lastBackupAt), dates.time(lastBackupAt));
}
