import type { Question } from '@foreword/domain/market';
import type { DateFormats } from '../../format/dates';

import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { dotted, outcomeName } from '../../format/question';
import { useMarket } from '../../market/hooks';
import { StatusBadge } from '../../market/parts/badges';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { size, space } from '../../theme';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const words = strings.question;

function describeTiming({ status, closeTime, settledAt }: Question, dates: DateFormats) {
  if (status === 'settled') return settledAt && words.settled(dates.dayAndTime(settledAt));
  if (status === 'closed') return words.awaitingResult;
  return closeTime ? words.closes(dates.dayAndTime(closeTime)) : words.noCloseTime;
}

export function QuestionHeading({ question }: { question: Question }) {
  const { dates } = useServices();
  return (
    <Column gap="xs">
      <Row wrap>
        <StatusBadge question={question} />
        <Text variant="caption" tone="muted" style={styles.shrinking}>
          {dotted(question.category, describeTiming(question, dates))}
        </Text>
      </Row>
      <Text role="heading" variant="title" selectable>
        {question.title}
      </Text>
      <EventLink question={question} />
    </Column>
  );
}

/** Only an open, priced outcome has a rank. The server lists those first, highest price first. */
function describeRank({ id, status, yesPrice }: Question, outcomes: Question[]): string {
  if (outcomes.length === 0) return words.event;
  if (outcomes.length === 1) return words.onlyOutcome;
  const rank = outcomes.findIndex((outcome) => outcome.id === id) + 1;
  const isRanked = rank > 0 && status === 'open' && yesPrice !== null;
  return isRanked ? words.rank(rank, outcomes.length) : words.allOutcomes(outcomes.length);
}

function EventLink({ question }: { question: Question }) {
  const { eventId } = question;
  const navigation = useNavigation();
  const outcomes = useMarket('outcomes', { eventId }, { refetchInterval: false }).data?.items ?? [];
  const name = outcomeName(question);

  return (
    <Touchable style={styles.link} onPress={() => navigation.navigate('Event', { eventId })}>
      <Row wrap>
        {name ? (
          <Text variant="heading" tone="secondary" style={styles.shrinking}>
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
  link: { minHeight: size.touch, justifyContent: 'center', marginTop: -space.sm },
});
