import fc from 'fast-check';
import { expect, it } from 'vitest';

import { API } from '@foreword/domain/market';
import { aQuestion } from '../../../../dev/record/builders';
import { readAnswer } from './answers';

const question = aQuestion();
const invalidQuestion = aQuestion({ category: 'Added by a later server' });
const createPage = (items) => ({ items, nextCursor: null, fetchedAt: question.fetchedAt });

it('ignores fields that a later server adds', () => {
  expect(readAnswer('question', { ...question, addedField: 1 })).toEqual(question);
});

it('drops only the invalid records of a list', () => {
  expect(readAnswer('vault', createPage([invalidQuestion, question, null])).items).toEqual([question]);
});

it('keeps the Lobby’s other sections when one has no valid record', () => {
  const lobby = { closingSoon: [invalidQuestion], mostTraded: [question], biggestMoves: [] };
  expect(readAnswer('lobby', { ...lobby, fetchedAt: question.fetchedAt }).mostTraded).toEqual([question]);
});

it('rejects a list with no valid record, which would otherwise replace the cache with an empty one', () => {
  expect(() => readAnswer('vault', createPage([invalidQuestion]))).toThrow();
});

it('rejects a ladder with one invalid level', () => {
  const yes = [
    { price: 61, size: 10 },
    { price: 60, size: -1 },
  ];
  expect(() => readAnswer('depth', { yes, no: [], fetchedAt: question.fetchedAt })).toThrow();
});

it('returns a valid list whatever value replaces a field of one record', () => {
  const property = fc.property(fc.constantFrom(...Object.keys(question)), fc.jsonValue(), (field, value) => {
    const answer = readAnswer('vault', createPage([question, { ...question, [field]: value }]));
    expect(API.vault.answer.parse(answer).items[0]).toEqual(question);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
