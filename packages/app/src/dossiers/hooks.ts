import type { Dossier } from '@foreword/domain/dossier';

import { useCallback, useSyncExternalStore } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';

import { useServices } from '../services/context';

/** Renders again only when this question's dossier changes. */
export function useDossier(questionId: string): Dossier | undefined {
  const { dossiers } = useServices();
  const subscribe = useCallback((onChange: () => void) => dossiers.$edition.listen(onChange), [dossiers]);
  return useSyncExternalStore(subscribe, () => dossiers.get(questionId));
}

/** Every dossier. A covered screen does not follow changes, so a save never pays for lists that nobody sees. */
export function useAllDossiers(): Dossier[] {
  const { $all } = useServices().dossiers;
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => (isFocused ? $all.listen(onChange) : noop),
    [$all, isFocused],
  );
  return useSyncExternalStore(subscribe, () => $all.get());
}
