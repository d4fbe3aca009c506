import { db } from '../../functions/src/core/admin';
import { listingCollection } from '../../functions/src/listingIndex/publisher';
import { createBulkWriteMarker } from '../../functions/src/listingIndex/trigger';
import { markPhotosAttached } from '../../functions/src/photos/storage';
import { toDocumentData } from '../../src/domain/documents/timestamps';
import type { Listing } from '../../src/domain/listings/listing';

/** Writes `listings` in one batch that the trigger skips. The caller publishes them. */
export async function saveListings(listings: Listing[]): Promise<void> {
  const batch = db.batch();
  const marker = createBulkWriteMarker();
  for (const listing of listings) {
    const reference = listingCollection.doc(listing.id);
    batch.set(reference, toDocumentData({ ...listing, ...marker }));
    markPhotosAttached(batch, listing.photos, reference.path);
  }
  await batch.commit();
}
