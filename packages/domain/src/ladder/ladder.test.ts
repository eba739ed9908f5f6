import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { bookArbitrary, createLadder } from '../../../../test/ladder/books';
import {
  buildLadder,
  findAdjacentLevel,
  findChangedLevels,
  findLevelAtOrBetter,
  listLevels,
  resolveLevel,
} from './ladder';
import { getNearTotal, getSpread, getTotalToReading } from './measures';
import { getFullScaleMax, getScaleMax } from './scale';

const ladder = createLadder({ 61: 100, 60: 300, 58: 600 }, { 37: 50, 30: 150, 20: 800 });

const checkBooks = (predicate) => fc.assert(fc.property(bookArbitrary, predicate), { seed: 4 });
const checkSides = (predicate) =>
  checkBooks((book) => Object.entries(buildLadder(book)).forEach(([side, levels]) => predicate(levels, book[side])));

describe('a ladder built from unsorted, repeated, zero and huge bids', () => {
  test('has each price once, best first', () => {
    checkSides((levels) => {
      const prices = levels.map(({ price }) => price);
      expect(prices).toEqual([...new Set(prices)].sort((a, b) => b - a));
    });
  });

  test('conserves size', () => {
    checkSides((levels, bids) => expect(sumBy(levels, ({ size }) => size)).toBe(sumBy(bids, ({ size }) => size)));
  });

  test('has strictly rising totals', () => {
    checkSides((levels) => {
      expect(levels.filter(({ total }, index) => total <= (levels[index - 1]?.total ?? 0))).toEqual([]);
    });
  });

  test('gives each level the total and average of the bids at its price or better', () => {
    checkSides((levels, bids) => {
      const expected = levels.map((level) => {
        const included = bids.filter(({ price }) => price >= level.price);
        const total = sumBy(included, ({ size }) => size);
        return [total, sumBy(included, ({ price, size }) => price * size) / total];
      });
      expect(levels.map(({ total, averagePrice }) => [total, averagePrice])).toEqual(expected);
    });
  });
});

test('listLevels orders both sides by Yes price', () => {
  expect(listLevels(ladder).map(({ yesPrice }) => yesPrice)).toEqual([58, 60, 61, 63, 70, 80]);
});

test.each([
  ['the level at the price', 60, 60],
  ['the next better level for a price with none', 59, 60],
  ['nothing for a price above the best bid', 62, undefined],
])('findLevelAtOrBetter returns %s', (_title, price, expectedPrice) => {
  expect(findLevelAtOrBetter(ladder.yes, price)?.price).toBe(expectedPrice);
});

test.each([
  ['the same price on another row', { 38: 1, 37: 1, 30: 1 }, 30],
  ['the next better level once the price has gone', { 37: 1, 33: 1, 29: 1 }, 33],
  ['the best level once the market has moved past the price', { 25: 1, 24: 1 }, 25],
  ['nothing once the side is empty', {}, undefined],
])('resolveLevel maps the key of No 30 to %s', (_title, no, expectedPrice) => {
  expect(resolveLevel(createLadder({ 30: 1 }, no), ladder.no[1].key)?.price).toBe(expectedPrice);
});

describe('findAdjacentLevel', () => {
  test('starts at the best bid in the given direction', () => {
    expect(findAdjacentLevel(ladder, undefined, -1)).toBe(ladder.yes[0]);
    expect(findAdjacentLevel(ladder, undefined, 1)).toBe(ladder.no[0]);
  });

  test('starts at the only best bid of a one-sided book', () => {
    expect(findAdjacentLevel(createLadder({ 61: 1, 60: 1 }), undefined, 1).price).toBe(61);
  });

  test('crosses the spread', () => {
    expect(findAdjacentLevel(ladder, ladder.yes[0], 1)).toBe(ladder.no[0]);
  });

  test('returns nothing past the deepest level', () => {
    expect(findAdjacentLevel(ladder, ladder.yes[2], -1)).toBeUndefined();
  });
});

