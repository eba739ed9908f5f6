import type { Instant } from '@foreword/domain/time';
import type { Outcome } from '../source';

import Big from 'big.js';
import { z } from 'zod';

import { marketId } from '@foreword/domain/market';
import { toPoints, toWhole } from '../normalise/decimals';
import { keyField, priceField, sizeField, textField, timeField } from '../normalise/fields';
import { plainLine, plainText } from '../normalise/text';
import { recordKind } from '../tally';

const WIDEST_PRICED_SPREAD = '0.10';

/** `scalar` is a fractional payout, as after a tie or a cancellation. */
const RESULTS = new Map<string, Outcome['result']>([
  ['yes', 'yes'],
  ['no', 'no'],
  ['scalar', 'void'],
]);

const marketSchema = z.object({
  ticker: keyField('kalshi'),
  event_ticker: keyField('kalshi'),
  mve_collection_ticker: textField,
  title: textField,
  yes_sub_title: textField,
  status: z.string(),
  result: textField,
  last_price_dollars: priceField,
  previous_price_dollars: priceField.nullish(),
  yes_bid_dollars: priceField.nullish(),
  yes_ask_dollars: priceField.nullish(),
  yes_bid_size_fp: sizeField.nullish(),
  yes_ask_size_fp: sizeField.nullish(),
  volume_24h_fp: sizeField,
  volume_fp: sizeField.nullish(),
  close_time: timeField,
  settlement_ts: timeField,
  rules_primary: textField,
  rules_secondary: textField,
  early_close_condition: textField,
});
export type Market = z.infer<typeof marketSchema>;

export const MARKET = recordKind('market', marketSchema, (market) => {
  if (market.status === 'initialized') return 'not yet open';
  return market.mve_collection_ticker ? 'combination' : undefined;
});

/** Kalshi writes zero where there has been no trade. */
export const tradedPoints = (price: string | number | null | undefined): number | null =>
  price && Number(price) > 0 ? toPoints(price) : null;

/** An empty side is quoted as 0 or 1, so only its size tells whether anyone stands behind it. */
function midpoint({ yes_bid_dollars: bid, yes_ask_dollars: ask, yes_bid_size_fp, yes_ask_size_fp }: Market) {
  if (!bid || !ask || !Number(yes_bid_size_fp) || !Number(yes_ask_size_fp)) return null;
  return Big(ask).minus(bid).abs().lte(WIDEST_PRICED_SPREAD) ? toPoints(Big(ask).plus(bid).times(0.5)) : null;
}

export function toOutcome(market: Market, eventTitle: string, fetchedAt: Instant): Outcome {
  // A result can still change until the market is finalized.
  const result = (market.status === 'finalized' && RESULTS.get(market.result)) || 'none';
  const settled = result !== 'none';
  const settledAt = settled ? (market.settlement_ts ?? market.close_time ?? fetchedAt) : null;
  const last = tradedPoints(market.last_price_dollars);
  const previous = tradedPoints(market.previous_price_dollars);
  const rules = [market.rules_primary, market.rules_secondary, market.early_close_condition];

  return {
    id: marketId('kalshi', market.ticker),
    title: eventTitle,
    outcomeLabel: plainLine(market.yes_sub_title) || 'Yes',
    sideNames: null,
    status: settled ? 'settled' : market.status === 'active' ? 'open' : 'closed',
    yesPrice: last ?? midpoint(market),
    priceChange24h: last !== null && previous !== null ? last - previous : 0,
    volume24h: toWhole(market.volume_24h_fp),
    totalVolume: toWhole(market.volume_fp ?? market.volume_24h_fp),
    closeTime: market.close_time,
    rulesText: rules.map(plainText).filter(Boolean).join('\n\n'),
    result,
    // A close time later than the settlement is only the schedule, left as it was.
    tradingEndedAt: settledAt && market.close_time && market.close_time < settledAt ? market.close_time : settledAt,
    settledAt,
    fetchedAt,
  };
}
