import {
  findDefaultStopPair,
  findNextRunningDate,
  listDayTrips,
  replaceStop,
} from '../../../src/domain/schedules/tripSearch';
import { toTimestamp } from '../../../src/domain/time/dhakaTime';
import { buildDeparture, TEST_STOPS } from '../../support/departures';

const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';
const thursdayLaunch = buildDeparture({ daysOfWeek: [4] });
const outbound = { originStopId: 'chandpur', destinationStopId: 'sadarghat' };
const inbound = { originStopId: 'sadarghat', destinationStopId: 'chandpur' };
const fromMohonpur = { ...outbound, originStopId: 'mohonpur' };

describe('listDayTrips', () => {
  it("lists a Thursday 21:00 launch on Friday for its 00:30 stop, with Thursday's serviceDate", () => {
    expect(listDayTrips([thursdayLaunch], fromMohonpur, FRIDAY)).toMatchObject([
      { departsAt: toTimestamp(FRIDAY, '00:30'), serviceDate: THURSDAY },
    ]);
  });

  it('omits a Thursday launch on Friday for its first stop', () => {
    expect(listDayTrips([thursdayLaunch], outbound, FRIDAY)).toEqual([]);
  });

  it.each([
    { time: '03:59', expectedCount: 1 },
    { time: '04:00', expectedCount: 0 },
  ])(
    "appends $expectedCount of the next day's trips at $time",
    ({ time, expectedCount }) => {
      const fridayLaunch = buildDeparture({
        daysOfWeek: [5],
        times: [time, '06:00', '08:00'],
      });

      expect(listDayTrips([fridayLaunch], outbound, THURSDAY)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('sorts by the time at the origin', () => {
    const departures = [
      buildDeparture({ id: 'slow', times: ['08:00', '12:00', '16:00'] }),
      buildDeparture({ id: 'fast', times: ['09:00', '10:00', '11:00'] }),
    ];

    const trips = listDayTrips(departures, fromMohonpur, THURSDAY);

    expect(trips.map(trip => trip.departure.id)).toEqual(['fast', 'slow']);
  });
});

describe('findNextRunningDate', () => {
  it('returns the same weekday of the next week for a weekly departure', () => {
    expect(findNextRunningDate([thursdayLaunch], outbound, THURSDAY)).toBe(
      '2027-01-21',
    );
  });

  it('returns the date at the origin, not serviceDate', () => {
    expect(
      findNextRunningDate([thursdayLaunch], fromMohonpur, '2027-01-11'),
    ).toBe(FRIDAY);
  });

  it('returns null when no departure connects the stops', () => {
    expect(findNextRunningDate([thursdayLaunch], inbound, THURSDAY)).toBeNull();
  });
});

describe('replaceStop', () => {
  it('keeps the other stop', () => {
    expect(replaceStop(outbound, 'originStopId', 'mohonpur')).toEqual(
      fromMohonpur,
    );
  });

  it('reverses the pair when the destination becomes the origin', () => {
    expect(replaceStop(outbound, 'originStopId', 'sadarghat')).toEqual(inbound);
  });
});

describe('findDefaultStopPair', () => {
  it('returns the ends of the route with the most departures', () => {
    const shortRoute = buildDeparture({ stopIds: ['mohonpur', 'sadarghat'] });

    expect(
      findDefaultStopPair([thursdayLaunch, shortRoute, shortRoute], TEST_STOPS),
    ).toEqual(fromMohonpur);
  });

  it("starts at the end that is nearer to the district's headquarters", () => {
    const [chandpur, ...otherStops] = TEST_STOPS;
    const stops = [{ ...chandpur, lat: 23.23, lng: 90.65 }, ...otherStops];
    const returnLaunch = buildDeparture({ stopIds: ['sadarghat', 'chandpur'] });

    expect(findDefaultStopPair([returnLaunch, thursdayLaunch], stops)).toEqual(
      outbound,
    );
  });

  it('keeps the direction of a one-way route', () => {
    const stops = [{ ...TEST_STOPS[0], lat: 23.23, lng: 90.65 }];
    const returnLaunch = buildDeparture({ stopIds: ['sadarghat', 'chandpur'] });

    expect(findDefaultStopPair([returnLaunch], stops)).toEqual(inbound);
  });

  it('returns null without departures', () => {
    expect(findDefaultStopPair([], TEST_STOPS)).toBeNull();
  });
});
