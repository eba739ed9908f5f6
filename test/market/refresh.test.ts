import { focusManager } from '@tanstack/react-query';
import { afterEach, describe, expect, it } from 'vitest';

import { HOUR, MINUTE, SECOND } from '@foreword/domain/time';
import { MAX_REFRESHED_PAGES } from '../../packages/app/src/market/pages';
import { advanceTime, createPage, createQuestion, launchMarket } from './harness';

afterEach(() => focusManager.setFocused(undefined));

describe('the refresh interval', () => {
  it.each([
    [1, 60],
    [15, 4],
    [0, 0],
  ])('changed to %i minutes makes %i requests an hour', async (refreshMinutes, expectedCount) => {
    const app = launchMarket();
    await app.observeCall('lobby');
    await app.preferences.change({ refreshMinutes });
    await advanceTime();
    app.client.mockClear();
    await advanceTime(HOUR + SECOND);
    expect(app.client).toHaveBeenCalledTimes(expectedCount);
  });

  it('pauses in the background and catches up in the foreground', async () => {
    const app = launchMarket();
    await app.observeCall('lobby');
    focusManager.setFocused(false);
    await advanceTime(HOUR + MINUTE);
    expect(app.client).toHaveBeenCalledTimes(1);
    focusManager.setFocused(true);
    await advanceTime();
    expect(app.client).toHaveBeenCalledTimes(2);
  });
});

describe('reconnecting', () => {
  it('loads a screen that was opened offline, without waiting for its back-off', async () => {
    const app = launchMarket({ isOnline: false });
    const lobby = await app.observeCall('lobby');
    await app.setOnline(true);
    expect(lobby.getCurrentResult().isSuccess).toBe(true);
  });

  it('makes one request, however long the phone was offline', async () => {
    const app = launchMarket();
    await app.observeCall('lobby');
    app.client.mockClear();
    await app.setOnline(false);
    await advanceTime(HOUR);
    await app.setOnline(true);
    expect(app.client).toHaveBeenCalledTimes(1);
  });
});

it('refetches from a changed server address at once', async () => {
  const app = launchMarket();
  await app.observeCall('lobby');
  await app.preferences.change({ serverAddress: 'https://own.test' });
  await advanceTime();
  expect(app.connect.mock.calls).toEqual([['https://default.test'], ['https://own.test']]);
});

describe('a paged list', () => {
  async function loadPages(pageCount) {
    const app = launchMarket();
    app.client.mockImplementation(async (_name, { cursor = '0' }) =>
      createPage([createQuestion({ id: `kalshi:Q-${cursor}` })], String(Number(cursor) + 1)),
    );
    const vault = await app.observePages('vault');
    for (let loadedCount = 1; loadedCount < pageCount; loadedCount++) await vault.fetchNextPage();
    app.client.mockClear();
    return app;
  }

  it('refetches every loaded page on the interval', async () => {
    const app = await loadPages(MAX_REFRESHED_PAGES);
    await advanceTime(5 * MINUTE + SECOND);
    expect(app.client).toHaveBeenCalledTimes(MAX_REFRESHED_PAGES);
  });

  it('is not refetched automatically past the page limit', async () => {
    const app = await loadPages(20);
    await advanceTime(HOUR);
    expect(app.client).not.toHaveBeenCalled();
  });

  it('refetches only up to the page limit on a manual refresh', async () => {
    const app = await loadPages(20);
    await app.market.refresh();
    expect(app.client).toHaveBeenCalledTimes(MAX_REFRESHED_PAGES);
  });

  it('ends when the server repeats a cursor', async () => {
    const app = launchMarket();
    app.client.mockResolvedValue(createPage([createQuestion()], 'same'));
    const vault = await app.observePages('vault');
    expect((await vault.fetchNextPage()).hasNextPage).toBe(false);
  });
});
