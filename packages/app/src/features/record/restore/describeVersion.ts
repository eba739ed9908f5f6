import type { DateFormats } from '../../../format/dates';
import type { ComparedField, DossierVersion } from './differences';

import { latestRevision } from '@foreword/domain/dossier';
import { dotted } from '../../../format/question';
import { strings } from '../../../strings';
import { skipCommonPrefix } from './excerpt';

const words = strings.record.restore.conflicts;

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
