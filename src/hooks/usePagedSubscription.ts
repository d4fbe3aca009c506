import { useState } from 'react';
import type { Unsubscribe } from '../platform/types';
import type { FirebaseClients } from '../services/firebaseClients';
import type { Observer } from '../services/subscriptions';
import type { PagedState } from './usePagedCallable';
import { useSubscription } from './useSubscription';

/** Listens to a list whose `maxCount` grows by `pageSize` with each `loadMore`. */
export function usePagedSubscription<Params extends { maxCount: number }, Item>(
  subscribe: (
    clients: FirebaseClients,
    params: Params,
    observer: Observer<Item[]>,
  ) => Unsubscribe,
  params: Omit<NoInfer<Params>, 'maxCount'> | null,
  pageSize = 20,
): PagedState<Item> {
  const [maxCount, setMaxCount] = useState(pageSize);
  const [outdatedItems, setOutdatedItems] = useState<Item[] | null>(null);
  const state = useSubscription(
    subscribe,
    params && ({ ...params, maxCount } as Params),
    { keepPreviousData: true },
  );
  const hasMore = state.data?.length === maxCount;

  function loadMore() {
    if (state.data && hasMore) {
      setOutdatedItems(state.data);
      setMaxCount(maxCount + pageSize);
    }
  }

  return {
    ...state,
    retry: state.refetch,
    hasMore,
    loadMore,
    isLoadingMore: state.data === outdatedItems && !state.error,
  };
}
