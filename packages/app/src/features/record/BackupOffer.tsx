import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';

import { toInstant } from '@foreword/domain/time';
import { useAllDossiers } from '../../dossiers/hooks';
import { usePreference } from '../../preferences/usePreference';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { space } from '../../theme';
import { IconButton, TextButton } from '../../ui/Button';
import { Banner } from '../../ui/Notice';
import { useChangePreferences } from '../settings/useChangePreferences';
import { runBackup } from './actions';
import { isBackupDue } from './backupDue';

const words = strings.record.backup;

/** A dismissible banner for the Dossiers tab. Renders nothing until a backup is due. */
export function BackupOffer() {
  const services = useServices();
  const { clock } = services;
  const changePreferences = useChangePreferences();
  const dossiers = useAllDossiers();
  const lastBackupAt = usePreference('lastBackupAt');
  const backupOfferDismissedAt = usePreference('backupOfferDismissedAt');
  const isDue = useMemo(
    () => isBackupDue(dossiers, { lastBackupAt, backupOfferDismissedAt }, clock.now()),
    [dossiers, lastBackupAt, backupOfferDismissedAt, clock],
  );
  if (!isDue) return null;

  return (
    <Banner icon={Archive} message={words.offer}>
      <TextButton tone="you" label={words.label} onPress={() => void runBackup(services)} />
      <IconButton
        icon={X}
        tone="muted"
        label={words.dismissOffer}
        style={styles.dismiss}
        onPress={() => void changePreferences({ backupOfferDismissedAt: toInstant(clock.now()) })}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({ dismiss: { marginLeft: -space.xs, marginRight: -space.md } });
