import type { Booking } from '../bookings/booking';
import type { Departure } from './schedule';
import { findTrip } from './timetable';

export type Ticket = Pick<
  Booking,
  'serviceDate' | 'startAt' | 'seats' | 'trip' | 'status' | 'createdAt'
>;

/** A class survives a correction of one of its two names. */
function hasFareClass({ fareClasses }: Departure, { trip }: Ticket): boolean {
  const bookedClass = trip?.fareClass;
  return (
    !bookedClass ||
    fareClasses.some(
      ({ name, nameEn }) =>
        name === bookedClass.name ||
        (nameEn !== '' && nameEn === bookedClass.nameEn),
    )
  );
}

function departsAsBooked(
  departure: Departure,
  { trip, serviceDate, startAt }: Ticket,
): boolean {
  return (
    trip !== null &&
    findTrip(departure, { ...trip, serviceDate })?.departsAt === startAt
  );
}

/** Accepted bookings keep their seats first, then the earliest requests. */
function compareSeatPriority(a: Ticket, b: Ticket): number {
  return (
    Number(b.status === 'accepted') - Number(a.status === 'accepted') ||
    a.createdAt - b.createdAt
  );
}

/**
 * Returns those of a departure's future active `bookings` that its new version
 * cannot serve. A null `departure` is a deletion. A new name, fare or arrival
 * time invalidates nothing.
 */
export function findInvalidatedBookings<Row extends Ticket>(
  departure: Departure | null,
  bookings: readonly Row[],
): Row[] {
  if (!departure?.seatsTotal) {
    return [...bookings];
  }
  const seatCountsByDate = new Map<string, number>();
  const invalidatedBookings: Row[] = [];
  for (const booking of [...bookings].sort(compareSeatPriority)) {
    const seatCount =
      (seatCountsByDate.get(booking.serviceDate) ?? 0) + (booking.seats ?? 0);
    if (
      departsAsBooked(departure, booking) &&
      hasFareClass(departure, booking) &&
      seatCount <= departure.seatsTotal
    ) {
      seatCountsByDate.set(booking.serviceDate, seatCount);
    } else {
      invalidatedBookings.push(booking);
    }
  }
  return invalidatedBookings;
}
