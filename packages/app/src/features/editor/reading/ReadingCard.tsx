import type { Revision, Subject } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { callOf, readingRule } from '@foreword/domain/dossier';
import { formatPrice } from '../../../format/numbers';
import { formatSide } from '../../../format/question';
import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { FieldError } from '../../../ui/fields';
import { Card, Column, Divider, Row } from '../../../ui/layout';
import { Span, Text } from '../../../ui/Text';
import { useField, wordFault } from '../form/useField';
import { formatError } from '../wording';
import { marketBeside } from './marketBeside';
import { ReadingSlider } from './ReadingSlider';
import { ReadingStepper } from './ReadingStepper';
import { steppedBy } from './scale';

const words = strings.editor.reading;

interface ReadingCardProps {
  subject: Subject;
  saved: Revision | undefined;
  market: Question | undefined;
}

export function ReadingCard({ subject, saved, market }: ReadingCardProps) {
  const { clock, haptics } = useServices();
  const { value: text, onChange, attach } = useField('reading');
  const parsed = readingRule.safeParse(text);
  const fault = wordFault(parsed.error?.issues[0]);

  // While the text is no reading, the slider and steppers stay at the last one that was.
  const [reading, setReading] = useState(parsed.data ?? saved?.reading ?? 50);
  if (parsed.success && parsed.data !== reading) setReading(parsed.data);

  const beside = marketBeside(reading, saved, market, clock.now());
  const call = callOf(reading);

  function step(by: number) {
    haptics.tick();
    onChange(String(steppedBy(reading, by)));
  }

  return (
    <Card>
      <Row spread wrap style={styles.top}>
        <Column gap="xs">
          <Text role="heading" variant="overline" tone="you">
            {words.title}
          </Text>
          <ReadingStepper ref={attach} text={text} isFaulty={!parsed.success} onChangeText={onChange} onStep={step} />
        </Column>
        <Column accessible gap="xs" style={styles.market}>
          <Text variant="overline" tone="market" align="right">
            {beside.title}
          </Text>
          <Text variant="figure" align="right">
            {formatPrice(beside.price)}
          </Text>
          <Text variant="caption" tone="muted" align="right">
            {beside.detail}
          </Text>
        </Column>
      </Row>

      <Column>
        <ReadingSlider
          reading={reading}
          spoken={words.spoken(reading, call ? formatSide(call, subject) : undefined)}
          marketPrice={beside.livePrice ?? beside.price}
          onChange={(next) => onChange(String(next))}
        />
        <Row style={styles.top}>
          <Text variant="caption" tone="muted" fill>
            {words.lowEnd(formatSide('no', subject))}
          </Text>
          <Text variant="caption" tone="muted" align="center" fill>
            {words.middle}
          </Text>
          <Text variant="caption" tone="muted" align="right" fill>
            {words.highEnd(formatSide('yes', subject))}
          </Text>
        </Row>
      </Column>

      <Divider />
      {fault ? (
        <FieldError message={fault} />
      ) : (
        <CallLines subject={subject} reading={reading} price={beside.livePrice} />
      )}
      {beside.caveat !== undefined && (
        <Text variant="caption" tone="muted">
          {beside.caveat}
        </Text>
      )}
    </Card>
  );
}

/** What the reading calls, and what it scores either way. */
function CallLines({ subject, reading, price }: { subject: Subject; reading: number; price: number | null }) {
  const call = callOf(reading);
  return (
    <Column gap="xxs">
      <Text variant="detail" tone="secondary">
        {call ? words.youCall : words.noCall}
        {call && <Span tone={call}>{formatSide(call, subject)}</Span>}
        {words.againstMarket(price === null ? null : reading - price)}
      </Text>
      <Text variant="caption" tone="muted">
        {words.stakes(formatError(reading, 'yes'), formatError(reading, 'no'))}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  market: { flexGrow: 1, flexBasis: '25%' },
});
