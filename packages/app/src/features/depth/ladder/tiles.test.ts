import fc from 'fast-check';
import { expect, test } from 'vitest';

import { assignTileSlots, getFirstTileIndex, getTileLayout } from './tiles';

test('the mounted tiles cover every visible row, at any scroll offset', () => {
  const viewportArbitrary = fc.record({
    rowCount: fc.integer({ min: 1, max: 99 }),
    rowHeight: fc.integer({ min: 32, max: 52 }),
    windowHeight: fc.integer({ min: 320, max: 1400 }),
    visibleTop: fc.integer({ min: -600, max: 5200 }),
  });
  const property = fc.property(viewportArbitrary, ({ rowCount, rowHeight, windowHeight, visibleTop }) => {
    const layout = getTileLayout(rowCount, rowHeight, windowHeight);
    const indices = assignTileSlots(getFirstTileIndex(layout, visibleTop), layout.tileCount);
    const visibleBottom = Math.min(visibleTop + windowHeight, rowCount * rowHeight);

    expect(Math.min(...indices) * layout.tileHeight).toBeLessThanOrEqual(Math.max(0, visibleTop));
    expect((Math.max(...indices) + 1) * layout.tileHeight).toBeGreaterThanOrEqual(visibleBottom);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('a tile fits a 4,096-pixel texture on a tall 3.5× screen at 200% text', () => {
  expect(getTileLayout(99, 52, 1000).tileHeight * 3.5).toBeLessThan(4096);
});

test('scrolling by one tile reassigns only one canvas', () => {
  expect(assignTileSlots(0, 7)).toEqual([0, 1, 2]);
  expect(assignTileSlots(1, 7)).toEqual([3, 1, 2]);
});
