import type { Context } from '../context';
import type { Source } from '../source';
import type { Calls } from './calls';

import { z } from 'zod';

import { batched } from '../http/batches';
import { keyOf } from '../lookup';
import { priceField, sizeField } from '../normalise/fields';
import { toLadder } from '../normalise/ladder';
import { SourceUnavailable } from '../source';
import { recordKind } from '../tally';

const BOOKS_PER_REQUEST = 100;

const sideSchema = z
  .array(z.tuple([priceField, sizeField]))
  .nullable()
  .transform((levels) => toLadder((levels ?? []).map(([price, size]) => ({ price, size }))));

const BOOK = recordKind(
  'book',
  z.object({ ticker: z.string(), orderbook_fp: z.object({ yes_dollars: sideSchema, no_dollars: sideSchema }) }),
);

export function createDepth({ calls, client, tally }: Context<Calls>): Source['depth'] {
  const bookOf = batched(client, { lane: 'ladders', size: BOOKS_PER_REQUEST }, async (tickers, ticket) => {
    const { orderbooks, fetchedAt } = await client.get(calls.books(tickers), ticket);
    const { records } = await tally.read(BOOK, orderbooks);
    return new Map(
      records.map(({ ticker, orderbook_fp: book }) => [
        ticker,
        { yes: book.yes_dollars, no: book.no_dollars, fetchedAt },
      ]),
    );
  });

  return async (question) => {
    const depth = await bookOf(keyOf(question.id));
    if (!depth) throw new SourceUnavailable('The book was unreadable.');
    return depth;
  };
}
