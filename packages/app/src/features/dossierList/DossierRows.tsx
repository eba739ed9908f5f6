import type { Dossier } from '@foreword/domain/dossier';
import type { FlashListProps } from '@shopify/flash-list';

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
}

export function DossierRows({ dossiers, newIds, ...parts }: DossierRowsProps) {
  return (
    <FlashList
      data={dossiers}
      keyExtractor={({ question }) => question.id}
      renderItem={({ item }) => <DossierRow dossier={item} isNew={newIds?.has(item.question.id) ?? false} />}
      // Otherwise a search that brings back earlier rows would leave them hidden above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={EndOfPage}
      {...parts}
    />
  );
}
