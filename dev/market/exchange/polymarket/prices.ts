import type { Side } from '@foreword/domain/market';
import type { Body, Market } from '../../floor/model';

import { z } from 'zod';

import { DAY, HOUR, SECOND } from '@foreword/domain/time';
import { historyOf } from '../../floor/history';
import { PAYOUTS } from '../../floor/model';
import { cursorParameter } from '../paging';
import { countParameter, Refusal, secondsParameter, toSeconds } from '../wire';
import { toShare } from './bodies';

/** How far each interval reaches back from now, with its usual and finest buckets in seconds. `1m` is a month. */
const INTERVALS = {
  '1h': { span: HOUR, usual: 60, finest: 60 },
  '6h': { span: 6 * HOUR, usual: 60, finest: 60 },
  '1d': { span: DAY, usual: 60, finest: 60 },
  '1w': { span: 7 * DAY, usual: 300, finest: 300 },
  '1m': { span: 30 * DAY, usual: 1800, finest: 600 },
  max: { span: Infinity, usual: 43_200, finest: 600 },
};
const LONGEST_SPAN = 15 * DAY;

export const pricesQuery = z.object({
  token_id: z.string().regex(/^\d+$/),
  interval: z.enum(['1h', '6h', '1d', '1w', '1m', 'max']).optional(),
  start: secondsParameter.optional(),
  end: secondsParameter.optional(),
  bucket_seconds: countParameter.min(60).max(86_400).optional(),
  limit: countParameter.max(10_000).default(10_000),
  cursor: cursorParameter,
});
type PricesQuery = z.infer<typeof pricesQuery>;

function windowOf({ interval, start, end, bucket_seconds }: PricesQuery, now: number) {
  if (interval) {
    const { span, usual, finest } = INTERVALS[interval];
    const bucket = bucket_seconds ?? usual;
    if (bucket < finest) throw new Refusal(400, `bucket_seconds must be at least ${finest} for this interval`);
    return { from: now - span, to: Infinity, bucket };
  }
  if (start === undefined) throw new Refusal(400, 'one of interval or start is required');
  if ((end ?? now) - start > LONGEST_SPAN) throw new Refusal(400, 'start and end may span at most 15 days');
  return { from: start, to: end ?? Infinity, bucket: bucket_seconds ?? 1800 };
}

/** The last price in each bucket, oldest first. A settled market's series ends with its payout. */
function madeUpPrices(market: Market, side: Side, bucket: number): Body[] {
  const { result, settledAt } = market;
  const prices = new Map(historyOf(market).map(({ at, price }) => [toSeconds(at) - (toSeconds(at) % bucket), price]));
  if (result && settledAt !== null) prices.set(toSeconds(settledAt), PAYOUTS[result]);

  return [...prices].map(([timestamp, price]) => ({
    timestamp,
    price: toShare(side === 'yes' ? price : 100 - price),
    resolution_seconds: bucket,
  }));
}

export function pricesOf(market: Market, side: Side, query: PricesQuery, now: number): Body[] {
  const { from, to, bucket } = windowOf(query, now);
  const recorded = market.history || side === 'no' ? undefined : market.recorded?.history;

  return (recorded ?? madeUpPrices(market, side, bucket)).filter(({ timestamp }) => {
    const at = Number(timestamp) * SECOND;
    return at >= from && at <= to;
  });
}
