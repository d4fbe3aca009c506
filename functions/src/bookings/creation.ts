import type { Transaction } from 'firebase-admin/firestore';
import type { Availability } from '../../../src/domain/bookings/availability';
import type { Booking } from '../../../src/domain/bookings/booking';
import { getAnswerDueAt } from '../../../src/domain/bookings/status';
import { AppError } from '../../../src/domain/callables/AppError';
import { toDocumentData } from '../../../src/domain/documents/timestamps';
import type { UserWithPhone } from '../core/access';
import { toRecord } from '../core/documents';
import { createScopedId } from '../core/hashes';
import { consumeQuota, type Quota } from '../core/quotas';
import { addHold } from './availability';
import { notifyOtherParty } from './notifications';
import { bookingCollection, runBookingTransaction } from './records';

export const MAX_PENDING_BOOKING_COUNT = 10;

/** Bounds the SMS that one account can cause by requesting and cancelling. */
export const BOOKING_QUOTA: Quota = {
  name: 'bookings',
  limit: 30,
  window: 'day',
};

const EMPTY_DETAILS = {
  listingId: null,
  departureId: null,
  categoryId: null,
  titleEn: '',
  endAt: null,
  seats: null,
  trip: null,
  patient: null,
  priceBDT: null,
};

/** The fields that depend on the listing or departure. */
export type BookingDetails = Pick<
  Booking,
  | 'kind'
  | 'title'
  | 'providerId'
  | 'providerName'
  | 'providerPhone'
  | 'startAt'
  | 'serviceDate'
  | 'dates'
> &
  Partial<Pick<Booking, keyof typeof EMPTY_DETAILS>>;

export interface RequestContext {
  caller: UserWithPhone;
  now: number;
}

export interface ValidatedRequest {
  details: BookingDetails;
  /** The availability of `details.serviceDate`, read in the same transaction. */
  availability: Availability | null;
}

export function throwIfError(error: AppError | null): void {
  if (error) {
    throw error;
  }
}

async function assertBelowPendingLimit(
  transaction: Transaction,
  { caller, now }: RequestContext,
): Promise<void> {
  const pendingBookings = await transaction.get(
    bookingCollection
      .where('requesterId', '==', caller.id)
      .where('status', '==', 'pending')
      .where('answerDueAt', '>', new Date(now))
      .limit(MAX_PENDING_BOOKING_COUNT),
  );
  if (pendingBookings.size === MAX_PENDING_BOOKING_COUNT) {
    throw new AppError(
      'bookings.pendingLimit',
      `caller already has ${MAX_PENDING_BOOKING_COUNT} pending bookings`,
      { limit: MAX_PENDING_BOOKING_COUNT },
    );
  }
}

/** Creates one pending booking per `requestId`. `validateRequest` may only read. */
export async function createBooking(
  request: { requestId: string; note: string },
  context: RequestContext,
  validateRequest: (transaction: Transaction) => Promise<ValidatedRequest>,
): Promise<{ bookingId: string }> {
  const { caller, now } = context;
  const reference = bookingCollection.doc(
    createScopedId(caller.id, request.requestId),
  );
  const requestHash = createScopedId(caller.id, JSON.stringify(request));

  await runBookingTransaction(async transaction => {
    const earlierBooking = toRecord<Booking>(await transaction.get(reference));
    if (earlierBooking?.requestHash === requestHash) {
      return;
    }
    if (earlierBooking) {
      throw new AppError(
        'common.alreadySubmitted',
        'requestId belongs to a booking with different content',
      );
    }
    const { details, availability } = await validateRequest(transaction);
    await assertBelowPendingLimit(transaction, context);
    await consumeQuota(transaction, BOOKING_QUOTA, caller.id, now);

    const booking: Booking = {
      ...EMPTY_DETAILS,
      ...details,
      id: reference.id,
      requesterId: caller.id,
      requesterName: caller.name,
      requesterPhone: caller.phone,
      note: request.note,
      status: 'pending',
      reason: null,
      reasonCode: null,
      cancelledBy: null,
      referenceCode: null,
      requestHash,
      answerDueAt: getAnswerDueAt(details.startAt, now),
      completesAt: details.endAt ?? details.startAt,
      createdAt: now,
      updatedAt: now,
    };
    transaction.create(reference, toDocumentData(booking));
    addHold(transaction, availability?.holds ?? [], booking, now);
    notifyOtherParty(transaction, booking, now);
  });
  return { bookingId: reference.id };
}
