import type { SideNames } from '@foreword/domain/market';

import { upperFirst } from 'es-toolkit';

import { plainLine } from '../normalise/text';

/** Writes the blank in "by...?" or "by ___ ?" one way, and capitalises a plain first word, though not "iPhone". */
export const headline = (title: string): string =>
  plainLine(title)
    .replace(/ ?(?:\.{3,}|_{2,}) ?(?=\??$)/, '…')
    .replace(/_{2,}/g, '…')
    .replace(/^[a-z]+(?= |$)/, upperFirst);

export function toSideNames([first, second]: [string, string]): SideNames | null {
  const [yes, no] = [plainLine(first), plainLine(second)];
  return /^yes$/i.test(yes) && /^no$/i.test(no) ? null : { yes, no };
}

/** What Yes stands for, in words that tell this market from the others of its event. */
export function outcomeLabel(itemTitle: string, sides: SideNames | null): string {
  if (!sides) return itemTitle || 'Yes';

  const bothSides = [`${sides.yes}/${sides.no}`, ...(/^(Over|Under)$/.test(sides.yes) ? ['O/U'] : [])];
  const choice = bothSides.find((words) => itemTitle.includes(words));
  const item = itemTitle.replace(/\?$/, '');
  if (choice) return item.replace(choice, () => sides.yes);
  return item && item !== sides.yes ? `${sides.yes} · ${item}` : sides.yes;
}
