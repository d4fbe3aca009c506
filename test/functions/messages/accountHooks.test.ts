import { db } from '../../../functions/src/core/admin';
import { setPartnerBlocked } from '../../../functions/src/messages/blocking';
import { messagesFeature } from '../../../functions/src/messages/feature';
import type { Thread } from '../../../src/domain/messages/thread';
import { buildListing } from '../../fixtures/directory';
import { deleteRecord, writeRecord } from '../../fixtures/documents';
import {
  createBlock,
  createPresence,
  createThread,
  readMessages,
  readThread,
} from '../../fixtures/messages';
import { createTestUser, type TestUser } from '../../fixtures/users';

const COLLECTION_IDS = [
  'threads',
  'messages',
  'presence',
  'agentPresence',
  'blocks',
  'notifications',
];

let users: Record<'resident' | 'provider' | 'agent', TestUser>;
let directThread: Thread;
let supportThread: Thread;

beforeEach(async () => {
  const [resident, provider, agent] = await Promise.all([
    createTestUser(),
    createTestUser(),
    createTestUser({ role: 'support' }),
  ]);
  users = { resident, provider, agent };
  directThread = await createThread({
    resident,
    listing: buildListing({ ownerId: provider.id, title: provider.name }),
    messages: [
      [provider, 'Text by provider'],
      [resident, 'Text by resident'],
    ],
  });
  supportThread = await createThread({
    resident,
    messages: [
      [resident, 'Text by resident'],
      [agent, 'Text by agent'],
    ],
  });
  await Promise.all([
    createPresence(directThread, resident),
    createPresence(directThread, provider),
    createPresence(supportThread, agent),
    createPresence(null, agent),
    createBlock({
      scope: 'matrimony',
      blockerId: resident.id,
      blockedId: provider.id,
      label: provider.name,
    }),
    setPartnerBlocked.run(
      { threadId: directThread.id, isBlocked: true },
      provider.id,
      Date.now(),
    ),
    writeRecord('notifications/message', {
      subjectId: directThread.id,
      subjectTitle: provider.name,
      smsDueAt: null,
    }),
  ]);
});

async function purgeAccount({ id }: TestUser) {
  await messagesFeature.accountHooks?.purge?.(id, Date.now());
}

async function serializeCollections(collectionIds = COLLECTION_IDS) {
  const snapshots = await Promise.all(
    collectionIds.map(id => db.collectionGroup(id).get()),
  );
  return JSON.stringify(
    snapshots.flatMap(({ docs }) =>
      docs.map(doc => [doc.ref.path, doc.data()]),
    ),
  );
}

it.each(['resident', 'provider', 'agent'] as const)(
  'purge removes the uid, name and messages of the %s',
  async role => {
    const user = users[role];

    await purgeAccount(user);

    expect(await serializeCollections()).not.toMatch(
      new RegExp(`${user.id}|${user.name}|Text by ${role}`),
    );
  },
);

it('purge leaves the other member a closed thread with their own messages', async () => {
  await purgeAccount(users.resident);

  expect(await readThread(directThread.id)).toMatchObject({
    memberIds: [users.provider.id],
    isClosed: true,
    lastMessage: { body: 'Text by provider' },
  });
});

it('purge deletes the support thread of a resident with its replies', async () => {
  await purgeAccount(users.resident);

  expect(await readThread(supportThread.id)).toBeNull();
  expect(await readMessages(supportThread.id)).toEqual([]);
});

it('purge deletes a direct thread with its last member', async () => {
  await purgeAccount(users.resident);
  await purgeAccount(users.provider);

  expect(await readThread(directThread.id)).toBeNull();
});

it('purge clears the preview of a message that an interrupted run has deleted', async () => {
  await deleteRecord(`threads/${supportThread.id}/messages/message-1`);

  await purgeAccount(users.agent);

  expect(await serializeCollections()).not.toContain('Text by agent');
});

it('hide deletes the presence of an agent', async () => {
  await messagesFeature.accountHooks?.hide?.(users.agent.id, Date.now());

  expect(
    await serializeCollections(['presence', 'agentPresence']),
  ).not.toContain(users.agent.id);
});
