import type { TagUsage } from './tagUsage';

import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { strings } from '../../../strings';
import { space } from '../../../theme';
import { IconButton } from '../../../ui/Button';
import { Column, Row, useSurfaces } from '../../../ui/layout';
import { present } from '../../../ui/sheets/present';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { RenameTagSheet } from './RenameTagSheet';

const words = strings.record.tags;

export function TagRow({ usage: { tag, questionIds }, onRemove }: { usage: TagUsage; onRemove: () => void }) {
  const navigation = useNavigation();
  const showDossiers = () =>
    navigation.navigate('DossierSelection', { title: tag.name, explanation: words.selection(tag.name), questionIds });
  const showRenameSheet = () => void present((close) => <RenameTagSheet tag={tag} onDone={() => close()} />);

  const summary = (
    <>
      <Text variant="bodyStrong" proportional>
        {tag.name}
      </Text>
      <Text variant="detail" tone="muted">
        {words.usage(questionIds.length)}
      </Text>
    </>
  );

  return (
    <Row gap="none" style={[useSurfaces().listRow, styles.row]}>
      {questionIds.length > 0 ? (
        <Touchable onPress={showDossiers} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <Column style={styles.summary}>{summary}</Column>
      )}
      <IconButton icon={Pencil} tone="muted" label={words.renameLabel(tag.name)} onPress={showRenameSheet} />
      <IconButton
        icon={Trash}
        tone="muted"
        label={words.removeLabel(tag.name)}
        onPress={onRemove}
        style={styles.lastAction}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.none },
  // Aligns the icon, not its touch target, with the page's margin.
  lastAction: { alignItems: 'flex-end' },
  summary: { flex: 1, gap: space.xxs, paddingVertical: space.md },
});
