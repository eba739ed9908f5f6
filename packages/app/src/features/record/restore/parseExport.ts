import type { OnProgress } from '../../../ports/files';
import type { RecordSnapshot } from '../export/snapshot';

import { z } from 'zod';

import { LIMITS, tagNameRule, tagSchema } from '@foreword/domain/dossier';
import { mapInBatches } from '../../../dossiers/mapInBatches';
import { RecordFileError } from '../errors';
import { dossierDecoder, EXPORT_FORMAT, EXPORT_VERSION, timestampSchema } from '../exportFormat';
import { checkDossierCount } from '../limits';

type Path = PropertyKey[];

const signatureSchema = z.object({ format: z.literal(EXPORT_FORMAT) });
const versionSchema = z.object({ version: z.int().positive() });
const tagNameSchema = z
  .string()
  .transform((name) => tagNameRule.safeParse(name).data)
  .pipe(z.string(`Expected 1 to ${LIMITS.tagName} characters`));
const envelopeSchema = z.object({
  exportedAt: timestampSchema,
  tags: z.array(tagSchema.extend({ name: tagNameSchema })),
  dossiers: z.array(z.unknown()),
});

function parseJson(text: string): unknown {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') throw new RecordFileError({ reason: 'empty' });
  try {
    return JSON.parse(json);
  } catch {
    const resemblesExport = json.startsWith('{') || json.includes(EXPORT_FORMAT);
    throw new RecordFileError({ reason: resemblesExport ? 'damagedJson' : 'foreign' });
  }
}

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, path: Path = []): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issue = result.error.issues[0]!;
  const issuePath = z.core.toDotPath([...path, ...issue.path]);
  throw new RecordFileError({ reason: 'invalidValue', path: issuePath, detail: issue.message });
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
