import type { Question, Side } from '@foreword/domain/market';

import { common } from '../strings/common';

/** Joins what is present with the middle dot that separates facts on one line. */
export const dotted = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** "Yes", or "Yes (Detroit)" where the question names its sides. */
export const formatSide = (side: Side, { sideNames }: Pick<Question, 'sideNames'>): string =>
  sideNames ? `${common.side[side]} (${sideNames[side]})` : common.side[side];

const asWords = (text: string) =>
  ` ${text
    .toLowerCase()
    .replace(/[\s?,:;()"“”]+/g, ' ')
    .trim()} `;

/** What Yes stands for, unless the title already says it. A title that names both sides does not. */
export function outcomeName(question: Pick<Question, 'title' | 'outcomeLabel' | 'sideNames'>): string | undefined {
  const isInTitle = !question.sideNames && asWords(question.title).includes(asWords(question.outcomeLabel));
  const isMatchUp = /\s(vs?\.?|at|or)\s/i.test(question.title) && !/^will\s/i.test(question.title);
  return isInTitle && !isMatchUp ? undefined : question.outcomeLabel;
}
