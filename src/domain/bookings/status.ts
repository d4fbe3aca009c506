import type { User } from '../accounts/user';
import { DAY_MS } from '../time/dhakaTime';
import {
  MODERATORS_PROVIDER_ID,
  type Booking,
  type BookingParty,
  type BookingStatus,
} from './booking';

const ANSWER_TIMEOUT_MS = DAY_MS;

export function getAnswerDueAt(startAt: number, createdAt: number): number {
  return Math.min(createdAt + ANSWER_TIMEOUT_MS, startAt);
}

/** Returns the status at `now`. The stored one lags until the scheduled job has run. */
export function getCurrentStatus(booking: Booking, now: number): BookingStatus {
  if (booking.status === 'pending' && now >= booking.answerDueAt) {
    return 'expired';
  }
  if (booking.status === 'accepted' && now >= booking.completesAt) {
    return 'completed';
  }
  return booking.status;
}

export function isBookingActive(booking: Booking, now: number): boolean {
  const status = getCurrentStatus(booking, now);
  return status === 'pending' || status === 'accepted';
}

/** Returns null when `user` is neither party. */
export function getBookingParty(
  { requesterId, providerId }: Booking,
  user: Pick<User, 'id' | 'role'>,
): BookingParty | null {
  if (requesterId === user.id) {
    return 'requester';
  }
  const isProvider =
    providerId === MODERATORS_PROVIDER_ID
      ? user.role === 'moderator'
      : providerId === user.id;
  return isProvider ? 'provider' : null;
}

/** A provider declines a pending request instead of cancelling it. */
export function canCancelBooking(
  booking: Booking,
  party: BookingParty,
  now: number,
): boolean {
  return party === 'requester'
    ? isBookingActive(booking, now) && booking.startAt > now
    : getCurrentStatus(booking, now) === 'accepted';
}
