import type { FloorEvent, Market, Result } from '../floor/model';
import type { Recording } from './files';

import { findKey, groupBy, round } from 'es-toolkit';
import { z } from 'zod';

import { DAY, SECOND } from '@foreword/domain/time';
import { marketBody } from '../exchange/polymarket/bodies';
import { contractOf, encodedList, madeUpTokens } from '../exchange/polymarket/tokens';
import { PAYOUTS } from '../floor/model';
import { Collection, having } from './collection';
import { readTime, shiftTo } from './times';

const WIDEST_PRICED_SPREAD = 0.1;
const FIRST_SUPPLIED_ID = 900_000_000;

const parent = z.looseObject({
  id: z.string(),
  title: z.string(),
  version: z.enum(['v1', 'v2']).optional(),
  series: z.array(z.looseObject({ id: z.string(), title: z.string() })).optional(),
});
const market = z.looseObject({ id: z.string(), question: z.string(), description: z.string().optional() });
const event = parent.extend({ markets: z.array(market) });
const marketWithParent = market.extend({ events: z.array(parent).optional() });
const book = z.looseObject({ market: z.string(), asset_id: z.string(), bids: z.array(z.looseObject({})) });
const trade = z.looseObject({ condition_id: z.string(), token_id: z.string(), title: z.string(), price: z.number() });

/** A record comes alone, in a bare list, or in a list under the given key. */
const oneOrMany = <Item>(item: z.ZodType<Item>, key: string) =>
  z.preprocess((body) => [(body as Record<string, unknown> | null)?.[key] ?? body].flat(), z.array(item));

const SHAPES = {
  events: oneOrMany(event, 'events'),
  markets: oneOrMany(marketWithParent, 'markets'),
  books: oneOrMany(book, 'books'),
  trades: oneOrMany(trade, 'data'),
  prices: oneOrMany(z.looseObject({ price: z.number(), resolution_seconds: z.number() }), 'data'),
};

const toPoints = (share: unknown) => (share === undefined ? null : round(Number(share) * 100, 4));

function stageOf(body: z.infer<typeof market>, result: Result | undefined): Market['stage'] {
  if (body.closed) return result ? 'settled' : 'closed';
  if (!body.active) return 'unopened';
  return body.acceptingOrders === false ? 'closed' : 'open';
}

function factsOf(body: z.infer<typeof market>): Pick<Market, 'key' | 'rule'> & Partial<Market> {
  const shown = toPoints(encodedList.parse(body.outcomePrices)[0]);
  const isResolved = body.closed === true && (body.resolutionStatus ?? body.umaResolutionStatus) === 'resolved';
  const result = isResolved ? findKey(PAYOUTS, (payout) => payout === Math.round(shown ?? NaN)) : undefined;
  const price = !result && Number(body.spread) > WIDEST_PRICED_SPREAD ? null : shown;

  return {
    key: body.id,
    question: body.question,
    rule: body.description ?? '',
    stage: stageOf(body, result),
    result: result ?? null,
    scheduledClose: readTime(body.endDate),
    closedAt: readTime(body.closedTime),
    settledAt: result ? readTime(body.closedTime) : null,
    price,
    dayAgoPrice: price === null ? null : price - (toPoints(body.oneDayPriceChange) ?? 0),
    volume: Number(body.volume24hr ?? 0),
    lifetimeVolume: Number(body.volumeNum ?? 0),
  };
}

function collectListings(recordings: Recording[], collection: Collection): void {
  function eventFor(recorded: z.infer<typeof parent>): FloorEvent {
    const [first] = recorded.series ?? [];
    const series = first ? { key: first.id, title: first.title, category: 'Other' as const } : null;
    return collection.event(recorded.id, { series, version: recorded.version ?? 'v1', recorded });
  }

  // Events go first, since the copy of an event inside a market lacks its tags.
  for (const { body, madeAt } of having(recordings, SHAPES.events)) {
    for (const { markets, ...recorded } of shiftTo(body, collection.now, DAY)) {
      for (const one of markets) collection.add(eventFor(recorded), factsOf(one), one, madeAt);
    }
  }

  for (const { body, madeAt } of having(recordings, SHAPES.markets)) {
    for (const { events: [recorded] = [], ...one } of shiftTo(body, collection.now, DAY)) {
      if (collection.markets.has(one.id)) continue;
      const owner = recorded ? eventFor(recorded) : collection.event(one.id, { title: one.question });
      collection.add(owner, factsOf(one), one, madeAt);
    }
  }
}

interface Contract {
  condition: string;
  title: string;
  price: number | null;
  yesToken?: string;
  noToken?: string;
}

function ownerOf(
  collection: Collection,
  { condition, title, price, yesToken, noToken }: Contract,
  madeAt: number | null,
) {
  const known = [...collection.markets.values()].find(({ recorded }) => recorded.market.conditionId === condition);
  if (known) return known;

  const key = String(FIRST_SUPPLIED_ID + parseInt(condition.slice(0, 8), 16));
  const [yes, no] = madeUpTokens(key, 'traded');
  const ids = { conditionId: condition, clobTokenIds: JSON.stringify([yesToken ?? yes, noToken ?? no]) };
  return collection.supply({ key, title, price }, (made) => ({ ...marketBody(made), ...ids }), madeAt);
}

/** `outcome_index` can be 999, and then only the outcome's name tells. */
const isInNo = (row: z.infer<typeof trade>) => row.outcome_index === 1 || row.outcome === 'No';

function collectFragments(recordings: Recording[], collection: Collection): void {
  // Trades go first, since they carry their question's title and say which token is Yes.
  for (const { body, madeAt } of having(recordings, SHAPES.trades)) {
    for (const [condition, rows] of Object.entries(groupBy(body, (row) => row.condition_id))) {
      const [latest] = rows;
      if (!latest) continue;
      const price = toPoints(isInNo(latest) ? 1 - latest.price : latest.price);
      const tokens = { yesToken: rows.find((row) => !isInNo(row))?.token_id, noToken: rows.find(isInNo)?.token_id };
      const owner = ownerOf(collection, { condition, title: latest.title, price, ...tokens }, madeAt);
      owner.recorded.trades ??= shiftTo(rows.toReversed(), owner.pricedAt, SECOND);
    }
  }

  for (const one of having(recordings, SHAPES.books).flatMap(({ body }) => body)) {
    const { market: condition, asset_id: yesToken } = one;
    const title = `Book of ${condition.slice(0, 10)}`;
    const owner = ownerOf(collection, { condition, title, price: toPoints(one.bids.at(-1)?.price), yesToken }, null);
    if (contractOf(owner).tokens[0] === yesToken) owner.recorded.book ??= one;
  }

  for (const { body, madeAt } of having(recordings, SHAPES.prices)) {
    const owner = body.length > 0 && collection.likeliestOwner(toPoints(body.at(-1)?.price), madeAt);
    if (owner) owner.recorded.history ??= shiftTo(body, owner.pricedAt, SECOND);
  }
}

export function polymarketEvents(recordings: Recording[], now: number): FloorEvent[] {
  const collection = new Collection('polymarket', now);
  collectListings(recordings, collection);
  collectFragments(recordings, collection);
  return [...collection.events.values()];
}
