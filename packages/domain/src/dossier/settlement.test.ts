import { describe, expect, it } from 'vitest';

import { aDossier, aQuestion, NOW, revised, settled } from '../../../../dev/record/builders';
import { DAY, toInstant } from '../time';
import { stateOf } from './records';
import { standingRevision } from './revisions';
import {
  canMarkVoid,
  markResultSeen,
  markVoid,
  needsCheck,
  undoVoid,
  withQuestion,
  withQuestionMissing,
} from './settlement';
import { verdictOf } from './verdict';
import { ForecastLocked } from './writing';

const day = (count) => NOW + count * DAY;
const checked = (dossier, at, fields) => withQuestion(dossier, aQuestion({ fetchedAt: toInstant(at), ...fields }), at);
const settledYes = () => markResultSeen(settled(aDossier(), 'yes', { at: day(1) }));

describe('a result', () => {
  it.each([
    ['yes', 'settled'],
    ['no', 'settled'],
    ['void', 'void'],
  ])('of %s makes the dossier %s, locked from the settlement and not from the check', (result, state) => {
    const dossier = settled(aDossier(), result, { at: day(1), checkedAt: day(5) });
    expect(stateOf(dossier)).toBe(state);
    expect(dossier).toMatchObject({
      counterpointLockedAt: toInstant(day(1)),
      settlement: { result, settledAt: toInstant(day(1)), scoredAt: toInstant(day(5)) },
      resultChange: null,
      resultUnseen: true,
      updatedAt: toInstant(NOW),
    });
  });

  it('is not implied by a close or a price, and no news means nothing to store', () => {
    const dossier = aDossier();
    expect(checked(dossier, day(1), { status: 'closed', yesPrice: 100 })).toBe(dossier);
  });

  it('that is neither Yes nor No is void', () => {
    expect(stateOf(checked(aDossier(), day(1), { status: 'settled', result: 'none' }))).toBe('void');
  });

  it('can be marked as seen', () => {
    expect(markResultSeen(settled(aDossier(), 'yes')).resultUnseen).toBe(false);
  });

  it.each([
    ['the end of trading', toInstant(day(1)), day(1)],
    ['the record, if that is missing too', null, day(2)],
  ])('with no settlement time is dated by %s', (_description, tradingEndedAt, expectedTime) => {
    const question = aQuestion({ status: 'settled', result: 'yes', tradingEndedAt, fetchedAt: toInstant(day(2)) });
    expect(withQuestion(aDossier(), question, day(9)).settlement.settledAt).toBe(toInstant(expectedTime));
  });

  it('is announced once, however often it is checked', () => {
    const dossier = settledYes();
    expect(settled(dossier, 'yes', { at: day(1), checkedAt: day(2) })).toBe(dossier);
  });

  it('keeps one date where the source gives none', () => {
    const first = checked(aDossier(), day(1), { status: 'settled', result: 'yes' });
    expect(checked(first, day(2), { status: 'settled', result: 'yes' }).settlement.settledAt).toBe(toInstant(day(1)));
  });

  it('is checked until a check succeeds 14 days on, and never after', () => {
    expect(needsCheck(settled(settledYes(), 'yes', { at: day(1), checkedAt: day(15) - 1 }))).toBe(true);
    const final = settled(settledYes(), 'yes', { at: day(1), checkedAt: day(15) });
    expect(needsCheck(final)).toBe(false);
    expect(checked(final, day(16))).toBe(final);
  });

  it('is not made final by an old answer that arrives late', () => {
    const settledAt = toInstant(day(1));
    const stale = aQuestion({ status: 'settled', result: 'yes', settledAt, fetchedAt: toInstant(day(2)) });
    expect(needsCheck(withQuestion(settledYes(), stale, day(30)))).toBe(true);
  });

  it('is rescored and flagged when corrected, under the first lock', () => {
    const dossier = settled(settledYes(), 'no', { at: day(3) });
    expect(verdictOf(dossier).result).toBe('no');
    expect(dossier).toMatchObject({
      resultChange: 'corrected',
      resultUnseen: true,
      counterpointLockedAt: toInstant(day(1)),
    });
  });

  it('leaves the scoring when withdrawn, still locked, until there is another', () => {
    const withdrawn = checked(settledYes(), day(2), { status: 'closed' });
    expect(verdictOf(withdrawn).kind).toBe('open');
    expect(withdrawn.resultChange).toBe('withdrawn');
    expect(() => revised(withdrawn, { reading: 1 })).toThrow(ForecastLocked);
    expect(verdictOf(settled(withdrawn, 'no', { at: day(4) })).result).toBe('no');
  });

  it('is no longer announced once it is withdrawn', () => {
    expect(checked(settled(aDossier(), 'yes'), day(2), { status: 'closed' }).resultUnseen).toBe(false);
  });

  it('that follows a withdrawn one is flagged as corrected', () => {
    const withdrawn = checked(settledYes(), day(2), { status: 'closed' });
    expect(settled(withdrawn, 'no', { at: day(4) }).resultChange).toBe('corrected');
  });

  it('is not withdrawn by a record from before it', () => {
    const dossier = settledYes();
    expect(withQuestion(dossier, aQuestion({ fetchedAt: toInstant(day(0.5)) }), day(2))).toBe(dossier);
  });
});

