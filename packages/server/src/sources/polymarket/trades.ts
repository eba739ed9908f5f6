import type { Trade } from '@foreword/domain/market';
import type { Context } from '../context';
import type { Source } from '../source';
import type { Calls } from './calls';
import type { TokensFor } from './tokens';

import { createHash } from 'node:crypto';

import { z } from 'zod';

import { toInstant } from '@foreword/domain/time';
import { blameCursor } from '../http/failures';
import { onwardCursor } from '../http/pages';
import { otherSide, toCount, toPoints } from '../normalise/decimals';
import { priceField, secondsField, sizeField } from '../normalise/fields';
import { toTape } from '../normalise/tape';
import { recordKind } from '../tally';

/** A row also names its trader and their wallet. Only the fields listed here are ever read. */
const tradeSchema = z.object({
  transaction_hash: z.string(),
  token_id: z.string(),
  side: z.enum(['BUY', 'SELL']),
  size: sizeField,
  price: priceField,
  timestamp: secondsField,
});
type Row = z.infer<typeof tradeSchema>;
const TRADE = recordKind('trade', tradeSchema);

/** Trades have no id, and the transaction's own hash leads to the trader. Identical rows are numbered. */
function createIdMaker(): (row: Row) => string {
  const seen = new Map<string, number>();
  return (row) => {
    const digest = createHash('sha256').update(JSON.stringify(row)).digest('base64url').slice(0, 16);
    const number = (seen.get(digest) ?? 0) + 1;
    seen.set(digest, number);
    return `${digest}-${number}`;
  };
}

export function createTrades({ calls, client, tally }: Context<Calls>, tokensFor: TokensFor): Source['trades'] {
  return async (question, { since, cursor }) => {
    const tokens = await tokensFor(question);
    const page = await client
      .get(calls.trades(tokens.condition, cursor), { lane: 'reader' })
      .catch(blameCursor(cursor));
    const rows = await tally.readSome(TRADE, page.rows);

    const idOf = createIdMaker();
    const trades = rows
      .filter(({ token_id }) => token_id === tokens.yes || token_id === tokens.no)
      .map((row): Trade => {
        // Selling one side is taking the other.
        const bought = row.side === 'BUY';
        return {
          id: idOf(row),
          questionId: question.id,
          side: bought === (row.token_id === tokens.yes) ? 'yes' : 'no',
          price: toPoints(bought ? row.price : otherSide(row.price)),
          count: toCount(row.size),
          createdAt: toInstant(row.timestamp),
        };
      });

    // The source ignores a start time, and would page back for years.
    const reachedStart = rows.some(({ timestamp }) => timestamp < since);
    const nextCursor = reachedStart ? null : onwardCursor(cursor, page.cursor);
    return { items: toTape(trades, since), nextCursor, fetchedAt: page.fetchedAt };
  };
}
