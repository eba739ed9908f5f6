import type { Question } from '@foreword/domain/market';
import type { Clock, Instant } from '@foreword/domain/time';
import type { Listing, Outcome } from '../sources/source';
import type { Heading } from './events';
import type { Packed } from './packed';

import { minBy, pull, sumBy } from 'es-toolkit';

import { DAY } from '@foreword/domain/time';
import { compareText, toQuestion } from './events';
import { pack, unpackOne } from './packed';

export const VAULT_LIMITS = { days: 90, perCategory: 50, perSeries: 10 };

export interface VaultPlace {
  settledAt: Instant;
  eventId: string;
  id: string;
}

export interface VaultEntry
  extends VaultPlace, Pick<Question, 'seriesId' | 'seriesTitle' | 'category' | 'result' | 'fetchedAt'> {
  rankingVolume: number;
  packed: Packed<Question>;
}

const dayOf = (time: Instant | number) => Math.floor(new Date(time).getTime() / DAY);

const newestFirst = (a: VaultPlace, b: VaultPlace) =>
  compareText(b.settledAt, a.settledAt) || compareText(a.eventId, b.eventId) || compareText(a.id, b.id);

/** Returns the entry that a question of this event would replace, or undefined while the day is within its limits. */
function findEvictionCandidate(dayEntries: VaultEntry[], { category, seriesId }: Heading) {
  const inCategory = dayEntries.filter((entry) => entry.category === category);
  const inSeries = inCategory.filter((entry) => entry.seriesId === seriesId);
  const findLeastTraded = (entries: VaultEntry[]) => minBy(entries, ({ rankingVolume }) => rankingVolume);
  if (inSeries.length >= VAULT_LIMITS.perSeries) return findLeastTraded(inSeries);
  return inCategory.length >= VAULT_LIMITS.perCategory ? findLeastTraded(inCategory) : undefined;
}

/** An exclusive event's winner is ranked on the event's volume, so that its losers are evicted before it. */
function getRankingVolume({ exclusive, outcomes }: Listing, outcome: Outcome) {
  return exclusive && outcome.result === 'yes'
    ? sumBy(outcomes, ({ totalVolume }) => totalVolume)
    : outcome.totalVolume;
}

/**
 * Each recent day's most traded settled questions in every category. One series gets only some of a category's
 * places, so that questions which settle every quarter of an hour do not take them all.
 */
export class Vault {
  private readonly byId = new Map<string, VaultEntry>();
  private readonly byDay = new Map<number, VaultEntry[]>();

  constructor(private readonly clock: Clock) {}

  get size() {
    return this.byId.size;
  }

  has(id: string) {
    return this.byId.has(id);
  }

  question(id: string): Question | undefined {
    const entry = this.byId.get(id);
    return entry && unpackOne(entry.packed);
  }

  /** Newest first, with an event's questions together. */
  *entries(after?: VaultPlace): Generator<VaultEntry> {
    const firstDay = after ? dayOf(after.settledAt) : Infinity;
    for (const [day, entries] of [...this.byDay].sort(([a], [b]) => b - a)) {
      if (day < firstDay) yield* entries;
      else if (after && day === firstDay) yield* entries.filter((entry) => newestFirst(after, entry) < 0);
    }
  }

  /** Inserts or updates `outcome`, one of `event.outcomes`. One that is no longer settled is removed. */
  upsert(event: Listing, outcome: Outcome) {
    const { id, status, settledAt, result, fetchedAt } = outcome;
    // An update may list fewer of the event's outcomes than the first listing did.
    const rankingVolume = Math.max(getRankingVolume(event, outcome), this.byId.get(id)?.rankingVolume ?? 0);
    this.remove(id);
    if (status !== 'settled' || settledAt === null || this.isExpired(dayOf(settledAt))) return;

    const evictionCandidate = findEvictionCandidate(this.byDay.get(dayOf(settledAt)) ?? [], event);
    if (evictionCandidate && evictionCandidate.rankingVolume >= rankingVolume) return;
    if (evictionCandidate) this.remove(evictionCandidate.id);

    const { id: eventId, seriesId, seriesTitle, category } = event;
    const packed = pack([toQuestion(event, outcome)]);
    this.put({ id, eventId, seriesId, seriesTitle, category, result, settledAt, rankingVolume, fetchedAt, packed });
  }

  put(entry: VaultEntry) {
    const day = this.byDay.get(dayOf(entry.settledAt)) ?? [];
    day.splice(day.findLastIndex((other) => newestFirst(other, entry) < 0) + 1, 0, entry);
    this.byDay.set(dayOf(entry.settledAt), day);
    this.byId.set(entry.id, entry);
  }

  remove(id: string) {
    const entry = this.byId.get(id);
    if (!entry) return;
    pull(this.byDay.get(dayOf(entry.settledAt)) ?? [], [entry]);
    this.byId.delete(id);
  }

  dropExpiredDays() {
    for (const [day, entries] of this.byDay) {
      if (!this.isExpired(day)) continue;
      for (const { id } of entries) this.byId.delete(id);
      this.byDay.delete(day);
    }
  }

  private isExpired(day: number) {
    return dayOf(this.clock.now()) - day > VAULT_LIMITS.days;
  }
}
