import type { AreaId } from '../geo/areas';
import type { Language } from '../text/language';

export const ROLES = ['resident', 'moderator', 'support'] as const;
export type Role = (typeof ROLES)[number];

export type AccountState = 'active' | 'suspended' | 'deleting';

export const NOTIFICATION_TOPICS = [
  'bookings',
  'listings',
  'messages',
  'matrimony',
  'blood',
] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** The document `users/{id}`. `id` and `authId` are both the Firebase uid. */
export interface User {
  id: string;
  authId: string;
  name: string;
  /** Null until a code has confirmed a number. */
  phone: string | null;
  area: AreaId;
  language: Language;
  mutedTopics: NotificationTopic[];
  role: Role;
  accountState: AccountState;
  termsAcceptedAt: number;
  createdAt: number;
  deletionRequestedAt: number | null;
}
