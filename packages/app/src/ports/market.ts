import type { CallAnswer, CallInput, CallName } from '@foreword/domain/market';

/** Makes one call of the API. Rejects with a MarketError. */
export type MarketClient = <Name extends CallName>(name: Name, input: CallInput<Name>) => Promise<CallAnswer<Name>>;

export interface MarketServer {
  /** Set at build time. The reader can choose another in Settings. */
  defaultAddress: string;
  connect: (address: string) => MarketClient;
}

export class MarketError extends Error {
  constructor(
    /**
     * `unreachable` is no answer in time; `busy` is 429 or 5xx; `refused` is any other 4xx but 404;
     * `insecure` is an http address in a release build.
     */
    readonly kind: 'unreachable' | 'busy' | 'notFound' | 'refused' | 'unreadable' | 'insecure',
    options?: ErrorOptions,
  ) {
    super(`Market data: ${kind}`, options);
  }
}
