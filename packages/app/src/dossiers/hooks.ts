import type { Dossier, Draft } from '@foreword/domain/dossier';
import type { ReadableAtom } from 'nanostores';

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

/** A covered screen does not follow changes, so a save never pays for lists that nobody sees. */
function useStoreWhileFocused<Value>($store: ReadableAtom<Value>): Value {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => (isFocused ? $store.listen(onChange) : noop),
    [$store, isFocused],
  );
  return useSyncExternalStore(subscribe, () => $store.get());
}

export const useAllDossiers = (): Dossier[] => useStoreWhileFocused(useServices().dossiers.$all);

export const useDrafts = (): Draft[] => useStoreWhileFocused(useServices().dossiers.$drafts);
