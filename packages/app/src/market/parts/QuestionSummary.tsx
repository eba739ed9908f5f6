import { StyleSheet } from 'react-native';

import { DossierBadge } from '../../dossiers/DossierBadge';
import { SEPARATOR } from '../../format/question';
import { Column, Row } from '../../ui/layout';
import { Span, Text } from '../../ui/Text';

interface QuestionSummaryProps {
  questionId: string;
  title: string;
  outcome: string | undefined;
  /** Follows the outcome, in a muted colour. */
  detail: string | null;
}

/** The text column of a list row. */
export function QuestionSummary({ questionId, title, outcome, detail }: QuestionSummaryProps) {
  return (
    <Column fill gap="xxs">
      <Text variant="bodyStrong" proportional>
        {title}
      </Text>
      <Row wrap>
        <Text variant="caption" tone="muted" proportional style={styles.caption}>
          {outcome && <Span tone="secondary">{outcome}</Span>}
          {outcome && detail && SEPARATOR}
          {detail}
        </Text>
        <DossierBadge questionId={questionId} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
});
