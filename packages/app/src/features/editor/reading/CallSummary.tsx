import type { Subject } from '@foreword/domain/dossier';
import type { MarketComparison } from './marketComparison';

import { compact } from 'es-toolkit';

import { callOf } from '@foreword/domain/dossier';
import { formatSide } from '../../../format/question';
import { strings } from '../../../strings';
import { Column } from '../../../ui/layout';
import { Span, Text } from '../../../ui/Text';
import { formatError } from '../wording';

const labels = strings.editor.reading;

interface CallSummaryProps {
  subject: Subject;
  reading: number;
  savedReading: number | undefined;
  comparison: MarketComparison;
}

/** What `reading` calls, what it scores on either result, and how far it is from the saved reading. */
export function CallSummary({ subject, reading, savedReading = reading, comparison }: CallSummaryProps) {
  const { currentPrice, caveat } = comparison;
  const call = callOf(reading);
  const notes = compact([
    labels.stakes(formatError(reading, 'yes'), formatError(reading, 'no')),
    reading !== savedReading && labels.changeSinceSave(reading - savedReading, savedReading),
    caveat,
  ]);

  return (
    <Column accessible gap="xxs">
      <Text variant="detail" tone="secondary">
        {call ? labels.youCall : labels.noCall}
        {call && <Span tone={call}>{formatSide(call, subject)}</Span>}
        {labels.againstMarket(currentPrice === null ? null : reading - currentPrice)}
      </Text>
      {notes.map((note, index) => (
        <Text key={index} variant="caption" tone="muted">
          {note}
        </Text>
      ))}
    </Column>
  );
}
