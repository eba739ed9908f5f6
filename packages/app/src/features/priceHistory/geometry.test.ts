import { pairs } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DAY, MINUTE } from '@foreword/domain/time';
import { aDossier, NOW, revised } from '../../../../../dev/record/builders';
import { buildFrame, buildHistory } from '../../../../../test/charts/builders';
import { getTagHeight } from '../../charts/geometry/frame';
import { getCrosshairTarget, getTimeAtX } from './crosshair';
import { computePriceGeometry } from './geometry';
import { buildPriceSeries } from './series';

const getTimeDaysAgo = (dayCount) => NOW - dayCount * DAY;

function computeGeometry({ points, dossier, dayCount = 30, frame = buildFrame(), uses24Hours = true }) {
  return computePriceGeometry(
    buildPriceSeries({ history: buildHistory(points), dayCount, dossier }),
    frame,
    uses24Hours,
  );
}

const parseVertices = (path) =>
  [...path.matchAll(/[ML]([^,]+),([^MLZ]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));

const SPARSE_POINTS = [
  [getTimeDaysAgo(30), 40],
  [getTimeDaysAgo(27), 50],
  [getTimeDaysAgo(6), 60],
];

describe('the price line', () => {
  const { plot, prices, pricePath } = computeGeometry({ points: SPARSE_POINTS });
  const vertices = parseVertices(pricePath);

  it('positions prices in proportion to time', () => {
    expect(prices.map(({ x }) => x / plot.right)).toEqual([0, expect.closeTo(0.1), expect.closeTo(0.8)]);
  });

  it('holds a price until just before the next one', () => {
    const lastHeldVertex = vertices.findLast(({ y }) => Math.abs(y - prices[1].y) < 0.1);
    expect(prices[2].x - lastHeldVertex.x).toBeLessThan(4);
  });

  it('holds the last price to the right edge', () => {
    expect(vertices.at(-1)).toEqual({ x: plot.right, y: expect.closeTo(prices[2].y, 0) });
  });
});

describe('the price axis', () => {
  const getLabels = (input) => computeGeometry(input).gridTicks.map(({ label }) => Number(label));

  it('spans at least ten points around a constant price', () => {
    expect(getLabels({ points: [[getTimeDaysAgo(30), 23]] })).toEqual([18, 20, 22, 24, 26, 28]);
  });

  it('widens to include the reading', () => {
    expect(getLabels({ points: SPARSE_POINTS, dossier: aDossier({ reading: 95 }) }).at(-1)).toBe(100);
  });
});

describe('the caption', () => {
  it.each([
    ['no prices', [], 'No price history for this period'],
    ['one price', [[getTimeDaysAgo(1), 40]], 'Only one price in this period'],
    ['a constant price', [[getTimeDaysAgo(31), 40]], 'Unchanged in this period'],
    ['a moving price', SPARSE_POINTS, undefined],
  ])('suits %s', (_name, points, expected) => {
    expect(computeGeometry({ points }).caption?.text).toBe(expected);
  });
});

describe('the crosshair', () => {
  const geometry = computeGeometry({
    points: SPARSE_POINTS,
    dossier: aDossier({ at: getTimeDaysAgo(10), reading: 70 }),
  });
  const getTargetAt = (ratio) => getCrosshairTarget(geometry, getTimeAtX(geometry, ratio * geometry.plot.right), true);

  it('shows the held price between two samples', () => {
    expect(getTargetAt(0.6)).toMatchObject({ y: geometry.prices[1].y, label: expect.stringMatching(/ · 50$/) });
  });

  it('adds the reading in effect at that time', () => {
    expect(getTargetAt(0.9).label).toMatch(/ · 60 · You 70$/);
  });

  it('stops at the edges of the plot', () => {
    expect([getTargetAt(-1).x, getTargetAt(2).x]).toEqual([0, geometry.plot.right]);
  });

  it('has no dot before the first price', () => {
    const lonePrice = computeGeometry({ points: [[getTimeDaysAgo(1), 40]] });
    expect(getCrosshairTarget(lonePrice, getTimeDaysAgo(2), true).y).toBeUndefined();
  });
});

describe('for any history, dossier and frame', () => {
  // Whole days make duplicate times and times on the range's bounds likely.
  const time = fc.oneof(
    fc.integer({ min: getTimeDaysAgo(40), max: NOW + MINUTE }),
    fc.integer({ min: -1, max: 31 }).map(getTimeDaysAgo),
  );
  const sample = fc.tuple(time, fc.integer({ min: 0, max: 100 }));
  const dossier = fc
    .array(
      sample.map(([at, reading]) => ({ at, reading })),
      { maxLength: 4 },
    )
    .map(([first, ...rest]) => first && rest.reduce((previous, save) => revised(previous, save), aDossier(first)));
  const input = fc.record({
    points: fc.array(sample, { maxLength: 40 }),
    dossier,
    dayCount: fc.constantFrom(1, 7, 30),
    frame: fc
      .record({ width: fc.integer({ min: 1, max: 1200 }), fontSize: fc.integer({ min: 9, max: 15 }) })
      .map(buildFrame),
    uses24Hours: fc.boolean(),
  });
  const checkGeometry = (predicate) =>
    fc.assert(
      fc.property(input, (values) => predicate(computeGeometry(values), values.frame)),
      { seed: 4, numRuns: 300 },
    );

  it('no coordinate is NaN or infinite', () => {
    checkGeometry((geometry) => {
      const crosshair = getCrosshairTarget(geometry, getTimeAtX(geometry, 100), true);
      const json = JSON.stringify([geometry, crosshair], (_key, value) =>
        typeof value === 'number' ? String(value) : value,
      );
      expect(json).not.toMatch(/NaN|Infinity/);
    });
  });

  it('both lines stay inside the plot', () => {
    checkGeometry(({ plot, pricePath, readingPath }) => {
      const isOutside = ({ x, y }) => x < plot.left || x > plot.right || y < plot.top || y > plot.bottom;
      expect(parseVertices(pricePath + readingPath).filter(isOutside)).toEqual([]);
    });
  });

  it('neither line runs backwards in time', () => {
    checkGeometry(({ pricePath, readingPath }) => {
      const segments = [pricePath, readingPath].flatMap((path) => pairs(parseVertices(path)));
      expect(segments.filter(([from, to]) => to.x < from.x)).toEqual([]);
    });
  });

  it('price labels are integers from 0 to 100', () => {
    checkGeometry(({ gridTicks }) => {
      for (const { label } of gridTicks) expect(label).toMatch(/^(\d\d?|100)$/);
    });
  });

  it('the two tags never overlap', () => {
    checkGeometry(({ tags }, frame) => {
      expect(pairs(tags).filter(([a, b]) => Math.abs(a.y - b.y) < getTagHeight(frame))).toEqual([]);
    });
  });

  it('time labels never overlap', () => {
    checkGeometry(({ timeTicks }, { measureText }) => {
      const overlaps = ([a, b]) => b.position - a.position < (measureText(a.label) + measureText(b.label)) / 2;
      expect(pairs(timeTicks).filter(overlaps)).toEqual([]);
    });
  });
});
