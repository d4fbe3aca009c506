import { Fragment } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import {
  PagedCardList,
  type PagedCardListProps,
} from '../../common/PagedCardList';

interface QueueListProps<Item> extends Pick<
  PagedCardListProps<Item>,
  'state' | 'renderItem'
> {
  empty: { title: string; message: string };
}

/** A live, paged list of work. Rows are keyed, so that an open sheet never passes to another item. */
export function QueueList<Item extends { id: string }>({
  state,
  renderItem,
  empty,
}: QueueListProps<Item>) {
  return (
    <PagedCardList
      state={state}
      renderItem={item => <Fragment key={item.id}>{renderItem(item)}</Fragment>}
      empty={<EmptyState {...empty} icon="checkmark-done" tone="green" />}
    />
  );
}
