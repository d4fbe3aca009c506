import { AsyncContent } from '../../components/AsyncContent';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import {
  hasKnownType,
  type Notification,
} from '../../domain/notifications/notification';
import { getDhakaDate } from '../../domain/time/dhakaTime';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useMarkSeenMutation,
  useUnseenNotifications,
} from '../../hooks/useNotifications';
import { useNow } from '../../hooks/useNow';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { subscribeToNotifications } from '../../services/notifications';
import { NotificationRow } from './NotificationRow';
import { PermissionPrompt } from './PermissionPrompt';

/** Gives the first notification of each day a `headingDate`. */
function addDateHeadings(notifications: Notification[]) {
  const dates = notifications.map(({ createdAt }) => getDhakaDate(createdAt));
  return notifications.map((notification, index) => ({
    notification,
    headingDate: dates[index] === dates[index - 1] ? null : dates[index],
    isFirst: index === 0,
  }));
}

/** Undefined when there is nothing to mark, and offline. */
function useMarkAllAction() {
  const { t } = useFormatter();
  const { showError } = useDialogs();
  const isOnline = useIsOnline();
  const unseenNotifications = useUnseenNotifications();
  const { mutate: markSeen } = useMarkSeenMutation();
  if (!isOnline || !unseenNotifications?.length) {
    return undefined;
  }
  return {
    label: t('notifications.markAllSeen'),
    onPress: () => markSeen(unseenNotifications, { onError: showError }),
  };
}

export function NotificationList({ uid }: { uid: string }) {
  const { t, formatRelativeDate } = useFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  const markAllAction = useMarkAllAction();
  const subscription = usePagedSubscription(subscribeToNotifications, {
    uid,
    isUnseenOnly: false,
  });

  return (
    <AsyncContent state={subscription}>
      {notifications => (
        <CardList
          items={addDateHeadings(notifications.filter(hasKnownType))}
          getKey={({ notification }) => notification.id}
          renderItem={({ notification, headingDate, isFirst }) => (
            <Column gap="sm">
              {!!headingDate && (
                <SectionHeader
                  title={formatRelativeDate(headingDate, now)}
                  action={isFirst ? markAllAction : undefined}
                />
              )}
              <NotificationRow notification={notification} />
            </Column>
          )}
          header={<PermissionPrompt />}
          empty={
            <EmptyState
              icon="notifications"
              title={t('notifications.empty')}
              message={t('notifications.emptyHint')}
              action={{
                label: t('services.browse'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Services' }),
              }}
            />
          }
          onRefresh={subscription.refetch}
          onEndReached={subscription.loadMore}
          isLoadingMore={subscription.isLoadingMore}
        />
      )}
    </AsyncContent>
  );
}
