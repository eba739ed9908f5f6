import type { CallAnswer, CallName, Question } from '@foreword/domain/market';

import { isPlainObject, mapValues } from 'es-toolkit';

import { API } from '@foreword/domain/market';

/**
 * Throws unless the body is what the call promises. A list loses only its unreadable records, such as one in a
 * category that a later server adds, provided that some are left. A ladder with a level missing would mislead.
 */
export function readAnswer<Name extends CallName>(name: Name, body: unknown): CallAnswer<Name> {
  const { answer } = API[name];
  const { data, error } = answer.safeParse(body);
  if (!error) return data as CallAnswer<Name>;
  if (name === 'depth' || !isPlainObject(body)) throw error;

  const invalidPaths = new Set(error.issues.map(({ path }) => path.slice(0, 2).join()));
  const filtered = mapValues(body as Record<string, unknown>, (value, field): unknown =>
    Array.isArray(value) ? value.filter((_, index) => !invalidPaths.has([field, index].join())) : value,
  );
  if (!Object.values(filtered).some((value) => Array.isArray(value) && value.length > 0)) throw error;
  return answer.parse(filtered) as CallAnswer<Name>;
}

const ofEvents = ({ items }: CallAnswer<'events'>) => items.flatMap((event) => event.topOutcomes);

const QUESTIONS_IN: { [Name in CallName]?: (answer: CallAnswer<Name>) => Question[] } = {
  lobby: ({ closingSoon, mostTraded, biggestMoves }) => [...closingSoon, ...mostTraded, ...biggestMoves],
  events: ofEvents,
  search: ofEvents,
  outcomes: ({ items }) => items,
  lookup: ({ items }) => items,
  vault: ({ items }) => items,
  question: (question) => [question],
};

export const questionsIn = <Name extends CallName>(name: Name, answer: CallAnswer<Name>): Question[] =>
  QUESTIONS_IN[name]?.(answer) ?? [];
