import type { Dice } from '../dice';
import type { Market, Point } from './model';

import { clamp, range } from 'es-toolkit';

import { DAY, MINUTE } from '@foreword/domain/time';
import { createDice } from '../dice';

const STEP = 20 * MINUTE;
const STEPS_A_DAY = DAY / STEP;
const DAYS = 31;

const toLogOdds = (price: number) => Math.log(clamp(price, 1, 99) / (100 - clamp(price, 1, 99)));
const toPrice = (logOdds: number) => clamp(Math.round(100 / (1 + Math.exp(-logOdds))), 1, 99);

function runningTotals(values: number[]): number[] {
  let total = 0;
  return values.map((value) => (total += value));
}

/** A random walk tied to both ends. Most steps are quiet, and a few carry news that makes most of the move. */
function wander(dice: Dice, from: number, to: number, steps: number): number[] {
  const sizes = range(steps).map(() => (dice.chance(4 / steps) ? 0.003 * Math.sqrt(steps) + 0.03 : 0.009));
  const walk = runningTotals(sizes.map((size) => size * dice.normal()));
  const variance = runningTotals(sizes.map((size) => size ** 2));
  const pull = (toLogOdds(to) - toLogOdds(from) - (walk.at(-1) ?? 0)) / (variance.at(-1) ?? 1);
  return walk.map((offset, step) => toPrice(toLogOdds(from) + offset + pull * (variance[step] ?? 0)));
}

/** A month of prices that passes through the market's price a day ago and ends at its price now. */
export function historyOf({ key, history, price, pricedAt, dayAgoPrice, monthAgoPrice }: Market): Point[] {
  if (history) return history;
  if (price === null) return [];

  const dice = createDice(key, 'history');
  const dayAgo = dayAgoPrice ?? price;
  const monthAgo = monthAgoPrice ?? toPrice(toLogOdds(dayAgo) * 0.8 + dice.normal() * 0.5);
  const prices = [
    ...wander(dice, monthAgo, dayAgo, (DAYS - 1) * STEPS_A_DAY),
    ...wander(dice, dayAgo, price, STEPS_A_DAY),
  ];
  return prices.map((value, step) => ({ at: pricedAt - (prices.length - 1 - step) * STEP, price: value }));
}
