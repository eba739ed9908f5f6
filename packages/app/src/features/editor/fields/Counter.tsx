import { strings } from '../../../strings';
import { Text } from '../../../ui/Text';

/** A character counter stays hidden until the text reaches this share of its limit. */
const VISIBLE_FROM_RATIO = 2 / 3;

interface CounterProps {
  count: number;
  limit: number;
}

export function Counter({ count, limit }: CounterProps) {
  return (
    <Text variant="caption" tone={count > limit ? 'no' : 'muted'} align="right">
      {strings.editor.countOf(count, limit)}
    </Text>
  );
}

export function CharacterCounter({ count, limit }: CounterProps) {
  return count >= limit * VISIBLE_FROM_RATIO && <Counter count={count} limit={limit} />;
}
