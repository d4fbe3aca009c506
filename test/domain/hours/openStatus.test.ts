import {
  getMinuteOfWeek,
  getOpenStatus,
  isOpenDuring,
} from '../../../src/domain/hours/openStatus';
import {
  toWeekIntervals,
  type WeeklyHours,
} from '../../../src/domain/hours/weeklyHours';
import { toTimestamp, WEEKDAYS } from '../../../src/domain/time/dhakaTime';

const THURSDAY = '2027-01-07';
const FRIDAY = '2027-01-08';
const SUNDAY = '2027-01-10';

const thursdayNight = [{ days: [4], open: '18:00', close: '02:00' }];
const saturdayNight = [{ days: [6], open: '18:00', close: '02:00' }];

function getStatusAt(hours: WeeklyHours, date: string, time: string) {
  return getOpenStatus(toWeekIntervals(hours), toTimestamp(date, time));
}

describe('getOpenStatus', () => {
  it('is unknown without hours', () => {
    expect(getStatusAt([], THURSDAY, '12:00')).toEqual({ state: 'unknown' });
  });

  it('is closed until later today one minute before opening', () => {
    expect(getStatusAt(thursdayNight, THURSDAY, '17:59')).toEqual({
      state: 'closed',
      openTime: '18:00',
      weekday: 4,
      dayOffset: 0,
    });
  });

  it('is open at the opening minute', () => {
    expect(getStatusAt(thursdayNight, THURSDAY, '18:00')).toEqual({
      state: 'open',
      closeTime: '02:00',
    });
  });

  it('is open on Friday at 01:00 in Dhaka for Thursday 18:00–02:00', () => {
    expect(getStatusAt(thursdayNight, FRIDAY, '01:00').state).toBe('open');
  });

  it('is closed until next week at the closing minute', () => {
    expect(getStatusAt(thursdayNight, FRIDAY, '02:00')).toMatchObject({
      state: 'closed',
      weekday: 4,
      dayOffset: 6,
    });
  });

  it('is open across the end of the week', () => {
    expect(getStatusAt(saturdayNight, SUNDAY, '01:00')).toEqual({
      state: 'open',
      closeTime: '02:00',
    });
  });

  it('closes at the end of the last of adjoining periods', () => {
    const hours = [
      { days: [4], open: '09:00', close: '18:00' },
      ...thursdayNight,
    ];

    expect(getStatusAt(hours, THURSDAY, '10:00')).toEqual({
      state: 'open',
      closeTime: '02:00',
    });
  });

  it('has no closing time when always open', () => {
    const hours = [{ days: [...WEEKDAYS], open: '00:00', close: '00:00' }];

    expect(getStatusAt(hours, FRIDAY, '23:59')).toEqual({
      state: 'open',
      closeTime: null,
    });
  });
});

describe('isOpenDuring', () => {
  it.each([
    ['01:59', true],
    ['02:00', false],
  ])('for Saturday 18:00–02:00 on Sunday at %s is %s', (time, expected) => {
    const minute = getMinuteOfWeek(toTimestamp(SUNDAY, time));

    expect(
      isOpenDuring(toWeekIntervals(saturdayNight), minute, minute + 1),
    ).toBe(expected);
  });
});
