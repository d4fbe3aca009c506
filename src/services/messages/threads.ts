import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { MAX_UNREAD_COUNT } from '../../domain/messages/summary';
import type {
  SupportStatus,
  Thread,
  ThreadSubject,
} from '../../domain/messages/thread';
import type { Unsubscribe } from '../../platform/types';
import type { FirebaseClients } from '../firebaseClients';
import {
  subscribeToDocument,
  subscribeToRecords,
  type Observer,
} from '../subscriptions';

function queryThreads(
  { firestore }: FirebaseClients,
  ...constraints: QueryConstraint[]
) {
  return query(collection(firestore, 'threads'), ...constraints);
}

export function subscribeToThread(
  { firestore }: FirebaseClients,
  threadId: string,
  observer: Observer<Thread | null>,
): Unsubscribe {
  return subscribeToDocument(doc(firestore, 'threads', threadId), observer);
}

/** Reports the thread that `uid` has opened about a subject, or null until there is one. */
export function subscribeToResidentThread(
  clients: FirebaseClients,
  params: { uid: string } & Pick<ThreadSubject, 'kind' | 'listingId'>,
  observer: Observer<Thread | null>,
): Unsubscribe {
  return subscribeToRecords<Thread>(
    queryThreads(
      clients,
      where('memberIds', 'array-contains', params.uid),
      where('residentId', '==', params.uid),
      where('kind', '==', params.kind),
      where('listingId', '==', params.listingId),
      limit(1),
    ),
    { ...observer, onData: ([thread = null]) => observer.onData(thread) },
  );
}

/** Reports the threads that have a message, most recent first. */
export function subscribeToThreads(
  clients: FirebaseClients,
  { uid, maxCount }: { uid: string; maxCount: number },
  observer: Observer<Thread[]>,
): Unsubscribe {
  return subscribeToRecords(
    queryThreads(
      clients,
      where('memberIds', 'array-contains', uid),
      where('lastAt', '>', new Date(0)),
      orderBy('lastAt', 'desc'),
      limit(maxCount),
    ),
    observer,
  );
}

export function subscribeToUnreadThreads(
  clients: FirebaseClients,
  uid: string,
  observer: Observer<Thread[]>,
): Unsubscribe {
  return subscribeToRecords(
    queryThreads(
      clients,
      where('unreadMemberIds', 'array-contains', uid),
      limit(MAX_UNREAD_COUNT),
    ),
    observer,
  );
}

/** Waiting threads come longest wait first, and the others most recent first. */
export function subscribeToSupportQueue(
  clients: FirebaseClients,
  { status, maxCount }: { status: SupportStatus; maxCount: number },
  observer: Observer<Thread[]>,
): Unsubscribe {
  return subscribeToRecords(
    queryThreads(
      clients,
      where('kind', '==', 'support'),
      where('supportStatus', '==', status),
      status === 'waiting'
        ? orderBy('waitingSinceAt')
        : orderBy('lastAt', 'desc'),
      limit(maxCount),
    ),
    observer,
  );
}
