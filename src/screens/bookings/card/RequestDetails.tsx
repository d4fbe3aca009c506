import { AppText } from '../../../components/AppText';
import { IconText } from '../../../components/IconText';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import type { Booking } from '../../../domain/bookings/booking';
import { isRangeKind } from '../../../domain/bookings/period';
import { getCurrentStatus } from '../../../domain/bookings/status';
import { useNow } from '../../../hooks/useNow';
import { useSubscription } from '../../../hooks/useSubscription';
import { joinDetails } from '../../../i18n/formatter';
import { useFormatter } from '../../../i18n/useFormatter';
import { subscribeToOverlaps } from '../../../services/bookings/bookings';
import { formatPeriod, formatRequesterName } from '../bookingText';

const MAX_NOTE_LINE_COUNT = 3;

export function PatientAndNote({ booking }: { booking: Booking }) {
  const { t } = useFormatter();
  const { patient, note } = booking;
  if (!patient && !note) {
    return null;
  }
  return (
    <Column gap="xs">
      {patient && (
        <IconText
          icon="person-outline"
          color="text"
          text={t('bookings.card.patient', patient)}
        />
      )}
      {!!note && (
        <AppText
          variant="small"
          color="textSecondary"
          numberOfLines={MAX_NOTE_LINE_COUNT}
        >
          {t('bookings.quotation', { text: note })}
        </AppText>
      )}
    </Column>
  );
}

/** Shows the provider of a pending stay or rental the accepted bookings that it overlaps. */
export function OverlapNotice({ booking }: { booking: Booking }) {
  const formatter = useFormatter();
  const now = useNow();
  const { kind, providerId, listingId, startAt, completesAt } = booking;
  const { data: overlaps = [] } = useSubscription(
    subscribeToOverlaps,
    isRangeKind(kind) && getCurrentStatus(booking, now) === 'pending'
      ? { providerId, listingId, startAt, completesAt }
      : null,
  );
  if (overlaps.length === 0) {
    return null;
  }
  const lines = overlaps.map(overlap =>
    joinDetails(
      formatRequesterName(overlap, formatter),
      formatPeriod(overlap, now, formatter),
    ),
  );
  return (
    <Notice
      icon="layers-outline"
      message={[formatter.t('bookings.card.overlaps'), ...lines].join('\n')}
    />
  );
}
