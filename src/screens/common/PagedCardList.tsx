import type { ReactElement, ReactNode } from 'react';
import { AsyncContent, type AsyncState } from '../../components/AsyncContent';
import { CardList } from '../../components/CardList';
import { ErrorNotice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PagedState } from '../../hooks/usePagedCallable';

export interface PagedCardListProps<Item> {
  state: AsyncState<Item[]> & Partial<PagedState<Item>>;
  renderItem(item: Item): ReactElement;
  /** Stays on screen while the results load or fail, so it can hold their filters. */
  header?: ReactNode;
  empty: ReactElement;
  errorTitle?: string;
}

/** The results of `usePagedCallable` or `usePagedSubscription`, with their loading, error and empty states. */
export function PagedCardList<Item extends { id: string }>({
  state,
  empty,
  errorTitle,
  ...listProps
}: PagedCardListProps<Item>) {
  const isOnline = useIsOnline();
  const items = state.data ?? [];
  return (
    <CardList
      {...listProps}
      items={items}
      getKey={item => item.id}
      empty={
        <AsyncContent state={state} errorTitle={errorTitle}>
          {() => empty}
        </AsyncContent>
      }
      footer={
        isOnline &&
        state.data && (
          <ErrorNotice
            error={state.error}
            onRetry={state.retry ?? state.refetch}
          />
        )
      }
      onRefresh={state.refetch}
      onEndReached={state.loadMore}
      isLoadingMore={state.isLoadingMore}
    />
  );
}
