import type { Clipping, Dossier, Entry, Subject, Tag } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';
import type { OnProgress } from '../ports/files';
import type { CroppedPhoto } from '../ports/photos';
import type { ClippingFiles } from './storage/clippingFiles';
import type { Shelf } from './storage/shelf';

import { chunk, uniq, uniqBy } from 'es-toolkit';
import { v4 as uuid } from 'uuid';

import { amendDossier, entryRules, openDossier, subjectOf, tagIdentity, tagNameRule } from '@foreword/domain/dossier';
import { toInstant } from '@foreword/domain/time';

/** What a change works on. The store hands it to one change at a time. */
export interface Desk {
  shelf: Shelf;
  clippingFiles: ClippingFiles;
  now: number;
}

export class TagNameTaken extends Error {}

const QUESTIONS_PER_PROGRESS_STEP = 200;

/** The tag that each name stands for, and those among them that do not exist yet. */
function resolveTags(shelf: Shelf, names: string[]): { tags: Tag[]; created: Tag[] } {
  const known = new Map(shelf.tags.all().map((tag) => [tagIdentity(tag.name), tag]));
  const tags = names.map((name) => known.get(tagIdentity(name)) ?? { id: uuid(), name });
  return { tags, created: tags.filter(({ id }) => !shelf.tags.get(id)) };
}

/** `market` is the latest record of the question, where the phone has one. */
export async function save(desk: Desk, question: Subject, entry: Entry, market: Question | undefined) {
  const { shelf, clippingFiles, now } = desk;
  const saved = shelf.dossiers.get(question.id);
  const { tags: names, ...fields } = entryRules(now, saved).parse(entry);
  const { tags, created } = resolveTags(shelf, names);
  const content = {
    ...fields,
    tagIds: tags.map(({ id }) => id),
    clippings: clippingFiles.present(question.id, fields.clippings),
  };
  const dossier = saved
    ? amendDossier(saved, { content, market, now })
    : openDossier(uuid(), question, { content, market, now });

  await shelf.write({ tags: created, dossiers: [dossier], endsDraftOf: question.id });
  await clippingFiles.removeUnused([question.id]);
  return dossier;
}

/** Deletes no files, since the editor may be ahead of the entry that it sent. Saving or discarding does. */
export async function saveDraft({ shelf, clippingFiles, now }: Desk, question: Subject, entry: Entry) {
  const clippings = clippingFiles.present(question.id, entry.clippings);
  await shelf.write({
    drafts: [{ question: subjectOf(question), entry: { ...entry, clippings }, updatedAt: toInstant(now) }],
  });
}

/** Moves the photo into the clippings folder and stores the draft with it. */
export async function addClipping(desk: Desk, question: Subject, entry: Entry, photo: CroppedPhoto) {
  const { width, height } = photo;
  const clipping: Clipping = { id: uuid(), width, height, caption: '', createdAt: toInstant(desk.now) };
  await desk.clippingFiles.take(question.id, clipping.id, photo);
  await saveDraft(desk, question, { ...entry, clippings: [...entry.clippings, clipping] });
  return clipping;
}

export async function discardDraft({ shelf, clippingFiles }: Desk, questionId: string) {
  await shelf.remove('draft', questionId);
  await clippingFiles.removeUnused([questionId]);
}

/** Applies one of the domain's rules to these questions' dossiers, and writes only those that it changed. */
export async function update({ shelf, now }: Desk, questionIds: string[], rule: (of: Dossier, now: number) => Dossier) {
  const dossiers = uniq(questionIds).flatMap((id) => {
    const before = shelf.dossiers.get(id);
    const after = before && rule(before, now);
    return after && after !== before ? [after] : [];
  });
  await shelf.write({ dossiers });
}

/** Deletes these questions' dossiers with their drafts and photos. Tags remain. */
export async function remove({ shelf, clippingFiles }: Desk, questionIds: string[]) {
  await shelf.removeQuestions(questionIds);
  await clippingFiles.removeUnused(questionIds);
}

export async function removeAll(desk: Desk, onProgress?: OnProgress) {
  const records = [...desk.shelf.dossiers.all(), ...desk.shelf.drafts.all()];
  const batches = chunk(uniq(records.map(({ question }) => question.id)), QUESTIONS_PER_PROGRESS_STEP);
  for (const [index, questionIds] of batches.entries()) {
    await remove(desk, questionIds);
    onProgress?.((index + 1) / batches.length);
  }
}

/** Drafts hold tags by name, so saving one would otherwise create the old tag again. */
async function replaceTagInDrafts(shelf: Shelf, oldName: string, newNames: string[]) {
  const isOldName = (name: string) => tagIdentity(name) === tagIdentity(oldName);
  for (const draft of shelf.drafts.all().filter(({ entry }) => entry.tags.some(isOldName))) {
    const tags = draft.entry.tags.flatMap((name) => (isOldName(name) ? newNames : name));
    await shelf.write({ drafts: [{ ...draft, entry: { ...draft.entry, tags: uniqBy(tags, tagIdentity) } }] });
  }
}

export async function renameTag({ shelf }: Desk, id: string, inputName: string) {
  const name = tagNameRule.parse(inputName);
  const isTaken = shelf.tags.all().some((tag) => tag.id !== id && tagIdentity(tag.name) === tagIdentity(name));
  if (isTaken) throw new TagNameTaken();
  const oldTag = shelf.tags.get(id);
  if (!oldTag) return;
  await shelf.write({ tags: [{ id, name }] });
  await replaceTagInDrafts(shelf, oldTag.name, [name]);
}

/** Removes only the tags' own rows: dossiers keep the ids, and an id without a tag is ignored. */
export async function removeTags({ shelf }: Desk, ids: string[]) {
  for (const tag of ids.flatMap((id) => shelf.tags.get(id) ?? [])) {
    await shelf.remove('tag', tag.id);
    await replaceTagInDrafts(shelf, tag.name, []);
  }
}
