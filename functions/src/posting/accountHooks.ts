import type { Transaction } from 'firebase-admin/firestore';
import {
  getModerationHold,
  type ListingState,
} from '../../../src/domain/listings/listing';
import type { StoredListing } from '../../../src/domain/posting/storedListing';
import { db } from '../core/admin';
import { deleteDocuments, readPages } from '../core/documents';
import type { AccountHooks } from '../core/feature';
import { listingCollection } from '../listingIndex/publisher';
import { deleteNotificationsAbout } from '../notifications/records';
import { holdCollection } from './holds';
import { readListing, removeListing, writeListing } from './listingDocuments';

type StateChange = Pick<ListingState, 'status' | 'pausedBy'>;

/** Calls `changeListing` for each listing of `ownerId`, in a transaction of its own. */
async function changeOwnedListings(
  ownerId: string,
  changeListing: (
    transaction: Transaction,
    listing: StoredListing,
  ) => void | Promise<void>,
): Promise<void> {
  for await (const page of readPages(
    listingCollection.where('ownerId', '==', ownerId).select(),
  )) {
    await Promise.all(
      page.map(({ id }) =>
        db.runTransaction(async transaction => {
          const listing = await readListing(transaction, id);
          if (listing) {
            await changeListing(transaction, listing);
          }
        }),
      ),
    );
  }
}

function createStateHook(
  getChange: (listing: ListingState) => StateChange | null,
) {
  return (uid: string, now: number) =>
    changeOwnedListings(uid, (transaction, listing) => {
      const change = getChange(listing);
      if (change) {
        writeListing(transaction, listing, {
          ...listing,
          ...change,
          updatedAt: now,
        });
      }
    });
}

function getHiddenState(listing: ListingState): StateChange | null {
  switch (listing.status) {
    case 'approved':
      return { status: 'paused', pausedBy: 'account' };
    case 'pending':
      return {
        status: 'draft',
        pausedBy: getModerationHold(listing) ?? 'account',
      };
    default:
      return null;
  }
}

function getRestoredState({
  status,
  pausedBy,
}: ListingState): StateChange | null {
  if (pausedBy !== 'account') {
    return null;
  }
  return {
    status: status === 'paused' ? 'approved' : 'pending',
    pausedBy: null,
  };
}

export const accountHooks = {
  hide: createStateHook(getHiddenState),
  restore: createStateHook(getRestoredState),
  async purge(uid, now) {
    await changeOwnedListings(uid, async (transaction, listing) => {
      await deleteNotificationsAbout(listing.id);
      await removeListing(transaction, listing, now);
    });
    await deleteDocuments(holdCollection.where('ownerId', '==', uid));
  },
} satisfies AccountHooks;
