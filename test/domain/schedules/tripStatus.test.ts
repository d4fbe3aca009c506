import { findTrip } from '../../../src/domain/schedules/timetable';
import { getTripStatus } from '../../../src/domain/schedules/tripStatus';
import { HOUR_MS } from '../../../src/domain/time/dhakaTime';
import { buildDeparture } from '../../support/departures';

const trip = findTrip(buildDeparture(), {
  serviceDate: '2027-01-14',
  originStopId: 'chandpur',
  destinationStopId: 'sadarghat',
})!;
const now = trip.departsAt - 2 * HOUR_MS;

it.each([
  { leadTimeMs: HOUR_MS, expected: 'bookable' },
  { leadTimeMs: HOUR_MS - 1, expected: 'counterOnly' },
  { leadTimeMs: 0, expected: 'departed' },
])(
  'is $expected $leadTimeMs ms before departsAt',
  ({ leadTimeMs, expected }) => {
    expect(getTripStatus(trip, undefined, trip.departsAt - leadTimeMs)).toBe(
      expected,
    );
  },
);

it('is counterOnly without seatsTotal', () => {
  const departure = buildDeparture({ seatsTotal: null });

  expect(getTripStatus({ ...trip, departure }, undefined, now)).toBe(
    'counterOnly',
  );
});

it('is full when availableSeatCount is 0', () => {
  expect(
    getTripStatus(trip, { isClosed: false, availableSeatCount: 0 }, now),
  ).toBe('full');
});

it('is closed on a closed date with available seats', () => {
  expect(
    getTripStatus(trip, { isClosed: true, availableSeatCount: 10 }, now),
  ).toBe('closed');
});
