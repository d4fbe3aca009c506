import { z } from 'zod';
import { areaIdSchema } from '../geo/areas';
import {
  addDays,
  getDhakaDate,
  isoDateSchema,
  toTimestamp,
  type IsoDate,
} from '../time/dhakaTime';
import { bloodGroupSchema, canDonateTo, type BloodGroup } from './bloodGroups';

const DONATION_INTERVAL_DAYS = 90;

/** The document `donorProfiles/{userId}`. */
export const donorProfileSchema = z.object({
  userId: z.string(),
  bloodGroup: bloodGroupSchema,
  area: areaIdSchema,
  /** The start of the Dhaka day; null for someone who has never donated. */
  lastDonatedAt: z.number().nullable(),
  available: z.boolean(),
  /** `confirmed` admits only accounts with a confirmed phone. */
  allowedCallers: z.enum(['anyone', 'confirmed']),
  acceptsSms: z.boolean(),
});

export type DonorProfile = z.infer<typeof donorProfileSchema>;

/** Converts the form's date to the stored `lastDonatedAt`. */
export function createDonorFormSchema(now: number) {
  return donorProfileSchema.omit({ userId: true }).extend({
    lastDonatedAt: isoDateSchema
      .refine(date => date <= getDhakaDate(now), {
        params: { messageKey: 'blood.profile.futureDonation' },
      })
      .transform(date => toTimestamp(date))
      .nullable(),
  });
}

/** Returns the first date on which a donor is listed again. */
export function getEligibleDate(lastDonatedAt: number): IsoDate {
  return addDays(getDhakaDate(lastDonatedAt), DONATION_INTERVAL_DAYS);
}

/** A donor is eligible at `now` when `lastDonatedAt` is before the returned instant. */
export function getEligibilityCutoff(now: number): number {
  return toTimestamp(addDays(getDhakaDate(now), 1 - DONATION_INTERVAL_DAYS));
}

export function isDonorEligible(
  { lastDonatedAt }: Pick<DonorProfile, 'lastDonatedAt'>,
  now: number,
): boolean {
  return lastDonatedAt === null || lastDonatedAt < getEligibilityCutoff(now);
}

export function isDonorListed(profile: DonorProfile, now: number): boolean {
  return profile.available && isDonorEligible(profile, now);
}

/** Returns why the donor cannot answer a request for `recipientGroup`, or null when they can. */
export function findResponseError(
  profile: DonorProfile | null,
  recipientGroup: BloodGroup,
  now: number,
) {
  if (!profile) {
    return 'blood.profileRequired';
  }
  if (!canDonateTo(profile.bloodGroup, recipientGroup)) {
    return 'blood.incompatible';
  }
  if (!isDonorEligible(profile, now)) {
    return 'blood.notEligible';
  }
  return profile.available ? null : 'blood.unavailable';
}
