import type { Question } from '@foreword/domain/market';

import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Clock from 'lucide-react-native/icons/clock';

import { DossierBadge } from '../../dossiers/DossierBadge';
import { dotted, outcomeName } from '../../format/question';
import { useOpenQuestion } from '../../market/hooks';
import { PriceOrResult } from '../../market/parts/prices';
import { memoRow, useSpokenQuote } from '../../market/parts/rows';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { space, typeScale } from '../../theme';
import { Bar } from '../../ui/Bar';
import { Icon } from '../../ui/Icon';
import { Row, useSurfaces } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { LatestQuestion } from './LatestQuestion';
import { Section } from './sections';

const BASE_CARD_WIDTH = 232;
const TITLE_LINES = 4;

/** Grows with the text size, but always leaves the edge of the next card in view. */
export function useCardWidth() {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(BASE_CARD_WIDTH * Math.max(fontScale, 1), width - space.lg - space.xxl);
}

export function ClosingSoon({ questions }: { questions: Question[] }) {
  const cardWidth = useCardWidth();
  return (
    <Section name="closingSoon" aside={strings.lobby.withinAWeek} isEmpty={questions.length === 0}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + space.sm}
        decelerationRate="fast"
        contentContainerStyle={styles.rail}
      >
        {questions.map((question) => (
          <LatestQuestion key={question.id} of={question}>
            {(latest) => <ClosingCard question={latest} width={cardWidth} />}
          </LatestQuestion>
        ))}
      </ScrollView>
    </Section>
  );
}

const ClosingCard = memoRow(function ClosingCard({ question, width }: { question: Question; width: number }) {
  const { dates } = useServices();
  const open = useOpenQuestion();
  const { id, title, closeTime, yesPrice } = question;
  const nearDay = closeTime && dates.nearDay(closeTime);
  const closes = closeTime && (nearDay ? `${nearDay} ${dates.time(closeTime)}` : dates.shortWeekday(closeTime));
  const outcome = outcomeName(question) ?? strings.common.side.yes;

  return (
    <Touchable
      aria-label={dotted(title, outcome, useSpokenQuote(id, question), closes && strings.market.closes(closes))}
      onPress={() => open(question)}
      style={[useSurfaces().card, styles.card, { width }]}
    >
      <Row spread wrap style={styles.top}>
        <Row gap="xs">
          <Icon glyph={Clock} size="sm" tone="muted" />
          <Text variant="caption" tone="muted">
            {closes}
          </Text>
        </Row>
        <DossierBadge questionId={id} />
      </Row>
      <Text variant="cardTitle" numberOfLines={TITLE_LINES} style={styles.title}>
        {title}
      </Text>
      <Row>
        <Text variant="detail" tone="secondary" numberOfLines={2} fill proportional>
          {outcome}
        </Text>
        <PriceOrResult question={question} />
      </Row>
      <Bar share={(yesPrice ?? 0) / 100} isThin />
    </Touchable>
  );
}, 'volume24h');

const styles = StyleSheet.create({
  rail: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.lg },
  card: { gap: space.sm },
  // As tall with a badge as without, so that the titles line up from card to card.
  top: { minHeight: typeScale.badge.lineHeight + space.xs },
  title: { flexGrow: 1 },
});
