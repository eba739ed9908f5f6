import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildSettledDossier } from '../../../../dev/scoring/builders';
import { wilsonInterval } from './calibration';
import { reckon } from './reckon';

it('gives a bin the share of its dossiers that resolved Yes', () => {
  const { calibration } = reckon(['yes', 'yes', 'yes', 'no'].map((result) => buildSettledDossier(10, result)));
  expect(calibration[0]).toMatchObject({ yes: 3, point: { observedRate: 0.75 } });
});

it('ends a Wilson interval at exactly 0 for a share of none, and exactly 1 for a share of all', () => {
  for (const count of range(1, 200)) {
    expect([wilsonInterval(0, count).low, wilsonInterval(count, count).high]).toEqual([0, 1]);
  }
});

it('omits a reading of 50 from the expected share of right calls', () => {
  const { confidence } = reckon([buildSettledDossier(50, 'yes'), buildSettledDossier(90, 'yes')]);
  expect(confidence.expectedRight).toBe(0.9);
});
