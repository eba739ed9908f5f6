import type { Subject } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';
import type { Quote } from '../../market/hooks';

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { DossierBadge } from '../../dossiers/DossierBadge';
import { dotted, outcomeName } from '../../format/question';
import { useOpenQuestion, useQuote } from '../../market/hooks';
import { ResultBadge } from '../../market/parts/badges';
import { Price, PriceChange } from '../../market/parts/prices';
import { memoRow, useSpokenQuote } from '../../market/parts/rows';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { Column, Row, useSurfaces } from '../../ui/layout';
import { Span, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

function LobbyRow({ subject, quote, onPress }: { subject: Subject; quote: Quote; onPress: () => void }) {
  const { dates } = useServices();
  const outcome = outcomeName(subject) ?? strings.common.side.yes;
  const closeDay = quote.closeTime && dates.day(quote.closeTime);
  const spoken = useSpokenQuote(subject.id, quote);
  return (
    <Touchable
      aria-label={dotted(subject.title, outcome, spoken, closeDay && strings.market.closes(closeDay))}
      onPress={onPress}
      style={useSurfaces().listRow}
    >
      <Row gap="lg">
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{subject.title}</Text>
          <Row wrap>
            <Text variant="caption" tone="secondary" style={styles.facts}>
              {outcome}
              {closeDay && <Span tone="muted">{dotted(' ', closeDay)}</Span>}
            </Text>
            <DossierBadge questionId={subject.id} />
          </Row>
        </Column>
        {quote.status === 'open' ? (
          <Column style={styles.figures}>
            <Price questionId={subject.id} price={quote.yesPrice} />
            {quote.yesPrice !== null && <PriceChange change={quote.priceChange24h} />}
          </Column>
        ) : (
          <ResultBadge question={{ ...subject, ...quote }} />
        )}
      </Row>
    </Touchable>
  );
}

/** The question's own entry comes first, so that one question never shows two prices on this page. */
export const MarketRow = memoRow(function MarketRow({ question }: { question: Question }) {
  const open = useOpenQuestion();
  return <LobbyRow subject={question} quote={useQuote(question.id) ?? question} onPress={() => open(question)} />;
}, 'volume24h');

const UNQUOTED = { status: 'open', result: 'none', yesPrice: null, priceChange24h: 0 } as const;

export const DossierRow = memo(function DossierRow({ subject }: { subject: Subject }) {
  const navigation = useNavigation();
  return (
    <LobbyRow
      subject={subject}
      quote={useQuote(subject.id) ?? { ...UNQUOTED, closeTime: subject.closeTime }}
      onPress={() => navigation.navigate('Question', { questionId: subject.id })}
    />
  );
});

const styles = StyleSheet.create({
  facts: { flexShrink: 1 },
  figures: { alignItems: 'flex-end' },
});
