import type { Frame, Plot, Point } from '../../charts/geometry/frame';
import type { Tick } from '../../charts/geometry/ticks';
import type { AxisTag } from './axes';
import type { PriceSeries, Sample } from './series';

import { pairs } from 'd3-array';
import { scaleTime } from 'd3-scale';
import { curveStepAfter, line } from 'd3-shape';
import { compact, minBy } from 'es-toolkit';

import { AXIS_GAP, getPlotBounds, getTagHeight } from '../../charts/geometry/frame';
import { createPriceScale, getTimeTicks, MAX_PRICE, PRICE_TICK_COUNT, separateTags } from './axes';
import { getSparseSeriesCaption } from './summary';

type PlottedSample = Sample & Point;

/** Plain data only, because the crosshair's worklets copy it to the UI thread. */
export interface PriceGeometry {
  plot: Plot;
  startTime: number;
  endTime: number;
  prices: PlottedSample[];
  readings: PlottedSample[];
  pricePath: string;
  areaPath: string;
  readingPath: string;
  gridTicks: Tick[];
  /** The grid ticks whose labels no tag covers. */
  priceTicks: Tick[];
  timeTicks: Tick[];
  tags: AxisTag[];
  caption: (Point & { text: string }) | undefined;
}

/** The widest slope between two prices, in points. Across a wider gap the earlier price holds until the slope. */
const MAX_SLOPE_WIDTH = 3;

const createLineGenerator = () =>
  line<Point>(
    ({ x }) => x,
    ({ y }) => y,
  ).digits(1);
const generateLine = createLineGenerator();
const generateSteps = createLineGenerator().curve(curveStepAfter);

function holdAcrossGaps(points: Point[]): Point[] {
  const vertices: Point[] = [];
  let previous: Point | undefined;
  for (const point of points) {
    const slopeStartX = point.x - MAX_SLOPE_WIDTH;
    if (previous && slopeStartX > previous.x) vertices.push({ x: slopeStartX, y: previous.y });
    vertices.push(point);
    previous = point;
  }
  return vertices;
}

function extendToRightEdge(points: Point[], { right }: Plot): Point[] {
  const last = points.at(-1);
  return last ? [...points, { x: right, y: last.y }] : [];
}

function createTag(samples: PlottedSample[], tone: AxisTag['tone']): AxisTag | undefined {
  const last = samples.at(-1);
  return last && { value: last.value, y: last.y, tone };
}

/** The centre of the grid row nearest the middle of the plot that no line runs through. */
function findCaptionPosition(samples: PlottedSample[], gridTicks: Tick[], plot: Plot): Point {
  const middleY = (plot.top + plot.bottom) / 2;
  const emptyRowCentres = pairs(gridTicks)
    .filter(([lower, upper]) => !samples.some(({ y }) => y < lower.position && y > upper.position))
    .map(([lower, upper]) => (lower.position + upper.position) / 2)
    .reverse();
  return {
    x: (plot.left + plot.right) / 2,
    y: minBy(emptyRowCentres, (y) => Math.round(Math.abs(y - middleY))) ?? middleY,
  };
}

export function computePriceGeometry(series: PriceSeries, frame: Frame, uses24Hours: boolean): PriceGeometry {
  const { startTime, endTime } = series;
  const tagHeight = getTagHeight(frame);
  // The top margin holds the crosshair's label, where the reader's hand does not cover it.
  const plot = getPlotBounds(frame, { rightLabel: String(MAX_PRICE), top: tagHeight + AXIS_GAP });
  const timeScale = scaleTime([startTime, endTime], [plot.left, plot.right]);
  const priceScale = createPriceScale([...series.prices, ...series.readings], plot);

  const plotSample = ({ time, value }: Sample) => ({ time, value, x: timeScale(time), y: priceScale(value) });
  const prices = series.prices.map(plotSample);
  const readings = series.readings.map(plotSample);
  const pricePath = generateLine(extendToRightEdge(holdAcrossGaps(prices), plot)) ?? '';

  const tags = separateTags(compact([createTag(readings, 'you'), createTag(prices, 'market')]), frame, plot);
  const gridTicks = priceScale
    .ticks(PRICE_TICK_COUNT)
    .map((price) => ({ position: priceScale(price), label: String(price) }));
  const isClearOfTags = ({ position }: Tick) =>
    tags.every(({ y }) => Math.abs(y - position) >= (tagHeight + frame.fontSize) / 2);
  const captionText = getSparseSeriesCaption(series);

  return {
    plot,
    startTime,
    endTime,
    prices,
    readings,
    pricePath,
    areaPath: prices[0] ? `${pricePath}V${plot.bottom}H${prices[0].x}Z` : '',
    readingPath: generateSteps(extendToRightEdge(readings, plot)) ?? '',
    gridTicks,
    priceTicks: gridTicks.filter(isClearOfTags),
    timeTicks: getTimeTicks(timeScale, frame, plot, uses24Hours),
    tags,
    caption:
      captionText === undefined
        ? undefined
        : { text: captionText, ...findCaptionPosition([...prices, ...readings], gridTicks, plot) },
  };
}
