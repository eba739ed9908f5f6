import type { Ladder } from '@foreword/domain/ladder';

import { getTotalToReading } from '@foreword/domain/ladder';
import { strings } from '../../strings';
import { Span, Text } from '../../ui/Text';

const words = strings.depth;

export function ReadingSentence({ ladder, reading }: { ladder: Ladder; reading: number }) {
  const total = getTotalToReading(ladder, reading);
  return (
    <Text variant="caption" tone="secondary">
      {total > 0 ? words.standsBetween(total) : words.nothingBetween}
      <Span tone="you">{words.yourReading(reading)}</Span>
    </Text>
  );
}
