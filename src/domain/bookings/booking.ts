import { z } from 'zod';
import { LISTING_KINDS } from '../categories/category';
import { TRANSPORT_MODES, type TransportMode } from '../schedules/schedule';

/** The `providerId` of a ticket whose departure has no assigned account. */
export const MODERATORS_PROVIDER_ID = 'moderators';

/** The statuses in which a booking holds its slot or seats. */
export const ACTIVE_STATUSES = ['pending', 'accepted'] as const;
export const FINAL_STATUSES = [
  'declined',
  'cancelled',
  'completed',
  'expired',
] as const;

/** Reasons that the system gives. The app translates them. */
const REASON_CODES = [
  'listingDeleted',
  'accountRemoved',
  'scheduleChanged',
] as const;

const nameSchema = z.object({ name: z.string(), nameEn: z.string() });

/**
 * The document `bookings/{id}`. It copies names, phones and the price at the
 * time of the request, so that it outlives its listing or departure.
 */
export const bookingSchema = z.object({
  id: z.string(),
  listingId: z.string().nullable(),
  departureId: z.string().nullable(),
  kind: z.enum([...LISTING_KINDS, ...TRANSPORT_MODES]),
  categoryId: z.string().nullable(),
  /** The listing's title or the departure's operator. Empty once the listing's owner is purged. */
  title: z.string(),
  titleEn: z.string(),

  /** A party's id and phone are null, and its name is empty, once its account is purged. */
  requesterId: z.string().nullable(),
  requesterName: z.string(),
  requesterPhone: z.string().nullable(),
  providerId: z.string().nullable(),
  providerName: z.string(),
  providerPhone: z.string().nullable(),

  startAt: z.number(),
  endAt: z.number().nullable(),
  /** The date of the availability document that holds the slot or seats. */
  serviceDate: z.string(),
  /** Closing any of these dates cancels the booking. */
  dates: z.array(z.string()),
  seats: z.number().nullable(),
  trip: z
    .object({
      originStopId: z.string(),
      destinationStopId: z.string(),
      origin: nameSchema,
      destination: nameSchema,
      fareClass: nameSchema.nullable(),
    })
    .nullable(),
  patient: z.object({ name: z.string(), age: z.number() }).nullable(),
  note: z.string(),
  /** The total to pay the provider, where it is known in advance. */
  priceBDT: z.number().nullable(),

  status: z.enum([...ACTIVE_STATUSES, ...FINAL_STATUSES]),
  reason: z.string().nullable(),
  reasonCode: z.enum(REASON_CODES).nullable(),
  cancelledBy: z.enum(['requester', 'provider']).nullable(),
  referenceCode: z.string().nullable(),
  /** Distinguishes a retry from a changed request with the same `requestId`. */
  requestHash: z.string().nullable(),
  answerDueAt: z.number(),
  /** `endAt`, or `startAt` for a booking without an end. */
  completesAt: z.number(),
  createdAt: z.number(),
  updatedAt: z.number(),
});

export type Booking = z.infer<typeof bookingSchema>;
export type BookingStatus = Booking['status'];
export type BookingParty = NonNullable<Booking['cancelledBy']>;

/** Returns undefined for a listing's booking. */
export function getTicketMode({ kind }: Booking): TransportMode | undefined {
  return TRANSPORT_MODES.find(mode => mode === kind);
}
