import type { Transaction } from 'firebase-admin/firestore';
import {
  getAvailabilityId,
  getResourceId,
  isHoldActive,
  type Availability,
  type BookingResource,
  type Hold,
} from '../../../src/domain/bookings/availability';
import type { Booking } from '../../../src/domain/bookings/booking';
import { AppError } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import {
  addDays,
  toTimestamp,
  type IsoDate,
} from '../../../src/domain/time/dhakaTime';
import { db } from '../core/admin';
import { toRecord, type DocumentWriter } from '../core/documents';
import { createKeyedHash } from '../core/hashes';

const RETENTION_DAY_COUNT = 7;

export const availabilityCollection = db.collection('availability');

function getAvailabilityReference(resource: BookingResource, date: IsoDate) {
  return availabilityCollection.doc(getAvailabilityId(resource, date));
}

export function getClosureAuthorHash(uid: string): string {
  return createKeyedHash('closure', uid);
}

export function writeAvailability(
  writer: DocumentWriter,
  resource: BookingResource,
  date: IsoDate,
  fields: Omit<Availability, 'id' | 'resourceId' | 'date'>,
): void {
  writer.set(
    getAvailabilityReference(resource, date),
    toDocumentData({
      ...fields,
      resourceId: getResourceId(resource),
      date,
      expiresAt: toTimestamp(addDays(date, RETENTION_DAY_COUNT)),
    }),
    { merge: true },
  );
}

/** Returns the availability of the first of `dates`. Throws when any of them is closed. */
export async function readOpenAvailability(
  transaction: Transaction,
  resource: BookingResource,
  dates: IsoDate[],
): Promise<Availability | null> {
  const snapshots = await transaction.getAll(
    ...dates.map(date => getAvailabilityReference(resource, date)),
  );
  const records = snapshots.map(snapshot => toRecord<Availability>(snapshot));
  const closedRecord = records.find(record => record?.isClosed);
  if (closedRecord) {
    throw new AppError('bookings.dateClosed', `${closedRecord.date} is closed`);
  }
  return records[0] ?? null;
}

/** Returns null for the kinds that have no inventory, whose bookings may overlap. */
function getHeldResource(booking: Booking): BookingResource | null {
  const { kind, listingId, departureId } = booking;
  if (departureId) {
    return { departureId };
  }
  return kind === 'doctor' && listingId ? { listingId } : null;
}

/** Returns the holds on the booking's service date, or null when its kind has no inventory. */
export async function readHolds(
  transaction: Transaction,
  booking: Booking,
): Promise<Hold[] | null> {
  const resource = getHeldResource(booking);
  if (!resource) {
    return null;
  }
  const snapshot = await transaction.get(
    getAvailabilityReference(resource, booking.serviceDate),
  );
  return toRecord<Availability>(snapshot)?.holds ?? [];
}

/**
 * Makes `holds` agree with the status of `booking`. It also drops released
 * holds, so that a concurrent acceptance with an earlier clock finds its hold gone.
 */
export function writeHolds(
  transaction: Transaction,
  holds: Hold[],
  booking: Booking,
  now: number,
): void {
  const resource = getHeldResource(booking);
  if (!resource) {
    return;
  }
  const newHolds = holds.filter(
    hold => hold.bookingId !== booking.id && isHoldActive(hold, now),
  );
  if (booking.status === 'pending' || booking.status === 'accepted') {
    newHolds.push({
      bookingId: booking.id,
      startAt: booking.startAt,
      seats: booking.seats ?? 1,
      releaseAt:
        booking.status === 'pending'
          ? booking.answerDueAt
          : booking.completesAt,
    });
  }
  writeAvailability(transaction, resource, booking.serviceDate, {
    holds: newHolds,
  });
}
