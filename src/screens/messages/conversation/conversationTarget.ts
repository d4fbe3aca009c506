import type { User } from '../../../domain/accounts/user';
import {
  getSendRestriction,
  getThreadSide,
  type Thread,
  type ThreadSubject,
} from '../../../domain/messages/thread';

/** `thread` is null before the first message, and `user` is null for a guest. */
export function getConversationTarget(
  subject: ThreadSubject,
  thread: Thread | null,
  user: User | null,
) {
  const side = thread && user ? getThreadSide(thread, user.id) : 'resident';
  const isKeyedById = thread && (side === 'responder' || thread.isClosed);
  return {
    subject,
    thread,
    side,
    /** Identifies the draft and the outbox. A resident's key is the same before the thread exists. */
    key: isKeyedById ? thread.id : `${subject.kind}:${subject.listingId ?? ''}`,
    restriction: user && getSendRestriction(subject, thread, user),
  };
}

export type ConversationTarget = ReturnType<typeof getConversationTarget>;
