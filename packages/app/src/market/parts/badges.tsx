import type { Question } from '@foreword/domain/market';

import { StyleSheet } from 'react-native';

import { strings } from '../../strings';
import { Badge } from '../../ui/Badge';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

type Standing = Pick<Question, 'status' | 'result'>;

const TONES = { open: 'yes', closed: 'secondary', yes: 'yes', no: 'no', void: 'secondary' } as const;

/** Its status until it settles, and then its result. */
export function standingOf({ status, result }: Standing): keyof typeof TONES {
  if (status !== 'settled') return status;
  return result === 'none' ? 'void' : result;
}

/** Open, Closed, Resolved Yes, Resolved No or Void. */
export function StatusBadge({ question }: { question: Standing }) {
  const standing = standingOf(question);
  return <Badge label={strings.common.status[standing]} tone={TONES[standing]} />;
}

/** The same in a word, for the end of a row: Closed, Yes, No or Other. A named side goes under it. */
export function ResultBadge({ question }: { question: Standing & Partial<Pick<Question, 'sideNames'>> }) {
  const standing = standingOf(question);
  const sideName = standing === 'yes' || standing === 'no' ? question.sideNames?.[standing] : undefined;
  return (
    <Column gap="xxs" style={styles.rowEnd}>
      <Badge label={strings.market.result[standing]} tone={TONES[standing]} />
      {sideName !== undefined && (
        <Text variant="caption" tone={TONES[standing]} align="right" numberOfLines={2} proportional>
          {sideName}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  rowEnd: { maxWidth: '33%', alignItems: 'flex-end' },
});
