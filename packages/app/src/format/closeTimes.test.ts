import { expect, test } from 'vitest';

import { describeCloseTimes } from './closeTimes';

const NOW = Date.parse('2027-01-15T12:00:00Z');
const formatDayOfMonth = (time) => time.slice(8, 10);

test.each([
  [['2027-01-20T09:00:00Z'], 'Closes 20'],
  [['2027-01-10T09:00:00Z'], 'Was due to close 10'],
  [['2027-01-10T09:00:00Z', '2027-01-20T09:00:00Z'], 'Closes 10 to 20'],
  [['2027-01-20T09:00:00Z', '2027-01-20T17:00:00Z'], 'Closes 20'],
])('describes %j as "%s"', (closeTimes, expected) => {
  expect(describeCloseTimes(closeTimes, NOW, formatDayOfMonth)).toBe(expected);
});
