import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import { exceedsPageLimit, takeFirstPages } from './pages';

/** Resolves when every request has succeeded or failed once: its retries can take 80 seconds more. */
const waitForFirstAttempts = (queryClient: QueryClient) =>
  new Promise<void>((resolve) => {
    const cache = queryClient.getQueryCache();
    const queries = cache.findAll({ fetchStatus: 'fetching' });
    const unsubscribe = cache.subscribe(resolveIfDone);
    function resolveIfDone() {
      if (queries.some(({ state }) => state.fetchStatus === 'fetching' && state.fetchFailureCount === 0)) return;
      unsubscribe();
      resolve();
    }
    resolveIfDone();
  });

/**
 * Refetches active queries now, cancelling any back-off, and the rest when they next become active.
 * A list that exceeds the page limit is skipped, so that it keeps its scroll position.
 */
export async function refreshQueries(queryClient: QueryClient) {
  const filters: QueryFilters = { predicate: (query) => !exceedsPageLimit(query) };
  await queryClient.cancelQueries(filters);
  void queryClient.invalidateQueries(filters);
  await waitForFirstAttempts(queryClient);
}

/** Truncates lists to the page limit, which makes them refresh again. */
export function truncateLists(queryClient: QueryClient, filters?: QueryFilters) {
  for (const query of queryClient.getQueryCache().findAll({ ...filters, predicate: exceedsPageLimit })) {
    // A next page still in flight would restore the dropped pages.
    void query.cancel({ revert: true });
    // Unlike `setQueryData`, this keeps `dataUpdatedAt`.
    query.setState({ data: takeFirstPages(query.state.data) });
  }
}
