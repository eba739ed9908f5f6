import type { ScaleTime } from 'd3-scale';
import type { Frame, Plot } from '../../charts/geometry/frame';
import type { Tick } from '../../charts/geometry/ticks';
import type { Sample } from './series';

import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { clamp, sortBy } from 'es-toolkit';

import { getTagHeight } from '../../charts/geometry/frame';
import { removeOverlappingTicks } from '../../charts/geometry/ticks';
import { formatDayLabel, formatTimeLabel } from './timeLabels';

export const MAX_PRICE = 100;
export const PRICE_TICK_COUNT = 4;
/** A narrower domain would draw a one-point move as a collapse. */
const MIN_PRICE_SPAN = 10;
const PRICE_PADDING = 1;
/** The target distance between time ticks, in ems. */
const TIME_TICK_SPACING = 6;
const MIN_TIME_TICK_COUNT = 3;
const TAG_GAP = 1;

export function createPriceScale(samples: Sample[], { top, bottom }: Plot) {
  const [min = 0, max = MAX_PRICE] = extent(samples, ({ value }) => value);
  const span = clamp(max - min + 2 * PRICE_PADDING, MIN_PRICE_SPAN, MAX_PRICE);
  const low = clamp((min + max - span) / 2, 0, MAX_PRICE - span);
  return scaleLinear([low, low + span], [bottom, top]).nice(PRICE_TICK_COUNT);
}

/** A tick at local midnight shows its day, and any other tick its time. */
export function getTimeTicks(timeScale: ScaleTime<number, number>, frame: Frame, plot: Plot, uses24Hours: boolean) {
  const tickCount = Math.max(MIN_TIME_TICK_COUNT, (plot.right - plot.left) / (TIME_TICK_SPACING * frame.fontSize));
  const ticks = timeScale.ticks(tickCount).map((date): Tick => {
    const isMidnight = date.getHours() === 0 && date.getMinutes() === 0;
    return { position: timeScale(date), label: isMidnight ? formatDayLabel(date) : formatTimeLabel(date, uses24Hours) };
  });
  return removeOverlappingTicks(ticks, frame, plot.left, plot.right);
}

export interface AxisTag {
  value: number;
  y: number;
  tone: 'market' | 'you';
}

/** Moves a pair of overlapping tags apart, keeping the higher value on top and both within the plot. */
export function separateTags(tags: AxisTag[], frame: Frame, { top, bottom }: Plot): AxisTag[] {
  const [upper, lower] = sortBy(tags, ['y']);
  const offset = (getTagHeight(frame) + TAG_GAP) / 2;
  if (!upper || !lower || lower.y - upper.y >= 2 * offset) return tags;
  const midpoint = clamp((upper.y + lower.y) / 2, top + offset, bottom - offset);
  return [
    { ...upper, y: midpoint - offset },
    { ...lower, y: midpoint + offset },
  ];
}
