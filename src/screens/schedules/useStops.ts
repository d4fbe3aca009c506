import type { Option } from '../../components/OptionSheet';
import type { TransportMode } from '../../domain/schedules/schedule';
import { useReferenceData } from '../../hooks/useDirectory';
import { useFormatter } from '../../i18n/useFormatter';

/** Returns the stops of `mode` in alphabetical order. */
export function useStopOptions(mode: TransportMode): Option<string>[] {
  const { formatName } = useFormatter();
  const { data: stops = [] } = useReferenceData('stops');
  return stops
    .filter(stop => stop.mode === mode)
    .map(stop => ({
      value: stop.id,
      label: formatName(stop),
      aliases: [stop.name, stop.nameEn],
    }))
    .sort((a, b) => (a.label < b.label ? -1 : 1));
}

export function useStopNameFormatter() {
  const { formatName } = useFormatter();
  const { data: stops } = useReferenceData('stops');
  return function formatStopName(stopId: string): string {
    const stop = stops?.find(({ id }) => id === stopId);
    return stop ? formatName(stop) : '';
  };
}
