import { z } from 'zod';
import { defineContract } from '../callables/contract';
import { reasonSchema } from '../moderation/reason';
import { isoDateSchema } from '../time/dhakaTime';
import {
  acceptNumberText,
  createTextSchema,
  documentIdSchema,
  MAX_NOTE_LENGTH,
  nameFields,
  timestampSchema,
} from '../validation/fields';
import { bookingSchema } from './booking';
import { MAX_SEAT_COUNT } from './tickets';

const MAX_PATIENT_AGE = 120;
export const MAX_BOOKING_COUNT_PER_DATE = 2000;

export const noteSchema = createTextSchema(0, MAX_NOTE_LENGTH);

export const patientSchema = z.object({
  name: nameFields.name,
  /** In years. An infant's age is 0 or a fraction. */
  age: acceptNumberText(z.number().min(0).max(MAX_PATIENT_AGE)),
});

export const bookingResourceSchema = z.union([
  z.object({ listingId: documentIdSchema }),
  z.object({ departureId: documentIdSchema }),
]);

const resourceDateSchema = z.object({
  resource: bookingResourceSchema,
  date: isoDateSchema,
});

/** A booking that a date closure or a departure's edit would cancel. */
export const affectedBookingSchema = bookingSchema.pick({
  id: true,
  kind: true,
  requesterName: true,
  startAt: true,
  endAt: true,
  seats: true,
  status: true,
});

export type AffectedBooking = z.infer<typeof affectedBookingSchema>;

const bookingIdSchema = z.object({ bookingId: documentIdSchema });

export const requestBookingContract = defineContract({
  name: 'requestBooking',
  request: z.object({
    requestId: documentIdSchema,
    listingId: documentIdSchema,
    startAt: timestampSchema,
    /** Required for a hotel or rental, and ignored for other kinds. */
    endAt: timestampSchema.nullable().default(null),
    /** Required for a doctor, and ignored for other kinds. */
    patient: patientSchema.nullable().default(null),
    note: noteSchema.default(''),
  }),
  response: bookingIdSchema,
});

export const requestTicketContract = defineContract({
  name: 'requestTicket',
  request: z.object({
    requestId: documentIdSchema,
    departureId: documentIdSchema,
    serviceDate: isoDateSchema,
    originStopId: documentIdSchema,
    destinationStopId: documentIdSchema,
    seats: z.number().int().min(1).max(MAX_SEAT_COUNT),
    /** Required when the departure has fare classes. */
    fareClassName: nameFields.name.nullable().default(null),
    note: noteSchema.default(''),
  }),
  response: bookingIdSchema,
});

export const acceptBookingContract = defineContract({
  name: 'acceptBooking',
  request: bookingIdSchema,
  response: z.null(),
});

export const declineBookingContract = defineContract({
  name: 'declineBooking',
  request: bookingIdSchema.extend({ reason: reasonSchema }),
  response: z.null(),
});

export const cancelBookingContract = defineContract({
  name: 'cancelBooking',
  request: bookingIdSchema.extend({
    /** Required from a provider. */
    reason: reasonSchema.nullable().default(null),
  }),
  response: z.null(),
});

export const previewDateClosureContract = defineContract({
  name: 'previewDateClosure',
  request: resourceDateSchema,
  response: z.object({
    bookings: z.array(affectedBookingSchema),
  }),
});

export const closeDateContract = defineContract({
  name: 'closeDate',
  request: resourceDateSchema.extend({
    reason: reasonSchema,
    /** The bookings that the caller has seen. The call fails if it would cancel any other. */
    bookingIds: z.array(documentIdSchema).max(MAX_BOOKING_COUNT_PER_DATE),
  }),
  response: z.null(),
});

export const reopenDateContract = defineContract({
  name: 'reopenDate',
  request: resourceDateSchema,
  response: z.null(),
});

export const listManagedResourcesContract = defineContract({
  name: 'listManagedResources',
  request: z.object({}),
  response: z.object({
    listings: z.array(
      z.object({ id: z.string(), title: z.string(), categoryId: z.string() }),
    ),
    departureIds: z.array(z.string()),
  }),
});
