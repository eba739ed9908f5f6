import type { Dossier } from '@foreword/domain/dossier';

import { useServices } from '../services/context';
import { strings } from '../strings';
import { confirm } from '../ui/sheets/confirm';
import { showToast } from '../ui/Toast';
import { describeStoreFailure } from './describeStoreFailure';

/** Asks first, says how it went, and resolves with whether the dossier is gone. */
export function useDeleteDossier() {
  const { dossiers } = useServices();
  return async ({ question }: Dossier): Promise<boolean> => {
    if (!(await confirm(strings.dossiers.confirmDelete(question.title)))) return false;
    try {
      await dossiers.remove([question.id]);
      showToast(strings.dossiers.deleted);
      return true;
    } catch (error) {
      showToast(describeStoreFailure(error));
      return false;
    }
  };
}
