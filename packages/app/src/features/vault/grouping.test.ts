import { expect, it } from 'vitest';

import { aQuestion } from '../../../../../dev/record/builders';
import { groupByDay } from './grouping';

/** `localTime` has no zone, so it is the same wall-clock time wherever the test runs. */
const createSettled = (id, { localTime = '2027-01-07T12:00', ...fields } = {}) =>
  aQuestion({
    id,
    eventId: 'race',
    status: 'settled',
    result: 'no',
    settledAt: new Date(localTime).toISOString(),
    ...fields,
  });

const describeEntries = (questions, openFoldKeys = []) =>
  groupByDay(questions, openFoldKeys).map(({ kind, key }) => `${kind} ${key}`);

const RACE = [createSettled('a'), createSettled('b', { result: 'yes' }), createSettled('c')];

it('starts a new day at local midnight', () => {
  const questions = [
    createSettled('a', { localTime: '2027-01-07T00:00' }),
    createSettled('b', { localTime: '2027-01-06T23:59' }),
  ];
  expect(describeEntries(questions)).toEqual(['day 2027-01-07', 'question a', 'day 2027-01-06', 'question b']);
});

it('folds an event under the outcome that resolved Yes', () => {
  expect(describeEntries(RACE)).toEqual(['day 2027-01-07', 'groupHeader b', 'fold 2027-01-07 race']);
});

it('folds an event with no Yes under its most traded outcome', () => {
  const questions = [createSettled('a'), createSettled('b'), createSettled('c', { volume24h: 1e6 })];
  expect(describeEntries(questions)).toContain('groupHeader c');
});

it('lists the other outcomes and a link to the event under an open fold', () => {
  expect(describeEntries(RACE, ['2027-01-07 race']).slice(3)).toEqual([
    'sibling a',
    'sibling c',
    'eventLink link 2027-01-07 race',
  ]);
});

it('groups an event’s outcomes even when another event settled between them', () => {
  const questions = [RACE[0], createSettled('other', { eventId: 'vote' }), RACE[1], RACE[2]];
  expect(describeEntries(questions).slice(1)).toEqual(['groupHeader b', 'fold 2027-01-07 race', 'question other']);
});
