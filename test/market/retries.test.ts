import { describe, expect, it, vi } from 'vitest';

import { MINUTE, SECOND } from '@foreword/domain/time';
import { NOW } from '../../dev/record/builders';
import { MarketError } from '../../packages/app/src/ports/market';
import { advanceTime, createAnswer, launchMarket } from './harness';

describe('back-off', () => {
  it.each(['busy', 'unreachable'])('retries a %s server after 5, 15 and 60 seconds, then stops', async (kind) => {
    const app = launchMarket();
    const requestSeconds = [];
    app.client.mockImplementation(async () => {
      requestSeconds.push((Date.now() - NOW) / SECOND);
      throw new MarketError(kind);
    });
    await app.observeCall('lobby');
    await advanceTime(4 * MINUTE);
    expect(requestSeconds).toEqual([0, 5, 20, 80]);
  });

  it.each(['refused', 'notFound', 'unreadable'])('never retries a call that is %s', async (kind) => {
    const app = launchMarket();
    app.failWith(kind);
    await app.observeQuestion();
    await advanceTime(4 * MINUTE);
    expect(app.client).toHaveBeenCalledTimes(1);
  });

  it('stops retrying after a success', async () => {
    const app = launchMarket();
    app.client.mockRejectedValueOnce(new MarketError('busy'));
    const lobby = await app.observeCall('lobby');
    await advanceTime(4 * MINUTE);
    expect(lobby.getCurrentResult().isSuccess).toBe(true);
    expect(app.client).toHaveBeenCalledTimes(2);
  });

  it('keeps the cached answer when every retry fails', async () => {
    const app = launchMarket();
    const lobby = await app.observeCall('lobby');
    const { data } = lobby.getCurrentResult();
    app.failWith('busy');
    await app.market.refresh();
    await advanceTime(2 * MINUTE);
    expect(lobby.getCurrentResult()).toMatchObject({ isError: true, data });
  });

  it('is cancelled by a manual refresh', async () => {
    const app = launchMarket();
    app.client.mockRejectedValueOnce(new MarketError('busy'));
    const lobby = await app.observeCall('lobby');
    await app.market.refresh();
    expect(lobby.getCurrentResult().isSuccess).toBe(true);
  });
});

describe('an outage', () => {
  function launchWithOutageSpy(options) {
    const app = launchMarket(options);
    const onOutage = vi.fn();
    app.market.$isOutage.listen((isOutage) => isOutage && onOutage());
    return { ...app, onOutage };
  }

  it('is reported at the first failure', async () => {
    const app = launchWithOutageSpy();
    app.failWith('busy');
    await app.observeCall('lobby');
    expect(app.onOutage).toHaveBeenCalledTimes(1);
  });

  it('is reported once, however long it lasts and however many screens fail', async () => {
    const app = launchWithOutageSpy();
    app.failWith('busy');
    (await app.observeCall('lobby')).destroy();
    await advanceTime(30 * MINUTE);
    await app.observePages('vault');
    await advanceTime(30 * MINUTE);
    expect(app.onOutage).toHaveBeenCalledTimes(1);
  });

  it('is reported again after a recovery', async () => {
    const app = launchWithOutageSpy();
    app.failWith('busy');
    await app.observeCall('lobby');
    app.recoverServer();
    await advanceTime(5 * SECOND);
    app.failWith('busy');
    await app.market.refresh();
    expect(app.onOutage).toHaveBeenCalledTimes(2);
  });

  it('is reported once while lists succeed and a ladder fails', async () => {
    const app = launchWithOutageSpy();
    app.client.mockImplementation(async (name) => {
      if (name === 'depth') throw new MarketError('busy');
      return createAnswer(name);
    });
    await app.observeCall('depth');
    await app.observeCall('lobby');
    await advanceTime(2 * MINUTE);
    expect(app.onOutage).toHaveBeenCalledTimes(1);
  });

  it('expires when the failed call is never made again', async () => {
    const app = launchMarket();
    app.client.mockRejectedValueOnce(new MarketError('busy'));
    (await app.observeCall('depth')).destroy();
    await advanceTime(3 * MINUTE);
    await app.observeCall('lobby');
    expect(app.market.$isOutage.get()).toBe(false);
  });

  it('is not reported for an unknown question', async () => {
    const app = launchWithOutageSpy();
    app.failWith('notFound');
    await app.observeQuestion();
    expect(app.onOutage).not.toHaveBeenCalled();
  });

  it('is not reported while offline', async () => {
    const app = launchWithOutageSpy({ isOnline: false });
    await app.observeCall('lobby');
    await advanceTime(10 * MINUTE);
    expect(app.onOutage).not.toHaveBeenCalled();
  });
});
