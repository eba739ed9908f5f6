import type { Dossier, Subject } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';
import type { Quote } from '../../market/hooks';

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { dotted, outcomeName } from '../../format/question';
import { useOpenQuestion, useQuote } from '../../market/hooks';
import { ResultBadge } from '../../market/parts/badges';
import { Price, PriceChange } from '../../market/parts/prices';
import { QuestionSummary } from '../../market/parts/QuestionSummary';
import { memoRow, useSpokenQuote } from '../../market/parts/rows';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { Column, Row, useSurfaces } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';

interface LobbyRowProps {
  subject: Subject;
  quote: Quote;
  /** Replaces the close date. */
  note?: string;
  onPress: () => void;
}

function LobbyRow({ subject, quote, note, onPress }: LobbyRowProps) {
  const { dates } = useServices();
  const outcome = outcomeName(subject) ?? strings.common.side.yes;
  const closeDay = quote.closeTime && dates.day(quote.closeTime);
  const spoken = useSpokenQuote(subject.id, quote);
  return (
    <Touchable
      aria-label={dotted(subject.title, outcome, spoken, note ?? (closeDay && strings.market.closes(closeDay)))}
      onPress={onPress}
      style={useSurfaces().listRow}
    >
      <Row gap="lg">
        <QuestionSummary questionId={subject.id} title={subject.title} outcome={outcome} detail={note ?? closeDay} />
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

export const MarketRow = memoRow(function MarketRow({ question }: { question: Question }) {
  const openQuestion = useOpenQuestion();
  return <LobbyRow subject={question} quote={question} onPress={() => openQuestion(question)} />;
}, 'volume24h');

const UNQUOTED = { status: 'open', result: 'none', yesPrice: null, priceChange24h: 0 } as const;

export const DossierRow = memo(function DossierRow({ dossier }: { dossier: Dossier }) {
  const { question: subject, unlisted } = dossier;
  const quote = useQuote(subject.id);
  const navigation = useNavigation();
  return (
    <LobbyRow
      subject={subject}
      quote={quote && !unlisted ? quote : { ...UNQUOTED, closeTime: subject.closeTime }}
      note={unlisted ? strings.dossiers.flags.unlisted : undefined}
      onPress={() => navigation.navigate('Question', { questionId: subject.id })}
    />
  );
});

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
});
