import type { Transaction } from 'firebase-admin/firestore';
import {
  MODERATORS_PROVIDER_ID,
  type Booking,
} from '../../../src/domain/bookings/booking';
import { getSmsDueAt } from '../../../src/domain/bookings/notificationTimes';
import { db } from '../core/admin';
import type { DocumentWriter } from '../core/documents';
import {
  addNotification,
  getNotificationReference,
  type NotificationInput,
} from '../notifications/records';

const TYPES_BY_STATUS = {
  pending: 'bookingRequested',
  accepted: 'bookingAccepted',
  declined: 'bookingDeclined',
  cancelled: 'bookingCancelled',
  expired: 'bookingExpired',
  completed: null,
} as const;

/** Identifies the notification to the party that did not cause the booking's status. Moderators see a badge instead. */
function getNotificationKey(booking: Booking): NotificationInput | null {
  const type = TYPES_BY_STATUS[booking.status];
  const recipientId =
    booking.status === 'pending' || booking.cancelledBy === 'requester'
      ? booking.providerId
      : booking.requesterId;
  return type && recipientId && recipientId !== MODERATORS_PROVIDER_ID
    ? { recipientId, type, subjectId: booking.id }
    : null;
}

function getNotificationReferences(bookings: Booking[]) {
  return bookings
    .flatMap(booking => getNotificationKey(booking) ?? [])
    .map(getNotificationReference);
}

export function notifyOtherParty(
  writer: DocumentWriter,
  booking: Booking,
  now: number,
): void {
  const key = getNotificationKey(booking);
  if (!key) {
    return;
  }
  addNotification(
    writer,
    {
      ...key,
      subjectTitle: booking.title,
      subjectTitleEn: booking.titleEn,
      eventAt: booking.startAt,
      smsDueAt: getSmsDueAt(key.type, booking.startAt, now),
    },
    now,
  );
}

/** Deletes what `notifyOtherParty` added for each of `bookings`. */
export function deleteStatusNotifications(
  transaction: Transaction,
  bookings: Booking[],
): void {
  getNotificationReferences(bookings).forEach(reference =>
    transaction.delete(reference),
  );
}

/** Cancels the unsent SMS about the status that each of `previousBookings` had before a transition. */
export async function cancelOutdatedSms(
  previousBookings: Booking[],
): Promise<void> {
  const references = getNotificationReferences(previousBookings);
  if (references.length === 0) {
    return;
  }
  const notifications = await db.getAll(...references);
  await Promise.all(
    notifications
      .filter(notification => notification.get('smsDueAt'))
      .map(({ ref }) => ref.update({ smsDueAt: null })),
  );
}
