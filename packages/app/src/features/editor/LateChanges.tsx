import type { Entry } from '@foreword/domain/dossier';

import { StyleSheet } from 'react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useFormContext, useWatch } from 'react-hook-form';

import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { space } from '../../theme';
import { Callout } from '../../ui/Callout';
import { confirm } from '../../ui/sheets/confirm';
import { Text } from '../../ui/Text';
import { describeLateChanges, revertLateChanges } from './form/lateChanges';

const words = strings.editor.late;

/** Shows what had been typed into the forecast when it locked, so that none of it is lost unseen. */
export function LateChanges({ saved }: { saved: Entry }) {
  const { dates } = useServices();
  const { getValues, setValues } = useFormContext<Entry>();
  const changes = useWatch({ compute: (entry: Entry) => describeLateChanges(entry, saved, dates) });
  if (!changes) return null;

  async function leaveOut() {
    if (await confirm(words.leaveOut)) setValues(revertLateChanges(getValues(), saved));
  }

  return (
    <Callout
      icon={Hourglass}
      title={words.title}
      body={words.body}
      action={{ label: words.leaveOut.action, onPress: () => void leaveOut() }}
    >
      <Text variant="prose" selectable style={styles.changes}>
        {changes}
      </Text>
    </Callout>
  );
}

const styles = StyleSheet.create({ changes: { marginTop: space.xs } });
