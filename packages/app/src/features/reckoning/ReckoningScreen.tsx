import type { Filters } from './filters';

import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from '@nanostores/react';
import { useScrollToTop } from '@react-navigation/native';

import { reckon } from '@foreword/domain/reckoning';
import { toCalendarDate } from '@foreword/domain/time';
import { useAllDossiers } from '../../dossiers/hooks';
import { WhenDossiersReady } from '../../dossiers/WhenDossiersReady';
import { PullToRefresh } from '../../market/parts/refreshing';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { space } from '../../theme';
import { TabHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';
import { EmptyReckoning } from './EmptyReckoning';
import { FilterBar } from './FilterBar';
import { isNarrowed, toScope } from './filters';
import { ReckoningSkeleton } from './ReckoningSkeleton';
import { Report } from './Report';
import { ReadingsContext } from './selection';

export function ReckoningScreen() {
  const { clock, dossiers: store } = useServices();
  const dossiers = useAllDossiers();
  const tags = useStore(store.$tags);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  const [filters, setFilters] = useState<Filters>({ readings: 'final' });
  const changeFilters = (changes: Partial<Filters>) => setFilters((current) => ({ ...current, ...changes }));
  // The selected tag can be removed in Settings while this screen stays mounted.
  if (filters.tagId && !tags.some(({ id }) => id === filters.tagId)) changeFilters({ tagId: undefined });

  // Deferred, so that a chip shows its new state before a large record is rescored.
  const appliedFilters = useDeferredValue(filters);
  const today = toCalendarDate(clock.now());
  const reckoning = useMemo(() => reckon(dossiers, toScope(appliedFilters, today)), [dossiers, appliedFilters, today]);
  const hasScores = reckoning.overall.scores.length > 0;

  return (
    <Screen>
      <TabHeader title={strings.common.tabs.Reckoning} subtitle={strings.reckoning.subtitle[appliedFilters.readings]} />
      <WhenDossiersReady skeleton={<ReckoningSkeleton />}>
        {(hasScores || isNarrowed(appliedFilters)) && (
          <FilterBar filters={filters} tags={tags} onChange={changeFilters} />
        )}
        <ScrollView ref={scrollRef} refreshControl={<PullToRefresh />} contentContainerStyle={styles.page}>
          {hasScores ? (
            <ReadingsContext value={appliedFilters.readings}>
              <Report reckoning={reckoning} />
            </ReadingsContext>
          ) : (
            <EmptyReckoning
              leftOut={reckoning.leftOut}
              isFiltered={isNarrowed(appliedFilters)}
              onClearFilters={() => setFilters({ readings: filters.readings })}
            />
          )}
        </ScrollView>
      </WhenDossiersReady>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingTop: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xl },
});
