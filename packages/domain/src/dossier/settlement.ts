import type { Question } from '../market';
import type { Dossier } from './records';

import { isEqual, pick } from 'es-toolkit';

import { DAY, toInstant } from '../time';

const CORRECTION_WINDOW = 14 * DAY;

const isPastCorrection = (settledAt: string, time: number) => time - Date.parse(settledAt) >= CORRECTION_WINDOW;

export const needsCheck = ({ settlement }: Dossier): boolean => !settlement?.final;

function resultNews(dossier: Dossier, question: Question, now: number): Partial<Dossier> {
  const known = dossier.settlement;
  if (question.status !== 'settled') {
    return known ? { settlement: null, resultChange: 'withdrawn', resultUnseen: false } : {};
  }

  const result = question.result === 'none' ? 'void' : question.result;
  const settledAt = question.settledAt ?? question.tradingEndedAt ?? known?.settledAt ?? question.fetchedAt;
  const endedAt = question.tradingEndedAt ?? settledAt;
  const dates = {
    settledAt,
    // A question that settles early may keep its scheduled close.
    tradingEndedAt: endedAt < settledAt ? endedAt : settledAt,
    final: isPastCorrection(settledAt, Date.parse(question.fetchedAt)),
  };
  if (known?.result === result) return { settlement: { ...known, ...dates } };

  return {
    settlement: { result, scoredAt: toInstant(now), ...dates },
    counterpointLockedAt: dossier.counterpointLockedAt ?? settledAt,
    resultChange: dossier.counterpointLockedAt === null ? null : 'corrected',
    resultUnseen: true,
    // The source's result outranks a void by hand, which could otherwise hide a miss.
    voidedByReader: false,
  };
}

const wordsOf = (text: string) => text.replace(/\s+/g, ' ').trim();

function ruleNews(dossier: Dossier, { rulesText }: Question): Partial<Dossier> {
  const rule = wordsOf(rulesText);
  if (rule === '') return {};
  return { changedRulesText: rule === wordsOf(dossier.question.rulesText) ? null : rulesText };
}

/** Brings a dossier up to date with its question. Returns the same dossier where there is nothing to store. */
export function withQuestion(dossier: Dossier, question: Question, now: number): Dossier {
  if (!needsCheck(dossier) || question.fetchedAt < dossier.question.fetchedAt) return dossier;
  const next: Dossier = {
    ...dossier,
    ...resultNews(dossier, question, now),
    ...ruleNews(dossier, question),
    question: { ...dossier.question, closeTime: question.closeTime },
    unlisted: false,
  };
  return isEqual(next, dossier) ? dossier : { ...next, question: { ...next.question, fetchedAt: question.fetchedAt } };
}

/** The source itself says that it has no such question. A result that it gave earlier stands. */
export function withQuestionMissing(dossier: Dossier, now: number): Dossier {
  const { settlement } = dossier;
  if (!settlement) return dossier.unlisted ? dossier : { ...dossier, unlisted: true };
  if (settlement.final || !isPastCorrection(settlement.settledAt, now)) return dossier;
  return { ...dossier, settlement: { ...settlement, final: true } };
}

/** A `replacement` without a result takes the lock and result of `replaced`, since the source may no longer list it. */
export function keepKnownResult(replacement: Dossier, replaced: Dossier | undefined): Dossier {
  if (replacement.settlement || !replaced?.counterpointLockedAt) return replacement;
  return {
    ...replacement,
    ...pick(replaced, ['counterpointLockedAt', 'settlement', 'resultChange', 'resultUnseen', 'unlisted']),
    question: { ...replacement.question, ...pick(replaced.question, ['closeTime', 'fetchedAt']) },
    voidedByReader: replacement.voidedByReader && !replaced.settlement,
  };
}

export const canMarkVoid = (dossier: Dossier): boolean => dossier.unlisted && !dossier.voidedByReader;

export const markVoid = (dossier: Dossier): Dossier =>
  canMarkVoid(dossier) ? { ...dossier, voidedByReader: true } : dossier;

export const undoVoid = (dossier: Dossier): Dossier =>
  dossier.voidedByReader ? { ...dossier, voidedByReader: false } : dossier;

export const markResultSeen = (dossier: Dossier): Dossier =>
  dossier.resultUnseen ? { ...dossier, resultUnseen: false } : dossier;
