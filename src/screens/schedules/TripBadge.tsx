import { Badge } from '../../components/Badge';
import type { TripStatus } from '../../domain/schedules/tripStatus';
import { useFormatter } from '../../i18n/useFormatter';

const LOW_SEAT_COUNT = 5;

const STATUS_TONES = {
  counterOnly: 'blue',
  full: 'red',
  closed: 'red',
  departed: 'neutral',
} as const;

interface TripBadgeProps {
  status: TripStatus;
  availableSeatCount: number | null | undefined;
}

export function TripBadge({ status, availableSeatCount }: TripBadgeProps) {
  const { t } = useFormatter();
  if (status !== 'bookable') {
    return (
      <Badge
        label={t(`schedules.status.${status}`)}
        tone={STATUS_TONES[status]}
      />
    );
  }
  if (!availableSeatCount) {
    return null;
  }
  return (
    <Badge
      label={t('bookings.ticket.availableSeats', { count: availableSeatCount })}
      tone={availableSeatCount > LOW_SEAT_COUNT ? 'green' : 'amber'}
    />
  );
}
