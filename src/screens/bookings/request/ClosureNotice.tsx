import { Notice } from '../../../components/Notice';
import type { Availability } from '../../../domain/bookings/availability';
import { useFormatter } from '../../../i18n/useFormatter';

export function ClosureNotice({
  date,
  closureReason,
  isError,
}: Pick<Availability, 'date' | 'closureReason'> & { isError?: boolean }) {
  const { t, formatDayMonth } = useFormatter();
  const closedText = t('bookings.request.closedOn', {
    date: formatDayMonth(date, 'long'),
  });
  return (
    <Notice
      icon="mdi:calendar-remove-outline"
      isError={isError}
      message={
        closureReason
          ? `${closedText} ${t('bookings.quotation', { text: closureReason })}`
          : closedText
      }
    />
  );
}
