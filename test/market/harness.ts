import { environmentManager, InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { atom } from 'nanostores';
import { afterEach, beforeEach, onTestFinished, vi } from 'vitest';

import { toInstant } from '@foreword/domain/time';
import { aQuestion, NOW } from '../../dev/record/builders';
import { memoryFiles, memoryStorage } from '../../dev/record/memoryPorts';
import { createMarketService } from '../../packages/app/src/market/service';
import { MarketError } from '../../packages/app/src/ports/market';
import { createPreferenceStore } from '../../packages/app/src/preferences/store';

// Without a `window`, React Query assumes a server and starts no timers.
environmentManager.setIsServer(() => false);
beforeEach(() => void vi.useFakeTimers({ now: NOW }));
afterEach(() => void vi.useRealTimers());

/** The default is enough for a chain of zero-delay timers: a cache read, its refetch and the cache write. */
export const advanceTime = (milliseconds = 10) => vi.advanceTimersByTimeAsync(milliseconds);

export const createQuestion = (fields = {}) => aQuestion({ fetchedAt: toInstant(Date.now()), ...fields });

export const createPage = (items, nextCursor = null) => ({ items, nextCursor, fetchedAt: toInstant(Date.now()) });

/** An answer to any call, holding `question` wherever that call has questions. */
export function createAnswer(name, question = createQuestion()) {
  const { fetchedAt } = question;
  if (name === 'question') return question;
  if (name === 'depth') return { yes: [], no: [], fetchedAt };
  if (name === 'lobby') return { closingSoon: [], mostTraded: [question], biggestMoves: [], fetchedAt };
  if (name === 'outcomes' || name === 'vault') return createPage([question]);
  const event = { ...question, id: question.eventId, outcomeCount: 1, topOutcomes: [question] };
  return createPage(name === 'events' || name === 'search' ? [event] : []);
}

/** Starts the market service on a fake clock. Pass an earlier launch's `cacheRows` to restart it. */
export function launchMarket({ cacheRows = new Map(), isOnline = true, hasDossier = () => false } = {}) {
  const answerCall = async (name) => createAnswer(name);
  const client = vi.fn(answerCall);
  const connect = vi.fn(() => client);
  const $isConnected = atom(isOnline);
  const preferences = createPreferenceStore(memoryStorage());
  const market = createMarketService(
    {
      marketServer: { defaultAddress: 'https://default.test', connect },
      connectivity: { watch: (listener) => $isConnected.subscribe((isConnected) => listener(isConnected)) },
      storage: { marketCache: memoryStorage(cacheRows) },
      files: memoryFiles(),
      clock: Date,
    },
    preferences,
    hasDossier,
  );
  const { queryClient, queries } = market;
  market.start();
  queryClient.mount();
  onTestFinished(() => queryClient.unmount());

  async function observe(observer) {
    onTestFinished(observer.subscribe(noop));
    await advanceTime();
    return observer;
  }

  return {
    market,
    preferences,
    cacheRows,
    client,
    connect,
    observeCall: (name, input = {}) => observe(new QueryObserver(queryClient, queries.whole(name, input))),
    observePages: (name, input = {}) => observe(new InfiniteQueryObserver(queryClient, queries.paged(name, input))),
    observeQuestion: (id = aQuestion().id) => observe(new QueryObserver(queryClient, queries.question(id))),
    failWith: (kind) => client.mockRejectedValue(new MarketError(kind)),
    recoverServer: () => client.mockImplementation(answerCall),
    setOnline(isConnected) {
      $isConnected.set(isConnected);
      return advanceTime();
    },
  };
}
