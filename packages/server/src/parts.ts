import type { Clock } from '@foreword/domain/time';
import type { Log } from './log';
import type { Pace } from './pace';
import type { Settings } from './settings';
import type { Source } from './sources/source';
import type { Store } from './store/store';

/** What the background jobs and the routes share. */
export interface Parts {
  settings: Settings;
  clock: Clock;
  pace: Pace;
  log: Log;
  sources: Source[];
  store: Store;
}
