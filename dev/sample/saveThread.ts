import { db } from '../../functions/src/core/admin';
import {
  getMessageCollection,
  threadCollection,
} from '../../functions/src/messages/records';
import { toDocumentData } from '../../src/domain/documents/timestamps';
import type { Message, ThreadSide } from '../../src/domain/messages/message';
import { summarizeThread } from '../../src/domain/messages/summary';
import { getThreadSide, type Thread } from '../../src/domain/messages/thread';

export type MessageFields = Pick<
  Message,
  'senderId' | 'body' | 'sentAt' | 'readAt'
>;

/** Writes a thread and its messages, oldest first, as the trigger would leave them. */
export async function saveThread(
  emptyThread: Thread,
  messageFields: MessageFields[],
): Promise<Thread> {
  const messages = messageFields.map<Message>((fields, index) => ({
    ...fields,
    id: `message-${index}`,
    threadId: emptyThread.id,
    senderSide: getThreadSide(emptyThread, fields.senderId),
  }));
  const countUnread = (side: ThreadSide) =>
    messages.filter(({ senderSide, readAt }) => senderSide !== side && !readAt)
      .length;
  const thread = summarizeThread(emptyThread, messages.at(-1) ?? null, {
    resident: countUnread('resident'),
    responder: countUnread('responder'),
  });

  const batch = db.batch();
  batch.set(threadCollection.doc(thread.id), toDocumentData(thread));
  for (const { id, ...fields } of messages) {
    batch.set(getMessageCollection(thread.id).doc(id), toDocumentData(fields));
  }
  await batch.commit();
  return thread;
}
