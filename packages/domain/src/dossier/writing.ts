import type { Question } from '../market';
import type { Instant } from '../time';
import type { Dossier, Revision, Subject } from './records';
import type { ValidEntry } from './validation';

import { pick } from 'es-toolkit';

import { DAY, HOUR, toInstant } from '../time';
import { subjectOf } from './records';
import { latestRevision } from './revisions';

export const LOCKING_FIELDS = ['reading', 'conviction', 'weight', 'counterpoint'] as const;
const NOTE_FIELDS = ['horizon', 'thesis', 'citations', 'tagIds', 'clippings'] as const;

/** A save that would put a forecast on a question whose result is known. */
export class ForecastLocked extends Error {}

export interface Save {
  content: Omit<ValidEntry, 'tags'> & { tagIds: string[] };
  /** The latest record of the question, where the phone has one. */
  market: Pick<Question, 'status' | 'yesPrice' | 'fetchedAt'> | undefined;
  now: number;
}

/** The device clock can be slow or set back, so a save never precedes the newest record or `previousSaveAt`. */
function getSaveTime({ now, market }: Save, question: Subject, previousSaveAt?: Instant): number {
  const recordTime = Math.max(Date.parse(question.fetchedAt), market ? Date.parse(market.fetchedAt) : 0);
  const previousTime = previousSaveAt ? Date.parse(previousSaveAt) : 0;
  // Without this exception, one save on a clock set far ahead would date every later revision after the close.
  const isClockConfirmed = Math.abs(now - recordTime) <= HOUR;
  const isPreviousTimeWrong = isClockConfirmed && previousTime - now > DAY;
  return Math.max(now, recordTime, isPreviousTimeWrong ? 0 : previousTime);
}

/** The price in `market` with its age at `time`. Null if there is no record or no price. */
export const takePriceSnapshot = (market: Save['market'], time: number): Revision['market'] =>
  market && market.yesPrice !== null ? { price: market.yesPrice, ageMs: time - Date.parse(market.fetchedAt) } : null;

function revise({ content, market }: Save, time: number, previous?: Revision): Revision {
  return {
    savedAt: toInstant(time),
    ...pick(content, LOCKING_FIELDS),
    // Mending a typo never changes what the reader is measured against.
    market: previous?.reading === content.reading ? previous.market : takePriceSnapshot(market, time),
  };
}

export function openDossier(id: string, question: Subject, save: Save): Dossier {
  if (save.market?.status === 'settled') throw new ForecastLocked('A settled question takes no new dossier.');
  const time = getSaveTime(save, question);
  return {
    id,
    question: subjectOf(question),
    revisions: [revise(save, time)],
    ...pick(save.content, NOTE_FIELDS),
    createdAt: toInstant(time),
    updatedAt: toInstant(time),
    counterpointLockedAt: null,
    settlement: null,
    resultChange: null,
    resultUnseen: false,
    changedRulesText: null,
    unlisted: false,
    voidedByReader: false,
  };
}

export function amendDossier(dossier: Dossier, save: Save): Dossier {
  const previous = latestRevision(dossier);
  const isRevised = LOCKING_FIELDS.some((field) => save.content[field] !== previous[field]);
  const isLocked = dossier.counterpointLockedAt !== null || save.market?.status === 'settled';
  if (isRevised && isLocked) throw new ForecastLocked('The forecast locked when its question settled.');

  const time = getSaveTime(save, dossier.question, dossier.updatedAt);
  return {
    ...dossier,
    ...pick(save.content, NOTE_FIELDS),
    revisions: isRevised ? [...dossier.revisions, revise(save, time, previous)] : dossier.revisions,
    updatedAt: toInstant(time),
  };
}
