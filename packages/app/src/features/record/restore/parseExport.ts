import type { OnProgress } from '../../../ports/files';
import type { RecordSnapshot } from '../export/snapshot';

import { z } from 'zod';

import { tagNameRule, tagSchema } from '@foreword/domain/dossier';
import { mapInBatches } from '../../../dossiers/mapInBatches';
import { RecordFileError } from '../errors';
import { dossierDecoder, EXPORT_FORMAT, EXPORT_VERSION, timestampSchema } from '../exportFormat';
import { checkDossierCount } from '../limits';

type Path = PropertyKey[];

const signatureSchema = z.object({ format: z.literal(EXPORT_FORMAT) });
const versionSchema = z.object({ version: z.int().positive() });
const envelopeSchema = z.object({
  exportedAt: timestampSchema,
  tags: z.array(tagSchema.extend({ name: tagNameRule })),
  dossiers: z.array(z.unknown()),
});

function parseJson(text: string): unknown {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') throw new RecordFileError({ reason: 'empty' });
  if (!json.startsWith('{')) throw new RecordFileError({ reason: 'foreign' });
  try {
    return JSON.parse(json);
  } catch {
    throw new RecordFileError({ reason: 'damagedJson' });
  }
}

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, path: Path = []): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issuePath = [...path, ...(result.error.issues[0]?.path ?? [])];
  throw new RecordFileError({ reason: 'invalidValue', path: z.core.toDotPath(issuePath) });
}

function createUniquenessCheck() {
  const seenIds = new Set<string>();
  return (id: string, path: Path) => {
    if (seenIds.has(id)) throw new RecordFileError({ reason: 'duplicateValue', path: z.core.toDotPath(path) });
    seenIds.add(id);
  };
}

/** Validates all of `text`. Rejects with a `RecordFileError` that names the first problem. */
export async function parseExport(text: string, onProgress: OnProgress): Promise<RecordSnapshot> {
  const json = parseJson(text);
  if (!signatureSchema.safeParse(json).success) throw new RecordFileError({ reason: 'foreign' });
  if (parseValue(versionSchema, json).version > EXPORT_VERSION) throw new RecordFileError({ reason: 'newerVersion' });

  const { exportedAt, tags, dossiers } = parseValue(envelopeSchema, json);
  checkDossierCount(dossiers.length);

  const checkUnique = createUniquenessCheck();
  tags.forEach(({ id }, index) => checkUnique(id, ['tags', index, 'id']));

  function parseDossier(value: unknown, dossierIndex: number) {
    const path = ['dossiers', dossierIndex];
    const dossier = parseValue(dossierDecoder, value, path);
    checkUnique(dossier.question.id, [...path, 'questionId']);
    dossier.clippings.forEach(({ id }, index) => checkUnique(id, [...path, 'clippings', index, 'id']));
    return dossier;
  }
  return { exportedAt, tags, dossiers: await mapInBatches(dossiers, parseDossier, onProgress) };
}
