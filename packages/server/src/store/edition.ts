import type { Store } from './store';

import { groupBy, once } from 'es-toolkit';

import { busiestFirst } from './events';
import { lobbySections } from './lobby';
import { rankSeries } from './series';

const LOBBY_SECTION_SIZE = 10;

/** The store in ranked order. Each part is worked out when first read, then stands until the next edition. */
export function createEdition({ catalogue, vault, listedSeries }: Store, now: number) {
  const busiest = once(() => catalogue.events().sort(busiestFirst));
  const series = once(() => rankSeries(busiest(), vault.entries(), [...listedSeries.values()].flat()));
  return {
    series,
    seriesById: once(() => new Map(series().map((one) => [one.id, one]))),
    seriesOrder: once(() => series().map(({ id }) => id)),
    eventsBySeries: once(() => groupBy(busiest(), ({ seriesId }) => seriesId)),
    slotOrder: once(() => busiest().map(({ id }) => catalogue.slotOf(id))),
    lobby: once(() => lobbySections(busiest(), LOBBY_SECTION_SIZE, now)),
  };
}

export type Edition = ReturnType<typeof createEdition>;
