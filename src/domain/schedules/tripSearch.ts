import { getArea, HEADQUARTERS_AREA_ID } from '../geo/areas';
import { getDistanceMeters, hasCoordinates } from '../geo/coordinates';
import {
  addDays,
  toTimestamp,
  WEEKDAYS,
  type IsoDate,
} from '../time/dhakaTime';
import type { Departure, Stop } from './schedule';
import {
  connectsStops,
  findTrip,
  getStopDayOffset,
  type StopPair,
  type Trip,
} from './timetable';

/** Passengers count a departure before this time as part of the previous night. */
const NIGHT_END_TIME = '04:00';

/** Returns the trips that leave the origin on the calendar date `date`, earliest first. */
function listTripsOn(
  departures: readonly Departure[],
  stopPair: StopPair,
  date: IsoDate,
): Trip[] {
  return departures
    .flatMap(departure => {
      const dayOffset = getStopDayOffset(departure, stopPair.originStopId);
      const serviceDate = addDays(date, -dayOffset);
      return findTrip(departure, { ...stopPair, serviceDate }) ?? [];
    })
    .sort((a, b) => a.departsAt - b.departsAt);
}

/** Returns the trips of `date`, followed by those of the next day that leave before 04:00. */
export function listDayTrips(
  departures: readonly Departure[],
  stopPair: StopPair,
  date: IsoDate,
): Trip[] {
  const nextDate = addDays(date, 1);
  const nightEndAt = toTimestamp(nextDate, NIGHT_END_TIME);
  return [
    ...listTripsOn(departures, stopPair, date),
    ...listTripsOn(departures, stopPair, nextDate).filter(
      ({ departsAt }) => departsAt < nightEndAt,
    ),
  ];
}

/** Returns the first date after `date` with a trip, or null when nothing connects the stops. */
export function findNextRunningDate(
  departures: readonly Departure[],
  stopPair: StopPair,
  date: IsoDate,
): IsoDate | null {
  const nextDates = WEEKDAYS.map((_, index) => addDays(date, index + 1));
  return (
    nextDates.find(
      nextDate => listTripsOn(departures, stopPair, nextDate).length > 0,
    ) ?? null
  );
}

export function reverseStopPair({
  originStopId,
  destinationStopId,
}: StopPair): StopPair {
  return { originStopId: destinationStopId, destinationStopId: originStopId };
}

/** Sets one end of `stopPair`. Choosing the stop at the other end reverses the pair. */
export function replaceStop(
  stopPair: StopPair,
  field: keyof StopPair,
  stopId: string,
): StopPair {
  const newPair = { ...stopPair, [field]: stopId };
  return newPair.originStopId === newPair.destinationStopId
    ? reverseStopPair(stopPair)
    : newPair;
}

function getHeadquartersDistance(
  stops: readonly Stop[],
  stopId: string,
): number {
  const stop = stops.find(({ id }) => id === stopId);
  return stop && hasCoordinates(stop)
    ? getDistanceMeters(getArea(HEADQUARTERS_AREA_ID), stop)
    : Infinity;
}

/** Returns the ends of the route with the most departures, leading away from the district's headquarters. */
export function findDefaultStopPair(
  departures: readonly Departure[],
  stops: readonly Stop[],
): StopPair | null {
  const [busiestRoute] = departures
    .map(({ stopIds }) => ({
      originStopId: stopIds[0],
      destinationStopId: stopIds.at(-1),
      departureCount: departures.filter(
        other =>
          other.stopIds[0] === stopIds[0] &&
          other.stopIds.at(-1) === stopIds.at(-1),
      ).length,
    }))
    .sort((a, b) => b.departureCount - a.departureCount);
  const { originStopId, destinationStopId } = busiestRoute ?? {};
  if (!originStopId || !destinationStopId) {
    return null;
  }
  const stopPair = { originStopId, destinationStopId };
  const isInbound =
    getHeadquartersDistance(stops, destinationStopId) <
    getHeadquartersDistance(stops, originStopId);
  const reversedPair = reverseStopPair(stopPair);
  const hasReturnTrip = departures.some(departure =>
    connectsStops(departure, reversedPair),
  );
  return isInbound && hasReturnTrip ? reversedPair : stopPair;
}
