import { expect, it } from 'vitest';

import { buildSettledDossier } from '../../../../dev/scoring/builders';
import { leadOf } from './againstMarket';
import { reckon } from './reckon';

const compareReading = (reading, price) => reckon([buildSettledDossier(reading, 'yes', { price })]).againstMarket;

it('compares a reading with a price of 0 that had no error', () => {
  const { briers } = reckon([buildSettledDossier(10, 'no', { price: 0 })]).againstMarket;
  expect(briers).toMatchObject({ reader: 0.01, market: 0 });
});

it('counts neither side as closer when the reading equals the price', () => {
  expect(compareReading(70, 70).closer).toMatchObject({ reader: [], market: [], level: [{ reading: 70 }] });
});

it('measures the lead in squared points, positive when the reader was closer', () => {
  expect(compareReading(70, 60).scores.map(leadOf)).toEqual([40 ** 2 - 30 ** 2]);
});
