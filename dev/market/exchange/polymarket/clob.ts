import type { Side } from '@foreword/domain/market';
import type { Floor } from '../../floor/floor';
import type { Body, Level, Market } from '../../floor/model';
import type { Host, Route } from '../host';

import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import { bookOf } from '../../floor/book';
import { Refusal } from '../wire';
import { toShare } from './bodies';
import { contractIndex, contractOf, hexOf } from './tokens';

const bookQuery = z.object({ token_id: z.string().regex(/^\d+$/) });

const worstFirst = (levels: Level[], quote: (price: number) => number) =>
  sortBy(levels, ['price']).map(({ price, size }) => ({ price: String(toShare(quote(price))), size: String(size) }));

/** One token's book: the other side's bids appear in it as asks. */
function bookBody(market: Market, side: Side, token: string, now: number): Body {
  if (!market.book && market.recorded?.book?.asset_id === token) return market.recorded.book;

  const book = bookOf(market);
  return {
    market: contractOf(market).condition,
    asset_id: token,
    timestamp: String(now),
    hash: hexOf(token, now).slice(2, 42),
    bids: worstFirst(book[side], (price) => price),
    asks: worstFirst(book[side === 'yes' ? 'no' : 'yes'], (price) => 100 - price),
    min_order_size: '5',
    tick_size: '0.01',
    neg_risk: market.event.exclusive,
    last_trade_price: market.price === null ? '' : toShare(market.price).toFixed(3),
  };
}

function routes(floor: Floor): Record<string, Route> {
  const findContract = contractIndex(floor.venues.polymarket.markets);

  return {
    '/book': ({ query }) => {
      const { token_id } = bookQuery.parse(query);
      const found = findContract(token_id);
      if (!found || found.market.stage === 'settled') {
        throw new Refusal(404, 'No orderbook exists for the requested token id');
      }
      return bookBody(found.market, found.side, token_id, floor.clock.now());
    },
  };
}

export const clob: Host = {
  source: 'polymarket',
  setting: 'POLYMARKET_CLOB_URL',
  prefix: '/clob',
  routes,
  badQuery: 400,
  error: (_status, error) => ({ error }),
};
