import { DAY, toCalendarDate } from '@foreword/domain/time';
import { aDossier } from '../../../dev/record/builders';

export const getDateInDays = (dayCount) => toCalendarDate(Date.now() + dayCount * DAY);

/** Builds an open dossier, last saved a day ago, on a question that the stand-in serves. */
export async function buildDossier(standIn, questionId, content = {}) {
  const response = await fetch(`${standIn.serverUrl}/questions/${questionId}`);
  const savedAt = content.at ?? Date.now() - DAY;
  const question = { ...(await response.json()), fetchedAt: new Date(savedAt).toISOString() };
  return aDossier({ question, at: savedAt, horizon: getDateInDays(30), ...content });
}
