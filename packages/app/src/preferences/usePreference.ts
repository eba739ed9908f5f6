import type { Preferences } from './store';

import { useSyncExternalStore } from 'react';

import { useServices } from '../services/context';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  const { $values } = useServices().preferences;
  return useSyncExternalStore(
    (onChange) => $values.listen(onChange),
    () => $values.get()[name],
  );
}
