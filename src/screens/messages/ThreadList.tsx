import { AsyncContent } from '../../components/AsyncContent';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import type { User } from '../../domain/accounts/user';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { subscribeToThreads } from '../../services/messages/threads';
import { ThreadRow } from './ThreadRow';

export function ThreadList({ user }: { user: User }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const threads = usePagedSubscription(subscribeToThreads, { uid: user.id });

  return (
    <AsyncContent state={threads}>
      {items => (
        <CardList
          items={items}
          getKey={thread => thread.id}
          renderItem={thread => (
            <ThreadRow thread={thread} viewerId={user.id} />
          )}
          onRefresh={threads.refetch}
          onEndReached={threads.loadMore}
          isLoadingMore={threads.isLoadingMore}
          empty={
            <EmptyState
              icon="chatbubbles"
              title={t('messages.list.emptyTitle')}
              message={t('messages.list.emptyHint')}
              action={{
                label: t('services.browse'),
                onPress: () =>
                  navigation.navigate('Tabs', { screen: 'Services' }),
              }}
            />
          }
        />
      )}
    </AsyncContent>
  );
}
