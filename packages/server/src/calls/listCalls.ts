import type { Category } from '@foreword/domain/market';
import type { Parts } from '../parts';
import type { VaultEntry } from '../store/vault';
import type { Calls } from './calls';

import { countBy, pick } from 'es-toolkit';
import { z } from 'zod';

import { CATEGORIES } from '@foreword/domain/market';
import { instantSchema } from '@foreword/domain/time';
import { unpackEvent } from '../store/catalogue';
import { oldestFetch } from '../store/events';
import { rankOutcomesByMatch } from '../store/eventWords';
import { unpackOne } from '../store/packed';
import { cursorCodec } from './cursor';
import { RankedPages } from './rankedPages';
import { requireCatalogue } from './refusals';

const PAGE_SIZE = { series: 100, search: 10, vault: 50 };

const vaultCursors = cursorCodec(z.object({ settledAt: instantSchema, eventId: z.string(), id: z.string() }));

const ifIn = <Item extends { category: Category }>(category: Category | undefined, item: Item | undefined) =>
  !category || item?.category === category ? item : undefined;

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
      const items = page.items.map((event) => unpackEvent(event, rankOutcomesByMatch(event.words, prefixes)));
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
