import type { Event } from '../../../domain/events/event';
import { getReminderTime } from '../../../domain/events/timing';
import { getDhakaTime } from '../../../domain/time/dhakaTime';
import { joinDetails, type Formatter } from '../../../i18n/formatter';
import type { PlatformAdapters } from '../../../platform/types';

const REMINDER_ID_PREFIX = 'event:';

export function getReminderId({ id }: Event): string {
  return `${REMINDER_ID_PREFIX}${id}`;
}

export function scheduleReminder(
  event: Event,
  { notifications, clock }: PlatformAdapters,
  { t, formatText, formatTime }: Formatter,
): Promise<void> {
  return notifications.scheduleNotification(
    {
      id: getReminderId(event),
      title: formatText(event.title, event.titleEn),
      body: joinDetails(
        formatTime(getDhakaTime(event.startsAt)),
        formatText(event.venue, event.venueEn),
      ),
      channelName: t('content.events.reminderChannel'),
      url: `mohona://events/${event.id}`,
    },
    getReminderTime(event, clock.now()),
  );
}

/** Moves the reminders of rescheduled events, and cancels those of deleted or started ones. */
export async function updateReminders(
  events: Event[],
  adapters: PlatformAdapters,
  formatter: Formatter,
): Promise<void> {
  const scheduledIds = await adapters.notifications.getScheduledIds();
  for (const reminderId of scheduledIds.filter(id =>
    id.startsWith(REMINDER_ID_PREFIX),
  )) {
    const event = events.find(
      candidate => getReminderId(candidate) === reminderId,
    );
    await (event && event.startsAt > adapters.clock.now()
      ? scheduleReminder(event, adapters, formatter)
      : adapters.notifications.cancelNotification(reminderId));
  }
}
