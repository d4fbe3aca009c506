import {
  MODERATORS_PROVIDER_ID,
  type Booking,
} from '../../../src/domain/bookings/booking';
import { getSmsDueAt } from '../../../src/domain/bookings/notificationTimes';
import type { NotificationType } from '../../../src/domain/notifications/notification';
import type { DocumentWriter } from '../core/documents';
import {
  addNotification,
  notificationCollection,
} from '../notifications/records';

const TYPES_BY_STATUS = {
  pending: 'bookingRequested',
  accepted: 'bookingAccepted',
  declined: 'bookingDeclined',
  cancelled: 'bookingCancelled',
  expired: 'bookingExpired',
  completed: null,
} as const;

/** Tells the party that did not cause the booking's status. Moderators see a badge instead. */
export function notifyOtherParty(
  writer: DocumentWriter,
  booking: Booking,
  now: number,
): void {
  const type = TYPES_BY_STATUS[booking.status];
  const recipientId =
    booking.status === 'pending' || booking.cancelledBy === 'requester'
      ? booking.providerId
      : booking.requesterId;
  if (!type || !recipientId || recipientId === MODERATORS_PROVIDER_ID) {
    return;
  }
  addNotification(
    writer,
    {
      recipientId,
      type,
      subjectId: booking.id,
      subjectTitle: booking.title,
      subjectTitleEn: booking.titleEn,
      eventAt: booking.startAt,
      smsDueAt: getSmsDueAt(type, booking.startAt, now),
    },
    now,
  );
}

/** Cancels each unsent SMS about a status that `booking` has left. */
export async function cancelOutdatedSms(booking: Booking): Promise<void> {
  const outdatedTypes: NotificationType[] =
    booking.status === 'accepted'
      ? ['bookingRequested']
      : ['bookingRequested', 'bookingAccepted'];
  const notifications = await notificationCollection
    .where('subjectId', '==', booking.id)
    .where('type', 'in', outdatedTypes)
    .get();
  await Promise.all(
    notifications.docs
      .filter(notification => notification.get('smsDueAt'))
      .map(({ ref }) => ref.update({ smsDueAt: null })),
  );
}
