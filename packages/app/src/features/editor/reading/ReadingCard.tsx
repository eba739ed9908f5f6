import type { Revision, Subject } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';
import type { MarketComparison } from './marketComparison';

import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { callOf, readingRule } from '@foreword/domain/dossier';
import { formatPrice } from '../../../format/numbers';
import { formatSide } from '../../../format/question';
import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { size, space } from '../../../theme';
import { FieldError } from '../../../ui/fields';
import { Card, Column, Divider, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { ScrollTarget } from '../form/scrolling';
import { useField } from '../form/useField';
import { describeValidationError } from '../form/validationErrors';
import { CallSummary } from './CallSummary';
import { getMarketComparison } from './marketComparison';
import { ReadingSlider } from './ReadingSlider';
import { ReadingStepper } from './ReadingStepper';
import { clampReading } from './scale';
import { ScaleLabels } from './ScaleLabels';

const labels = strings.editor.reading;

interface ReadingCardProps {
  subject: Subject;
  savedRevision: Revision | undefined;
  question: Question | undefined;
}

export function ReadingCard({ subject, savedRevision, question }: ReadingCardProps) {
  const { clock, haptics } = useServices();
  const { value: text, onChange, registerInput } = useField('reading');
  const parsed = readingRule.safeParse(text);

  // While `text` is invalid, the slider and steppers keep the last valid reading.
  const [reading, setReading] = useState(parsed.data ?? savedRevision?.reading ?? 50);
  if (parsed.success && parsed.data !== reading) setReading(parsed.data);

  const comparison = getMarketComparison(reading, savedRevision, question, clock.now());

  function describeReading(value: number) {
    const call = callOf(value);
    return labels.accessibilityValue(value, call ? formatSide(call, subject) : undefined);
  }

  function stepReading(step: number) {
    const nextReading = clampReading(reading + step);
    haptics.tick();
    // A screen reader's focus stays on the button, whose label does not change.
    AccessibilityInfo.announceForAccessibility(describeReading(nextReading));
    onChange(String(nextReading));
  }

  return (
    <ScrollTarget name="reading">
      <Card>
        <Row spread wrap style={styles.header}>
          <Column gap="xs">
            <Text role="heading" variant="overline" tone="you">
              {labels.title}
            </Text>
            <ReadingStepper
              ref={registerInput}
              text={text}
              isInvalid={!parsed.success}
              onChangeText={onChange}
              onStep={stepReading}
            />
          </Column>
          <MarketPrice comparison={comparison} />
        </Row>

        <Column>
          <ReadingSlider
            reading={reading}
            valueText={describeReading(reading)}
            savedReading={savedRevision?.reading}
            marketPrice={comparison.currentPrice ?? comparison.price}
            onChange={(nextReading) => onChange(String(nextReading))}
          />
          <ScaleLabels sideNames={subject.sideNames} />
        </Column>

        <Divider />
        <FieldError message={describeValidationError(parsed.error?.issues[0])} />
        {parsed.success && (
          <CallSummary
            subject={subject}
            reading={reading}
            savedReading={savedRevision?.reading}
            comparison={comparison}
          />
        )}
      </Card>
    </ScrollTarget>
  );
}

function MarketPrice({ comparison: { title, price, detail } }: { comparison: MarketComparison }) {
  return (
    <Column accessible style={styles.market}>
      <Text variant="overline" tone="market" style={styles.marketTitle}>
        {title}
      </Text>
      <Text variant="figure">{formatPrice(price)}</Text>
      {detail !== undefined && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  market: { flexGrow: 1, alignItems: 'flex-end' },
  // The title extends over the stepper instead of wrapping, which would move the slider in the middle of a drag.
  marketTitle: { marginLeft: -(size.touch + space.lg), marginBottom: space.xs },
});
