import { useStore } from '@nanostores/react';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';

import { useAllDossiers, useDrafts } from '../../dossiers/hooks';
import { formatCount } from '../../format/numbers';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { SettingsGroup, SettingsRow } from '../../ui/settings';
import { runBackup, runDeleteAll, runExport, runRestore } from './actions';
import { useBackupStatus } from './useBackupStatus';

const words = strings.record;

/** The Settings group for backup, restore, export, tags and deletion. */
export function RecordSection() {
  const services = useServices();
  const navigation = useNavigation();
  const status = useStore(services.dossiers.$status);
  const dossiers = useAllDossiers();
  const backupStatus = useBackupStatus(dossiers);
  const hasDossiers = dossiers.length > 0;
  const hasDrafts = useDrafts().length > 0;
  const tagCount = useStore(services.dossiers.$tags).length;
  const isReady = status === 'ready';
  const storeProblem = isReady || status === 'loading' ? undefined : strings.dossiers.unopened[status];

  return (
    <SettingsGroup
      title={words.section.title}
      note={storeProblem ? words.section.unavailable(storeProblem) : words.section.note}
    >
      <SettingsRow
        icon={Archive}
        label={words.backup.label}
        detail={backupStatus.label}
        disabled={!hasDossiers}
        onPress={() => void runBackup(services)}
      />
      <SettingsRow
        icon={ArchiveRestore}
        label={words.restore.label}
        detail={words.restore.detail}
        disabled={!isReady}
        onPress={() => void runRestore(services)}
      />
      <SettingsRow
        icon={FileBraces}
        {...words.export.json}
        disabled={!hasDossiers}
        onPress={() => void runExport(services, 'json')}
      />
      <SettingsRow
        icon={FileSpreadsheet}
        {...words.export.csv}
        disabled={!hasDossiers}
        onPress={() => void runExport(services, 'csv')}
      />
      <SettingsRow
        icon={Tags}
        label={words.tags.title}
        value={isReady ? formatCount(tagCount) : undefined}
        onPress={() => navigation.navigate('Tags')}
      />
      <SettingsRow
        icon={Trash}
        label={words.deleteAll.label}
        isDestructive
        disabled={!hasDossiers && !hasDrafts}
        onPress={() => void runDeleteAll(services)}
      />
    </SettingsGroup>
  );
}
