import {
  findTrip,
  getDayOffsets,
} from '../../../src/domain/schedules/timetable';
import { toTimestamp } from '../../../src/domain/time/dhakaTime';
import { buildDeparture } from '../../support/departures';

const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';
const thursdayLaunch = buildDeparture({ daysOfWeek: [4] });
const fullRoute = {
  serviceDate: THURSDAY,
  originStopId: 'chandpur',
  destinationStopId: 'sadarghat',
};

describe('getDayOffsets', () => {
  it.each([
    { times: ['08:00', '12:00'], expected: [0, 0] },
    { times: ['08:00', '08:00'], expected: [0, 0] },
    { times: ['23:59', '00:00', '05:00'], expected: [0, 1, 1] },
    { times: ['18:00', '06:00', '23:00', '02:00'], expected: [0, 1, 1, 2] },
  ])('returns $expected for $times', ({ times, expected }) => {
    expect(getDayOffsets(times)).toEqual(expected);
  });
});

describe('findTrip', () => {
  it('arrives on the day after serviceDate for an overnight run', () => {
    expect(findTrip(thursdayLaunch, fullRoute)).toMatchObject({
      departsAt: toTimestamp(THURSDAY, '21:00'),
      arrivesAt: toTimestamp(FRIDAY, '05:00'),
      isFullRoute: true,
    });
  });

  it.each(['originStopId', 'destinationStopId'])(
    'is a part of the route when %s is an intermediate stop',
    field => {
      expect(
        findTrip(thursdayLaunch, { ...fullRoute, [field]: 'mohonpur' })
          ?.isFullRoute,
      ).toBe(false);
    },
  );

  it.each([
    ['serviceDate is not in daysOfWeek', { serviceDate: FRIDAY }],
    [
      'the origin follows the destination',
      { originStopId: 'sadarghat', destinationStopId: 'chandpur' },
    ],
    ['the origin is the destination', { destinationStopId: 'chandpur' }],
    ['the origin is not on the route', { originStopId: 'barishal' }],
    ['the destination is not on the route', { destinationStopId: 'barishal' }],
  ])('returns null when %s', (_condition, overrides) => {
    expect(findTrip(thursdayLaunch, { ...fullRoute, ...overrides })).toBeNull();
  });
});
