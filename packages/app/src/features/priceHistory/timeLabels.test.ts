import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createDateFormats } from '../../format/dates';
import { formatDayLabel, formatTimeLabel } from './timeLabels';

it("matches the app's date formats on both clocks", () => {
  const anyDate = fc.date({ min: new Date(2020, 0), max: new Date(2040, 0), noInvalidDate: true });
  const property = fc.property(anyDate, fc.boolean(), (date, uses24Hours) => {
    const expected = createDateFormats({ now: () => date.getTime(), uses24Hours }).dayAndTime(date.getTime());
    expect(`${formatDayLabel(date)}, ${formatTimeLabel(date, uses24Hours)}`).toBe(expected);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});
