import type { Question } from '@foreword/domain/market';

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

/** The same in a word, for the end of a row: Closed, Yes, No or Other. */
export function ResultBadge({ question }: { question: Standing }) {
  const standing = standingOf(question);
  return <Badge label={strings.market.result[standing]} tone={TONES[standing]} />;
}
