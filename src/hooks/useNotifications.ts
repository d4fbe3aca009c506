import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { NotificationTopic } from '../domain/accounts/user';
import {
  getNotificationTopic,
  hasKnownType,
  type Notification,
} from '../domain/notifications/notification';
import {
  markNotificationsSeen,
  subscribeToNotifications,
} from '../services/notifications';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';
import { useSubscription } from './useSubscription';

/** One more than a badge displays. */
const MAX_UNSEEN_COUNT = 100;

/** Undefined for a guest and while loading. Firestore serves every caller from one listener. */
export function useUnseenNotifications(): Notification[] | undefined {
  const { user } = useSession();
  const { data } = useSubscription(
    subscribeToNotifications,
    user && { uid: user.id, maxCount: MAX_UNSEEN_COUNT, isUnseenOnly: true },
  );
  return useMemo(() => data?.filter(hasKnownType), [data]);
}

/** After a failure, the notifications stay unseen. */
export function useMarkSeenMutation() {
  const { clients } = useRuntime();
  return useMutation({
    mutationFn: (notifications: Notification[]) =>
      markNotificationsSeen(clients, notifications),
  });
}

/** While the calling screen is focused, marks the notifications of `topic`, or only those about `subjectId`, as seen. */
export function useMarkNotificationsSeen(
  topic: NotificationTopic,
  subjectId?: string,
): void {
  const unseenNotifications = useUnseenNotifications();
  const { mutate: markSeen } = useMarkSeenMutation();

  useEffect(() => {
    const matches = unseenNotifications?.filter(
      notification =>
        getNotificationTopic(notification) === topic &&
        (subjectId === undefined || notification.subjectId === subjectId),
    );
    if (matches?.length) {
      markSeen(matches);
    }
  }, [unseenNotifications, topic, subjectId, markSeen]);
}
