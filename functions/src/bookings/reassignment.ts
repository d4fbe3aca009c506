import type { Booking } from '../../../src/domain/bookings/booking';
import { getCurrentStatus } from '../../../src/domain/bookings/status';
import type { Departure } from '../../../src/domain/schedules/schedule';
import { readUser } from '../core/access';
import { splitIntoChunks } from '../core/chunks';
import { toRecords } from '../core/documents';
import { deleteStatusNotifications, notifyOtherParty } from './notifications';
import {
  bookingCollection,
  BOOKINGS_PER_TRANSACTION,
  getTicketProvider,
  queryActiveBookings,
  readBookings,
  runBookingTransaction,
} from './records';

/** Moves the departure's active bookings to `managerId`, or to the moderators when it is null. Idempotent. */
export async function reassignDepartureBookings(
  departure: Pick<Departure, 'id' | 'counterPhone'>,
  managerId: string | null,
  now: number,
): Promise<void> {
  const provider = getTicketProvider(
    managerId ? await readUser(managerId) : null,
    departure.counterPhone,
  );
  const bookingIds = toRecords<Booking>(
    await queryActiveBookings({ departureId: departure.id }).get(),
  )
    .filter(({ providerId }) => providerId !== provider.providerId)
    .map(({ id }) => id);

  for (const ids of splitIntoChunks(bookingIds, BOOKINGS_PER_TRANSACTION)) {
    await runBookingTransaction(async transaction => {
      const bookings = await readBookings(transaction, ids);
      deleteStatusNotifications(
        transaction,
        bookings.filter(({ status }) => status === 'pending'),
      );
      for (const booking of bookings) {
        transaction.update(bookingCollection.doc(booking.id), provider);
        if (getCurrentStatus(booking, now) === 'pending') {
          notifyOtherParty(transaction, { ...booking, ...provider }, now);
        }
      }
    });
  }
}
