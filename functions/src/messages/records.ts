import type { User } from '../../../src/domain/accounts/user';
import { AppError } from '../../../src/domain/callables/AppError';
import {
  getOppositeSide,
  type ThreadSide,
} from '../../../src/domain/messages/message';
import { getPartnerId, type Thread } from '../../../src/domain/messages/thread';
import { db } from '../core/admin';
import { toRecord } from '../core/documents';

export const threadCollection = db.collection('threads');

export function getMessageCollection(threadId: string) {
  return threadCollection.doc(threadId).collection('messages');
}

export function getPresenceCollection(threadId: string) {
  return threadCollection.doc(threadId).collection('presence');
}

export function getUnreadQuery(threadId: string, readerSide: ThreadSide) {
  return getMessageCollection(threadId)
    .where('senderSide', '==', getOppositeSide(readerSide))
    .where('readAt', '==', null);
}

/** Throws the same error for an absent thread and for one that `caller` may not read. */
export async function requireThread(
  threadId: string,
  caller: User,
): Promise<Thread> {
  const thread = toRecord<Thread>(await threadCollection.doc(threadId).get());
  const isAgentThread = thread?.kind === 'support' && caller.role === 'support';
  if (!thread || !(thread.memberIds.includes(caller.id) || isAgentThread)) {
    throw new AppError('common.notFound', 'caller has no thread with threadId');
  }
  return thread;
}

/** Returns the other member of a direct thread, and the name that the member `uid` sees. */
export function requirePartner(thread: Thread, uid: string) {
  const id = getPartnerId(thread, uid);
  if (thread.kind !== 'direct' || id === null) {
    throw new AppError('common.notFound', 'thread has no second member');
  }
  return {
    id,
    label: id === thread.residentId ? thread.residentName : thread.listingTitle,
  };
}
