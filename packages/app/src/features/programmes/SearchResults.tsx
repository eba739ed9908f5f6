import type { InCategory } from './SeriesList';

import { StyleSheet } from 'react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useMarketPages } from '../../market/hooks';
import { MarketList } from '../../market/parts/lists';
import { FreshnessBanner, MarketListState } from '../../market/parts/states';
import { strings } from '../../strings';
import { Notice } from '../../ui/Notice';
import { EventCard, EventCardSkeletons } from './EventCard';

/** The previous results stay, dimmed, while the next load, so that typing does not flash skeletons. */
export function SearchResults({ query, category, widen }: InCategory & { query: string }) {
  const { noMatch, noMatchHint, noMatchInCategory, searchOffline } = strings.programmes;
  const pages = useMarketPages('search', { q: query, category }, { keepPrevious: true });
  const hint = category ? noMatchInCategory(category) : noMatchHint;
  const skeleton = <EventCardSkeletons />;

  return (
    <>
      <FreshnessBanner of={pages} />
      <MarketListState
        of={pages}
        skeleton={skeleton}
        offline={<Notice icon={WifiOff} {...searchOffline} />}
        empty={
          pages.isPlaceholder ? skeleton : <Notice icon={SearchX} title={noMatch(query)} body={hint} action={widen} />
        }
      >
        {(events) => (
          <MarketList
            pages={pages}
            data={events}
            scrollResetKey={query}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <EventCard event={item} isSearchResult />}
            style={pages.isPlaceholder ? styles.loading : undefined}
          />
        )}
      </MarketListState>
    </>
  );
}

const styles = StyleSheet.create({
  loading: { opacity: 0.7 },
});
