import { WEEKDAYS } from '../../../src/domain/time/dhakaTime';
import { CellError } from '../errors';

/** Indexed by weekday, from Sunday. */
const DAY_NAMES = [
  { english: 'su|sun|sunday', bangla: 'রবি|রোব' },
  { english: 'mo|mon|monday', bangla: 'সোম' },
  { english: 'tu|tue|tuesday', bangla: 'মঙ্গল' },
  { english: 'we|wed|wednesday', bangla: 'বুধ' },
  { english: 'th|thu|thur|thursday', bangla: 'বৃহস্পতি|বৃহঃ?' },
  { english: 'fr|fri|friday', bangla: 'শুক্র' },
  { english: 'sa|sat|saturday', bangla: 'শনি' },
].map(({ english, bangla }) => `\\b(?:${english})s?\\b|(?:${bangla})(?:বার)?`);

export const RANGE_SEPARATOR = '\\s*(?:[-–—]|\\bto\\b|থেকে|হতে)\\s*';
const LIST_SEPARATOR = '\\s*(?:[,&/ ]|and|ও|এবং)\\s*';
const EVERY_DAY = 'every ?day|daily|প্রতি ?দিন|সপ্তাহে 7 দিন';
const DAY = `(?:${DAY_NAMES.join('|')})`;
const DAY_RANGE = `${DAY}(?:${RANGE_SEPARATOR}${DAY})?`;

/** The source of a pattern that matches a list of days and day ranges in lower-case text. */
export const DAY_LIST = `(?:${EVERY_DAY}|${DAY_RANGE}(?:${LIST_SEPARATOR}${DAY_RANGE})*)`;

const CLOSED_DAYS_PATTERN = new RegExp(
  `${DAY_LIST}[: ]*(?:closed|off|বন্ধ|ছাড়া|বাদে|ব্যতীত)|(?:closed|off day|off|except|বন্ধ)(?:[:ঃ ]|on)*${DAY_LIST}`.normalize(
    'NFKC',
  ),
  'g',
);

function expandDayRange(rangeText: string): number[] {
  const [firstDay = 0, lastDay = firstDay] = [
    ...rangeText.matchAll(new RegExp(DAY, 'g')),
  ].map(([name]) =>
    DAY_NAMES.findIndex(source => new RegExp(source).test(name)),
  );
  // A range may wrap around the week: Thursday to Tuesday.
  return Array.from(
    { length: ((lastDay - firstDay + 7) % 7) + 1 },
    (_, index) => (firstDay + index) % 7,
  );
}

/** Expands text that matches `DAY_LIST`, in display order. */
export function expandDayList(text: string): number[] {
  const days =
    text.match(new RegExp(DAY_RANGE, 'g'))?.flatMap(expandDayRange) ?? WEEKDAYS;
  return WEEKDAYS.filter(day => days.includes(day));
}

/** Separates phrases such as `Closed: Friday` from the rest of lower-case `text`. */
export function extractClosedDays(text: string) {
  return {
    closedDays: text.match(CLOSED_DAYS_PATTERN)?.flatMap(expandDayList) ?? [],
    remainingText: text.replace(CLOSED_DAYS_PATTERN, ' '),
  };
}

/** Parses the days on which a departure runs. */
export function parseWeekdays(text: string): number[] {
  const { closedDays, remainingText } = extractClosedDays(text.toLowerCase());
  if (
    /[\p{L}\p{N}]/u.test(
      remainingText.replace(new RegExp(`${DAY_LIST}|প্রতি|only`, 'g'), ''),
    )
  ) {
    throw new CellError(
      'is not a list of day names, such as "daily", "Sat-Thu" or "শুক্রবার বন্ধ"',
    );
  }
  return expandDayList(remainingText).filter(day => !closedDays.includes(day));
}
