import type { Question } from '@foreword/domain/market';

import { StyleSheet } from 'react-native';

import { dotted, getNameInEvent, outcomeName } from '../../format/question';
import { useOpenQuestion } from '../../market/hooks';
import { ResultBadge } from '../../market/parts/badges';
import { OutcomeLink } from '../../market/parts/OutcomeLink';
import { QuestionSummary } from '../../market/parts/QuestionSummary';
import { memoRow, useSpokenQuote } from '../../market/parts/rows';
import { strings } from '../../strings';
import { space } from '../../theme';
import { Row, useSurfaces } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';

interface SettledRowProps {
  question: Question;
  /** The row heads its event's fold, so it takes the event's title and the fold draws the divider. */
  isGroupHeader: boolean;
}

export const SettledRow = memoRow(function SettledRow({ question, isGroupHeader }: SettledRowProps) {
  const openQuestion = useOpenQuestion();
  const title = isGroupHeader ? question.eventTitle : question.title;
  const name = isGroupHeader ? getNameInEvent(question) : outcomeName(question);
  // Beside a result, an outcome named "Yes" or a category named "Other" would read as a second result.
  const outcome = name === strings.common.side.yes ? undefined : name;
  const detail = dotted(question.category !== 'Other' && question.category, strings.common.source[question.source]);
  return (
    <Touchable
      aria-label={dotted(title, outcome, useSpokenQuote(question.id, question), detail)}
      onPress={() => openQuestion(question)}
      style={[useSurfaces().listRow, isGroupHeader && styles.groupHeader]}
    >
      <Row gap="lg">
        <QuestionSummary questionId={question.id} title={title} outcome={outcome} detail={detail} />
        <ResultBadge question={question} />
      </Row>
    </Touchable>
  );
});

export const SiblingRow = memoRow(function SiblingRow({ question }: { question: Question }) {
  return <OutcomeLink question={question} style={[useSurfaces().listRow, styles.sibling]} />;
});

const styles = StyleSheet.create({
  groupHeader: { paddingBottom: space.none, borderBottomWidth: 0 },
  sibling: { paddingLeft: space.lg },
});
