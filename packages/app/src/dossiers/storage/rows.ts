import { v4 as uuid } from 'uuid';
import { z } from 'zod';

import { dossierSchema, draftSchema, revisionSchema, tagSchema } from '@foreword/domain/dossier';
import { MAX_VALUE_LENGTH } from '../../ports/storage';

export const FORMAT_KEY = 'format';
export const FORMAT = '1';

/** Storage cannot set and remove in one transaction, so a batch overwrites what it removes with this. */
export const TOMBSTONE = '"removed"';

const ROW_SCHEMAS = {
  dossier: dossierSchema.omit({ revisions: true }).extend({ revisionKeys: z.array(z.string()) }),
  revision: revisionSchema,
  draft: draftSchema,
  tag: tagSchema,
};

export type RowKind = keyof typeof ROW_SCHEMAS;
export type RowValue<Kind extends RowKind> = z.infer<(typeof ROW_SCHEMAS)[Kind]>;

export class RowTooLarge extends Error {}

/** A key owes nothing to its content, so no save or restore can land on a row that could not be read. */
export const newKey = (kind: RowKind): string => `${kind}:${uuid()}`;

export const isKeyOf = (kind: RowKind, key: string): boolean => key.startsWith(`${kind}:`);

/** Checks on the way out too: a row that could not be read back is never written. */
export function encodeRow<Kind extends RowKind>(kind: Kind, value: RowValue<Kind>): string {
  const text = JSON.stringify(ROW_SCHEMAS[kind].parse(value));
  if (text.length > MAX_VALUE_LENGTH) throw new RowTooLarge(`A ${kind} of ${text.length} characters is too large.`);
  return text;
}

export function decodeRow<Kind extends RowKind>(kind: Kind, text: string): RowValue<Kind> | undefined {
  try {
    return ROW_SCHEMAS[kind].parse(JSON.parse(text)) as RowValue<Kind>;
  } catch {
    return undefined;
  }
}
