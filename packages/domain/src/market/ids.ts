import { z } from 'zod';

export const SOURCE_NAMES = ['kalshi', 'polymarket'] as const;
export type SourceName = (typeof SOURCE_NAMES)[number];

/** How records name their source. */
export const sourceRoleSchema = z.enum(['primary', 'secondary']);
export type SourceRole = z.infer<typeof sourceRoleSchema>;

export const SOURCE_ROLES = { kalshi: 'primary', polymarket: 'secondary' } as const satisfies Record<
  SourceName,
  SourceRole
>;

/** `kalshi:<ticker>` or `polymarket:<id>`: unique, stable for years, and enough to ask the source again. */
export const marketIdSchema = z
  .string()
  .max(160, 'An id has at most 160 characters.')
  .regex(
    /^(kalshi|polymarket):[A-Za-z0-9][\x21-\x2b\x2d-\x7e]*$/,
    'An id looks like kalshi:<ticker> or polymarket:<id>.',
  );

/** `join` returns a flat string. A template literal would add a 32-byte V8 rope node to every id in the catalogue. */
export const marketId = (source: SourceName, key: string): string => [source, key].join(':');

export function splitMarketId(id: string): { source: SourceName; key: string } {
  const colon = id.indexOf(':');
  return { source: id.slice(0, colon) as SourceName, key: id.slice(colon + 1) };
}
