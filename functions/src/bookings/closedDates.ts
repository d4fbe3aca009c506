import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/accounts/user';
import {
  getAvailabilityId,
  type BookingResource,
} from '../../../src/domain/bookings/availability';
import type { Booking } from '../../../src/domain/bookings/booking';
import {
  closeDateContract,
  listManagedResourcesContract,
  previewDateClosureContract,
  reopenDateContract,
} from '../../../src/domain/bookings/contracts';
import { getBookableDateRange } from '../../../src/domain/bookings/period';
import { isBookingActive } from '../../../src/domain/bookings/status';
import { AppError } from '../../../src/domain/callables/AppError';
import type { Listing } from '../../../src/domain/listings/listing';
import { getListingPermissions } from '../../../src/domain/listings/permissions';
import { addDays, type IsoDate } from '../../../src/domain/time/dhakaTime';
import { db } from '../core/admin';
import { addAuditEntry } from '../core/audit';
import { defineCallable } from '../core/callable';
import { toRecords } from '../core/documents';
import { listingCollection } from '../listingIndex/publisher';
import {
  readDepartureManagerId,
  readManagedDepartureIds,
} from '../schedules/managers';
import { getClosureAuthorHash, writeAvailability } from './availability';
import { cancelBookings } from './cancellation';
import { queryActiveBookings, runBookingTransaction } from './records';

const MAX_MANAGED_LISTING_COUNT = 100;

interface ResourceDate {
  resource: BookingResource;
  date: IsoDate;
}

interface CallContext {
  caller: User;
  now: number;
}

function actsAsModerator(resource: BookingResource, caller: User): boolean {
  return 'departureId' in resource && caller.role === 'moderator';
}

async function canManageResource(
  transaction: Transaction,
  resource: BookingResource,
  caller: User,
): Promise<boolean> {
  if ('listingId' in resource) {
    const listing = await transaction.get(
      listingCollection.doc(resource.listingId),
    );
    return listing.get('ownerId') === caller.id;
  }
  return (
    caller.role === 'moderator' ||
    caller.id ===
      (await readDepartureManagerId(transaction, resource.departureId))
  );
}

async function assertDateManageable(
  transaction: Transaction,
  { resource, date }: ResourceDate,
  { caller, now }: CallContext,
): Promise<void> {
  if (!(await canManageResource(transaction, resource, caller))) {
    throw new AppError('common.permissionDenied', 'caller is not the provider');
  }
  const { minDate: today, maxDate } = getBookableDateRange(now);
  // Yesterday's overnight run may still be under way.
  const minDate = addDays(today, -1);
  if (date < minDate || date > maxDate) {
    throw new AppError(
      'common.invalidRequest',
      `date must be between ${minDate} and ${maxDate}, received ${date}`,
    );
  }
}

async function readAffectedBookings(
  transaction: Transaction,
  { resource, date }: ResourceDate,
  now: number,
): Promise<Booking[]> {
  const snapshot = await transaction.get(
    queryActiveBookings(resource).where('dates', 'array-contains', date),
  );
  return toRecords<Booking>(snapshot).filter(booking =>
    isBookingActive(booking, now),
  );
}

/** A null `reason` reopens the date. */
function writeClosure(
  transaction: Transaction,
  { resource, date }: ResourceDate,
  reason: string | null,
  { caller, now }: CallContext,
): void {
  const isClosed = reason !== null;
  writeAvailability(transaction, resource, date, {
    isClosed,
    closureReason: reason,
    closureAuthorHash: isClosed ? getClosureAuthorHash(caller.id) : null,
  });
  if (actsAsModerator(resource, caller)) {
    addAuditEntry(
      transaction,
      {
        moderatorId: caller.id,
        action: (isClosed ? closeDateContract : reopenDateContract).name,
        targetPath: `availability/${getAvailabilityId(resource, date)}`,
      },
      now,
    );
  }
}

export const previewDateClosure = defineCallable(
  previewDateClosureContract,
  'account',
  (request, context) =>
    db.runTransaction(
      async transaction => {
        await assertDateManageable(transaction, request, context);
        return {
          bookings: await readAffectedBookings(
            transaction,
            request,
            context.now,
          ),
        };
      },
      { readOnly: true },
    ),
);

export const closeDate = defineCallable(
  closeDateContract,
  'account',
  async ({ reason, bookingIds, ...request }, context) => {
    const { caller, now } = context;
    const affectedBookings = await runBookingTransaction(async transaction => {
      await assertDateManageable(transaction, request, context);
      const bookings = await readAffectedBookings(transaction, request, now);
      if (bookings.some(({ id }) => !bookingIds.includes(id))) {
        throw new AppError(
          'bookings.affectedChanged',
          'bookingIds omits a booking on this date',
        );
      }
      writeClosure(transaction, request, reason, context);
      return bookings;
    });
    const reasonCode = actsAsModerator(request.resource, caller)
      ? 'scheduleChanged'
      : null;
    await cancelBookings(affectedBookings, { reason, reasonCode }, now);
    return null;
  },
);

export const reopenDate = defineCallable(
  reopenDateContract,
  'account',
  (request, context) =>
    runBookingTransaction(async transaction => {
      await assertDateManageable(transaction, request, context);
      writeClosure(transaction, request, null, context);
      return null;
    }),
);

/** Lists the listings and departures whose dates the caller can close. */
export const listManagedResources = defineCallable(
  listManagedResourcesContract,
  'account',
  async (_request, { caller }) => {
    const listings = await listingCollection
      .where('ownerId', '==', caller.id)
      .where('status', '==', 'approved')
      .limit(MAX_MANAGED_LISTING_COUNT)
      .get();
    return {
      listings: toRecords<Listing>(listings).filter(
        listing => getListingPermissions(listing, null).canBook,
      ),
      departureIds: await readManagedDepartureIds(caller.id),
    };
  },
);
