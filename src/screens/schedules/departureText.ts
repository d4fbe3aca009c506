import { WEEKDAYS } from '../../domain/time/dhakaTime';
import type { Formatter } from '../../i18n/formatter';

/** `Every day`, `Every day but Friday` or `Sat, Mon`. */
export function formatRunningDays(
  daysOfWeek: readonly number[],
  { t, formatWeekday }: Formatter,
): string {
  const [offDay, ...otherOffDays] = WEEKDAYS.filter(
    day => !daysOfWeek.includes(day),
  );
  if (offDay === undefined) {
    return t('listing.status.everyDay');
  }
  if (otherOffDays.length === 0) {
    return t('schedules.exceptDay', { day: formatWeekday(offDay) });
  }
  return WEEKDAYS.filter(day => daysOfWeek.includes(day))
    .map(day => formatWeekday(day, 'short'))
    .join(', ');
}

/** Empty for the same day. */
export function formatDayOffset(dayOffset: number, { t }: Formatter): string {
  if (dayOffset === 0) {
    return '';
  }
  return dayOffset === 1
    ? t('schedules.nextDay')
    : t('schedules.daysLater', { count: dayOffset });
}
