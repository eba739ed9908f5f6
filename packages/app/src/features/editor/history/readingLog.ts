import type { Dossier, Revision } from '@foreword/domain/dossier';

import { isAfterClose, verdictOf } from '@foreword/domain/dossier';
import { dotted } from '../../../format/question';
import { strings } from '../../../strings';
import { staleAge } from '../wording';

const { revisions: words, forecast } = strings.editor;

export interface LogEntry {
  revision: Revision;
  mark: 'scored' | 'first' | 'latest' | undefined;
  isAfterClose: boolean;
  /** What the figures alone do not show. */
  note: string;
}

const changesBetween = (before: Revision, after: Revision) =>
  dotted(
    after.conviction !== before.conviction && forecast.conviction(after.conviction),
    after.weight !== before.weight && strings.common.weight[after.weight],
    after.counterpoint !== before.counterpoint && words.newCounterpoint,
  );

/** A dossier's revisions, newest first. */
export function readingLog(dossier: Dossier): LogEntry[] {
  const verdict = verdictOf(dossier);

  function markOf(revision: Revision): LogEntry['mark'] {
    if (verdict.kind === 'scored' && verdict.revision === revision) return 'scored';
    if (revision === dossier.revisions[0]) return 'first';
    return verdict.kind === 'open' && revision === dossier.revisions.at(-1) ? 'latest' : undefined;
  }

  return dossier.revisions
    .map((revision, index) => {
      const before = dossier.revisions[index - 1];
      const isLate = isAfterClose(dossier, revision);
      const age = staleAge(revision);
      const note = dotted(
        isLate && words.afterClose,
        before && changesBetween(before, revision),
        age && words.stalePrice(age),
      );
      return { revision, mark: markOf(revision), isAfterClose: isLate, note };
    })
    .reverse();
}
