import type { Instant } from '@foreword/domain/time';
import type { Outcome } from '../source';
import type { GammaEvent } from './event';
import type { Settlement } from './settlement';

import { z } from 'zod';

import { marketId } from '@foreword/domain/market';
import { toPoints, toWhole } from '../normalise/decimals';
import { priceField, sizeField, textField, timeField, titleField } from '../normalise/fields';
import { plainText } from '../normalise/text';
import { recordKind } from '../tally';
import { tagsField } from './categories';
import { eventSchema, whyEventHidden } from './event';
import { idField } from './ids';
import { nameOutcome } from './titles';

/** Ten points, and a hair for spreads worked out in binary. */
const WIDEST_PRICED_SPREAD = 0.100_001;

const pairOf = <Item extends z.ZodType>(item: Item) => z.tuple([item, item]);

/** Gamma writes some lists as JSON inside a string. */
const listInString = z.string().transform((text, context): unknown => {
  try {
    return text === '' || text === '[]' ? undefined : JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom' });
  }
});

const marketSchema = z.object({
  id: idField,
  version: textField,
  conditionId: textField,
  question: titleField,
  description: textField,
  groupItemTitle: textField,
  outcomes: listInString.pipe(pairOf(z.string())),
  outcomePrices: listInString.pipe(pairOf(priceField).optional()).nullish(),
  clobTokenIds: listInString.pipe(z.array(z.string()).optional()).nullish(),
  positionIds: z.array(z.string()).nullish(),
  spread: z.number().nullish(),
  oneDayPriceChange: z.number().min(-1).max(1).nullish(),
  volume24hr: sizeField.nullish(),
  volumeNum: sizeField.nullish(),
  active: z.boolean().nullish(),
  archived: z.boolean().nullish(),
  closed: z.boolean(),
  acceptingOrders: z.boolean().nullish(),
  resolutionStatus: textField,
  umaResolutionStatus: textField,
  endDate: timeField,
  closedTime: timeField,
});
export type Market = z.infer<typeof marketSchema>;

/** Many v1 markets carry position ids too, which have no book. */
export function tokensOf(market: Market) {
  const [yes, no] = (market.version === 'v2' ? market.positionIds : market.clobTokenIds) ?? [];
  return yes && no && market.conditionId ? { condition: market.conditionId, yes, no } : undefined;
}

export const resolutionStatusOf = (market: Market): string =>
  market.version === 'v2' ? market.resolutionStatus : market.umaResolutionStatus;

const isPlaceholder = (market: Market) => !market.closed && (market.active === false || market.archived);

const isReady = (market: Market) => Boolean(market.outcomePrices && tokensOf(market));

/** A new market has no prices or tokens yet. One that has traded without them is in a format that we don't know. */
const readyIfTraded = z.refine<Market>(
  (market) => isReady(market) || isPlaceholder(market) || !Number(market.volumeNum),
  {
    path: ['prices or tokens'],
  },
);

function whyHidden(market: Market): string | undefined {
  if (isPlaceholder(market)) return 'placeholder';
  return isReady(market) ? undefined : 'no prices or tokens yet';
}

/** A market as it comes inside its event. */
export const MARKET = recordKind('market', marketSchema.check(readyIfTraded), whyHidden);

/** A market as it comes by itself, with its event inside it. */
export const MARKET_WITH_EVENT = recordKind(
  'market',
  marketSchema.extend({ events: z.tuple([eventSchema], z.unknown()), tags: tagsField }).check(readyIfTraded),
  (market) => whyEventHidden(market.events[0]) ?? whyHidden(market),
);

/** While it is open a market shows the midpoint of its book, which means nothing if the book is wide or empty. */
function priceOf({ outcomePrices, spread }: Market, { status, result }: Pick<Outcome, 'status' | 'result'>) {
  if (result === 'yes' || result === 'no') return result === 'yes' ? 100 : 0;
  const price = outcomePrices ? toPoints(outcomePrices[0]) : null;
  const isMidpoint = status === 'open' || (status === 'closed' && price === 50);
  return isMidpoint && (spread ?? 0) > WIDEST_PRICED_SPREAD ? null : price;
}

export function toOutcome(market: Market, event: GammaEvent, settlement: Settlement, fetchedAt: Instant): Outcome {
  const { result, resolvedAt } = settlement;
  const stopped = market.closed || market.acceptingOrders === false || resolutionStatusOf(market) === 'resolved';
  const status = result !== 'none' ? 'settled' : stopped ? 'closed' : 'open';
  const settledAt = status === 'settled' ? (market.closedTime ?? resolvedAt ?? fetchedAt) : null;

  return {
    id: marketId('polymarket', market.id),
    title: market.question,
    ...nameOutcome(market),
    status,
    yesPrice: priceOf(market, { status, result }),
    priceChange24h: toPoints(market.oneDayPriceChange ?? 0),
    volume24h: toWhole(market.volume24hr ?? 0),
    totalVolume: toWhole(market.volumeNum ?? market.volume24hr ?? 0),
    closeTime: market.endDate ?? event.endDate ?? market.closedTime,
    rulesText: plainText(market.description),
    result,
    tradingEndedAt: settledAt,
    settledAt,
    fetchedAt,
  };
}
