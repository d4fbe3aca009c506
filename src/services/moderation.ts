import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type { Listing } from '../domain/listings/listing';
import type { PersonReport, Report } from '../domain/moderation/report';
import type { Suspension } from '../domain/suspension/suspension';
import type { Unsubscribe } from '../platform/types';
import type { FirebaseClients } from './firebaseClients';
import { subscribeToRecords, type Observer } from './subscriptions';

function defineSubscription<Row>(
  collectionName: string,
  ...constraints: QueryConstraint[]
) {
  return (
    { firestore }: FirebaseClients,
    { maxCount }: { maxCount: number },
    observer: Observer<Row[]>,
  ): Unsubscribe =>
    subscribeToRecords(
      query(
        collection(firestore, collectionName),
        ...constraints,
        limit(maxCount),
      ),
      observer,
    );
}

export const subscribeToPendingListings = defineSubscription<Listing>(
  'listings',
  where('status', '==', 'pending'),
  orderBy('submittedAt'),
);

/** The paused listings that only a moderator can restore. */
export const subscribeToHeldListings = defineSubscription<Listing>(
  'listings',
  where('status', '==', 'paused'),
  where('pausedBy', 'in', ['reports', 'moderator']),
  orderBy('updatedAt', 'desc'),
);

export const subscribeToOpenReports = defineSubscription<Report>(
  'reports',
  where('status', '==', 'open'),
  orderBy('createdAt'),
);

export const subscribeToOpenPersonReports = defineSubscription<PersonReport>(
  'personReports',
  where('status', '==', 'open'),
  orderBy('createdAt'),
);

/** Omits the suspensions of deleted accounts, which have no `createdAt`. */
export const subscribeToSuspensions = defineSubscription<Suspension>(
  'suspensions',
  orderBy('createdAt', 'desc'),
);
