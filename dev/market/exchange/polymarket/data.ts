import type { Floor } from '../../floor/floor';
import type { Body, Market, Trade } from '../../floor/model';
import type { Host, Route } from '../host';

import { z } from 'zod';

import { nameOutcome } from '../../floor/model';
import { tapeOf } from '../../floor/tape';
import { cursorParameter, newestFirstPageOf, pageOf } from '../paging';
import { commaList, countParameter, Refusal, toSeconds, toTimestamp } from '../wire';
import { outcomeNames, toShare } from './bodies';
import { pricesOf, pricesQuery } from './prices';
import { contractIndex, contractOf, hexOf } from './tokens';

const MILLIONTHS_PAID = { yes: [1_000_000, 0], no: [0, 1_000_000], void: [500_000, 500_000] };
const FEED_MARKETS = 5;

const condition = z.string().regex(/^0x[\da-f]{64}$/, 'invalid condition id');
const resolutionsQuery = z.object({ condition: commaList.pipe(z.array(condition).max(20)) });

// `start`, `end` and `token_id` are accepted and ignored.
const tradesQuery = z.object({
  condition: condition.optional(),
  limit: countParameter.max(1000).default(100),
  cursor: cursorParameter,
});

const envelope = (data: Body[], limit: number, next: string | null) => ({
  data,
  pagination: { limit, offset: 0, has_more: next !== null, next_cursor: next },
});

/** Every third taker gets to a side by selling the other one. Each row names its trader, as the real ones do. */
function tradeBody(market: Market, { at, side, price, size }: Trade, position: number): Body {
  const { condition, tokens } = contractOf(market);
  const sells = position % 3 === 2;
  const outcome = (side === 'yes') === sells ? 1 : 0;
  const trader = position % 40;

  return {
    proxy_wallet: hexOf('wallet', trader).slice(0, 42),
    side: sells ? 'SELL' : 'BUY',
    token_id: tokens[outcome],
    condition_id: condition,
    size,
    price: toShare(outcome === 0 ? price : 100 - price),
    timestamp: toSeconds(at),
    title: nameOutcome(market.question, market),
    outcome: outcomeNames(market)[outcome],
    outcome_index: position % 7 === 0 ? 999 : outcome,
    name: `made-up-trader-${trader}`,
    pseudonym: `Made-Up-Pseudonym-${trader}`,
    bio: 'A made-up trader.',
    profile_image: `https://example.org/made-up-trader-${trader}.png`,
    profile_image_optimized: '',
    transaction_hash: hexOf(market.key, position, at),
  };
}

function tradeRows(market: Market): (() => Body)[] {
  const recorded = market.trades ? undefined : market.recorded?.trades;
  return recorded
    ? recorded.map((body) => () => body)
    : tapeOf(market).map((trade, position) => () => tradeBody(market, trade, position));
}

function routes(floor: Floor): Record<string, Route> {
  const { markets } = floor.venues.polymarket;
  const findContract = contractIndex(markets);

  return {
    '/trades': () => {
      throw new Refusal(410, 'this endpoint has been retired');
    },

    '/v2/trades': (request) => {
      const query = tradesQuery.parse(request.query);
      // Without a condition, even a cursor from a filtered page leads into a feed of other markets' trades.
      const traded = query.condition ? [findContract(query.condition)?.market] : markets.slice(0, FEED_MARKETS);
      const rows = traded.flatMap((market) => (market ? tradeRows(market) : []));
      const { items, next } = newestFirstPageOf(rows, query);
      const bodies = items.map((write) => write());
      return envelope(bodies, query.limit, next);
    },

    '/v2/prices-history': (request) => {
      const query = pricesQuery.parse(request.query);
      const found = findContract(query.token_id);
      const { items, next } = pageOf(found ? pricesOf(found.market, found.side, query, floor.clock.now()) : [], query);
      return envelope(items, query.limit, next);
    },

    '/v2/resolutions': (request) => ({
      data: resolutionsQuery.parse(request.query).condition.flatMap((id) => {
        const { result, settledAt } = findContract(id)?.market ?? {};
        if (!result || !settledAt) return [];
        const resolved_at = toTimestamp(settledAt);
        return [{ condition_id: id, status: 'resolved', payouts: MILLIONTHS_PAID[result], resolved_at }];
      }),
    }),
  };
}

export const data: Host = {
  source: 'polymarket',
  setting: 'POLYMARKET_DATA_URL',
  prefix: '/data',
  routes,
  badQuery: 400,
  error: (status, error) => ({
    error,
    code: status < 500 ? 'invalid_request' : 'internal',
    retryable: status >= 500,
    trace_id: hexOf(error).slice(2, 34),
  }),
};
