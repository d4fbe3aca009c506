import {
  countDaysBetween,
  getDhakaDate,
  getDhakaWeekday,
  HOUR_MS,
  WEEKDAYS,
} from '../time/dhakaTime';
import type { Event } from './event';

/** An event has no end time, so it counts as ended this long after its start. */
const ASSUMED_DURATION_MS = 3 * HOUR_MS;
const REMINDER_LEAD_MS = HOUR_MS;

export function getEventPhase(
  { startsAt }: Event,
  now: number,
): 'upcoming' | 'started' | 'ended' {
  if (now <= startsAt) {
    return 'upcoming';
  }
  return now < startsAt + ASSUMED_DURATION_MS ? 'started' : 'ended';
}

/** Returns the events that have not started at `now`, soonest first. */
export function getUpcomingEvents(events: Event[], now: number): Event[] {
  return events
    .filter(event => getEventPhase(event, now) === 'upcoming')
    .sort((a, b) => a.startsAt - b.startsAt);
}

export function sortNewestFirst(events: Event[]): Event[] {
  return [...events].sort((a, b) => b.startsAt - a.startsAt);
}

/** A week runs from Saturday to Friday in Dhaka. */
export function isThisWeek({ startsAt }: Event, now: number): boolean {
  const dayIndex =
    WEEKDAYS.indexOf(getDhakaWeekday(now)) +
    countDaysBetween(getDhakaDate(now), getDhakaDate(startsAt));
  return dayIndex >= 0 && dayIndex < WEEKDAYS.length;
}

/** Returns one hour before the start, or the start itself once that hour has begun. */
export function getReminderTime({ startsAt }: Event, now: number): number {
  return startsAt - REMINDER_LEAD_MS > now
    ? startsAt - REMINDER_LEAD_MS
    : startsAt;
}
