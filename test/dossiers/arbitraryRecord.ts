import fc from 'fast-check';

import { CONVICTIONS, tagIdentity, tagNameRule, WEIGHTS } from '@foreword/domain/dossier';
import { CATEGORIES } from '@foreword/domain/market';

const object = (fields) => fc.record(fields, { noNullPrototype: true });
const nullable = (arbitrary) => fc.option(arbitrary, { freq: 2 });

const id = fc.noShrink(fc.noBias(fc.uuid({ version: 4 })));
const awkwardCharacter = fc.constantFrom('"', '\\', '\r', '\n', '\0', '\uFEFF', '\u2028', '\uD83D', ']}', ' ');
const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: awkwardCharacter }));
const points = fc.integer({ min: 0, max: 100 });
const instant = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const tagName = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 8 })
  .filter((name) => tagNameRule.safeParse(name).data === name);

const question = object({
  id: fc.nat(9).map((number) => `kalshi:Q-${number}`),
  eventId: fc.nat().map((number) => `polymarket:${number}`),
  source: fc.constantFrom('primary', 'secondary'),
  category: fc.constantFrom(...CATEGORIES),
  title: text,
  outcomeLabel: text,
  sideNames: nullable(object({ yes: text, no: text })),
  closeTime: nullable(instant),
  rulesText: text,
  fetchedAt: instant,
});

const revision = object({
  savedAt: instant,
  reading: points,
  conviction: fc.constantFrom(...CONVICTIONS),
  weight: fc.constantFrom(...WEIGHTS),
  counterpoint: text,
  market: nullable(object({ price: points, ageMs: fc.nat() })),
});

const settlement = object({
  result: fc.constantFrom('yes', 'no', 'void'),
  tradingEndedAt: instant,
  settledAt: instant,
  scoredAt: instant,
  final: fc.boolean(),
});

const pixels = fc.integer({ min: 1, max: 4000 });
const clipping = object({ id, width: pixels, height: pixels, caption: text, createdAt: instant });
const citation = object({ id, title: text, url: nullable(fc.webUrl()), note: text });

const createDossierArbitrary = (tags) =>
  object({
    id,
    question,
    revisions: fc.array(revision, { minLength: 1, maxLength: 4 }),
    horizon: instant.map((value) => value.slice(0, 10)),
    thesis: text,
    citations: fc.array(citation, { maxLength: 3 }),
    tagIds: fc.shuffledSubarray(tags.map((tag) => tag.id)),
    clippings: fc.array(clipping, { maxLength: 2 }),
    createdAt: instant,
    updatedAt: instant,
    counterpointLockedAt: nullable(instant),
    settlement: nullable(settlement),
    resultChange: fc.constantFrom(null, 'corrected', 'withdrawn'),
    resultUnseen: fc.boolean(),
    changedRulesText: nullable(text),
    unlisted: fc.boolean(),
    voidedByReader: fc.boolean(),
  });

/** Any dossiers and tags that the store accepts. Question ids come from a small set, so two records tend to overlap. */
export const arbitraryRecord = fc
  .uniqueArray(object({ id, name: tagName }), { maxLength: 4, selector: ({ name }) => tagIdentity(name) })
  .chain((tags) =>
    object({
      tags: fc.constant(tags),
      dossiers: fc.uniqueArray(createDossierArbitrary(tags), {
        minLength: 1,
        maxLength: 6,
        selector: (d) => d.question.id,
      }),
      photoBytes: fc.uint8Array({ maxLength: 64 }),
    }),
  );
