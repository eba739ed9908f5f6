import type { Clock } from '@foreword/domain/time';
import type { Settings } from '../settings';
import type { SourcePace } from './pace';
import type { Source } from './source';

import { createKalshi } from './kalshi';
import { createPolymarket } from './polymarket';

interface Options {
  settings: Pick<Settings, 'sources' | 'kalshi' | 'polymarket'>;
  clock: Clock;
  pace: SourcePace;
}

/** The sources that the settings name. None is asked anything until it is used. */
export function openSources({ settings, clock, pace }: Options): Source[] {
  const open = {
    kalshi: () => createKalshi({ ...settings.kalshi, clock, pace }),
    polymarket: () => createPolymarket({ ...settings.polymarket, clock, pace }),
  };
  return settings.sources.map((name) => open[name]());
}
