import type { MarketService } from '../market/service';
import type { DossierStore } from './store';

import { noop } from 'es-toolkit';

import { strings } from '../strings';
import { showToast } from '../ui/Toast';
import { watchSettlements } from './settlementCheck';

function announceResults({ $unseenResults }: DossierStore) {
  let known = $unseenResults.get().length;
  $unseenResults.listen(({ length }) => {
    if (length > known) showToast(strings.dossiers.justSettled(length));
    known = length;
  });
}

/** Opens the store inside the app, and from then on follows its dossiers' questions. */
export function startDossiers(dossiers: DossierStore, market: MarketService) {
  dossiers.$status.listen((status) => {
    if (status !== 'ready') return;
    announceResults(dossiers);
    watchSettlements(dossiers, market);
  });
  // A failure shows through the status, with a way to try again.
  dossiers.load().catch(noop);
}
