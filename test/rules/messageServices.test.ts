import { Firestore as AdminFirestore } from 'firebase-admin/firestore';
import {
  collection,
  getDocs,
  getDocsFromCache,
  waitForPendingWrites,
} from 'firebase/firestore';
import { MESSAGE_PAGE_SIZE } from '../../src/domain/messages/message';
import { TYPING_THROTTLE_MS } from '../../src/domain/messages/presence';
import type { ListenedMessage } from '../../src/domain/messages/timeline';
import { HOUR_MS } from '../../src/domain/time/dhakaTime';
import type { FirebaseClients } from '../../src/services/firebaseClients';
import {
  sendMessage,
  subscribeToMessages,
} from '../../src/services/messages/messages';
import { createPresencePublisher } from '../../src/services/messages/presencePublisher';
import { getFirestoreAs, seedDocuments } from '../support/rules';
import { DIRECT_THREAD } from '../support/threadDocuments';
import { waitUntil } from '../support/waitUntil';

// These run in the rules project, where thousands of messages fire no trigger.

const MESSAGES_PATH = 'threads/direct/messages';
const newMessage = {
  id: 'new',
  threadId: 'direct',
  senderId: 'resident',
  senderSide: 'resident',
  body: 'Hello',
} as const;

let clients: FirebaseClients;
let unsubscribe = () => {};

beforeEach(() => {
  clients = { firestore: getFirestoreAs('resident') } as FirebaseClients;
  return seedDocuments({ 'threads/direct': DIRECT_THREAD });
});

afterEach(() => unsubscribe());

/** Resolves after the first result, and appends the later ones to the same array. */
async function collectResults(): Promise<ListenedMessage[][]> {
  const results: ListenedMessage[][] = [];
  unsubscribe = subscribeToMessages(
    clients,
    { threadId: 'direct', maxCount: MESSAGE_PAGE_SIZE },
    { onData: messages => results.push(messages), onError() {} },
  );
  await waitUntil(() => expect(results).not.toEqual([]));
  return results;
}

/** Uses the Admin SDK, because a client batch of thousands of writes takes minutes. */
async function seedMessages(messageIds: string[]): Promise<void> {
  const { projectId } = clients.firestore.app.options;
  const db = new AdminFirestore({ projectId });
  const batch = db.batch();
  messageIds.forEach((id, index) =>
    batch.set(db.doc(`${MESSAGES_PATH}/${id}`), { sentAt: new Date(index) }),
  );
  await batch.commit();
  await db.terminate();
}

describe('subscribeToMessages', () => {
  it('downloads only the latest page of a thread with 5,000 messages', async () => {
    const messageIds = Array.from({ length: 5000 }, (_, index) => `${index}`);
    await seedMessages(messageIds);

    await collectResults();

    const downloaded = await getDocsFromCache(
      collection(clients.firestore, MESSAGES_PATH),
    );
    expect(downloaded.docs.map(({ id }) => id)).toEqual(
      messageIds.slice(-MESSAGE_PAGE_SIZE),
    );
  });

  it('lists a message with a pending sentAt last, even when the phone clock is slow', async () => {
    await seedDocuments({
      [`${MESSAGES_PATH}/previous`]: { sentAt: new Date(Date.now() + HOUR_MS) },
    });
    const results = await collectResults();

    await sendMessage(clients, newMessage);

    expect(results.find(messages => messages.length === 2)).toMatchObject([
      { id: 'previous', isPending: false },
      { id: 'new', isPending: true },
    ]);
  });
});

describe('sendMessage', () => {
  it('stores one message when it is repeated with the same id', async () => {
    await sendMessage(clients, newMessage);
    await sendMessage(clients, newMessage);

    const stored = await getDocs(collection(clients.firestore, MESSAGES_PATH));
    expect(stored.size).toBe(1);
  });

  it('rejects when the rules deny a new message', async () => {
    await seedDocuments({ 'threads/direct': { blockerIds: ['owner'] } });

    await expect(sendMessage(clients, newMessage)).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });
});

describe('reportTyping', () => {
  async function readUpdatedAt(): Promise<number> {
    await waitForPendingWrites(clients.firestore);
    const { docs } = await getDocs(
      collection(clients.firestore, 'threads/direct/presence'),
    );
    return docs[0].get('updatedAt').toMillis();
  }

  it.each([
    ['skips the write', TYPING_THROTTLE_MS - 1, false],
    ['writes again', TYPING_THROTTLE_MS, true],
  ])(
    '%s %d ms after the previous write',
    async (_description, elapsedMs, isWriteExpected) => {
      let now = 0;
      const publisher = createPresencePublisher(
        clients,
        { threadId: 'direct', side: 'resident' },
        'resident',
        { now: () => now },
      );
      publisher.reportTyping(true);
      const firstUpdatedAt = await readUpdatedAt();

      now += elapsedMs;
      publisher.reportTyping(true);

      expect((await readUpdatedAt()) > firstUpdatedAt).toBe(isWriteExpected);
    },
  );
});
