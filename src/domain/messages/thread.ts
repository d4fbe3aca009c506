import type { User } from '../accounts/user';
import type { Listing } from '../listings/listing';
import type { Message, ThreadSide } from './message';

export const SUPPORT_STATUSES = ['waiting', 'answered', 'resolved'] as const;
export type SupportStatus = (typeof SUPPORT_STATUSES)[number];

/** What a thread is about. It is known before the thread exists. */
export interface ThreadSubject {
  kind: 'direct' | 'support';
  listingId: string | null;
  listingTitle: string;
  categoryId: string | null;
  /** Null in a support thread, and once the provider's account is deleted. */
  providerId: string | null;
}

/** The document `threads/{id}`, which only the server writes. */
export interface Thread extends ThreadSubject {
  id: string;
  /** Null once the resident's account is deleted. */
  residentId: string | null;
  residentName: string;
  /** Excludes the provider until the thread has a message. */
  memberIds: string[];
  /** Null while the thread has no message. */
  lastAt: number | null;
  /** Its `body` is truncated. */
  lastMessage: Pick<Message, 'senderId' | 'senderSide' | 'body'> | null;
  /** The number of messages that each side has not read. */
  unreadCounts: Record<ThreadSide, number>;
  unreadMemberIds: string[];
  /** The members who have blocked the other member. */
  blockerIds: string[];
  /** True once a member's account is deleted. */
  isClosed: boolean;
  supportStatus: SupportStatus | null;
  waitingSinceAt: number | null;
  /** The `sentAt` of the last message that an agent has marked resolved. */
  resolvedThroughAt: number | null;
  createdAt: number;
}

export const SUPPORT_SUBJECT: ThreadSubject = {
  kind: 'support',
  listingId: null,
  listingTitle: '',
  categoryId: null,
  providerId: null,
};

export function getListingSubject(listing: Listing): ThreadSubject {
  return {
    kind: 'direct',
    listingId: listing.id,
    listingTitle: listing.title,
    categoryId: listing.categoryId,
    providerId: listing.ownerId,
  };
}

export function createEmptyThread(
  id: string,
  subject: ThreadSubject,
  resident: Pick<User, 'id' | 'name'>,
  now: number,
): Thread {
  return {
    ...subject,
    id,
    residentId: resident.id,
    residentName: resident.name,
    memberIds: [resident.id],
    lastAt: null,
    lastMessage: null,
    unreadCounts: { resident: 0, responder: 0 },
    unreadMemberIds: [],
    blockerIds: [],
    isClosed: false,
    supportStatus: null,
    waitingSinceAt: null,
    resolvedThroughAt: null,
    createdAt: now,
  };
}

/** `uid` must be a member of `thread`, or an agent in a support thread. */
export function getThreadSide(thread: Thread, uid: string): ThreadSide {
  return thread.residentId === uid ? 'resident' : 'responder';
}

/** Returns null for the agents' side and for a deleted account. */
export function getMemberId(thread: Thread, side: ThreadSide): string | null {
  return side === 'resident' ? thread.residentId : thread.providerId;
}

export function getPartnerId(thread: Thread, uid: string): string | null {
  return thread.residentId === uid ? thread.providerId : thread.residentId;
}

export type SendRestriction =
  'suspended' | 'ownListing' | 'blockedByUser' | 'unavailable';

/** Returns why `user` cannot send, or null. `thread` is null before the first message. */
export function getSendRestriction(
  subject: ThreadSubject,
  thread: Thread | null,
  user: Pick<User, 'id' | 'accountState'>,
): SendRestriction | null {
  if (user.accountState === 'suspended' && subject.kind === 'direct') {
    return 'suspended';
  }
  if (!thread) {
    return subject.providerId === user.id ? 'ownListing' : null;
  }
  if (thread.blockerIds.includes(user.id)) {
    return 'blockedByUser';
  }
  return thread.isClosed || thread.blockerIds.length > 0 ? 'unavailable' : null;
}
