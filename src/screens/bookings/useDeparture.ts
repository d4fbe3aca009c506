import type { AsyncState } from '../../components/AsyncContent';
import type { Departure } from '../../domain/schedules/schedule';
import { useReferenceData } from '../../hooks/useDirectory';

/** Reads a cached departure. `data` is null when it does not exist. */
export function useDeparture(
  departureId: string,
): AsyncState<Departure | null> {
  const { data, ...state } = useReferenceData('departures');
  return {
    ...state,
    data: data && (data.find(({ id }) => id === departureId) ?? null),
  };
}
