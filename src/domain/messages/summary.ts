import { THREAD_SIDES, type Message, type ThreadSide } from './message';
import { getMemberId, type SupportStatus, type Thread } from './thread';

const MAX_PREVIEW_LENGTH = 120;

/** Badges show any larger count as "99+". */
export const MAX_UNREAD_COUNT = 100;

function getSupportStatus(
  { kind, resolvedThroughAt }: Thread,
  latestMessage: Message | null,
): SupportStatus | null {
  if (kind !== 'support' || !latestMessage) {
    return null;
  }
  if (resolvedThroughAt !== null && latestMessage.sentAt <= resolvedThroughAt) {
    return 'resolved';
  }
  return latestMessage.senderSide === 'resident' ? 'waiting' : 'answered';
}

function getMemberIds(thread: Thread, sides: readonly ThreadSide[]): string[] {
  return sides.flatMap(side => getMemberId(thread, side) ?? []);
}

/** Returns `thread` with every field that derives from its messages brought up to date. */
export function summarizeThread(
  thread: Thread,
  latestMessage: Message | null,
  unreadCounts: Thread['unreadCounts'],
): Thread {
  const lastAt = latestMessage?.sentAt ?? null;
  const supportStatus = getSupportStatus(thread, latestMessage);
  return {
    ...thread,
    memberIds: getMemberIds(
      thread,
      latestMessage ? THREAD_SIDES : ['resident'],
    ),
    lastAt,
    lastMessage: latestMessage && {
      senderId: latestMessage.senderId,
      senderSide: latestMessage.senderSide,
      // Slices by code point, so that no surrogate pair is split.
      body: [...latestMessage.body].slice(0, MAX_PREVIEW_LENGTH).join(''),
    },
    unreadCounts,
    unreadMemberIds: getMemberIds(
      thread,
      THREAD_SIDES.filter(side => unreadCounts[side] > 0),
    ),
    supportStatus,
    waitingSinceAt:
      supportStatus === 'waiting' ? (thread.waitingSinceAt ?? lastAt) : null,
  };
}
