import type { SideNames } from '@foreword/domain/market';

import { upperFirst } from 'es-toolkit';

import { plainLine } from '../normalise/text';

/** Writes the blank in "by...?" or "by ___ ?" one way, and capitalises a plain first word, though not "iPhone". */
export const headline = (title: string): string =>
  plainLine(title)
    .replace(/ ?(?:\.{3,}|_{2,}) ?(?=\??$)/, '…')
    .replace(/_{2,}/g, '…')
    .replace(/^[a-z]+(?= |$)/, upperFirst);

interface Wording {
  question: string;
  description: string;
  groupItemTitle: string;
  outcomes: [string, string];
}

function getSideNames({ question, description, outcomes }: Wording): SideNames | null {
  const [yes, no] = [plainLine(outcomes[0]), plainLine(outcomes[1])];
  if (yes && no && !/^yes$/i.test(yes)) return { yes, no };
  // "Points O/U 23.5" can be answered Yes or No, and then only its rule says which is which.
  const yesIsOver = question.includes('O/U') && /"Yes" if [^"\n]{1,80}(?<! not?) more than/.test(description);
  return yesIsOver ? { yes: 'Over', no: 'Under' } : null;
}

/** "O/U 207.5" becomes "Over 207.5", and "Match Winner" gains its team. */
function nameSide(item: string, { yes, no }: SideNames): string {
  const choices = [`${yes}/${no}`, ...(yes === 'Over' || yes === 'Under' ? ['O/U'] : [])];
  const choice = choices.find((words) => item.includes(words));
  if (choice) return item.replace(choice, () => yes);
  return item && item !== yes ? `${yes} · ${item}` : yes;
}

/** What Yes stands for, in words that tell this market from the others of its event. */
export function nameOutcome(market: Wording): { outcomeLabel: string; sideNames: SideNames | null } {
  const sideNames = getSideNames(market);
  const itemTitle = plainLine(market.groupItemTitle).replace(/ ?\?$/, '');
  // A match repeats its item titles for each game.
  const game = /^(?:Game|Map|Set) \d+(?=:)/.exec(market.question)?.[0];
  const item = itemTitle && game && !itemTitle.includes(game) ? `${game}: ${itemTitle}` : itemTitle;
  return { outcomeLabel: sideNames ? nameSide(item, sideNames) : item || 'Yes', sideNames };
}
