import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/context';

/**
 * Opens the system's settings, and calls back when the reader returns from them.
 * Not at every return to the app: Android's own permission prompt counts as one, and would be shown again and again.
 */
export function useSettingsTrip(onReturn: () => void): () => void {
  const { systemSettings } = useServices();
  const [isAway, setAway] = useState(false);

  const comeBack = useEffectEvent(() => {
    setAway(false);
    onReturn();
  });

  useEffect(() => {
    if (!isAway) return;
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && comeBack());
    return () => subscription.remove();
  }, [isAway]);

  return () => {
    setAway(true);
    systemSettings.open();
  };
}
