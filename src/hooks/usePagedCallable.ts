import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { z } from 'zod';
import type { AsyncState } from '../components/AsyncContent';
import type { CallableContract } from '../domain/callables/contract';
import type { Page } from '../domain/callables/paging';
import { invokeCallable } from '../services/callables';
import { useRuntime } from './useRuntime';

export interface PagedState<Item> extends AsyncState<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
  /** Repeats the request that caused `error`. */
  retry(): void;
}

/** Reads a callable page by page. A null `filter` pauses the query. Its key starts with `contract.name`. */
export function usePagedCallable<Request extends z.ZodType, Item>(
  contract: CallableContract<Request, z.ZodType<Page<Item>>>,
  filter: (z.input<Request> & object) | null,
): PagedState<Item> {
  const { clients } = useRuntime();
  const {
    data,
    error,
    refetch,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
  } = useInfiniteQuery({
    queryKey: [contract.name, filter],
    queryFn:
      filter === null
        ? skipToken
        : ({ pageParam }) =>
            invokeCallable(clients, contract, { ...filter, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
  });
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  const canLoadMore = hasNextPage && !isFetching && !error;
  const isLastPageEmpty = data?.pages.at(-1)?.items.length === 0;

  // An empty page adds no rows, so the list would not request the next one.
  useEffect(() => {
    if (canLoadMore && isLastPageEmpty) {
      void fetchNextPage();
    }
  }, [canLoadMore, isLastPageEmpty, fetchNextPage]);

  return {
    data: items?.length === 0 && hasNextPage ? undefined : items,
    error,
    refetch,
    retry: isFetchNextPageError ? fetchNextPage : refetch,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore() {
      if (canLoadMore) {
        void fetchNextPage();
      }
    },
  };
}
