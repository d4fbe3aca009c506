import type { NotificationType } from '../notifications/notification';
import { getDhakaDate, HOUR_MS, MINUTE_MS } from '../time/dhakaTime';
import type { Booking } from './booking';

const SMS_DELAY_MS = 15 * MINUTE_MS;
/** In order of preference. */
const REMINDER_LEAD_TIMES_MS = [2 * HOUR_MS, 30 * MINUTE_MS];

/** A cancellation, and anything about a booking that starts today, is due at once. */
export function getSmsDueAt(
  type: NotificationType,
  startAt: number,
  now: number,
): number {
  const isUrgent =
    type === 'bookingCancelled' || getDhakaDate(startAt) <= getDhakaDate(now);
  return isUrgent ? now : now + SMS_DELAY_MS;
}

/** Returns when to remind of an accepted booking, or null when it was accepted too late for a reminder. */
export function getReminderAt({
  startAt,
  updatedAt: acceptedAt,
}: Pick<Booking, 'startAt' | 'updatedAt'>): number | null {
  return (
    REMINDER_LEAD_TIMES_MS.map(leadTimeMs => startAt - leadTimeMs).find(
      reminderAt => reminderAt > acceptedAt,
    ) ?? null
  );
}
