import { useEffect, useState } from 'react';
import { useStore } from '@nanostores/react';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheets/Sheet';
import { Text } from '../../ui/Text';
import { useBackupStatus } from './useBackupStatus';

const words = strings.record.deleteAll;

/** The sheet can open with its delete button under the finger, where a double tap would confirm it unread. */
const DOUBLE_TAP_TIMEOUT_MS = 500;

function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
}

interface DeleteAllSheetProps {
  onBackUp: () => void;
  onClose: (isConfirmed: boolean) => void;
}

export function DeleteAllSheet({ onBackUp, onClose }: DeleteAllSheetProps) {
  const store = useServices().dossiers;
  const dossiers = useStore(store.$all);
  const draftCount = useStore(store.$drafts).length;
  const unreadableCount = store.countSetAside();
  const { label, isUpToDate } = useBackupStatus(dossiers);
  const canConfirm = useHasElapsed(DOUBLE_TAP_TIMEOUT_MS);

  return (
    <Sheet
      title={words.title}
      actions={
        <>
          {dossiers.length > 0 && (
            <Button kind={isUpToDate ? 'secondary' : 'primary'} label={words.backUpFirst} onPress={onBackUp} />
          )}
          <Button kind="danger" label={words.label} disabled={!canConfirm} onPress={() => onClose(true)} />
          <Button kind="secondary" label={strings.common.cancel} onPress={() => onClose(false)} />
        </>
      }
    >
      <Text tone="secondary">{words.body(dossiers.length, draftCount)}</Text>
      {draftCount > 0 && <Text tone="secondary">{words.draftsNotBackedUp}</Text>}
      {unreadableCount > 0 && <Text tone="secondary">{words.unreadableKept(unreadableCount)}</Text>}
      {dossiers.length > 0 && (
        <Row>
          <Icon glyph={isUpToDate ? CircleCheck : TriangleAlert} tone="text" />
          <Text variant="bodyStrong" fill>
            {label}
          </Text>
        </Row>
      )}
    </Sheet>
  );
}
