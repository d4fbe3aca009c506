import { markThreadRead } from '../../../functions/src/messages/markThreadRead';
import { openThread } from '../../../functions/src/messages/openThread';
import { resolveSupportThread } from '../../../functions/src/messages/resolveSupportThread';
import { syncThread } from '../../../functions/src/messages/syncThread';
import type { Listing } from '../../../src/domain/listings/listing';
import type { Thread } from '../../../src/domain/messages/thread';
import { buildListing, createListing } from '../../fixtures/directory';
import {
  deleteRecord,
  readRecords,
  writeRecord,
} from '../../fixtures/documents';
import {
  createPresence,
  createThread,
  postMessage,
  readMessages,
  readThread,
} from '../../fixtures/messages';
import { createTestUser, type TestUser } from '../../fixtures/users';
import { waitUntil } from '../../support/waitUntil';

let resident: TestUser;
let provider: TestUser;
let agent: TestUser;
let listing: Listing;
let now: number;

beforeEach(async () => {
  [resident, provider, agent] = await Promise.all([
    createTestUser(),
    createTestUser(),
    createTestUser({ role: 'support' }),
  ]);
  listing = buildListing({ ownerId: provider.id, title: 'Meghna Pharmacy' });
  now = Date.now();
});

/** Resolves the thread once the trigger has processed the message. */
async function postAndAwaitTrigger(
  thread: Thread,
  sender: TestUser,
  body: string,
) {
  await postMessage(thread, sender, body);
  return waitUntil(async () => {
    const updatedThread = await readThread(thread.id);
    expect(updatedThread?.lastMessage?.body).toBe(body);
    return updatedThread;
  });
}

describe('openThread', () => {
  const openAsResident = (listingId: string | null) =>
    openThread.run({ listingId }, resident.id, now);

  it('creates a thread that the provider is not yet a member of', async () => {
    await createListing(listing);

    const { threadId } = await openAsResident(listing.id);

    expect(await readThread(threadId)).toMatchObject({
      kind: 'direct',
      listingTitle: 'Meghna Pharmacy',
      memberIds: [resident.id],
    });
  });

  it('returns the existing thread on a repeated call', async () => {
    const firstResponse = await openAsResident(null);

    expect(await openAsResident(null)).toEqual(firstResponse);
    expect(await readRecords('threads')).toHaveLength(1);
  });

  it.each<[string, () => Partial<Listing>]>([
    ['has no owner', () => ({ ownerId: null })],
    ['belongs to the caller', () => ({ ownerId: resident.id })],
    ['is not approved', () => ({ status: 'pending' })],
  ])('rejects a listing that %s', async (_description, getOverrides) => {
    const { id } = await createListing(getOverrides());

    await expect(openAsResident(id)).rejects.toMatchObject({
      code: 'messages.unavailable',
    });
  });

  it('rejects a listing thread of a suspended account', async () => {
    await createListing(listing);
    await writeRecord(`users/${resident.id}`, { accountState: 'suspended' });

    await expect(openAsResident(listing.id)).rejects.toMatchObject({
      code: 'common.accountSuspended',
    });
  });

  describe('after 20 new threads in one day', () => {
    beforeEach(async () => {
      await createListing(listing);
      for (let count = 0; count < 20; count += 1) {
        const { threadId } = await openAsResident(listing.id);
        await deleteRecord(`threads/${threadId}`);
      }
    });

    it('rejects another direct thread', async () => {
      await expect(openAsResident(listing.id)).rejects.toMatchObject({
        code: 'common.dailyLimit',
      });
    });

    it('still opens the support thread', async () => {
      const { threadId } = await openAsResident(null);

      expect(await readThread(threadId)).toMatchObject({ kind: 'support' });
    });
  });
});

