import type { NotificationTopic } from '../accounts/user';

export const TOPICS_BY_NOTIFICATION_TYPE = {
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
  /** When the booking starts or the blood is needed. */
  eventAt: number | null;
  /** When to send an SMS if the notification is still unseen; null for never or already sent. */
  smsDueAt: number | null;
  seenAt: number | null;
  createdAt: number;
}
