import { z } from 'zod';

import { instantSchema } from '../time';
import { marketIdSchema } from './ids';
import {
  categorySchema,
  depthSchema,
  eventSchema,
  pricePointSchema,
  questionSchema,
  seriesSchema,
  sideSchema,
  tradeSchema,
} from './records';

export const MAX_IDS_PER_LOOKUP = 100;
export const MAX_SEARCH_LENGTH = 100;

const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable(), fetchedAt: instantSchema });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
  fetchedAt: string;
}

const lookupSchema = z.object({
  items: z.array(questionSchema),
  missing: z.array(marketIdSchema).describe('The source says that it has no such question.'),
  unavailable: z.array(marketIdSchema).describe('The source could not be asked.'),
});
export type Lookup = z.infer<typeof lookupSchema>;

const lobbySchema = z.object({
  closingSoon: z.array(questionSchema),
  mostTraded: z.array(questionSchema),
  biggestMoves: z.array(questionSchema),
  fetchedAt: instantSchema,
});
export type Lobby = z.infer<typeof lobbySchema>;

export const apiErrorSchema = z.object({ error: z.string(), message: z.string() });

const id = marketIdSchema;
const cursor = z.string().min(1).max(1024).optional();
const category = categorySchema.optional();

/**
 * Every call that the app makes, declared once for the server's routes and the app's client.
 * `input` holds the path's `:id` and the query, as they are written in the address.
 */
export const API = {
  lobby: { path: '/lobby', input: z.object({}), answer: lobbySchema },
  categories: {
    path: '/categories',
    input: z.object({}),
    answer: pageOf(z.object({ name: categorySchema, seriesCount: z.int().nonnegative() })),
  },
  series: { path: '/series', input: z.object({ category, cursor }), answer: pageOf(seriesSchema) },
  events: { path: '/events', input: z.object({ seriesId: id, cursor }), answer: pageOf(eventSchema) },
  outcomes: { path: '/questions', input: z.object({ eventId: id }), answer: pageOf(questionSchema) },
  lookup: {
    path: '/questions',
    input: z.object({
      ids: z
        .string()
        .transform((list) => list.split(','))
        .pipe(z.array(id).max(MAX_IDS_PER_LOOKUP, `Ask for at most ${MAX_IDS_PER_LOOKUP} ids at a time.`)),
    }),
    answer: lookupSchema,
  },
  question: { path: '/questions/:id', input: z.object({ id }), answer: questionSchema },
  depth: { path: '/questions/:id/depth', input: z.object({ id }), answer: depthSchema },
  trades: {
    path: '/questions/:id/trades',
    input: z.object({ id, side: sideSchema.optional(), since: z.iso.datetime({ offset: true }).optional(), cursor }),
    answer: pageOf(tradeSchema),
  },
  history: {
    path: '/questions/:id/history',
    input: z.object({ id, days: z.enum(['1', '7', '30']).default('30') }),
    answer: pageOf(pricePointSchema),
  },
  search: {
    path: '/search',
    input: z.object({ q: z.string().trim().min(1).max(MAX_SEARCH_LENGTH), category, cursor }),
    answer: pageOf(eventSchema),
  },
  vault: {
    path: '/vault',
    input: z.object({ category, result: z.enum(['yes', 'no', 'other']).optional(), cursor }),
    answer: pageOf(questionSchema),
  },
} as const;

export type CallName = keyof typeof API;
export type CallInput<Name extends CallName> = z.input<(typeof API)[Name]['input']>;
export type CallAnswer<Name extends CallName> = z.output<(typeof API)[Name]['answer']>;

/** The path and query string of a call. Fields of `input` that are undefined are omitted. */
export function buildRequestPath(name: CallName, input: Record<string, string | undefined> = {}): string {
  const { id = '', ...query } = input;
  const path = API[name].path.replace(':id', encodeURIComponent(id));
  const pairs = Object.entries(query).flatMap(([field, value]) =>
    value === undefined ? [] : `${field}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
