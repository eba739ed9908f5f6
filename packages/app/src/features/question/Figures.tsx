import type { Question } from '@foreword/domain/market';
import type { PropsWithChildren } from 'react';
import type { Colour } from '../../theme';

import { StyleSheet } from 'react-native';
import { compact } from 'es-toolkit';

import { standingRevision } from '@foreword/domain/dossier';
import { useDossier } from '../../dossiers/hooks';
import { standingOf } from '../../market/parts/badges';
import { Price, PriceChange } from '../../market/parts/prices';
import { strings } from '../../strings';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

const words = strings.question;
const { spoken } = strings.market;

/** What the market says, or how the question came out, beside what the reader says. */
export function Figures({ question }: { question: Question }) {
  const dossier = useDossier(question.id);
  const reading = dossier && standingRevision(dossier).reading;
  return (
    <Row wrap gap="xl" style={styles.figures}>
      {question.status === 'settled' ? <Result question={question} /> : <Prices question={question} />}
      {reading !== undefined && (
        <Figure label={words.yourReading} spokenValue={String(reading)} tone="you" isLast>
          <Text variant="figureHuge" tone="you">
            {reading}
          </Text>
        </Figure>
      )}
    </Row>
  );
}

function Prices({ question: { id, yesPrice, priceChange24h, sideNames } }: { question: Question }) {
  const noPrice = yesPrice === null ? null : 100 - yesPrice;
  const spokenYesPrice = compact([spoken.price(yesPrice), priceChange24h !== 0 && spoken.change(priceChange24h)]).join(
    ', ',
  );
  return (
    <>
      <Figure label={strings.common.side.yes} spokenValue={spokenYesPrice} tone="yes" note={sideNames?.yes}>
        <Price questionId={id} price={yesPrice} variant="figureHuge" />
        {yesPrice !== null && (
          <Text variant="caption" tone="muted">
            <PriceChange change={priceChange24h} /> {words.day}
          </Text>
        )}
      </Figure>
      <Figure label={strings.common.side.no} spokenValue={spoken.price(noPrice)} tone="no" note={sideNames?.no}>
        <Price questionId={id} price={noPrice} variant="figureHuge" tone="secondary" />
      </Figure>
    </>
  );
}

function Result({ question }: { question: Question }) {
  const standing = standingOf(question);
  const side = standing === 'yes' || standing === 'no' ? standing : undefined;
  const result = side ? strings.common.side[side] : strings.common.status.void;
  return (
    <>
      <Figure label={words.result} spokenValue={result} tone="muted" note={side && question.sideNames?.[side]}>
        <Text variant="figureHuge" tone={side ?? 'secondary'}>
          {result}
        </Text>
      </Figure>
      <Figure label={words.lastPrice} spokenValue={String(question.yesPrice ?? spoken.price(null))} tone="market">
        <Price questionId={question.id} price={question.yesPrice} variant="figureHuge" tone="secondary" />
      </Figure>
    </>
  );
}

interface FigureProps {
  label: string;
  spokenValue: string;
  tone: Colour;
  note?: string;
  isLast?: boolean;
}

function Figure({ label, spokenValue, tone, note, isLast, children }: PropsWithChildren<FigureProps>) {
  return (
    <Column
      accessible
      role="group"
      aria-label={compact([label, spokenValue, note]).join(', ')}
      style={[styles.figure, isLast && styles.last]}
    >
      <Text variant="overline" tone={tone}>
        {label}
      </Text>
      <Row gap="xs" style={styles.value}>
        {children}
      </Row>
      {note !== undefined && (
        <Text variant="caption" tone="secondary">
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  figure: { flexShrink: 1 },
  last: { marginLeft: 'auto', alignItems: 'flex-end' },
  value: { alignItems: 'baseline' },
});
