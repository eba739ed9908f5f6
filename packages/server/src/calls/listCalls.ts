import type { Category } from '@foreword/domain/market';
import type { Parts } from '../parts';
import type { Outcome } from '../sources/source';
import type { StoredEvent } from '../store/catalogue';
import type { VaultEntry } from '../store/vault';
import type { Calls } from './calls';

import { countBy, orderBy, pick } from 'es-toolkit';
import { z } from 'zod';

import { CATEGORIES } from '@foreword/domain/market';
import { instantSchema } from '@foreword/domain/time';
import { headingText, outcomeTexts } from '../store/catalogue';
import { oldestFetch, toEvent, TOP_OUTCOMES } from '../store/events';
import { unpack, unpackOne } from '../store/packed';
import { wordsOf } from '../store/wordIndex';
import { cursorCodec } from './cursor';
import { RankedPages } from './rankedPages';
import { requireCatalogue } from './refusals';

const PAGE_SIZE = { series: 100, search: 20, vault: 50 };

const vaultCursors = cursorCodec(z.object({ settledAt: instantSchema, eventId: z.string(), id: z.string() }));

const ifIn = <Item extends { category: Category }>(category: Category | undefined, item: Item | undefined) =>
  !category || item?.category === category ? item : undefined;

/** Outcomes with the words that the event's own heading lacks come first: they are why it was found. */
function matchingFirst(event: StoredEvent, prefixes: string[][]): Outcome[] {
  const lacking = (sought: string[][], text: string) => {
    const words = wordsOf(text);
    return sought.filter((any) => !any.some((prefix) => words.some((word) => word.startsWith(prefix))));
  };
  const sought = lacking(prefixes, headingText(event));
  if (sought.length === 0) return unpack(event.packed, 0, TOP_OUTCOMES);
  return orderBy(unpack(event.packed), [(outcome) => lacking(sought, outcomeTexts(outcome).join(' ')).length], ['asc']);
}

/** The lists that the store answers alone. */
export function listCalls({ store }: Parts): Pick<Calls, 'lobby' | 'categories' | 'series' | 'search' | 'vault'> {
  const seriesPages = new RankedPages(() => store.edition.seriesOrder(), PAGE_SIZE.series);
  const searchPages = new RankedPages(() => store.edition.slotOrder(), PAGE_SIZE.search);
  const ageOf = (items: { fetchedAt: string }[]) => oldestFetch(items, store.oldest('crawledAt'));

  return {
    lobby() {
      requireCatalogue(store);
      const sections = store.edition.lobby();
      return { ...sections, fetchedAt: ageOf(Object.values(sections).flat()) };
    },

    categories() {
      requireCatalogue(store);
      const counts = countBy(store.edition.series(), ({ category }) => category);
      const items = CATEGORIES.filter((name) => name in counts).map((name) => ({ name, seriesCount: counts[name] }));
      return { items, nextCursor: null, fetchedAt: store.oldest('crawledAt') };
    },

    series({ category, cursor }) {
      requireCatalogue(store);
      const byId = store.edition.seriesById();
      const page = seriesPages.page(cursor, (id) => ifIn(category, byId.get(id)));
      return { ...page, fetchedAt: ageOf(page.items) };
    },

    search({ q, category, cursor }) {
      requireCatalogue(store);
      const { catalogue } = store;
      const { has, prefixes } = catalogue.words.match(q);
      const page = searchPages.page(cursor, (slot) => (has(slot) ? ifIn(category, catalogue.at(slot)) : undefined));
      const items = page.items.map((event) => toEvent(event, matchingFirst(event, prefixes)));
      return { items, nextCursor: page.nextCursor, fetchedAt: ageOf(items) };
    },

    vault({ category, result, cursor }) {
      requireCatalogue(store);
      const wanted = result === 'other' ? 'void' : result;
      const entries: VaultEntry[] = [];
      for (const entry of store.vault.entries(vaultCursors.read(cursor))) {
        if (ifIn(category, entry) && (!wanted || entry.result === wanted)) entries.push(entry);
        if (entries.length > PAGE_SIZE.vault) break;
      }
      const last = entries.length > PAGE_SIZE.vault ? entries[PAGE_SIZE.vault - 1] : undefined;
      return {
        items: entries.slice(0, PAGE_SIZE.vault).map(({ packed }) => unpackOne(packed)),
        nextCursor: last ? vaultCursors.write(pick(last, ['settledAt', 'eventId', 'id'])) : null,
        fetchedAt: store.oldest('sweptAt'),
      };
    },
  };
}
