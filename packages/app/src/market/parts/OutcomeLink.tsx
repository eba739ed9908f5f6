import type { Question } from '@foreword/domain/market';
import type { PropsWithChildren } from 'react';
import type { TypeVariant } from '../../theme';
import type { TouchableProps } from '../../ui/Touchable';

import { StyleSheet } from 'react-native';

import { DossierBadge } from '../../dossiers/DossierBadge';
import { dotted, getNameInEvent } from '../../format/question';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useOpenQuestion } from '../hooks';
import { PriceOrResult } from './prices';
import { useSpokenQuote } from './rows';

interface OutcomeLinkProps extends Pick<TouchableProps, 'style'> {
  question: Question;
  priceVariant?: TypeVariant;
  /** Shown last, under any children. */
  footnote?: string;
}

/** One outcome under its event's title: its name, the reader's badge, and its price or result. Opens the question. */
export function OutcomeLink({
  question,
  priceVariant,
  footnote,
  style,
  children,
}: PropsWithChildren<OutcomeLinkProps>) {
  const open = useOpenQuestion();
  const name = getNameInEvent(question);
  return (
    <Touchable
      aria-label={dotted(name, useSpokenQuote(question.id, question), footnote)}
      onPress={() => open(question)}
      style={style}
    >
      <Row gap="md">
        <Row fill wrap>
          <Text variant="bodyStrong" proportional style={styles.name}>
            {name}
          </Text>
          <DossierBadge questionId={question.id} />
        </Row>
        <PriceOrResult question={question} variant={priceVariant} />
      </Row>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" tone="muted">
          {footnote}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
