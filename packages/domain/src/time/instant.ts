import { z } from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A moment, always in `toISOString` form, so that two of them compare and sort as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });
export type Instant = string;

export const toInstant = (time: number | Date): Instant => new Date(time).toISOString();

export interface Clock {
  /** Milliseconds since 1970. */
  now: () => number;
}
