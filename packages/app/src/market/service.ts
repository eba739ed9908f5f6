import type { Question } from '@foreword/domain/market';
import type { Ports } from '../ports';
import type { MarketClient } from '../ports/market';
import type { PreferenceStore } from '../preferences/store';

import { onlineManager, QueryClient } from '@tanstack/react-query';
import { atom } from 'nanostores';

import { MINUTE } from '@foreword/domain/time';
import { MarketError } from '../ports/market';
import { questionsIn } from './answers';
import { createDisk } from './cache/disk';
import { createQuestionEntries, questionIdOf } from './cache/questionEntries';
import { createOutageTracker, isKind, retryOptions } from './failures';
import { exceedsPageLimit } from './pages';
import { createQueries } from './queries';
import { refreshQueries, truncateLists } from './refresh';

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
        ...retryOptions,
        refetchInterval: (query) =>
          exceedsPageLimit(query) ? false : preferences.$values.get().refreshMinutes * MINUTE,
        // `start` does this itself, since React Query would sit out a back-off first.
        refetchOnReconnect: false,
      },
    },
  });

  function isPinned(diskKey: string) {
    const questionId = questionIdOf(diskKey);
    return questionId !== undefined && (hasDossier(questionId) ?? true);
  }
  const disk = createDisk({ storage: storage.marketCache, files, clock, isPinned });
  const questions = createQuestionEntries(queryClient, disk);

  const $isOnline = atom(true);
  const $arrivals = atom<Question[]>([]);
  const outages = createOutageTracker(clock);

  const ask: MarketClient = async (name, input) => {
    if (!$isOnline.get()) throw new MarketError('unreachable');
    const address = preferences.$values.get().serverAddress ?? marketServer.defaultAddress;
    const client = marketServer.connect(address);
    const answer = await client(name, input).catch((error: unknown) => {
      if ($isOnline.get() && !isKind(error, 'notFound')) outages.recordFailure(name);
      throw error;
    });
    outages.recordSuccess(name);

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
    $isOutage: outages.$isOutage,

    start() {
      preferences.$values.listen((current, previous) => {
        const hasServerChanged = current.serverAddress !== previous?.serverAddress;
        // One server's cursors mean nothing to another.
        if (hasServerChanged) truncateLists(queryClient);
        // React Query reads `refetchInterval` again only when a query updates.
        if (hasServerChanged || current.refreshMinutes !== previous.refreshMinutes) void refreshQueries(queryClient);
      });
      onlineManager.setEventListener((setOnline) =>
        connectivity.watch((isOnline) => {
          const hasReconnected = isOnline && !$isOnline.get();
          $isOnline.set(isOnline);
          if (hasReconnected) void refreshQueries(queryClient);
          setOnline(isOnline);
        }),
      );
    },

    /** Asks again for everything that is being watched. Resolves after the first attempt, however that ends. */
    refresh: () => {
      truncateLists(queryClient, { type: 'active' });
      return refreshQueries(queryClient);
    },

    cacheSize: () => disk.getSize(),
    async clearCache() {
      await disk.clear();
      // This also reruns the settlement check, which brings back the prices beside open dossiers.
      void queryClient.resetQueries();
    },
  };
}

export type MarketService = ReturnType<typeof createMarketService>;
