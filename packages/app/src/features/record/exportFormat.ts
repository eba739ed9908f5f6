import type { Dossier, Revision } from '@foreword/domain/dossier';

import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import {
  citationSchema,
  clippingSchema,
  convictionSchema,
  latestRevision,
  LIMITS,
  settlementSchema,
  stateOf,
  subjectSchema,
  weightSchema,
} from '@foreword/domain/dossier';
import { marketIdSchema, pointsSchema, sourceRoleSchema } from '@foreword/domain/market';
import { calendarDateSchema, instantSchema, toInstant } from '@foreword/domain/time';
import { filesOfClipping } from '../../dossiers/storage/clippingFiles';

export const EXPORT_FORMAT = 'foreword-dossiers';
export const EXPORT_VERSION = 1;
/** The export's file name inside a backup. */
export const BACKUP_JSON_NAME = 'dossiers.json';

/** Without an offset a timestamp would mean a different instant in each time zone. */
const TIME_WITH_OFFSET = /:[\d.]+(Z|[+-]\d\d(:?\d\d)?)$/;

/** Some JSON formatters, such as PowerShell's, rewrite timestamps in another ISO 8601 form. */
const rewrittenTimestampSchema = z
  .string()
  .regex(TIME_WITH_OFFSET)
  .transform((text) => parseISO(text))
  .pipe(z.date())
  .transform(toInstant)
  .pipe(instantSchema);

export const timestampSchema = z.union([instantSchema, rewrittenTimestampSchema]);

const exportedRevisionSchema = z.object({
  reading: pointsSchema,
  conviction: convictionSchema,
  weight: weightSchema,
  counterpoint: z.string(),
  marketPriceAtSave: pointsSchema.nullable(),
  marketPriceAgeMs: z.int().nonnegative(),
  revisedAt: timestampSchema,
});
type ExportedRevision = z.infer<typeof exportedRevisionSchema>;

/** The latest revision is inlined, so that each value appears once and an edit to it is never ignored. */
const exportedDossierSchema = exportedRevisionSchema.extend({
  id: z.uuid(),
  questionId: marketIdSchema,
  source: sourceRoleSchema,
  questionTitleSnapshot: z.string(),
  horizon: calendarDateSchema,
  thesis: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  counterpointLockedAt: timestampSchema.nullable(),
  state: z.enum(['open', 'settled', 'void']),
  result: settlementSchema.shape.result.nullable(),
  scoredAt: timestampSchema.nullable(),
  settledAt: timestampSchema.nullable(),
  tradingEndedAt: timestampSchema.nullable(),
  resultFinal: z.boolean(),
  resultChange: z.enum(['corrected', 'withdrawn']).nullable(),
  resultUnseen: z.boolean(),
  voidedByReader: z.boolean(),
  question: subjectSchema.omit({ id: true, source: true, title: true }).extend({
    closeTime: timestampSchema.nullable(),
    fetchedAt: timestampSchema,
    changedRulesText: z.string().nullable(),
    unlisted: z.boolean(),
  }),
  earlierRevisions: z.array(exportedRevisionSchema),
  citations: z.array(citationSchema).max(LIMITS.citations),
  dossierTags: z.array(z.object({ tagId: z.uuid() })).max(LIMITS.tags),
  clippings: z.array(clippingSchema.extend({ createdAt: timestampSchema })).max(LIMITS.clippings),
});
type ExportedDossier = z.infer<typeof exportedDossierSchema>;

const encodeRevision = (revision: Revision): ExportedRevision => ({
  reading: revision.reading,
  conviction: revision.conviction,
  weight: revision.weight,
  counterpoint: revision.counterpoint,
  marketPriceAtSave: revision.market?.price ?? null,
  marketPriceAgeMs: revision.market?.ageMs ?? 0,
  revisedAt: revision.savedAt,
});

const decodeRevision = (exported: ExportedRevision): Revision => ({
  savedAt: exported.revisedAt,
  reading: exported.reading,
  conviction: exported.conviction,
  weight: exported.weight,
  counterpoint: exported.counterpoint,
  market:
    exported.marketPriceAtSave === null
      ? null
      : { price: exported.marketPriceAtSave, ageMs: exported.marketPriceAgeMs },
});

/** `dossierId` and `fileUri` are written for other programs. Decoding ignores them, so a file never chooses a path. */
export function encodeDossier(dossier: Dossier): ExportedDossier {
  const { id: dossierId, settlement } = dossier;
  const { id: questionId, source, title, ...question } = dossier.question;
  return {
    id: dossierId,
    questionId,
    source,
    questionTitleSnapshot: title,
    ...encodeRevision(latestRevision(dossier)),
    horizon: dossier.horizon,
    thesis: dossier.thesis,
    createdAt: dossier.createdAt,
    updatedAt: dossier.updatedAt,
    counterpointLockedAt: dossier.counterpointLockedAt,
    state: stateOf(dossier),
    result: settlement?.result ?? null,
    scoredAt: settlement?.scoredAt ?? null,
    settledAt: settlement?.settledAt ?? null,
    tradingEndedAt: settlement?.tradingEndedAt ?? null,
    resultFinal: settlement?.final ?? false,
    resultChange: dossier.resultChange,
    resultUnseen: dossier.resultUnseen,
    voidedByReader: dossier.voidedByReader,
    question: { ...question, changedRulesText: dossier.changedRulesText, unlisted: dossier.unlisted },
    earlierRevisions: dossier.revisions.slice(0, -1).map(encodeRevision),
    citations: dossier.citations.map((citation) => ({ dossierId, ...citation })),
    dossierTags: dossier.tagIds.map((tagId) => ({ dossierId, tagId })),
    clippings: dossier.clippings.map((clipping) => ({
      dossierId,
      fileUri: filesOfClipping(clipping.id).image.name,
      ...clipping,
    })),
  };
}

function decodeDossier(exported: ExportedDossier): Dossier {
  const { result, scoredAt, settledAt, tradingEndedAt, resultFinal } = exported;
  const { changedRulesText, unlisted, ...question } = exported.question;
  const [firstRevision = exported, ...laterRevisions] = [...exported.earlierRevisions, exported];
  return {
    id: exported.id,
    question: { id: exported.questionId, source: exported.source, title: exported.questionTitleSnapshot, ...question },
    revisions: [decodeRevision(firstRevision), ...laterRevisions.map(decodeRevision)],
    horizon: exported.horizon,
    thesis: exported.thesis,
    citations: exported.citations,
    tagIds: exported.dossierTags.map(({ tagId }) => tagId),
    clippings: exported.clippings,
    createdAt: exported.createdAt,
    updatedAt: exported.updatedAt,
    counterpointLockedAt: exported.counterpointLockedAt,
    settlement:
      result && scoredAt && settledAt && tradingEndedAt
        ? { result, scoredAt, settledAt, tradingEndedAt, final: resultFinal }
        : null,
    resultChange: exported.resultChange,
    resultUnseen: exported.resultUnseen,
    changedRulesText,
    unlisted,
    voidedByReader: exported.voidedByReader,
  };
}

/** Validates and decodes one element of an export's `dossiers`. */
export const dossierDecoder = exportedDossierSchema.transform((exported, context) => {
  const dossier = decodeDossier(exported);
  if (exported.result && !dossier.settlement) {
    context.addIssue({ code: 'custom', path: ['result'], message: 'Requires scoredAt, settledAt and tradingEndedAt' });
  } else if (stateOf(dossier) !== exported.state) {
    context.addIssue({ code: 'custom', path: ['state'], message: 'Disagrees with result and voidedByReader' });
  }
  return dossier;
});
