import type { Question } from '@foreword/domain/market';
import type { ScreenProps } from '../../navigation/routes';
import type { EventEntry } from './ranking';

import { useMemo, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import Library from 'lucide-react-native/icons/library';
import ListOrdered from 'lucide-react-native/icons/list-ordered';

import { useMarket } from '../../market/hooks';
import { FoldRow, MarketList } from '../../market/parts/lists';
import { RefreshButton } from '../../market/parts/refreshing';
import { FreshnessBanner, MarketListState } from '../../market/parts/states';
import { strings } from '../../strings';
import { IconButton } from '../../ui/Button';
import { PageHeader } from '../../ui/headers';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { EventHeading } from './EventHeading';
import { OutcomeRow } from './OutcomeRow';
import { rankOutcomes } from './ranking';

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const navigation = useNavigation();
  const outcomes = useMarket('outcomes', { eventId: route.params.eventId });
  const sample = outcomes.data?.items[0];
  // A one-off event has its series' title, which the heading below already shows.
  const headerTitle = sample && sample.seriesTitle !== sample.eventTitle ? sample.seriesTitle : strings.event.title;
  const openSeries = ({ seriesId, seriesTitle }: Question) =>
    navigation.navigate('Series', { seriesId, title: seriesTitle }, { pop: true });

  return (
    <Screen>
      <PageHeader title={headerTitle}>
        {sample && <IconButton icon={Library} label={strings.event.wholeSeries} onPress={() => openSeries(sample)} />}
        <RefreshButton />
      </PageHeader>
      <FreshnessBanner of={outcomes} />
      <MarketListState
        of={{ ...outcomes, data: outcomes.data?.items }}
        empty={<Notice icon={ListOrdered} {...strings.event.empty} />}
      >
        {(items) => sample && <Ranking sample={sample} outcomes={items} />}
      </MarketListState>
    </Screen>
  );
}

function Ranking({ sample, outcomes }: { sample: Question; outcomes: Question[] }) {
  const [isUnfolded, setUnfolded] = useState(false);
  const entries = useMemo(() => rankOutcomes(outcomes, isUnfolded), [outcomes, isUnfolded]);

  function renderEntry({ item }: { item: EventEntry }) {
    if (item.kind === 'outcome') return <OutcomeRow question={item.question} rank={item.rank} />;
    const label = strings.event.alreadySettled(item.count);
    return <FoldRow label={label} isOpen={isUnfolded} onPress={() => setUnfolded(!isUnfolded)} />;
  }

  return (
    <MarketList
      data={entries}
      keyExtractor={(entry) => (entry.kind === 'outcome' ? entry.question.id : entry.kind)}
      getItemType={({ kind }) => kind}
      renderItem={renderEntry}
      ListHeaderComponent={<EventHeading sample={sample} outcomes={outcomes} />}
    />
  );
}
