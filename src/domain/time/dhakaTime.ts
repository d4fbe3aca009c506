import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** Asia/Dhaka is UTC+6 all year. Intl time zones are unreliable on Hermes. */
const DHAKA_OFFSET_MS = 6 * HOUR_MS;

/** A Dhaka calendar date, `YYYY-MM-DD`. */
export type IsoDate = string;
/** A Dhaka wall-clock time, `HH:mm`. */
export type ClockTime = string;

export const isoDateSchema = z.iso.date();
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
/** 0 is Sunday. */
export const weekdaySchema = z.number().int().min(0).max(6);

/** Weekdays in display order, from Saturday. */
export const WEEKDAYS: readonly number[] = [6, 0, 1, 2, 3, 4, 5];

export function toMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts minutes since midnight to `HH:mm`, wrapping at 24 hours. */
export function toClockTime(minuteCount: number): ClockTime {
  const hour = Math.floor(minuteCount / 60) % 24;
  const minute = minuteCount % 60;
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

export function getDhakaDate(timestamp: number): IsoDate {
  return new Date(timestamp + DHAKA_OFFSET_MS).toISOString().slice(0, 10);
}

export function getDhakaWeekday(timestamp: number): number {
  return new Date(timestamp + DHAKA_OFFSET_MS).getUTCDay();
}

export function getDhakaMinuteOfDay(timestamp: number): number {
  return Math.floor(((timestamp + DHAKA_OFFSET_MS) % DAY_MS) / MINUTE_MS);
}

export function getDhakaTime(timestamp: number): ClockTime {
  return toClockTime(getDhakaMinuteOfDay(timestamp));
}

/** Returns the instant at which Dhaka's clocks show `date` and `time`. */
export function toTimestamp(date: IsoDate, time: ClockTime = '00:00'): number {
  return Date.parse(`${date}T${time}:00Z`) - DHAKA_OFFSET_MS;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getDhakaDate(toTimestamp(date) + dayCount * DAY_MS);
}

/** Returns the number of calendar days from `from` to `to`; negative if `to` is earlier. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (toTimestamp(to) - toTimestamp(from)) / DAY_MS;
}

export function getWeekday(date: IsoDate): number {
  return getDhakaWeekday(toTimestamp(date));
}

/** Returns the numeric parts of `date`. `month` is 1 for January. */
export function getDateParts(date: IsoDate) {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}
