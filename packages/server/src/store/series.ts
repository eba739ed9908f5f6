import type { Series } from '@foreword/domain/market';
import type { SeriesListing } from '../sources/source';
import type { StoredEvent } from './catalogue';
import type { VaultEntry } from './vault';

import { compareText, isOpen, roleOf } from './events';

const idle = ({ id, title, category, fetchedAt }: SeriesListing): Series => ({
  id,
  source: roleOf(id),
  title,
  category,
  openEventCount: 0,
  volume24h: 0,
  fetchedAt,
});

const openThenBusiest = (a: Series, b: Series) =>
  Math.sign(b.openEventCount) - Math.sign(a.openEventCount) ||
  b.volume24h - a.volume24h ||
  compareText(a.title, b.title) ||
  compareText(a.id, b.id);

/** Every series that an event, a settled question or a source's own list names. */
export function rankSeries(events: StoredEvent[], settled: Iterable<VaultEntry>, listed: SeriesListing[]): Series[] {
  const byId = new Map<string, Series>();
  function seriesOf({ seriesId: id, seriesTitle: title, category, fetchedAt }: StoredEvent | VaultEntry) {
    const series = byId.get(id) ?? idle({ id, title, category, fetchedAt });
    byId.set(id, series);
    return series;
  }

  for (const event of events) {
    const series = seriesOf(event);
    series.openEventCount += Number(isOpen(event));
    series.volume24h += event.volume24h;
    if (event.fetchedAt < series.fetchedAt) series.fetchedAt = event.fetchedAt;
  }
  for (const entry of settled) seriesOf(entry);

  // Sources keep retired twins of a series, under its title but with no events.
  const titles = new Set(Array.from(byId.values(), ({ title }) => title));
  const dormant = listed.filter(({ id, title }) => !byId.has(id) && !titles.has(title));
  return [...byId.values(), ...dormant.map(idle)].sort(openThenBusiest);
}
