import type { Query, Transaction } from 'firebase-admin/firestore';
import type { BookingResource } from '../../../src/domain/bookings/availability';
import {
  ACTIVE_STATUSES,
  MODERATORS_PROVIDER_ID,
  type Booking,
} from '../../../src/domain/bookings/booking';
import type { User } from '../../../src/domain/accounts/user';
import { db } from '../core/admin';
import { requireRecord } from '../core/documents';

/** Every request for one date contends for one availability document. */
const MAX_TRANSACTION_ATTEMPTS = 10;

/** Bounds how long a bulk change locks an availability document, and how many SMS it triggers at once. */
export const BOOKINGS_PER_TRANSACTION = 25;

export const bookingCollection = db.collection('bookings');

export function runBookingTransaction<Result>(
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(update, { maxAttempts: MAX_TRANSACTION_ATTEMPTS });
}

export async function readBookings(
  transaction: Transaction,
  bookingIds: string[],
): Promise<Booking[]> {
  const snapshots = await transaction.getAll(
    ...bookingIds.map(id => bookingCollection.doc(id)),
  );
  return snapshots.map(requireRecord<Booking>);
}

/** Filters by the stored status, so a result may have expired or completed since. */
export const activeBookingsQuery = bookingCollection.where(
  'status',
  'in',
  ACTIVE_STATUSES,
);

export function queryActiveBookings(resource: BookingResource): Query {
  return 'listingId' in resource
    ? activeBookingsQuery.where('listingId', '==', resource.listingId)
    : activeBookingsQuery.where('departureId', '==', resource.departureId);
}

/** Returns a ticket's provider fields. A null `manager` means that the moderators answer. */
export function getTicketProvider(
  manager: User | null,
  counterPhone: string | null,
) {
  return {
    providerId: manager?.id ?? MODERATORS_PROVIDER_ID,
    providerName: manager?.name ?? '',
    providerPhone: counterPhone ?? manager?.phone ?? null,
  };
}
