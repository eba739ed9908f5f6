import type { Category } from '@foreword/domain/market';

const CATEGORY_OF = new Map<string, Category>([
  ['politics', 'Politics'],
  ['elections', 'Politics'],
  ['world', 'World'],
  ['economics', 'Economics'],
  ['financials', 'Finance'],
  ['companies', 'Finance'],
  ['commodities', 'Finance'],
  ['crypto', 'Crypto'],
  ['climate and weather', 'Climate'],
  ['science and technology', 'Science and tech'],
  ['health', 'Health'],
  ['entertainment', 'Culture'],
  ['social', 'Culture'],
  ['sports', 'Sport'],
]);

export const toCategory = (name: string): Category => CATEGORY_OF.get(name.trim().toLowerCase()) ?? 'Other';
