import type { Query, Transaction } from 'firebase-admin/firestore';
import { getResourceId } from '../../../src/domain/bookings/availability';
import type {
  Booking,
  BookingParty,
} from '../../../src/domain/bookings/booking';
import { isBookingActive } from '../../../src/domain/bookings/status';
import { deleteDocuments, toRecords } from '../core/documents';
import { availabilityCollection } from './availability';
import { queryActiveBookings } from './records';
import { transitionBookings, type Transition } from './transition';

/** A person's own words, a code that each reader sees translated, or both. */
type CancellationReason = Pick<Transition, 'reason' | 'reasonCode'>;

/** Returns the results of `query` that are pending or accepted and have not started. */
export async function readFutureBookings(
  query: Query,
  now: number,
  transaction?: Transaction,
): Promise<Booking[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return toRecords<Booking>(snapshot)
    .filter(booking => isBookingActive(booking, now) && booking.startAt > now)
    .sort((a, b) => a.createdAt - b.createdAt);
}

/** Returns the departure's future pending and accepted bookings, oldest request first. */
export function readDepartureBookings(
  departureId: string,
  now: number,
  transaction?: Transaction,
): Promise<Booking[]> {
  return readFutureBookings(
    queryActiveBookings({ departureId }),
    now,
    transaction,
  );
}

/**
 * Cancels those of `bookings` that are still active and tells the other party.
 * It runs its own transactions, so call this outside any other.
 */
export async function cancelBookings(
  bookings: Pick<Booking, 'id'>[],
  reason: CancellationReason,
  now: number,
  cancelledBy: BookingParty = 'provider',
): Promise<void> {
  const bookingIds = bookings.map(({ id }) => id);
  await transitionBookings(bookingIds, now, booking =>
    isBookingActive(booking, now)
      ? { status: 'cancelled', cancelledBy, ...reason }
      : null,
  );
}

/** Cancels a deleted listing's future bookings and deletes its availability. Idempotent. */
export async function cancelListingBookings(
  listingId: string,
  now: number,
): Promise<void> {
  await cancelBookings(
    await readFutureBookings(queryActiveBookings({ listingId }), now),
    { reasonCode: 'listingDeleted' },
    now,
  );
  await deleteDocuments(
    availabilityCollection.where(
      'resourceId',
      '==',
      getResourceId({ listingId }),
    ),
  );
}
