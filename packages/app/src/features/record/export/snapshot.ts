import type { Dossier, Tag } from '@foreword/domain/dossier';
import type { Instant } from '@foreword/domain/time';
import type { RecordServices } from '../task/stages';

import { toInstant } from '@foreword/domain/time';

/** The contents of an export. */
export interface RecordSnapshot {
  exportedAt: Instant;
  tags: Tag[];
  dossiers: Dossier[];
}

const compareByCreation = (a: Dossier, b: Dossier) =>
  Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt);

/** Rejects if the store cannot be opened, so an unreadable store is never exported as an empty one. */
export async function takeSnapshot({ dossiers, clock }: RecordServices): Promise<RecordSnapshot> {
  await dossiers.load();
  return {
    exportedAt: toInstant(clock.now()),
    tags: dossiers.$tags.get(),
    dossiers: [...dossiers.$all.get()].sort(compareByCreation),
  };
}
