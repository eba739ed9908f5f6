import type { Dossier } from '@foreword/domain/dossier';
import type { Readings } from '@foreword/domain/reckoning';
import type { FlashListProps } from '@shopify/flash-list';

import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';

import { EndOfPage } from '../../ui/Screen';
import { DossierRow } from './DossierRow';

interface DossierRowsProps extends Pick<
  FlashListProps<Dossier>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'refreshControl'
> {
  dossiers: Dossier[];
  /** Questions whose result the reader had not seen before this visit. */
  newIds?: ReadonlySet<string>;
  readings?: Readings;
}

export function DossierRows({ dossiers, newIds, readings = 'final', ...parts }: DossierRowsProps) {
  return (
    <FlashList
      data={dossiers}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item }) => (
        <DossierRow dossier={item} isNew={newIds?.has(item.question.id) ?? false} readings={readings} />
      )}
      // Otherwise a search that brings back earlier rows would leave them hidden above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={dossiers.length === 0 ? styles.emptyContent : undefined}
      ListFooterComponent={EndOfPage}
      {...parts}
    />
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
