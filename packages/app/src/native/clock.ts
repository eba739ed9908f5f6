import type { AppState } from 'react-native';
import type { DeviceClock } from '../ports/device';

/** Asking the system is too slow to do for each row, and the reader has to leave the app to change its answer. */
export function createClock(uses24HourClock: () => boolean, appState: typeof AppState): DeviceClock {
  const clock = { now: () => Date.now(), uses24Hours: uses24HourClock() };
  appState.addEventListener('change', () => (clock.uses24Hours = uses24HourClock()));
  return clock;
}
