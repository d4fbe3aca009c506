import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  writeBatch,
  type QueryConstraint,
} from 'firebase/firestore';
import type { Notification } from '../domain/notifications/notification';
import type { Unsubscribe } from '../platform/types';
import { awaitRequest } from './errors';
import type { FirebaseClients } from './firebaseClients';
import { subscribeToRecords, type Observer } from './subscriptions';

interface NotificationFilter {
  uid: string;
  maxCount: number;
  isUnseenOnly: boolean;
}

/** Reports the newest first. */
export function subscribeToNotifications(
  { firestore }: FirebaseClients,
  { uid, maxCount, isUnseenOnly }: NotificationFilter,
  observer: Observer<Notification[]>,
): Unsubscribe {
  const constraints: QueryConstraint[] = [
    where('recipientId', '==', uid),
    ...(isUnseenOnly ? [where('seenAt', '==', null)] : []),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  ];
  return subscribeToRecords<Notification>(
    query(collection(firestore, 'notifications'), ...constraints),
    observer,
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
