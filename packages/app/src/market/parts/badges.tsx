import type { Question } from '@foreword/domain/market';

import { StyleSheet, View } from 'react-native';

import { formatSide } from '../../format/question';
import { strings } from '../../strings';
import { Badge } from '../../ui/Badge';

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

/** The same in a word, for the end of a row: Closed, Yes, No (Denver) or Other. */
export function ResultBadge({ question }: { question: Standing & Partial<Pick<Question, 'sideNames'>> }) {
  const standing = standingOf(question);
  const isSide = standing === 'yes' || standing === 'no';
  const label = isSide ? formatSide(standing, { sideNames: null, ...question }) : strings.market.result[standing];
  return (
    <View style={styles.rowEnd}>
      <Badge label={label} tone={TONES[standing]} />
    </View>
  );
}

const styles = StyleSheet.create({
  rowEnd: { maxWidth: '45%' },
});
