import type { Transaction } from 'firebase-admin/firestore';
import type { Booking } from '../../../src/domain/bookings/booking';
import {
  deleteDepartureContract,
  getDepartureManagerContract,
  saveDepartureContract,
  type Cancellation,
} from '../../../src/domain/schedules/contracts';
import { findInvalidatedBookings } from '../../../src/domain/schedules/invalidation';
import {
  cancelBookings,
  readDepartureBookings,
} from '../bookings/cancellation';
import { reassignDepartureBookings } from '../bookings/reassignment';
import { db } from '../core/admin';
import { defineCallable } from '../core/callable';
import {
  readReferenceRecord,
  writeReferenceRecord,
} from '../reference/records';
import {
  readAssignedManager,
  requireAccountIdByPhone,
  writeDepartureManager,
} from './managers';
import { assertStopsExist } from './stops';

/**
 * Runs `attemptEdit`, which either writes and returns no bookings, or writes
 * nothing and returns the bookings that block it. Once `cancellation` covers
 * them all, they are cancelled before the edit, so that an interruption never
 * leaves a booking of a trip that no longer exists.
 */
async function applyEdit(
  attemptEdit: (transaction: Transaction) => Promise<Booking[]>,
  cancellation: Cancellation,
  now: number,
): Promise<Booking[]> {
  const bookings = await db.runTransaction(attemptEdit);
  if (
    bookings.length === 0 ||
    !cancellation ||
    bookings.some(({ id }) => !cancellation.bookingIds.includes(id))
  ) {
    return bookings;
  }
  await cancelBookings(
    bookings,
    { reason: cancellation.reason, reasonCode: 'scheduleChanged' },
    now,
  );
  return db.runTransaction(attemptEdit);
}

export const saveDeparture = defineCallable(
  saveDepartureContract,
  'moderator',
  async ({ record, managerPhone, cancellation }, { caller, now }) => {
    const managerId =
      managerPhone && (await requireAccountIdByPhone(managerPhone));

    async function attemptSave(transaction: Transaction) {
      await assertStopsExist(transaction, record);
      const bookings = findInvalidatedBookings(
        record,
        await readDepartureBookings(record.id, now, transaction),
      );
      if (bookings.length === 0) {
        const context = { transaction, moderatorId: caller.id, now };
        writeReferenceRecord('save', 'departures', record, context);
        writeDepartureManager(transaction, record.id, managerId);
      }
      return bookings;
    }

    const affectedBookings = await applyEdit(attemptSave, cancellation, now);
    if (affectedBookings.length === 0) {
      await reassignDepartureBookings(record, managerId, now);
    }
    return { affectedBookings };
  },
);

export const deleteDeparture = defineCallable(
  deleteDepartureContract,
  'moderator',
  async ({ id, cancellation }, { caller, now }) => {
    async function attemptDeletion(transaction: Transaction) {
      const record = await readReferenceRecord(transaction, 'departures', id);
      const bookings = await readDepartureBookings(id, now, transaction);
      if (record && bookings.length === 0) {
        const context = { transaction, moderatorId: caller.id, now };
        writeReferenceRecord('delete', 'departures', record, context);
        writeDepartureManager(transaction, id, null);
      }
      return bookings;
    }

    return {
      affectedBookings: await applyEdit(attemptDeletion, cancellation, now),
    };
  },
);

export const getDepartureManager = defineCallable(
  getDepartureManagerContract,
  'moderator',
  ({ departureId }) =>
    db.runTransaction(
      transaction => readAssignedManager(transaction, departureId),
      { readOnly: true },
    ),
);
