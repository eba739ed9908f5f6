import { onTestFinished } from 'vitest';

import { readSettings } from '@foreword/server/settings';
import { openSources } from '@foreword/server/sources/index';
import { startExchange } from '../../dev/market/exchange/exchange';
import { NOW, QUICK_PACE } from './mockServer';

/** One real adapter in front of the stand-in exchange, for the length of one test. */
export async function openSourceOnExchange(name: string, pace = {}) {
  const clock = { now: () => NOW };
  const exchange = await startExchange({ clock });
  const settings = readSettings({ ...exchange.env, SOURCES: name });
  const [source] = openSources({ settings, clock, pace: { ...QUICK_PACE, ...pace } });
  onTestFinished(async () => {
    await source.close();
    await exchange.close();
  });
  return { source, exchange };
}
