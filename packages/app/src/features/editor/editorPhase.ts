import type { Dossier } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';

/**
 * What the editor can still save:
 * - `open`: everything.
 * - `closed`: everything, but a new revision is not scored.
 * - `locked`: the notes, not the forecast.
 * - `draftOnly`: a draft, because the question settled before a dossier was saved.
 */
export type EditorPhase = 'open' | 'closed' | 'locked' | 'draftOnly';

export function getEditorPhase(dossier: Dossier | undefined, question: Question | undefined): EditorPhase {
  if (dossier?.counterpointLockedAt) return 'locked';
  if (!dossier && question?.status === 'settled') return 'draftOnly';
  return question?.status === 'closed' ? 'closed' : 'open';
}
