import type { Category } from '@foreword/domain/market';
import type { Readings, Scope } from '@foreword/domain/reckoning';
import type { CalendarDate } from '@foreword/domain/time';

import { subMonths } from 'date-fns/subMonths';

import { startOfCalendarDate, toInstant } from '@foreword/domain/time';

export interface Filters {
  readings: Readings;
  /** Length of the period that ends today. Undefined means all time. */
  periodMonths?: number;
  tagId?: string;
  category?: Category;
}

export const isNarrowed = ({ periodMonths, tagId, category }: Filters): boolean =>
  [periodMonths, tagId, category].some((filter) => filter !== undefined);

export function toScope({ periodMonths, ...scope }: Filters, today: CalendarDate): Scope {
  if (periodMonths === undefined) return scope;
  return { ...scope, settledSince: toInstant(subMonths(startOfCalendarDate(today), periodMonths)) };
}
