import { expect, it, vi } from 'vitest';

import { createConnectivity } from './connectivity';

it('disables the reachability requests to Google before anything subscribes', () => {
  const configure = vi.fn();
  createConnectivity({ configure });
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s, ignoring isInternetReachable', (isConnected, expectedIsOnline) => {
  const addEventListener = (emitState) => emitState({ isConnected, isInternetReachable: false });
  const listener = vi.fn();
  createConnectivity({ configure() {}, addEventListener }).watch(listener);
  expect(listener).toHaveBeenCalledExactlyOnceWith(expectedIsOnline);
});
