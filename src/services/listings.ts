import { doc, getDocFromServer } from 'firebase/firestore';
import { hasErrorCode } from '../domain/callables/AppError';
import type { Listing } from '../domain/listings/listing';
import { documentIdSchema } from '../domain/validation/fields';
import { awaitRequest } from './errors';
import type { FirebaseClients } from './firebaseClients';
import { toRecord } from './subscriptions';

/** Resolves null when the listing does not exist, is a draft, or is not visible to the caller. */
export async function fetchListing(
  { firestore }: FirebaseClients,
  listingId: string,
): Promise<Listing | null> {
  if (!documentIdSchema.safeParse(listingId).success) {
    return null;
  }
  try {
    const listing = toRecord<Listing>(
      await awaitRequest(
        getDocFromServer(doc(firestore, 'listings', listingId)),
      ),
    );
    return listing?.status === 'draft' ? null : listing;
  } catch (error) {
    if (hasErrorCode(error, 'common.permissionDenied')) {
      return null;
    }
    throw error;
  }
}
