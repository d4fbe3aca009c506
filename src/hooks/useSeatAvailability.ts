import {
  getAvailabilityId,
  getAvailableSeatCount,
} from '../domain/bookings/availability';
import type { Trip } from '../domain/schedules/timetable';
import { subscribeToAvailabilityByIds } from '../services/bookings/availability';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';
import { useSubscription } from './useSubscription';

type DepartureRun = Pick<Trip, 'departure' | 'serviceDate'>;

export interface SeatAvailability {
  /** Null for a departure that takes no requests. */
  availableSeatCount: number | null;
  isClosed: boolean;
  closureReason: string | null;
}

function getRunId({ departure, serviceDate }: DepartureRun): string {
  return getAvailabilityId({ departureId: departure.id }, serviceDate);
}

/** Listens to `runs` and returns a lookup, whose result is undefined while loading or offline. */
export function useSeatAvailability(runs: readonly DepartureRun[]) {
  const now = useNow();
  const isOnline = useIsOnline();
  const { data, error } = useSubscription(
    subscribeToAvailabilityByIds,
    isOnline ? runs.map(getRunId) : null,
    { keepPreviousData: true },
  );

  return function getSeatAvailability(
    run: DepartureRun,
  ): SeatAvailability | undefined {
    const availability = data?.get(getRunId(run));
    if (availability === undefined || error) {
      return undefined;
    }
    const { seatsTotal } = run.departure;
    return {
      availableSeatCount:
        seatsTotal && getAvailableSeatCount(seatsTotal, availability, now),
      isClosed: availability?.isClosed ?? false,
      closureReason: availability?.closureReason ?? null,
    };
  };
}
