import type { Entry, Subject } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';
import type { DossierStore } from '../../../dossiers/store';
import type { CroppedPhoto } from '../../../ports/photos';

import { cloneDeep, isEqual, Mutex, throttle } from 'es-toolkit';
import { atom } from 'nanostores';

import { describeStoreFailure } from '../../../dossiers/describeStoreFailure';
import { DiskFull } from '../../../ports/storage';
import { strings } from '../../../strings';

/** The most typing that a killed app can lose. */
export const DRAFT_INTERVAL = 300;

interface Page {
  subject: Subject;
  /** The entry with no changes: the saved dossier's, or a blank one. */
  untouched: Entry;
  read: () => Entry;
  setClippings: (clippings: Entry['clippings']) => void;
}

/** Stands between an open editor and the store, and keeps a draft for exactly as long as there are unsaved changes. */
export function createDraftKeeper(dossiers: DossierStore, { subject, untouched, read, setClippings }: Page) {
  /** Why the last write failed, until one succeeds. */
  const $failure = atom<string | undefined>(undefined);
  const turn = new Mutex();
  /** The entry as it stood when the reader saved it, discarded it or set it aside. */
  let concluded: Entry | undefined;

  /** The entry is read only when its turn comes, so a write never undoes the one before it. Resolves with success. */
  async function attempt(write: (entry: Entry) => Promise<void>): Promise<boolean> {
    await turn.acquire();
    try {
      await write(cloneDeep(read()));
      $failure.set(undefined);
      return true;
    } catch (error) {
      $failure.set(error instanceof DiskFull ? strings.editor.diskFull : describeStoreFailure(error));
      return false;
    } finally {
      turn.release();
    }
  }

  const conclude = (write: (entry: Entry) => Promise<unknown>) =>
    attempt(async (entry) => {
      await write(entry);
      concluded = entry;
    });

  const hasChanges = () => !isEqual(read(), concluded ?? untouched);

  const keep = () =>
    attempt(async (entry) => {
      if (hasChanges()) await dossiers.saveDraft(subject, entry);
      else if (!concluded) await dossiers.discardDraft(subject.id);
    });

  return {
    $failure,
    hasChanges,
    keep,
    keepSoon: throttle(() => void keep(), DRAFT_INTERVAL),

    save: (market: Question | undefined) => conclude((entry) => dossiers.save(subject, entry, market)),
    setAside: () => conclude((entry) => dossiers.saveDraft(subject, entry)),
    discard: () => conclude(() => dossiers.discardDraft(subject.id)),

    addClipping: (photo: CroppedPhoto) =>
      attempt(async (entry) => {
        const clipping = await dossiers.addClipping(subject, entry, photo);
        setClippings([...read().clippings, clipping]);
      }),
  };
}

export type DraftKeeper = ReturnType<typeof createDraftKeeper>;
