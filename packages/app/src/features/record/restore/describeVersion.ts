import type { DateFormats } from '../../../format/dates';
import type { ComparedField, DossierVersion } from './differences';

import { takeWhile } from 'es-toolkit';

import { latestRevision } from '@foreword/domain/dossier';
import { dotted } from '../../../format/question';
import { strings } from '../../../strings';

const words = strings.record.restore.conflicts;

/** How many unchanged words precede the first changed one in an excerpt. */
const CONTEXT_WORD_COUNT = 3;

function formatField(field: ComparedField, { dossier, tagNames }: DossierVersion, dates: DateFormats): string {
  const revision = latestRevision(dossier);
  switch (field) {
    case 'reading':
    case 'conviction':
    case 'counterpoint':
      return String(revision[field]);
    case 'weight':
      return strings.common.weight[revision.weight];
    case 'horizon':
      return dates.fullDate(dossier.horizon);
    case 'thesis':
      return dossier.thesis;
    case 'citations':
      return dotted(...dossier.citations.flatMap(({ title, url, note }) => [title, url, note])) || words.none;
    case 'tags':
      return dotted(...tagNames) || words.none;
    case 'clippings':
      return dotted(String(dossier.clippings.length), ...dossier.clippings.map(({ caption }) => caption));
    case 'revisions':
      return words.revisionCount(dossier.revisions.length);
    case 'state':
      return strings.common.status[dossier.settlement?.result ?? (dossier.voidedByReader ? 'void' : 'open')];
  }
}

/** Drops the prefix that `text` shares with `otherText`, so that the change is visible in a short excerpt. */
function skipCommonPrefix(text: string, otherText: string): string {
  const tokens = text.split(/\s+/);
  const otherTokens = otherText.split(/\s+/);
  const commonCount = takeWhile(tokens, (token, index) => token === otherTokens[index]).length;
  const startIndex = commonCount - CONTEXT_WORD_COUNT;
  return startIndex > 0 ? `…${tokens.slice(startIndex).join(' ')}` : tokens.join(' ');
}

/** Returns a label and a value of `version` for each of the `fields` in which it differs from `otherVersion`. */
export const describeVersion = (
  version: DossierVersion,
  otherVersion: DossierVersion,
  fields: ComparedField[],
  dates: DateFormats,
) =>
  fields.map((field) => ({
    label: words.fields[field],
    value: skipCommonPrefix(formatField(field, version, dates), formatField(field, otherVersion, dates)),
  }));
