import {
  deleteBlock,
  listBlocks,
} from '../../../functions/src/blocks/callables';
import { setPartnerBlocked } from '../../../functions/src/messages/blocking';
import { openThread } from '../../../functions/src/messages/openThread';
import { reportPartner } from '../../../functions/src/messages/reportPartner';
import type { Thread } from '../../../src/domain/messages/thread';
import { buildListing, createListing } from '../../fixtures/directory';
import { readRecords } from '../../fixtures/documents';
import { createBlock, createThread, readThread } from '../../fixtures/messages';
import { createTestUser, type TestUser } from '../../fixtures/users';

const now = Date.now();
let resident: TestUser;
let provider: TestUser;
let thread: Thread;

beforeEach(async () => {
  [resident, provider] = await Promise.all([
    createTestUser(),
    createTestUser(),
  ]);
  thread = await createThread({
    resident,
    listing: buildListing({ ownerId: provider.id, title: 'Meghna Pharmacy' }),
    messages: [
      [resident, 'Send me money'],
      [provider, 'No'],
    ],
  });
});

function setBlockedAs(user: TestUser, isBlocked: boolean) {
  return setPartnerBlocked.run(
    { threadId: thread.id, isBlocked },
    user.id,
    now,
  );
}

async function listBlocksOf(user: TestUser) {
  return (await listBlocks.run({}, user.id, now)).blocks;
}

function createMatrimonyBlock() {
  return createBlock({
    scope: 'matrimony',
    blockerId: resident.id,
    blockedId: provider.id,
    label: 'Sadia',
  });
}

async function openSecondThread() {
  const { id } = await createListing({ ownerId: provider.id });
  return openThread.run({ listingId: id }, resident.id, now);
}

describe('setPartnerBlocked', () => {
  it('also blocks a thread in which the two have the opposite sides', async () => {
    const reverseThread = await createThread({
      resident: provider,
      listing: buildListing({ ownerId: resident.id }),
    });

    await setBlockedAs(provider, true);

    expect(await readThread(reverseThread.id)).toMatchObject({
      blockerIds: [provider.id],
    });
  });

  it('leaves the threads with other people open', async () => {
    const otherThread = await createThread({
      resident,
      listing: buildListing(),
    });

    await setBlockedAs(provider, true);

    expect(await readThread(otherThread.id)).toMatchObject({ blockerIds: [] });
  });

  it('prevents a new thread about another listing of the blocker', async () => {
    await setBlockedAs(provider, true);

    await expect(openSecondThread()).rejects.toMatchObject({
      code: 'messages.unavailable',
    });
  });

  it('does not let the blocked member remove the block', async () => {
    await setBlockedAs(provider, true);

    await setBlockedAs(resident, false);

    expect(await readThread(thread.id)).toMatchObject({
      blockerIds: [provider.id],
    });
  });

  it('stores one block when it is repeated', async () => {
    await setBlockedAs(provider, true);
    await setBlockedAs(provider, true);

    expect(await listBlocksOf(provider)).toMatchObject([
      { scope: 'chat', label: resident.name },
    ]);
  });

  it('rejects a caller who is not a member', async () => {
    await expect(
      setBlockedAs(await createTestUser(), true),
    ).rejects.toMatchObject({ code: 'common.notFound' });
  });
});

describe('block scopes', () => {
  it('allows chat despite a matrimony block', async () => {
    await createMatrimonyBlock();

    await expect(openSecondThread()).resolves.toHaveProperty('threadId');
  });

  it('lists two blocks of one person without a uid or a shared id', async () => {
    await createMatrimonyBlock();
    await setBlockedAs(resident, true);

    const blocks = await listBlocksOf(resident);

    expect(new Set(blocks.map(block => block.publicId)).size).toBe(2);
    expect(JSON.stringify(blocks)).not.toContain(provider.id);
  });
});

describe('deleteBlock', () => {
  it('deletes a matrimony block', async () => {
    await createMatrimonyBlock();
    const [{ publicId }] = await listBlocksOf(resident);

    await deleteBlock.run({ publicId }, resident.id, now);

    expect(await listBlocksOf(resident)).toEqual([]);
  });

  it('ignores a block of another account', async () => {
    await setBlockedAs(provider, true);
    const [{ publicId }] = await listBlocksOf(provider);

    await deleteBlock.run({ publicId }, resident.id, now);

    expect(await listBlocksOf(provider)).toHaveLength(1);
  });
});

describe('reportPartner', () => {
  it('attaches only the messages of the reported person', async () => {
    await reportPartner.run(
      { threadId: thread.id, reason: 'Fraud' },
      provider.id,
      now,
    );

    expect(await readRecords('personReports')).toMatchObject([
      {
        reportedUserId: resident.id,
        source: 'chat',
        reason: 'Fraud',
        content: ['Send me money'],
      },
    ]);
  });
});
