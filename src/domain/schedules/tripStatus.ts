import { findStartError } from '../bookings/period';
import type { Trip } from './timetable';

/** `counterOnly` means that the trip runs but takes no requests through the app. */
export type TripStatus =
  'bookable' | 'counterOnly' | 'full' | 'closed' | 'departed';

/** `availability` is undefined while it is unknown. */
export function getTripStatus(
  { departure, departsAt }: Trip,
  availability:
    { isClosed: boolean; availableSeatCount: number | null } | undefined,
  now: number,
): TripStatus {
  if (departsAt <= now) {
    return 'departed';
  }
  if (availability?.isClosed) {
    return 'closed';
  }
  if (departure.seatsTotal === null || findStartError(departsAt, now)) {
    return 'counterOnly';
  }
  return availability?.availableSeatCount === 0 ? 'full' : 'bookable';
}
