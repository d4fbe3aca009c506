import { AppError } from '../callables/AppError';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getDhakaDate,
  HOUR_MS,
  type IsoDate,
} from '../time/dhakaTime';
import type { Booking } from './booking';

const MIN_LEAD_TIME_MS = HOUR_MS;
export const MAX_ADVANCE_DAY_COUNT = 365;
const MAX_RANGE_DAY_COUNT = 90;

/** The kinds that are booked for a date range. */
export type RangeKind = 'hotel' | 'rental';

export function isRangeKind(kind: Booking['kind']): kind is RangeKind {
  return kind === 'hotel' || kind === 'rental';
}

/** Returns the first and last date on which a booking can start. */
export function getBookableDateRange(now: number) {
  const minDate = getDhakaDate(now);
  return { minDate, maxDate: addDays(minDate, MAX_ADVANCE_DAY_COUNT) };
}

export function listDates(firstDate: IsoDate, dateCount: number): IsoDate[] {
  return Array.from({ length: dateCount }, (_, index) =>
    addDays(firstDate, index),
  );
}

export function countNights(startAt: number, endAt: number): number {
  return countDaysBetween(getDhakaDate(startAt), getDhakaDate(endAt));
}

/** Returns the dates that a range occupies. A stay does not occupy its check-out date. */
export function getOccupiedDates(
  kind: RangeKind,
  startAt: number,
  endAt: number,
): IsoDate[] {
  const nightCount = countNights(startAt, endAt);
  return listDates(
    getDhakaDate(startAt),
    kind === 'hotel' ? nightCount : nightCount + 1,
  );
}

export function findStartError(startAt: number, now: number): AppError | null {
  const leadTimeMs = startAt - now;
  if (leadTimeMs < MIN_LEAD_TIME_MS) {
    return new AppError(
      'bookings.tooSoon',
      `startAt must be at least ${MIN_LEAD_TIME_MS} ms ahead, received ${leadTimeMs}`,
    );
  }
  if (leadTimeMs > MAX_ADVANCE_DAY_COUNT * DAY_MS) {
    return new AppError(
      'bookings.tooFar',
      `startAt must be at most ${MAX_ADVANCE_DAY_COUNT} days ahead`,
      { limit: MAX_ADVANCE_DAY_COUNT },
    );
  }
  return null;
}

/** A stay ends on a later date. A rental may end later on the same date. */
export function findEndError(
  kind: RangeKind,
  startAt: number,
  endAt: number,
): AppError | null {
  const nightCount = countNights(startAt, endAt);
  if (kind === 'hotel' ? nightCount < 1 : endAt <= startAt) {
    return new AppError(
      'bookings.endBeforeStart',
      `endAt must be after startAt ${startAt}, received ${endAt}`,
    );
  }
  if (nightCount > MAX_RANGE_DAY_COUNT) {
    return new AppError(
      'bookings.tooLong',
      `endAt must be at most ${MAX_RANGE_DAY_COUNT} days after startAt, received ${nightCount}`,
      { limit: MAX_RANGE_DAY_COUNT },
    );
  }
  return null;
}
