import {
  getSlotDay,
  isSlotTaken,
  type Availability,
} from '../../../src/domain/bookings/availability';
import { getSlotStarts } from '../../../src/domain/bookings/slots';
import type { WeeklyHours } from '../../../src/domain/hours/weeklyHours';
import { getDhakaTime, toTimestamp } from '../../../src/domain/time/dhakaTime';

const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';

const getInstant = (time: string) => toTimestamp(SATURDAY, time);

function createSaturdayHours(open: string, close: string): WeeklyHours {
  return [{ days: [6], open, close }];
}

function createAvailability(heldTime: string): Availability {
  const startAt = getInstant(heldTime);
  return {
    holds: [
      { bookingId: 'held', startAt, seats: 1, releaseAt: getInstant('08:00') },
    ],
  } as Availability;
}

describe('getSlotStarts', () => {
  it('returns only slots that end within the period', () => {
    const slotStarts = getSlotStarts(
      createSaturdayHours('09:00', '09:40'),
      SATURDAY,
    );

    expect(slotStarts.map(getDhakaTime)).toEqual(['09:00', '09:15']);
  });

  it('returns no slots on a weekday without hours', () => {
    expect(
      getSlotStarts(createSaturdayHours('09:00', '11:00'), SUNDAY),
    ).toEqual([]);
  });

  it('assigns the slots after midnight to the next date', () => {
    expect(
      getSlotStarts(createSaturdayHours('23:30', '00:30'), SUNDAY),
    ).toEqual([toTimestamp(SUNDAY, '00:00'), toTimestamp(SUNDAY, '00:15')]);
  });

  it('returns a slot of two overlapping periods once', () => {
    const hours = [
      ...createSaturdayHours('09:00', '09:30'),
      ...createSaturdayHours('09:15', '09:45'),
    ];

    expect(getSlotStarts(hours, SATURDAY).map(getDhakaTime)).toEqual([
      '09:00',
      '09:15',
      '09:30',
    ]);
  });
});

describe('isSlotTaken', () => {
  it.each([
    ['09:00', true],
    ['09:10', true],
    ['09:15', false],
  ])('with a hold at 09:00, reports %s as %s', (time, expectedResult) => {
    expect(
      isSlotTaken(
        createAvailability('09:00'),
        getInstant(time),
        getInstant('07:00'),
      ),
    ).toBe(expectedResult);
  });

  it('ignores a hold from its releaseAt', () => {
    expect(
      isSlotTaken(
        createAvailability('09:00'),
        getInstant('09:00'),
        getInstant('08:00'),
      ),
    ).toBe(false);
  });
});

describe('getSlotDay', () => {
  const hours = createSaturdayHours('09:00', '09:15');

  it.each([
    ['open', 'the slot is free', null, '07:00'],
    ['full', 'every slot is held', createAvailability('09:00'), '07:00'],
    [
      'closed',
      'the date is closed',
      { isClosed: true } as Availability,
      '07:00',
    ],
    ['off', 'every slot has started', null, '09:00'],
  ])(
    'returns the state %s when %s',
    (expectedState, _label, availability, time) => {
      expect(
        getSlotDay(hours, SATURDAY, availability, getInstant(time)).state,
      ).toBe(expectedState);
    },
  );
});
