import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { size } from '../../../theme/tokens';
import { createHeightScale, getScrollXToCentre, getYearTicks, layOutColumns } from './geometry';

const layouts = fc.record({
  monthCount: fc.integer({ min: 1, max: 240 }),
  width: fc.integer({ min: 288, max: 608 }),
  fontScale: fc.constantFrom(0.8, 1, 1.3, 2, 3),
});

const forEveryLayout = (check) =>
  fc.assert(
    fc.property(layouts, (layout) => {
      check({ ...layout, columns: layOutColumns(layout.monthCount, layout.width, layout.fontScale) });
    }),
    { seed: 1 },
  );

describe('month columns', () => {
  it('are never narrower than a touch target', () => {
    forEveryLayout(({ columns }) => expect(columns.columnWidth).toBeGreaterThanOrEqual(size.touch));
  });

  it('do not scroll when every month fits', () => {
    expect(layOutColumns(7, 358, 1).maxScrollX).toBe(0);
  });

  it('scroll any month fully into view', () => {
    forEveryLayout(({ monthCount, width, columns }) => {
      for (const index of [0, Math.floor(monthCount / 2), monthCount - 1]) {
        const left = index * columns.columnWidth - getScrollXToCentre(index, columns);
        expect(Math.round(left)).toBeGreaterThanOrEqual(0);
        expect(Math.round(left + columns.columnWidth)).toBeLessThanOrEqual(width);
      }
    });
  });
});

describe('bar heights', () => {
  const getBarHeight = createHeightScale([{ averageError: 0.8 }, { averageError: null }], { top: 20, bottom: 120 });

  it('are proportional to the error', () => {
    expect([0.8, 0.4, 0.2].map(getBarHeight)).toEqual([100, 50, 25]);
  });

  it('keep an error of 0 visible', () => {
    expect(getBarHeight(0)).toBeGreaterThan(0);
  });
});

it('keeps the label of a year with one month inside the frame', () => {
  const months = [...Array(19).fill({ month: '2026-06' }), { month: '2027-01' }];
  expect(getYearTicks(months, { width: 200, measureText: () => 30 })).toEqual([
    { label: '2026', position: 95 },
    { label: '2027', position: 185 },
  ]);
});
