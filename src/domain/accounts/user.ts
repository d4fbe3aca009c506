import { z } from 'zod';
import { areaIdSchema, HEADQUARTERS_AREA_ID } from '../geo/areas';
import { LANGUAGES } from '../text/language';

export const ROLES = ['resident', 'moderator', 'support'] as const;
export type Role = (typeof ROLES)[number];

export const NOTIFICATION_TOPICS = [
  'bookings',
  'listings',
  'messages',
  'matrimony',
  'blood',
] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** The document `users/{id}`. `id` and `authId` are both the Firebase uid. */
export const userSchema = z.object({
  id: z.string(),
  authId: z.string(),
  name: z.string(),
  /** Null until a code has confirmed a number. */
  phone: z.string().nullable(),
  /** The owner writes it directly, and the rules do not know the district's areas. */
  area: areaIdSchema.catch(HEADQUARTERS_AREA_ID),
  language: z.enum(LANGUAGES),
  mutedTopics: z.array(z.enum(NOTIFICATION_TOPICS)),
  role: z.enum(ROLES),
  accountState: z.enum(['active', 'suspended', 'deleting']),
  termsAcceptedAt: z.number(),
  createdAt: z.number(),
  deletionRequestedAt: z.number().nullable(),
});

export type User = z.infer<typeof userSchema>;
