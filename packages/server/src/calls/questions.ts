import type { Lookup, Question } from '@foreword/domain/market';
import type { Parts } from '../parts';
import type { Urgency } from '../sources/source';
import type { Packed } from '../store/packed';
import type { Desk } from './desk';

import { groupBy, partition, uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { splitMarketId } from '@foreword/domain/market';
import { MINUTE, SECOND, toInstant } from '@foreword/domain/time';
import { SourceUnavailable } from '../sources/source';
import { toQuestion } from '../store/events';
import { pack, unpackOne } from '../store/packed';
import { notFound } from './refusals';

const FRESH_FOR = { one: 15 * SECOND, many: MINUTE, missing: MINUTE };

const bySource = (ids: string[]) => Object.values(groupBy(ids, (id) => splitMarketId(id).source));

/** Questions by id: from the store while fresh, otherwise from the source and its archive. */
export class Questions {
  /** Questions that readers asked for and the store has no place for, such as those settled long ago. */
  private readonly others = new LRUCache<string, Packed<Question>>({
    max: 20_000,
    maxSize: 16 * 2 ** 20,
    sizeCalculation: ({ length }) => length,
  });
  /** Kept apart, so that made-up ids push out nothing real. */
  private readonly missing: LRUCache<string, true>;

  constructor(
    private readonly parts: Parts,
    private readonly desk: Desk,
  ) {
    this.missing = new LRUCache({ max: 10_000, ttl: FRESH_FOR.missing, ttlResolution: 0, perf: parts.clock });
  }

  /** A question known to exist, however old our copy. */
  async confirmed(id: string, client: string): Promise<Question> {
    return this.held(id) ?? this.discover(id, client);
  }

  async one(id: string, client: string): Promise<Question> {
    const held = await this.confirmed(id, client);
    if (this.isFresh(held, FRESH_FOR.one)) return held;
    await this.desk.ifQuick(this.ask([id], 'reader'));
    return this.heldOrRefuse(id);
  }

  async many(requested: string[], client: string): Promise<Lookup> {
    const held = new Map(uniq(requested).map((id) => [id, this.held(id)]));
    const due = [...held]
      .filter(([id, question]) => (question ? !this.isFresh(question, FRESH_FOR.many) : !this.missing.has(id)))
      .map(([id]) => id);
    const [stale, unknown] = partition(due, (id) => held.get(id) !== undefined);

    await Promise.allSettled([
      ...bySource(stale).map((ids) => this.refreshStale(ids, client)),
      ...bySource(unknown).map((ids) => this.askAboutUnknown(ids, client)),
    ]);
    for (const id of due) held.set(id, this.held(id));

    const lookup: Lookup = { items: [], missing: [], unavailable: [] };
    for (const [id, question] of held) {
      if (question) lookup.items.push(question);
      else lookup[this.missing.has(id) ? 'missing' : 'unavailable'].push(id);
    }
    return lookup;
  }

  forget() {
    this.others.clear();
    this.missing.clear();
  }

  private isFresh({ fetchedAt }: Question, freshFor: number) {
    return fetchedAt >= toInstant(this.parts.clock.now() - freshFor);
  }

  private held(id: string): Question | undefined {
    const other = this.others.get(id);
    return this.parts.store.question(id) ?? (other && unpackOne(other));
  }

  private heldOrRefuse(id: string): Question {
    const held = this.held(id);
    if (held) return held;
    throw this.missing.has(id) ? notFound('question') : new SourceUnavailable('The question could not be read.', 5);
  }

  private async discover(id: string, client: string): Promise<Question> {
    if (!this.missing.has(id)) await this.askAboutUnknown([id], client);
    return this.heldOrRefuse(id);
  }

  private refreshStale(ids: string[], client: string) {
    return this.desk.ifQuick(this.desk.bulkRefresh.run(client, () => this.ask(ids, 'reader')));
  }

  private askAboutUnknown(ids: string[], client: string) {
    return this.desk.inTime(this.desk.unknown.run(client, () => this.ask(ids, 'unconfirmed')));
  }

  /** Takes ids of one source. */
  private async ask(ids: string[], urgency: Urgency) {
    const { store } = this.parts;
    const { found, missing } = await this.desk.sourceOf(ids[0] ?? '').questions(ids, urgency);
    for (const listing of found) {
      store.update(listing);
      if (store.catalogue.event(listing.id)) continue;
      for (const outcome of listing.outcomes) this.others.set(outcome.id, pack([toQuestion(listing, outcome)]));
    }
    for (const id of missing) {
      store.remove(id);
      this.others.delete(id);
      this.missing.set(id, true);
    }
  }
}
