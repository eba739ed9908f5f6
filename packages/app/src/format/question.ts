import type { Question, Side } from '@foreword/domain/market';

import { common } from '../strings/common';

export const SEPARATOR = ' · ';

/** Joins what is present with the middle dot that separates facts on one line. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(SEPARATOR);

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
  if (isInTitle && !isMatchUp) return undefined;
  // A label can be a side and a qualifier, "Norway · Team to Advance", and the title often has the qualifier.
  const [side, ...qualifiers] = question.outcomeLabel.split(SEPARATOR);
  return dotted(side, ...qualifiers.filter((qualifier) => !asWords(question.title).includes(asWords(qualifier))));
}

/** An outcome's name under its event's title. A bare "Yes" is enough only where the question is that title. */
export const getNameInEvent = ({ title, eventTitle, outcomeLabel }: Question): string =>
  outcomeLabel === common.side.yes && title !== eventTitle ? title : outcomeLabel;
