import type { CallName } from '@foreword/domain/market';

import { z } from 'zod';

import { API, apiErrorSchema } from '@foreword/domain/market';
import manifest from '../../package.json' with { type: 'json' };
import { CALLS_BY_PATH } from './paths';

const SUMMARIES: Record<CallName, string> = {
  lobby: 'Questions worth opening today, in three sections.',
  categories: 'The categories that have series.',
  series: 'Series: those with open events first, busiest first.',
  events: 'The events of a series: open, then recently settled.',
  outcomes: 'With eventId, the outcomes of an event in ranked order.',
  lookup: 'With ids, those questions.',
  question: 'One question, however long ago it settled.',
  depth: 'The bids on each side of a question, best first.',
  trades: 'The trades in a question, newest first.',
  history: 'The price of a question over time.',
  search: 'Events that match some words, busiest first.',
  vault: 'Settled questions, newest first.',
};

const json = (description: string, schema: z.ZodType) => ({
  description,
  // The input view leaves records open to new fields.
  content: { 'application/json': { schema: z.toJSONSchema(schema, { io: 'input' }) } },
});

function parametersOf(name: CallName, hasRivals: boolean) {
  const { properties = {}, required = [] } = z.toJSONSchema(API[name].input, { io: 'input' });
  return Object.entries(properties).map(([field, schema]) => ({
    name: field,
    in: API[name].path.includes(`:${field}`) ? 'path' : 'query',
    required: !hasRivals && required.includes(field),
    schema,
  }));
}

function operationOf(names: CallName[]) {
  const answers = names.map((name) => API[name].answer);
  const [only] = names.length === 1 ? answers : [];
  return {
    operationId: names.join('-or-'),
    summary: names.map((name) => SUMMARIES[name]).join(' '),
    parameters: names.flatMap((name) => parametersOf(name, !only)),
    responses: {
      200: json('The answer.', only ?? z.union(answers)),
      304: { description: 'The answer still has the ETag sent in If-None-Match.' },
      400: json('A malformed id, cursor or query.', apiErrorSchema),
      404: json('The source says that there is no such thing.', apiErrorSchema),
      429: json('Too many requests from this client. See Retry-After.', apiErrorSchema),
      503: json('The source cannot be asked, and there is no earlier answer. See Retry-After.', apiErrorSchema),
    },
  };
}

export const openApiDocument = () => ({
  openapi: '3.1.0',
  info: { title: 'Foreword market data', version: manifest.version },
  paths: Object.fromEntries(
    Object.entries(CALLS_BY_PATH).map(([path, names]) => [path.replace(':id', '{id}'), { get: operationOf(names) }]),
  ),
});
