import type { DraftKeeper } from './form/draftKeeper';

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
  present<'discard' | 'setAside'>((close) => (
    <Sheet
      title={leaving.title}
      actions={
        <>
          <Button kind="danger" label={leaving.discard} onPress={() => close('discard')} />
          <Button kind="secondary" label={draft.keep} onPress={() => close('setAside')} />
          <Button kind="secondary" label={leaving.stay} onPress={() => close()} />
        </>
      }
    >
      <Text tone="secondary">{leaving.body}</Text>
    </Sheet>
  ));

/** Asks before unsaved changes are left, whether by a button, a swipe or Android's Back. */
export function LeaveGuard({ keeper }: { keeper: DraftKeeper }) {
  const navigation = useNavigation();

  async function mayLeave() {
    if (!keeper.hasChanges()) return true;
    const choice = await askAboutChanges();
    const isDone = choice !== undefined && (await keeper[choice]());
    if (isDone && choice === 'setAside') showToast(draft.kept);
    return isDone;
  }

  usePreventRemove(useWatch({ compute: keeper.hasChanges }), ({ data }) => {
    void mayLeave().then((may) => may && navigation.dispatch(data.action));
  });
  return null;
}
