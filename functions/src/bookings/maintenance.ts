import type { BookingStatus } from '../../../src/domain/bookings/booking';
import { getCurrentStatus } from '../../../src/domain/bookings/status';
import { readPages } from '../core/documents';
import { bookingCollection } from './records';
import { transitionBookings } from './transition';

/** Stores the current status of each booking whose `deadlineField` has passed in `storedStatus`. */
async function storeCurrentStatuses(
  storedStatus: BookingStatus,
  deadlineField: 'answerDueAt' | 'completesAt',
  now: number,
): Promise<void> {
  const query = bookingCollection
    .where('status', '==', storedStatus)
    .where(deadlineField, '<=', new Date(now));
  for await (const page of readPages(query)) {
    const bookingIds = page.map(({ id }) => id);
    await transitionBookings(bookingIds, now, booking => {
      const status = getCurrentStatus(booking, now);
      return status === booking.status ? null : { status };
    });
  }
}

export function expirePendingBookings(now: number): Promise<void> {
  return storeCurrentStatuses('pending', 'answerDueAt', now);
}

export function completeAcceptedBookings(now: number): Promise<void> {
  return storeCurrentStatuses('accepted', 'completesAt', now);
}
