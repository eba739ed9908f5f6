import { useStore } from '@nanostores/react';
import Archive from 'lucide-react-native/icons/archive';

import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Card, Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheets/Sheet';
import { Text } from '../../ui/Text';
import { useLastBackupLabel } from './useLastBackupLabel';

const words = strings.record.deleteAll;

interface DeleteAllSheetProps {
  onBackUp: () => void;
  onClose: (isConfirmed: boolean) => void;
}

export function DeleteAllSheet({ onBackUp, onClose }: DeleteAllSheetProps) {
  const { dossiers } = useServices();
  const dossierCount = useStore(dossiers.$all).length;
  const draftCount = useStore(dossiers.$drafts).length;
  const unreadableCount = dossiers.countSetAside();

  return (
    <Sheet
      title={words.title}
      actions={
        <>
          {dossierCount > 0 && <Button label={words.backUpFirst} onPress={onBackUp} />}
          <Button kind="danger" label={words.label} onPress={() => onClose(true)} />
          <Button kind="secondary" label={strings.common.cancel} onPress={() => onClose(false)} />
        </>
      }
    >
      <Text tone="secondary">{words.body(dossierCount, draftCount)}</Text>
      {unreadableCount > 0 && <Text tone="secondary">{words.unreadableKept(unreadableCount)}</Text>}
      {dossierCount > 0 && <BackupStatus hasDrafts={draftCount > 0} />}
    </Sheet>
  );
}

function BackupStatus({ hasDrafts }: { hasDrafts: boolean }) {
  return (
    <Card>
      <Row gap="md">
        <Icon glyph={Archive} />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{useLastBackupLabel()}</Text>
          {hasDrafts && (
            <Text variant="detail" tone="muted">
              {words.draftsNotBackedUp}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
