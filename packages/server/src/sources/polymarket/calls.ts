import type { Query } from '../http/call';

import { z } from 'zod';

import { callOn } from '../http/call';
import { cursorField, rowsField } from '../normalise/fields';

/** Listings hold only v1 markets unless both versions are named. */
const version = ['v1', 'v2'];

const eventPage = z
  .object({ events: rowsField, next_cursor: cursorField })
  .transform(({ events, next_cursor }) => ({ events, cursor: next_cursor }));
const marketPage = z
  .object({ markets: rowsField, next_cursor: cursorField })
  .transform(({ markets, next_cursor }) => ({ markets, cursor: next_cursor }));
const dataPage = z
  .object({ data: rowsField, pagination: z.object({ next_cursor: cursorField }).nullish() })
  .transform(({ data, pagination }) => ({ rows: data, cursor: pagination?.next_cursor ?? null }));
const oneBook = z.looseObject({}).transform((book) => ({ book }));

export interface Hosts {
  gammaUrl: string;
  clobUrl: string;
  dataUrl: string;
}

export type Calls = ReturnType<typeof callsTo>;

/** Every call that is made to Polymarket. Its two listings differ in what they assume of `closed`. */
export function callsTo({ gammaUrl, clobUrl, dataUrl }: Hosts) {
  const [gamma, clob, data] = [callOn(gammaUrl), callOn(clobUrl), callOn(dataUrl)];
  return {
    events: (query: Query & { closed: boolean }) => gamma('/events/keyset', { version, ...query }, eventPage),
    event: (id: string) => gamma('/events/keyset', { version, id }, eventPage),
    markets: (query: Query & { closed: true | 'any' }) =>
      gamma('/markets/keyset', { version, include_tag: true, limit: 100, ...query }, marketPage),
    book: (token_id: string) => clob('/book', { token_id }, oneBook),
    trades: (condition: string, cursor: string | undefined) =>
      data('/v2/trades', { condition, limit: 100, cursor }, dataPage),
    prices: (query: Query) => data('/v2/prices-history', query, dataPage),
    resolutions: (conditions: string[]) => data('/v2/resolutions', { condition: conditions.join() }, dataPage),
  };
}
