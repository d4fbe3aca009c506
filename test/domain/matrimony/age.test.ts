import {
  findBirthDateError,
  getAge,
  getPublishedAge,
} from '../../../src/domain/matrimony/age';
import { toTimestamp } from '../../../src/domain/time/dhakaTime';

it.each([
  ['2000-06-15', '2027-06-14T17:59:59Z', 26],
  ['2000-06-15', '2027-06-14T18:00:00Z', 27],
  ['2000-02-29', '2027-02-28T12:00:00Z', 26],
  ['2000-02-29', '2027-03-01T12:00:00Z', 27],
])(
  'computes the age for birthDate %s at %s as %i, by the Dhaka date',
  (birthDate, instant, expectedAge) => {
    expect(getAge(birthDate, Date.parse(instant))).toBe(expectedAge);
  },
);

it.each([
  ['2009-06-16', 'matrimony.underage'],
  ['2030-01-01', 'matrimony.underage'],
  ['1900-01-01', 'matrimony.implausibleAge'],
  ['2009-06-15', null],
])(
  'maps birthDate %s on 2027-06-15 to the error %s',
  (birthDate, expectedCode) => {
    expect(findBirthDateError(birthDate, toTimestamp('2027-06-15'))).toBe(
      expectedCode,
    );
  },
);

it.each([
  ['2000-06-01', '2027-07-01'],
  ['2000-06-30', '2027-07-01'],
  ['2000-12-31', '2028-01-01'],
  ['2000-02-29', '2028-03-01'],
])(
  'on 2027-03-01, schedules the age of birthDate %s to be refreshed on %s',
  (birthDate, expectedDate) => {
    expect(
      getPublishedAge(birthDate, toTimestamp('2027-03-01')).ageRefreshAt,
    ).toBe(toTimestamp(expectedDate));
  },
);
