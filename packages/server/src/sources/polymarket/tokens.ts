import type { ConfirmedQuestion, SourceCatalogue } from '../source';
import type { PageReader, Tokens } from './pageReader';

import { keyOf } from '../lookup';
import { SourceUnavailable } from '../source';

/** Books, trades and prices go by a market's condition and tokens, which never leave the adapter. */
export type TokensFor = (question: ConfirmedQuestion) => Promise<Tokens>;

export function createTokensFor({ knownTokens }: PageReader, { questions }: SourceCatalogue): TokensFor {
  return async ({ id }) => {
    if (!knownTokens(keyOf(id))) await questions([id], 'reader');
    const tokens = knownTokens(keyOf(id));
    if (!tokens) throw new SourceUnavailable("The question's tokens could not be had.", 5);
    return tokens;
  };
}
