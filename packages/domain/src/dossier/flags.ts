import type { CalendarDate } from '../time';
import type { Dossier } from './records';

import { stateOf } from './records';
import { comparablePrice, latestRevision } from './revisions';

const NOTABLE_MOVE = 15;

export type Flag = 'unlisted' | 'resultCorrected' | 'resultWithdrawn' | 'ruleChanged' | 'marketMoved' | 'pastHorizon';

/** What deserves the reader's attention in a dossier, most pressing first. */
export function flagsOf(dossier: Dossier, priceNow: number | null, today: CalendarDate): Flag[] {
  const isOpen = stateOf(dossier) === 'open';
  const canRevise = isOpen && !dossier.unlisted && dossier.counterpointLockedAt === null;
  const priceThen = comparablePrice(latestRevision(dossier));
  const move = priceNow === null || priceThen === null ? 0 : Math.abs(priceNow - priceThen);

  const conditions: [Flag, boolean][] = [
    ['unlisted', dossier.unlisted],
    ['resultCorrected', dossier.resultChange === 'corrected'],
    ['resultWithdrawn', dossier.resultChange === 'withdrawn'],
    ['ruleChanged', dossier.changedRulesText !== null],
    ['marketMoved', canRevise && move >= NOTABLE_MOVE],
    ['pastHorizon', isOpen && dossier.horizon < today],
  ];
  return conditions.filter(([, holds]) => holds).map(([flag]) => flag);
}
