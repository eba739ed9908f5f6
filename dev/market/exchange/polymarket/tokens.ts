import type { Side } from '@foreword/domain/market';
import type { Market } from '../../floor/model';

import { createHash } from 'node:crypto';

import { once } from 'es-toolkit';
import { z } from 'zod';

export const hexOf = (...parts: (string | number)[]): string =>
  `0x${createHash('sha256').update(parts.join('/')).digest('hex')}`;

/** Tokens are decimal numbers far too large for a float. */
export const madeUpTokens = (key: string, kind: 'traded' | 'bookless'): [string, string] => [
  BigInt(hexOf(key, kind, 'yes')).toString(),
  BigInt(hexOf(key, kind, 'no')).toString(),
];

/** A list that Gamma sends as JSON inside a string. */
export const encodedList = z
  .string()
  .transform((json): unknown => JSON.parse(json))
  .pipe(z.array(z.string()))
  .default([]);

export function contractOf({ key, recorded }: Market): { condition: string; tokens: string[] } {
  if (!recorded) return { condition: hexOf(key, 'condition'), tokens: madeUpTokens(key, 'traded') };
  return { condition: String(recorded.market.conditionId), tokens: encodedList.parse(recorded.market.clobTokenIds) };
}

/** Finds a market by the ids that the CLOB and Data hosts know it by. Built on first use, as hashing them all is slow. */
export function contractIndex(markets: Market[]): (id: string) => { market: Market; side: Side } | undefined {
  const index = once(() => {
    const entries = new Map<string, { market: Market; side: Side }>();
    for (const market of markets) {
      const { condition, tokens } = contractOf(market);
      for (const id of [condition, ...tokens]) entries.set(id, { market, side: id === tokens[1] ? 'no' : 'yes' });
    }
    return entries;
  });

  return (id) => {
    const found = index().get(id);
    return found?.market.shelf === 'removed' ? undefined : found;
  };
}
