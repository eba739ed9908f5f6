import type { SourceName } from '@foreword/domain/market';
import type { Clock } from '@foreword/domain/time';
import type { FloorEvent, Market } from './model';

import { splitMarketId } from '@foreword/domain/market';

/** Makes the events that an exchange opens with, dated from `now`. */
export type Stock = (now: number) => FloorEvent[];

/** What one source lists. */
export interface Venue {
  events: FloorEvent[];
  markets: Market[];
  eventsByKey: Map<string, FloorEvent>;
  marketsByKey: Map<string, Market>;
}

function createVenue(source: SourceName, stocked: FloorEvent[]): Venue {
  const events = stocked.filter((event) => event.source === source);
  const markets = events.flatMap((event) => event.markets);
  return {
    events,
    markets,
    eventsByKey: new Map(events.map((event) => [event.key, event])),
    marketsByKey: new Map(markets.map((market) => [market.key, market])),
  };
}

/** The exchange's state. It remembers what was changed, so a reset costs nothing however large the stock. */
export class Floor {
  readonly venues: Record<SourceName, Venue>;
  /** Rises with every change. */
  edition = 0;
  private readonly changed = new Set<Market>();

  constructor(
    stock: Stock,
    readonly clock: Clock,
  ) {
    const events = stock(clock.now());
    this.venues = { kalshi: createVenue('kalshi', events), polymarket: createVenue('polymarket', events) };
  }

  find(id: string): Market | undefined {
    const { source, key } = splitMarketId(id);
    return this.venues[source].marketsByKey.get(key);
  }

  change(market: Market, change: Partial<Market>): void {
    market.original ??= { ...market };
    this.changed.add(Object.assign(market, change));
    this.edition += 1;
  }

  reset(): void {
    for (const market of this.changed) Object.assign(market, market.original);
    this.changed.clear();
    this.edition += 1;
  }
}
