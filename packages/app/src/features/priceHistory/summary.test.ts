import { expect, it } from 'vitest';

import { createDateFormats } from '../../format/dates';
import { describeSeries } from './summary';

const [startTime, endTime] = [new Date(2027, 0, 1, 9).getTime(), new Date(2027, 0, 8, 9).getTime()];
const dates = createDateFormats({ now: () => endTime, uses24Hours: true });
const toSamples = (values) => values.map((value, index) => ({ time: startTime + index, value }));

it.each([
  [[], [], 'There is no price history for this period.'],
  [[0, 0], [70], 'The Yes price stayed at 0. Your reading was 70.'],
  [
    [42, 38, 65, 62],
    [55, 80, 70],
    'The Yes price went from 42 to 62, with a low of 38 and a high of 65. Your reading went from 55 to 70.',
  ],
])('describes prices %j and readings %j', (prices, readings, expected) => {
  const series = { startTime, endTime, prices: toSamples(prices), readings: toSamples(readings) };
  expect(describeSeries(series, dates)).toBe(`Price chart, 1 Jan, 09:00 to 8 Jan, 09:00. ${expected}`);
});
