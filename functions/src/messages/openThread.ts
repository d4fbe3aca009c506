import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/accounts/user';
import { AppError } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import type { Listing } from '../../../src/domain/listings/listing';
import { getListingPermissions } from '../../../src/domain/listings/permissions';
import { openThreadContract } from '../../../src/domain/messages/contracts';
import {
  createEmptyThread,
  getListingSubject,
  SUPPORT_SUBJECT,
  type ThreadSubject,
} from '../../../src/domain/messages/thread';
import { hasBlockBetween } from '../blocks/records';
import { assertNotSuspended } from '../core/access';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { toRecord } from '../core/documents';
import { createScopedId } from '../core/hashes';
import { consumeQuota, type Quota } from '../core/quotas';
import { listingCollection } from '../listingIndex/publisher';
import { threadCollection } from './records';

const THREAD_QUOTA: Quota = { name: 'threads', limit: 20, window: 'day' };

async function requireListingSubject(
  transaction: Transaction,
  listingId: string,
  caller: User,
): Promise<ThreadSubject> {
  const listing = toRecord<Listing>(
    await transaction.get(listingCollection.doc(listingId)),
  );
  if (
    !listing?.ownerId ||
    !getListingPermissions(listing, caller).canMessage ||
    (await hasBlockBetween(transaction, 'chat', caller.id, listing.ownerId))
  ) {
    throw new AppError(
      'messages.unavailable',
      `listing ${listingId} accepts no messages from the caller`,
    );
  }
  return getListingSubject(listing);
}

export const openThread = defineCallable(
  openThreadContract,
  'registered',
  async ({ listingId }, { caller, now }) => {
    if (listingId !== null) {
      assertNotSuspended(caller);
    }
    const threadId = createScopedId(
      caller.id,
      listingId === null ? 'support' : `listing:${listingId}`,
    );
    const reference = threadCollection.doc(threadId);
    await db.runTransaction(async transaction => {
      if ((await transaction.get(reference)).exists) {
        return;
      }
      const subject =
        listingId === null
          ? SUPPORT_SUBJECT
          : await requireListingSubject(transaction, listingId, caller);
      if (subject.kind === 'direct') {
        await consumeQuota(transaction, THREAD_QUOTA, caller.id, now);
      }
      transaction.create(
        reference,
        toDocumentData(createEmptyThread(threadId, subject, caller, now)),
      );
    });
    return { threadId };
  },
);
