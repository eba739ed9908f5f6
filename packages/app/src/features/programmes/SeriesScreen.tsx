import type { MarketEvent } from '@foreword/domain/market';
import type { ScreenProps } from '../../navigation/routes';

import { useMemo } from 'react';
import CalendarOff from 'lucide-react-native/icons/calendar-off';

import { useMarketPages } from '../../market/hooks';
import { ListHeading, MarketList } from '../../market/parts/lists';
import { RefreshButton } from '../../market/parts/refreshing';
import { FreshnessBanner, MarketListState } from '../../market/parts/states';
import { strings } from '../../strings';
import { PageHeader } from '../../ui/headers';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { EventCard, EventCardSkeletons } from './EventCard';

/** Each status that has any events: its heading, and then the events. */
const groupByStatus = (events: MarketEvent[]) =>
  Object.entries(strings.programmes.statusHeadings).flatMap(([status, heading]) => {
    const group = events.filter((event) => event.status === status);
    return group.length > 0 ? [heading, ...group] : [];
  });

export function SeriesScreen({ route }: ScreenProps<'Series'>) {
  const { seriesId, title } = route.params;
  const pages = useMarketPages('events', { seriesId });
  const entries = useMemo(() => groupByStatus(pages.data ?? []), [pages.data]);
  return (
    <Screen>
      <PageHeader title={title}>
        <RefreshButton />
      </PageHeader>
      <FreshnessBanner of={pages} />
      <MarketListState
        of={pages}
        skeleton={<EventCardSkeletons />}
        empty={<Notice icon={CalendarOff} {...strings.programmes.noEvents} />}
      >
        {() => (
          <MarketList
            pages={pages}
            data={entries}
            keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
            getItemType={(entry) => typeof entry}
            renderItem={({ item }) =>
              typeof item === 'string' ? <ListHeading title={item} /> : <EventCard event={item} />
            }
          />
        )}
      </MarketListState>
    </Screen>
  );
}
