import type { Clipping, Dossier, Entry, Subject, Tag } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';
import type { CroppedPhoto } from '../ports/photos';
import type { ClippingFiles } from './storage/clippingFiles';
import type { Shelf } from './storage/shelf';

import { uniq } from 'es-toolkit';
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
  const { tags: names, ...fields } = entryRules(now, saved?.horizon).parse(entry);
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
  await clippingFiles.release(question.id);
  return dossier;
}

/** Deletes no files, since the editor may be ahead of the entry that it sent. Saving or discarding does. */
export async function saveDraft({ shelf, clippingFiles, now }: Desk, question: Subject, entry: Entry) {
  const clippings = clippingFiles.present(question.id, entry.clippings);
  await shelf.write({
    draft: { question: subjectOf(question), entry: { ...entry, clippings }, updatedAt: toInstant(now) },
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
  await clippingFiles.release(questionId);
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
  for (const id of questionIds) await clippingFiles.release(id);
}

export async function removeAll(desk: Desk) {
  const records = [...desk.shelf.dossiers.all(), ...desk.shelf.drafts.all()];
  await remove(desk, uniq(records.map(({ question }) => question.id)));
}

export async function renameTag({ shelf }: Desk, id: string, typed: string) {
  const name = tagNameRule.parse(typed);
  const isTaken = shelf.tags.all().some((tag) => tag.id !== id && tagIdentity(tag.name) === tagIdentity(name));
  if (isTaken) throw new TagNameTaken();
  await shelf.write({ tags: [{ id, name }] });
}

/** One row goes, however many dossiers carry the tag: an id that names no tag is no link. */
export const removeTag = ({ shelf }: Desk, id: string) => shelf.remove('tag', id);
