import type { Dossier, Draft, Tag } from '@foreword/domain/dossier';
import type { KeyValueStore } from '../../ports/storage';
import type { RowKind, RowValue } from './rows';
import type { Stored } from './table';

import { chunk } from 'es-toolkit';

import { MAX_KEYS_PER_CALL } from '../../ports/storage';
import { decodeRow, FORMAT, FORMAT_KEY, isKeyOf, TOMBSTONE } from './rows';
import { Table } from './table';

interface ShelfContents {
  /** By question id. */
  dossiers: Table<Stored<Dossier> & { revisionKeys: string[] }>;
  /** By question id. */
  drafts: Table<Stored<Draft>>;
  tags: Table<Stored<Tag>>;
  /** Keys of rows that could not be read. They stay exactly as they are. */
  setAside: string[];
  /** Keys that an interrupted change left behind. */
  litter: string[];
}

export class NewerFormat extends Error {}

/** One row that the database cannot return fails its whole batch, so the batch is split to find it. */
async function readTexts(storage: KeyValueStore, keys: string[]): Promise<Record<string, string | null>> {
  try {
    return await storage.getMany(keys);
  } catch {
    if (keys.length === 1) return {};
    const half = Math.ceil(keys.length / 2);
    return { ...(await readTexts(storage, keys.slice(0, half))), ...(await readTexts(storage, keys.slice(half))) };
  }
}

/** Rejects if storage cannot be opened: that is never taken for an empty shelf. */
export async function readShelf(storage: KeyValueStore): Promise<ShelfContents> {
  const format = (await storage.getMany([FORMAT_KEY]))[FORMAT_KEY] ?? FORMAT;
  if (format !== FORMAT) throw new NewerFormat(`Dossiers are stored in format ${format}.`);

  const allKeys = await storage.getAllKeys();
  const shelf: ShelfContents = {
    dossiers: new Table(),
    drafts: new Table(),
    tags: new Table(),
    setAside: [],
    litter: [],
  };

  async function readRows<Kind extends RowKind>(kind: Kind, unreadable = shelf.setAside) {
    const rows = new Map<string, RowValue<Kind>>();
    const keysOfKind = allKeys.filter((key) => isKeyOf(kind, key));
    for (const keys of chunk(keysOfKind, MAX_KEYS_PER_CALL)) {
      const texts = await readTexts(storage, keys);
      for (const key of keys) {
        const text = texts[key] ?? '';
        const value = decodeRow(kind, text);
        if (value) rows.set(key, value);
        else (text === TOMBSTONE ? shelf.litter : unreadable).push(key);
      }
    }
    return rows;
  }

  /** A row that was unreadable for a while may have gained a successor. The later one opens; neither is lost. */
  function place<Row extends Stored<Dossier | Draft>>(byQuestion: Table<Row>, row: Row) {
    const rival = byQuestion.row(row.value.question.id);
    const [later, earlier] = rival && rival.value.updatedAt > row.value.updatedAt ? [rival, row] : [row, rival];
    byQuestion.set(row.value.question.id, later);
    if (earlier) shelf.setAside.push(earlier.key);
  }

  // An unreadable revision is reported through the dossier that needs it.
  const revisions = await readRows('revision', []);
  for (const [key, { revisionKeys, ...rest }] of await readRows('dossier')) {
    const [first, ...later] = revisionKeys.map((revisionKey) => revisions.get(revisionKey));
    if (first && later.every((revision) => revision !== undefined)) {
      place(shelf.dossiers, { key, revisionKeys, value: { ...rest, revisions: [first, ...later] } });
    } else {
      shelf.setAside.push(key);
    }
    for (const revisionKey of revisionKeys) revisions.delete(revisionKey);
  }
  for (const [key, value] of await readRows('draft')) place(shelf.drafts, { key, value });
  for (const [key, value] of await readRows('tag')) shelf.tags.set(value.id, { key, value });

  // Unclaimed revisions may belong to a dossier that could not be read.
  if (shelf.setAside.length === 0) shelf.litter = [...shelf.litter, ...revisions.keys()];
  return shelf;
}
