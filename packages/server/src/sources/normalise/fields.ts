import type { SourceName } from '@foreword/domain/market';

import { z } from 'zod';

import { marketId, marketIdSchema } from '@foreword/domain/market';
import { SECOND, toInstant } from '@foreword/domain/time';
import { plainLine } from './text';

const LAST_MOMENT = Date.UTC(9999, 11, 31);
const TIMESTAMP = /^\d{4}-\d\d-\d\d(?:[T ]\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d(?::\d\d)?))?$/;

const ourId = z.compile(marketIdSchema);

/** The source's own id for a record, which must be fit to go into one of ours. */
export const keyField = (source: SourceName) =>
  z.string().refine((key) => ourId.safeParse(marketId(source, key)).success);

/** A decimal from 0 to 1. */
export const priceField = z.union([
  z.string().regex(/^(?:0(?:\.\d{1,60})?|1(?:\.0{1,60})?)$/),
  z.number().min(0).max(1),
]);

export const sizeField = z.union([z.string().regex(/^\d{1,12}(?:\.\d{1,60})?$/), z.number().min(0).max(1e12)]);

/** Takes ISO 8601 and PostgreSQL's `2026-01-01 07:30:39+00`. */
const parseTime = (text: string) =>
  Date.parse(text.endsWith('Z') ? text : text.replace(' ', 'T').replace(/T.*[+-]\d\d$/, '$&:00'));

/** Null when absent, blank or the year 1, which is how the sources write "never". */
export const timeField = z
  .string()
  .nullish()
  .transform((text) => (text ? (TIMESTAMP.test(text) ? parseTime(text) : NaN) : 0))
  .pipe(z.number())
  .transform((time) => (time > 0 && time < LAST_MOMENT ? toInstant(time) : null));

/** Unix seconds, read as milliseconds. */
export const secondsField = z
  .number()
  .min(0)
  .max(LAST_MOMENT / SECOND)
  .transform((seconds) => Math.round(seconds * SECOND));

export const toSeconds = (time: number): number => Math.floor(time / SECOND);

export const textField = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

export const titleField = z.string().transform(plainLine).pipe(z.string().min(1));

export const cursorField = z
  .string()
  .nullish()
  .transform((cursor) => cursor || null);

/** Records stay unchecked inside their page, so that one bad record cannot fail it. */
export const rowsField = z.array(z.unknown());

/** For a list that a source may leave out, or send as null, when it is empty. */
export const optionalRowsField = rowsField.nullish().transform((rows) => rows ?? []);
