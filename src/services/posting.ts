import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import type { StoredListing } from '../domain/posting/storedListing';
import type { Unsubscribe } from '../platform/types';
import { awaitRequest } from './errors';
import type { FirebaseClients } from './firebaseClients';
import { subscribeToRecords, type Observer } from './subscriptions';

/** Listens to the newest listings of `ownerId`. Null selects the unclaimed ones. */
export function subscribeToListingsByOwner(
  { firestore }: FirebaseClients,
  { ownerId, maxCount }: { ownerId: string | null; maxCount: number },
  observer: Observer<StoredListing[]>,
): Unsubscribe {
  return subscribeToRecords(
    query(
      collection(firestore, 'listings'),
      where('ownerId', '==', ownerId),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ),
    observer,
  );
}

export function setListingPaused(
  { firestore }: FirebaseClients,
  listingId: string,
  isPaused: boolean,
): Promise<void> {
  return awaitRequest(
    updateDoc(doc(firestore, 'listings', listingId), {
      status: isPaused ? 'paused' : 'approved',
      pausedBy: isPaused ? 'owner' : null,
      updatedAt: serverTimestamp(),
    }),
  );
}
