import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { setPartnerBlockedContract } from '../../../src/domain/messages/contracts';
import { addBlock, removeBlock, type BlockKey } from '../blocks/records';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { requirePartner, requireThread, threadCollection } from './records';

/** Copies a block to the threads that the two accounts share, where the rules enforce it. */
async function updateBlockerIds(
  transaction: Transaction,
  { blockerId, blockedId }: BlockKey,
  blockerIds: FieldValue,
): Promise<void> {
  const sharedThreads = await transaction.get(
    threadCollection
      .where('residentId', 'in', [blockerId, blockedId])
      .where('providerId', 'in', [blockerId, blockedId]),
  );
  sharedThreads.forEach(({ ref }) => transaction.update(ref, { blockerIds }));
}

export async function removeChatBlock(
  transaction: Transaction,
  key: BlockKey,
): Promise<void> {
  await updateBlockerIds(
    transaction,
    key,
    FieldValue.arrayRemove(key.blockerId),
  );
  removeBlock(transaction, key);
}

export const setPartnerBlocked = defineCallable(
  setPartnerBlockedContract,
  'account',
  async ({ threadId, isBlocked }, { caller, now }) => {
    const thread = await requireThread(threadId, caller);
    const partner = requirePartner(thread, caller.id);
    const key: BlockKey = {
      scope: 'chat',
      blockerId: caller.id,
      blockedId: partner.id,
    };
    await db.runTransaction(async transaction => {
      if (!isBlocked) {
        await removeChatBlock(transaction, key);
        return;
      }
      await updateBlockerIds(
        transaction,
        key,
        FieldValue.arrayUnion(caller.id),
      );
      addBlock(transaction, { ...key, label: partner.label }, now);
    });
    return {};
  },
);
