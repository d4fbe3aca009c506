import { useEffect, useRef } from 'react';
import type { Booking } from '../../domain/bookings/booking';
import { getReminderAt } from '../../domain/bookings/notificationTimes';
import { formatReferenceCode } from '../../domain/bookings/referenceCode';
import { useSession } from '../../hooks/useSession';
import { joinDetails, type Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/useFormatter';
import { usePlatformAdapters } from '../../platform/PlatformContext';
import type { PlatformAdapters } from '../../platform/types';
import { formatBookingTitle } from './bookingText';
import { useActiveBookings } from './useActiveBookings';

const REMINDER_ID_PREFIX = 'bookingReminder:';
/** iOS keeps 64 scheduled notifications per app, and other features schedule some too. */
const MAX_REMINDER_COUNT = 20;

function createReminders(bookings: Booking[], formatter: Formatter) {
  const { t, formatDateTime } = formatter;
  return bookings
    .flatMap(booking => {
      const { id, status, startAt, referenceCode } = booking;
      const showAt = getReminderAt(booking);
      if (status !== 'accepted' || showAt === null) {
        return [];
      }
      return {
        id: REMINDER_ID_PREFIX + id,
        title: t('bookings.reminderTitle'),
        body: joinDetails(
          formatBookingTitle(booking, formatter),
          formatDateTime(startAt, showAt),
          referenceCode && formatReferenceCode(referenceCode),
        ),
        channelName: t('notifications.channelName'),
        url: `mohona://bookings/${id}`,
        showAt,
      };
    })
    .slice(0, MAX_REMINDER_COUNT);
}

async function replaceReminders(
  { notifications, clock }: PlatformAdapters,
  reminders: ReturnType<typeof createReminders>,
): Promise<void> {
  const outdatedIds = (await notifications.getScheduledIds()).filter(
    id =>
      id.startsWith(REMINDER_ID_PREFIX) &&
      reminders.every(reminder => reminder.id !== id),
  );
  for (const id of outdatedIds) {
    await notifications.cancelNotification(id);
  }
  for (const { showAt, ...notification } of reminders) {
    if (showAt > clock.now()) {
      await notifications.scheduleNotification(notification, showAt);
    }
  }
}

/** Keeps one local reminder scheduled for each of the user's own accepted bookings. */
export function BookingReminders() {
  const formatter = useFormatter();
  const adapters = usePlatformAdapters();
  const { status, user } = useSession();
  const { data: activeBookings } = useActiveBookings();
  const isDisabled =
    status === 'guest' || !!user?.mutedTopics.includes('bookings');
  // Updates run in order, so that an earlier one cannot restore a withdrawn reminder.
  const lastUpdate = useRef(Promise.resolve());

  useEffect(() => {
    const bookings = isDisabled ? [] : activeBookings;
    if (bookings) {
      const reminders = createReminders(bookings, formatter);
      lastUpdate.current = lastUpdate.current
        .then(() => replaceReminders(adapters, reminders))
        .catch(error => adapters.crashReporter.recordError(error));
    }
  }, [activeBookings, isDisabled, formatter, adapters]);

  return null;
}
