import type { Dossier } from '@foreword/domain/dossier';

import { isEqual } from 'es-toolkit';

import { latestRevision } from '@foreword/domain/dossier';

/** One side of a comparison: a dossier with the names of its tags. */
export interface DossierVersion {
  dossier: Dossier;
  tagNames: string[];
}

/** What the reader wrote. Data from the source is left out, because the next settlement check updates it. */
const FIELD_GETTERS = {
  reading: ({ dossier }) => latestRevision(dossier).reading,
  conviction: ({ dossier }) => latestRevision(dossier).conviction,
  weight: ({ dossier }) => latestRevision(dossier).weight,
  horizon: ({ dossier }) => dossier.horizon,
  thesis: ({ dossier }) => dossier.thesis,
  counterpoint: ({ dossier }) => latestRevision(dossier).counterpoint,
  citations: ({ dossier }) => dossier.citations,
  tags: ({ tagNames }) => tagNames,
  // An import can assign a clipping a new id.
  clippings: ({ dossier }) => dossier.clippings.map(({ id, ...content }) => content),
  revisions: ({ dossier }) => dossier.revisions,
} satisfies Record<string, (version: DossierVersion) => unknown>;

type WrittenField = keyof typeof FIELD_GETTERS;
export type ComparedField = WrittenField | 'state';

const WRITTEN_FIELDS = Object.keys(FIELD_GETTERS) as WrittenField[];

/** A result that only the phone has is simply newer. One that only the file has may no longer be available. */
function isStateDifferent(phone: Dossier, file: Dossier): boolean {
  if (file.settlement) return file.settlement.result !== phone.settlement?.result;
  return !phone.settlement && file.voidedByReader !== phone.voidedByReader;
}

export function findDifferences(phone: DossierVersion, file: DossierVersion): ComparedField[] {
  const fields = WRITTEN_FIELDS.filter((field) => !isEqual(FIELD_GETTERS[field](phone), FIELD_GETTERS[field](file)));
  return isStateDifferent(phone.dossier, file.dossier) ? [...fields, 'state'] : fields;
}
