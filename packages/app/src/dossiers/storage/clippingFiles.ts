import type { Clipping } from '@foreword/domain/dossier';
import type { FileRef, Files } from '../../ports/files';
import type { Shelf } from './shelf';

import { noop } from 'es-toolkit';

export type PhotoFiles = Record<'image' | 'thumbnail', FileRef>;

export const filesOfClipping = (clippingId: string): PhotoFiles => ({
  image: { folder: 'clippings', name: `${clippingId}.jpg` },
  thumbnail: { folder: 'clippings', name: `${clippingId}.small.jpg` },
});

/** Keeps the clippings folder in step with the shelf: a file arrives before its record and leaves after it. */
export function trackClippingFiles(files: Files, shelf: Shelf) {
  const inUseBy = (questionId: string): Clipping[] => [
    ...(shelf.dossiers.get(questionId)?.clippings ?? []),
    ...(shelf.drafts.get(questionId)?.entry.clippings ?? []),
  ];

  /** The clippings that have files, by question. Between saves this can be more than the records name. */
  const onDisk = new Map<string, Set<string>>();
  const note = (questionId: string, clippingId: string) =>
    onDisk.set(questionId, (onDisk.get(questionId) ?? new Set<string>()).add(clippingId));

  for (const { question } of [...shelf.dossiers.all(), ...shelf.drafts.all()]) {
    for (const { id } of inUseBy(question.id)) note(question.id, id);
  }

  // A file that will not go now is swept at the next launch.
  const discard = (file: FileRef) => files.remove(file).catch(noop);
  const discardClipping = (id: string) => Promise.all(Object.values(filesOfClipping(id)).map(discard));

  const listIds = async () => new Set((await files.list('clippings')).map(({ name }) => name.replace(/\..*/, '')));

  return {
    /** Every clipping that has a file in the folder, owned or not. */
    listIds,

    /** Those of the clippings whose files are there. */
    present: (questionId: string, clippings: Clipping[]) =>
      clippings.filter(({ id }) => onDisk.get(questionId)?.has(id)),

    async take(questionId: string, clippingId: string, from: PhotoFiles) {
      const to = filesOfClipping(clippingId);
      await files.move(from.image, to.image);
      try {
        await files.move(from.thumbnail, to.thumbnail);
      } catch (error) {
        await discard(to.image);
        throw error;
      }
      note(questionId, clippingId);
    },

    /** Deletes each question's files that neither its dossier nor its draft refers to. */
    async removeUnused(questionIds: string[]) {
      for (const questionId of questionIds) {
        const storedIds = onDisk.get(questionId);
        if (!storedIds) continue;
        const usedIds = new Set(inUseBy(questionId).map(({ id }) => id));
        for (const id of storedIds) {
          if (usedIds.has(id)) continue;
          storedIds.delete(id);
          await discardClipping(id);
        }
      }
    },

    /** Deletes what an interrupted change left, unless an unreadable record might be its owner. */
    async sweep() {
      if (shelf.setAsideCount > 0) return;
      const owned = new Set([...onDisk.values()].flatMap((ids) => [...ids]));
      for (const id of await listIds().catch(() => [])) {
        if (!owned.has(id)) await discardClipping(id);
      }
    },
  };
}

export type ClippingFiles = ReturnType<typeof trackClippingFiles>;
