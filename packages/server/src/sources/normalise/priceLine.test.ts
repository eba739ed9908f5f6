import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE, toInstant } from '@foreword/domain/time';
import { toPriceLine } from './priceLine';

const span = { from: 10 * DAY, to: 11 * DAY };
const closed = { id: 'kalshi:A', status: 'closed', yesPrice: 70, fetchedAt: toInstant(span.to - HOUR) };
const open = { ...closed, status: 'open' };

const buildPriceLine = (question, ...quotes) =>
  toPriceLine(
    question,
    quotes.map(([hour, price]) => ({ time: span.from + hour * HOUR, price })),
    span,
  ).map(({ at, price }) => [(Date.parse(at) - span.from) / HOUR, price]);

test('a line opens with the price that stood when its span began, and stops where it ends', () => {
  expect(buildPriceLine(closed, [5, 30], [-9, 10], [-2, 20], [25, 40])).toEqual([
    [0, 20],
    [5, 30],
  ]);
});

test("an open question's line ends at its current price, unless the history is newer", () => {
  expect(buildPriceLine(open, [5, 30])).toEqual([
    [5, 30],
    [23, 70],
  ]);
  expect(buildPriceLine(open, [24, 30])).toEqual([[24, 30]]);
});

test('no history is made up from the current price alone', () => {
  expect(buildPriceLine(open)).toEqual([]);
});

test('a dense history is thinned, and keeps its first and last points', () => {
  const line = buildPriceLine(closed, ...range(1441).map((minute) => [(minute * MINUTE) / HOUR, minute % 100]));
  expect([line.length, line[0], line.at(-1)]).toEqual([241, [0, 0], [24, 40]]);
});

test('a history that starts late in the span is not thinned to the steps of the whole span', () => {
  const lastHour = range(60).map((minute) => [23 + minute / 60, minute]);
  expect(buildPriceLine(closed, ...lastHour)).toHaveLength(60);
});
