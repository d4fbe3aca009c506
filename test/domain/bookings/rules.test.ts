import type { Booking } from '../../../src/domain/bookings/booking';
import { requestTicketContract } from '../../../src/domain/bookings/contracts';
import {
  getReminderAt,
  getSmsDueAt,
} from '../../../src/domain/bookings/notificationTimes';
import {
  findEndError,
  findStartError,
  getOccupiedDates,
} from '../../../src/domain/bookings/period';
import { searchPassengers } from '../../../src/domain/bookings/passengerSearch';
import {
  canCancelBooking,
  getAnswerDueAt,
  getCurrentStatus,
} from '../../../src/domain/bookings/status';
import { getTotalFare } from '../../../src/domain/bookings/tickets';
import { findTrip } from '../../../src/domain/schedules/timetable';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toTimestamp,
} from '../../../src/domain/time/dhakaTime';
import { buildDeparture } from '../../support/departures';

const NOW = toTimestamp('2027-01-14', '09:00');

describe('findStartError', () => {
  it.each([
    ['1 ms under 1 hour', HOUR_MS - 1, 'bookings.tooSoon'],
    ['exactly 1 hour', HOUR_MS, undefined],
    ['exactly 365 days', 365 * DAY_MS, undefined],
    ['1 ms over 365 days', 365 * DAY_MS + 1, 'bookings.tooFar'],
  ])(
    'checks a startAt that is %s ahead',
    (_label, leadTimeMs, expectedCode) => {
      expect(findStartError(NOW + leadTimeMs, NOW)?.code).toBe(expectedCode);
    },
  );
});

describe('findEndError', () => {
  it.each([
    [
      'hotel',
      'later on the start date',
      5 * HOUR_MS,
      'bookings.endBeforeStart',
    ],
    ['hotel', 'on the next date', 23 * HOUR_MS, undefined],
    ['rental', 'at its start', 0, 'bookings.endBeforeStart'],
    ['rental', 'later on the start date', 5 * HOUR_MS, undefined],
    ['rental', 'after 90 days', 90 * DAY_MS, undefined],
    ['rental', 'after 91 days', 91 * DAY_MS, 'bookings.tooLong'],
  ] as const)(
    'checks a %s that ends %s',
    (kind, _label, durationMs, expectedCode) => {
      expect(findEndError(kind, NOW, NOW + durationMs)?.code).toBe(
        expectedCode,
      );
    },
  );
});

describe('getOccupiedDates', () => {
  it('excludes the check-out date of a stay', () => {
    expect(getOccupiedDates('hotel', NOW, NOW + DAY_MS)).toEqual([
      '2027-01-14',
    ]);
  });

  it('includes the return date of a rental', () => {
    expect(getOccupiedDates('rental', NOW, NOW + DAY_MS)).toEqual([
      '2027-01-14',
      '2027-01-15',
    ]);
  });
});

describe('getAnswerDueAt', () => {
  it('returns 24 hours after the request for a later start', () => {
    expect(getAnswerDueAt(NOW + 3 * DAY_MS, NOW)).toBe(NOW + DAY_MS);
  });

  it('returns startAt when it is within 24 hours', () => {
    expect(getAnswerDueAt(NOW + 2 * HOUR_MS, NOW)).toBe(NOW + 2 * HOUR_MS);
  });
});

describe('getCurrentStatus', () => {
  it.each([
    ['pending', -1, 'pending'],
    ['pending', 0, 'expired'],
    ['accepted', -1, 'accepted'],
    ['accepted', 0, 'completed'],
    ['declined', 0, 'declined'],
  ] as const)(
    'maps %s at %i ms after its deadline to %s',
    (status, offsetMs, expectedStatus) => {
      const booking = { status, answerDueAt: NOW, completesAt: NOW } as Booking;

      expect(getCurrentStatus(booking, NOW + offsetMs)).toBe(expectedStatus);
    },
  );
});

describe('canCancelBooking', () => {
  it.each([
    ['requester', 'pending', -1, true],
    ['requester', 'accepted', -1, true],
    ['requester', 'accepted', 0, false],
    ['requester', 'declined', -1, false],
    ['provider', 'pending', -1, false],
    ['provider', 'accepted', 0, true],
  ] as const)(
    'for the %s of a booking that is %s, %i ms after startAt, returns %s',
    (party, status, offsetMs, expectedResult) => {
      const booking = {
        status,
        startAt: NOW,
        answerDueAt: NOW,
        completesAt: NOW + DAY_MS,
      } as Booking;

      expect(canCancelBooking(booking, party, NOW + offsetMs)).toBe(
        expectedResult,
      );
    },
  );
});

describe('getSmsDueAt', () => {
  const midnight = toTimestamp('2027-01-15');

  it('waits 15 minutes for a booking that starts on a later Dhaka date', () => {
    expect(getSmsDueAt('bookingRequested', midnight, NOW)).toBe(
      NOW + 15 * MINUTE_MS,
    );
  });

  it('returns now for a booking that starts today', () => {
    expect(getSmsDueAt('bookingAccepted', midnight - 1, NOW)).toBe(NOW);
  });

  it('returns now for a cancellation', () => {
    expect(getSmsDueAt('bookingCancelled', midnight, NOW)).toBe(NOW);
  });
});

describe('getReminderAt', () => {
  it.each([
    ['2 hours before startAt', DAY_MS, NOW - 2 * HOUR_MS],
    [
      '30 minutes before startAt after a late acceptance',
      HOUR_MS,
      NOW - 30 * MINUTE_MS,
    ],
    ['null after an acceptance in the last 30 minutes', 30 * MINUTE_MS, null],
  ])('returns %s', (_label, leadTimeMs, expectedReminderAt) => {
    expect(getReminderAt({ startAt: NOW, updatedAt: NOW - leadTimeMs })).toBe(
      expectedReminderAt,
    );
  });
});

describe('tickets', () => {
  const departure = buildDeparture({
    fareClasses: [{ name: 'Cabin', nameEn: '', fareBDT: 900 }],
  });
  const findTripFrom = (originStopId: string) =>
    findTrip(departure, {
      serviceDate: '2027-01-14',
      originStopId,
      destinationStopId: 'sadarghat',
    })!;

  it('multiplies the fare of the class by the seats', () => {
    expect(getTotalFare(findTripFrom('chandpur'), 'Cabin', 2)).toBe(1800);
  });

  it('has no total for a part of the route', () => {
    expect(getTotalFare(findTripFrom('mohonpur'), 'Cabin', 2)).toBeNull();
  });

  it.each([
    [0, false],
    [1, true],
    [1.5, false],
    [10, true],
    [11, false],
  ])('validates %d seats as %s', (seats, expectedResult) => {
    expect(
      requestTicketContract.request.shape.seats.safeParse(seats).success,
    ).toBe(expectedResult);
  });
});

describe('searchPassengers', () => {
  const tickets = [
    {
      referenceCode: 'K7M42Q',
      requesterName: 'Rafiq',
      requesterPhone: '01000000001',
    },
    {
      referenceCode: null,
      requesterName: 'Mitu',
      requesterPhone: '01000000002',
    },
  ] as Booking[];

  it.each([
    'K7M 42Q',
    'k7m-42q',
    'k৭m',
    'rafiq',
    '০১০০০-০০০০০১',
    '+880 1000-000001',
  ])('finds one ticket by %s', query => {
    expect(searchPassengers(tickets, query)).toEqual([tickets[0]]);
  });
});
