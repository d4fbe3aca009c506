import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import {
  describeAccess,
  getFirestoreAs,
  seedDocuments,
} from '../support/rules';
import { DIRECT_THREAD, SUPPORT_THREAD } from '../support/threadDocuments';

const relatedDocuments = {
  'threads/direct': DIRECT_THREAD,
  'threads/support': SUPPORT_THREAD,
};

const residentMessage = {
  threadId: 'direct',
  senderId: 'resident',
  senderSide: 'resident',
  body: 'Hello',
  sentAt: serverTimestamp(),
  readAt: null,
};

const residentPresence = {
  userId: 'resident',
  side: 'resident',
  isTyping: false,
  updatedAt: serverTimestamp(),
};
const presenceUpdate = { isTyping: true, updatedAt: serverTimestamp() };

describeAccess({
  path: 'threads/direct',
  data: DIRECT_THREAD,
  allowed: { read: ['resident', 'owner'] },
});

describeAccess({
  path: 'threads/support',
  data: SUPPORT_THREAD,
  allowed: { read: ['resident', 'agent'] },
});

describeAccess({
  path: 'threads/direct/messages/message',
  data: residentMessage,
  update: { body: 'Edited' },
  relatedDocuments,
  allowed: { read: ['resident', 'owner'], create: ['resident'] },
});

describeAccess({
  path: 'threads/support/messages/message',
  data: {
    ...residentMessage,
    threadId: 'support',
    senderId: 'agent',
    senderSide: 'responder',
  },
  update: { readAt: serverTimestamp() },
  relatedDocuments,
  allowed: { read: ['resident', 'agent'], create: ['agent'] },
});

describeAccess({
  path: 'threads/direct/presence/resident',
  data: residentPresence,
  update: presenceUpdate,
  relatedDocuments,
  allowed: {
    read: ['resident', 'owner'],
    create: ['resident'],
    update: ['resident'],
    delete: ['resident'],
  },
});

describeAccess({
  path: 'agentPresence/agent',
  data: { ...residentPresence, userId: 'agent', side: 'responder' },
  update: presenceUpdate,
  allowed: {
    read: ['resident', 'owner', 'moderator', 'agent'],
    create: ['agent'],
    update: ['agent'],
    delete: ['agent'],
  },
});

describeAccess({
  path: 'blocks/chat_owner_resident',
  data: { blockerId: 'owner', blockedId: 'resident' },
  allowed: {},
});

function writeAsResident(path: string, data: object) {
  return setDoc(doc(getFirestoreAs('resident'), path), data);
}

function postAsResident(overrides: object = {}) {
  return writeAsResident('threads/direct/messages/message', {
    ...residentMessage,
    ...overrides,
  });
}

describe('creating a message', () => {
  beforeEach(() => seedDocuments(relatedDocuments));

  it('allows a body of 2,000 characters', async () => {
    await assertSucceeds(postAsResident({ body: 'ক'.repeat(2000) }));
  });

  it.each([
    ['a forged senderId', { senderId: 'owner' }],
    ['a forged senderSide', { senderSide: 'responder' }],
    ['a forged sentAt', { sentAt: new Date(0) }],
    ['a readAt', { readAt: serverTimestamp() }],
    ['another threadId', { threadId: 'support' }],
    ['an empty body', { body: '' }],
    ['a body of 2,001 characters', { body: 'ক'.repeat(2001) }],
    ['an unknown field', { isPinned: true }],
  ])('denies %s', async (_description, overrides) => {
    await assertFails(postAsResident(overrides));
  });

  it.each([
    ['the sender is blocked', 'threads/direct', { blockerIds: ['owner'] }],
    [
      'the sender is the blocker',
      'threads/direct',
      { blockerIds: ['resident'] },
    ],
    ['the thread is closed', 'threads/direct', { isClosed: true }],
    [
      'the sender is suspended',
      'users/resident',
      { accountState: 'suspended' },
    ],
    [
      'the sender is being deleted',
      'users/resident',
      { accountState: 'deleting' },
    ],
  ])('denies it when %s', async (_description, path, fields) => {
    await seedDocuments({ [path]: fields });

    await assertFails(postAsResident());
  });

  it.each([
    ['moderator', 'direct'],
    ['agent', 'direct'],
    ['owner', 'support'],
  ] as const)(
    'denies the non-member %s in the %s thread',
    async (actor, threadId) => {
      await assertFails(
        setDoc(
          doc(getFirestoreAs(actor), `threads/${threadId}/messages/message`),
          {
            ...residentMessage,
            threadId,
            senderId: actor,
            senderSide: 'responder',
          },
        ),
      );
    },
  );
});

describe('a suspended account in a support thread', () => {
  const messagePath = 'threads/support/messages/message';
  const supportMessage = { ...residentMessage, threadId: 'support' };

  beforeEach(() =>
    seedDocuments({
      ...relatedDocuments,
      'users/resident': { accountState: 'suspended' },
      'users/owner': { accountState: 'suspended' },
    }),
  );

  it('can create a message in its own', async () => {
    await assertSucceeds(writeAsResident(messagePath, supportMessage));
  });

  it('can write and delete its presence in its own', async () => {
    const path = 'threads/support/presence/resident';

    await assertSucceeds(writeAsResident(path, residentPresence));
    await assertSucceeds(deleteDoc(doc(getFirestoreAs('resident'), path)));
  });

  it("cannot create a message in another account's", async () => {
    await assertFails(
      setDoc(doc(getFirestoreAs('owner'), messagePath), {
        ...supportMessage,
        senderId: 'owner',
        senderSide: 'responder',
      }),
    );
  });
});

describe('writing presence', () => {
  beforeEach(() => seedDocuments(relatedDocuments));

  it.each([
    ['a forged updatedAt', { updatedAt: new Date('2100-01-01') }],
    ['a forged side', { side: 'responder' }],
    ['a forged userId', { userId: 'owner' }],
  ])('denies %s', async (_description, overrides) => {
    await assertFails(
      writeAsResident('threads/direct/presence/resident', {
        ...residentPresence,
        ...overrides,
      }),
    );
  });

  it('denies agentPresence to a resident', async () => {
    await assertFails(
      writeAsResident('agentPresence/resident', {
        ...residentPresence,
        side: 'responder',
      }),
    );
  });
});

describe('queries by an agent', () => {
  it('denies listing direct threads', async () => {
    const threads = collection(getFirestoreAs('agent'), 'threads');

    await assertFails(getDocs(query(threads, where('kind', '==', 'direct'))));
  });

  it('denies listing messages across threads', async () => {
    await assertFails(
      getDocs(collectionGroup(getFirestoreAs('agent'), 'messages')),
    );
  });
});
