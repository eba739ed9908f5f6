import type { Category } from '@foreword/domain/market';

import { z } from 'zod';

/** An event has many tags, in no order. The first of these that it carries decides. */
const TELLING_TAGS: [slug: string, category: Category][] = [
  ['sports', 'Sport'],
  ['crypto', 'Crypto'],
  ['weather', 'Climate'],
  ['economy', 'Economics'],
  ['finance', 'Finance'],
  ['tech', 'Science and tech'],
  ['geopolitics', 'World'],
  ['politics', 'Politics'],
  ['pop-culture', 'Culture'],
  ['health', 'Health'],
  ['pandemics', 'Health'],
  ['climate', 'Climate'],
  ['science', 'Science and tech'],
  ['business', 'Finance'],
  ['elections', 'Politics'],
  ['world', 'World'],
];

export const tagsField = z.array(z.object({ slug: z.string().nullish() })).nullish();

export const toCategory = (tags: z.infer<typeof tagsField>): Category =>
  TELLING_TAGS.find(([telling]) => tags?.some(({ slug }) => slug === telling))?.[1] ?? 'Other';
