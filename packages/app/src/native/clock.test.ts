import { EventEmitter } from 'node:events';

import { expect, it, vi } from 'vitest';

import { createClock } from './clock';

it('follows a change to the hour format that was made while the app was in the background', () => {
  const appState = new EventEmitter();
  const uses24HourClock = vi.fn(() => false);
  const clock = createClock(uses24HourClock, { addEventListener: (type, listener) => appState.on(type, listener) });
  expect(clock.uses24Hours).toBe(false);

  uses24HourClock.mockReturnValue(true);
  appState.emit('change', 'active');
  expect(clock.uses24Hours).toBe(true);
});
