import type { Context } from '../context';
import type { Source } from '../source';
import type { Calls } from './calls';

import { z } from 'zod';

import { sideSchema } from '@foreword/domain/market';
import { blameCursor } from '../http/failures';
import { onwardCursor } from '../http/pages';
import { keyOf } from '../lookup';
import { toCount, toPoints } from '../normalise/decimals';
import { priceField, sizeField, timeField, toSeconds } from '../normalise/fields';
import { toTape } from '../normalise/tape';
import { recordKind } from '../tally';

const TRADE = recordKind(
  'trade',
  z
    .object({
      trade_id: z.string().min(1),
      taker_outcome_side: sideSchema.optional().catch(undefined),
      taker_side: sideSchema.optional().catch(undefined),
      yes_price_dollars: priceField,
      no_price_dollars: priceField,
      count_fp: sizeField,
      created_time: timeField.pipe(z.string()),
    })
    .transform((trade, context) => {
      const side = trade.taker_outcome_side ?? trade.taker_side;
      if (side) return { ...trade, side };
      context.addIssue({ code: 'custom', path: ['taker_outcome_side'] });
      return z.NEVER;
    }),
);

export function createTrades({ calls, client, tally }: Context<Calls>): Source['trades'] {
  return async (question, { since, cursor }) => {
    const call = calls.trades({ ticker: keyOf(question.id), min_ts: toSeconds(since), cursor });
    const page = await client.get(call, { lane: 'reader' }).catch(blameCursor(cursor));
    const trades = (await tally.readSome(TRADE, page.trades)).map((trade) => ({
      id: trade.trade_id,
      questionId: question.id,
      side: trade.side,
      price: toPoints(trade[`${trade.side}_price_dollars`]),
      count: toCount(trade.count_fp),
      createdAt: trade.created_time,
    }));
    return { items: toTape(trades, since), nextCursor: onwardCursor(cursor, page.cursor), fetchedAt: page.fetchedAt };
  };
}
