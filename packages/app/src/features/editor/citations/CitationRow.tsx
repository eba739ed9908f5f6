import type { Citation } from '@foreword/domain/dossier';

import { StyleSheet } from 'react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Quote from 'lucide-react-native/icons/quote';
import Trash from 'lucide-react-native/icons/trash';

import { strings } from '../../../strings';
import { size, space } from '../../../theme';
import { IconButton } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Column, Row, useSurfaces } from '../../../ui/layout';
import { choose } from '../../../ui/sheets/choose';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { getHostName } from './citation';
import { openPage } from './PageViewer';

const NOTE_LINES = 4;

const words = strings.editor.citations;

interface CitationRowProps {
  citation: Citation;
  onEdit: () => void;
  onRemove: () => void;
}

export function CitationRow({ citation: { title, url, note }, onEdit, onRemove }: CitationRowProps) {
  const open = url === null ? undefined : () => void openPage(url);

  async function showOptions() {
    const options = [
      ...(open ? [{ label: words.open, icon: Globe, act: open }] : []),
      { label: words.edit, icon: Pencil, act: onEdit },
      { label: words.remove, icon: Trash, act: onRemove, isDestructive: true },
    ];
    (await choose({ title, options }))?.act();
  }

  return (
    <Row gap="none" style={useSurfaces().control}>
      <Touchable onPress={open ?? onEdit} style={styles.summary}>
        <Icon glyph={open ? Link : Quote} tone="muted" />
        <Column fill>
          <Text variant="bodyStrong" proportional>
            {title}
          </Text>
          {url !== null && (
            <Text variant="caption" tone="muted" proportional>
              {getHostName(url)}
            </Text>
          )}
          {note !== '' && (
            <Text variant="detail" tone="secondary" proportional numberOfLines={NOTE_LINES} style={styles.note}>
              {note}
            </Text>
          )}
        </Column>
      </Touchable>
      <IconButton icon={Ellipsis} tone="muted" label={words.options(title)} onPress={() => void showOptions()} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  note: { marginTop: space.xs },
});
