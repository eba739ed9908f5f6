import type { Question } from '@foreword/domain/market';

import { z } from 'zod';

import { marketIdSchema, sideSchema, SOURCE_NAMES } from '@foreword/domain/market';

/** Where the questions come from. */
export type DataOrigin = 'sample' | 'generated' | 'recorded' | 'live';

/** What can go wrong between the app and the server. */
export const SERVER_FAULTS = ['429', '5xx', 'timeout'] as const;
export type ServerFault = (typeof SERVER_FAULTS)[number];

/** What can go wrong between the server and a source. */
export const EXCHANGE_FAULTS = [
  ...SERVER_FAULTS,
  'down',
  'cutOff',
  'oversized',
  'html',
  'loopingCursor',
  'changedField',
] as const;
export type ExchangeFault = (typeof EXCHANGE_FAULTS)[number];

/** Points, which may be finer than the whole ones that the app shows. */
const price = z.number().gt(0).lt(100);
const levels = z.array(z.object({ price, size: z.number().positive() }));

const onQuestion = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.strictObject({ type: z.literal(type), id: marketIdSchema, ...shape });

export const questionCommandSchema = z.discriminatedUnion('type', [
  onQuestion('close', {}),
  onQuestion('reopen', {}),
  onQuestion('settle', { result: z.enum(['yes', 'no', 'void']) }),
  onQuestion('reverse', {}),
  onQuestion('withdraw', {}),
  onQuestion('reword', { rule: z.string().min(1).optional() }),
  onQuestion('remove', {}),
  onQuestion('relist', {}),
  onQuestion('archive', {}),
  onQuestion('setPrice', { price: price.nullable() }),
  onQuestion('setBook', { yes: levels, no: levels }),
  onQuestion('addTrades', { count: z.int().min(1).max(100_000), side: sideSchema.optional() }),
  onQuestion('clearTrades', {}),
  onQuestion('setHistory', { shape: z.enum(['none', 'onePoint', 'flat']) }),
]);
export type QuestionCommand = z.infer<typeof questionCommandSchema>;

/** There is one fault at a time: each takes the place of the last. */
const faultSchema = z.discriminatedUnion('at', [
  z.strictObject({ type: z.literal('fault'), at: z.literal('server'), fault: z.enum(SERVER_FAULTS) }),
  z.strictObject({
    type: z.literal('fault'),
    at: z.literal('exchange'),
    fault: z.enum(EXCHANGE_FAULTS),
    source: z.enum(SOURCE_NAMES).optional().describe('Both sources, unless one is named.'),
  }),
]);

export type Fault = z.infer<typeof faultSchema>;

const commandSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('reset') }),
  z.strictObject({ type: z.literal('clearFault') }),
  faultSchema,
  questionCommandSchema,
]);
export type Command = z.infer<typeof commandSchema>;

export interface ControlState {
  origin: DataOrigin;
  fault: Fault | null;
  /** The question that was asked about, unless the source does not have it. */
  question: Question | null;
}

/** The command is malformed, or makes no sense as things stand. */
export class CommandRefused extends Error {}

export function readCommand(input: unknown): Command {
  const { data, error } = commandSchema.safeParse(input);
  if (error) throw new CommandRefused(z.prettifyError(error));
  return data;
}
