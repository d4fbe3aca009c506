import { FactGrid } from '../../components/FactGrid';
import type { Booking } from '../../domain/bookings/booking';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';

export function BookingFacts({ booking }: { booking: Booking }) {
  const { t, formatDateTime, formatName, formatNumber, formatPrice } =
    useFormatter();
  const now = useNow();
  const { trip, patient, startAt, endAt, priceBDT, createdAt } = booking;
  return (
    <FactGrid
      facts={[
        {
          label: trip
            ? t('bookings.ticket.departs', { stop: formatName(trip.origin) })
            : t('bookings.detail.starts'),
          value: formatDateTime(startAt, now),
        },
        {
          label: trip
            ? t('bookings.ticket.arrives', {
                stop: formatName(trip.destination),
              })
            : t('bookings.detail.ends'),
          value: endAt === null ? null : formatDateTime(endAt, now),
        },
        {
          label: t('bookings.request.patientName'),
          value: patient && patient.name,
        },
        {
          label: t('bookings.request.patientAge'),
          value: patient && formatNumber(patient.age),
        },
        {
          label: t('bookings.detail.price'),
          value: priceBDT === null ? null : formatPrice(priceBDT),
        },
        {
          label: t('bookings.detail.requestedAt'),
          value: formatDateTime(createdAt, now),
        },
      ]}
    />
  );
}
