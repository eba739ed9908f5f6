import type { Clock } from '@foreword/domain/time';

import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import { MINUTE, SECOND } from '@foreword/domain/time';
import { tooManyRequests } from './refusals';

const CLIENTS_KEPT = 10_000;
const RUNNING_PER_CLIENT = 4;
const WAITING_PER_CLIENT = 100;

/** Rations source calls by client, so that no one client can spend the budget or fill the queue that all share. */
export class FairShare {
  private readonly clients: LRUCache<string, { calls: number; queue: PQueue }>;

  constructor(
    private readonly callsAMinute: number,
    clock: Clock,
  ) {
    this.clients = new LRUCache({
      max: CLIENTS_KEPT,
      ttl: MINUTE,
      ttlResolution: 0,
      perf: clock,
      memoMethod: () => ({ calls: 0, queue: new PQueue({ concurrency: RUNNING_PER_CLIENT }) }),
    });
  }

  async run<Result>(client: string, call: () => Promise<Result>): Promise<Result> {
    const share = this.clients.memo(client);
    if (++share.calls > this.callsAMinute || share.queue.size >= WAITING_PER_CLIENT) {
      throw tooManyRequests(Math.ceil(this.clients.getRemainingTTL(client) / SECOND));
    }
    return share.queue.add(call);
  }
}
