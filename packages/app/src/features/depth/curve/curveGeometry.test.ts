import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createLadder, nonEmptyLadderArbitrary } from '../../../../../../test/ladder/books';
import { findNearestKey, getCurveViews } from './curveGeometry';

const frame = { width: 358, height: 132, fontSize: 11, measureText: (text) => text.length * 6 };
const ladder = createLadder({ 61: 100, 58: 300, 20: 4000, 1: 3e7 }, { 37: 50, 30: 150 });
const getViews = (input) => getCurveViews({ ladder, ...input }, frame);

function checkViews(predicate) {
  const reading = fc.option(fc.integer({ min: 0, max: 100 }), { nil: undefined });
  const input = fc.record({ ladder: nonEmptyLadderArbitrary, reading });
  const property = fc.property(input, fc.integer({ min: 1, max: 640 }), (curveInput, width) => {
    predicate(getCurveViews(curveInput, { ...frame, width }), curveInput.ladder);
  });
  fc.assert(property, { seed: 4 });
}

describe('for any book, reading and width', () => {
  test('the paths contain no NaN or Infinity', () => {
    checkViews(({ near, full }) => expect(JSON.stringify([near.sides, full.sides])).not.toMatch(/NaN|Infinity/));
  });

  test('every point and the reading are on the canvas', () => {
    checkViews((views) => {
      for (const { plot, points, reading, marketX } of Object.values(views)) {
        const markers = [...points, { x: reading?.x ?? 0, y: 0 }, { x: marketX, y: 0 }];
        expect(markers.filter(({ x, y }) => !(x >= 0 && x <= plot.right && y >= 0 && y <= plot.bottom))).toEqual([]);
      }
    });
  });

  test('the full view has a point for every level', () => {
    checkViews(({ full }, { yes, no }) => expect(full.points).toHaveLength(yes.length + no.length));
  });
});

test('the near view omits the levels far from the market', () => {
  expect(getViews().near.points.map(({ label }) => label)).toEqual(['61', '58', '63 · No 37', '70 · No 30']);
});

test('the near view widens to include a distant reading', () => {
  expect(getViews({ reading: 18 }).near.points.map(({ label }) => label)).toContain('20');
});

test('the reading is aligned with the No bid at the same Yes price', () => {
  const { points, reading } = getViews({ reading: 70 }).near;
  expect(reading.x).toBe(points.find(({ key }) => key === ladder.no[1].key).x);
});

test('both sides share one linear scale, which a huge order at price 1 does not flatten', () => {
  const { plot, points } = getViews().near;
  const heightRatios = points.map(({ y }) => (plot.bottom - y) / (plot.bottom - plot.top));
  expect(heightRatios).toEqual([0.25, 1, 0.125, 0.5]);
});

test('the full view clips only the huge order', () => {
  expect(getViews().full.points.filter(({ isClipped }) => isClipped)).toMatchObject([{ label: '1' }]);
});

describe('findNearestKey', () => {
  test('snaps to the outermost level for a touch beyond it', () => {
    expect(findNearestKey(getViews().near.points, frame.width)).toBe(ladder.no[1].key);
  });

  test('can select either best bid when both are at one Yes price', () => {
    const locked = createLadder({ 62: 5 }, { 38: 5 });
    const { points, marketX } = getViews({ ladder: locked }).near;
    expect(findNearestKey(points, marketX - 3)).toBe(locked.yes[0].key);
    expect(findNearestKey(points, marketX + 3)).toBe(locked.no[0].key);
  });
});
