import type { Side } from '@foreword/domain/market';
import type { Book, Level, Market } from './model';

import { range } from 'es-toolkit';

import { createDice } from '../dice';

const UNBROKEN_LEVELS = 5;
const TRADES_PER_REQUOTE = 12;

function bids(market: Market, side: Side, best: number): Level[] {
  const usual = market.liquidity ?? 20 + market.volume ** 0.75;
  const traded = market.trades?.length ?? 0;

  return range(best, 0, -1).flatMap((price) => {
    // Each level is quoted afresh in its own turn, so a trade changes a few of them and not the whole ladder.
    const dice = createDice(market.key, side, price, Math.floor((traded + price * 5) / TRADES_PER_REQUOTE));
    const isRound = price % 5 === 0;
    if (price > 1 && best - price >= UNBROKEN_LEVELS && dice.chance(isRound ? 0.15 : 0.6)) return [];

    // Real books hold a huge order at 1, left there in case someone slips.
    const size = price === 1 ? dice.skewed(usual + 250_000, 0.3) : dice.skewed(isRound ? usual * 2 : usual, 0.7);
    return [{ price, size: Math.ceil(size) }];
  });
}

/** The standing bids: a point below the price on each side, and none once trading has ended. */
export function bookOf(market: Market): Book {
  const { stage, book, price } = market;
  if (stage === 'open' && book) return book;
  if (stage !== 'open' || price === null) return { yes: [], no: [] };
  return { yes: bids(market, 'yes', Math.ceil(price) - 1), no: bids(market, 'no', Math.ceil(100 - price) - 1) };
}
