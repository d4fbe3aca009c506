import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { User } from '../../../src/domain/accounts/user';
import { isSlotTaken } from '../../../src/domain/bookings/availability';
import { requestBookingContract } from '../../../src/domain/bookings/contracts';
import {
  findEndError,
  findStartError,
  getOccupiedDates,
  isRangeKind,
  type RangeKind,
} from '../../../src/domain/bookings/period';
import {
  getSlotStarts,
  SLOT_DURATION_MS,
} from '../../../src/domain/bookings/slots';
import { AppError } from '../../../src/domain/callables/AppError';
import type { Listing } from '../../../src/domain/listings/listing';
import { getListingPermissions } from '../../../src/domain/listings/permissions';
import { getDhakaDate } from '../../../src/domain/time/dhakaTime';
import { userCollection } from '../accounts/users';
import { defineCallable } from '../core/callable';
import { toRecord } from '../core/documents';
import { listingCollection } from '../listingIndex/publisher';
import { readOpenAvailability } from './availability';
import {
  createBooking,
  throwIfError,
  type BookingDetails,
  type RequestContext,
  type ValidatedRequest,
} from './creation';

type BookingRequest = z.output<typeof requestBookingContract.request>;

async function readBookableListing(
  transaction: Transaction,
  listingId: string,
  caller: User,
): Promise<{ listing: Listing; owner: User }> {
  const listing = toRecord<Listing>(
    await transaction.get(listingCollection.doc(listingId)),
  );
  if (listing?.ownerId === caller.id) {
    throw new AppError('bookings.ownResource', 'caller owns the listing');
  }
  if (listing?.ownerId && getListingPermissions(listing, caller).canBook) {
    const owner = toRecord<User>(
      await transaction.get(userCollection.doc(listing.ownerId)),
    );
    if (owner?.accountState === 'active') {
      return { listing, owner };
    }
  }
  throw new AppError('bookings.notBookable', 'listing takes no requests');
}

function getSlotDetails(
  listing: Listing,
  { startAt, patient }: BookingRequest,
) {
  if (!patient) {
    throw new AppError('common.invalidRequest', 'a doctor requires patient');
  }
  if (!getSlotStarts(listing.hours, getDhakaDate(startAt)).includes(startAt)) {
    throw new AppError(
      'bookings.outsideHours',
      `startAt ${startAt} is not a slot of the visiting hours`,
    );
  }
  return {
    endAt: startAt + SLOT_DURATION_MS,
    patient,
    priceBDT: listing.priceBDT,
  };
}

function getRangeDetails(kind: RangeKind, { startAt, endAt }: BookingRequest) {
  if (endAt === null) {
    throw new AppError('common.invalidRequest', `a ${kind} requires endAt`);
  }
  throwIfError(findEndError(kind, startAt, endAt));
  return { endAt, dates: getOccupiedDates(kind, startAt, endAt) };
}

async function validateRequest(
  transaction: Transaction,
  request: BookingRequest,
  { caller, now }: RequestContext,
): Promise<ValidatedRequest> {
  const { listingId, startAt } = request;
  throwIfError(findStartError(startAt, now));
  const { listing, owner } = await readBookableListing(
    transaction,
    listingId,
    caller,
  );
  const { kind } = listing;
  const serviceDate = getDhakaDate(startAt);
  const details: BookingDetails = {
    listingId,
    kind,
    categoryId: listing.categoryId,
    title: listing.title,
    providerId: owner.id,
    providerName: owner.name,
    providerPhone: listing.phone,
    startAt,
    serviceDate,
    dates: [serviceDate],
    ...(kind === 'doctor' && getSlotDetails(listing, request)),
    ...(isRangeKind(kind) && getRangeDetails(kind, request)),
  };

  const availability = await readOpenAvailability(
    transaction,
    { listingId },
    details.dates,
  );
  if (kind === 'doctor' && isSlotTaken(availability, startAt, now)) {
    throw new AppError('bookings.slotTaken', `slot ${startAt} is taken`);
  }
  return { details, availability };
}

export const requestBooking = defineCallable(
  requestBookingContract,
  'confirmedPhone',
  (request, context) =>
    createBooking(request, context, transaction =>
      validateRequest(transaction, request, context),
    ),
);
