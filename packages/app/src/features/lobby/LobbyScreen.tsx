import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';

import { useMarket } from '../../market/hooks';
import { PullToRefresh, RefreshButton } from '../../market/parts/refreshing';
import { FreshnessBanner, MarketState } from '../../market/parts/states';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { space } from '../../theme';
import { TabHeader } from '../../ui/headers';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ClosingSoon } from './ClosingSoon';
import { LatestQuestion } from './LatestQuestion';
import { LobbySkeleton } from './LobbySkeleton';
import { OpenDossiers } from './OpenDossiers';
import { MarketRow } from './rows';
import { RowSection } from './sections';

export function LobbyScreen() {
  const { dates, clock } = useServices();
  const lobby = useMarket('lobby', {});
  const today = dates.weekday(clock.now());
  const page = useRef(null);
  useScrollToTop(page);

  return (
    <Screen>
      <TabHeader title={strings.common.tabs.Lobby} subtitle={today}>
        <RefreshButton />
      </TabHeader>
      <FreshnessBanner of={lobby} />
      <ScrollView ref={page} refreshControl={<PullToRefresh />} contentContainerStyle={styles.page}>
        <MarketState of={lobby} skeleton={<LobbySkeleton />}>
          {(sections) => (
            // A new day starts afresh, or an unchanged card would go on saying "Tomorrow".
            <Column key={today} gap="md">
              <ClosingSoon questions={sections.closingSoon} />
              {(['mostTraded', 'biggestMoves'] as const).map((name) => (
                <RowSection key={name} name={name} items={sections[name]}>
                  {(question) => (
                    <LatestQuestion key={question.id} of={question}>
                      {(latest) => <MarketRow question={latest} />}
                    </LatestQuestion>
                  )}
                </RowSection>
              ))}
            </Column>
          )}
        </MarketState>
        <OpenDossiers hasMarketData={lobby.data !== undefined} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.md, paddingBottom: space.lg },
});
