import type { Entry, Subject } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';
import type { DossierStore } from '../../../dossiers/store';
import type { CroppedPhoto } from '../../../ports/photos';

import { cloneDeep, isEqual, Mutex, throttle } from 'es-toolkit';
import { atom } from 'nanostores';

import { describeStoreFailure } from '../../../dossiers/describeStoreFailure';
import { DiskFull } from '../../../ports/storage';
import { strings } from '../../../strings';
import { removeBlankCitations } from '../citations/citation';

/** A killed process loses at most this much typing. */
export const DRAFT_SYNC_INTERVAL_MS = 300;

interface EntryWriterOptions {
  subject: Subject;
  /** The saved dossier's entry, or a blank one for a new dossier. */
  baseEntry: Entry;
  getEntry: () => Entry;
  setClippings: (clippings: Entry['clippings']) => void;
}

/** Makes every store write for one open editor. A draft exists for exactly as long as there are unsaved changes. */
export function createEntryWriter(dossiers: DossierStore, options: EntryWriterOptions) {
  const { subject, baseEntry, getEntry, setClippings } = options;
  /** Why the last write failed. Cleared by the next write that succeeds. */
  const $errorMessage = atom<string | undefined>(undefined);
  const mutex = new Mutex();
  /** The entry that the reader saved, discarded or kept as a draft. */
  let finalEntry: Entry | undefined;

  const hasUnsavedChanges = () =>
    !isEqual(removeBlankCitations(getEntry()), removeBlankCitations(finalEntry ?? baseEntry));

  /** Reads the entry only once the mutex is held, so that a queued write cannot undo an earlier one. */
  async function runExclusively(write: (entry: Entry) => Promise<unknown>) {
    await mutex.acquire();
    try {
      await write(cloneDeep(getEntry()));
    } finally {
      mutex.release();
    }
  }

  /** Resolves with whether `write` succeeded, and reports a failure through `$errorMessage`. */
  async function tryWrite(write: (entry: Entry) => Promise<unknown>): Promise<boolean> {
    try {
      await runExclusively(write);
      $errorMessage.set(undefined);
      return true;
    } catch (error) {
      $errorMessage.set(error instanceof DiskFull ? strings.editor.diskFull : describeStoreFailure(error));
      return false;
    }
  }

  const syncDraft = () =>
    tryWrite(async (entry) => {
      if (hasUnsavedChanges()) await dossiers.saveDraft(subject, entry);
      else if (!finalEntry) await dossiers.discardDraft(subject.id);
    });

  const scheduleDraftSync = throttle(() => void syncDraft(), DRAFT_SYNC_INTERVAL_MS);

  /** Starts a pending sync now, or retries one after a failed write. */
  function flushDraft() {
    if ($errorMessage.get() !== undefined) scheduleDraftSync();
    scheduleDraftSync.flush();
  }

  function finishEditing(write: (entry: Entry) => Promise<unknown>) {
    // A pending sync that ran after `write` would clear its error message.
    scheduleDraftSync.flush();
    return tryWrite(async (entry) => {
      await write(entry);
      finalEntry = entry;
    });
  }

  const saveDossier = (question: Question | undefined) =>
    finishEditing(async (entry) => {
      // Storing an unchanged dossier would only move its `updatedAt`, and with it the order of the list.
      const isAlreadyStored = dossiers.get(subject.id) !== undefined && !finalEntry && !hasUnsavedChanges();
      await (isAlreadyStored ? dossiers.discardDraft(subject.id) : dossiers.save(subject, entry, question));
    });

  return {
    $errorMessage,
    hasUnsavedChanges,
    isFinished: () => finalEntry !== undefined,
    syncDraft,
    scheduleDraftSync,
    flushDraft,

    saveDossier,
    keepDraft: () => finishEditing((entry) => dossiers.saveDraft(subject, entry)),
    discardChanges: () => finishEditing(() => dossiers.discardDraft(subject.id)),

    /** Rejects on failure, so that the error can be shown beside the clippings. */
    addClipping: (photo: CroppedPhoto) =>
      runExclusively(async (entry) => {
        const clipping = await dossiers.addClipping(subject, entry, photo);
        setClippings([...getEntry().clippings, clipping]);
      }),
  };
}

export type EntryWriter = ReturnType<typeof createEntryWriter>;
