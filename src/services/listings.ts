import { doc, getDocFromServer } from 'firebase/firestore';
import { hasErrorCode } from '../domain/callables/AppError';
import type { Listing } from '../domain/listings/listing';
import {
  hasContent,
  type StoredListing,
} from '../domain/posting/storedListing';
import { documentIdSchema } from '../domain/validation/fields';
import { awaitRequest } from './errors';
import type { FirebaseClients } from './firebaseClients';
import { toRecord } from './subscriptions';

/** Resolves null when the listing does not exist or is not visible to the caller. */
export async function fetchStoredListing(
  { firestore }: FirebaseClients,
  listingId: string,
): Promise<StoredListing | null> {
  if (!documentIdSchema.safeParse(listingId).success) {
    return null;
  }
  try {
    return toRecord<StoredListing>(
      await awaitRequest(
        getDocFromServer(doc(firestore, 'listings', listingId)),
      ),
    );
  } catch (error) {
    if (hasErrorCode(error, 'common.permissionDenied')) {
      return null;
    }
    throw error;
  }
}

/** Like `fetchStoredListing`, but also resolves null for a draft. */
export async function fetchListing(
  clients: FirebaseClients,
  listingId: string,
): Promise<Listing | null> {
  const listing = await fetchStoredListing(clients, listingId);
  return hasContent(listing) && listing.status !== 'draft' ? listing : null;
}
