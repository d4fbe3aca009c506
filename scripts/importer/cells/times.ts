import type { TimeRange } from '../../../src/domain/hours/weeklyHours';
import { toAsciiDigits } from '../../../src/domain/text/digits';
import {
  MINUTES_PER_DAY,
  toClockTime,
  type ClockTime,
} from '../../../src/domain/time/dhakaTime';
import { CellError } from '../errors';

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;

/** Each marker places a time in the twelve hours that start at this hour. */
const MARKER_START_HOURS: Record<string, number> = {
  am: 0,
  pm: 12,
  ভোর: 1,
  সকাল: 1,
  বেলা: 8,
  দুপুর: 8,
  বিকাল: 12,
  বিকেল: 12,
  সন্ধ্যা: 12,
  রাত: 18,
};
const FRACTION_MINUTES: Record<string, number> = {
  'half-past': 30,
  'quarter-past': 15,
  'quarter-to': -15,
};

const SPELLED_TIMES = [
  ['দেড়টা', '1:30'],
  ['আড়াইটা', '2:30'],
  ['সাড়ে', 'half-past'],
  ['সোয়া', 'quarter-past'],
  ['পৌনে', 'quarter-to'],
  ['টায়', 'টা'],
] as const;

const DAY_PERIOD = 'ভোর|সকাল|বেলা|দুপুর|বিকাল|বিকেল|সন্ধ্যা|রাত';

/** The source of a pattern that matches one time in the output of `normalizeTimeText`. */
export const TIME = [
  `(?:(${DAY_PERIOD}) ?)?`,
  `(?:(${Object.keys(FRACTION_MINUTES).join('|')}) ?)?`,
  '(\\d{1,2})(?:[:.](\\d\\d)(?::00)?)?(?!\\d)',
  '(?: ?(?:টা|মিনিটে?))?',
  '(?: ?(am|pm)\\b)?',
].join('');

interface WrittenTime {
  text: string;
  /** Minutes since midnight, reading the digits as a 24-hour time. */
  writtenMinute: number;
  /** The minute of the day when am, pm or a Bangla day period settles it. */
  markedMinute: number | null;
}

export function normalizeTimeText(text: string): string {
  const asciiText = toAsciiDigits(text.normalize('NFKC').toLowerCase());
  return SPELLED_TIMES.reduce(
    (result, [word, replacement]) =>
      result.replaceAll(word.normalize('NFKC'), replacement),
    asciiText,
  )
    .replace(/(\d)ঃ(\d)/g, '$1:$2')
    .replace(
      /(\d) ?টা (\d\d?) মিনিটে?/g,
      (_match, hour: string, minute: string) =>
        `${hour}:${minute.padStart(2, '0')}`,
    )
    .replace(/([ap])\.m\.?/g, '$1m')
    .replace(/ bst\b/g, '');
}

/** Returns the first minute from `startMinute` on that a 12-hour clock shows as `writtenMinute`. */
function findNextOccurrence(
  writtenMinute: number,
  startMinute: number,
): number {
  const offset =
    (writtenMinute - startMinute + 2 * MINUTES_PER_DAY) % HALF_DAY_MINUTES;
  return (startMinute + offset + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

function readTime(text: string): WrittenTime {
  const [, dayPeriod, fraction = '', hour, minute = '0', meridiem] =
    text.match(new RegExp(`^${TIME}$`)) ?? [];
  const writtenMinute =
    Number(hour) * 60 + Number(minute) + (FRACTION_MINUTES[fraction] ?? 0);
  if (!(writtenMinute <= MINUTES_PER_DAY && Number(minute) < 60)) {
    throw new CellError(`has "${text}", which is not a time`);
  }
  const startHour = MARKER_START_HOURS[meridiem ?? dayPeriod ?? ''];
  return {
    text,
    writtenMinute,
    markedMinute:
      startHour === undefined
        ? null
        : findNextOccurrence(writtenMinute, startHour * 60),
  };
}

function isBeyond12HourClock({ writtenMinute }: WrittenTime): boolean {
  return writtenMinute < 60 || writtenMinute >= 13 * 60;
}

function createAmbiguityError({ text }: WrittenTime): CellError {
  return new CellError(
    `has the time "${text}", which could be am or pm; add am, pm, সকাল or রাত, or use 24-hour HH:MM`,
  );
}

/** An unmarked time is a 24-hour time if it is written HH:MM or a neighbour can only be one. */
function resolveTime(time: WrittenTime, neighbors: WrittenTime[]): ClockTime {
  if (
    time.markedMinute === null &&
    !/^\d\d:\d\d/.test(time.text) &&
    !neighbors.some(isBeyond12HourClock)
  ) {
    throw createAmbiguityError(time);
  }
  return toClockTime(time.markedMinute ?? time.writtenMinute);
}

/** Parses the times at which a departure calls at its stops. */
export function parseTimes(texts: string[]): ClockTime[] {
  const times = texts.map(text => readTime(normalizeTimeText(text)));
  return times.map(time => resolveTime(time, times));
}

/** Parses two matches of `TIME`. One marker serves both ends, as in `5-8pm`. */
export function parseTimeRange(openText: string, closeText: string): TimeRange {
  const open = readTime(openText);
  const close = readTime(closeText);
  const times = [open, close];
  if (!times.some(isBeyond12HourClock)) {
    if (open.markedMinute !== null) {
      close.markedMinute ??= findNextOccurrence(
        close.writtenMinute,
        open.markedMinute + 1,
      );
    } else if (close.markedMinute !== null) {
      open.markedMinute = findNextOccurrence(
        open.writtenMinute,
        close.markedMinute - HALF_DAY_MINUTES,
      );
    } else if (close.writtenMinute <= open.writtenMinute) {
      // 09:00-05:00 is more often a day shift than a night one.
      throw createAmbiguityError(close);
    }
  }
  return { open: resolveTime(open, times), close: resolveTime(close, times) };
}
