import type { Question } from '@foreword/domain/market';
import type { DateFormats } from '../../format/dates';

import { describeCloseTimes } from '../../format/closeTimes';
import { outcomeName } from '../../format/question';
import { strings } from '../../strings';

const words = strings.question;

/** Omits a bare "Yes", which would read as the result next to the title. */
export const getOutcomeSubtitle = (question: Question): string | undefined =>
  question.outcomeLabel === strings.common.side.yes ? undefined : outcomeName(question);

export function describeTiming({ status, closeTime, settledAt, fetchedAt }: Question, dates: DateFormats) {
  if (status === 'settled') return settledAt && words.settled(dates.dayAndTime(settledAt));
  if (closeTime === null) return status === 'open' ? words.noCloseTime : words.awaitingResult;
  if (status === 'open') return describeCloseTimes([closeTime], Date.parse(fetchedAt), dates.dayAndTime);
  // A question can close before its scheduled `closeTime`.
  return closeTime <= fetchedAt ? words.awaitingResultSince(dates.dayAndTime(closeTime)) : words.awaitingResult;
}

/** Only an open, priced outcome has a rank. The server lists those first, highest price first. */
export function describeRank({ id, status, yesPrice }: Question, outcomes: Question[]): string {
  if (outcomes.length < 2) return words.event;
  const rank = outcomes.findIndex((outcome) => outcome.id === id) + 1;
  const isRanked = rank > 0 && status === 'open' && yesPrice !== null;
  return isRanked ? words.rank(rank, outcomes.length) : words.allOutcomes(outcomes.length);
}
