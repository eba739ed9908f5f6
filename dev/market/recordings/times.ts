import { cloneDeepWith } from 'es-toolkit';

import { SECOND } from '@foreword/domain/time';

const TIMESTAMP = /^(\d{4}-\d\d-\d\d)([T ])(\d\d:\d\d:\d\d)((?:\.\d+)?(?:Z|\+00))$/;
const FIELDS_IN_SECONDS = new Set<unknown>(['timestamp', 'end_period_ts']);

/** Fields that date something which had already happened when the response was made. */
const PAST_FIELDS = new Set([...FIELDS_IN_SECONDS, 'updatedAt', 'updated_time', 'last_updated_ts', 'created_time']);

/** Reads a timestamp in any of the sources' spellings, to the second. */
export function readTime(text: unknown): number | null {
  const [, date, , time] = (typeof text === 'string' && TIMESTAMP.exec(text)) || [];
  return date ? Date.parse(`${date}T${time}Z`) : null;
}

const timeIn = (value: unknown, field: unknown) =>
  typeof value === 'number' && FIELDS_IN_SECONDS.has(field) ? value * SECOND : readTime(value);

export function latestTime(body: unknown): number | null {
  let latest = 0;
  JSON.stringify(body, (field, value: unknown) => {
    if (PAST_FIELDS.has(field)) latest = Math.max(latest, timeIn(value, field) ?? 0);
    return value;
  });
  return latest || null;
}

/** Moves every time in a body forward by whole `step`s, so that the latest falls just short of `target`. */
export function shiftTo<Body>(body: Body, target: number, step: number): Body {
  const shift = Math.floor((target - (latestTime(body) ?? target)) / step) * step;

  return cloneDeepWith(body, (value: unknown, field) => {
    const time = timeIn(value, field);
    if (time === null) return undefined;
    if (typeof value !== 'string') return (time + shift) / SECOND;
    const moved = new Date(time + shift).toISOString();
    // The separator, the fraction and the zone stay as they were spelt.
    return moved.slice(0, 10) + value.charAt(10) + moved.slice(11, 19) + value.slice(19);
  });
}
