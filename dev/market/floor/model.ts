import type { Category, Side, SideNames, SourceName } from '@foreword/domain/market';

/** A JSON object in a source's own format. */
export type Body = Record<string, unknown>;

export interface Series {
  key: string;
  title: string;
  category: Category;
  recorded?: Body;
}

export interface FloorEvent {
  source: SourceName;
  key: string;
  title: string;
  category: Category;
  /** Most of Polymarket's events belong to no series. */
  series: Series | null;
  exclusive: boolean;
  /** Polymarket's contract version. Kalshi has none. */
  version: 'v1' | 'v2';
  markets: Market[];
  recorded?: Body;
}

export type Result = Side | 'void';

/** What Yes is worth in the end. */
export const PAYOUTS: Record<Result, number> = { yes: 100, no: 0, void: 50 };

export interface Level {
  price: number;
  size: number;
}

/** Bids, each priced on its own side. */
export type Book = Record<Side, Level[]>;

export interface Point {
  at: number;
  /** Always the price of Yes. */
  price: number;
}

export interface Trade extends Point {
  side: Side;
  size: number;
}

/** A question as the exchange knows it, in neither source's format. Prices are points and times are milliseconds. */
export interface Market {
  key: string;
  event: FloorEvent;
  /** Null for the only outcome of an event. */
  label: string | null;
  sides: SideNames | null;
  /** `{outcome}` stands for the label in `question` and `rule`, so that an event's markets share one string. */
  question: string;
  rule: string;

  stage: 'unopened' | 'open' | 'closed' | 'disputed' | 'settled';
  shelf: 'listed' | 'archived' | 'removed';
  scheduledClose: number | null;
  closedAt: number | null;
  settledAt: number | null;
  /** A disputed market keeps the result that is being contested. */
  result: Result | null;

  price: number | null;
  pricedAt: number;
  dayAgoPrice: number | null;
  monthAgoPrice: number | null;
  /** Contracts traded in the last day. */
  volume: number;
  lifetimeVolume: number;
  /** The usual size of a level, where it does not follow from the volume. */
  liquidity: number | null;

  // While null, these three are worked out from the figures above when asked for. Lists are oldest first.
  book: Book | null;
  trades: Trade[] | null;
  history: Point[] | null;

  recorded: { market: Body; book?: Body; trades?: Body[]; history?: Body[] } | null;
  /** The market before its first change. */
  original: Market | null;
}

export function addMarket(
  event: FloorEvent,
  facts: Pick<Market, 'key' | 'rule' | 'pricedAt'> & Partial<Market>,
): Market {
  const market: Market = {
    event,
    label: null,
    sides: null,
    question: event.title,
    stage: 'open',
    shelf: 'listed',
    scheduledClose: null,
    closedAt: null,
    settledAt: null,
    result: null,
    price: null,
    dayAgoPrice: null,
    monthAgoPrice: null,
    volume: 0,
    lifetimeVolume: 0,
    liquidity: null,
    book: null,
    trades: null,
    history: null,
    recorded: null,
    original: null,
    ...facts,
  };
  event.markets.push(market);
  return market;
}

export const nameOutcome = (text: string, { label }: Market): string =>
  text.replaceAll('{outcome}', () => label ?? 'Yes');
