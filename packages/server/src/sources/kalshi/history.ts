import type { Context } from '../context';
import type { Quote } from '../normalise/priceLine';
import type { ConfirmedQuestion, Source, Span } from '../source';
import type { Calls } from './calls';

import { isNotNil, minBy } from 'es-toolkit';
import { z } from 'zod';

import { DAY, HOUR, MINUTE } from '@foreword/domain/time';
import { keyOf } from '../lookup';
import { priceField, secondsField, sizeField, toSeconds } from '../normalise/fields';
import { toPriceLine } from '../normalise/priceLine';
import { recordKind } from '../tally';
import { tradedPoints } from './market';

const price = priceField.nullish();

/** The archive's keys lack `_dollars`. A period without a trade has only the price from before it, or none. */
const candleSchema = z
  .object({
    end_period_ts: secondsField,
    price: z.object({ close_dollars: price, previous_dollars: price, close: price, previous: price }),
    volume_fp: sizeField.nullish(),
    volume: sizeField.nullish(),
  })
  // Every price field is optional, so without this check a renamed one would parse as "no trades".
  .refine(
    ({ price, volume_fp, volume }) => {
      const hasTrades = Number(volume_fp ?? volume) > 0;
      return !hasTrades || isNotNil(price.close_dollars ?? price.close);
    },
    { path: ['price'] },
  )
  .transform(({ end_period_ts, price }) => ({
    end: end_period_ts,
    close: tradedPoints(price.close_dollars ?? price.close),
    previous: tradedPoints(price.previous_dollars ?? price.previous),
  }));
const CANDLE = recordKind('candle', candleSchema, ({ close, previous }) =>
  (close ?? previous) === null ? 'before the first trade' : undefined,
);

function toQuotes(candles: z.infer<typeof candleSchema>[], { from, to }: Span): Quote[] {
  // The period in which trading stopped ends after it did.
  const quotes = candles.map(({ end, close, previous }) => ({ time: Math.min(end, to), price: close ?? previous }));
  const first = minBy(candles, ({ end }) => end);
  if (first && first.end > from) quotes.unshift({ time: from, price: first.previous });
  return quotes.filter((quote): quote is Quote => quote.price !== null);
}

export function createHistory({ calls, client, tally }: Context<Calls>): Source['history'] {
  const lane = 'reader';

  async function isArchived({ settledAt }: ConfirmedQuestion): Promise<boolean> {
    if (settledAt === null) return false;
    const { market_settled_ts: cutoff } = await client.get(calls.archiveCutoff(), { lane });
    return cutoff !== null && settledAt < cutoff;
  }

  return async (question, span) => {
    const period = span.to - span.from > DAY ? HOUR : MINUTE;
    const query = {
      start_ts: toSeconds(span.from),
      end_ts: toSeconds(Math.ceil(span.to / period) * period),
      period_interval: period / MINUTE,
    };
    const candlesOf = (await isArchived(question)) ? calls.archivedCandles : calls.candles;
    const { candlesticks, fetchedAt } = await client.get(candlesOf(keyOf(question.id), query), { lane });
    const quotes = toQuotes(await tally.readSome(CANDLE, candlesticks), span);
    return { items: toPriceLine(question, quotes, span), nextCursor: null, fetchedAt };
  };
}
