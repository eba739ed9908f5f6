import { strings } from '../../../strings';
import { Text } from '../../../ui/Text';

/** A limit that is seldom met is shown only from here on. */
export const isNearLimit = (count: number, limit: number): boolean => count >= (limit * 2) / 3;

export function Counter({ count, limit }: { count: number; limit: number }) {
  return (
    <Text variant="caption" tone={count > limit ? 'no' : 'muted'}>
      {strings.editor.countOf(count, limit)}
    </Text>
  );
}
