import { z } from 'zod';
import { affectedBookingSchema } from '../bookings/contracts';
import { defineContract } from '../callables/contract';
import { reasonSchema } from '../moderation/reason';
import { referenceContracts } from '../reference/contracts';
import { mobilePhoneSchema } from '../text/phone';
import { documentIdSchema } from '../validation/fields';
import { departureSchema } from './schedule';

const MAX_CANCELLED_BOOKING_COUNT = 10_000;

/** The moderator's consent to cancel the bookings that an earlier response listed. */
const cancellationSchema = z
  .object({
    bookingIds: z.array(documentIdSchema).max(MAX_CANCELLED_BOOKING_COUNT),
    reason: reasonSchema,
  })
  .optional();

const editResultSchema = z.object({
  /** Empty when the edit was applied. Otherwise it needs a `cancellation` of these. */
  affectedBookings: z.array(affectedBookingSchema),
});

export type Cancellation = z.infer<typeof cancellationSchema>;
export type DepartureEditResult = z.infer<typeof editResultSchema>;

export const saveDepartureContract = defineContract({
  name: referenceContracts.departures.save.name,
  request: z.object({
    record: departureSchema,
    /** The account that answers ticket requests; null for the moderators. */
    managerPhone: mobilePhoneSchema.nullable(),
    cancellation: cancellationSchema,
  }),
  response: editResultSchema,
});

export const deleteDepartureContract = defineContract({
  name: referenceContracts.departures.delete.name,
  request: z.object({ id: documentIdSchema, cancellation: cancellationSchema }),
  response: editResultSchema,
});

export const getDepartureManagerContract = defineContract({
  name: 'getDepartureManager',
  request: z.object({ departureId: documentIdSchema }),
  response: z
    .object({ name: z.string(), phone: z.string().nullable() })
    .nullable(),
});
