import type { Context } from '../context';
import type { Query } from '../http/call';
import type { Quote } from '../normalise/priceLine';
import type { Source, Span } from '../source';
import type { Calls } from './calls';
import type { TokensFor } from './tokens';

import { range } from 'es-toolkit';
import { z } from 'zod';

import { DAY, HOUR, toInstant } from '@foreword/domain/time';
import { pagesOf } from '../http/pages';
import { toPoints } from '../normalise/decimals';
import { priceField, secondsField, toSeconds } from '../normalise/fields';
import { toPriceLine } from '../normalise/priceLine';
import { recordKind } from '../tally';

const LONGEST_WINDOW = 15 * DAY;
const INTERVALS = [
  { interval: '1d', length: DAY },
  { interval: '1w', length: 7 * DAY },
  { interval: '1m', length: 30 * DAY },
];

const POINT = recordKind(
  'price point',
  z
    .object({ timestamp: secondsField, price: priceField })
    .transform(({ timestamp, price }): Quote => ({ time: timestamp, price: toPoints(price) })),
);

/** An interval reaches back from now in one request. An earlier span has to be asked for in windows. */
function windowsOver({ from, to }: Span, now: number): Query[] {
  const reaching = INTERVALS.find(({ length }) => now - length < from + HOUR);
  if (reaching) return [{ interval: reaching.interval }];
  const [start, end, step] = [toSeconds(from), toSeconds(to), toSeconds(LONGEST_WINDOW)];
  return range(start, end, step).map((opening) => ({ start: opening, end: Math.min(opening + step, end) }));
}

/** No bucket size is named: the source then gives the finest that it still keeps. */
export function createHistory(
  { calls, client, clock, tally }: Context<Calls>,
  tokensFor: TokensFor,
): Source['history'] {
  return async (question, span) => {
    const { yes: token_id } = await tokensFor(question);
    const now = clock.now();
    let quotes: Quote[] = [];
    for (const window of windowsOver(span, now)) {
      const pages = pagesOf((cursor) => client.get(calls.prices({ token_id, ...window, cursor }), { lane: 'reader' }));
      for await (const { rows } of pages) quotes = quotes.concat(await tally.readSome(POINT, rows));
    }
    return { items: toPriceLine(question, quotes, span), nextCursor: null, fetchedAt: toInstant(now) };
  };
}
