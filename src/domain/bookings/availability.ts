import type { WeeklyHours } from '../hours/weeklyHours';
import type { IsoDate } from '../time/dhakaTime';
import { getSlotStarts, SLOT_DURATION_MS } from './slots';

/** What a booking is made against. */
export type BookingResource = { listingId: string } | { departureId: string };

/** The slot or seats of one pending or accepted booking. */
export interface Hold {
  bookingId: string;
  startAt: number;
  seats: number;
  /** When the booking expires or, once accepted, completes. */
  releaseAt: number;
}

/**
 * The public document `availability/{resourceId}_{date}`. It names no requester.
 * A date without a document is open and empty.
 */
export interface Availability {
  id: string;
  resourceId: string;
  date: IsoDate;
  holds?: Hold[];
  isClosed?: boolean;
  closureReason?: string | null;
  /** A keyed hash, by which an account purge finds the reasons that the account wrote. */
  closureAuthorHash?: string | null;
}

export function getResourceId(resource: BookingResource): string {
  return 'listingId' in resource
    ? `listing_${resource.listingId}`
    : `departure_${resource.departureId}`;
}

export function getAvailabilityId(
  resource: BookingResource,
  date: IsoDate,
): string {
  return `${getResourceId(resource)}_${date}`;
}

export function isHoldActive(hold: Hold, now: number): boolean {
  return now < hold.releaseAt;
}

function getActiveHolds(availability: Availability | null, now: number) {
  return (availability?.holds ?? []).filter(hold => isHoldActive(hold, now));
}

export function getAvailableSeatCount(
  seatsTotal: number,
  availability: Availability | null,
  now: number,
): number {
  const heldSeatCount = getActiveHolds(availability, now).reduce(
    (sum, { seats }) => sum + seats,
    0,
  );
  return Math.max(0, seatsTotal - heldSeatCount);
}

/** Compares by overlap, because edited visiting hours can shift the slots. */
export function isSlotTaken(
  availability: Availability | null,
  startAt: number,
  now: number,
): boolean {
  return getActiveHolds(availability, now).some(
    hold => Math.abs(hold.startAt - startAt) < SLOT_DURATION_MS,
  );
}

export interface Slot {
  startAt: number;
  isTaken: boolean;
}

export interface SlotDay {
  date: IsoDate;
  /** `off` means that the date has no visiting hours, or none after `now`. */
  state: 'open' | 'full' | 'closed' | 'off';
  slots: Slot[];
}

/** Returns a doctor's future slots on `date`. */
export function getSlotDay(
  hours: WeeklyHours,
  date: IsoDate,
  availability: Availability | null,
  now: number,
): SlotDay {
  if (availability?.isClosed) {
    return { date, state: 'closed', slots: [] };
  }
  const slots = getSlotStarts(hours, date)
    .filter(startAt => startAt > now)
    .map(startAt => ({
      startAt,
      isTaken: isSlotTaken(availability, startAt, now),
    }));
  if (slots.length === 0) {
    return { date, state: 'off', slots };
  }
  const isFull = slots.every(slot => slot.isTaken);
  return { date, state: isFull ? 'full' : 'open', slots };
}
