import {
  getDhakaMinuteOfDay,
  getDhakaWeekday,
  MINUTES_PER_DAY,
  toClockTime,
  type ClockTime,
} from '../time/dhakaTime';
import type { WeekInterval } from './weeklyHours';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

export type OpenStatus =
  | { state: 'unknown' }
  /** `closeTime` is null when the listing stays open for the next 24 hours. */
  | { state: 'open'; closeTime: ClockTime | null }
  /** `dayOffset` is the number of calendar days until it opens. */
  | {
      state: 'closed';
      openTime: ClockTime;
      weekday: number;
      dayOffset: number;
    };

/** Returns the minutes since Sunday 00:00 in Dhaka. */
export function getMinuteOfWeek(now: number): number {
  return getDhakaWeekday(now) * MINUTES_PER_DAY + getDhakaMinuteOfDay(now);
}

/** Returns whether any of `intervals` overlaps the minutes of the week `[start, end)`. */
export function isOpenDuring(
  intervals: WeekInterval[],
  start: number,
  end: number,
): boolean {
  // An indexed loop: this runs once per row, and iterators are slow without a JIT.
  for (let index = 0; index < intervals.length; index++) {
    const interval = intervals[index]!;
    if (
      (interval[0] < end && interval[1] > start) ||
      interval[1] - MINUTES_PER_WEEK > start
    ) {
      return true;
    }
  }
  return false;
}

/** Repeats `intervals` in the previous and next week, so that no lookup wraps around. */
function extendToAdjacentWeeks(intervals: WeekInterval[]): WeekInterval[] {
  return [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK].flatMap(offset =>
    intervals.map(([start, end]): WeekInterval => [
      start + offset,
      end + offset,
    ]),
  );
}

export function getOpenStatus(
  intervals: WeekInterval[],
  now: number,
): OpenStatus {
  const minute = getMinuteOfWeek(now);
  const upcomingIntervals = extendToAdjacentWeeks(intervals).filter(
    ([, end]) => end > minute,
  );
  const openMinute = upcomingIntervals[0]?.[0];
  if (openMinute === undefined) {
    return { state: 'unknown' };
  }

  if (openMinute > minute) {
    const openDay = Math.floor(openMinute / MINUTES_PER_DAY);
    return {
      state: 'closed',
      openTime: toClockTime(openMinute),
      weekday: openDay % 7,
      dayOffset: openDay - Math.floor(minute / MINUTES_PER_DAY),
    };
  }

  let closeMinute = minute;
  for (const [start, end] of upcomingIntervals) {
    if (start <= closeMinute) {
      closeMinute = Math.max(closeMinute, end);
    }
  }
  return {
    state: 'open',
    closeTime:
      closeMinute - minute >= MINUTES_PER_DAY ? null : toClockTime(closeMinute),
  };
}
