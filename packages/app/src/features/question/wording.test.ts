import { describe, expect, it } from 'vitest';

import { DAY, toInstant } from '@foreword/domain/time';
import { aQuestion, NOW } from '../../../../../dev/record/builders';
import { createDateFormats } from '../../format/dates';
import { describeRank, describeTiming } from './wording';

describe('describeTiming', () => {
  const dates = createDateFormats({ now: () => NOW, uses24Hours: true });

  it('says that an open question has no close time', () => {
    expect(describeTiming(aQuestion({ closeTime: null }), dates)).toBe('No close time set');
  });

  it('uses the past tense for an open question whose close time has passed', () => {
    const question = aQuestion({ closeTime: toInstant(NOW - DAY) });
    expect(describeTiming(question, dates)).toBe(`Was due to close ${dates.dayAndTime(NOW - DAY)}`);
  });

  it('dates the close of a closed question', () => {
    const question = aQuestion({ status: 'closed', closeTime: toInstant(NOW - DAY) });
    expect(describeTiming(question, dates)).toBe(`Awaiting its result since ${dates.dayAndTime(NOW - DAY)}`);
  });

  it('omits the scheduled time of a question that closed early', () => {
    expect(describeTiming(aQuestion({ status: 'closed' }), dates)).toBe('Awaiting its result');
  });
});

describe('describeRank', () => {
  const buildOutcomes = (count) => Array.from({ length: count }, (_, index) => aQuestion({ id: `kalshi:Q${index}` }));

  it.each(['1st', '2nd', '3rd', '4th', '11th', '22nd', '113th'])('ranks an open outcome %s', (ordinal) => {
    const outcomes = buildOutcomes(200);
    expect(describeRank(outcomes[parseInt(ordinal) - 1], outcomes)).toBe(`${ordinal} of 200 outcomes`);
  });

  it.each([{ yesPrice: null }, { status: 'settled' }])('gives no rank to an outcome with %j', (fields) => {
    const outcomes = buildOutcomes(5);
    expect(describeRank({ ...outcomes[4], ...fields }, outcomes)).toBe('All 5 outcomes');
  });
});
