import type { Clock } from '@foreword/domain/time';
import type { DossierStore } from '../../../dossiers/store';
import type { Ports } from '../../../ports';
import type { OnProgress } from '../../../ports/files';
import type { PreferenceStore } from '../../../preferences/store';

export type Stage =
  | 'writing'
  | 'packing'
  | 'saving'
  | 'opening'
  | 'checking'
  | 'comparing'
  | 'reviewing'
  | 'unpacking'
  | 'storing'
  | 'deleting';

/**
 * Reports that a task has entered `stage`, and returns the listener for that stage's progress.
 * Throws if the task has been cancelled, so a task only ever stops between stages.
 */
export type StartStage = (stage: Stage) => OnProgress;

/** The subset of the app's services that export, backup and restore use. */
export interface RecordServices extends Pick<Ports, 'files' | 'archive' | 'shareSheet' | 'filePicker'> {
  clock: Clock;
  dossiers: DossierStore;
  preferences: PreferenceStore;
}
