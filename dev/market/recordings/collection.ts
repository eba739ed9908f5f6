import type { SourceName } from '@foreword/domain/market';
import type { z } from 'zod';
import type { Body, FloorEvent, Market } from '../floor/model';
import type { Recording } from './files';

import { sortBy } from 'es-toolkit';

import { DAY } from '@foreword/domain/time';
import { addMarket } from '../floor/model';

export type RecordedMarket = Market & { recorded: NonNullable<Market['recorded']> };

const SUPPLIED_SERIES = { key: '999999999', title: 'Recorded fragments', category: 'Other' } as const;
const SUPPLIED_RULE = 'Only a book, trades or prices of this question were recorded, so its rule is not known.';

/** The recordings that have a given shape, as the schema reads them. */
export const having = <Shape>(recordings: Recording[], schema: z.ZodType<Shape>) =>
  recordings.flatMap(({ body, madeAt }) => {
    const { success, data } = schema.safeParse(body);
    return success ? [{ body: data, madeAt }] : [];
  });

/** One source's recordings, pieced together. The first body seen of an event or market is the one that is kept. */
export class Collection {
  readonly events = new Map<string, FloorEvent>();
  readonly markets = new Map<string, RecordedMarket>();
  private readonly madeAt = new Map<Market, number | null>();

  constructor(
    private readonly source: SourceName,
    readonly now: number,
  ) {}

  event(key: string, facts: Partial<FloorEvent>): FloorEvent {
    const { source } = this;
    const blank: FloorEvent = {
      source,
      key,
      title: key,
      category: 'Other',
      series: null,
      exclusive: false,
      version: 'v1',
      markets: [],
    };
    const event = this.events.get(key) ?? { ...blank, ...facts };
    this.events.set(key, event);
    return event;
  }

  add(event: FloorEvent, facts: Pick<Market, 'key' | 'rule'> & Partial<Market>, body: Body, madeAt: number | null) {
    const known = this.markets.get(facts.key);
    if (known) return known;

    const made = addMarket(event, { pricedAt: facts.closedAt ?? this.now, ...facts });
    const market: RecordedMarket = Object.assign(made, { recorded: { market: body } });
    this.markets.set(market.key, market);
    this.madeAt.set(market, madeAt);
    return market;
  }

  /** Makes up a question for a fragment whose own was not recorded. `write` gives its body. */
  supply(
    facts: { key: string; title: string; price: number | null },
    write: (market: Market) => Body,
    madeAt: number | null,
  ) {
    const { key, title, price } = facts;
    const event = this.event(key, { title, series: SUPPLIED_SERIES });
    const market = this.add(event, { key, price, rule: SUPPLIED_RULE, lifetimeVolume: 1 }, {}, madeAt);
    market.recorded.market = write({ ...market, recorded: null });
    return market;
  }

  /** The likeliest owner of a fragment that names none: recorded on about the same day, and nearest in price. */
  likeliestOwner(price: number | null, madeAt: number | null): RecordedMarket | undefined {
    const open = [...this.markets.values()].filter((market) => market.stage === 'open' && market.price !== null);
    const daysApart = (market: Market) =>
      madeAt ? Math.round(Math.abs((this.madeAt.get(market) ?? 0) - madeAt) / DAY) : 0;
    return sortBy(open, [daysApart, (market) => Math.abs((market.price ?? 0) - (price ?? 0))])[0];
  }
}
