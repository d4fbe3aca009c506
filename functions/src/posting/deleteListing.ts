import { deleteListingContract } from '../../../src/domain/posting/contracts';
import type { StoredListing } from '../../../src/domain/posting/storedListing';
import { cancelListingBookings } from '../bookings/cancellation';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import { toRecord } from '../core/documents';
import { listingCollection } from '../listingIndex/publisher';
import { deleteNotificationsAbout } from '../notifications/records';
import { saveHold } from './holds';
import { assertOwner, readListing, removeListing } from './listingDocuments';

export const deleteListing = defineCallable(
  deleteListingContract,
  'account',
  async ({ listingId }, { caller, now }) => {
    const listing = toRecord<StoredListing>(
      await listingCollection.doc(listingId).get(),
    );
    if (!listing) {
      return null;
    }
    assertOwner(listing, caller.id);

    // These run first, so that after a failure the owner can delete again.
    await cancelListingBookings(listingId, now);
    await deleteNotificationsAbout(listingId);
    await db.runTransaction(async transaction => {
      const currentListing = await readListing(transaction, listingId);
      if (currentListing) {
        await removeListing(transaction, currentListing, now);
        saveHold(transaction, currentListing, now);
      }
    });
    // A request may have arrived between the first cancellation and the deletion.
    await cancelListingBookings(listingId, now);
    return null;
  },
);
