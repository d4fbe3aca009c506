import type { Notification } from '../domain/notifications/notification';
import { getDhakaDate, getDhakaTime } from '../domain/time/dhakaTime';
import type { Formatter } from './formatter';

/** The date is never relative, because an alert or an SMS may be read on a later day. */
export function formatNotification(
  { type, subjectTitle, subjectTitleEn, eventAt }: Notification,
  { t, formatText, formatDayMonth, formatTime }: Formatter,
) {
  const isSupportReply = type === 'messageReceived' && subjectTitle === '';
  const details = [
    isSupportReply
      ? t('messages.support.team')
      : formatText(subjectTitle, subjectTitleEn ?? null),
  ];
  if (eventAt !== null) {
    details.push(
      formatDayMonth(getDhakaDate(eventAt)),
      formatTime(getDhakaTime(eventAt)),
    );
  }
  return {
    title: t(`notifications.titles.${type}`),
    body: details.filter(Boolean).join(', '),
  };
}

export function formatNotificationSms(
  notification: Notification,
  formatter: Formatter,
): string {
  const { title, body } = formatNotification(notification, formatter);
  return [title, body, formatter.t('notifications.smsFooter')]
    .filter(Boolean)
    .join('\n');
}
