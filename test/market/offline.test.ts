import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';

import { DAY, MINUTE, toInstant } from '@foreword/domain/time';
import { NOW } from '../../dev/record/builders';
import { CACHE_CAP } from '../../packages/app/src/market/cache/disk';
import { advanceTime, createAnswer, createQuestion, launchMarket } from './harness';

/** Restarts in airplane mode, over a year later. */
async function restartOffline({ cacheRows, market }) {
  await advanceTime();
  market.queryClient.clear();
  vi.setSystemTime(Date.now() + 400 * DAY);
  return launchMarket({ cacheRows, isOnline: false });
}

const getData = (observer) => observer.getCurrentResult().data;

describe('after a restart offline', () => {
  it.each([
    ...['lobby', 'outcomes', 'depth', 'history'].map((name) => [name, 'observeCall']),
    ...['series', 'events', 'search', 'vault', 'trades'].map((name) => [name, 'observePages']),
  ])('the %s answer comes from the cache', async (name, observe) => {
    const app = launchMarket();
    const expected = getData(await app[observe](name));
    const restarted = await restartOffline(app);
    expect(expected).toBeDefined();
    expect(getData(await restarted[observe](name))).toEqual(expected);
  });

  it('an answer whose last refresh failed is still cached', async () => {
    const app = launchMarket();
    await app.observeCall('lobby');
    app.failWith('busy');
    await app.market.refresh();
    await advanceTime(2 * MINUTE);
    const restarted = await restartOffline(app);
    expect(getData(await restarted.observeCall('lobby')).fetchedAt).toBe(toInstant(NOW));
  });

  it.each(['lobby', 'events', 'search', 'outcomes', 'vault'])('a question seen only in %s opens', async (name) => {
    const app = launchMarket();
    const expected = createQuestion();
    await app.market.ask(name, {});
    const restarted = await restartOffline(app);
    expect(getData(await restarted.observeQuestion())).toEqual(expected);
  });

  it('a question with a dossier has survived eviction, and one without has not', async () => {
    const app = launchMarket({ hasDossier: (id) => id === 'kalshi:PINNED' });
    app.market.questions.keep([createQuestion({ id: 'kalshi:PINNED' }), createQuestion({ id: 'kalshi:UNPINNED' })]);
    await advanceTime();
    const rulesText = 'x'.repeat(CACHE_CAP / 50);
    app.market.questions.keep(range(60).map((index) => createQuestion({ id: `kalshi:Q-${index}`, rulesText })));
    const restarted = await restartOffline(app);
    expect(getData(await restarted.observeQuestion('kalshi:PINNED'))).toBeDefined();
    expect(getData(await restarted.observeQuestion('kalshi:UNPINNED'))).toBeUndefined();
  });

  it('a cleared cache has nothing', async () => {
    const app = launchMarket();
    (await app.observeCall('lobby')).destroy();
    await app.market.clearCache();
    const restarted = await restartOffline(app);
    expect(getData(await restarted.observeCall('lobby'))).toBeUndefined();
    expect(await restarted.market.cacheSize()).toBe(0);
  });
});

describe('after a restart online', () => {
  it('a Lobby under a minute old needs no request', async () => {
    const app = launchMarket();
    await app.observeCall('lobby');
    const restarted = launchMarket({ cacheRows: app.cacheRows });
    expect(getData(await restarted.observeCall('lobby'))).toBeDefined();
    expect(restarted.client).not.toHaveBeenCalled();
  });

  it('an older Lobby is refetched', async () => {
    const app = launchMarket();
    await app.observeCall('lobby');
    await advanceTime(2 * MINUTE);
    const restarted = launchMarket({ cacheRows: app.cacheRows });
    await restarted.observeCall('lobby');
    expect(restarted.client).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['truncated', (text) => text.slice(0, text.length / 2)],
    ['null', () => 'null'],
    ['in another release’s format', (text) => text.replaceAll('"yesPrice":62', '"yesPrice":"0.62"')],
  ])('rows that are %s count as a cache miss', async (_description, corrupt) => {
    const app = launchMarket();
    await app.observeCall('lobby');
    const cacheRows = new Map([...app.cacheRows].map(([key, text]) => [key, corrupt(text)]));
    const restarted = launchMarket({ cacheRows });
    expect(getData(await restarted.observeQuestion()).yesPrice).toBe(62);
    expect(getData(await restarted.observeCall('lobby')).mostTraded[0].yesPrice).toBe(62);
  });
});

describe('a question’s entry', () => {
  const olderQuestion = createQuestion({ yesPrice: 40, fetchedAt: toInstant(NOW - MINUTE) });

  it('takes a newer record from a list', async () => {
    const app = launchMarket();
    const question = await app.observeQuestion();
    app.client.mockResolvedValue(createAnswer('lobby', createQuestion({ yesPrice: 75 })));
    await app.observeCall('lobby');
    expect(getData(question).yesPrice).toBe(75);
  });

  it('ignores an older record from a list', async () => {
    const app = launchMarket();
    const question = await app.observeQuestion();
    app.client.mockResolvedValue(createAnswer('lobby', olderQuestion));
    await app.observeCall('lobby');
    expect(getData(question).yesPrice).toBe(62);
  });

  it('prefers the stored record to that of an older cached list', async () => {
    const app = launchMarket();
    await app.observeQuestion();
    const restarted = await restartOffline(app);
    restarted.market.questions.keep([olderQuestion]);
    expect(getData(await restarted.observeQuestion()).yesPrice).toBe(62);
  });
});
