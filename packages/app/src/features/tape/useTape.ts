import type { Side, Trade } from '@foreword/domain/market';
import type { PagedView } from '../../market/hooks';
import type { PagingState } from './tape';

import { useEffect, useMemo } from 'react';

import { useMarketPages } from '../../market/hooks';
import { exceedsPageLimit } from '../../market/pages';
import { useServices } from '../../services/context';
import { getLocalMidnight, getPagingState } from './tape';

export interface Tape extends PagedView<Trade> {
  pagingState: PagingState;
  /** False for a cached tape from an earlier day. */
  isToday: boolean;
}

interface TapeOptions {
  questionId: string;
  side: Side | undefined;
  isAutoRefreshPaused: boolean;
}

/** The trades of one local day, newest first: the day on which the first page was fetched. */
export function useTape({ questionId, side, isAutoRefreshPaused }: TapeOptions): Tape {
  const { clock, market } = useServices();
  const midnight = getLocalMidnight(clock.now());
  const view = useMarketPages(
    'trades',
    { id: questionId, side, since: midnight },
    isAutoRefreshPaused ? { refetchInterval: false } : {},
  );
  const { data: items, trouble, loadMore } = view;

  // A refetch that crosses midnight still carries the previous `since`, so its response spans two days.
  const dayStart = view.fetchedAt && view.fetchedAt < midnight ? getLocalMidnight(view.fetchedAt) : midnight;
  const trades = useMemo(() => items?.filter(({ createdAt }) => createdAt >= dayStart), [items, dayStart]);
  const hasMore = view.hasMore && trades?.length === items?.length;

  const pagingState = getPagingState(view.pageSizes, hasMore);
  useEffect(() => {
    if (pagingState === 'searching' && !trouble) loadMore();
  }, [pagingState, trouble, loadMore]);

  // A tape over the page limit never goes stale, so it would reopen without its newest trades.
  useEffect(() => {
    return () => market.queryClient.removeQueries({ queryKey: ['trades', { side }], predicate: exceedsPageLimit });
  }, [market, side]);

  return { ...view, data: trades, hasMore, pagingState, isToday: dayStart === midnight };
}