describe('onMessageCreated', () => {
  let thread: Thread;

  beforeEach(async () => {
    thread = await createThread({ resident, listing });
  });

  it('adds the provider as a member with one unread message', async () => {
    expect(await postAndAwaitTrigger(thread, resident, 'Hello')).toMatchObject({
      memberIds: [resident.id, provider.id],
      unreadCounts: { resident: 0, responder: 1 },
      unreadMemberIds: [provider.id],
    });
  });

  it('notifies the recipient with the listing title and without the text', async () => {
    await postAndAwaitTrigger(thread, resident, 'Private text');

    const notifications = await readRecords('notifications');
    expect(notifications).toMatchObject([
      {
        recipientId: provider.id,
        type: 'messageReceived',
        subjectId: thread.id,
        subjectTitle: 'Meghna Pharmacy',
      },
    ]);
    expect(JSON.stringify(notifications)).not.toContain('Private text');
  });

  it('does not notify a recipient who has the thread open', async () => {
    await createPresence(thread, provider);

    await postAndAwaitTrigger(thread, resident, 'Hello');

    expect(await readRecords('notifications')).toEqual([]);
  });

  it('changes nothing when an event is repeated or late', async () => {
    await postAndAwaitTrigger(thread, resident, 'First');
    const expectedThread = await postAndAwaitTrigger(
      thread,
      resident,
      'Second',
    );
    const expectedNotifications = await readRecords('notifications');

    await syncThread(thread.id, Date.now());

    expect(await readThread(thread.id)).toEqual(expectedThread);
    expect(await readRecords('notifications')).toEqual(expectedNotifications);
  });

  it('does not recreate a deleted thread', async () => {
    await deleteRecord(`threads/${thread.id}`);

    await syncThread(thread.id, now);

    expect(await readThread(thread.id)).toBeNull();
  });
});

describe('markThreadRead', () => {
  let thread: Thread;
  const markReadAs = (user: TestUser) =>
    markThreadRead.run({ threadId: thread.id }, user.id, now);

  beforeEach(async () => {
    thread = await createThread({
      resident,
      listing,
      isRead: false,
      messages: [
        [resident, 'Question'],
        [provider, 'Answer'],
      ],
    });
  });

  it('sets readAt only on the messages of the other side', async () => {
    await markReadAs(provider);

    expect(await readMessages(thread.id)).toMatchObject([
      { body: 'Question', readAt: now },
      { body: 'Answer', readAt: null },
    ]);
  });

  it('clears only the unread count of the caller', async () => {
    await markReadAs(provider);

    expect(await readThread(thread.id)).toMatchObject({
      unreadCounts: { resident: 1, responder: 0 },
      unreadMemberIds: [resident.id],
    });
  });

  it('clears the unread count of a suspended account', async () => {
    await writeRecord(`users/${resident.id}`, { accountState: 'suspended' });

    await markReadAs(resident);

    expect((await readThread(thread.id))?.unreadCounts.resident).toBe(0);
  });

  it('rejects an agent in a direct thread', async () => {
    await expect(markReadAs(agent)).rejects.toMatchObject({
      code: 'common.notFound',
    });
  });
});

describe('resolveSupportThread', () => {
  const resolveFirstMessage = ({ id }: Thread) =>
    resolveSupportThread.run(
      { threadId: id, lastMessageId: 'message-0' },
      agent.id,
      now,
    );

  it('keeps the thread open when a later message exists', async () => {
    const thread = await createThread({
      resident,
      messages: [
        [resident, 'Thanks'],
        [resident, 'One more question'],
      ],
    });

    expect(await resolveFirstMessage(thread)).toEqual({ isResolved: false });
  });

  it('is reversed by a new message', async () => {
    const thread = await createThread({
      resident,
      messages: [[resident, 'Thanks']],
    });
    expect(await resolveFirstMessage(thread)).toEqual({ isResolved: true });

    const reopened = await postAndAwaitTrigger(thread, resident, 'Help again');

    expect(reopened).toMatchObject({
      supportStatus: 'waiting',
      waitingSinceAt: reopened?.lastAt,
    });
  });
});
