import type { Dossier, Revision } from './records';

import { HOUR } from '../time';

export const latestRevision = ({ revisions }: Dossier): Revision => revisions[revisions.length - 1] ?? revisions[0];

/** Known only once the question settles: a scheduled close can move, and a closed market can reopen. */
export const isAfterClose = ({ settlement }: Dossier, revision: Revision): boolean =>
  settlement !== null && revision.savedAt >= settlement.tradingEndedAt;

/** The last revision saved before trading ended. Undefined where every one of them could have been hindsight. */
export function countingRevision(dossier: Dossier): Revision | undefined {
  for (let index = dossier.revisions.length - 1; index >= 0; index--) {
    const revision = dossier.revisions[index];
    if (revision && !isAfterClose(dossier, revision)) return revision;
  }
  return undefined;
}

/** The revision that stands for the dossier wherever only one is shown. */
export const standingRevision = (dossier: Dossier): Revision => countingRevision(dossier) ?? latestRevision(dossier);

/** The price that a reading is measured against. One over an hour old is not what the market then thought. */
export const comparablePrice = ({ market }: Pick<Revision, 'market'>): number | null =>
  market && market.ageMs <= HOUR ? market.price : null;
