import { useEffect } from 'react';
import type { NotificationTopic } from '../domain/accounts/user';
import type { CallableContract } from '../domain/callables/contract';
import { getNotificationTopic } from '../domain/notifications/notification';
import { useUnseenNotifications } from './useNotifications';
import { useRuntime } from './useRuntime';

/** Reloads the results of `contracts`, a module constant, on each new notification of `topic`. */
export function useRefetchOnNotification(
  topic: NotificationTopic,
  contracts: CallableContract[],
): void {
  const { queryClient } = useRuntime();
  const latestCreatedAt = useUnseenNotifications()?.find(
    notification => getNotificationTopic(notification) === topic,
  )?.createdAt;

  useEffect(() => {
    if (latestCreatedAt !== undefined) {
      contracts.forEach(({ name }) =>
        queryClient.invalidateQueries({ queryKey: [name] }),
      );
    }
  }, [latestCreatedAt, contracts, queryClient]);
}
