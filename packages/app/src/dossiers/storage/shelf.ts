import type { Dossier, Draft, Tag } from '@foreword/domain/dossier';
import type { OnProgress } from '../../ports/files';
import type { KeyValueStore } from '../../ports/storage';
import type { TableView } from './table';

import { chunk, noop } from 'es-toolkit';

import { MAX_KEYS_PER_CALL } from '../../ports/storage';
import { mapInBatches } from '../mapInBatches';
import { readShelf } from './readShelf';
import { encodeRow, FORMAT, FORMAT_KEY, newKey, TOMBSTONE } from './rows';

/** A row to write, and what becomes true in memory once it is stored. */
interface Write {
  key: string;
  text: string;
  onStored?: () => void;
}

interface Change {
  tags?: Tag[];
  dossiers?: Dossier[];
  drafts?: Draft[];
  /** The question whose draft this change uses up. */
  endsDraftOf?: string;
}

/** The stored records and their copy in memory, which changes only after the disk has. Takes one call at a time. */
export async function openShelf(storage: KeyValueStore) {
  const { dossiers, drafts, tags, setAside, litter } = await readShelf(storage);

  function writeTag(value: Tag): Write {
    const key = tags.row(value.id)?.key ?? newKey('tag');
    return { key, text: encodeRow('tag', value), onStored: () => tags.set(value.id, { key, value }) };
  }

  function writeDraft(value: Draft): Write {
    const key = drafts.row(value.question.id)?.key ?? newKey('draft');
    return { key, text: encodeRow('draft', value), onStored: () => drafts.set(value.question.id, { key, value }) };
  }

  function endDraft(questionId: string): Write[] {
    const key = drafts.row(questionId)?.key;
    if (!key) return [];
    const onStored = () => {
      drafts.delete(questionId);
      litter.push(key);
    };
    return [{ key, text: TOMBSTONE, onStored }];
  }

  /** The dossier's own row goes last: until it is stored, its new revisions are only litter. */
  function writeDossier(value: Dossier): Write[] {
    const before = dossiers.row(value.question.id);
    const writes: Write[] = [];
    const revisionKeys = value.revisions.map((revision, index) => {
      const storedKey = before?.value.revisions[index] === revision ? before.revisionKeys[index] : undefined;
      if (storedKey) return storedKey;
      const key = newKey('revision');
      writes.push({ key, text: encodeRow('revision', revision) });
      return key;
    });
    const key = before?.key ?? newKey('dossier');
    const onStored = () => {
      dossiers.set(value.question.id, { key, revisionKeys, value });
      litter.push(...(before?.revisionKeys.filter((oldKey, index) => oldKey !== revisionKeys[index]) ?? []));
    };
    return [...writes, { key, text: encodeRow('dossier', { ...value, revisionKeys }), onStored }];
  }

  /** Whatever this fails to clear is found again at the next launch. */
  async function clearLitter() {
    for (const keys of chunk(litter.splice(0), MAX_KEYS_PER_CALL)) await storage.removeMany(keys).catch(noop);
  }

  return {
    dossiers: dossiers as TableView<Dossier>,
    drafts: drafts as TableView<Draft>,
    tags: tags as TableView<Tag>,
    setAsideCount: setAside.length,
    clearLitter,

    /** A save fits one atomic batch. A larger change takes several, and is still atomic for each dossier. */
    async write(change: Change, onProgress?: OnProgress) {
      // Every row is encoded before any is stored, so an invalid row rejects the whole change.
      const dossierWrites = await mapInBatches(change.dossiers ?? [], writeDossier, (done) => onProgress?.(done / 2));
      const writes = [
        ...(change.tags ?? []).map(writeTag),
        ...dossierWrites.flat(),
        ...(change.drafts ?? []).map(writeDraft),
        ...(change.endsDraftOf ? endDraft(change.endsDraftOf) : []),
      ];
      const batches = chunk(writes, MAX_KEYS_PER_CALL - 1);
      for (const [index, batch] of batches.entries()) {
        const rows = Object.fromEntries(batch.map(({ key, text }) => [key, text]));
        await storage.setMany({ [FORMAT_KEY]: FORMAT, ...rows });
        for (const { onStored } of batch) onStored?.();
        onProgress?.(0.5 + (index + 1) / batches.length / 2);
      }
      await clearLitter();
    },

    /** A question's dossier and draft go in the same transaction. */
    async removeQuestions(questionIds: string[]) {
      for (const ids of chunk(questionIds, MAX_KEYS_PER_CALL / 2)) {
        const rows = ids.flatMap((id) => [dossiers.row(id), drafts.row(id)]);
        await storage.removeMany(rows.flatMap((row) => row?.key ?? []));
        for (const id of ids) {
          litter.push(...(dossiers.row(id)?.revisionKeys ?? []));
          dossiers.delete(id);
          drafts.delete(id);
        }
      }
      await clearLitter();
    },

    async remove(kind: 'draft' | 'tag', id: string) {
      const rows = kind === 'draft' ? drafts : tags;
      const key = rows.row(id)?.key;
      if (key) await storage.removeMany([key]);
      rows.delete(id);
    },
  };
}

export type Shelf = Awaited<ReturnType<typeof openShelf>>;
