import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { reckon } from '@foreword/domain/reckoning';
import { buildSettledDossier } from '../../../../../../dev/scoring/builders';
import { describeConfidence } from './wording';

function describeRecord({ reading, count, yesCount }) {
  const dossiers = range(count).map((index) => buildSettledDossier(reading, index < yesCount ? 'yes' : 'no'));
  const { confidence, overall } = reckon(dossiers);
  return describeConfidence(confidence, overall.callsRight);
}

describe('describeConfidence', () => {
  it.each([
    { reading: 95, count: 20, yesCount: 10, expected: 'and 50% came right. It is too early to read much into that.' },
    { reading: 75, count: 60, yesCount: 42, expected: 'Any gap could be luck.' },
    { reading: 95, count: 60, yesCount: 42, expected: 'You have been overconfident.' },
    { reading: 55, count: 60, yesCount: 48, expected: 'You have been too cautious.' },
    { reading: 99, count: 300, yesCount: 285, expected: 'You have been slightly overconfident.' },
  ])('judges $yesCount of $count right at $reading', ({ expected, ...record }) => {
    expect(describeRecord(record)).toContain(expected);
  });

  it('is undefined when every reading is 50', () => {
    expect(describeRecord({ reading: 50, count: 2, yesCount: 1 })).toBeUndefined();
  });
});
