import type {
  TimeRange,
  WeeklyHours,
} from '../../../src/domain/hours/weeklyHours';
import { WEEKDAYS } from '../../../src/domain/time/dhakaTime';
import { normalizeTimeText, parseTimeRange, TIME } from './times';
import {
  DAY_LIST,
  expandDayList,
  extractClosedDays,
  RANGE_SEPARATOR,
} from './weekdays';

const ALL_DAY_PATTERN = /24 ?(\/ ?7|hours|hrs|ঘ[ণন]্টা)/g;
const TOKEN_PATTERN = new RegExp(
  `(?<days>${DAY_LIST})|(?<open>${TIME})${RANGE_SEPARATOR}(?<close>${TIME})`,
  'g',
);
/** Words that do not change the meaning. Weekly hours cannot express public holidays (`PH`). */
const FILLER_PATTERN =
  /\b(ph (closed|off)|and|open|from|only|every)\b|প্রতি|পর্যন্ত|খোলা|শুধু|এবং|ও/g;

interface HoursRule {
  days: readonly number[];
  ranges: TimeRange[];
}

/** Pairs each day list with the ranges after it, or with those before it when the text ends in days. */
function readRules(text: string): HoursRule[] {
  const tokens = [...text.matchAll(TOKEN_PATTERN)].map(
    match => match.groups ?? {},
  );
  const hasTrailingDays = !!tokens.at(-1)?.days;
  let rule: HoursRule = { days: WEEKDAYS, ranges: [] };
  const rules = [rule];
  for (const { days, open = '', close = '' } of tokens) {
    if (!days) {
      rule.ranges.push(parseTimeRange(open, close));
      continue;
    }
    if (hasTrailingDays) {
      rule.days = expandDayList(days);
    }
    rule = { days: expandDayList(days), ranges: [] };
    rules.push(rule);
  }
  return rules.filter(({ ranges }) => ranges.length > 0);
}

/**
 * Parses opening hours in Bangla, English or OpenStreetMap notation. Returns
 * null for text that gives no weekly times, such as "by appointment".
 */
export function parseHours(text: string): WeeklyHours | null {
  const normalizedText = normalizeTimeText(text).replace(
    ALL_DAY_PATTERN,
    '00:00-24:00',
  );
  const { closedDays, remainingText } = extractClosedDays(normalizedText);
  const rules = readRules(remainingText);
  const unreadText = remainingText
    .replace(TOKEN_PATTERN, ' ')
    .replace(FILLER_PATTERN, '');
  if (rules.length === 0 || /[\p{L}\p{N}]/u.test(unreadText)) {
    return null;
  }

  return rules.flatMap((rule, index) => {
    // A later rule replaces an earlier one on its days: "daily 9 to 5, Friday 3 to 6".
    const excludedDays = [
      ...closedDays,
      ...rules.slice(index + 1).flatMap(laterRule => laterRule.days),
    ];
    const days = rule.days.filter(day => !excludedDays.includes(day));
    return days.length > 0
      ? rule.ranges.map(range => ({ days, ...range }))
      : [];
  });
}
