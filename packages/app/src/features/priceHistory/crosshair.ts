import type { CrosshairTarget } from '../../charts/layers/Crosshair';
import type { PriceGeometry } from './geometry';

import { DAY, HOUR, MINUTE } from '@foreword/domain/time';
import { strings } from '../../strings';
import { findSampleIndex } from './series';
import { formatDayLabel, formatTimeLabel } from './timeLabels';

const READING_PREFIX = strings.charts.readingPrefix;

/** The crosshair snaps to round times that are about one point apart on a phone. */
function getSnapInterval(duration: number): number {
  'worklet';
  if (duration > 7 * DAY) return HOUR;
  if (duration > DAY) return 30 * MINUTE;
  return duration > 6 * HOUR ? 5 * MINUTE : MINUTE;
}

/** The time under the canvas coordinate `x`. It falls outside the series where `x` is outside the plot. */
export function getTimeAtX({ plot, startTime, endTime }: PriceGeometry, x: number): number {
  'worklet';
  const duration = endTime - startTime;
  const time = startTime + (duration * (x - plot.left)) / (plot.right - plot.left);
  const interval = getSnapInterval(duration);
  return Math.round(time / interval) * interval;
}

/** The label reads "18 Dec, 14:00 · 43 · You 55". */
export function getCrosshairTarget(
  geometry: PriceGeometry,
  selectedTime: number,
  uses24Hours: boolean,
): CrosshairTarget {
  'worklet';
  const { plot, startTime, endTime, prices, readings } = geometry;
  const time = Math.min(Math.max(selectedTime, startTime), endTime);
  const price = prices[findSampleIndex(prices, time)];
  const reading = readings[findSampleIndex(readings, time)];

  const date = new Date(time);
  const labelParts = [`${formatDayLabel(date)}, ${formatTimeLabel(date, uses24Hours)}`];
  if (price) labelParts.push(String(price.value));
  if (reading) labelParts.push(`${READING_PREFIX} ${reading.value}`);

  return {
    x: plot.left + ((plot.right - plot.left) * (time - startTime)) / (endTime - startTime),
    y: price?.y,
    tone: 'market',
    label: labelParts.join(' · '),
  };
}
