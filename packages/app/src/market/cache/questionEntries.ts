import type { Question } from '@foreword/domain/market';
import type { QueryClient } from '@tanstack/react-query';
import type { Disk } from './disk';

import { notifyManager, replaceEqualDeep } from '@tanstack/react-query';
import { attempt } from 'es-toolkit';

import { questionSchema } from '@foreword/domain/market';

const PREFIX = 'question-';

export const questionKey = (id: string) => ['question', { id }] as const;

/** The question that an entry on the disk holds, if it holds one. */
export const questionIdOf = (diskKey: string) =>
  diskKey.startsWith(PREFIX) ? diskKey.slice(PREFIX.length) : undefined;

/** A list can be a minute behind a question's own answer, and a stored list days behind. */
function selectNewer(current: unknown, incoming: unknown) {
  const isOlder = current !== undefined && (incoming as Question).fetchedAt < (current as Question).fetchedAt;
  return isOlder ? current : replaceEqualDeep(current, incoming);
}

/** Each question's own entry, in memory and on the disk. Whichever list brings it, the newest record stands. */
export function createQuestionEntries(queryClient: QueryClient, disk: Disk) {
  queryClient.setQueryDefaults(['question'], { structuralSharing: selectNewer });

  function setEntry(question: Question) {
    const key = questionKey(question.id);
    const current = queryClient.getQueryData(key);
    // Even with equal data, `setQueryData` would clear the query's error and notify its observers.
    if (selectNewer(current, question) === current) return;
    queryClient.setQueryData(key, question, { updatedAt: Date.parse(question.fetchedAt) });
  }

  return {
    keep: (questions: Question[]) =>
      notifyManager.batch(() => {
        for (const question of questions) {
          setEntry(question);
          disk.write(PREFIX + question.id, JSON.stringify(question), question.fetchedAt);
        }
      }),

    async restore(id: string) {
      const text = await disk.read(PREFIX + id);
      const stored = text && attempt(() => questionSchema.parse(JSON.parse(text)))[1];
      if (stored) setEntry(stored);
    },
  };
}

export type QuestionEntries = ReturnType<typeof createQuestionEntries>;
