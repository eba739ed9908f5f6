import fc from 'fast-check';
import { expect, test } from 'vitest';

import { listLevels } from '@foreword/domain/ladder';
import { createLadder, nonEmptyLadderArbitrary } from '../../../../../../test/ladder/books';
import { createLadderGrid, findCellOrigin, findKeyAtPoint, getBarPaths } from './ladderGeometry';

function checkGrids(predicate) {
  const width = fc.integer({ min: 10, max: 640 });
  const fontScale = fc.constantFrom(0.8, 1, 1.35, 2, 3.5);
  const property = fc.property(nonEmptyLadderArbitrary, width, fontScale, (ladder, ...layout) => {
    predicate(ladder, createLadderGrid(ladder, ...layout));
  });
  fc.assert(property, { seed: 4 });
}

test('the bars of any book contain no NaN or Infinity', () => {
  checkGrids((ladder, grid) => expect(JSON.stringify(getBarPaths(ladder, grid))).not.toMatch(/NaN|Infinity/));
});

test('a touch in the cell of any level selects that level', () => {
  checkGrids((ladder, grid) => {
    const keys = listLevels(ladder).map(({ key }) => key);
    expect(keys.map((key) => findKeyAtPoint(grid, findCellOrigin(grid, key)))).toEqual(keys);
  });
});

const ladder = createLadder({ 61: 1, 60: 1 }, { 37: 1 });
const grid = createLadderGrid(ladder, 358, 1);

test('a touch below the shorter column selects nothing', () => {
  expect(findKeyAtPoint(grid, { x: 300, y: grid.rowHeight + 1 })).toBeNull();
});

test('a drag above the first row stays on the best bid', () => {
  expect(findKeyAtPoint(grid, { x: 10, y: -80 })).toBe(ladder.yes[0].key);
});

test('a size in the tens of millions fits a 320-point screen, except at 200% text', () => {
  expect(createLadderGrid(ladder, 288, 1).maxSizeLength).toBeGreaterThanOrEqual('31,702,542'.length);
  expect(createLadderGrid(ladder, 288, 2).maxSizeLength).toBeLessThan('31,702,542'.length);
});
