import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import { firstPages, isReadDeep } from './pages';

/** Resolves when every request has been answered or has failed once: its retries can take 80 seconds more. */
const firstAttempts = (queryClient: QueryClient) =>
  new Promise<void>((resolve) => {
    const cache = queryClient.getQueryCache();
    const asked = cache.findAll({ fetchStatus: 'fetching' });
    const stopWatching = cache.subscribe(check);
    function check() {
      if (asked.some(({ state }) => state.fetchStatus === 'fetching' && state.fetchFailureCount === 0)) return;
      stopWatching();
      resolve();
    }
    check();
  });

/**
 * What is in view is asked for now, cutting short any back-off, and the rest when it next comes into view.
 * A list that has been read deep is left as it is, so that the reader keeps their place.
 */
export async function refreshInPlace(queryClient: QueryClient) {
  const filters: QueryFilters = { predicate: (query) => !isReadDeep(query) };
  await queryClient.cancelQueries(filters);
  void queryClient.invalidateQueries(filters);
  await firstAttempts(queryClient);
}

/** The same, with the list in view first cut back to its top. */
export function refreshFromTop(queryClient: QueryClient) {
  queryClient.setQueriesData({ type: 'active', predicate: isReadDeep }, firstPages);
  return refreshInPlace(queryClient);
}
