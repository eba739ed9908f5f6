import type { Side } from '@foreword/domain/market';
import type { Market, Trade } from './model';

import { range, sum } from 'es-toolkit';

import { DAY, MINUTE } from '@foreword/domain/time';
import { createDice } from '../dice';
import { historyOf } from './history';

const MOST_TRADES_A_DAY = 600;
const QUARTER_HOUR = 15 * MINUTE;

/** A day of trades that follow the market's history and add up to about its volume. */
export function tapeOf(market: Market): Trade[] {
  const { key, trades, price, pricedAt, volume } = market;
  if (trades) return trades;
  if (price === null) return [];

  const dice = createDice(key, 'tape');
  const history = historyOf(market);
  const count = Math.min(MOST_TRADES_A_DAY, Math.ceil(2 * Math.sqrt(volume)));
  const shares = range(count).map(() => dice.skewed(1, 1.6));
  const sizePerShare = volume / sum(shares);

  return shares.map((share, index) => {
    // Squaring crowds the trades towards now, so that a tape read just after midnight still has some.
    const age = index === count - 1 ? 0 : DAY * ((count - index - dice.between(0, 1)) / count) ** 2;
    const at = pricedAt - Math.round(age);
    return {
      at,
      price: history.findLast((point) => point.at <= at)?.price ?? price,
      side: dice.chance(0.5) ? 'yes' : 'no',
      size: Math.max(1, Math.round(share * sizePerShare)),
    };
  });
}

/** The tape with `count` more trades, dated within this quarter of an hour so that they are today's in every zone. */
export function extendTape(market: Market, now: number, more: { count: number; price: number; side?: Side }): Trade[] {
  const tape = tapeOf(market);
  const dice = createDice(market.key, 'tape', tape.length);
  const from = Math.max(now - (now % QUARTER_HOUR), tape.at(-1)?.at ?? 0);

  return tape.concat(
    range(1, more.count + 1).map((nth) => ({
      at: Math.round(from + ((now - from) * nth) / more.count),
      price: more.price,
      side: more.side ?? (nth % 2 === 1 ? 'yes' : 'no'),
      size: Math.ceil(dice.skewed(25, 1.4)),
    })),
  );
}
