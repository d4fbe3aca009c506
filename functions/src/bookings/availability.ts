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

/**
 * Makes `holds` agree with the status of `booking`. It also drops released
 * holds, so that a concurrent acceptance with an earlier clock finds its hold gone.
 */
function applyBookingToHolds(
  holds: Hold[],
  booking: Booking,
  now: number,
): Hold[] {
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
  return newHolds;
}

/** Adds the hold of a new `booking` to `holds`, which the transaction has read. */
export function addHold(
  transaction: Transaction,
  holds: Hold[],
  booking: Booking,
  now: number,
): void {
  const resource = getHeldResource(booking);
  if (resource) {
    writeAvailability(transaction, resource, booking.serviceDate, {
      holds: applyBookingToHolds(holds, booking, now),
    });
  }
}

/** Groups `bookings` by availability document, and omits the kinds that have no inventory. */
function groupByAvailability(bookings: Booking[]) {
  const groups = new Map<
    string,
    { resource: BookingResource; date: IsoDate; bookings: Booking[] }
  >();
  for (const booking of bookings) {
    const resource = getHeldResource(booking);
    if (resource) {
      const date = booking.serviceDate;
      const id = getAvailabilityId(resource, date);
      const group = groups.get(id) ?? { resource, date, bookings: [] };
      group.bookings.push(booking);
      groups.set(id, group);
    }
  }
  return [...groups.values()];
}

/**
 * Makes the stored holds agree with the new status of each of `bookings`. It reads
 * and then writes, so call it after the transaction's other reads and before its other writes.
 */
export async function updateHolds(
  transaction: Transaction,
  bookings: Booking[],
  now: number,
): Promise<void> {
  const groups = await Promise.all(
    groupByAvailability(bookings).map(async group => ({
      ...group,
      snapshot: await transaction.get(
        getAvailabilityReference(group.resource, group.date),
      ),
    })),
  );
  for (const group of groups) {
    let holds = toRecord<Availability>(group.snapshot)?.holds ?? [];
    for (const booking of group.bookings) {
      const hasHold = holds.some(hold => hold.bookingId === booking.id);
      if (booking.status === 'accepted' && !hasHold) {
        throw new AppError('bookings.expired', 'the hold has been released');
      }
      holds = applyBookingToHolds(holds, booking, now);
    }
    writeAvailability(transaction, group.resource, group.date, { holds });
  }
}
