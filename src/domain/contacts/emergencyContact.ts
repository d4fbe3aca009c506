import { z } from 'zod';
import { areaIdSchema } from '../geo/areas';
import { latitudeSchema, longitudeSchema } from '../geo/coordinates';
import { contactPhoneSchema } from '../text/phone';
import { DAY_MS } from '../time/dhakaTime';
import {
  documentIdSchema,
  nameFields,
  timestampSchema,
} from '../validation/fields';

export const CONTACT_TYPES = [
  'police',
  'fire',
  'ambulance',
  'hospital',
  'admin',
  'other',
] as const;
export type ContactType = (typeof CONTACT_TYPES)[number];

export const emergencyContactSchema = z.object({
  id: documentIdSchema,
  type: z.enum(CONTACT_TYPES),
  ...nameFields,
  phone: contactPhoneSchema,
  /** Null for a district-wide contact. */
  area: areaIdSchema.nullable().default(null),
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  /** When a moderator last confirmed that `phone` is answered. */
  confirmedAt: timestampSchema.nullable().default(null),
});

export type EmergencyContact = z.infer<typeof emergencyContactSchema>;

const CONFIRMATION_INTERVAL_MS = 365 * DAY_MS;

/** Returns whether the number was never confirmed, or last confirmed over a year ago. */
export function needsConfirmation(
  { confirmedAt }: EmergencyContact,
  now: number,
): boolean {
  return confirmedAt === null || now - confirmedAt > CONFIRMATION_INTERVAL_MS;
}

/** Returns `contact` without a `confirmedAt` that belongs to its previous `phone`. */
export function clearOutdatedConfirmation(
  contact: EmergencyContact,
  previousContact: EmergencyContact | null,
): EmergencyContact {
  const isOutdated =
    contact.confirmedAt === previousContact?.confirmedAt &&
    contact.phone !== previousContact.phone;
  return isOutdated ? { ...contact, confirmedAt: null } : contact;
}
