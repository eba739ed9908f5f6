import type { DateFormats } from '../../format/dates';
import type { PriceSeries, Sample } from './series';

import { compact } from 'es-toolkit';

import { strings } from '../../strings';

const { summary } = strings.charts;

function describePrices(prices: Sample[]): string {
  const values = prices.map(({ value }) => value);
  const [first, last] = [values[0], values.at(-1)];
  if (first === undefined || last === undefined) return summary.noPrices;
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return low === high ? summary.constantPrice(last) : summary.prices({ first, last, low, high });
}

function describeReadings(readings: Sample[]): string | undefined {
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last) return undefined;
  return first === last ? summary.constantReading(last.value) : summary.readings(first.value, last.value);
}

/** The chart's accessibility label. */
export function describeSeries({ startTime, endTime, prices, readings }: PriceSeries, dates: DateFormats): string {
  const period = summary.period(dates.dayAndTime(startTime), dates.dayAndTime(endTime));
  return compact([period, describePrices(prices), describeReadings(readings)]).join(' ');
}

/** The caption that explains a chart with no movement to show. */
export function getSparseSeriesCaption({ startTime, prices }: PriceSeries): string | undefined {
  const [first] = prices;
  if (!first) return strings.charts.noPrices;
  if (prices.length > 1) return undefined;
  return first.time > startTime ? strings.charts.onePrice : strings.charts.unchanged;
}
