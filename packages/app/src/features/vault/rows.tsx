import type { Question } from '@foreword/domain/market';

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { dotted, getNameInEvent, outcomeName } from '../../format/question';
import { useOpenQuestion } from '../../market/hooks';
import { ResultBadge } from '../../market/parts/badges';
import { FoldRow } from '../../market/parts/lists';
import { OutcomeLink } from '../../market/parts/OutcomeLink';
import { QuestionSummary } from '../../market/parts/QuestionSummary';
import { memoRow, useSpokenQuote } from '../../market/parts/rows';
import { strings } from '../../strings';
import { space } from '../../theme';
import { Icon } from '../../ui/Icon';
import { Row, useSurfaces } from '../../ui/layout';
import { Text } from '../../ui/Text';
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

interface EventFoldProps {
  foldKey: string;
  label: string;
  isOpen: boolean;
  onToggle: (foldKey: string) => void;
}

export const EventFold = memo(function EventFold({ foldKey, onToggle, ...props }: EventFoldProps) {
  return <FoldRow {...props} onPress={() => onToggle(foldKey)} />;
});

export function EventLink({ eventId }: { eventId: string }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Event', { eventId })}
      style={[useSurfaces().listRow, styles.sibling]}
    >
      <Row>
        <Text variant="control" tone="secondary" fill>
          {strings.vault.wholeEvent}
        </Text>
        <Icon glyph={ChevronRight} tone="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingBottom: space.none, borderBottomWidth: 0 },
  sibling: { paddingLeft: space.lg },
});
