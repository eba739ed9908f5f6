import type { Services } from '../../packages/app/src/services/services';

import { mapValues } from 'es-toolkit';

import { MarketError } from '../../packages/app/src/ports/market';
import { DiskFull } from '../../packages/app/src/ports/storage';
import { $switches } from '../browser/switches';
import { askResetScope } from './askResetScope';
import { sendCommand } from './control';
import { loadTrackRecord } from './trackRecord/load';

export async function addTrackRecord(services: Services): Promise<string> {
  try {
    const added = await loadTrackRecord(services);
    if (added === 0) return 'The sample track record is already here.';
    return `Added ${added} ${added === 1 ? 'dossier' : 'dossiers'}. See the Dossiers and Reckoning tabs.`;
  } catch (cause) {
    if (cause instanceof MarketError)
      throw new Error('The server did not answer. Clear the fault and try again.', { cause });
    if (cause instanceof DiskFull) throw new Error('The disk is full. Free it and try again.', { cause });
    throw cause;
  }
}

export async function resetEverything({ dossiers }: Services): Promise<string> {
  const scope = dossiers.$all.get().length > 0 ? await askResetScope() : 'market';
  if (scope === undefined) return 'Nothing was reset.';
  const deletesDossiers = scope === 'marketAndDossiers';

  $switches.set(mapValues($switches.get(), () => false));
  if (deletesDossiers) await dossiers.removeAll();
  await sendCommand({ type: 'reset' });
  return deletesDossiers ? 'Reset, and the dossiers are deleted.' : 'Reset.';
}
