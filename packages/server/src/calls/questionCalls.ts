import type { Parts } from '../parts';
import type { Calls } from './calls';
import type { Desk } from './desk';
import type { Questions } from './questions';

import { DAY, MINUTE, SECOND } from '@foreword/domain/time';
import { readTape, tapeStart } from './tape';

const FRESH_FOR = { depth: 15 * SECOND, trades: 15 * SECOND, history: 5 * MINUTE };

export const questionCalls = (
  { clock, pace }: Parts,
  desk: Desk,
  questions: Questions,
): Pick<Calls, 'question' | 'lookup' | 'depth' | 'trades' | 'history'> => ({
  question: ({ id }, client) => questions.one(id, client),

  lookup: ({ ids }, client) => questions.many(ids, client),

  async depth({ id }, client) {
    const question = await questions.confirmed(id, client);
    const source = desk.sourceOf(id);
    const fetchDepth = () =>
      source.batchesDepth ? source.depth(question) : desk.known.run(client, () => source.depth(question));
    return desk.copy(`depth ${id}`, FRESH_FOR.depth, fetchDepth, pace.ladderStaleTimeout);
  },

  async trades({ id, side, ...query }, client) {
    const start = tapeStart(query, clock.now());
    const question = await questions.confirmed(id, client);
    const page = (request: { since: number; cursor?: string }) =>
      desk.copy(`trades ${id} ${request.since} ${request.cursor ?? ''}`, FRESH_FOR.trades, () =>
        desk.known.run(client, () => desk.sourceOf(id).trades(question, request)),
      );
    return readTape({ page, ifQuick: (call) => desk.ifQuick(call) }, start, side);
  },

  async history({ id, days }, client) {
    const question = await questions.confirmed(id, client);
    const end = question.tradingEndedAt ?? question.settledAt;
    const to = end ? Date.parse(end) : clock.now();
    return desk.copy(`history ${id} ${days} ${end}`, FRESH_FOR.history, () =>
      desk.known.run(client, () => desk.sourceOf(id).history(question, { from: to - Number(days) * DAY, to })),
    );
  },
});
