import type { API, CallAnswer, CallName } from '@foreword/domain/market';
import type { z } from 'zod';
import type { Parts } from '../parts';

import { Desk } from './desk';
import { eventCalls } from './eventCalls';
import { listCalls } from './listCalls';
import { questionCalls } from './questionCalls';
import { Questions } from './questions';

export type ParsedInput<Name extends CallName> = z.output<(typeof API)[Name]['input']>;

/** What answers each call of the API. `client` names whoever pays for any source call that it takes. */
export type Calls = {
  [Name in CallName]: (input: ParsedInput<Name>, client: string) => CallAnswer<Name> | Promise<CallAnswer<Name>>;
};

export function createCalls(parts: Parts): { calls: Calls; forget: () => void } {
  const desk = new Desk(parts);
  const questions = new Questions(parts, desk);
  return {
    calls: { ...listCalls(parts), ...eventCalls(parts, desk), ...questionCalls(parts, desk, questions) },
    forget() {
      desk.forget();
      questions.forget();
    },
  };
}
