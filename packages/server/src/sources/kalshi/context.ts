import type { Clock } from '@foreword/domain/time';
import type { Client } from '../http/client';
import type { Tally } from '../tally';
import type { Calls } from './calls';

/** What every part of the adapter works with. */
export interface Context {
  calls: Calls;
  client: Client;
  clock: Clock;
  tally: Tally;
}
