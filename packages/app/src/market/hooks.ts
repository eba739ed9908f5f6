import type { CallAnswer, CallInput, Question } from '@foreword/domain/market';
import type { Instant } from '@foreword/domain/time';
import type { ItemOf, PagedCall, PagedInput, WholeCall } from './queries';

import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from '@nanostores/react';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { identity, pick, uniqBy } from 'es-toolkit';

import { useServices } from '../services/context';
import { isKind } from './failures';

export type Trouble = 'offline' | 'failed' | 'notFound';

/** Show `data` whenever there is some, whatever the trouble. With neither, it is still loading. */
export interface MarketView<Data = unknown> {
  data: Data | undefined;
  fetchedAt: Instant | undefined;
  trouble: Trouble | undefined;
}

export interface PagedView<Item> extends MarketView<Item[]> {
  pageCount: number;
  hasMore: boolean;
  /** Safe to call at any time, and as often as a list likes. */
  loadMore: () => void;
}

interface MarketOptions {
  /** Milliseconds, in place of the reader's refresh interval. */
  refetchInterval?: number | false;
  /** While a new input loads, go on showing the last one's answer. */
  keepPrevious?: boolean;
}

/** A covered screen neither asks nor renders, and catches up when it is back in view. */
function useWatching({ keepPrevious, ...options }: MarketOptions = {}) {
  return { ...options, subscribed: useIsFocused(), placeholderData: keepPrevious ? keepPreviousData : undefined };
}

interface QueryResult<Data> {
  data: Data | undefined;
  isPlaceholderData: boolean;
  failureReason: Error | null;
  error: Error | null;
}

function useOutcome<Data>({ data, isPlaceholderData, failureReason, error }: QueryResult<Data>) {
  const isOnline = useStore(useServices().market.$isOnline);
  const failure = failureReason ?? error;
  let trouble: Trouble | undefined;
  if (isKind(failure, 'notFound')) trouble = 'notFound';
  else if (failure) trouble = isOnline ? 'failed' : 'offline';
  // With no data and no failure yet, the disk is still being read.
  else if (!isOnline && data !== undefined) trouble = 'offline';
  return { data: isPlaceholderData && failure ? undefined : data, trouble };
}

export function useMarket<Name extends WholeCall>(
  name: Name,
  input: CallInput<Name>,
  options?: MarketOptions,
): MarketView<CallAnswer<Name>> {
  const { queries } = useServices().market;
  const { data, trouble } = useOutcome(useQuery({ ...queries.whole<WholeCall>(name, input), ...useWatching(options) }));
  return { data: data as CallAnswer<Name> | undefined, fetchedAt: data?.fetchedAt, trouble };
}

/** The pages so far as one list. An item that has moved between two pages is given once. */
export function useMarketPages<Name extends PagedCall>(
  name: Name,
  input: PagedInput<Name>,
  options?: MarketOptions,
): PagedView<ItemOf<Name>> {
  const { queries } = useServices().market;
  const query = useInfiniteQuery({ ...queries.paged(name, input), ...useWatching(options) });
  const { hasNextPage: hasMore, fetchNextPage } = query;
  const { data, trouble } = useOutcome(query);
  const pages = data?.pages;
  const pageCount = pages?.length ?? 0;

  const items = useMemo(() => {
    const all = pages?.flatMap((page) => page.items);
    return all && uniqBy(all, ({ id }) => id);
  }, [pages]);

  const loadMore = useCallback(() => {
    if (!hasMore) return;
    const next = () => fetchNextPage({ cancelRefetch: false });
    // During a refresh the first call only waits for it.
    void next().then((result) => (result.isSuccess && result.data.pages.length <= pageCount ? next() : result));
  }, [hasMore, fetchNextPage, pageCount]);

  return { data: items, fetchedAt: pages?.[0]?.fetchedAt, trouble, pageCount, hasMore, loadMore };
}

/** Starts from whatever a list has already brought, and asks the server each time its screen comes into view. */
export function useQuestion(id: string): MarketView<Question> {
  const { queries } = useServices().market;
  const { data, trouble } = useOutcome(useQuery({ ...queries.question(id), ...useWatching() }));
  return { data, fetchedAt: data?.fetchedAt, trouble };
}

function useEntry<Part>(id: string, select: (question: Question) => Part): Part | undefined {
  const { queries, questions } = useServices().market;
  useEffect(() => void questions.restore(id), [questions, id]);
  return useQuery({ ...queries.question(id), enabled: false, select }).data;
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
