import type { Entry } from '@foreword/domain/dossier';
import type { DateFormats } from '../../../format/dates';

import { pick } from 'es-toolkit';

import { isBlank, LOCKING_FIELDS } from '@foreword/domain/dossier';
import { dotted } from '../../../format/question';
import { strings } from '../../../strings';

/** What a locked dossier no longer offers for editing. */
const FORECAST_FIELDS = [...LOCKING_FIELDS, 'horizon'] as const;

/** In words, what was typed into the forecast but not saved before it locked. Empty if nothing was. */
export function describeLateChanges(entry: Entry, saved: Entry, dates: DateFormats): string {
  const { forecast, horizon, counterpoint } = strings.editor;
  function isNew(field: (typeof FORECAST_FIELDS)[number]) {
    const typed = String(entry[field]).trim();
    return !isBlank(typed) && typed !== String(saved[field]).trim();
  }
  const figures = dotted(
    isNew('reading') && forecast.reading(entry.reading.trim()),
    isNew('conviction') && forecast.conviction(entry.conviction),
    isNew('weight') && strings.common.weight[entry.weight],
    isNew('horizon') && horizon.named(dates.fullDate(entry.horizon)),
  );
  const prose = isNew('counterpoint') && `${counterpoint.title}: ${entry.counterpoint.trim()}`;
  return [figures, prose].filter(Boolean).join('\n');
}

export const revertLateChanges = (entry: Entry, saved: Entry): Entry => ({
  ...entry,
  ...pick(saved, FORECAST_FIELDS),
});

/** The entry as a locked dossier can take it: the forecast as it was saved, and the late changes as a note. */
export function moveLateChangesToThesis(entry: Entry, saved: Entry, dates: DateFormats): Entry {
  const changes = describeLateChanges(entry, saved, dates);
  const note = changes && `\n\n${strings.editor.late.noteHeading}\n${changes}`;
  return { ...revertLateChanges(entry, saved), thesis: entry.thesis + note };
}
