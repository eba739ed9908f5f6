import type { Floor } from './floor';

import { clamp, orderBy } from 'es-toolkit';

import { SECOND } from '@foreword/domain/time';
import { createDice } from '../dice';
import { tradeAt } from './changes';
import { extendTape } from './tape';

const BEAT = 10 * SECOND;
const BUSIEST = 200;
const FURTHEST_STRAY = 3;

/** Keeps the busiest markets trading, each within a few points of where it began. Returns the way to stop. */
export function startDrift(floor: Floor): () => void {
  const dice = createDice('drift');
  const traded = Object.values(floor.venues).flatMap(({ markets }) => markets.filter(({ volume }) => volume > 0));
  const busiest = orderBy(traded, ['volume'], ['desc']).slice(0, BUSIEST);

  const timer = setInterval(() => {
    const now = floor.clock.now();
    for (const market of busiest) {
      const { stage, price } = market;
      if (stage !== 'open' || price === null || dice.chance(0.6)) continue;

      const home = market.original?.price ?? price;
      const stray = Math.min(FURTHEST_STRAY, Math.floor(Math.min(home, 100 - home) / 5));
      const side = dice.pick(['yes', 'no'] as const);
      const next = clamp(price + (side === 'yes' ? 1 : -1), 1, 99);
      const moves = dice.chance(0.2) && Math.abs(next - home) <= stray;
      floor.change(
        market,
        moves ? tradeAt(market, next, now) : { trades: extendTape(market, now, { count: 1, price, side }) },
      );
    }
  }, BEAT);

  return () => clearInterval(timer);
}
