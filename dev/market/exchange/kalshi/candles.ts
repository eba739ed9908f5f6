import type { Body, Market } from '../../floor/model';

import { groupBy, mapKeys, mapValues, mean } from 'es-toolkit';
import { z } from 'zod';

import { HOUR, MINUTE, SECOND } from '@foreword/domain/time';
import { historyOf } from '../../floor/history';
import { Refusal, secondsParameter, toSeconds } from '../wire';
import { dollars } from './bodies';

/** Daily candles end at midnight in New York, taken here as on winter time all year. */
const EASTERN_MIDNIGHT = 5 * HOUR;

export const candleQuery = z.object({
  start_ts: secondsParameter,
  end_ts: secondsParameter,
  period_interval: z.enum(['1', '60', '1440']).transform((minutes) => Number(minutes) * MINUTE),
  include_latest_before_start: z.stringbool().default(false),
});
type CandleQuery = z.infer<typeof candleQuery>;

interface Candle {
  end: number;
  /** Empty when nothing traded in the period. */
  prices: number[];
  previous: number | undefined;
}

export function refuseBeyond(most: number, markets: number, query: CandleQuery): void {
  const asked = (markets * (query.end_ts - query.start_ts)) / query.period_interval;
  if (asked < 0 || asked > most) throw new Refusal(400, `requested time range must hold 0 to ${most} candlesticks`);
}

/** A period without activity has no candle, and nor has the one that is still running. */
function candlesOf(market: Market, query: CandleQuery, now: number): Candle[] {
  const period = query.period_interval;
  const endOf = (time: number) => Math.ceil((time - EASTERN_MIDNIGHT) / period) * period + EASTERN_MIDNIGHT;

  const periods = Object.entries(groupBy(historyOf(market), ({ at }) => endOf(at)));
  const all = periods.map(([end, points], index): Candle => {
    const previous = periods[index - 1]?.[1].at(-1)?.price;
    const prices = points.map(({ price }) => price);
    return { end: Number(end), previous, prices: prices.every((price) => price === previous) ? [] : prices };
  });

  const within = all.filter(({ end }) => end >= query.start_ts && end <= Math.min(query.end_ts, now));
  const before = query.include_latest_before_start && all.findLast(({ end }) => end < query.start_ts);
  if (!before || within[0]?.end === endOf(query.start_ts)) return within;
  return [{ end: endOf(query.start_ts), prices: [], previous: before.prices.at(-1) ?? before.previous }, ...within];
}

function pricesOf({ prices, previous }: Candle): Record<string, string | undefined> {
  const traded = prices.length > 0;
  const points = {
    open: prices[0],
    high: traded ? Math.max(...prices) : undefined,
    low: traded ? Math.min(...prices) : undefined,
    close: prices.at(-1),
    mean: traded ? mean(prices) : undefined,
    previous,
  };
  return mapValues(points, (price) => (price === undefined ? undefined : dollars(price)));
}

const volumeOf = ({ prices }: Candle) => (prices.length * 40).toFixed(2);

export const liveCandle = (candle: Candle): Body => ({
  end_period_ts: toSeconds(candle.end),
  price: mapKeys(pricesOf(candle), (_price, name) => `${name}_dollars`),
  volume_fp: volumeOf(candle),
});

/** The archive names its fields without their units, and writes null for a missing price. */
export const archivedCandle = (candle: Candle): Body => ({
  end_period_ts: toSeconds(candle.end),
  price: mapValues(pricesOf(candle), (price) => price ?? null),
  volume: volumeOf(candle),
});

export function candleBodies(market: Market, query: CandleQuery, now: number, write: (candle: Candle) => Body): Body[] {
  const recorded = market.history ? undefined : market.recorded?.history;
  if (!recorded) return candlesOf(market, query, now).map(write);

  // A recording has the one period that it was made with.
  return recorded.filter((candle) => {
    const end = Number(candle.end_period_ts) * SECOND;
    return end >= query.start_ts && end <= query.end_ts;
  });
}
