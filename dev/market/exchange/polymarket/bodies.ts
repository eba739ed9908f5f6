import type { Category } from '@foreword/domain/market';
import type { Body, FloorEvent, Market } from '../../floor/model';

import { round, sumBy } from 'es-toolkit';

import { DAY } from '@foreword/domain/time';
import { nameOutcome, PAYOUTS } from '../../floor/model';
import { overRecording, toTimestamp } from '../wire';
import { contractOf, madeUpTokens } from './tokens';

const tag = (id: number, slug: string) => ({ id: String(id), slug, label: slug, forceShow: false });

const TAGS: Record<Category, Body> = {
  Politics: tag(2, 'politics'),
  World: tag(100265, 'geopolitics'),
  Economics: tag(100328, 'economy'),
  Finance: tag(120, 'finance'),
  Crypto: tag(21, 'crypto'),
  Climate: tag(84, 'weather'),
  'Science and tech': tag(1401, 'tech'),
  Health: tag(900001, 'health'),
  Culture: tag(596, 'pop-culture'),
  Sport: tag(1, 'sports'),
  Other: tag(900002, 'miscellany'),
};
/** Stands first, since the order of an event's tags says nothing of its category. */
const INCIDENTAL_TAG = tag(900003, 'featured');

const RESOLUTIONS = {
  unopened: undefined,
  open: undefined,
  closed: undefined,
  disputed: 'disputed',
  settled: 'resolved',
};

export const toShare = (points: number): number => round(points / 100, 6);
export const outcomeNames = ({ sides }: Market): [string, string] => (sides ? [sides.yes, sides.no] : ['Yes', 'No']);

export const listedMarkets = ({ markets }: Pick<FloorEvent, 'markets'>): Market[] =>
  markets.filter(({ shelf }) => shelf !== 'removed');
export const isClosed = (market: Market): boolean =>
  market.recorded ? marketBody(market).closed === true : market.stage === 'settled';

export function endOf({ markets }: Pick<FloorEvent, 'markets'>): number | null {
  const closes = markets.flatMap(({ scheduledClose }) => scheduledClose ?? []);
  return closes.length > 0 ? Math.max(...closes) : null;
}

const encodeList = (items: (string | number)[]) => `[${items.map((item) => JSON.stringify(String(item))).join(', ')}]`;
const optionalTimestamp = (time: number | null) => (time === null ? undefined : toTimestamp(time));

/** The midpoint while trading, which an empty book puts at a half, and the payout afterwards. */
function prices({ stage, result, price, dayAgoPrice }: Market): Body {
  const shown = stage === 'settled' && result ? PAYOUTS[result] : (price ?? 50);
  const outcomePrices = encodeList([toShare(shown), toShare(100 - shown)]);
  if (price === null) return { outcomePrices: stage === 'unopened' ? undefined : outcomePrices, spread: 1, bestAsk: 1 };

  return {
    outcomePrices,
    spread: 0.02,
    bestBid: toShare(Math.max(0, price - 1)),
    bestAsk: toShare(Math.min(100, price + 1)),
    // The last trade of a settled market is often in the winning token, whichever that is.
    lastTradePrice: stage === 'settled' ? 1 : toShare(price),
    oneDayPriceChange: dayAgoPrice === null || dayAgoPrice === price ? undefined : toShare(price - dayAgoPrice),
  };
}

function madeUpMarket(market: Market): Body {
  const { key, event, stage, closedAt } = market;
  const { condition, tokens } = contractOf(market);
  const isV2 = event.version === 'v2';
  const closedTime = stage === 'settled' ? optionalTimestamp(closedAt) : undefined;

  return {
    id: key,
    version: event.version,
    slug: `market-${key}`,
    question: nameOutcome(market.question, market),
    groupItemTitle: market.label ?? '',
    description: nameOutcome(market.rule, market),
    outcomes: encodeList(outcomeNames(market)),
    conditionId: condition,
    clobTokenIds: encodeList(tokens),
    positionIds: isV2 ? tokens : madeUpTokens(key, 'bookless'),
    startDate: toTimestamp(market.pricedAt - 45 * DAY),
    updatedAt: toTimestamp(market.pricedAt),
    endDate: optionalTimestamp(market.scheduledClose),
    closedTime: closedTime?.replace('T', ' ').replace('Z', '+00'),
    active: stage !== 'unopened',
    closed: stage === 'settled',
    archived: market.shelf === 'archived',
    restricted: true,
    acceptingOrders: stage === 'open' || stage === 'unopened',
    enableOrderBook: true,
    negRisk: event.exclusive,
    resolutionStatus: isV2 ? (RESOLUTIONS[stage] ?? 'active') : undefined,
    umaResolutionStatus: isV2 ? undefined : RESOLUTIONS[stage],
    umaResolutionStatuses: encodeList(market.result ? ['proposed'] : []),
    volume: String(market.lifetimeVolume),
    volumeNum: market.lifetimeVolume,
    volume24hr: market.volume || undefined,
    ...prices(market),
  };
}

export const marketBody = (market: Market): Body => overRecording(market, madeUpMarket);

export const tagsOf = ({ category, recorded }: FloorEvent): Body[] =>
  recorded ? ((recorded.tags ?? []) as Body[]) : [INCIDENTAL_TAG, TAGS[category]];

/** An event without its markets and tags, as it appears inside a market. */
export function eventBody(event: FloorEvent): Body {
  const { key, series, recorded } = event;
  const markets = listedMarkets(event);
  const closed = markets.every(isClosed);
  if (recorded) return { ...recorded, tags: undefined, closed };

  return {
    id: key,
    version: event.version,
    ticker: `event-${key}`,
    slug: `event-${key}`,
    title: event.title,
    endDate: optionalTimestamp(endOf(event)),
    active: true,
    closed,
    archived: false,
    restricted: true,
    negRisk: event.exclusive,
    volume: sumBy(markets, ({ lifetimeVolume }) => lifetimeVolume),
    volume24hr: sumBy(markets, ({ volume }) => volume),
    series: series ? [{ id: series.key, slug: `series-${series.key}`, title: series.title }] : undefined,
  };
}
