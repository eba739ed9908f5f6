import type { Dossier } from '@foreword/domain/dossier';
import type { ConflictSide } from './ConflictRow';
import type { Conflict } from './planRestore';
import type { RestorePreview } from './restoreFromFile';

import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { strings } from '../../../strings';
import { space } from '../../../theme';
import { Button } from '../../../ui/Button';
import { SectionHeading } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Footer } from '../../../ui/Screen';
import { Segmented } from '../../../ui/Segmented';
import { Cover } from '../../../ui/sheets/Sheet';
import { Text } from '../../../ui/Text';
import { AdditionRow } from './AdditionRow';
import { CONFLICT_SIDES, ConflictRow } from './ConflictRow';
import { PreviewSummary } from './PreviewSummary';

const words = strings.record.restore;
const KEEP_ALL_OPTIONS = CONFLICT_SIDES.map((value) => ({ value, label: words.conflicts.keepAll[value] }));

type ListItem =
  | { type: 'conflictsHeading' | 'additionsHeading'; key: string }
  | { type: 'conflict'; key: string; conflict: Conflict }
  | { type: 'addition'; key: string; dossier: Dossier };

function buildListItems({ conflicts, additions }: RestorePreview): ListItem[] {
  const withHeading = (type: 'conflictsHeading' | 'additionsHeading', items: ListItem[]): ListItem[] =>
    items.length > 0 ? [{ type, key: type }, ...items] : [];
  const conflictItems = conflicts.map((conflict): ListItem => ({
    type: 'conflict',
    key: conflict.questionId,
    conflict,
  }));
  const additionItems = additions.map((dossier): ListItem => ({ type: 'addition', key: dossier.question.id, dossier }));
  return [...withHeading('conflictsHeading', conflictItems), ...withHeading('additionsHeading', additionItems)];
}

interface RestorePreviewPageProps {
  preview: RestorePreview;
  /** Receives the question ids of the conflicts where the file's dossier wins, or nothing to change nothing. */
  onClose: (replacedIds?: ReadonlySet<string>) => void;
}

export function RestorePreviewPage({ preview, onClose }: RestorePreviewPageProps) {
  const { additions, conflicts, newTags } = preview;
  const items = useMemo(() => buildListItems(preview), [preview]);
  const [replacedIds, setReplacedIds] = useState<ReadonlySet<string>>(new Set());
  const hasChanges = additions.length + replacedIds.size + newTags.length > 0;

  function selectSide(selectedConflicts: Conflict[], side: ConflictSide | undefined) {
    const nextIds = new Set(replacedIds);
    for (const { questionId } of selectedConflicts) {
      if (side === 'file') nextIds.add(questionId);
      else nextIds.delete(questionId);
    }
    setReplacedIds(nextIds);
  }

  function getCommonSide(): ConflictSide | undefined {
    if (replacedIds.size === 0) return 'phone';
    return replacedIds.size === conflicts.length ? 'file' : undefined;
  }

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case 'conflictsHeading':
        return (
          <Column inset gap="sm" style={styles.heading}>
            <SectionHeading title={words.conflicts.title} />
            <Text variant="detail" tone="secondary">
              {words.conflicts.hint}
            </Text>
            {conflicts.length > 1 && (
              <Segmented
                label={words.conflicts.forAll}
                options={KEEP_ALL_OPTIONS}
                value={getCommonSide()}
                onChange={(side) => selectSide(conflicts, side)}
              />
            )}
          </Column>
        );
      case 'conflict':
        return (
          <ConflictRow
            conflict={item.conflict}
            selectedSide={replacedIds.has(item.conflict.questionId) ? 'file' : 'phone'}
            onSelect={(side) => selectSide([item.conflict], side)}
          />
        );
      case 'additionsHeading':
        return (
          <Column inset style={styles.heading}>
            <SectionHeading title={words.additionsTitle} />
          </Column>
        );
      case 'addition':
        return <AdditionRow dossier={item.dossier} />;
    }
  }

  return (
    <Cover title={words.label}>
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={<PreviewSummary preview={preview} />}
        ListEmptyComponent={hasChanges ? null : <Notice icon={CircleCheck} {...words.nothingNew} />}
      />
      <Footer>
        {hasChanges ? (
          <Button
            label={words.submit(additions.length, replacedIds.size, newTags.length)}
            onPress={() => onClose(replacedIds)}
          />
        ) : (
          <Button
            kind="secondary"
            label={conflicts.length > 0 ? words.keepEverything : strings.common.done}
            onPress={() => onClose()}
          />
        )}
      </Footer>
    </Cover>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.xl, paddingBottom: space.xs } });
