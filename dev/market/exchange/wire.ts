import type { Body, Market } from '../floor/model';

import { isEqual, pickBy } from 'es-toolkit';
import { z } from 'zod';

import { SECOND } from '@foreword/domain/time';

/** An answer other than 200. Each host puts it in its own error format. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export const toSeconds = (time: number): number => Math.floor(time / SECOND);

/** Both sources drop trailing zeros from the seconds, so their timestamps do not sort as text. */
export const toTimestamp = (time: number): string => new Date(time).toISOString().replace(/\.?0*Z$/, 'Z');

export const secondsParameter = z
  .string()
  .regex(/^\d+$/)
  .transform((seconds) => Number(seconds) * SECOND);
export const countParameter = z.coerce.number().int().min(1);
export const commaList = z.string().transform((list) => list.split(','));
export const repeatedKey = z.union([z.array(z.string()), z.string().transform((only) => [only])]);

/** A made-up market as `render` writes it; a recorded one as it was recorded, but for what commands have changed. */
export function overRecording(market: Market, render: (market: Market) => Body): Body {
  if (!market.recorded) return render(market);
  const before = render(market.original ?? market);
  return { ...market.recorded.market, ...pickBy(render(market), (value, field) => !isEqual(value, before[field])) };
}
