import type { Question } from '@foreword/domain/market';
import type { Ports } from '../ports';
import type { MarketClient } from '../ports/market';
import type { PreferenceStore } from '../preferences/store';

import { onlineManager, QueryClient } from '@tanstack/react-query';
import { atom } from 'nanostores';

import { API } from '@foreword/domain/market';
import { MINUTE } from '@foreword/domain/time';
import { MarketError } from '../ports/market';
import { questionsIn } from './answers';
import { createDisk } from './cache/disk';
import { createQuestionEntries, questionIdOf } from './cache/questionEntries';
import { backOff, watchOutages } from './failures';
import { isReadDeep } from './pages';
import { createQueries } from './queries';
import { refreshFromTop, refreshInPlace } from './refresh';

/** The one way that market data enters the app. `hasDossier` gives undefined until the dossiers have loaded. */
export function createMarketService(
  ports: Pick<Ports, 'marketServer' | 'connectivity' | 'storage' | 'files' | 'clock'>,
  preferences: PreferenceStore,
  hasDossier: (questionId: string) => boolean | undefined,
) {
  const { marketServer, connectivity, storage, files, clock } = ports;
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        ...backOff,
        refetchInterval: (query) => (isReadDeep(query) ? false : preferences.$values.get().refreshMinutes * MINUTE),
        // `start` does this itself, since React Query would sit out a back-off first.
        refetchOnReconnect: false,
      },
    },
  });

  function mustKeep(diskKey: string) {
    const questionId = questionIdOf(diskKey);
    return questionId !== undefined && hasDossier(questionId);
  }
  const disk = createDisk({ storage: storage.marketCache, files, clock, mustKeep });
  const questions = createQuestionEntries(queryClient, disk);

  const $isOnline = atom(true);
  const $arrivals = atom<Question[]>([]);

  const ask: MarketClient = async (name, input) => {
    if (!$isOnline.get()) throw new MarketError('unreachable');
    const address = preferences.$values.get().serverAddress ?? marketServer.defaultAddress;
    const answer = await marketServer.connect(address)(name, input);
    const arrivals = questionsIn(name, answer);
    questions.keep(arrivals);
    if (arrivals.length > 0) $arrivals.set(arrivals);
    return answer;
  };

  return {
    queryClient,
    queries: createQueries(queryClient, ask, disk, questions),
    questions,
    /** Always asks the server. */
    ask,
    /** The questions in the latest answer from the server, whichever call brought them. */
    $arrivals,
    $isOnline,
    $isOutage: watchOutages(queryClient.getQueryCache()),

    start() {
      preferences.$values.listen((now, before) => {
        const hasChanged = now.serverAddress !== before?.serverAddress || now.refreshMinutes !== before.refreshMinutes;
        if (hasChanged) void refreshInPlace(queryClient);
      });
      onlineManager.setEventListener((setOnline) =>
        connectivity.watch((isOnline) => {
          const hasReconnected = isOnline && !$isOnline.get();
          $isOnline.set(isOnline);
          if (hasReconnected) void refreshInPlace(queryClient);
          setOnline(isOnline);
        }),
      );
    },

    /** Asks again for everything that is being watched. Resolves after the first attempt, however that ends. */
    refresh: () => refreshFromTop(queryClient),

    cacheSize: () => disk.size(),
    async clearCache() {
      await disk.clear();
      void queryClient.resetQueries({ predicate: ({ queryKey }) => String(queryKey[0]) in API });
    },
  };
}

export type MarketService = ReturnType<typeof createMarketService>;
