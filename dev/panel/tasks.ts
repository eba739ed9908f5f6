import type { Services } from '../../packages/app/src/services/services';

import { mapValues } from 'es-toolkit';

import { MarketError } from '../../packages/app/src/ports/market';
import { DiskFull } from '../../packages/app/src/ports/storage';
import { confirm } from '../../packages/app/src/ui/sheets/confirm';
import { $switches } from '../browser/switches';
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
  const deletesDossiers =
    dossiers.$all.get().length > 0 &&
    (await confirm({
      title: 'Delete the dossiers too?',
      body: 'The questions, switches and faults go back to how they began. Deleting every dossier and draft in this browser as well cannot be undone.',
      action: 'Delete them',
      cancel: 'Keep them',
    }));

  $switches.set(mapValues($switches.get(), () => false));
  if (deletesDossiers) await dossiers.removeAll();
  await sendCommand({ type: 'reset' });
  return deletesDossiers ? 'Reset, and the dossiers are deleted.' : 'Reset.';
}
