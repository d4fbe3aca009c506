import type { TFunction } from 'i18next';
import { toBanglaDigits } from '../domain/text/digits';
import type { Language } from '../domain/text/language';
import {
  countDaysBetween,
  DAY_MS,
  getDateParts,
  getDhakaDate,
  getDhakaTime,
  getWeekday,
  HOUR_MS,
  MINUTE_MS,
  type ClockTime,
  type IsoDate,
} from '../domain/time/dhakaTime';
import { formatDigits } from './numberFormats';

type NameLength = 'long' | 'short';

const BANGLA_NIGHT = 'রাত';
const BANGLA_DAY_PERIODS = [
  { startHour: 20, name: BANGLA_NIGHT },
  { startHour: 18, name: 'সন্ধ্যা' },
  { startHour: 15, name: 'বিকাল' },
  { startHour: 12, name: 'দুপুর' },
  { startHour: 6, name: 'সকাল' },
  { startHour: 4, name: 'ভোর' },
];

const DURATION_UNITS = [
  { key: 'formats.years', unitMs: 365 * DAY_MS },
  { key: 'formats.monthCount', unitMs: 30 * DAY_MS },
  { key: 'formats.days', unitMs: DAY_MS },
  { key: 'formats.hours', unitMs: HOUR_MS },
  { key: 'formats.minutes', unitMs: MINUTE_MS },
] as const;

function formatClockTime(time: ClockTime, language: Language): string {
  const hour = Number(time.slice(0, 2));
  const minute = time.slice(3);
  const hour12 = hour % 12 || 12;
  if (language === 'en') {
    return `${hour12}:${minute} ${hour < 12 ? 'am' : 'pm'}`;
  }
  const period =
    BANGLA_DAY_PERIODS.find(({ startHour }) => hour >= startHour)?.name ??
    BANGLA_NIGHT;
  return toBanglaDigits(
    `${period} ${hour12}${minute === '00' ? 'টা' : `:${minute}`}`,
  );
}

export function createTimeFormats(t: TFunction, language: Language) {
  /** `11:15 pm` or `রাত ১১:১৫`. */
  function formatTime(time: ClockTime): string {
    return formatClockTime(time, language);
  }

  function formatWeekday(weekday: number, length: NameLength = 'long'): string {
    const key =
      length === 'long' ? 'formats.weekdays' : 'formats.shortWeekdays';
    return t(key, { returnObjects: true })[weekday] ?? '';
  }

  /** `month` is 1 for January. */
  function formatMonth(month: number, length: NameLength = 'long'): string {
    const key = length === 'long' ? 'formats.months' : 'formats.shortMonths';
    return t(key, { returnObjects: true })[month - 1] ?? '';
  }

  /** `12 Jan`. */
  function formatDayMonth(date: IsoDate, length: NameLength = 'short'): string {
    const { day, month } = getDateParts(date);
    return `${formatDigits(day, language)} ${formatMonth(month, length)}`;
  }

  /** `12 January 2027`. */
  function formatDate(date: IsoDate): string {
    return `${formatDayMonth(date, 'long')} ${formatDigits(getDateParts(date).year, language)}`;
  }

  /** `Today`, `Tomorrow`, `Yesterday`, `Tue 12 Jan`, or the full date in another year. */
  function formatRelativeDate(date: IsoDate, now: number): string {
    const today = getDhakaDate(now);
    switch (countDaysBetween(today, date)) {
      case -1:
        return t('formats.yesterday');
      case 0:
        return t('formats.today');
      case 1:
        return t('formats.tomorrow');
      default:
        return getDateParts(date).year === getDateParts(today).year
          ? `${formatWeekday(getWeekday(date), 'short')} ${formatDayMonth(date)}`
          : formatDate(date);
    }
  }

  /** `Tomorrow, 10:15 am`. */
  function formatDateTime(timestamp: number, now: number): string {
    return t('formats.dateTime', {
      date: formatRelativeDate(getDhakaDate(timestamp), now),
      time: formatTime(getDhakaTime(timestamp)),
    });
  }

  /** `3 hours 30 min`. */
  function formatDuration(durationMs: number): string {
    const minuteCount = Math.round(durationMs / MINUTE_MS);
    const hours = t('formats.hours', { count: Math.floor(minuteCount / 60) });
    const minutes = t('formats.minutes', { count: minuteCount % 60 });
    if (minuteCount < 60) {
      return minutes;
    }
    return minuteCount % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  /** `14 hours ago`, in the largest whole unit. */
  function formatTimeAgo(timestamp: number, now: number): string {
    const elapsedMs = now - timestamp;
    const unit = DURATION_UNITS.find(({ unitMs }) => elapsedMs >= unitMs);
    return unit
      ? t('formats.ago', {
          duration: t(unit.key, { count: Math.floor(elapsedMs / unit.unitMs) }),
        })
      : t('formats.justNow');
  }

  return {
    formatTime,
    formatWeekday,
    formatMonth,
    formatDayMonth,
    formatDate,
    formatRelativeDate,
    formatDateTime,
    formatDuration,
    formatTimeAgo,
  };
}
