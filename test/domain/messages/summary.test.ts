import type { Message } from '../../../src/domain/messages/message';
import { summarizeThread } from '../../../src/domain/messages/summary';
import {
  createEmptyThread,
  getSendRestriction,
  SUPPORT_SUBJECT,
  type Thread,
} from '../../../src/domain/messages/thread';

const NO_UNREAD = { resident: 0, responder: 0 };
const supportThread = createEmptyThread(
  'thread',
  SUPPORT_SUBJECT,
  { id: 'resident', name: 'Rafiq' },
  0,
);
const directThread: Thread = {
  ...supportThread,
  kind: 'direct',
  providerId: 'provider',
};

function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'message',
    threadId: 'thread',
    senderId: 'resident',
    senderSide: 'resident',
    body: 'Hello',
    sentAt: 1000,
    readAt: null,
    ...overrides,
  };
}

describe('summarizeThread', () => {
  it('excludes the provider from memberIds while there is no message', () => {
    const thread = summarizeThread(directThread, null, NO_UNREAD);

    expect(thread.memberIds).toEqual(['resident']);
  });

  it('lists only the members with unread messages in unreadMemberIds', () => {
    const thread = summarizeThread(directThread, buildMessage(), {
      resident: 0,
      responder: 2,
    });

    expect(thread.unreadMemberIds).toEqual(['provider']);
  });

  it('truncates the preview without splitting a surrogate pair', () => {
    const message = buildMessage({ body: `a${'🙂'.repeat(200)}` });

    const thread = summarizeThread(directThread, message, NO_UNREAD);

    expect(thread.lastMessage?.body).toBe(`a${'🙂'.repeat(119)}`);
  });

  it.each([
    ['waiting', 'resident', null],
    ['answered', 'responder', null],
    ['resolved', 'resident', 1000],
    ['waiting', 'resident', 999],
  ] as const)(
    'sets supportStatus %s for a %s message at 1000 with resolvedThroughAt %s',
    (expectedStatus, senderSide, resolvedThroughAt) => {
      const thread = summarizeThread(
        { ...supportThread, resolvedThroughAt },
        buildMessage({ senderSide }),
        NO_UNREAD,
      );

      expect(thread.supportStatus).toBe(expectedStatus);
    },
  );

  it('keeps waitingSinceAt when a waiting resident writes again', () => {
    const thread = summarizeThread(
      { ...supportThread, waitingSinceAt: 500 },
      buildMessage(),
      NO_UNREAD,
    );

    expect(thread.waitingSinceAt).toBe(500);
  });

  it('clears waitingSinceAt when an agent replies', () => {
    const thread = summarizeThread(
      { ...supportThread, waitingSinceAt: 500 },
      buildMessage({ senderSide: 'responder' }),
      NO_UNREAD,
    );

    expect(thread.waitingSinceAt).toBeNull();
  });
});

describe('getSendRestriction', () => {
  const resident = { id: 'resident', accountState: 'active' } as const;

  it.each<[string | null, Partial<Thread>]>([
    [null, {}],
    ['blockedByUser', { blockerIds: ['provider', 'resident'] }],
    ['unavailable', { blockerIds: ['provider'] }],
    ['unavailable', { isClosed: true }],
  ])('returns %s for a thread with %j', (expectedRestriction, fields) => {
    const thread = { ...directThread, ...fields };

    expect(getSendRestriction(thread, thread, resident)).toBe(
      expectedRestriction,
    );
  });

  it('returns ownListing for the provider before a thread exists', () => {
    const provider = { ...resident, id: 'provider' };

    expect(getSendRestriction(directThread, null, provider)).toBe('ownListing');
  });

  it.each([
    ['suspended', 'direct'],
    [null, 'support'],
  ] as const)(
    'returns %s for a suspended account in a %s thread',
    (expectedRestriction, kind) => {
      const thread = { ...directThread, kind };
      const user = { ...resident, accountState: 'suspended' } as const;

      expect(getSendRestriction(thread, thread, user)).toBe(
        expectedRestriction,
      );
    },
  );
});
