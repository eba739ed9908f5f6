import type { Question } from '@foreword/domain/market';

import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { dotted } from '../../format/question';
import { useMarket } from '../../market/hooks';
import { StatusBadge } from '../../market/parts/badges';
import { useServices } from '../../services/context';
import { size, space } from '../../theme';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { describeRank, describeTiming, getOutcomeSubtitle } from './wording';

export function QuestionHeading({ question, showsStatus }: { question: Question; showsStatus: boolean }) {
  const { dates } = useServices();
  return (
    <Column gap="sm">
      <Row wrap>
        {showsStatus && <StatusBadge question={question} />}
        <Text variant="caption" tone="muted" style={styles.shrinking}>
          {dotted(question.category, showsStatus && describeTiming(question, dates))}
        </Text>
      </Row>
      <Text role="heading" variant="title" selectable>
        {question.title}
      </Text>
      <EventLink question={question} />
    </Column>
  );
}

function EventLink({ question }: { question: Question }) {
  const { eventId } = question;
  const navigation = useNavigation();
  const outcomes = useMarket('outcomes', { eventId }, { refetchInterval: false }).data?.items ?? [];
  const name = getOutcomeSubtitle(question);

  return (
    <Touchable style={styles.link} onPress={() => navigation.navigate('Event', { eventId })}>
      <Row wrap>
        {name ? (
          <Text variant="heading" tone="secondary" proportional style={styles.shrinking}>
            {name}
          </Text>
        ) : null}
        <Row gap="xxs">
          <Text variant="detail" tone="muted">
            {describeRank(question, outcomes)}
          </Text>
          <Icon glyph={ChevronRight} size="sm" tone="muted" />
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  link: { minHeight: size.touch, justifyContent: 'center', marginTop: -space.md, marginBottom: -space.sm },
});
