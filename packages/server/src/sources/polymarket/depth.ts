import type { Context } from '../context';
import type { Source } from '../source';
import type { Calls } from './calls';
import type { TokensFor } from './tokens';

import { z } from 'zod';

import { toInstant } from '@foreword/domain/time';
import { nullIfNotFound } from '../http/failures';
import { otherSide } from '../normalise/decimals';
import { priceField, sizeField } from '../normalise/fields';
import { toLadder } from '../normalise/ladder';
import { SourceUnavailable } from '../source';
import { recordKind } from '../tally';

const levels = z.array(z.object({ price: priceField, size: sizeField }));
const BOOK = recordKind('book', z.object({ bids: levels, asks: levels }));

/** The Yes token's book holds both sides, since an offer to sell Yes is a bid for No. */
export function createDepth({ calls, client, clock, tally }: Context<Calls>, tokensFor: TokensFor): Source['depth'] {
  return async (question) => {
    const tokens = await tokensFor(question);
    const answer = await client.get(calls.book(tokens.yes), { lane: 'ladders' }).catch(nullIfNotFound);
    // A resolved market's book is taken down.
    if (!answer) return { yes: [], no: [], fetchedAt: toInstant(clock.now()) };

    const [book] = await tally.readSome(BOOK, [answer.book]);
    if (!book) throw new SourceUnavailable('The book was unreadable.');
    const noBids = book.asks.map(({ price, size }) => ({ price: otherSide(price), size }));
    return { yes: toLadder(book.bids), no: toLadder(noBids), fetchedAt: answer.fetchedAt };
  };
}
