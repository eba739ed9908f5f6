import { describe, expect, it } from 'vitest';

import { getFullBarCount, getPagingState } from './tape';

describe('getPagingState', () => {
  it.each([
    ['is complete without a cursor, even after empty pages', [0, 0], false, 'complete'],
    ['is idle after a page with matches', [0, 0, 3], true, 'idle'],
    ['is searching after an empty first page', [0], true, 'searching'],
    ['is searching after an empty later page', [20, 0], true, 'searching'],
    ['is paused after three consecutive empty pages', [20, 0, 0, 0], true, 'paused'],
    ['is searching again once a fourth page has loaded', [0, 0, 0, 0], true, 'searching'],
  ])('%s', (_name, pageSizes, hasMore, expected) => {
    expect(getPagingState(pageSizes, hasMore)).toBe(expected);
  });
});

describe('getFullBarCount', () => {
  const buildTrades = (tradeCount, count) => Array(tradeCount).fill({ count });

  it('ignores one huge trade', () => {
    expect(getFullBarCount([...buildTrades(1, 5_000_000), ...buildTrades(40, 200)])).toBe(200);
  });

  it('does not change when older pages load', () => {
    expect(getFullBarCount([...buildTrades(100, 200), ...buildTrades(500, 9000)])).toBe(200);
  });

  it('is the largest count on a short tape', () => {
    expect(getFullBarCount([...buildTrades(1, 5), ...buildTrades(1, 500)])).toBe(500);
  });

  it.each([[[]], [buildTrades(3, 0)]])('is never 0 (trades: %j)', (trades) => {
    expect(getFullBarCount(trades)).toBe(1);
  });
});
