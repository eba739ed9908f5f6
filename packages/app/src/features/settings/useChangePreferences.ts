import type { Preferences } from '../../preferences/store';

import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { showToast } from '../../ui/Toast';

/** Resolves with whether the change was stored, having told the reader if it was not. */
export function useChangePreferences() {
  const { preferences } = useServices();
  return async (changes: Partial<Preferences>) => {
    try {
      await preferences.change(changes);
      return true;
    } catch {
      showToast(strings.settings.unsaved);
      return false;
    }
  };
}
