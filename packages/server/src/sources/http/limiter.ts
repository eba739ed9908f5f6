import type { SourcePace } from '../pace';
import type { Urgency } from '../source';

import PQueue from 'p-queue';

import { SECOND } from '@foreword/domain/time';
import { SourceUnavailable } from '../source';

/** Ladders have a lane of their own, so that a run on tapes and charts cannot leave them stale. */
export type Lane = Urgency | 'ladders';

/** While lanes compete, one whose requests cost 4 gets a turn for every four of a lane whose requests cost 1. */
const COSTS: Record<Lane, number> = { ladders: 1, reader: 1, unconfirmed: 2, background: 4 };

/** Spaces a source's requests evenly and shares them between lanes by weighted fair queueing. */
export function createLimiter({ requestsPerSecond, queueLimit }: SourcePace, signal: AbortSignal) {
  const queue = new PQueue({ intervalCap: 1, interval: Math.max(1, SECOND / requestsPerSecond), strict: true });
  const lanes = new Map<Lane, { waiting: number; lastPlace: number }>();
  let placeServed = 0;

  return async function waitForTurn(name: Lane): Promise<void> {
    const lane = lanes.get(name) ?? { waiting: 0, lastPlace: 0 };
    lanes.set(name, lane);
    if (lane.waiting >= queueLimit) {
      throw new SourceUnavailable('Too many requests are waiting.', Math.ceil(queueLimit / requestsPerSecond));
    }

    const place = Math.max(lane.lastPlace, placeServed) + COSTS[name];
    lane.lastPlace = place;
    lane.waiting++;
    const serve = () => {
      lane.waiting--;
      placeServed = place;
    };
    await queue.add(serve, { priority: -place, signal });
  };
}
