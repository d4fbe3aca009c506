import { EmptyState } from '../../components/EmptyState';
import type { IsoDate } from '../../domain/time/dhakaTime';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';

interface NoTripsProps {
  haveAllDeparted: boolean;
  /** Null when nothing connects the stops on any day. */
  nextDate: IsoDate | null;
  onDateChange(date: IsoDate): void;
}

export function NoTrips({
  haveAllDeparted,
  nextDate,
  onDateChange,
}: NoTripsProps) {
  const { t, formatRelativeDate } = useFormatter();
  const now = useNow();
  if (!nextDate) {
    return (
      <EmptyState
        icon="trail-sign"
        tone="neutral"
        title={t('schedules.noRoute')}
        message={t('schedules.noRouteHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar"
      title={t(
        haveAllDeparted ? 'schedules.allDeparted' : 'schedules.notRunning',
      )}
      action={{
        label: t('schedules.nextRunningDay', {
          date: formatRelativeDate(nextDate, now),
        }),
        onPress: () => onDateChange(nextDate),
      }}
    />
  );
}
