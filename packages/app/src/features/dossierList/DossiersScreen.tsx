import type { Dossier } from '@foreword/domain/dossier';
import type { Filters } from './ListFilters';

import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useStore } from '@nanostores/react';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import FolderPen from 'lucide-react-native/icons/folder-pen';
import SearchX from 'lucide-react-native/icons/search-x';

import { useAllDossiers } from '../../dossiers/hooks';
import { WhenDossiersReady } from '../../dossiers/WhenDossiersReady';
import { PullToRefresh } from '../../market/parts/refreshing';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { TabHeader } from '../../ui/headers';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { DossierRows } from './DossierRows';
import { ListFilters } from './ListFilters';
import { ListNotices, PricesBanner } from './ListNotices';
import { matching, ordered, stageOf } from './selection';
import { useNewResults } from './useNewResults';

const words = strings.dossiers;

export function DossiersScreen() {
  const all = useAllDossiers();
  const tags = useStore(useServices().dossiers.$tags);
  const open = useMemo(() => all.filter((dossier) => stageOf(dossier) === 'open'), [all]);

  const [filters, setFilters] = useState<Filters>({ search: '', stage: 'open', tagId: undefined, order: 'horizon' });
  const change = useCallback((changes: Partial<Filters>) => setFilters((last) => ({ ...last, ...changes })), []);
  // The tag may have been removed in Settings meanwhile.
  if (filters.tagId && !tags.some(({ id }) => id === filters.tagId)) change({ tagId: undefined });
  // The field shows each keystroke at once, and the list follows when it can.
  const appliedFilters = useDeferredValue(filters);

  return (
    <Screen>
      <TabHeader
        title={strings.common.tabs.Dossiers}
        subtitle={all.length > 0 ? words.summary(open.length, all.length - open.length) : words.private}
      />
      <PricesBanner open={open} />
      <WhenDossiersReady>
        {all.length > 0 && <ListFilters filters={filters} tags={tags} onChange={change} />}
        <FilteredList all={all} filters={appliedFilters} onChange={change} />
      </WhenDossiersReady>
    </Screen>
  );
}

interface FilteredListProps {
  all: Dossier[];
  filters: Filters;
  onChange: (changes: Partial<Filters>) => void;
}

const FilteredList = memo(function FilteredList({ all, filters, onChange }: FilteredListProps) {
  const { stage, order } = filters;
  const tags = useStore(useServices().dossiers.$tags);
  const newIds = useNewResults();

  // Sorted before it is searched, so that a keystroke costs only a filter.
  const listed = useMemo(() => {
    const inOrder = ordered(
      all.filter((dossier) => stageOf(dossier) === stage),
      order,
      stage,
    );
    return partition(inOrder, ({ question }) => newIds.has(question.id)).flat();
  }, [all, stage, order, newIds]);
  const shown = useMemo(() => matching(listed, tags, filters), [listed, tags, filters]);

  return (
    <DossierRows
      // Another list starts from its top.
      key={`${stage} ${order} ${filters.tagId}`}
      dossiers={shown}
      newIds={newIds}
      refreshControl={<PullToRefresh />}
      ListHeaderComponent={
        <ListNotices
          newCount={stage === 'open' ? newIds.size : 0}
          onSeeNew={() => onChange({ stage: 'settled', search: '', tagId: undefined })}
        />
      }
      ListEmptyComponent={<EmptyList all={all} filters={filters} onChange={onChange} />}
    />
  );
});

function EmptyList({ all, filters, onChange }: FilteredListProps) {
  const navigation = useNavigation();
  const tags = useStore(useServices().dossiers.$tags);
  if (all.length === 0) {
    const browse = { label: words.browse, onPress: () => navigation.navigate('Tabs', { screen: 'Lobby' }) };
    return <Notice icon={FolderPen} title={words.empty} body={words.emptyHint} action={browse} />;
  }

  const other = filters.stage === 'open' ? 'settled' : 'open';
  const elsewhere = matching(all, tags, filters).length;
  const action =
    elsewhere > 0
      ? { label: words.showOthers[other](elsewhere), onPress: () => onChange({ stage: other }) }
      : undefined;
  return filters.search.trim() || filters.tagId ? (
    <Notice icon={SearchX} title={words.noMatch[filters.stage]} body={words.noMatchHint} action={action} />
  ) : (
    <Notice icon={FolderPen} title={words.none[filters.stage]} body={words.noneHint[filters.stage]} action={action} />
  );
}
