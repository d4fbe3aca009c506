import type { Transaction } from 'firebase-admin/firestore';
import type { Booking } from '../../../src/domain/bookings/booking';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { splitIntoChunks } from '../core/chunks';
import { updateHolds } from './availability';
import { cancelOutdatedSms, notifyOtherParty } from './notifications';
import {
  bookingCollection,
  BOOKINGS_PER_TRANSACTION,
  readBookings,
  runBookingTransaction,
} from './records';

export type Transition = Pick<Booking, 'status'> &
  Partial<
    Pick<Booking, 'reason' | 'reasonCode' | 'cancelledBy' | 'referenceCode'>
  >;

/**
 * Changes each booking's status, its hold and its notification atomically.
 * `getTransition` receives a stored booking and returns null to leave it unchanged.
 */
export async function transitionBookings(
  bookingIds: string[],
  now: number,
  getTransition: (booking: Booking) => Transition | null,
  beforeCommit?: (transaction: Transaction, booking: Booking) => void,
): Promise<void> {
  /** Returns the previous state of each booking that changes. */
  async function applyTransitions(transaction: Transaction, ids: string[]) {
    const changes = (await readBookings(transaction, ids)).flatMap(previous => {
      const transition = getTransition(previous);
      return transition
        ? { previous, next: { ...previous, ...transition, updatedAt: now } }
        : [];
    });
    const bookings = changes.map(({ next }) => next);
    await updateHolds(transaction, bookings, now);
    for (const booking of bookings) {
      transaction.set(
        bookingCollection.doc(booking.id),
        toDocumentData(booking),
      );
      notifyOtherParty(transaction, booking, now);
      beforeCommit?.(transaction, booking);
    }
    return changes.map(({ previous }) => previous);
  }

  for (const ids of splitIntoChunks(bookingIds, BOOKINGS_PER_TRANSACTION)) {
    const previousBookings = await runBookingTransaction(transaction =>
      applyTransitions(transaction, ids),
    );
    await cancelOutdatedSms(previousBookings);
  }
}
