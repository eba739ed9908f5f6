import type { Question } from '@foreword/domain/market';
import type { Instant } from '@foreword/domain/time';
import type { ScreenProps } from '../../navigation/routes';

import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AlignCenterVertical from 'lucide-react-native/icons/align-center-vertical';
import Lock from 'lucide-react-native/icons/lock';

import { standingRevision } from '@foreword/domain/dossier';
import { buildLadder, listLevels } from '@foreword/domain/ladder';
import { SECOND } from '@foreword/domain/time';
import { useDossier } from '../../dossiers/hooks';
import { dotted, outcomeName } from '../../format/question';
import { useMarket, useQuestion } from '../../market/hooks';
import { PullToRefresh, RefreshButton } from '../../market/parts/refreshing';
import { FreshnessBanner, MarketState } from '../../market/parts/states';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { space } from '../../theme';
import { PageHeader } from '../../ui/headers';
import { Notice } from '../../ui/Notice';
import { EndOfPage, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Book } from './Book';
import { DepthSkeleton } from './DepthSkeleton';

const words = strings.depth;

const REFRESH_INTERVAL = 30 * SECOND;

export function DepthScreen({ route }: ScreenProps<'Depth'>) {
  const { questionId } = route.params;
  const question = useQuestion(questionId).data;
  const isOpen = (question?.status ?? 'open') === 'open';
  const view = useMarket('depth', { id: questionId }, { refetchInterval: isOpen && REFRESH_INTERVAL });
  const ladder = useMemo(() => view.data && buildLadder(view.data), [view.data]);
  const dossier = useDossier(questionId);
  const heading = question && <QuestionLine question={question} />;
  const emptyNotice = <EmptyNotice questionId={questionId} />;

  return (
    <Screen>
      <PageHeader title={words.title}>
        {view.fetchedAt && !view.trouble && <UpdatedTime fetchedAt={view.fetchedAt} />}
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

function UpdatedTime({ fetchedAt }: { fetchedAt: Instant }) {
  const { dates } = useServices();
  const isToday = dates.daysAhead(fetchedAt) === 0;
  return (
    <Text variant="caption" tone="muted" align="right" style={styles.updatedTime}>
      {words.updated(isToday ? dates.timeWithSeconds(fetchedAt) : dates.dayAndTime(fetchedAt))}
    </Text>
  );
}

function QuestionLine({ question }: { question: Question }) {
  return (
    <Text variant="detail" tone="secondary" style={styles.questionLine}>
      {dotted(question.title, outcomeName(question))}
    </Text>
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

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  updatedTime: { maxWidth: '42%' },
  questionLine: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
