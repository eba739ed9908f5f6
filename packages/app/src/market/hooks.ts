import type { CallAnswer, CallInput, Question } from '@foreword/domain/market';
import type { Instant } from '@foreword/domain/time';
import type { ItemOf, PagedCall, PagedInput, WholeCall } from './queries';

import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from '@nanostores/react';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { identity, pick, uniqBy } from 'es-toolkit';

import { HOUR } from '@foreword/domain/time';
import { useServices } from '../services/context';
import { isKind } from './failures';
import { canTruncate } from './pages';
import { truncateLists } from './refresh';

export type Trouble = 'offline' | 'failed' | 'notFound';

/** The server crawls its slowest source hourly, so data older than this is not being refreshed. */
const MAX_NORMAL_AGE = 2 * HOUR;

/** Show `data` whenever there is some, whatever the trouble. With neither, it is still loading. */
export interface MarketView<Data = unknown> {
  data: Data | undefined;
  fetchedAt: Instant | undefined;
  trouble: Trouble | undefined;
  /** `data` belongs to the previous input; see `keepPrevious`. */
  isPlaceholder?: boolean;
  /** `data` is old: the server cannot reach its source, or the first refresh after a launch is still running. */
  isDelayed?: boolean;
}

export interface PagedView<Item> extends MarketView<Item[]> {
  /** The item count of each loaded page. */
  pageSizes: number[];
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Safe to call at any time, and as often as a list likes. */
  loadMore: () => void;
  /** Drops the pages past the page limit, so that the list refreshes automatically again. */
  truncatePages: () => void;
}

interface MarketOptions {
  /** Milliseconds, in place of the reader's refresh interval. */
  refetchInterval?: number | false;
  /** While a new input loads, go on showing the last one's answer. */
  keepPrevious?: boolean;
}

/**
 * An unfocused screen neither fetches nor renders, and catches up on focus. It stays subscribed: otherwise its query
 * would be garbage-collected after five minutes and its list would lose the scroll position.
 */
function useObserverOptions({ keepPrevious, ...options }: MarketOptions = {}) {
  const isFocused = useIsFocused();
  return {
    ...options,
    enabled: isFocused,
    notifyOnChangeProps: isFocused ? undefined : [],
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

interface QueryResult<Data> {
  data: Data | undefined;
  isPlaceholderData: boolean;
  failureReason: Error | null;
  error: Error | null;
}

function useMarketView<Data>(result: QueryResult<Data>, getFetchedAt: (data: Data) => Instant | undefined) {
  const { market, clock } = useServices();
  const isOnline = useStore(market.$isOnline);
  const failure = result.failureReason ?? result.error;
  const data = result.isPlaceholderData && failure ? undefined : result.data;
  const fetchedAt = data === undefined ? undefined : getFetchedAt(data);

  let trouble: Trouble | undefined;
  if (isKind(failure, 'notFound')) trouble = 'notFound';
  else if (failure) trouble = isOnline ? 'failed' : 'offline';
  // With no data and no failure yet, the disk is still being read.
  else if (!isOnline && data !== undefined) trouble = 'offline';

  return {
    data,
    fetchedAt,
    trouble,
    isPlaceholder: result.isPlaceholderData && !failure,
    isDelayed: fetchedAt !== undefined && clock.now() - Date.parse(fetchedAt) > MAX_NORMAL_AGE,
  };
}

export function useMarket<Name extends WholeCall>(name: Name, input: CallInput<Name>, options?: MarketOptions) {
  const { queries } = useServices().market;
  const result = useQuery({ ...queries.whole<WholeCall>(name, input), ...useObserverOptions(options) });
  return useMarketView(result, ({ fetchedAt }) => fetchedAt) as MarketView<CallAnswer<Name>>;
}

/** The pages so far as one list. An item that has moved between two pages is given once. */
export function useMarketPages<Name extends PagedCall>(
  name: Name,
  input: PagedInput<Name>,
  options?: MarketOptions,
): PagedView<ItemOf<Name>> {
  const { queries, queryClient } = useServices().market;
  const queryOptions = queries.paged(name, input);
  const result = useInfiniteQuery({ ...queryOptions, ...useObserverOptions(options) });
  const { hasNextPage: hasMore, isFetchingNextPage: isLoadingMore, fetchNextPage } = result;
  const view = useMarketView(result, ({ pages }) => pages[0]?.fetchedAt);
  const pages = view.data?.pages;
  const pageSizes = useMemo(() => pages?.map((page) => page.items.length) ?? [], [pages]);
  const pageCount = pageSizes.length;

  const items = useMemo(() => {
    const all = pages?.flatMap((page) => page.items);
    return all && uniqBy(all, ({ id }) => id);
  }, [pages]);

  const loadMore = useCallback(() => {
    if (!hasMore) return;
    const fetchPage = () => fetchNextPage({ cancelRefetch: false });
    // During a refresh the first call only waits for it.
    void fetchPage().then(({ isSuccess, data }) => {
      if (isSuccess && data.pages.length === pageCount) void fetchPage();
    });
  }, [hasMore, fetchNextPage, pageCount]);

  function truncatePages() {
    if (canTruncate(pageSizes)) truncateLists(queryClient, { queryKey: queryOptions.queryKey, exact: true });
  }

  return { ...view, data: items, pageSizes, hasMore, isLoadingMore, loadMore, truncatePages };
}

/** Starts from whatever a list has already brought, and asks the server each time its screen comes into view. */
export function useQuestion(id: string): MarketView<Question> {
  const { queries } = useServices().market;
  const result = useQuery({ ...queries.question(id), ...useObserverOptions() });
  const view = useMarketView(result, ({ fetchedAt }) => fetchedAt);
  // The server rarely refetches a settled question, so its age is normal.
  return { ...view, isDelayed: view.isDelayed && view.data?.status !== 'settled' };
}

function useEntry<Part>(id: string, select: (question: Question) => Part): Part | undefined {
  const { queries, questions } = useServices().market;
  const { data } = useQuery({ ...queries.question(id), enabled: false, select });
  const isInMemory = data !== undefined;
  useEffect(() => {
    if (!isInMemory) void questions.restore(id);
  }, [questions, id, isInMemory]);
  return data;
}

/** The newest record in memory or on the disk. Makes no request. */
export const useCachedQuestion = (id: string): Question | undefined => useEntry(id, identity);

const quoteOf = (question: Question) => pick(question, ['status', 'result', 'yesPrice', 'priceChange24h', 'closeTime']);
export type Quote = ReturnType<typeof quoteOf>;

/** The same for a row, which renders again only when one of these changes. */
export const useQuote = (id: string): Quote | undefined => useEntry(id, quoteOf);

/** Opens a question from a list, so that it paints at once from the list's record, online or not. */
export function useOpenQuestion() {
  const { questions } = useServices().market;
  const navigation = useNavigation();
  return (question: Question) => {
    questions.keep([question]);
    navigation.navigate('Question', { questionId: question.id });
  };
}
