import { expect, test } from 'vitest';

import { eventTitle } from './titles';

test.each([
  ['Top show this week?', 'The chart published on Mar 19, 2030', 'Top show this week? (Mar 19, 2030)'],
  ['Leeds vs York', 'LEE vs YOR (Nov 27)', 'Leeds vs York (Nov 27)'],
  ['Who will be mayor?', 'In 2030', 'Who will be mayor? (2030)'],
  ['Gold today at 5pm EDT?', 'On Mar 14, 2030 at 5pm EDT', 'Gold today at 5pm EDT? (Mar 14, 2030)'],
  ['Gold on Mar 14, 2030?', 'On Mar 14, 2030 at 5pm EDT', 'Gold on Mar 14, 2030? (5pm EDT)'],
])('%j is told from its repeats by the date in %j', (title, subtitle, told) => {
  expect(eventTitle(title, subtitle)).toBe(told);
});

test.each([
  ['Rain on Mar 14, 2030?', 'On Mar 14, 2030'],
  ['Who will be the next Speaker?', 'Before 2035'],
  ['When will the tunnel open?', 'Tunnel opens'],
])('%j gains nothing from %j', (title, subtitle) => {
  expect(eventTitle(title, subtitle)).toBe(title);
});
