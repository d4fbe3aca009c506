import { z } from 'zod';
import { areaIdSchema } from '../geo/areas';
import {
  addDays,
  clockTimeSchema,
  getDhakaDate,
  isoDateSchema,
  toTimestamp,
  type IsoDate,
} from '../time/dhakaTime';
import {
  acceptNumberText,
  createTextSchema,
  MAX_NAME_LENGTH,
  timestampSchema,
} from '../validation/fields';
import { bloodGroupSchema } from './bloodGroups';

const MAX_UNIT_COUNT = 10;
const MAX_DAYS_AHEAD = 365;

export const BLOOD_REQUEST_STATUSES = ['open', 'fulfilled', 'closed'] as const;
export type BloodRequestStatus = (typeof BLOOD_REQUEST_STATUSES)[number];

export const bloodRequestContentSchema = z.object({
  bloodGroup: bloodGroupSchema,
  units: acceptNumberText(z.number().int().min(1).max(MAX_UNIT_COUNT)),
  hospital: createTextSchema(3, MAX_NAME_LENGTH),
  area: areaIdSchema,
  neededBy: timestampSchema,
});

export type BloodRequestContent = z.infer<typeof bloodRequestContentSchema>;

/** The document `bloodRequests/{id}`. */
export interface BloodRequest extends BloodRequestContent {
  id: string;
  requesterId: string;
  status: BloodRequestStatus;
  notifiedCount: number;
  responseCount: number;
  createdAt: number;
}

/** A request is closed from `neededBy`, even before the scheduled job has stored that. */
export function getBloodRequestStatus(
  { status, neededBy }: Pick<BloodRequest, 'status' | 'neededBy'>,
  now: number,
): BloodRequestStatus {
  return status === 'open' && neededBy <= now ? 'closed' : status;
}

export function getLatestNeededDate(now: number): IsoDate {
  return addDays(getDhakaDate(now), MAX_DAYS_AHEAD);
}

export function findNeededByError(neededBy: number, now: number) {
  if (neededBy <= now) {
    return 'blood.neededByPast';
  }
  return getDhakaDate(neededBy) > getLatestNeededDate(now)
    ? 'blood.neededByTooFar'
    : null;
}

/** Joins the form's date and time into `neededBy`. */
export function createBloodRequestFormSchema(now: number) {
  return bloodRequestContentSchema
    .omit({ neededBy: true })
    .extend({ neededDate: isoDateSchema, neededTime: clockTimeSchema })
    .transform(({ neededDate, neededTime, ...content }, context) => {
      const neededBy = toTimestamp(neededDate, neededTime);
      const errorCode = findNeededByError(neededBy, now);
      if (errorCode) {
        context.addIssue({
          code: 'custom',
          path: ['neededTime'],
          params: { messageKey: `errors.${errorCode}` },
        });
      }
      return { ...content, neededBy };
    });
}
