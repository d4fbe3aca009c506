import { toWeekIntervals, type WeeklyHours } from '../hours/weeklyHours';
import {
  getWeekday,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toTimestamp,
  type IsoDate,
} from '../time/dhakaTime';

export const SLOT_MINUTE_COUNT = 15;
export const SLOT_DURATION_MS = SLOT_MINUTE_COUNT * MINUTE_MS;

/**
 * Returns the sorted start of each whole slot on `date`. The part of a period
 * that passes midnight belongs to the next date.
 */
export function getSlotStarts(hours: WeeklyHours, date: IsoDate): number[] {
  const weekday = getWeekday(date);
  const midnight = toTimestamp(date);
  const slotStarts = new Set<number>();
  for (const [start, end] of toWeekIntervals(hours)) {
    const lastStart = end - SLOT_MINUTE_COUNT;
    for (let minute = start; minute <= lastStart; minute += SLOT_MINUTE_COUNT) {
      if (Math.floor(minute / MINUTES_PER_DAY) % 7 === weekday) {
        slotStarts.add(midnight + (minute % MINUTES_PER_DAY) * MINUTE_MS);
      }
    }
  }
  return [...slotStarts].sort((a, b) => a - b);
}
