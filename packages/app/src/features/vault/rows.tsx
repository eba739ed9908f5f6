import type { Question } from '@foreword/domain/market';

import { StyleSheet } from 'react-native';

import { DossierBadge } from '../../dossiers/DossierBadge';
import { dotted, outcomeName } from '../../format/question';
import { useOpenQuestion } from '../../market/hooks';
import { ResultBadge } from '../../market/parts/badges';
import { OutcomeLink } from '../../market/parts/OutcomeLink';
import { memoRow, useSpokenQuote } from '../../market/parts/rows';
import { strings } from '../../strings';
import { space } from '../../theme';
import { Column, Row, useSurfaces } from '../../ui/layout';
import { Span, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface SettledRowProps {
  question: Question;
  /** The fold under it draws the hairline, so that the two read as one. */
  leadsFold: boolean;
}

export const SettledRow = memoRow(function SettledRow({ question, leadsFold }: SettledRowProps) {
  const open = useOpenQuestion();
  // Beside a result, an outcome that is only "Yes" would read as a second result.
  const outcome = question.outcomeLabel !== strings.common.side.yes && outcomeName(question);
  return (
    <Touchable
      aria-label={dotted(question.title, outcome, useSpokenQuote(question.id, question), question.category)}
      onPress={() => open(question)}
      style={[useSurfaces().listRow, leadsFold && styles.lead]}
    >
      <Row gap="lg">
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{question.title}</Text>
          <Row wrap>
            <Text variant="caption" tone="muted" style={styles.facts}>
              {outcome && <Span tone="secondary">{outcome}</Span>}
              {dotted(outcome && ' ', question.category)}
            </Text>
            <DossierBadge questionId={question.id} />
          </Row>
        </Column>
        <ResultBadge question={question} />
      </Row>
    </Touchable>
  );
});

export const SiblingRow = memoRow(function SiblingRow({ question }: { question: Question }) {
  return <OutcomeLink question={question} style={[useSurfaces().listRow, styles.sibling]} />;
});

const styles = StyleSheet.create({
  lead: { paddingBottom: space.none, borderBottomWidth: 0 },
  sibling: { paddingLeft: space.lg },
  facts: { flexShrink: 1 },
});
