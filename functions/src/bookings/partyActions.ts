import { randomInt } from 'node:crypto';
import type { User } from '../../../src/domain/accounts/user';
import {
  MODERATORS_PROVIDER_ID,
  type Booking,
  type BookingParty,
} from '../../../src/domain/bookings/booking';
import {
  acceptBookingContract,
  cancelBookingContract,
  declineBookingContract,
} from '../../../src/domain/bookings/contracts';
import {
  REFERENCE_CODE_ALPHABET,
  REFERENCE_CODE_LENGTH,
} from '../../../src/domain/bookings/referenceCode';
import {
  canCancelBooking,
  getBookingParty,
  getCurrentStatus,
} from '../../../src/domain/bookings/status';
import { AppError } from '../../../src/domain/callables/AppError';
import { addAuditEntry } from '../core/audit';
import { defineCallable } from '../core/callable';
import { transitionBookings, type Transition } from './transition';

function createReferenceCode(): string {
  return Array.from({ length: REFERENCE_CODE_LENGTH }, () =>
    REFERENCE_CODE_ALPHABET.charAt(randomInt(REFERENCE_CODE_ALPHABET.length)),
  ).join('');
}

/** Runs the transition of one of the booking's parties, and audits it when a moderator is the provider. */
async function runPartyAction(
  action: string,
  bookingId: string,
  { caller, now }: { caller: User; now: number },
  getTransition: (booking: Booking, party: BookingParty) => Transition | null,
): Promise<null> {
  await transitionBookings(
    [bookingId],
    now,
    booking => {
      const party = getBookingParty(booking, caller);
      if (!party) {
        throw new AppError('common.permissionDenied', 'caller is not a party');
      }
      return getTransition(booking, party);
    },
    (transaction, { providerId, requesterId }) => {
      if (providerId === MODERATORS_PROVIDER_ID && requesterId !== caller.id) {
        const targetPath = `bookings/${bookingId}`;
        addAuditEntry(
          transaction,
          { moderatorId: caller.id, action, targetPath },
          now,
        );
      }
    },
  );
  return null;
}

/** Whether an earlier attempt of the same call has already made `transition`. */
function isRetry(booking: Booking, transition: Transition): boolean {
  return (
    booking.status === transition.status &&
    booking.reason === (transition.reason ?? null)
  );
}

function validateAnswer(
  answer: Transition,
  booking: Booking,
  party: BookingParty,
  now: number,
): Transition | null {
  if (party !== 'provider') {
    throw new AppError('common.permissionDenied', 'caller is not the provider');
  }
  if (isRetry(booking, answer)) {
    return null;
  }
  const status = getCurrentStatus(booking, now);
  if (status !== 'pending') {
    throw new AppError(
      status === 'expired' ? 'bookings.expired' : 'bookings.notPending',
      `status must be pending, received ${status}`,
    );
  }
  return answer;
}

export const acceptBooking = defineCallable(
  acceptBookingContract,
  'account',
  ({ bookingId }, context) =>
    runPartyAction(
      acceptBookingContract.name,
      bookingId,
      context,
      (booking, party) =>
        validateAnswer(
          { status: 'accepted', referenceCode: createReferenceCode() },
          booking,
          party,
          context.now,
        ),
    ),
);

export const declineBooking = defineCallable(
  declineBookingContract,
  'account',
  ({ bookingId, reason }, context) =>
    runPartyAction(
      declineBookingContract.name,
      bookingId,
      context,
      (booking, party) =>
        validateAnswer(
          { status: 'declined', reason },
          booking,
          party,
          context.now,
        ),
    ),
);

export const cancelBooking = defineCallable(
  cancelBookingContract,
  'account',
  ({ bookingId, reason }, context) =>
    runPartyAction(
      cancelBookingContract.name,
      bookingId,
      context,
      (booking, party) => {
        if (party === 'provider' && !reason) {
          throw new AppError(
            'common.invalidRequest',
            'reason is required from a provider',
          );
        }
        const cancellation: Transition = {
          status: 'cancelled',
          cancelledBy: party,
          reason,
        };
        if (isRetry(booking, cancellation)) {
          return null;
        }
        if (!canCancelBooking(booking, party, context.now)) {
          throw new AppError(
            'bookings.notCancellable',
            `the ${party} cannot cancel the booking at this time or status`,
          );
        }
        return cancellation;
      },
    ),
);
