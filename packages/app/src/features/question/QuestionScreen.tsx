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
import { PRICE_CHART_HEIGHT } from '../priceHistory/PriceChart';
import { PriceHistory } from '../priceHistory/PriceHistory';
import { Figures } from './Figures';
import { MarketLinks } from './MarketLinks';
import { QuestionHeading } from './QuestionHeading';
import { ResolutionRule } from './ResolutionRule';

const words = strings.question;

/** A question that belongs to no series has its own title as `seriesTitle`. */
const getHeaderTitle = (question: Question | undefined) =>
  question?.seriesTitle && question.seriesTitle !== question.title ? question.seriesTitle : words.title;

const isQuestionActive = ({ status }: Question, isListed: boolean) => isListed && status !== 'settled';

export function QuestionScreen({ route }: ScreenProps<'Question'>) {
  const { questionId } = route.params;
  const navigation = useNavigation();
  const view = useQuestion(questionId);
  const hasDossier = useDossier(questionId) !== undefined;
  const isListed = view.trouble !== 'notFound';
  const hasDossierButton = hasDossier || (view.data !== undefined && isQuestionActive(view.data, isListed));

  return (
    <Screen>
      <PageHeader title={getHeaderTitle(view.data)}>
        <RefreshButton />
      </PageHeader>
      <FreshnessBanner of={view} />
      <ScrollView refreshControl={<PullToRefresh />} contentContainerStyle={styles.page}>
        <MarketState of={view} skeleton={<QuestionSkeleton />}>
          {(question) => <QuestionDetails question={question} isListed={isListed} />}
        </MarketState>
        {!hasDossierButton && <EndOfPage />}
      </ScrollView>
      {hasDossierButton && (
        <Footer>
          <Button
            icon={FolderPen}
            label={hasDossier ? words.editDossier : words.openDossier}
            // `pop` returns to this dossier if it is already in the stack, instead of pushing a second editor.
            onPress={() => navigation.navigate('Dossier', { questionId }, { pop: true })}
          />
        </Footer>
      )}
    </Screen>
  );
}

/** `isListed` is false once the source has removed the question, and `question` is then the last cached record. */
function QuestionDetails({ question, isListed }: { question: Question; isListed: boolean }) {
  const isActive = isQuestionActive(question, isListed);
  return (
    <Column inset gap="md">
      <QuestionHeading question={question} showsStatus={isListed || question.status === 'settled'} />
      <Figures question={question} />
      <PriceHistory questionId={question.id} caption={isActive ? words.traded(question.volume24h) : undefined} />
      {isActive && <MarketLinks questionId={question.id} />}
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
        <Bone width="100%" height={PRICE_CHART_HEIGHT} />
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingBottom: space.lg },
});
