import type { Question, SourceName } from '@foreword/domain/market';
import type { Clock, Instant } from '@foreword/domain/time';
import type { Listing, Outcome, SeriesListing } from '../sources/source';
import type { Edition } from './edition';

import { LRUCache } from 'lru-cache';

import { toInstant } from '@foreword/domain/time';
import { Catalogue } from './catalogue';
import { createEdition } from './edition';
import { Vault } from './vault';

/** All that the server knows without being asked: what the background jobs fill and the snapshot keeps. */
export class Store {
  readonly catalogue = new Catalogue();
  readonly vault: Vault;
  readonly listedSeries = new Map<SourceName, SeriesListing[]>();
  /** When each source's last complete crawl began. */
  readonly crawledAt = new Map<SourceName, number>();
  /** When each source's last complete sweep for settled questions began. */
  readonly sweptAt = new Map<SourceName, number>();
  edition: Edition;
  /** Whether any edition has had something to show. */
  isReady = false;
  private readonly openedAt: number;
  private readonly lastUpdates = new LRUCache<string, Instant>({ max: 10_000 });

  constructor(private readonly clock: Clock) {
    this.openedAt = clock.now();
    this.vault = new Vault(clock);
    this.edition = createEdition(this, clock.now());
  }

  /** How old a list is that draws on every source. */
  oldest(times: 'crawledAt' | 'sweptAt'): Instant {
    return toInstant(this[times].size > 0 ? Math.min(...this[times].values()) : this.openedAt);
  }

  question(id: string): Question | undefined {
    return this.catalogue.question(id) ?? this.vault.question(id);
  }

  /** Takes an event from a source's open list. */
  add(listing: Listing) {
    const news = this.newsIn(listing);
    this.catalogue.merge(news);
    this.updateVault(news);
  }

  /** Takes news of some questions. Only the open list adds an event to the catalogue, or rewords its heading. */
  update(listing: Listing) {
    const news = this.newsIn(listing);
    const held = this.catalogue.event(news.id);
    // An unsettled question outside the catalogue is stored nowhere, so it must not block the crawl's copy.
    for (const { id, status, fetchedAt } of news.outcomes) {
      if (held || status === 'settled') this.lastUpdates.set(id, fetchedAt);
    }

    if (held) return this.add({ ...held, outcomes: news.outcomes });
    for (const { id } of news.outcomes) this.catalogue.removeQuestion(id);
    this.updateVault(news);
  }

  /** Only for a question that its source says it does not have. */
  remove(questionId: string) {
    this.catalogue.removeQuestion(questionId);
    this.vault.remove(questionId);
  }

  /** Shows the changes so far in the Lobby and the ranked lists. */
  publish() {
    this.edition = createEdition(this, this.clock.now());
    this.isReady ||= this.catalogue.questionCount > 0;
  }

  /** A slow page must not undo an update that overtook it, least of all a settlement. */
  private newsIn(listing: Listing): Listing {
    const isOvertaken = ({ id, fetchedAt }: Outcome) => {
      const updatedAt = this.lastUpdates.get(id);
      // An update dated in the future means that the clock has been put back.
      return updatedAt !== undefined && fetchedAt < updatedAt && Date.parse(updatedAt) <= this.clock.now();
    };
    return { ...listing, outcomes: listing.outcomes.filter((outcome) => !isOvertaken(outcome)) };
  }

  private updateVault(listing: Listing) {
    for (const outcome of listing.outcomes) this.vault.upsert(listing, outcome);
  }
}
