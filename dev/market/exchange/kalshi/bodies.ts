import type { Category } from '@foreword/domain/market';
import type { Body, FloorEvent, Level, Market, Series, Trade } from '../../floor/model';

import { createHash } from 'node:crypto';

import { sortBy } from 'es-toolkit';

import { DAY } from '@foreword/domain/time';
import { bookOf } from '../../floor/book';
import { nameOutcome, PAYOUTS } from '../../floor/model';
import { overRecording, toTimestamp } from '../wire';

const CATEGORY_NAMES: Record<Category, string> = {
  Politics: 'Politics',
  World: 'World',
  Economics: 'Economics',
  Finance: 'Financials',
  Crypto: 'Crypto',
  Climate: 'Climate and Weather',
  'Science and tech': 'Science and Technology',
  Health: 'Health',
  Culture: 'Entertainment',
  Sport: 'Sports',
  Other: 'Transportation',
};

export const STATUSES = {
  unopened: 'initialized',
  open: 'active',
  closed: 'closed',
  disputed: 'disputed',
  settled: 'finalized',
} as const;
export const RESULTS = { yes: 'yes', no: 'no', void: 'scalar' } as const;

const SETTLEMENT_SOURCES = [{ name: 'Official release', url: 'https://example.org/releases' }];

export const dollars = (points: number): string => (points / 100).toFixed(4);

export const seriesBody = ({ key, title, category, recorded }: Series): Body =>
  recorded ?? {
    ticker: key,
    title,
    category: CATEGORY_NAMES[category],
    categories: [CATEGORY_NAMES[category]],
    tags: null,
    frequency: 'custom',
    fee_type: 'quadratic',
    fee_multiplier: 1,
    contract_url: `https://kalshi.example/contracts/${key}.pdf`,
    settlement_sources: SETTLEMENT_SOURCES,
  };

export const eventBody = ({ key, title, category, series, exclusive, recorded }: FloorEvent): Body =>
  recorded ?? {
    event_ticker: key,
    series_ticker: series?.key,
    title,
    sub_title: '',
    category: CATEGORY_NAMES[category],
    mutually_exclusive: exclusive,
    collateral_return_type: exclusive ? 'MECNET' : '',
    strike_period: '',
    settlement_sources: SETTLEMENT_SOURCES,
  };

/** An empty side is quoted at 0 or 1 with no size, so the midpoint of an empty book is a false 50. */
function quotes({ stage, price }: Market): Body {
  const [bid, ask] = stage === 'open' && price !== null ? [Math.ceil(price) - 1, Math.floor(price) + 1] : [0, 100];
  return {
    yes_bid_dollars: dollars(bid),
    yes_bid_size_fp: bid > 0 ? '250.00' : '0.00',
    yes_ask_dollars: dollars(ask),
    yes_ask_size_fp: ask < 100 ? '250.00' : '0.00',
    no_bid_dollars: dollars(100 - ask),
    no_ask_dollars: dollars(100 - bid),
  };
}

function madeUpMarket(market: Market): Body {
  const { result, settledAt, pricedAt, volume, lifetimeVolume } = market;
  const [primary, ...secondary] = nameOutcome(market.rule, market).split('\n\n');
  const close = market.closedAt ?? market.scheduledClose;
  const opened = toTimestamp(pricedAt - 45 * DAY);
  const expires = toTimestamp((market.scheduledClose ?? pricedAt) + 7 * DAY);

  return {
    ticker: market.key,
    event_ticker: market.event.key,
    market_type: 'binary',
    title: nameOutcome(market.question, market),
    yes_sub_title: market.label ?? '',
    no_sub_title: market.label ?? '',
    rules_primary: primary,
    rules_secondary: secondary.join('\n\n') || ' ',
    can_close_early: true,
    status: STATUSES[market.stage],
    result: result ? RESULTS[result] : '',
    created_time: opened,
    open_time: opened,
    updated_time: opened,
    close_time: close === null ? undefined : toTimestamp(close),
    expected_expiration_time: expires,
    latest_expiration_time: expires,
    expiration_value: '',
    settlement_timer_seconds: 1800,
    settlement_ts: settledAt === null ? undefined : toTimestamp(settledAt),
    settlement_value_dollars: result && settledAt !== null ? dollars(PAYOUTS[result]) : undefined,
    last_price_dollars: dollars(market.price ?? 0),
    previous_price_dollars: dollars(market.dayAgoPrice ?? 0),
    notional_value_dollars: '1.0000',
    price_level_structure: 'linear_cent',
    price_ranges: [{ start: '0.0000', end: '1.0000', step: '0.0100' }],
    volume_24h_fp: volume.toFixed(2),
    volume_fp: lifetimeVolume.toFixed(2),
    open_interest_fp: (lifetimeVolume / 2).toFixed(2),
    ...quotes(market),
  };
}

export const marketBody = (market: Market): Body => overRecording(market, madeUpMarket);

/** Levels run from the worst price to the best. An unknown market has an empty book, not an error. */
export function bookBody(market: Market | undefined, depth = Infinity): Body {
  if (market?.stage === 'open' && !market.book && market.recorded?.book) return market.recorded.book;

  const book = market && bookOf(market);
  const pairs = (levels: Level[] = []) =>
    sortBy(levels, ['price'])
      .slice(-depth)
      .map(({ price, size }) => [dollars(price), size.toFixed(2)]);
  return { yes_dollars: pairs(book?.yes), no_dollars: pairs(book?.no) };
}

export const tradeBody = (market: Market, { at, side, price, size }: Trade, position: number): Body => ({
  trade_id: createHash('md5')
    .update(`${market.key}/${position}/${at}`)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  ticker: market.key,
  created_time: toTimestamp(at),
  count_fp: size.toFixed(2),
  yes_price_dollars: dollars(price),
  no_price_dollars: dollars(100 - price),
  taker_side: side,
  taker_outcome_side: side,
  taker_book_side: side === 'yes' ? 'bid' : 'ask',
  is_block_trade: false,
});
