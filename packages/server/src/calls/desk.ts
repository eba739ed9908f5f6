import type { Parts } from '../parts';
import type { Source } from '../sources/source';
import type { Packed } from '../store/packed';

import { noop } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import pTimeout from 'p-timeout';

import { splitMarketId } from '@foreword/domain/market';
import { SourceUnavailable } from '../sources/source';
import { pack, unpackOne } from '../store/packed';
import { FairShare } from './fairShare';

const COPIES_KEPT = { max: 20_000, maxSize: 24 * 2 ** 20 };
/** Of the requests that a client may make, the part that may each cost a source call. */
const SHARE_OF_RATE_LIMIT = { known: 1 / 10, bulkRefresh: 1 / 10, unknown: 1 / 30 };

/** Where readers' requests meet the sources: it rations them, keeps the answers and limits the wait. */
export class Desk {
  /** For calls that a source cannot batch, about things known to exist. */
  readonly known: FairShare;
  /** For refreshing a look-up's stale questions. Separate, so that a settlement check cannot use up `known`. */
  readonly bulkRefresh: FairShare;
  /** For ids that may be made up. They cost several calls each, since the archive must be asked too. */
  readonly unknown: FairShare;
  private readonly copies: LRUCache<string, Uint8Array, () => Promise<unknown>>;

  constructor(private readonly parts: Parts) {
    const { settings, clock } = parts;
    const createShare = (fraction: number) => new FairShare(Math.ceil(settings.rateLimit * fraction), clock);
    this.known = createShare(SHARE_OF_RATE_LIMIT.known);
    this.bulkRefresh = createShare(SHARE_OF_RATE_LIMIT.bulkRefresh);
    this.unknown = createShare(SHARE_OF_RATE_LIMIT.unknown);
    this.copies = new LRUCache({
      ...COPIES_KEPT,
      sizeCalculation: (packed, key) => packed.length + key.length,
      ttlResolution: 0,
      perf: clock,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _stale, { context: ask }) => pack([await ask()]),
    });
  }

  sourceOf(id: string): Source {
    const source = this.parts.sources.find(({ name }) => name === splitMarketId(id).source);
    if (!source) throw new SourceUnavailable('The source is switched off.', 3600);
    return source;
  }

  /** Caches the result of `ask` for `ttl`. If `ask` fails or exceeds `staleFetchTimeout`, returns the expired copy. */
  async copy<Answer>(
    key: string,
    ttl: number,
    ask: () => Promise<Answer>,
    staleFetchTimeout = this.parts.pace.staleTimeout,
  ): Promise<Answer> {
    const allowStaleOnFetchRejection = this.copies.peek(key, { allowStale: true }) !== undefined;
    const copy = this.copies.forceFetch(key, { ttl, context: ask, staleFetchTimeout, allowStaleOnFetchRejection });
    return unpackOne((await this.inTime(copy)) as Packed<Answer>);
  }

  /** Waits for something that the reader cannot do without. */
  inTime<Result>(call: Promise<Result>): Promise<Result> {
    return pTimeout(call, { milliseconds: this.parts.pace.deadline });
  }

  /** Waits briefly for something that the reader can do without. */
  ifQuick<Result>(call: Promise<Result>): Promise<Result | void> {
    return pTimeout(call, { milliseconds: this.parts.pace.staleTimeout }).catch(noop);
  }

  forget() {
    this.copies.clear();
  }
}
