import type { MonthFigures } from '@foreword/domain/reckoning';
import type { Frame, Plot } from '../../../charts/geometry/frame';
import type { Tick } from '../../../charts/geometry/ticks';

import { scaleLinear } from 'd3-scale';
import { clamp, groupBy, meanBy } from 'es-toolkit';

import { removeOverlappingTicks } from '../../../charts/geometry/ticks';

/** Wide enough for a touch target and for the label "Jan ’27". */
const MIN_COLUMN_WIDTH = 48;
/** One or two months would otherwise be spread across the whole width. */
const MIN_COLUMN_COUNT = 4;
/** Keeps small errors short: without a floor the tallest bar would always fill the plot. */
const MIN_SCALE_TOP = 0.4;
/** Distinguishes an error of 0 from a month with nothing settled. */
const MIN_BAR_HEIGHT = 2;

export interface MonthColumns {
  columnWidth: number;
  visibleCount: number;
  /** 0 when every month fits. */
  maxScrollX: number;
}

/** Divides `width` into a whole number of columns, so that no bar is cut off when scrolling stops. */
export function layOutColumns(monthCount: number, width: number, fontScale: number): MonthColumns {
  const capacity = Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(fontScale, 1)));
  const visibleCount = Math.max(Math.min(monthCount, capacity), MIN_COLUMN_COUNT);
  const columnWidth = width / visibleCount;
  return { columnWidth, visibleCount, maxScrollX: Math.max(monthCount - visibleCount, 0) * columnWidth };
}

export const getScrollXToCentre = (monthIndex: number, { columnWidth, visibleCount, maxScrollX }: MonthColumns) =>
  clamp((monthIndex - Math.floor(visibleCount / 2)) * columnWidth, 0, maxScrollX);

/** Returns a function from an average error to its bar's height within `plot`. */
export function createHeightScale(months: MonthFigures[], plot: Plot): (error: number) => number {
  const maxError = Math.max(MIN_SCALE_TOP, ...months.map(({ averageError }) => averageError ?? 0));
  const scale = scaleLinear([0, maxError], [0, plot.bottom - plot.top]);
  return (error) => Math.max(scale(error), MIN_BAR_HEIGHT);
}

/** One label per year, centred under that year's months when all of `months` span the frame. */
export function getYearTicks(months: MonthFigures[], frame: Frame): Tick[] {
  const step = frame.width / months.length;
  const centres = months.map(({ month }, index) => ({ year: month.slice(0, 4), x: (index + 0.5) * step }));
  const ticks = Object.entries(groupBy(centres, ({ year }) => year)).map(([label, yearCentres]) => {
    const halfWidth = Math.ceil(frame.measureText(label) / 2);
    const centre = meanBy(yearCentres, ({ x }) => x);
    return { label, position: clamp(centre, halfWidth, frame.width - halfWidth) };
  });
  return removeOverlappingTicks(ticks, frame, 0, frame.width);
}
