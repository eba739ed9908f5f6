import type { MarketEvent, Question } from '@foreword/domain/market';
import type { Instant } from '@foreword/domain/time';
import type { Listing, Outcome } from '../sources/source';

import { sumBy } from 'es-toolkit';

import { compareOutcomes, SOURCE_ROLES, splitMarketId } from '@foreword/domain/market';

/** What an event's questions share. */
export type Heading = Omit<Listing, 'outcomes'>;
export type EventSummary = Heading &
  Pick<MarketEvent, 'status' | 'closeTime' | 'volume24h' | 'outcomeCount' | 'fetchedAt'>;

export const TOP_OUTCOMES = 3;

export const isOpen = ({ status }: Pick<Question, 'status'>) => status === 'open';
export const roleOf = (id: string) => SOURCE_ROLES[splitMarketId(id).source];
export const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

export const busiestFirst = (a: Pick<Question, 'id' | 'volume24h'>, b: typeof a) =>
  b.volume24h - a.volume24h || compareText(a.id, b.id);

/**
 * The order in which outcomes represent their event. Where they are not exclusive, the highest-priced are
 * near-certainties that nobody trades, so volume decides.
 */
export function rankOutcomes({ exclusive, outcomes }: Listing): Outcome[] {
  if (exclusive) return outcomes.toSorted(compareOutcomes);
  return outcomes.toSorted(
    (a, b) => Number(isOpen(b)) - Number(isOpen(a)) || b.volume24h - a.volume24h || compareOutcomes(a, b),
  );
}

/** A group of records is as old as its oldest member. */
export const oldestFetch = (records: { fetchedAt: Instant }[], ifEmpty: Instant): Instant =>
  records.reduce(
    (oldest, { fetchedAt }) => (fetchedAt < oldest ? fetchedAt : oldest),
    records[0]?.fetchedAt ?? ifEmpty,
  );

const closeTimes = (outcomes: Outcome[]) => outcomes.flatMap(({ closeTime }) => closeTime ?? []).sort();

export function summarise({ id, title, seriesId, seriesTitle, category, exclusive, outcomes }: Listing): EventSummary {
  const open = outcomes.filter(isOpen);
  const settled = outcomes.every(({ status }) => status === 'settled');
  return {
    id,
    title,
    seriesId,
    seriesTitle,
    category,
    exclusive,
    status: open.length > 0 ? 'open' : settled ? 'settled' : 'closed',
    closeTime: (open.length > 0 ? closeTimes(open)[0] : closeTimes(outcomes).at(-1)) ?? null,
    volume24h: sumBy(outcomes, ({ volume24h }) => volume24h),
    outcomeCount: outcomes.length,
    fetchedAt: oldestFetch(outcomes, ''),
  };
}

export const toQuestion = (event: Heading, { id, totalVolume, ...outcome }: Outcome): Question => ({
  id,
  eventId: event.id,
  seriesId: event.seriesId,
  source: roleOf(id),
  category: event.category,
  seriesTitle: event.seriesTitle,
  eventTitle: event.title,
  ...outcome,
});

export const toEvent = (event: EventSummary, ranked: Outcome[]): MarketEvent => ({
  id: event.id,
  seriesId: event.seriesId,
  source: roleOf(event.id),
  category: event.category,
  seriesTitle: event.seriesTitle,
  title: event.title,
  status: event.status,
  closeTime: event.closeTime,
  volume24h: event.volume24h,
  outcomeCount: event.outcomeCount,
  topOutcomes: ranked.slice(0, TOP_OUTCOMES).map((outcome) => toQuestion(event, outcome)),
  fetchedAt: event.fetchedAt,
});