describe('hindsight', () => {
  const twice = () => revised(aDossier({ reading: 40 }), { reading: 99, at: day(2) });

  it.each([
    [day(2) + 1, 99],
    [day(2), 40],
    [day(1), 40],
  ])('scores the last revision before trading ended (%#)', (closedAt, reading) => {
    const dossier = settled(twice(), 'yes', { at: day(3), closedAt });
    expect(verdictOf(dossier).revision.reading).toBe(reading);
    expect(dossier.revisions).toHaveLength(2);
  });

  it('ends trading at the settlement where the close is still to come', () => {
    const dossier = settled(twice(), 'yes', { at: day(1), closedAt: day(90), checkedAt: day(3) });
    expect(verdictOf(dossier).revision.reading).toBe(40);
  });

  it('leaves out a dossier that was first written after the close', () => {
    expect(verdictOf(settled(aDossier(), 'yes', { closedAt: day(-1) }))).toEqual({ kind: 'afterClose' });
  });

  it('ends trading at the settlement, not at the scheduled close, if the source gives no end', () => {
    const times = { closeTime: toInstant(day(1)), tradingEndedAt: null, settledAt: toInstant(day(3)) };
    const dossier = checked(twice(), day(3), { status: 'settled', result: 'yes', ...times });
    expect(verdictOf(dossier).revision.reading).toBe(99);
  });

  it.each([
    ['the scored revision', day(1), 40],
    ['the latest revision if none is scored', day(-1), 99],
  ])('represents a dossier by %s', (_description, closedAt, expectedReading) => {
    expect(standingRevision(settled(twice(), 'yes', { closedAt })).reading).toBe(expectedReading);
  });

  it('pays no heed to the scheduled close or the horizon', () => {
    const late = aDossier({ horizon: '2026-01-01', question: { closeTime: toInstant(day(-30)) } });
    expect(verdictOf(settled(late, 'yes')).kind).toBe('scored');
  });
});

describe('the rule', () => {
  it('is kept beside its new wording, until that is changed back', () => {
    const reworded = checked(aDossier(), day(1), { rulesText: 'Freight counts too.' });
    expect(reworded.question.rulesText).toBe(aQuestion().rulesText);
    expect(reworded.changedRulesText).toBe('Freight counts too.');
    expect(checked(reworded, day(2)).changedRulesText).toBeNull();
  });

  it.each(['', aQuestion().rulesText.replaceAll(' ', '\n ')])(
    'has not changed when it is missing or respaced',
    (rulesText) => {
      expect(checked(aDossier(), day(1), { rulesText }).changedRulesText).toBeNull();
    },
  );
});

it('follows a close time that moves', () => {
  expect(checked(aDossier(), day(1), { closeTime: toInstant(day(9)) }).question.closeTime).toBe(toInstant(day(9)));
});

describe('a question that is no longer listed', () => {
  const unlisted = () => withQuestionMissing(aDossier(), day(1));

  it('leaves its dossier open, and the mark clears if it returns', () => {
    expect([unlisted().unlisted, stateOf(unlisted())]).toEqual([true, 'open']);
    expect(checked(unlisted(), day(2)).unlisted).toBe(false);
  });

  it('can be marked void, and that can be undone', () => {
    expect(verdictOf(markVoid(unlisted())).kind).toBe('void');
    expect(stateOf(undoVoid(markVoid(unlisted())))).toBe('open');
  });

  it('gives nothing to store when it is still missing', () => {
    const dossier = unlisted();
    expect(withQuestionMissing(dossier, day(2))).toBe(dossier);
  });

  it('cannot be marked void twice', () => {
    expect(canMarkVoid(markVoid(unlisted()))).toBe(false);
  });

  it('is the only kind that can be marked void', () => {
    expect(stateOf(markVoid(aDossier()))).toBe('open');
  });

  it('is scored after all if it returns with a result', () => {
    const dossier = settled(markVoid(unlisted()), 'no');
    expect([verdictOf(dossier).kind, dossier.voidedByReader]).toEqual(['scored', false]);
  });

  it('keeps a result that it had, which becomes final in its time', () => {
    const dossier = settledYes();
    expect(withQuestionMissing(dossier, day(2))).toBe(dossier);
    expect(withQuestionMissing(dossier, day(15))).toMatchObject({
      unlisted: false,
      settlement: { result: 'yes', final: true },
    });
  });
});
