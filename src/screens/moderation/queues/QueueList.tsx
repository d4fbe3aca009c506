import { Fragment, type ReactElement } from 'react';
import {
  AsyncContent,
  type AsyncState,
} from '../../../components/AsyncContent';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';

interface QueueListProps<Item> {
  state: AsyncState<Item[]> & { loadMore(): void; isLoadingMore: boolean };
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  empty: { title: string; message: string };
}

/** A live, paged list of work. Rows are keyed, so that an open sheet never passes to another item. */
export function QueueList<Item>({
  state,
  getKey,
  renderItem,
  empty,
}: QueueListProps<Item>) {
  return (
    <AsyncContent state={state}>
      {items => (
        <CardList
          items={items}
          getKey={getKey}
          renderItem={item => (
            <Fragment key={getKey(item)}>{renderItem(item)}</Fragment>
          )}
          empty={<EmptyState {...empty} icon="checkmark-done" tone="green" />}
          onRefresh={state.refetch}
          onEndReached={state.loadMore}
          isLoadingMore={state.isLoadingMore}
        />
      )}
    </AsyncContent>
  );
}
