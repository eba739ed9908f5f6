import type { InCategory } from './SeriesList';

import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useMarketPages } from '../../market/hooks';
import { MarketList } from '../../market/parts/lists';
import { FreshnessBanner, MarketState } from '../../market/parts/states';
import { strings } from '../../strings';
import { Notice } from '../../ui/Notice';
import { EventCard, EventCardSkeletons } from './EventCard';

export function SearchResults({ words, category, widen }: InCategory & { words: string }) {
  const { noMatch, noMatchHint, noMatchInCategory, searchOffline } = strings.programmes;
  const pages = useMarketPages('search', { q: words, category });
  if (pages.trouble === 'offline' && !pages.data) return <Notice icon={WifiOff} {...searchOffline} />;

  const hint = category ? noMatchInCategory(category) : noMatchHint;
  return (
    <>
      <FreshnessBanner of={pages} />
      <MarketState
        of={pages}
        skeleton={<EventCardSkeletons />}
        empty={<Notice icon={SearchX} title={noMatch(words)} body={hint} action={widen} />}
      >
        {(events) => (
          <MarketList
            key={words}
            pages={pages}
            data={events}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <EventCard event={item} namesSeries />}
          />
        )}
      </MarketState>
    </>
  );
}
