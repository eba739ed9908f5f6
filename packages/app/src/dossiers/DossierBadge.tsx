import FolderPen from 'lucide-react-native/icons/folder-pen';

import { standingRevision } from '@foreword/domain/dossier';
import { strings } from '../strings';
import { Badge } from '../ui/Badge';
import { useDossier } from './hooks';

/** "You 70" beside a question that has a dossier. */
export function DossierBadge({ questionId }: { questionId: string }) {
  const dossier = useDossier(questionId);
  if (!dossier) return null;
  return <Badge tone="you" icon={FolderPen} label={strings.common.you(standingRevision(dossier).reading)} />;
}
