import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { DAY, MINUTE, SECOND } from '@foreword/domain/time';
import { LIVE_SOURCE_PACE } from '../pace';
import { createBackOff } from './backOff';

const ladders = { host: 'a', lane: 'ladders' };
const crawl = { host: 'a', lane: 'background' };
let backOff;

beforeEach(() => {
  vi.useFakeTimers();
  backOff = createBackOff(LIVE_SOURCE_PACE);
});
afterEach(() => {
  vi.useRealTimers();
});

test('each throttled request doubles the pause on the whole host, up to a minute', () => {
  for (const seconds of [2, 4, 8, 16, 32, 60, 60]) {
    backOff.failed(ladders, 0);
    expect(backOff.remaining(crawl)).toBeGreaterThanOrEqual((seconds * SECOND) / 2);
    vi.advanceTimersByTime(seconds * SECOND);
    expect(backOff.remaining(crawl)).toBe(0);
  }
});

test('pauses are jittered', () => {
  const routes = range(5).map((number) => ({ ...crawl, host: `host ${number}` }));
  for (const route of routes) backOff.failed(route, 0);
  expect(new Set(routes.map(backOff.remaining)).size).toBe(5);
});

test('requests that fail together count as one', () => {
  range(20).forEach(() => backOff.failed(ladders, 0));
  expect(backOff.remaining(ladders)).toBeLessThanOrEqual(2 * SECOND);
});

test('Retry-After is honoured, within reason, and a late success does not cut it short', () => {
  backOff.failed(ladders, 2 * MINUTE);
  backOff.succeeded(ladders);
  expect(backOff.remaining(ladders)).toBe(2 * MINUTE);
  backOff.failed(ladders, DAY);
  expect(backOff.remaining(ladders)).toBe(15 * MINUTE);
});

test('other failures pause a lane at the third in a row, and no other lane', () => {
  for (const step of ['failed', 'failed', 'succeeded', 'failed', 'failed']) backOff[step](ladders);
  expect(backOff.remaining(ladders)).toBe(0);
  backOff.failed(ladders);
  expect(backOff.remaining(ladders)).toBeGreaterThan(0);
  expect(backOff.remaining(crawl)).toBe(0);
});
