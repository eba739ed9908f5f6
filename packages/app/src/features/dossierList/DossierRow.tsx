import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { DossierSummaryProps } from './DossierSummary';

import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Trash from 'lucide-react-native/icons/trash';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { canMarkVoid, markVoid } from '@foreword/domain/dossier';
import { describeStoreFailure } from '../../dossiers/describeStoreFailure';
import { useDeleteDossier } from '../../dossiers/useDeleteDossier';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { space, themedStyles } from '../../theme';
import { TextButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { useSurfaces } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';
import { DossierSummary } from './DossierSummary';

const ACTIONS = [{ name: 'delete', label: strings.dossiers.delete }];

/** Opens on a tap. Deletes by a swipe, a long press or a screen reader's action, always after asking. */
export const DossierRow = memo(function DossierRow({ dossier, isNew, readings }: DossierSummaryProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const deleteDossier = useDeleteDossier();
  const swipeable = useRef<SwipeableMethods>(null);
  // By id, because the list recycles this row for other dossiers.
  const [swipedId, setSwipedId] = useState<string>();
  const isSwiped = swipedId === dossier.id;

  function press() {
    if (!isSwiped) navigation.navigate('Dossier', { questionId: dossier.question.id });
  }

  function remove() {
    swipeable.current?.close();
    void deleteDossier(dossier);
  }

  const deleteButton = () => (
    <View style={styles.tray}>
      {isSwiped && (
        <Touchable onPress={remove} style={styles.delete}>
          <Icon glyph={Trash} tone="background" />
          <Text variant="captionStrong" tone="background">
            {strings.dossiers.delete}
          </Text>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      key={dossier.id}
      ref={swipeable}
      overshootRight={false}
      renderRightActions={deleteButton}
      onSwipeableOpenStartDrag={() => setSwipedId(dossier.id)}
      onSwipeableClose={() => setSwipedId(undefined)}
      childrenContainerStyle={styles.face}
    >
      <View style={[useSurfaces().listRow, styles.row]}>
        <Touchable
          onPress={press}
          onLongPress={isSwiped ? undefined : remove}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={remove}
          style={styles.summary}
        >
          <DossierSummary dossier={dossier} isNew={isNew} readings={readings} />
        </Touchable>
        {canMarkVoid(dossier) && <MarkVoidButton questionId={dossier.question.id} />}
      </View>
    </Swipeable>
  );
});

function MarkVoidButton({ questionId }: { questionId: string }) {
  const { dossiers } = useServices();
  const mark = () =>
    dossiers
      .update([questionId], markVoid)
      .then(() => strings.dossiers.markedVoid, describeStoreFailure)
      .then(showToast);
  return (
    <TextButton
      icon={CircleSlash}
      label={strings.dossiers.markVoid}
      onPress={() => void mark()}
      style={useStyles().markVoid}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  face: { backgroundColor: colours.background },
  row: { paddingVertical: space.none },
  summary: { paddingVertical: space.md },
  markVoid: { alignSelf: 'flex-end', marginTop: -space.sm },
  tray: { width: space.xxl * 3, backgroundColor: colours.no },
  delete: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
}));
