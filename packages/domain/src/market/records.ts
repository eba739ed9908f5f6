import { z } from 'zod';

import { instantSchema } from '../time';
import { marketIdSchema, sourceRoleSchema } from './ids';

export const CATEGORIES = [
  'Politics',
  'World',
  'Economics',
  'Finance',
  'Crypto',
  'Climate',
  'Science and tech',
  'Health',
  'Culture',
  'Sport',
  'Other',
] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const sideSchema = z.enum(['yes', 'no']);
export type Side = z.infer<typeof sideSchema>;

/** What Yes and No stand for where a question names them: two teams, Over and Under. */
export const sideNamesSchema = z.object({ yes: z.string(), no: z.string() });
export type SideNames = z.infer<typeof sideNamesSchema>;

/** Prices and readings share one scale: whole points from 0 to 100. */
export const pointsSchema = z.int().min(0).max(100);
const countSchema = z.int().nonnegative();
const statusSchema = z.enum(['open', 'closed', 'settled']);

export const questionSchema = z.object({
  id: marketIdSchema,
  eventId: marketIdSchema,
  seriesId: marketIdSchema,
  source: sourceRoleSchema,
  category: categorySchema,
  seriesTitle: z.string(),
  eventTitle: z.string(),
  title: z.string(),
  outcomeLabel: z.string(),
  sideNames: sideNamesSchema.nullable(),
  status: statusSchema,
  yesPrice: pointsSchema.nullable().describe('Null when the question has no price.'),
  priceChange24h: z.int().min(-100).max(100),
  volume24h: countSchema,
  closeTime: instantSchema.nullable().describe('As scheduled: it can move, and status never follows from it.'),
  rulesText: z.string(),
  result: z.enum(['yes', 'no', 'void', 'none']),
  tradingEndedAt: instantSchema.nullable().describe('When trading finally ended. Null until settled.'),
  settledAt: instantSchema.nullable(),
  fetchedAt: instantSchema.describe('When the source last confirmed this record.'),
});
export type Question = z.infer<typeof questionSchema>;

export const eventSchema = z.object({
  id: marketIdSchema,
  seriesId: marketIdSchema,
  source: sourceRoleSchema,
  category: categorySchema,
  seriesTitle: z.string(),
  title: z.string(),
  status: statusSchema.describe('Open while any outcome is; settled once all are.'),
  closeTime: instantSchema.nullable(),
  volume24h: countSchema,
  outcomeCount: countSchema,
  topOutcomes: z
    .array(questionSchema)
    .max(3)
    .describe('The highest-priced if outcomes exclude each other, else the most traded. In a search, matches first.'),
  fetchedAt: instantSchema,
});
export type MarketEvent = z.infer<typeof eventSchema>;

export const seriesSchema = z.object({
  id: marketIdSchema,
  source: sourceRoleSchema,
  title: z.string(),
  category: categorySchema,
  openEventCount: countSchema,
  volume24h: countSchema,
  fetchedAt: instantSchema,
});
export type Series = z.infer<typeof seriesSchema>;

const depthLevelSchema = z.object({ price: z.int().min(1).max(99), size: countSchema });
export type DepthLevel = z.infer<typeof depthLevelSchema>;

/** Bids on both sides, each priced on its own side, best first. */
export const depthSchema = z.object({
  yes: z.array(depthLevelSchema),
  no: z.array(depthLevelSchema),
  fetchedAt: instantSchema,
});
export type Depth = z.infer<typeof depthSchema>;

export const tradeSchema = z.object({
  id: z.string(),
  questionId: marketIdSchema,
  side: sideSchema,
  price: pointsSchema.describe('The price of the side taken.'),
  count: countSchema,
  createdAt: instantSchema,
});
export type Trade = z.infer<typeof tradeSchema>;

export const pricePointSchema = z.object({ questionId: marketIdSchema, at: instantSchema, price: pointsSchema });
export type PricePoint = z.infer<typeof pricePointSchema>;
