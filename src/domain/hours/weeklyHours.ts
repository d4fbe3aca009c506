import { z } from 'zod';
import {
  clockTimeSchema,
  MINUTES_PER_DAY,
  toClockTime,
  toMinuteOfDay,
  WEEKDAYS,
  weekdaySchema,
  type ClockTime,
} from '../time/dhakaTime';

const MAX_PERIOD_COUNT = 21;

/**
 * One opening period, repeated on each of `days`. A `close` that is not after
 * `open` is on the next day, so 00:00–00:00 is 24 hours.
 */
const openingPeriodSchema = z.object({
  days: z.array(weekdaySchema).min(1).max(7),
  open: clockTimeSchema,
  close: clockTimeSchema,
});

/** An empty list means that the hours are unknown. */
export const weeklyHoursSchema = z
  .array(openingPeriodSchema)
  .max(MAX_PERIOD_COUNT);

export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;
export type WeeklyHours = OpeningPeriod[];

/**
 * `[start, end)` in minutes since Sunday 00:00. `end` exceeds one week when a
 * Saturday period passes midnight.
 */
export type WeekInterval = [start: number, end: number];

/** Expands `hours` to one interval per day and period, sorted by start. */
export function toWeekIntervals(hours: WeeklyHours): WeekInterval[] {
  return hours
    .flatMap(({ days, open, close }) => {
      const start = toMinuteOfDay(open);
      const end = toMinuteOfDay(close) + (close <= open ? MINUTES_PER_DAY : 0);
      return days.map((day): WeekInterval => [
        day * MINUTES_PER_DAY + start,
        day * MINUTES_PER_DAY + end,
      ]);
    })
    .sort((a, b) => a[0] - b[0]);
}

export interface TimeRange {
  open: ClockTime;
  close: ClockTime;
}

/** Consecutive weekdays that share `ranges`. No ranges means closed. */
export interface WeekdayGroup {
  days: number[];
  ranges: TimeRange[];
}

function getTimeRanges(
  intervals: WeekInterval[],
  weekday: number,
): TimeRange[] {
  return intervals
    .filter(([start]) => Math.floor(start / MINUTES_PER_DAY) === weekday)
    .map(([start, end]) => ({
      open: toClockTime(start),
      close: toClockTime(end),
    }));
}

/** Groups the week for display, from Saturday. Unknown hours give no groups. */
export function groupWeekdays(intervals: WeekInterval[]): WeekdayGroup[] {
  const groups: WeekdayGroup[] = [];
  for (const weekday of intervals.length > 0 ? WEEKDAYS : []) {
    const ranges = getTimeRanges(intervals, weekday);
    const previous = groups[groups.length - 1];
    if (
      previous &&
      JSON.stringify(previous.ranges) === JSON.stringify(ranges)
    ) {
      previous.days.push(weekday);
    } else {
      groups.push({ days: [weekday], ranges });
    }
  }
  return groups;
}
