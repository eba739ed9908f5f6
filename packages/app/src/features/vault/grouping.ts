import type { Question } from '@foreword/domain/market';
import type { CalendarDate } from '@foreword/domain/time';

import { groupBy, orderBy } from 'es-toolkit';

import { toCalendarDate } from '@foreword/domain/time';

/** With fewer outcomes, the fold would take as much room as it saves. */
const MIN_FOLDED_OUTCOMES = 3;

type RowKind = 'question' | 'groupHeader' | 'sibling';

export type VaultEntry = { key: string } & (
  | { kind: 'day'; day: CalendarDate }
  | { kind: RowKind; question: Question }
  | { kind: 'fold'; siblings: Question[]; isOpen: boolean }
  | { kind: 'eventLink'; eventId: string }
);

const createRows = (kind: RowKind, questions: Question[]): VaultEntry[] =>
  questions.map((question) => ({ kind, key: question.id, question }));

/** The header is the outcome that resolved Yes, or the most traded of several. */
function foldEvent(key: string, questions: Question[], isOpen: boolean): VaultEntry[] {
  const [header] = orderBy(questions, [({ result }) => result === 'yes', 'volume24h'], ['desc', 'desc']);
  if (!header || questions.length < MIN_FOLDED_OUTCOMES) return createRows('question', questions);
  const siblings = questions.filter((question) => question !== header);
  const entries: VaultEntry[] = [...createRows('groupHeader', [header]), { kind: 'fold', key, siblings, isOpen }];
  if (!isOpen) return entries;
  // The Vault holds only each day's most traded questions, so the event may have more outcomes than these.
  return [
    ...entries,
    ...createRows('sibling', siblings),
    { kind: 'eventLink', key: `link ${key}`, eventId: header.eventId },
  ];
}

/** Groups `questions`, given newest first, by local day and then by event. */
export function groupByDay(questions: Question[], openFoldKeys: string[]): VaultEntry[] {
  const days = groupBy(questions, ({ settledAt, fetchedAt }) => toCalendarDate(Date.parse(settledAt ?? fetchedAt)));
  return Object.entries(days).flatMap(([day, dayQuestions]): VaultEntry[] => {
    const events = groupBy(dayQuestions, ({ eventId }) => `${day} ${eventId}`);
    const rows = Object.entries(events).flatMap(([key, outcomes]) =>
      foldEvent(key, outcomes, openFoldKeys.includes(key)),
    );
    return [{ kind: 'day', key: day, day }, ...rows];
  });
}
