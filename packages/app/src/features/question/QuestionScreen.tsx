import type { Question } from '@foreword/domain/market';
import type { ScreenProps } from '../../navigation/routes';

import { ScrollView, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import FolderPen from 'lucide-react-native/icons/folder-pen';

import { useDossier } from '../../dossiers/hooks';
import { useQuestion } from '../../market/hooks';
import { PullToRefresh, RefreshButton } from '../../market/parts/refreshing';
import { FreshnessBanner, MarketState } from '../../market/parts/states';
import { strings } from '../../strings';
import { space, typeScale } from '../../theme';
import { Button } from '../../ui/Button';
import { PageHeader } from '../../ui/headers';
import { Column } from '../../ui/layout';
import { EndOfPage, Footer, Screen } from '../../ui/Screen';
import { Bone, Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { Figures } from './Figures';
import { MarketLinks } from './MarketLinks';
import { QuestionHeading } from './QuestionHeading';
import { ResolutionRule } from './ResolutionRule';

const words = strings.question;

export function QuestionScreen({ route }: ScreenProps<'Question'>) {
  const { questionId } = route.params;
  const navigation = useNavigation();
  const view = useQuestion(questionId);
  const hasDossier = useDossier(questionId) !== undefined;
  const takesDossier = view.data !== undefined && view.data.status !== 'settled' && view.trouble !== 'notFound';
  const leadsToDossier = hasDossier || takesDossier;

  return (
    <Screen>
      <PageHeader title={view.data?.seriesTitle || words.title}>
        <RefreshButton />
      </PageHeader>
      <FreshnessBanner of={view} />
      <ScrollView refreshControl={<PullToRefresh />} contentContainerStyle={styles.page}>
        <MarketState of={view} skeleton={<QuestionSkeleton />}>
          {(question) => <QuestionDetails question={question} />}
        </MarketState>
        {!leadsToDossier && <EndOfPage />}
      </ScrollView>
      {leadsToDossier && (
        <Footer>
          <Button
            icon={FolderPen}
            label={hasDossier ? words.editDossier : words.openDossier}
            // Where the dossier led here, this returns to it rather than opening it twice.
            onPress={() => navigation.navigate('Dossier', { questionId }, { pop: true })}
          />
        </Footer>
      )}
    </Screen>
  );
}

function QuestionDetails({ question }: { question: Question }) {
  return (
    <Column inset gap="md">
      <QuestionHeading question={question} />
      <Figures question={question} />
      {question.status !== 'settled' && <MarketLinks questionId={question.id} />}
      <ResolutionRule text={question.rulesText} />
      <Text variant="caption" tone="muted">
        {words.credit(strings.common.source[question.source])}
      </Text>
    </Column>
  );
}

function QuestionSkeleton() {
  return (
    <Skeleton>
      <Column inset gap="lg">
        <Bone width="56%" />
        <Bone width="84%" height={typeScale.title.fontSize} />
        <Bone width="40%" />
        <Bone width="48%" height={typeScale.figureHuge.lineHeight} />
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingBottom: space.lg },
});
