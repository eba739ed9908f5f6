import type { Question } from '@foreword/domain/market';
import type { Ports } from '../ports';
import type { MarketClient } from '../ports/market';
import type { PreferenceStore } from '../preferences/store';

import { onlineManager, QueryClient } from '@tanstack/react-query';
import { atom } from 'nanostores';

import { SECOND } from '@foreword/domain/time';
import { MarketError } from '../ports/market';

const BACK_OFF = [5 * SECOND, 15 * SECOND, 60 * SECOND];

const isPassing = (error: Error) => error instanceof MarketError && ['unreachable', 'busy'].includes(error.kind);

/** The one way that market data enters the app. */
export function createMarketService(ports: Pick<Ports, 'marketServer' | 'connectivity'>, preferences: PreferenceStore) {
  const { marketServer, connectivity } = ports;
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failures, error) => failures < BACK_OFF.length && isPassing(error),
        retryDelay: (failures) => BACK_OFF[failures] ?? 0,
      },
    },
  });

  /** The questions in the latest answer from the server, whichever call brought them. */
  const $arrivals = atom<Question[]>([]);

  const ask: MarketClient = async (name, input) => {
    const address = preferences.$values.get().serverAddress ?? marketServer.defaultAddress;
    const answer = await marketServer.connect(address)(name, input);
    if (name === 'question') $arrivals.set([answer as Question]);
    if (name === 'lookup') $arrivals.set((answer as { items: Question[] }).items);
    return answer;
  };

  return {
    queryClient,
    ask,
    $arrivals,
    start: () => onlineManager.setEventListener(connectivity.watch),
    /** Asks again for everything that is being watched. */
    refresh: () => queryClient.refetchQueries({ type: 'active' }),
  };
}

export type MarketService = ReturnType<typeof createMarketService>;
