import type { Transaction } from 'firebase-admin/firestore';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import type {
  Listing,
  ListingState,
} from '../../../src/domain/listings/listing';
import type { NotificationType } from '../../../src/domain/notifications/notification';
import { toRecord } from '../core/documents';
import { listingCollection } from '../listingIndex/publisher';
import { addNotification } from '../notifications/records';

export interface ListingChange {
  fields: Partial<ListingState>;
  notificationType: NotificationType;
}

/** Resolves null for a deleted listing and for a draft, which may be incomplete. */
export async function readSubmittedListing(
  transaction: Transaction,
  listingId: string,
): Promise<Listing | null> {
  const listing = toRecord<Listing>(
    await transaction.get(listingCollection.doc(listingId)),
  );
  return listing?.status === 'draft' ? null : listing;
}

/** Updates the state of `listing` and notifies its owner. */
export function changeListingState(
  transaction: Transaction,
  listing: Listing,
  { fields, notificationType }: ListingChange,
  now: number,
): void {
  transaction.update(
    listingCollection.doc(listing.id),
    toDocumentData({ ...fields, updatedAt: now }),
  );
  if (listing.ownerId) {
    addNotification(
      transaction,
      {
        recipientId: listing.ownerId,
        type: notificationType,
        subjectId: listing.id,
        subjectTitle: listing.title,
      },
      now,
    );
  }
}
