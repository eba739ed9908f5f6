import type { Clock } from '@foreword/domain/time';
import type { Source } from '../sources/source';
import type { EventSummary } from '../store/events';
import type { Store } from '../store/store';

import { setImmediate } from 'node:timers/promises';

import { chunk, difference } from 'es-toolkit';

import { splitMarketId } from '@foreword/domain/market';
import { DAY, toInstant } from '@foreword/domain/time';
import { busiestFirst, isOpen } from '../store/events';
import { lobbySections } from '../store/lobby';

const IDS_PER_CHECK = 200;
const BUSY = { questions: 1000, perLobbySection: 50, perEvent: 10 };
const WAIT_FOR_A_RESULT = 90 * DAY;

/** Some events never get a result. Once dropped, they are still found by id. */
const isOver = ({ status, closeTime }: EventSummary, now: number) =>
  status === 'settled' || (status === 'closed' && (closeTime ?? '') < toInstant(now - WAIT_FOR_A_RESULT));

/** Lets waiting requests be answered between one item and the next. */
async function gently<Item>(items: Item[], signal: AbortSignal, handle: (item: Item) => void) {
  for (const item of items) {
    signal.throwIfAborted();
    handle(item);
    await setImmediate();
  }
  signal.throwIfAborted();
}

/** Keeps the store in step with one source. A record leaves only on the source's own word, never for being absent. */
export class Keeper {
  constructor(
    private readonly source: Source,
    private readonly store: Store,
    private readonly clock: Clock,
  ) {}

  /** Reads every open event, then asks what became of the questions that were not among them. */
  async crawl(signal: AbortSignal) {
    const { source, store } = this;
    const start = this.clock.now();
    const unlisted = this.getOwnEventIds();
    const absent: string[] = [];

    for await (const page of source.crawlOpen()) {
      await gently(page, signal, (listing) => {
        store.add(listing);
        unlisted.delete(listing.id);
        const listed = listing.outcomes.map(({ id }) => id);
        absent.push(...difference(store.catalogue.event(listing.id)?.questionIds ?? [], listed));
      });
      if (!store.crawledAt.has(source.name)) store.publish();
    }

    const unlistedEvents = () => [...unlisted].flatMap((id) => store.catalogue.event(id) ?? []);
    await this.check([...absent, ...unlistedEvents().flatMap(({ questionIds }) => questionIds)], signal);
    for (const event of unlistedEvents()) if (isOver(event, start)) store.catalogue.removeEvent(event);

    store.listedSeries.set(source.name, await source.series());
    store.crawledAt.set(source.name, start);
  }

  /** Checks the questions that are in the Lobby or near it, then the leading outcomes of the busiest events. */
  async refreshPrices(signal: AbortSignal) {
    const busiest = this.own(this.store.catalogue.events()).filter(isOpen).sort(busiestFirst);
    const nearLobby = Object.values(lobbySections(busiest, BUSY.perLobbySection, this.clock.now())).flat();
    const leading = busiest.slice(0, BUSY.questions).flatMap(({ questionIds }) => questionIds.slice(0, BUSY.perEvent));
    const ids = new Set([...nearLobby.map(({ id }) => id), ...leading]);
    await this.check([...ids].slice(0, BUSY.questions), signal);
  }

  async sweepSettled(since: number, signal: AbortSignal) {
    const start = this.clock.now();
    for await (const page of this.source.crawlSettled(since)) {
      await gently(page, signal, (listing) => this.store.update(listing));
    }
    this.store.sweptAt.set(this.source.name, start);
    this.store.vault.dropExpiredDays();
  }

  /** A corrected result keeps its settlement time, so no sweep would find it. */
  async auditVault(signal: AbortSignal) {
    const ids = this.own([...this.store.vault.entries()]).map(({ id }) => id);
    await this.check(ids, signal);
  }

  private async check(questionIds: string[], signal: AbortSignal) {
    for (const ids of chunk(questionIds, IDS_PER_CHECK)) {
      const { found, missing } = await this.source.questions(ids, 'background');
      await gently(found, signal, (listing) => this.store.update(listing));
      await gently(missing, signal, (id) => this.store.remove(id));
    }
  }

  /** Not inlined in `crawl`: a suspended function retains its temporaries, here every event that the crawl replaces. */
  private getOwnEventIds(): Set<string> {
    return new Set(this.own(this.store.catalogue.events()).map(({ id }) => id));
  }

  private own<Item extends { id: string }>(items: Item[]) {
    return items.filter(({ id }) => splitMarketId(id).source === this.source.name);
  }
}
