import type { ScreenProps } from '../../navigation/routes';

import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AlignCenterVertical from 'lucide-react-native/icons/align-center-vertical';
import Lock from 'lucide-react-native/icons/lock';

import { standingRevision } from '@foreword/domain/dossier';
import { buildLadder, listLevels } from '@foreword/domain/ladder';
import { SECOND } from '@foreword/domain/time';
import { useDossier } from '../../dossiers/hooks';
import { useMarket, useQuestion } from '../../market/hooks';
import { PullToRefresh, RefreshButton } from '../../market/parts/refreshing';
import { FreshnessBanner, MarketState } from '../../market/parts/states';
import { strings } from '../../strings';
import { PageHeader } from '../../ui/headers';
import { Notice } from '../../ui/Notice';
import { EndOfPage, Screen } from '../../ui/Screen';
import { QuestionLine } from '../question/QuestionLine';
import { UpdatedTime } from '../question/UpdatedTime';
import { Book } from './Book';
import { DepthSkeleton } from './DepthSkeleton';

const words = strings.depth;

const REFRESH_INTERVAL = 30 * SECOND;

export function DepthScreen({ route }: ScreenProps<'Depth'>) {
  const { questionId } = route.params;
  const question = useQuestion(questionId).data;
  const isOpen = (question?.status ?? 'open') === 'open';
  const view = useMarket('depth', { id: questionId }, { refetchInterval: isOpen && REFRESH_INTERVAL });
  // React Query keeps an unchanged side's identity, so a refresh that changes only `fetchedAt` rebuilds nothing.
  const { yes, no } = view.data ?? {};
  const ladder = useMemo(() => yes && no && buildLadder({ yes, no }), [yes, no]);
  const dossier = useDossier(questionId);
  const heading = question && <QuestionLine question={question} />;
  const emptyNotice = <EmptyNotice questionId={questionId} />;

  return (
    <Screen>
      <PageHeader title={words.title}>
        <UpdatedTime of={view} />
        <RefreshButton />
      </PageHeader>
      <FreshnessBanner of={view} />
      {isOpen && ladder && listLevels(ladder).length > 0 ? (
        <Book
          heading={heading}
          ladder={ladder}
          sideNames={question?.sideNames ?? null}
          reading={dossier && standingRevision(dossier).reading}
        />
      ) : (
        <ScrollView refreshControl={<PullToRefresh />} contentContainerStyle={styles.page}>
          {heading}
          {isOpen ? (
            <MarketState of={view} skeleton={<DepthSkeleton />}>
              {() => emptyNotice}
            </MarketState>
          ) : (
            emptyNotice
          )}
          <EndOfPage />
        </ScrollView>
      )}
    </Screen>
  );
}

/** Mounting this refetches the question, since a book that has just emptied usually means that it has closed. */
function EmptyNotice({ questionId }: { questionId: string }) {
  const status = useQuestion(questionId).data?.status ?? 'open';
  return status === 'open' ? (
    <Notice icon={AlignCenterVertical} {...words.empty} />
  ) : (
    <Notice icon={Lock} {...words[status]} />
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
