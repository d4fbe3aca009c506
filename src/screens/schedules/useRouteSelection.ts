import { useMemo } from 'react';
import { z } from 'zod';
import {
  TRANSPORT_MODES,
  transportModeSchema,
  type TransportMode,
} from '../../domain/schedules/schedule';
import type { StopPair } from '../../domain/schedules/timetable';
import { findDefaultStopPair } from '../../domain/schedules/tripSearch';
import { useReferenceData } from '../../hooks/useDirectory';
import { useStoredValue, type StoredValue } from '../../hooks/useStoredValue';
import { DEFAULT_MODE } from './ModeTabs';

const LAST_MODE: StoredValue<TransportMode> = {
  scope: 'device',
  key: 'lastTransportMode',
  schema: transportModeSchema,
};

const LAST_STOP_PAIRS: StoredValue<Partial<Record<TransportMode, StopPair>>> = {
  scope: 'device',
  key: 'lastStopPairs',
  schema: z.partialRecord(
    transportModeSchema,
    z.object({ originStopId: z.string(), destinationStopId: z.string() }),
  ),
};

/** Remembers the last mode, and the last stops of each mode. `stopPair` is null for a mode without departures. */
export function useRouteSelection(requestedMode: TransportMode | undefined) {
  const { data: stops } = useReferenceData('stops');
  const { data: allDepartures } = useReferenceData('departures');
  const [lastMode, setLastMode] = useStoredValue(LAST_MODE);
  const [lastStopPairs, setLastStopPairs] = useStoredValue(LAST_STOP_PAIRS);

  const firstServedMode = TRANSPORT_MODES.find(candidate =>
    allDepartures?.some(departure => departure.mode === candidate),
  );
  const mode = requestedMode ?? lastMode ?? firstServedMode ?? DEFAULT_MODE;
  const departures = useMemo(
    () => allDepartures?.filter(departure => departure.mode === mode) ?? [],
    [allDepartures, mode],
  );
  const defaultStopPair = useMemo(
    () => findDefaultStopPair(departures, stops ?? []),
    [departures, stops],
  );

  const lastStopPair = lastStopPairs?.[mode];
  const isLastPairValid =
    lastStopPair !== undefined &&
    Object.values(lastStopPair).every(stopId =>
      stops?.some(stop => stop.id === stopId && stop.mode === mode),
    );

  return {
    mode,
    departures,
    stopPair:
      defaultStopPair && (isLastPairValid ? lastStopPair : defaultStopPair),
    setLastMode,
    setStopPair(stopPair: StopPair) {
      setLastMode(mode);
      setLastStopPairs({ ...lastStopPairs, [mode]: stopPair });
    },
  };
}
