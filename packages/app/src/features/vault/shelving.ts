import type { Question } from '@foreword/domain/market';
import type { CalendarDate } from '@foreword/domain/time';

import { groupBy } from 'es-toolkit';

import { toCalendarDate } from '@foreword/domain/time';

/** With fewer, the fold would take as much room as it saves. */
const FOLD_FROM = 3;

type RowKind = 'question' | 'lead' | 'sibling';

export type VaultEntry = { key: string } & (
  | { kind: 'day'; day: CalendarDate }
  | { kind: RowKind; question: Question }
  | { kind: 'fold'; siblings: Question[]; isOpen: boolean }
);

const rowOf =
  (kind: RowKind) =>
  (question: Question): VaultEntry => ({ kind, key: question.id, question });

/** The outcome that came true leads, since it is the answer to the event's question. */
function foldEvent(key: string, questions: Question[], isOpen: boolean): VaultEntry[] {
  const lead = questions.find(({ result }) => result === 'yes') ?? questions[0];
  if (!lead || questions.length < FOLD_FROM) return questions.map(rowOf('question'));
  const siblings = questions.filter((question) => question !== lead);
  return [
    rowOf('lead')(lead),
    { kind: 'fold', key, siblings, isOpen },
    ...(isOpen ? siblings : []).map(rowOf('sibling')),
  ];
}

/** Questions, given newest first, under the reader's own days, with each event's outcomes of a day together. */
export function shelveByDay(questions: Question[], openFolds: string[]): VaultEntry[] {
  const days = groupBy(questions, ({ settledAt, fetchedAt }) => toCalendarDate(Date.parse(settledAt ?? fetchedAt)));
  return Object.entries(days).flatMap(([day, ofDay]): VaultEntry[] => {
    const events = groupBy(ofDay, ({ eventId }) => `${day} ${eventId}`);
    const rows = Object.entries(events).flatMap(([key, ofEvent]) => foldEvent(key, ofEvent, openFolds.includes(key)));
    return [{ kind: 'day', key: day, day }, ...rows];
  });
}
