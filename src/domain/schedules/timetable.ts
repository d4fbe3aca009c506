import {
  addDays,
  getWeekday,
  toTimestamp,
  type ClockTime,
  type IsoDate,
} from '../time/dhakaTime';
import type { Departure } from './schedule';

export interface StopPair {
  originStopId: string;
  destinationStopId: string;
}

export interface TripKey extends StopPair {
  /** The date at the first stop, to which `daysOfWeek` and seats belong. */
  serviceDate: IsoDate;
}

/** One run of a departure, between two of its stops. */
export interface Trip extends TripKey {
  departure: Departure;
  departsAt: number;
  arrivesAt: number;
  /** Fares apply to the full route only. */
  isFullRoute: boolean;
}

/** Returns, for each of `times`, the number of days after the service date. */
export function getDayOffsets(times: readonly ClockTime[]): number[] {
  let dayOffset = 0;
  return times.map((time, index) => {
    const previousTime = times[index - 1];
    if (previousTime && time < previousTime) {
      dayOffset += 1;
    }
    return dayOffset;
  });
}

/** Returns the number of days between the service date and the call at `stopId`. */
export function getStopDayOffset(
  { stopIds, times }: Pick<Departure, 'stopIds' | 'times'>,
  stopId: string,
): number {
  return getDayOffsets(times)[stopIds.indexOf(stopId)] ?? 0;
}

/** Returns the instant at each stop for the run of `serviceDate`. */
function getStopTimes(
  { times }: Pick<Departure, 'times'>,
  serviceDate: IsoDate,
): number[] {
  return getDayOffsets(times).map((dayOffset, index) =>
    toTimestamp(addDays(serviceDate, dayOffset), times[index]),
  );
}

function isRunningOn(
  { daysOfWeek }: Pick<Departure, 'daysOfWeek'>,
  serviceDate: IsoDate,
): boolean {
  return daysOfWeek.includes(getWeekday(serviceDate));
}

/** Whether the route calls at the origin and later at the destination. */
export function connectsStops(
  { stopIds }: Pick<Departure, 'stopIds'>,
  { originStopId, destinationStopId }: StopPair,
): boolean {
  const originIndex = stopIds.indexOf(originStopId);
  return originIndex >= 0 && originIndex < stopIds.indexOf(destinationStopId);
}

/** Returns null when `departure` does not run on `serviceDate` or does not connect the stops. */
export function findTrip(departure: Departure, key: TripKey): Trip | null {
  const { serviceDate, originStopId, destinationStopId } = key;
  const { stopIds } = departure;
  const stopTimes = getStopTimes(departure, serviceDate);
  const departsAt = stopTimes[stopIds.indexOf(originStopId)];
  const arrivesAt = stopTimes[stopIds.indexOf(destinationStopId)];
  const isServed =
    isRunningOn(departure, serviceDate) && connectsStops(departure, key);
  if (!isServed || departsAt === undefined || arrivesAt === undefined) {
    return null;
  }
  return {
    departure,
    serviceDate,
    originStopId,
    destinationStopId,
    departsAt,
    arrivesAt,
    isFullRoute:
      originStopId === stopIds[0] && destinationStopId === stopIds.at(-1),
  };
}
