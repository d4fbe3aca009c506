import type { IconAppearance } from '../../components/IconTile';
import type { NotificationTopic } from '../../domain/accounts/user';
import {
  getNotificationTopic,
  type Notification,
  type NotificationType,
} from '../../domain/notifications/notification';

export const TOPIC_APPEARANCES: Record<NotificationTopic, IconAppearance> = {
  bookings: { icon: 'calendar', tone: 'blue' },
  listings: { icon: 'storefront', tone: 'violet' },
  messages: { icon: 'chatbubble', tone: 'sky' },
  matrimony: { icon: 'heart', tone: 'pink' },
  blood: { icon: 'water', tone: 'red' },
};

const OUTCOME_APPEARANCES: Partial<Record<NotificationType, IconAppearance>> = {
  bookingAccepted: { icon: 'mdi:calendar-check', tone: 'green' },
  bookingDeclined: { icon: 'mdi:calendar-remove', tone: 'red' },
  bookingCancelled: { icon: 'mdi:calendar-remove', tone: 'red' },
  bookingExpired: { icon: 'mdi:calendar-clock', tone: 'neutral' },
  listingApproved: { icon: 'mdi:store-check', tone: 'green' },
  listingRestored: { icon: 'mdi:store-check', tone: 'green' },
  listingRejected: { icon: 'mdi:store-remove', tone: 'red' },
  listingPaused: { icon: 'mdi:store-alert', tone: 'amber' },
};

export function getNotificationAppearance(
  notification: Notification,
): IconAppearance {
  return (
    OUTCOME_APPEARANCES[notification.type] ??
    TOPIC_APPEARANCES[getNotificationTopic(notification)]
  );
}
