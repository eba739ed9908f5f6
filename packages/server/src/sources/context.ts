import type { Clock } from '@foreword/domain/time';
import type { Client } from './http/client';
import type { Tally } from './tally';

/** What every part of an adapter works with. */
export interface Context<Calls> {
  calls: Calls;
  client: Client;
  clock: Clock;
  tally: Tally;
}
