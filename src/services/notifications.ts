import {
  arrayRemove,
  arrayUnion,
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  updateDoc,
  where,
  writeBatch,
  type QueryConstraint,
} from 'firebase/firestore';
import type { NotificationTopic } from '../domain/accounts/user';
import {
  TOPICS_BY_NOTIFICATION_TYPE,
  type Notification,
} from '../domain/notifications/notification';
import type { Unsubscribe } from '../platform/types';
import { awaitRequest } from './errors';
import type { FirebaseClients } from './firebaseClients';
import { subscribeToRecords, type Observer } from './subscriptions';

interface NotificationFilter {
  uid: string;
  maxCount: number;
  isUnseenOnly: boolean;
}

interface NotificationPage {
  /** Newest first. */
  notifications: Notification[];
  hasMore: boolean;
}

export function subscribeToNotifications(
  { firestore }: FirebaseClients,
  { uid, maxCount, isUnseenOnly }: NotificationFilter,
  observer: Observer<NotificationPage>,
): Unsubscribe {
  const constraints: QueryConstraint[] = [
    where('recipientId', '==', uid),
    ...(isUnseenOnly ? [where('seenAt', '==', null)] : []),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  ];
  return subscribeToRecords<Notification>(
    query(collection(firestore, 'notifications'), ...constraints),
    {
      ...observer,
      onData: records =>
        observer.onData({
          // The server may have types that were added after this release.
          notifications: records.filter(
            ({ type }) => type in TOPICS_BY_NOTIFICATION_TYPE,
          ),
          hasMore: records.length === maxCount,
        }),
    },
  );
}

export function markNotificationsSeen(
  { firestore }: FirebaseClients,
  notifications: readonly Notification[],
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const { id, createdAt } of notifications) {
    batch.update(doc(firestore, 'notifications', id), {
      seenAt: serverTimestamp(),
      // Makes the rules refuse a delayed write once a newer notification has replaced this one.
      createdAt: new Date(createdAt),
    });
  }
  return awaitRequest(batch.commit());
}

export function setTopicMuted(
  { firestore }: FirebaseClients,
  uid: string,
  topic: NotificationTopic,
  isMuted: boolean,
): Promise<void> {
  return awaitRequest(
    updateDoc(doc(firestore, 'users', uid), {
      mutedTopics: isMuted ? arrayUnion(topic) : arrayRemove(topic),
    }),
  );
}
