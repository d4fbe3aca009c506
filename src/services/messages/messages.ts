import {
  collection,
  doc,
  getDocFromServer,
  limitToLast,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import { hasErrorCode } from '../../domain/callables/AppError';
import type { Message } from '../../domain/messages/message';
import type { ListenedMessage } from '../../domain/messages/timeline';
import type { Unsubscribe } from '../../platform/types';
import { awaitRequest } from '../errors';
import type { FirebaseClients } from '../firebaseClients';
import {
  subscribeToSnapshots,
  toRecord,
  type Observer,
} from '../subscriptions';

/** Reports the latest `maxCount` messages, oldest first. The SDK sorts a pending `sentAt` last. */
export function subscribeToMessages(
  { firestore }: FirebaseClients,
  { threadId, maxCount }: { threadId: string; maxCount: number },
  observer: Observer<ListenedMessage[]>,
): Unsubscribe {
  return subscribeToSnapshots(
    query(
      collection(firestore, 'threads', threadId, 'messages'),
      orderBy('sentAt'),
      limitToLast(maxCount),
    ),
    {
      ...observer,
      onData: snapshot =>
        observer.onData(
          snapshot.docs.flatMap(document => {
            const message = toRecord<Message>(document);
            const isPending = document.metadata.hasPendingWrites;
            return message ? { ...message, isPending } : [];
          }),
        ),
    },
  );
}

/** A retry with the same `id` succeeds without a second message. */
export async function sendMessage(
  { firestore }: FirebaseClients,
  { id, ...fields }: Omit<Message, 'sentAt' | 'readAt'>,
): Promise<void> {
  const reference = doc(firestore, 'threads', fields.threadId, 'messages', id);
  try {
    await awaitRequest(
      setDoc(reference, { ...fields, sentAt: serverTimestamp(), readAt: null }),
    );
  } catch (error) {
    // The rules deny a repeated write as an edit.
    const isAlreadySent =
      hasErrorCode(error, 'common.permissionDenied') &&
      (await awaitRequest(getDocFromServer(reference))).exists();
    if (!isAlreadySent) {
      throw error;
    }
  }
}
