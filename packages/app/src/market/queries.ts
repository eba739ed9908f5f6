import type { CallAnswer, CallInput, CallName, Page } from '@foreword/domain/market';
import type { QueryClient } from '@tanstack/react-query';
import type { MarketClient } from '../ports/market';
import type { Disk } from './cache/disk';
import type { QuestionEntries } from './cache/questionEntries';

import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { MINUTE } from '@foreword/domain/time';
import { createPersister } from './cache/persister';
import { questionKey } from './cache/questionEntries';
import { exceedsPageLimit } from './pages';

const WHOLE_CALLS = ['lobby', 'categories', 'outcomes', 'depth', 'history'] as const satisfies CallName[];
const PAGED_CALLS = ['series', 'events', 'search', 'vault', 'trades'] as const satisfies CallName[];

export type WholeCall = (typeof WHOLE_CALLS)[number];
export type PagedCall = (typeof PAGED_CALLS)[number];
export type PagedInput<Name extends PagedCall> = CallInput<Name> & { cursor?: never };
export type ItemOf<Name extends PagedCall> = CallAnswer<Name>['items'][number];

/** A ladder or a tape is asked for whenever it comes into view. The server renews the rest only once a minute. */
const getStaleTime = (name: CallName) => (name === 'depth' || name === 'trades' ? 0 : MINUTE);

/** A query runs once even when offline, which is how it reaches the disk. */
const networkMode = 'offlineFirst';

export function createQueries(queryClient: QueryClient, ask: MarketClient, disk: Disk, questions: QuestionEntries) {
  const persister = createPersister(disk);
  for (const name of [...WHOLE_CALLS, ...PAGED_CALLS]) queryClient.setQueryDefaults([name], { networkMode, persister });

  return {
    whole: <Name extends WholeCall>(name: Name, input: CallInput<Name>) =>
      queryOptions({ queryKey: [name, input], queryFn: () => ask(name, input), staleTime: getStaleTime(name) }),

    paged: <Name extends PagedCall>(name: Name, input: PagedInput<Name>) =>
      infiniteQueryOptions({
        // The tape's midnight is no part of its key, so that the last one seen can still be read offline days later.
        queryKey: [name, { ...input, since: undefined }],
        queryFn: ({ pageParam }): Promise<Page<ItemOf<Name>>> =>
          ask(name, { ...input, cursor: pageParam ?? undefined }),
        initialPageParam: null as string | null,
        // A repeated cursor would make the list load forever.
        getNextPageParam: ({ nextCursor }, _pages, _cursor, usedCursors) =>
          usedCursors.includes(nextCursor) ? null : nextCursor,
        staleTime: (query) => (exceedsPageLimit(query) ? Infinity : getStaleTime(name)),
      }),

    question: (id: string) =>
      queryOptions({
        networkMode,
        queryKey: questionKey(id),
        async queryFn() {
          await questions.restore(id);
          return ask('question', { id });
        },
      }),
  };
}
