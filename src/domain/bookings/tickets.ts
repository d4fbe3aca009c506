import { AppError } from '../callables/AppError';
import type { Trip } from '../schedules/timetable';
import type { IsoDate } from '../time/dhakaTime';

export const MAX_SEAT_COUNT = 10;

export function createNotRunningError(serviceDate: IsoDate): AppError {
  return new AppError(
    'bookings.notRunning',
    `departure does not connect the stops on ${serviceDate}`,
  );
}

export function findSeatError(
  seats: number,
  availableSeatCount: number,
): AppError | null {
  if (seats <= availableSeatCount) {
    return null;
  }
  return new AppError(
    availableSeatCount === 0 ? 'bookings.noSeats' : 'bookings.tooFewSeats',
    `seats must be at most ${availableSeatCount}, received ${seats}`,
    { limit: availableSeatCount },
  );
}

export function findFareClass({ departure }: Trip, name: string | null) {
  return departure.fareClasses.find(fareClass => fareClass.name === name);
}

/** Returns null for a part of the route, whose fare is not known. */
export function getTotalFare(
  trip: Trip,
  fareClassName: string | null,
  seats: number,
): number | null {
  const { fareBDT } = findFareClass(trip, fareClassName) ?? trip.departure;
  return trip.isFullRoute ? fareBDT * seats : null;
}
