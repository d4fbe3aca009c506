import type { Transaction } from 'firebase-admin/firestore';
import type { Booking } from '../../../src/domain/bookings/booking';
import { AppError } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import { requireRecord } from '../core/documents';
import { readHolds, writeHolds } from './availability';
import { cancelOutdatedSms, notifyOtherParty } from './notifications';
import { bookingCollection, runBookingTransaction } from './records';

export type Transition = Pick<Booking, 'status'> &
  Partial<
    Pick<Booking, 'reason' | 'reasonCode' | 'cancelledBy' | 'referenceCode'>
  >;

/**
 * Changes a booking's status, its hold and its notification in one transaction.
 * `getTransition` receives the stored booking and returns null to leave it unchanged.
 */
export async function transitionBooking(
  bookingId: string,
  now: number,
  getTransition: (booking: Booking) => Transition | null,
  beforeCommit?: (transaction: Transaction, booking: Booking) => void,
): Promise<void> {
  const reference = bookingCollection.doc(bookingId);
  const changedBooking = await runBookingTransaction(async transaction => {
    const storedBooking = requireRecord<Booking>(
      await transaction.get(reference),
    );
    const transition = getTransition(storedBooking);
    if (!transition) {
      return null;
    }
    const holds = await readHolds(transaction, storedBooking);
    const isHoldReleased = holds?.every(hold => hold.bookingId !== bookingId);
    if (transition.status === 'accepted' && isHoldReleased) {
      throw new AppError('bookings.expired', 'the hold has been released');
    }

    const changes = { ...transition, updatedAt: now };
    const booking = { ...storedBooking, ...changes };
    transaction.update(reference, toDocumentData(changes));
    writeHolds(transaction, holds ?? [], booking, now);
    notifyOtherParty(transaction, booking, now);
    beforeCommit?.(transaction, booking);
    return booking;
  });
  if (changedBooking) {
    await cancelOutdatedSms(changedBooking);
  }
}
