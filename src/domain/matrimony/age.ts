import {
  getDateParts,
  getDhakaDate,
  toTimestamp,
  type IsoDate,
} from '../time/dhakaTime';

export const MIN_AGE = 18;
export const MAX_AGE = 100;

/** Returns the completed years in Dhaka. In a common year, a 29 February birthday is 1 March. */
export function getAge(birthDate: IsoDate, now: number): number {
  const birth = getDateParts(birthDate);
  const today = getDateParts(getDhakaDate(now));
  const isBeforeBirthday =
    today.month < birth.month ||
    (today.month === birth.month && today.day < birth.day);
  return today.year - birth.year - (isBeforeBirthday ? 1 : 0);
}

export function findBirthDateError(birthDate: IsoDate, now: number) {
  const age = getAge(birthDate, now);
  if (age < MIN_AGE) {
    return 'matrimony.underage';
  }
  return age > MAX_AGE ? 'matrimony.implausibleAge' : null;
}

/**
 * Returns the age that other members see, and when to recompute it: after the
 * birth month has ended. A change on the birthday itself would reveal the date.
 */
export function getPublishedAge(birthDate: IsoDate, now: number) {
  const month = String((getDateParts(birthDate).month % 12) + 1).padStart(
    2,
    '0',
  );
  const { year } = getDateParts(getDhakaDate(now));
  const refreshTimeThisYear = toTimestamp(`${year}-${month}-01`);
  return {
    age: getAge(birthDate, now),
    ageRefreshAt:
      refreshTimeThisYear > now
        ? refreshTimeThisYear
        : toTimestamp(`${year + 1}-${month}-01`),
  };
}
