import type { EntryWriter } from './form/entryWriter';

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { strings } from '../../strings';
import { Button } from '../../ui/Button';
import { present } from '../../ui/sheets/present';
import { Sheet } from '../../ui/sheets/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';

const { leaving, draft } = strings.editor;

const askAboutChanges = () =>
  present<'discard' | 'keepDraft'>((close) => (
    <Sheet
      title={leaving.title}
      actions={
        <>
          <Button kind="danger" label={leaving.discard} onPress={() => close('discard')} />
          <Button kind="secondary" label={draft.keep} onPress={() => close('keepDraft')} />
          <Button kind="secondary" label={leaving.stay} onPress={() => close()} />
        </>
      }
    >
      <Text tone="secondary">{leaving.body}</Text>
    </Sheet>
  ));

/** Resolves with whether the editor may close. */
async function confirmLeaving(writer: EntryWriter): Promise<boolean> {
  // Text typed during the final write is stored as a draft when the editor unmounts.
  if (writer.isFinished()) return true;

  const choice = await askAboutChanges();
  if (choice === undefined) return false;
  if (choice === 'discard') return writer.discardChanges();

  const isKept = await writer.keepDraft();
  if (isKept) showToast(draft.kept);
  return isKept;
}

/** Asks before unsaved changes are left, whether by a button, a swipe or Android's Back. */
export function LeaveGuard({ writer }: { writer: EntryWriter }) {
  const navigation = useNavigation();
  const hasUnsavedChanges = useWatch({ compute: writer.hasUnsavedChanges });

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmLeaving(writer).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
  return null;
}
