import type { Question } from './records';

type Ranked = Pick<Question, 'id' | 'status' | 'yesPrice' | 'volume24h'>;

/** Open outcomes first, then by price with the unpriced last; ties keep one order from refresh to refresh. */
export const compareOutcomes = (a: Ranked, b: Ranked): number =>
  Number(b.status === 'open') - Number(a.status === 'open') ||
  (b.yesPrice ?? -1) - (a.yesPrice ?? -1) ||
  b.volume24h - a.volume24h ||
  (a.id < b.id ? -1 : Number(a.id > b.id));
