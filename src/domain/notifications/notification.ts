import type { NotificationTopic, User } from '../accounts/user';

const TOPICS_BY_NOTIFICATION_TYPE = {
  bookingRequested: 'bookings',
  bookingAccepted: 'bookings',
  bookingDeclined: 'bookings',
  bookingCancelled: 'bookings',
  bookingExpired: 'bookings',
  listingApproved: 'listings',
  listingRejected: 'listings',
  listingPaused: 'listings',
  listingRestored: 'listings',
  messageReceived: 'messages',
  interestReceived: 'matrimony',
  interestAccepted: 'matrimony',
  bloodRequested: 'blood',
  bloodOffered: 'blood',
} as const satisfies Record<string, NotificationTopic>;

export type NotificationType = keyof typeof TOPICS_BY_NOTIFICATION_TYPE;

/** The document `notifications/{id}`. It holds no other person's uid, name, phone or message. */
export interface Notification {
  id: string;
  recipientId: string;
  type: NotificationType;
  /** The id of the booking, listing, thread, interest or blood request. */
  subjectId: string;
  /** The listing's title, the departure's name, or the blood group and hospital. May be empty. */
  subjectTitle: string;
  subjectTitleEn?: string;
  /** When the booking starts or the blood is needed. */
  eventAt: number | null;
  /** When to send an SMS if the notification is still unseen; null for never or already sent. */
  smsDueAt: number | null;
  /** True while one server instance sends the SMS, so that no other does. */
  isSmsLocked?: boolean;
  seenAt: number | null;
  createdAt: number;
}

/** The server may send a type that was added after this release. */
export function hasKnownType({ type }: { type: string }): boolean {
  return type in TOPICS_BY_NOTIFICATION_TYPE;
}

export function getNotificationTopic({
  type,
}: Pick<Notification, 'type'>): NotificationTopic {
  return TOPICS_BY_NOTIFICATION_TYPE[type];
}

/** A muted notification is listed, but raises no alert and no SMS. */
export function isNotificationMuted(
  notification: Pick<Notification, 'type'>,
  { mutedTopics }: Pick<User, 'mutedTopics'>,
): boolean {
  return mutedTopics.includes(getNotificationTopic(notification));
}

/** Returns the deep link path of the screen that shows the notification's subject. */
export function getNotificationPath(
  notification: Pick<Notification, 'type' | 'subjectId'>,
): string {
  const subjectId = encodeURIComponent(notification.subjectId);
  const pathsByTopic: Record<NotificationTopic, string> = {
    bookings: `bookings/${subjectId}`,
    listings: 'my-listings',
    messages: `threads/${subjectId}`,
    matrimony:
      notification.type === 'interestAccepted'
        ? 'matrimony?tab=interests&list=accepted'
        : 'matrimony?tab=interests',
    blood: `blood/requests/${subjectId}`,
  };
  return pathsByTopic[getNotificationTopic(notification)];
}