describe('findChangedLevels', () => {
  test('reports a resized level, but not the deeper levels whose totals moved with it', () => {
    expect(findChangedLevels(createLadder({ 61: 5, 60: 7 }), createLadder({ 61: 6, 60: 7 }))).toMatchObject([
      { price: 61 },
    ]);
  });

  test('reports a new level, but not the levels that it pushed down a row', () => {
    expect(findChangedLevels(createLadder({ 60: 7 }), createLadder({ 61: 7, 60: 7 }))).toMatchObject([{ price: 61 }]);
  });

  test('distinguishes the two sides at one price', () => {
    expect(findChangedLevels(createLadder({ 40: 7 }), createLadder({ 40: 7 }, { 40: 7 }))).toMatchObject([
      { side: 'no' },
    ]);
  });
});

test.each([
  ['the gap between the best bids', { 61: 1 }, { 37: 1 }, 2],
  ['0 when the rounded bids meet', { 1: 1 }, { 99: 1 }, 0],
  ['0 when the rounded bids cross', { 62: 1 }, { 39: 1 }, 0],
  ['null for a one-sided book', {}, { 37: 1 }, null],
])('getSpread returns %s', (_title, yes, no, expected) => {
  expect(getSpread(createLadder(yes, no))).toBe(expected);
});

describe('getNearTotal', () => {
  test('includes a level ten points from the best bid and excludes one at eleven', () => {
    expect(getNearTotal(createLadder({ 61: 1, 51: 10, 50: 100 }).yes)).toBe(11);
  });

  test('is 0 for an empty side', () => {
    expect(getNearTotal([])).toBe(0);
  });
});

describe('getTotalToReading', () => {
  test.each([
    ['the No bids up to and including a higher reading', 70, 200],
    ['the No bids below a higher reading that has no level', 69, 50],
    ['every No bid for a reading of 100', 100, 1000],
    ['the Yes bids down to and including a lower reading', 60, 400],
    ['nothing for a reading inside the spread', 62, 0],
  ])('counts %s', (_title, reading, expected) => {
    expect(getTotalToReading(ladder, reading)).toBe(expected);
  });

  test('counts nothing for a reading where the best bids meet', () => {
    expect(getTotalToReading(createLadder({ 62: 5 }, { 38: 5 }), 62)).toBe(0);
  });

  test('counts nothing for a reading on the empty side of a one-sided book', () => {
    expect(getTotalToReading(createLadder({ 61: 5 }), 90)).toBe(0);
  });
});

describe('getScaleMax', () => {
  test.each([
    ['is the largest total of an even book', { 61: 100, 40: 130 }, { 37: 120 }, 230],
    ['excludes a huge order at price 1', { 61: 100, 60: 200, 1: 3e7 }, { 37: 120, 1: 2e7 }, 300],
    ['excludes a huge order at price 1 that is near the market', { 4: 100, 1: 3e7 }, { 95: 120 }, 120],
    ['excludes a huge order at price 1 that is the best bid', { 1: 7e6 }, { 99: 170, 98: 60, 1: 3e7 }, 230],
    ['excludes a huge order at any price far from the market', { 61: 100, 3: 3e7 }, { 37: 120 }, 120],
    ['includes price 1 when the book holds nothing else', { 1: 500 }, { 1: 900 }, 900],
    ['is 1 for an empty book', {}, {}, 1],
  ])('%s', (_title, yes, no, expected) => {
    expect(getScaleMax(createLadder(yes, no))).toBe(expected);
  });

  test('fits the levels near the market into between half and all of the scale', () => {
    checkBooks((book) => {
      const sides = Object.values(buildLadder(book));
      const nearTotal = Math.max(...sides.map((levels) => getNearTotal(levels.filter(({ price }) => price > 1))));
      fc.pre(nearTotal > 0);
      const fraction = nearTotal / getScaleMax(buildLadder(book));
      expect(fraction).toBeGreaterThanOrEqual(0.5);
      expect(fraction).toBeLessThanOrEqual(1);
    });
  });
});

test('getFullScaleMax includes every level above price 1', () => {
  expect(getFullScaleMax(createLadder({ 61: 100, 3: 5000, 1: 3e7 }))).toBe(5100);
});
