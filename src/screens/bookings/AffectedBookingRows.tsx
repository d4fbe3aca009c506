import { SummaryRow } from '../../components/SummaryRow';
import type { AffectedBooking } from '../../domain/bookings/contracts';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { formatPeriod, formatRequesterName } from './bookingText';
import { StatusBadge } from './card/BookingHeader';

/** Lists `bookings` by start. */
export function AffectedBookingRows({
  bookings,
}: {
  bookings: AffectedBooking[];
}) {
  const formatter = useFormatter();
  const now = useNow();
  return [...bookings]
    .sort((a, b) => a.startAt - b.startAt)
    .map(booking => (
      <SummaryRow
        key={booking.id}
        title={formatRequesterName(booking, formatter)}
        subtitle={formatPeriod(booking, now, formatter)}
        accessory={<StatusBadge status={booking.status} />}
      />
    ));
}
