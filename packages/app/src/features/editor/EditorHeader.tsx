import type { Dossier } from '@foreword/domain/dossier';

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';

import { useDeleteDossier } from '../../dossiers/useDeleteDossier';
import { strings } from '../../strings';
import { IconButton } from '../../ui/Button';
import { PageHeader } from '../../ui/headers';
import { choose } from '../../ui/sheets/choose';
import { IconNote } from './IconNote';

/** With larger text the privacy note would leave no room for the title. */
const MAX_NOTE_FONT_SCALE = 1.3;

const OPEN_QUESTION = { label: strings.dossiers.openQuestion, icon: BookOpen };
const DELETE = { label: strings.dossiers.delete, icon: Trash, isDestructive: true };

interface EditorHeaderProps {
  questionId: string;
  dossier: Dossier | undefined;
  onDeleted: () => void;
}

export function EditorHeader({ questionId, dossier, onDeleted }: EditorHeaderProps) {
  const navigation = useNavigation();
  const deleteDossier = useDeleteDossier();
  const { fontScale } = useWindowDimensions();
  const isUnlocked = !dossier?.counterpointLockedAt;

  async function showMenu() {
    const options = dossier ? [OPEN_QUESTION, DELETE] : [OPEN_QUESTION];
    const choice = await choose({ title: strings.editor.menu, options });
    if (choice === OPEN_QUESTION) navigation.navigate('Question', { questionId });
    if (choice === DELETE && dossier && (await deleteDossier(dossier))) onDeleted();
  }

  return (
    <PageHeader title={strings.editor.title} onClose={isUnlocked ? () => navigation.goBack() : undefined}>
      {isUnlocked && fontScale <= MAX_NOTE_FONT_SCALE && (
        <View style={styles.note}>
          <IconNote icon={ShieldCheck} text={strings.dossiers.private} />
        </View>
      )}
      <IconButton icon={Ellipsis} tone="text" label={strings.editor.menu} onPress={() => void showMenu()} />
    </PageHeader>
  );
}

const styles = StyleSheet.create({ note: { maxWidth: '42%' } });
