import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import {
  THREAD_SIDES,
  type Message,
  type ThreadSide,
} from '../../../src/domain/messages/message';
import {
  ONLINE_TIMEOUT_MS,
  type Presence,
} from '../../../src/domain/messages/presence';
import {
  MAX_UNREAD_COUNT,
  summarizeThread,
} from '../../../src/domain/messages/summary';
import { getMemberId, type Thread } from '../../../src/domain/messages/thread';
import { db } from '../core/admin';
import { toRecord, toRecords } from '../core/documents';
import { addNotification } from '../notifications/records';
import {
  getMessageCollection,
  getPresenceCollection,
  getUnreadQuery,
  threadCollection,
} from './records';

async function countUnreadMessages(
  transaction: Transaction,
  threadId: string,
  readerSide: ThreadSide,
): Promise<number> {
  const snapshot = await transaction.get(
    getUnreadQuery(threadId, readerSide).limit(MAX_UNREAD_COUNT).count(),
  );
  return snapshot.data().count;
}

async function readSummarizedThread(
  transaction: Transaction,
  thread: Thread,
): Promise<Thread> {
  const [latestMessages, resident, responder] = await Promise.all([
    transaction.get(
      getMessageCollection(thread.id).orderBy('sentAt', 'desc').limit(1),
    ),
    countUnreadMessages(transaction, thread.id, 'resident'),
    countUnreadMessages(transaction, thread.id, 'responder'),
  ]);
  const [latestMessage = null] = toRecords<Message>(latestMessages);
  return summarizeThread(thread, latestMessage, { resident, responder });
}

/** Reads outside the transaction, so that typing updates never contend with it. */
async function isViewingThread(
  threadId: string,
  uid: string,
  now: number,
): Promise<boolean> {
  const presence = toRecord<Presence>(
    await getPresenceCollection(threadId).doc(uid).get(),
  );
  return !!presence && now - presence.updatedAt < ONLINE_TIMEOUT_MS;
}

async function addMessageNotifications(
  transaction: Transaction,
  previous: Thread,
  thread: Thread,
  now: number,
): Promise<void> {
  for (const side of THREAD_SIDES) {
    const recipientId = getMemberId(thread, side);
    if (
      recipientId !== null &&
      thread.unreadCounts[side] > previous.unreadCounts[side] &&
      !(await isViewingThread(thread.id, recipientId, now))
    ) {
      addNotification(
        transaction,
        {
          recipientId,
          type: 'messageReceived',
          subjectId: thread.id,
          subjectTitle: thread.listingTitle,
        },
        now,
      );
    }
  }
}

/**
 * Applies `changes` and recomputes the thread from its messages, so that calls
 * may repeat in any order. Resolves null when the thread does not exist.
 */
export function syncThread(
  threadId: string,
  now: number,
  changes: Partial<Thread> = {},
): Promise<Thread | null> {
  const reference = threadCollection.doc(threadId);
  return db.runTransaction(async transaction => {
    const previous = toRecord<Thread>(await transaction.get(reference));
    if (!previous) {
      return null;
    }
    const thread = await readSummarizedThread(transaction, {
      ...previous,
      ...changes,
    });
    if (!isDeepStrictEqual(thread, previous)) {
      transaction.set(reference, toDocumentData(thread));
      await addMessageNotifications(transaction, previous, thread, now);
    }
    return thread;
  });
}
