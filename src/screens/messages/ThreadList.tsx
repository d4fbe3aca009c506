import { EmptyState } from '../../components/EmptyState';
import type { User } from '../../domain/accounts/user';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { subscribeToThreads } from '../../services/messages/threads';
import { PagedCardList } from '../common/PagedCardList';
import { ThreadRow } from './ThreadRow';

export function ThreadList({ user }: { user: User }) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const threads = usePagedSubscription(subscribeToThreads, { uid: user.id });

  return (
    <PagedCardList
      state={threads}
      renderItem={thread => <ThreadRow thread={thread} viewerId={user.id} />}
      empty={
        <EmptyState
          icon="chatbubbles"
          title={t('messages.list.emptyTitle')}
          message={t('messages.list.emptyHint')}
          action={{
            label: t('services.browse'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Services' }),
          }}
        />
      }
    />
  );
}
