import type { MarketEvent, Page, Question } from '@foreword/domain/market';
import type { Parts } from '../parts';
import type { Listing } from '../sources/source';
import type { StoredEvent } from '../store/catalogue';
import type { Calls } from './calls';
import type { Desk } from './desk';

import { unionBy } from 'es-toolkit';
import { z } from 'zod';

import { compareOutcomes } from '@foreword/domain/market';
import { MINUTE, toInstant } from '@foreword/domain/time';
import { unpackEvent } from '../store/catalogue';
import { compareText, oldestFetch, rankOutcomes, summarise, toEvent, toQuestion } from '../store/events';
import { unpack } from '../store/packed';
import { cursorCodec } from './cursor';
import { notFound, requireCatalogue } from './refusals';

const FRESH_FOR = { outcomes: MINUTE, settledEvents: 15 * MINUTE };
const PAGE_SIZE = 20;

const placeSchema = z.tuple([z.int(), z.int(), z.string()]);
type Place = z.infer<typeof placeSchema>;
const cursors = cursorCodec(placeSchema);

/** Open events, closing soonest first; then closed and settled ones, latest first. */
function placeOf({ id, status, closeTime }: StoredEvent | MarketEvent): Place {
  const direction = status === 'open' ? 1 : -1;
  const time = closeTime ? direction * Date.parse(closeTime) : Number.MAX_SAFE_INTEGER;
  return [['open', 'closed', 'settled'].indexOf(status), time, id];
}
const comparePlaces = (a: Place, b: Place) => a[0] - b[0] || a[1] - b[1] || compareText(a[2], b[2]);

export function eventCalls({ store, clock }: Parts, desk: Desk): Pick<Calls, 'events' | 'outcomes'> {
  const share = (isKnown: boolean) => (isKnown ? desk.known : desk.unknown);

  const settledEvents = (seriesId: string, client: string) =>
    desk.copy(`settled ${seriesId}`, FRESH_FOR.settledEvents, async () => {
      const isKnown = store.edition.seriesById().has(seriesId);
      const listings = await share(isKnown).run(client, () => desk.sourceOf(seriesId).settledEvents(seriesId));
      return listings
        .filter(({ outcomes }) => outcomes.length > 0)
        .map((listing) => toEvent(summarise(listing), rankOutcomes(listing)));
    });

  const wholeEvent = (eventId: string, client: string) =>
    desk.copy(`event ${eventId}`, FRESH_FOR.outcomes, async () => {
      const isKnown = store.catalogue.event(eventId) !== undefined;
      const listing = await share(isKnown).run(client, () => desk.sourceOf(eventId).event(eventId));
      if (listing) store.update(listing);
      return listing;
    });

  function outcomesPage(listing: Listing): Page<Question> {
    const items = listing.outcomes.toSorted(compareOutcomes).map((outcome) => toQuestion(listing, outcome));
    return { items, nextCursor: null, fetchedAt: oldestFetch(items, toInstant(clock.now())) };
  }

  return {
    async events({ seriesId, cursor }, client) {
      const after = cursors.read(cursor);
      requireCatalogue(store);
      const isAhead = (event: StoredEvent | MarketEvent) => !after || comparePlaces(after, placeOf(event)) < 0;
      const held = (store.edition.eventsBySeries()[seriesId] ?? []).flatMap(
        ({ id }) => store.catalogue.event(id) ?? [],
      );

      // The source is asked only when the page reaches past the events that are still to settle.
      const fillsPage = held.filter((event) => event.status !== 'settled' && isAhead(event)).length > PAGE_SIZE;
      const asked = fillsPage ? Promise.resolve([]) : settledEvents(seriesId, client);
      const settled = (await (held.some(isAhead) ? desk.ifQuick(asked) : asked)) ?? [];

      const ahead = unionBy<StoredEvent | MarketEvent, string>(held, settled, ({ id }) => id)
        .filter(isAhead)
        .sort((a, b) => comparePlaces(placeOf(a), placeOf(b)));
      const items = ahead.slice(0, PAGE_SIZE).map((event) => ('packed' in event ? unpackEvent(event) : event));
      const last = ahead.length > PAGE_SIZE ? items.at(-1) : undefined;
      return {
        items,
        nextCursor: last ? cursors.write(placeOf(last)) : null,
        fetchedAt: oldestFetch(items, store.oldest('crawledAt')),
      };
    },

    async outcomes({ eventId }, client) {
      const heldSince = store.catalogue.event(eventId)?.fetchedAt;
      if (heldSince && heldSince < toInstant(clock.now() - FRESH_FOR.outcomes)) {
        await desk.ifQuick(wholeEvent(eventId, client));
      }
      const held = store.catalogue.event(eventId);
      const listing = held ? { ...held, outcomes: unpack(held.packed) } : await wholeEvent(eventId, client);
      if (!listing) throw notFound('event');
      return outcomesPage(listing);
    },
  };
}
