import type { Ladder, LadderLevel, LevelKey } from '@foreword/domain/ladder';
import type { Side } from '@foreword/domain/market';
import type { Frame, Plot, Point } from '../../../charts/geometry/frame';
import type { Tick } from '../../../charts/geometry/ticks';

import { scaleLinear } from 'd3-scale';
import { curveStepAfter, line } from 'd3-shape';
import { compact, mean } from 'es-toolkit';

import { getFullScaleMax, getMaxTotal, getScaleMax, listLevels } from '@foreword/domain/ladder';
import { AXIS_GAP, getPlotBounds, getTagHeight, getTagWidth } from '../../../charts/geometry/frame';
import { removeOverlappingTicks } from '../../../charts/geometry/ticks';
import { depth as words } from '../../../strings/depth';

/** The corner of the step that one level adds to the curve. */
export interface CurvePoint extends Point {
  key: LevelKey;
  side: Side;
  label: string;
  tagWidth: number;
  /** The level's total exceeds the scale, so `y` is the top edge of the canvas. */
  isClipped: boolean;
}

interface SidePaths {
  side: Side;
  outline: string;
  area: string;
}

export interface CurveGeometry {
  plot: Plot;
  /** The axis title, then the prices that fit after it. */
  ticks: Tick[];
  /** One entry per side that has levels. */
  sides: SidePaths[];
  points: CurvePoint[];
  /** The middle of the spread, which separates the two sides. */
  marketX: number;
  reading: { value: number; x: number } | undefined;
}

/** `near` is shown by default, and `full` when the selected level is outside it. */
type CurveViews = Record<'near' | 'full', CurveGeometry>;

type PriceRange = [min: number, max: number];

const MAX_PRICE = 100;
/** Price points shown beyond each best bid and beyond the reading, in the near view. */
const MARKET_MARGIN = 19;
const READING_MARGIN = 4;
/** Lower than the bars' fraction, because clipping hides the shape of a curve. */
const MIN_NEAR_FRACTION = 0.2;
/** Keeps a line at price 0 or 100 fully on the canvas. */
const EDGE_INSET = 1;

const createStepPath = line<Point>(
  ({ x }) => x,
  ({ y }) => y,
)
  .curve(curveStepAfter)
  .digits(1);

const getBestYesPrices = ({ yes, no }: Ladder) => compact([yes[0], no[0]]).map(({ yesPrice }) => yesPrice);

const filterByRange = (levels: LadderLevel[], [min, max]: PriceRange) =>
  levels.filter(({ yesPrice }) => yesPrice >= min && yesPrice <= max);

function getNearRange(ladder: Ladder, reading: number | undefined): PriceRange {
  const prices = getBestYesPrices(ladder).flatMap((price) => [price - MARKET_MARGIN, price + MARKET_MARGIN]);
  if (reading !== undefined) prices.push(reading - READING_MARGIN, reading + READING_MARGIN);
  // The extra half point keeps a level's step off the edge of the canvas.
  return [Math.max(0, Math.min(...prices) - 0.5), Math.min(MAX_PRICE, Math.max(...prices) + 0.5)];
}

/** `points` are one side's, best first. The outline ends where it leaves the scale, and the area continues. */
function getSidePaths(points: CurvePoint[], plot: Plot): SidePaths | undefined {
  const best = points[0];
  if (!best) return undefined;
  const edgeX = best.side === 'yes' ? plot.left : plot.right;
  const clippedIndex = points.findIndex((point) => point.isClipped);
  const isClipped = clippedIndex !== -1;
  const visiblePoints = isClipped ? points.slice(0, clippedIndex + 1) : points;
  const steps = createStepPath([{ x: best.x, y: plot.bottom }, ...visiblePoints]) ?? '';
  return {
    side: best.side,
    outline: isClipped ? steps : `${steps}H${edgeX}`,
    area: `${steps}H${edgeX}V${plot.bottom}Z`,
  };
}

interface CurveInput {
  /** Must have at least one level. */
  ladder: Ladder;
  reading: number | undefined;
}

function getCurveGeometry(
  { ladder, reading }: CurveInput,
  frame: Frame,
  range: PriceRange,
  scaleMax: number,
): CurveGeometry {
  const plot = getPlotBounds(frame, { top: getTagHeight(frame) + AXIS_GAP });
  const xScale = scaleLinear(range, [plot.left + EDGE_INSET, plot.right - EDGE_INSET]);
  const yScale = scaleLinear([0, scaleMax], [plot.bottom, plot.top]);
  function toPoint(level: LadderLevel): CurvePoint {
    const { key, side, yesPrice, total } = level;
    const isClipped = total > scaleMax;
    const label = words.axisTag(level);
    const tagWidth = getTagWidth(frame, label);
    return { key, side, label, tagWidth, isClipped, x: xScale(yesPrice), y: isClipped ? 0 : yScale(total) };
  }
  const pointsBySide = [ladder.yes, ladder.no].map((levels) => filterByRange(levels, range).map(toPoint));
  const axisTitle = { position: frame.measureText(words.axisTitle) / 2, label: words.axisTitle };
  const priceTicks = xScale.ticks(5).map((price) => ({ position: xScale(price), label: String(price) }));

  return {
    plot,
    ticks: removeOverlappingTicks([axisTitle, ...priceTicks], frame, plot.left, plot.right),
    sides: compact(pointsBySide.map((points) => getSidePaths(points, plot))),
    points: pointsBySide.flat(),
    marketX: xScale(mean(getBestYesPrices(ladder))),
    reading: reading === undefined ? undefined : { value: reading, x: xScale(reading) },
  };
}

export function getCurveViews(input: CurveInput, frame: Frame): CurveViews {
  const { ladder, reading } = input;
  const nearRange = getNearRange(ladder, reading);
  const fullScaleMax = getFullScaleMax(ladder);
  const nearLimit = Math.min(fullScaleMax, getScaleMax(ladder, MIN_NEAR_FRACTION));
  const unclippedLevels = filterByRange(listLevels(ladder), nearRange).filter(({ total }) => total <= nearLimit);
  return {
    near: getCurveGeometry(input, frame, nearRange, getMaxTotal(unclippedLevels)),
    full: getCurveGeometry(input, frame, [0, MAX_PRICE], fullScaleMax),
  };
}

/** Returns the key of the level nearest to `x`. */
export function findNearestKey(points: CurvePoint[], x: number): LevelKey | null {
  'worklet';
  let nearestKey = null;
  let minDistance = Infinity;
  for (const point of points) {
    // Both best bids can share one x. The bias resolves that tie to the side that the touch is on.
    const distance = Math.abs(point.x + (point.side === 'yes' ? -0.5 : 0.5) - x);
    if (distance < minDistance) {
      nearestKey = point.key;
      minDistance = distance;
    }
  }
  return nearestKey;
}
