import { countBy, range } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { MINUTE, SECOND } from '@foreword/domain/time';
import { LIVE_SOURCE_PACE } from '../pace';
import { batched } from './batches';
import { createClient } from './client';

let client;
let turns;

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  client = createClient(Date, LIVE_SOURCE_PACE);
  turns = [];
});
afterEach(() => {
  vi.useRealTimers();
});

const takeTurn = (lane) => client.waitForTurn(lane).then(() => turns.push({ lane, at: Date.now() }));
const pause = (milliseconds: number) => new Promise((resolve) => setTimeout(resolve, milliseconds));

function saturateLane(lane, callers = LIVE_SOURCE_PACE.queueLimit) {
  const again = () => takeTurn(lane).then(again);
  range(callers).forEach(again);
}

test('requests are spaced evenly, four to the second', async () => {
  ['reader', 'ladders', 'background', 'unconfirmed', 'reader'].forEach(takeTurn);
  await vi.runAllTimersAsync();
  expect(turns.map(({ at }) => at)).toEqual([0, 250, 500, 750, 1000]);
});

test('a reader goes ahead of background work that was waiting first', async () => {
  ['background', 'background', 'background', 'reader', 'reader'].forEach(takeTurn);
  await vi.runAllTimersAsync();
  expect(turns.map(({ lane }) => lane)).toEqual(['background', 'reader', 'reader', 'background', 'background']);
});

test('a lane that is alone has the whole budget', async () => {
  saturateLane('background', 1);
  await vi.advanceTimersByTimeAsync(MINUTE - 1);
  expect(turns).toHaveLength(240);
});

test('neither busy readers nor a flood of made-up ids starve the other, or the crawl', async () => {
  saturateLane('unconfirmed');
  saturateLane('reader');
  saturateLane('background', 1);
  await vi.advanceTimersByTimeAsync(MINUTE);
  const shares = countBy(turns, ({ lane }) => lane);
  expect(shares.reader).toBeGreaterThan(120);
  expect(shares.unconfirmed).toBeGreaterThan(60);
  expect(shares.background).toBeGreaterThan(30);
});

test('a full lane refuses at once, says when to try again, and leaves the others open', async () => {
  range(LIVE_SOURCE_PACE.queueLimit + 1).forEach(() => takeTurn('unconfirmed'));
  await expect(takeTurn('unconfirmed')).rejects.toMatchObject({ retryAfterSeconds: 6 });
  takeTurn('reader');
  await vi.advanceTimersByTimeAsync(250);
  expect(turns.at(-1)).toEqual({ lane: 'reader', at: 250 });
});

test.each([
  ['all at once', 0],
  ['a few at a time', 300],
])('2,000 ladders opened %s stay within 30 s of fresh while every other lane is full', async (_, stagger) => {
  for (const lane of ['reader', 'unconfirmed', 'background']) saturateLane(lane);
  const fetchLadder = batched(client, { lane: 'ladders', size: 100 }, async (keys, { turn }) => {
    await turn;
    const fetchedAt = Date.now();
    await pause(300);
    return new Map(keys.map((key) => [key, fetchedAt]));
  });

  const fetchedAt = range(50).map((group) => group * stagger);
  let stalest = 0;
  range(50).forEach(async (group) => {
    await pause(group * stagger);
    while (true) {
      const times = await Promise.all(range(40).map((ladder) => fetchLadder(`GAME-30MAR10-${group}-${ladder}`)));
      stalest = Math.max(stalest, Date.now() - fetchedAt[group]);
      fetchedAt[group] = Math.min(...times);
      await pause(15 * SECOND);
    }
  });
  await vi.advanceTimersByTimeAsync(MINUTE);

  expect(Math.max(stalest, Date.now() - Math.min(...fetchedAt))).toBeLessThanOrEqual(30 * SECOND);
});
